import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MissingServer } from '@/components/detail/missing-server';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen, ScreenScrollView } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import type { RootScreenProps } from '@/types/navigation';

/** A link that is malformed, or that names a server which is not shown. */
export function InvalidLinkScreen({
  navigation,
  route,
}: RootScreenProps<'InvalidLink'>): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader />
      <ScreenScrollView>
        {route.params ? (
          <MissingServer serverId={route.params.serverId} />
        ) : (
          <EmptyState
            icon="unlink-outline"
            title={t('links.invalid.title')}
            message={t('links.invalid.message')}
            action={{ label: t('links.invalid.action'), onPress: navigation.goBack }}
          />
        )}
      </ScreenScrollView>
    </Screen>
  );
}
