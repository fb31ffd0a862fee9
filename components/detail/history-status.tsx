import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { SkeletonList } from '@/components/ui/skeleton';
import { SPACING } from '@/constants/theme';
import { summarizeProblem } from '@/domain/text/problem-text';
import { type HistoryView, useResourceRefresh } from '@/hooks/use-history';
import { useServerStatus } from '@/hooks/use-servers';
import type { Resource } from '@/types/resource';

type HistoryStatusProps = {
  resource: Resource;
  history: HistoryView;
  /** Rows are shown above it. */
  hasRows: boolean;
};

const MAX_SKELETON_ROW_COUNT = 5;

/** Accounts for the rows that a list of deployments lacks: loading, failed or too large. */
export function HistoryStatus({ resource, history, hasRows }: HistoryStatusProps): ReactElement {
  const { t } = useTranslation();
  const { refresh, isRefreshing } = useResourceRefresh(resource);
  const serverProblem = useServerStatus(resource.serverId).problem;
  const { problem, unreadCount, oversizedCount } = history;
  const isLoading = unreadCount > 0 && !problem;
  // The banner at the top already gives the server's problem, with its remedy.
  const hasOwnProblem = problem !== null && serverProblem === null;
  const isUnavailable = problem !== null && !hasOwnProblem && unreadCount > 0;
  const hasContent = isLoading || hasOwnProblem || isUnavailable || oversizedCount > 0;

  return (
    <View style={[styles.status, hasRows && hasContent && styles.belowRows]}>
      {isLoading && <SkeletonList rowCount={Math.min(unreadCount, MAX_SKELETON_ROW_COUNT)} />}
      {hasOwnProblem && (
        <Banner
          icon="warning-outline"
          title={t('detail.history.failed')}
          message={summarizeProblem(problem, t)}
          action={{ label: t('common.retry'), onPress: refresh, isLoading: isRefreshing }}
        />
      )}
      {isUnavailable && (
        <Banner tone="neutral" icon="time-outline" title={t('detail.history.unavailable')} />
      )}
      {oversizedCount > 0 && (
        <Banner
          tone="neutral"
          icon="document-outline"
          title={t('detail.history.oversized', { count: oversizedCount })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  status: { gap: SPACING.md },
  belowRows: { paddingTop: SPACING.md },
});
