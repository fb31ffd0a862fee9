import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, CardList } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { SectionLabel } from '@/components/ui/section-label';
import { SPACING } from '@/constants/theme';
import { summarizeDeployTimes } from '@/domain/deployments/deploy-times';
import { isStopped } from '@/domain/resources/available-actions';
import type { HistoryView } from '@/hooks/use-history';
import type { Action } from '@/types/action';
import type { Deployment } from '@/types/deployment';
import type { Resource } from '@/types/resource';
import type { Server } from '@/types/server';

import { ActiveDeploymentCard } from './active-deployment-card';
import { DeployTimeChart } from './deploy-time-chart';
import { DeploymentRow } from './deployment-row';
import { HistoryStatus } from './history-status';

type DeploymentSectionsProps = {
  resource: Resource;
  server: Server;
  history: HistoryView;
  /** Asks for confirmation. */
  onRequest: (action: Action) => void;
};

/** Fewer bars show no trend. */
const MIN_CHART_BAR_COUNT = 3;

/** An app's running deployments, its chart and its history. */
export function DeploymentSections(props: DeploymentSectionsProps): ReactElement {
  const { resource, server, history, onRequest } = props;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { active, ended, unreadCount, oversizedCount, problem, isEmpty } = history;
  const times = summarizeDeployTimes(ended);
  const loadingCount = problem ? 0 : unreadCount;
  const liveUuid = isStopped(resource) ? undefined : history.liveDeployment?.uuid;
  const hasHistorySection = isEmpty || ended.length + unreadCount + oversizedCount > 0;

  function openLog({ uuid, appUuid }: Deployment): void {
    const params = { serverId: server.id, resourceUuid: appUuid, deploymentUuid: uuid };
    navigation.navigate('DeploymentLog', params);
  }

  return (
    <>
      {active.length > 0 && <SectionLabel title={t('detail.active.title')} />}
      <View style={styles.cards}>
        {active.map((deployment) => (
          <ActiveDeploymentCard
            key={deployment.uuid}
            resource={resource}
            server={server}
            deployment={deployment}
            usualSeconds={times?.usualSeconds ?? resource.usualDurationSeconds}
            onOpenLog={() => openLog(deployment)}
            onCancel={() => onRequest({ type: 'cancel', deploymentUuid: deployment.uuid })}
          />
        ))}
      </View>
      {ended.length + loadingCount >= MIN_CHART_BAR_COUNT && (
        <DeployTimeChart times={times} loadingCount={loadingCount} />
      )}
      {hasHistorySection && <SectionLabel title={t('detail.history.title')} />}
      {ended.length > 0 && (
        <CardList>
          {ended.map((deployment) => (
            <DeploymentRow
              key={deployment.uuid}
              serverId={server.id}
              deployment={deployment}
              isLive={deployment.uuid === liveUuid}
              onPress={() => openLog(deployment)}
            />
          ))}
        </CardList>
      )}
      {isEmpty && (
        <Card>
          <EmptyState
            icon="rocket-outline"
            title={t('detail.history.empty.title')}
            message={t('detail.history.empty.message')}
          />
        </Card>
      )}
      <HistoryStatus resource={resource} history={history} hasRows={isEmpty || ended.length > 0} />
    </>
  );
}

const styles = StyleSheet.create({
  cards: { gap: SPACING.sm },
});
