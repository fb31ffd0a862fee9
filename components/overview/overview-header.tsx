import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IncidentCard } from '@/components/incidents/incident-card';
import { StorageBanner } from '@/components/shell/storage-banner';
import { HostBanner } from '@/components/status/host-banner';
import { ServerProblemBanner } from '@/components/status/server-problem-banner';
import { Button } from '@/components/ui/button';
import { screenStyles } from '@/components/ui/screen';
import { SPACING } from '@/constants/theme';
import { findUnreachableHostNames } from '@/domain/monitor/apply-resource-list';
import { useIncidents } from '@/hooks/use-incidents';
import { useResources } from '@/hooks/use-resources';
import type { Server } from '@/types/server';

import { OverviewTitle } from './overview-title';

type OverviewHeaderProps = {
  server: Server;
};

const MAX_CARD_COUNT = 3;

/** Everything above the rows: the headline, the banners and the incident cards. */
export function OverviewHeader({ server }: OverviewHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const resources = useResources(server.id);
  const { cards } = useIncidents(server.id);

  return (
    <View style={[screenStyles.column, styles.header]}>
      <OverviewTitle serverId={server.id} cards={cards} />
      <StorageBanner />
      {resources.length > 0 && <ServerProblemBanner server={server} />}
      {findUnreachableHostNames(resources).map((host) => (
        <HostBanner key={host} hostName={host} />
      ))}
      {cards.slice(0, MAX_CARD_COUNT).map((group) => (
        <IncidentCard key={group.newest.id} group={group} />
      ))}
      {cards.length > MAX_CARD_COUNT && (
        <Button
          variant="secondary"
          size="compact"
          label={t('overview.allIncidents', { count: cards.length })}
          onPress={() => navigation.navigate('Home', { screen: 'Incidents' })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md },
});
