import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { HostBanner } from '@/components/status/host-banner';
import { ServerProblemBanner } from '@/components/status/server-problem-banner';
import { AppText } from '@/components/ui/app-text';
import { Banner } from '@/components/ui/banner';
import { LargeTitle } from '@/components/ui/screen-header';
import { SPACING } from '@/constants/theme';
import { describeEnvironment } from '@/domain/text/detail-text';
import type { HistoryView } from '@/hooks/use-history';
import type { Resource } from '@/types/resource';
import type { Server } from '@/types/server';
import { joinLabels } from '@/utils/join-labels';

import { StatusChips } from './status-chips';

type DetailSummaryProps = {
  resource: Resource;
  server: Server;
  history: HistoryView;
};

/** Everything above the actions: location, name, status and the banners that explain it. */
export function DetailSummary({ resource, server, history }: DetailSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { kind, name, environment, failureReason, isHostReachable, hostName } = resource;
  const location = joinLabels(
    environment ? describeEnvironment(environment) : server.name,
    kind !== 'application' && t(`status.kind.${kind}`),
  );
  return (
    <View style={styles.summary}>
      <View>
        <AppText variant="sectionLabel" color="textSecondary" style={styles.location}>
          {location}
        </AppText>
        <LargeTitle title={name} />
      </View>
      <StatusChips resource={resource} history={history} />
      <ServerProblemBanner server={server} />
      {!isHostReachable && <HostBanner hostName={hostName} />}
      {failureReason === 'crashed' && (
        <Banner
          tone="danger"
          icon="flash-off-outline"
          title={t('detail.crashed.title')}
          message={t('detail.crashed.message')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.md, paddingBottom: SPACING.rowInset },
  location: { paddingHorizontal: SPACING.xs },
});
