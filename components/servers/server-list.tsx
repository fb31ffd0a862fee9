import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { CardList } from '@/components/ui/card';
import { SPACING } from '@/constants/theme';
import { useAppState } from '@/hooks/use-app-state';
import { useActiveServer, useServers } from '@/hooks/use-servers';
import { useServices } from '@/hooks/use-services';

import { ServerRow } from './server-row';

type ServerListProps = {
  /** Called after any choice, so that a sheet can close. */
  onChoice?: () => void;
};

export function ServerList({ onChoice }: ServerListProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const services = useServices();
  const servers = useServers();
  const activeServer = useActiveServer();
  const isDemo = useAppState(({ device }) => device.demoMode);

  function selectServer(serverId: string): void {
    onChoice?.();
    services.adapters.haptics?.play('selection');
    services.servers.selectServer(serverId);
  }

  function openEditor(params?: { serverId: string }): void {
    onChoice?.();
    navigation.navigate('ServerEditor', params);
  }

  return (
    <View style={styles.list}>
      <CardList>
        {servers.map((server) => (
          <ServerRow
            key={server.id}
            server={server}
            isActive={server.id === activeServer?.id}
            onSelect={() => selectServer(server.id)}
            onEdit={isDemo ? undefined : () => openEditor({ serverId: server.id })}
          />
        ))}
      </CardList>
      <Button
        variant="secondary"
        icon="add"
        label={t('servers.add')}
        onPress={() => openEditor()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.md },
});
