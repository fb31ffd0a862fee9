import { untrackDeployment } from '@/domain/monitor/active-deployments';
import type { AppDeploymentUpdate } from '@/domain/monitor/apply-deployments';
import { mayCleanupHideDeployments } from '@/domain/monitor/history-schedule';
import { hasErrorKind, toServerProblem } from '@/domain/server-problems';
import type { DeploymentObservation } from '@/types/deployment';
import type { ServerProblem } from '@/types/server-error';

import { readDeployment } from './observe-deployment';
import type { PollCycle } from './poll-cycle';
import { type HistoryRead, readHistory } from './read-history';

export interface AppRefreshPlan {
  appUuid: string;
  /** Tracked deployments that the active list did not show. Each is read by its own uuid. */
  deploymentUuids: string[];
  checksHistory: boolean;
  /** The active list was read, so `deploymentUuids` have all ended. */
  haveDeploymentsEnded: boolean;
}

type HistoryCheck =
  | { status: 'checked' | 'postponed'; history?: HistoryRead | null }
  | { status: 'failed'; problem: ServerProblem };

/** Null when it cannot be read now. It then stays tracked, unless it can never be read. */
async function readTrackedDeployment(
  cycle: PollCycle,
  deploymentUuid: string,
  hasEnded: boolean,
): Promise<DeploymentObservation | null> {
  try {
    return await readDeployment(cycle, deploymentUuid);
  } catch (error) {
    const { kind } = toServerProblem(error);
    if (!cycle.isInterrupted()) cycle.memory.logThrottle.recordFailure(deploymentUuid, kind);
    if (kind === 'notFound' || (kind === 'tooLarge' && hasEnded)) {
      cycle.commit((monitor) => untrackDeployment(monitor, deploymentUuid));
    }
    return null;
  }
}

/** The count costs a few bytes and no log, so rows are read only when it may hide new ones. */
async function readNewRows(cycle: PollCycle, appUuid: string): Promise<HistoryCheck> {
  const cursor = cycle.getMonitor().cursors[appUuid];
  if (!cursor) return { status: 'postponed' };

  // A resumed read shows the history as it was when the read began, so a check is still due.
  if (cycle.memory.historyProgress.has(appUuid)) {
    return { status: 'postponed', history: await readHistory(cycle, appUuid, cursor, null) };
  }

  let count: number | null = null;
  if (cursor.deploymentCount !== null) {
    count = await cycle.request((client) => client.countDeployments(appUuid));
    const mayHaveNewRows =
      count !== cursor.deploymentCount ||
      (count > 0 && mayCleanupHideDeployments(cursor, cycle.getStartTimeMs()));
    if (!mayHaveNewRows) return { status: 'checked' };
  }
  const history = await readHistory(cycle, appUuid, cursor, count);
  return { status: history ? 'checked' : 'postponed', history };
}

async function checkHistory(cycle: PollCycle, appUuid: string): Promise<HistoryCheck> {
  try {
    return await readNewRows(cycle, appUuid);
  } catch (error) {
    const isDeleted = hasErrorKind(error, 'notFound');
    if (isDeleted) cycle.memory.outdatedKinds.add('application');
    // Waiting would not help, so these neither block the app's health changes nor raise a banner.
    if (isDeleted || hasErrorKind(error, 'forbidden', 'missingAbility'))
      return { status: 'checked' };
    // An interrupted check is not recorded, so the app keeps its position in the queue.
    if (cycle.isInterrupted()) return { status: 'postponed' };
    return { status: 'failed', problem: toServerProblem(error) };
  }
}

/**
 * Reads one app's deployments into one update, so that a failure and the deployment
 * that has fixed it are seen at once.
 */
export async function readAppDeployments(
  cycle: PollCycle,
  { appUuid, deploymentUuids, checksHistory, haveDeploymentsEnded }: AppRefreshPlan,
): Promise<{ check: HistoryCheck; update: AppDeploymentUpdate | null }> {
  const tracked: DeploymentObservation[] = [];
  for (const uuid of deploymentUuids) {
    const observation = await readTrackedDeployment(cycle, uuid, haveDeploymentsEnded);
    if (observation) tracked.push(observation);
  }

  const check: HistoryCheck = checksHistory
    ? await checkHistory(cycle, appUuid)
    : { status: 'postponed' };
  const history = check.status === 'failed' ? null : (check.history ?? null);
  const observationsByUuid = new Map(
    [...tracked, ...(history?.observations ?? [])].map((item) => [item.deployment.uuid, item]),
  );

  const observations = [...observationsByUuid.values()];
  if (!history && observations.length === 0) return { check, update: null };
  return { check, update: { serverId: cycle.serverId, appUuid, observations, history } };
}
