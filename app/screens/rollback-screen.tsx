import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ResourceGate } from '@/components/detail/resource-gate';
import { RollbackList } from '@/components/detail/rollback-list';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen, ScreenScrollView } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { useCoolify } from '@/hooks/use-coolify';
import { useOpenUrl } from '@/hooks/use-open-url';
import type { RootScreenProps } from '@/types/navigation';
import type { Resource } from '@/types/resource';
import type { Server } from '@/types/server';

type RollbackProps = {
  resource: Resource;
  server: Server;
};

function Rollback({ resource, server }: RollbackProps): ReactElement {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  const { canRollBack, version, rollbackPageUrl } = useCoolify(resource, server);
  return (
    <Screen>
      <ScreenHeader title={t('detail.rollback.title')} subtitle={resource.name} />
      {canRollBack ? (
        <RollbackList resource={resource} server={server} />
      ) : (
        <ScreenScrollView>
          <EmptyState
            icon="arrow-undo-outline"
            title={t('detail.rollback.unsupported.title')}
            message={t('detail.rollback.unsupported.message', { server: server.name, version })}
            action={{
              label: t('detail.rollback.unsupported.action'),
              onPress: () => openUrl(rollbackPageUrl),
            }}
          />
        </ScreenScrollView>
      )}
    </Screen>
  );
}

export function RollbackScreen({ route }: RootScreenProps<'Rollback'>): ReactElement {
  return (
    <ResourceGate {...route.params}>
      {(resource, server) => <Rollback resource={resource} server={server} />}
    </ResourceGate>
  );
}
