import type { Deployment } from '@/types/deployment';
import type { HistoryCursor, Monitor } from '@/types/monitor';

import { isProductionSuccess } from '../deployments/deployments';
import { fixesFailure } from '../incidents';
import { isTracked } from './active-deployments';
import { hasStartedAfter } from './deployment-order';

/** The first read looks this many rows back for the commit that is live. */
export const LIVE_COMMIT_SEARCH_DEPTH = 5;

/** An app's history as it was when a read began. */
export interface HistoryPosition {
  totalCount: number;
  maxDeploymentId: number;
}

/** After Coolify's database has been restored, a new deployment can have an id below the cursor. */
export function isAfterCursor(monitor: Monitor, deployment: Deployment): boolean {
  const { id, uuid, appUuid } = deployment;
  if (id > (monitor.cursors[appUuid]?.maxDeploymentId ?? Infinity)) return true;
  const lastDeployment = monitor.records[appUuid]?.lastDeployment ?? null;
  return hasStartedAfter(deployment, lastDeployment) && !isTracked(monitor, uuid);
}

/** True when the rows below `seen` hold nothing new. `totalCount` is the length of the history. */
export function hasReachedCursor(
  monitor: Monitor,
  cursor: HistoryCursor,
  totalCount: number,
  seen: Deployment[],
): boolean {
  if (cursor.deploymentCount === null) {
    const watchedSinceMs = Date.parse(cursor.watchedSince);
    return (
      seen.some(({ startedAt }) => Date.parse(startedAt) <= watchedSinceMs) &&
      (seen.some(isProductionSuccess) || seen.length >= LIVE_COMMIT_SEARCH_DEPTH)
    );
  }
  const known = seen.filter((deployment) => !isAfterCursor(monitor, deployment));
  const hasAllNewRows = seen.length - known.length >= totalCount - cursor.deploymentCount;
  // Before Coolify 4.3 the rows of one second have no order, so a new row can follow a known one.
  const hasPassedTiedRows = new Set(known.map(({ startedAt }) => startedAt)).size > 1;
  const hasCursorRow = known.some(({ id }) => id === cursor.maxDeploymentId);
  return (hasCursorRow && hasAllNewRows) || hasPassedTiedRows;
}

/**
 * Moves `cursor` to `position`, which is lower after a restore. Of `outcomes` it keeps those that
 * the history has not shown yet, and those that would fix a failure of a still active deployment.
 */
export function advanceCursor(
  cursor: HistoryCursor,
  position: HistoryPosition | null,
  outcomes: Deployment[],
  activeDeployments: Deployment[],
): HistoryCursor {
  const maxDeploymentId = position?.maxDeploymentId ?? cursor.maxDeploymentId;
  const fixes = activeDeployments.map((active) =>
    outcomes.find((outcome) => fixesFailure(outcome, active)),
  );
  return {
    ...cursor,
    maxDeploymentId,
    deploymentCount: position?.totalCount ?? cursor.deploymentCount,
    reportedDeployments: outcomes.filter(
      (outcome) => outcome.id > maxDeploymentId || fixes.includes(outcome),
    ),
  };
}
