import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, type LabelledAction } from '@/components/ui/banner';
import { EmptyState } from '@/components/ui/empty-state';
import type { IconName } from '@/components/ui/icon';
import { describeProblem, needsServerEdit } from '@/domain/text/problem-text';
import { useClock } from '@/hooks/use-clock';
import { useLocale } from '@/hooks/use-locale';
import { useRefresh } from '@/hooks/use-refresh';
import { useFetchedAt, useServerStatus } from '@/hooks/use-servers';
import type { Server } from '@/types/server';
import type { ServerProblem } from '@/types/server-error';
import { formatClockTime } from '@/utils/format-time';
import { joinLabels } from '@/utils/join-labels';

function isOffline({ kind }: ServerProblem): boolean {
  return kind === 'network' || kind === 'timeout';
}

export function getProblemIcon(problem: ServerProblem): IconName {
  if (isOffline(problem)) return 'cloud-offline-outline';
  if (problem.kind === 'rateLimited') return 'hourglass-outline';
  return needsServerEdit(problem) ? 'key-outline' : 'warning-outline';
}

/** The server editor where that is the remedy, otherwise `retry`. */
export function useProblemAction(
  serverId: string,
  problem: ServerProblem | null,
  retry: Omit<LabelledAction, 'label'>,
): LabelledAction {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!problem || !needsServerEdit(problem)) return { label: t('common.retry'), ...retry };
  return {
    label: t(problem.kind === 'tokenMissing' ? 'common.enterToken' : 'common.editServer'),
    onPress: () => navigation.navigate('ServerEditor', { serverId }),
  };
}

type ProblemStateProps = {
  serverId: string;
  problem: ServerProblem;
  onRetry: () => void;
  isRetrying?: boolean;
};

/** Fills the space of content that could not be loaded. */
export function ProblemState({
  serverId,
  problem,
  onRetry,
  isRetrying,
}: ProblemStateProps): ReactElement {
  const { t } = useTranslation();
  const action = useProblemAction(serverId, problem, { onPress: onRetry, isLoading: isRetrying });
  const text = describeProblem(problem, t);
  return <EmptyState icon={getProblemIcon(problem)} tone="warning" action={action} {...text} />;
}

type ServerProblemBannerProps = {
  server: Server;
  /** For a screen that shows several servers. */
  namesServer?: boolean;
};

/** Explains why the server's last poll failed. Renders nothing when it succeeded. */
export function ServerProblemBanner({
  server,
  namesServer = false,
}: ServerProblemBannerProps): ReactElement | null {
  const locale = useLocale();
  const { t } = locale;
  const { problem } = useServerStatus(server.id);
  const fetchedAt = useFetchedAt(server.id);
  const { refresh, isRefreshing } = useRefresh([server.id]);
  const action = useProblemAction(server.id, problem, {
    onPress: refresh,
    isLoading: isRefreshing,
  });
  const timeMs = problem?.retryAtMs ?? (fetchedAt === null ? null : Date.parse(fetchedAt));
  const time = useClock((nowMs) =>
    timeMs === null ? null : formatClockTime(timeMs, nowMs, locale),
  );
  if (!problem) return null;

  const icon = getProblemIcon(problem);
  if (time !== null && isOffline(problem)) {
    const title = t('overview.offline', { server: server.name, time });
    return <Banner icon={icon} title={title} action={action} />;
  }
  const text = describeProblem(problem, t);
  const title = joinLabels(namesServer && server.name, text.title);
  if (time !== null && problem.retryAtMs !== undefined) {
    return <Banner icon={icon} title={title} message={t('overview.rateLimited', { time })} />;
  }
  return <Banner icon={icon} title={title} message={text.message} action={action} />;
}
