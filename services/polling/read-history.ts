import { isProductionSuccess } from '@/domain/deployments';
import { isUnreported } from '@/domain/monitor/apply-deployments';
import { hasErrorKind } from '@/domain/server-problems';
import type { Deployment, DeploymentObservation } from '@/types/deployment';
import type { HistoryCursor } from '@/types/monitor';
import type { HistoryPage } from '@/types/server-client';

import { observeDeployment } from './observe-deployment';
import type { PollCycle } from './poll-cycle';

/** Rows carry whole logs, so pages stay small. */
const MAX_PAGE_SIZE = 5;
const FIRST_READ_PAGE_SIZE = 2;
/** The first read looks this far back for the commit that is live. */
const LIVE_COMMIT_SEARCH_DEPTH = 5;

export interface HistoryRead {
  totalCount: number;
  maxDeploymentId: number;
  observations: DeploymentObservation[];
}

function hasReachedCursor(cursor: HistoryCursor, totalCount: number, seen: Deployment[]): boolean {
  if (cursor.deploymentCount === null) {
    const watchedSinceMs = Date.parse(cursor.watchedSince);
    return (
      seen.some(({ startedAt }) => Date.parse(startedAt) <= watchedSinceMs) &&
      (seen.some(isProductionSuccess) || seen.length >= LIVE_COMMIT_SEARCH_DEPTH)
    );
  }
  const known = seen.filter(({ id }) => id <= cursor.maxDeploymentId);
  const hasAllNewRows = seen.length - known.length >= totalCount - cursor.deploymentCount;
  // Before Coolify 4.3 the rows of one second have no order, so a new row can follow a known one.
  const hasPassedTiedRows = new Set(known.map(({ startedAt }) => startedAt)).size > 1;
  const hasCursorRow = known.some(({ id }) => id === cursor.maxDeploymentId);
  return (hasCursorRow && hasAllNewRows) || hasPassedTiedRows;
}

/** One more than the increase, so that the page also shows the cursor's row. */
function getPageSize({ deploymentCount }: HistoryCursor, totalCount: number | null): number {
  if (deploymentCount === null || totalCount === null) return FIRST_READ_PAGE_SIZE;
  return Math.min(Math.max(totalCount - deploymentCount, 0) + 1, MAX_PAGE_SIZE);
}

/**
 * Reads an app's history from the newest row back to its cursor. `currentCount` is null when no
 * count was requested, as for the first read.
 */
export async function readHistory(
  cycle: PollCycle,
  appUuid: string,
  cursor: HistoryCursor,
  currentCount: number | null,
): Promise<HistoryRead> {
  const seen = new Map<string, Deployment>();
  const observations = new Map<string, DeploymentObservation>();
  // The first page's count: a row that is added while paging changes the count for the next check.
  let totalCount: number | null = null;
  let skip = 0;
  let take = getPageSize(cursor, currentCount);
  let page: HistoryPage | null = null;

  while (skip < (page?.totalCount ?? Infinity)) {
    try {
      const range = { skip, take };
      page = await cycle.request((client) => client.listDeployments(appUuid, range));
    } catch (error) {
      if (take > 1 && hasErrorKind(error, 'timeout', 'tooLarge')) take = 1;
      // A single row over the size limit can never be read, and must not block the others.
      else if (hasErrorKind(error, 'tooLarge')) skip += 1;
      else throw error;
      continue;
    }
    totalCount ??= page.totalCount;
    skip += take;
    for (const row of page.rows) {
      const { deployment, log } = row;
      seen.set(deployment.uuid, deployment);
      cycle.memory.logThrottle.recordRead(deployment.uuid, log?.characterCount ?? 0);
      if (isUnreported(cycle.getMonitor(), deployment)) {
        observations.set(deployment.uuid, await observeDeployment(cycle, row));
      }
    }
    if (hasReachedCursor(cursor, totalCount, [...seen.values()])) break;
  }

  return {
    totalCount: totalCount ?? 0,
    maxDeploymentId: Math.max(0, ...[...seen.values()].map(({ id }) => id)),
    observations: [...observations.values()],
  };
}
