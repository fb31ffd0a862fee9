import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActionDialog } from '@/components/actions/action-dialog';
import { ServerProblemBanner } from '@/components/status/server-problem-banner';
import { AppText } from '@/components/ui/app-text';
import { Card, CardList } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { PullToRefresh } from '@/components/ui/pull-to-refresh';
import { ScreenScrollView } from '@/components/ui/screen';
import { SectionLabel } from '@/components/ui/section-label';
import { MAX_HISTORY_LENGTH } from '@/constants/limits';
import { SPACING } from '@/constants/theme';
import { listRollbackTargets } from '@/domain/deployments/history';
import { isStopped } from '@/domain/resources/available-actions';
import { useHistory, useResourceRefresh } from '@/hooks/use-history';
import type { Resource } from '@/types/resource';
import type { Server } from '@/types/server';

import { DeploymentRow } from './deployment-row';
import { HistoryStatus } from './history-status';

type RollbackListProps = {
  resource: Resource;
  server: Server;
};

export function RollbackList({ resource, server }: RollbackListProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const history = useHistory(resource);
  const { refresh, isRefreshing } = useResourceRefresh(resource);
  const [selectedCommit, setSelectedCommit] = useState<string | null>(null);
  const { ended, liveDeployment, unreadCount } = history;
  const targets = listRollbackTargets(ended, liveDeployment?.commit ?? null);
  const currentRow = ended.find(({ uuid }) => uuid === liveDeployment?.uuid);
  const isEmpty = targets.length === 0 && unreadCount === 0;

  return (
    <>
      <ScreenScrollView
        refreshControl={<PullToRefresh refreshing={isRefreshing} onRefresh={refresh} />}
      >
        <View style={styles.top}>
          <ServerProblemBanner server={server} />
          {!isEmpty && (
            <AppText color="textSecondary" style={styles.intro}>
              {t('detail.rollback.intro')}
            </AppText>
          )}
        </View>
        {currentRow && (
          <>
            <SectionLabel title={t('detail.rollback.current')} />
            <Card>
              <DeploymentRow
                serverId={server.id}
                deployment={currentRow}
                isLive={!isStopped(resource)}
              />
            </Card>
          </>
        )}
        {isEmpty ? (
          <EmptyState
            icon="arrow-undo-outline"
            title={t('detail.rollback.empty.title')}
            message={t('detail.rollback.empty.message', { limit: MAX_HISTORY_LENGTH })}
          />
        ) : (
          <SectionLabel title={t('detail.rollback.earlier')} />
        )}
        {targets.length > 0 && (
          <CardList>
            {targets.map((deployment) => (
              <DeploymentRow
                key={deployment.uuid}
                serverId={server.id}
                deployment={deployment}
                onPress={() => setSelectedCommit(deployment.commit)}
              />
            ))}
          </CardList>
        )}
        <HistoryStatus resource={resource} history={history} hasRows={targets.length > 0} />
      </ScreenScrollView>
      {selectedCommit !== null && (
        <ActionDialog
          resource={resource}
          server={server}
          action={{ type: 'rollBack', commit: selectedCommit }}
          onClose={() => setSelectedCommit(null)}
          onConfirmed={navigation.goBack}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  top: { gap: SPACING.md, paddingTop: SPACING.xs },
  intro: { paddingHorizontal: SPACING.xs },
});
