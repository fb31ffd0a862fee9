import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/empty-state';
import { useAppState } from '@/hooks/use-app-state';
import { useServices } from '@/hooks/use-services';

type MissingServerProps = {
  serverId: string;
};

export function MissingServer({ serverId }: MissingServerProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { preferences, servers } = useServices();
  // Only demo mode hides a saved server.
  const hiddenServer = useAppState(({ savedServers }) =>
    savedServers.find(({ id }) => id === serverId),
  );

  function exitDemo(): void {
    preferences.setDemoMode(false);
    servers.selectServer(serverId);
  }

  if (hiddenServer) {
    return (
      <EmptyState
        icon="flask-outline"
        title={t('detail.hiddenServer.title')}
        message={t('detail.hiddenServer.message', { server: hiddenServer.name })}
        action={{ label: t('detail.hiddenServer.action'), onPress: exitDemo }}
      />
    );
  }
  return (
    <EmptyState
      icon="server-outline"
      title={t('detail.missingServer.title')}
      message={t('detail.missingServer.message')}
      action={{
        label: t('detail.missingServer.action'),
        onPress: () => navigation.navigate('ServerList'),
      }}
    />
  );
}
