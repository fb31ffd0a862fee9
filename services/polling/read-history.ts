import { HISTORY_PAGE_SIZE } from '@/constants/polling';
import { isUnreported } from '@/domain/monitor/apply-deployments';
import {
  hasReachedCursor,
  type HistoryPosition,
  LIVE_COMMIT_SEARCH_DEPTH,
} from '@/domain/monitor/history-cursor';
import { hasErrorKind } from '@/domain/server-problems';
import type { Deployment, DeploymentObservation } from '@/types/deployment';
import type { HistoryCursor } from '@/types/monitor';
import type { HistoryPage } from '@/types/server-client';

import { observeDeployment } from './observe-deployment';
import type { PollCycle } from './poll-cycle';
import type { HistoryProgress } from './poll-memory';

const FIRST_READ_PAGE_SIZE = 2;

export interface HistoryRead extends HistoryPosition {
  observations: DeploymentObservation[];
}

/** Asks for the rows that are expected to be missing, and after those for full pages. */
function getPageSize(cursor: HistoryCursor, currentCount: number | null, skip: number): number {
  const expectedRowCounts =
    cursor.deploymentCount === null || currentCount === null
      ? [FIRST_READ_PAGE_SIZE, LIVE_COMMIT_SEARCH_DEPTH]
      : // One more than the increase, so that the cursor's row is among them.
        [Math.max(currentCount - cursor.deploymentCount, 0) + 1];
  const rowCount = expectedRowCounts.find((count) => count > skip) ?? Infinity;
  return Math.min(rowCount - skip, HISTORY_PAGE_SIZE);
}

/** Before Coolify 4.3 the rows of one second have no order, so a higher id alone proves nothing. */
function wasAddedAfter(deployment: Deployment, { id, startedAt }: Deployment): boolean {
  return deployment.id > id && Date.parse(deployment.startedAt) > Date.parse(startedAt);
}

/** Rows that were added since the first page are left to the next check, as a gap may follow them. */
async function recordPage(
  cycle: PollCycle,
  progress: HistoryProgress,
  page: HistoryPage,
): Promise<void> {
  const [firstSeen] = progress.seen.values();
  for (const row of page.rows) {
    const { deployment, log } = row;
    if (firstSeen && wasAddedAfter(deployment, firstSeen)) continue;
    progress.seen.set(deployment.uuid, deployment);
    cycle.memory.logThrottle.recordRead(deployment.uuid, log?.characterCount ?? 0);
    if (isUnreported(cycle.getMonitor(), deployment)) {
      progress.observations.set(deployment.uuid, await observeDeployment(cycle, row));
    }
  }
}

/**
 * Reads an app's history from the newest row back to its cursor. `currentCount` is null when no
 * count was requested. Returns null when it pauses for the rate limit. After a pause or an error
 * the next call continues the read, so a backlog of any length is finished in the end.
 */
export async function readHistory(
  cycle: PollCycle,
  appUuid: string,
  cursor: HistoryCursor,
  currentCount: number | null,
): Promise<HistoryRead | null> {
  const { historyProgress } = cycle.memory;
  const progress: HistoryProgress = historyProgress.get(appUuid) ?? {
    totalCount: null,
    skip: 0,
    seen: new Map(),
    observations: new Map(),
  };
  let maxPageSize = HISTORY_PAGE_SIZE;

  do {
    const { skip } = progress;
    const take = Math.min(getPageSize(cursor, currentCount, skip), maxPageSize);
    let page: HistoryPage;
    try {
      page = await cycle.request((client) => client.listDeployments(appUuid, { skip, take }));
    } catch (error) {
      if (take > 1 && hasErrorKind(error, 'timeout', 'tooLarge')) maxPageSize = 1;
      // A single row over the size limit can never be read, and must not block the others.
      else if (hasErrorKind(error, 'tooLarge')) progress.skip += 1;
      else throw error;
      continue;
    }
    await recordPage(cycle, progress, page);
    progress.totalCount ??= page.totalCount;
    progress.skip += take;

    const { totalCount } = progress;
    const seen = [...progress.seen.values()];
    const isAtEnd = progress.skip >= page.totalCount;
    if (isAtEnd || hasReachedCursor(cycle.getMonitor(), cursor, totalCount, seen)) {
      historyProgress.delete(appUuid);
      const maxDeploymentId = Math.max(0, ...seen.map(({ id }) => id));
      return { totalCount, maxDeploymentId, observations: [...progress.observations.values()] };
    }
    historyProgress.set(appUuid, progress);
  } while (cycle.hasSpareRequests() || progress.totalCount === null);
  return null;
}
