import { MAX_RESPONSE_BYTES } from '@/constants/limits';
import { untrackDeployment } from '@/domain/monitor/active-deployments';
import { applyDeployments } from '@/domain/monitor/apply-deployments';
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
    if (kind === 'tooLarge')
      cycle.memory.logThrottle.recordRead(deploymentUuid, MAX_RESPONSE_BYTES);
    if (kind === 'notFound' || (kind === 'tooLarge' && hasEnded)) {
      cycle.commit((monitor) => untrackDeployment(monitor, deploymentUuid));
    }
    return null;
  }
}

/** Null when the count shows that nothing is new, which costs a few bytes and no log. */
async function checkHistory(cycle: PollCycle, appUuid: string): Promise<HistoryRead | null> {
  const cursor = cycle.getMonitor().cursors[appUuid];
  if (!cursor) return null;
  if (cursor.deploymentCount === null) return readHistory(cycle, appUuid, cursor, null);

  const count = await cycle.request((client) => client.countDeployments(appUuid));
  const mayHaveNewRows =
    count !== cursor.deploymentCount ||
    (count > 0 && mayCleanupHideDeployments(cursor, cycle.getServerTimeMs()));
  return mayHaveNewRows ? readHistory(cycle, appUuid, cursor, count) : null;
}

/**
 * Reads one app's deployments and commits them together, so that a failure and the deployment
 * that has fixed it are seen at once. Returns the problem of a failed history check.
 */
export async function refreshAppDeployments(
  cycle: PollCycle,
  { appUuid, deploymentUuids, checksHistory, haveDeploymentsEnded }: AppRefreshPlan,
): Promise<ServerProblem | null> {
  const observationsByUuid = new Map<string, DeploymentObservation>();
  for (const uuid of deploymentUuids) {
    const observation = await readTrackedDeployment(cycle, uuid, haveDeploymentsEnded);
    if (observation) observationsByUuid.set(uuid, observation);
  }

  let history: HistoryRead | null = null;
  let problem: ServerProblem | null = null;
  try {
    if (checksHistory) history = await checkHistory(cycle, appUuid);
  } catch (error) {
    if (hasErrorKind(error, 'notFound')) cycle.memory.outdatedKinds.add('application');
    problem = toServerProblem(error);
  }
  for (const observation of history?.observations ?? []) {
    observationsByUuid.set(observation.deployment.uuid, observation);
  }

  if (history || observationsByUuid.size > 0) {
    const observations = [...observationsByUuid.values()];
    const update = { serverId: cycle.serverId, appUuid, observations, history };
    cycle.commit((monitor) => applyDeployments(monitor, update, cycle.getServerTimeMs()));
  }
  return problem;
}
