import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/banner';
import { describeProblem } from '@/domain/text/problem-text';
import { useClock } from '@/hooks/use-clock';
import { useLocale } from '@/hooks/use-locale';
import { useProblemAction } from '@/hooks/use-problem-action';
import { useRefresh } from '@/hooks/use-refresh';
import { useFetchedAt, useServerStatus } from '@/hooks/use-servers';
import type { Server } from '@/types/server';
import { formatClockTime } from '@/utils/format-time';
import { joinLabels } from '@/utils/join-labels';

import { getProblemIcon, isOffline } from './problem-appearance';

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
