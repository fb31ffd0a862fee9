import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ProblemState } from '@/components/status/problem-state';
import { EmptyState } from '@/components/ui/empty-state';
import { SectionLabel } from '@/components/ui/section-label';
import { SkeletonList } from '@/components/ui/skeleton';
import { useOpenUrl } from '@/hooks/use-open-url';
import { useRefresh } from '@/hooks/use-refresh';
import { useServerStatus } from '@/hooks/use-servers';
import type { Server } from '@/types/server';

type OverviewEmptyStateProps = {
  server: Server;
  /** Set when a search is what emptied the list. */
  unmatchedQuery: string | null;
};

const SKELETON_ROW_COUNT = 6;

export function OverviewEmptyState({
  server,
  unmatchedQuery,
}: OverviewEmptyStateProps): ReactElement {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  const { refresh } = useRefresh([server.id]);
  const { problem, hasSnapshot, isLoading } = useServerStatus(server.id);

  if (unmatchedQuery !== null) {
    const message = t('overview.noMatch.message', { query: unmatchedQuery });
    return (
      <EmptyState icon="search-outline" title={t('overview.noMatch.title')} message={message} />
    );
  }
  if (problem) return <ProblemState serverId={server.id} problem={problem} />;
  if (isLoading) {
    return (
      <>
        <SectionLabel title={t('common.loading')} />
        <SkeletonList rowCount={SKELETON_ROW_COUNT} />
      </>
    );
  }
  if (!hasSnapshot) {
    return (
      <EmptyState
        icon="pause-outline"
        title={t('overview.notLoaded.title')}
        message={t('overview.notLoaded.message')}
        action={{ label: t('common.refresh'), onPress: refresh }}
      />
    );
  }
  return (
    <EmptyState
      icon="cube-outline"
      title={t('overview.empty.title')}
      message={t('overview.empty.message')}
      action={{ label: t('overview.empty.action'), onPress: () => openUrl(server.baseUrl) }}
    />
  );
}
