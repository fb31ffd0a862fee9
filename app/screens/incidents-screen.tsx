import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IncidentList } from '@/components/incidents/incident-list';
import { ServerHeader } from '@/components/servers/server-header';
import { ServerProblemBanner } from '@/components/status/server-problem-banner';
import { Screen, screenStyles } from '@/components/ui/screen';
import { LargeTitle } from '@/components/ui/screen-header';
import { SPACING } from '@/constants/theme';
import { useIncidents } from '@/hooks/use-incidents';
import { useRefresh } from '@/hooks/use-refresh';
import { useActiveServer, useServers } from '@/hooks/use-servers';
import { joinLabels } from '@/utils/join-labels';

export function IncidentsScreen(): ReactElement {
  const { t } = useTranslation();
  const servers = useServers();
  const activeServer = useActiveServer();
  const { cards, openCount, earlier } = useIncidents();
  const serverIds = servers.map(({ id }) => id);
  const refresh = useRefresh(serverIds);
  const hasSeveralServers = servers.length > 1;
  const subtitle = joinLabels(
    openCount > 0 ? t('incidents.openCount', { count: openCount }) : t('incidents.noneOpen'),
    hasSeveralServers && t('incidents.allServers'),
  );

  const header = (
    <View style={[screenStyles.column, styles.header]}>
      <LargeTitle title={t('incidents.title')} subtitle={subtitle} />
      {servers.map((server) => (
        <ServerProblemBanner key={server.id} server={server} namesServer={hasSeveralServers} />
      ))}
    </View>
  );

  return (
    <Screen>
      {activeServer && <ServerHeader server={activeServer} shownServerIds={serverIds} />}
      <IncidentList cards={cards} earlier={earlier} header={header} {...refresh} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md },
});
