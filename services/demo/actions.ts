import { SECOND_MS } from '@/constants/time';

import {
  addDeployment,
  type DeploymentOptions,
  isActive,
  isCommitResolved,
  listHistory,
} from './deployments';
import { EXITED_STATUS, getRunningStatus, scheduleStatus } from './resource-status';
import { getNowMs } from './simulation';
import type { SimulatedDeployment, SimulatedResource, Simulation } from './simulation-types';

const MIN_QUEUED_MS = 2 * SECOND_MS;
const STOP_DURATION_MS = 4 * SECOND_MS;
const START_DURATION_MS = 6 * SECOND_MS;
export const IMAGE_REUSE_DURATION_MS = 18 * SECOND_MS;

function listProductionHistory(app: SimulatedResource): SimulatedDeployment[] {
  return listHistory(app).filter((deployment) => deployment.pullRequestId === 0);
}

/** Newest first. */
export function listSuccessfulDeployments(
  app: SimulatedResource,
  nowMs: number,
): SimulatedDeployment[] {
  return listProductionHistory(app).filter(
    (deployment) => deployment.outcome === 'finished' && !isActive(deployment, nowMs),
  );
}

/** Coolify compares commits, so a deployment stops being a duplicate once `HEAD` is resolved. */
export function findDuplicate(
  app: SimulatedResource,
  nowMs: number,
): SimulatedDeployment | undefined {
  return listProductionHistory(app).find(
    (deployment) => isActive(deployment, nowMs) && !isCommitResolved(deployment, nowMs),
  );
}

export function planRedeploy(app: SimulatedResource, skipBuildCache: boolean): DeploymentOptions {
  const branchHead = listProductionHistory(app).find(({ kind }) => kind === 'deploy');
  const source =
    branchHead?.outcome === 'failed'
      ? { message: 'Fix the build' }
      : { commit: branchHead?.commit, message: branchHead?.message };
  return { ...source, skipBuildCache, durationMs: app.buildDurationMs };
}

export function planRestart(app: SimulatedResource, nowMs: number): DeploymentOptions {
  const [live] = listSuccessfulDeployments(app, nowMs);
  const source = { commit: live?.commit, message: live?.message };
  return { ...source, kind: 'restart', durationMs: IMAGE_REUSE_DURATION_MS };
}

export function planRollback(app: SimulatedResource, commit: string): DeploymentOptions {
  const message = app.deployments.find((deployment) => deployment.commit === commit)?.message;
  return { commit, message, kind: 'rollback', durationMs: IMAGE_REUSE_DURATION_MS };
}

/** Adds a deployment that waits for the app's earlier ones, unless they have no planned end. */
export function queueDeployment(
  simulation: Simulation,
  app: SimulatedResource,
  plan: DeploymentOptions,
): SimulatedDeployment {
  const nowMs = getNowMs(simulation);
  const remainingDurationsMs = listProductionHistory(app)
    .map(({ endsAtMs }) => endsAtMs - nowMs)
    .filter(Number.isFinite);
  const queuedMs = Math.max(MIN_QUEUED_MS, ...remainingDurationsMs);
  return addDeployment(simulation, app, { trigger: 'api', queuedMs, ...plan });
}

export function stopContainers(resource: SimulatedResource, nowMs: number): void {
  scheduleStatus(resource, { atMs: nowMs + STOP_DURATION_MS, status: EXITED_STATUS });
}

/** Starts or restarts a service or a database. An application needs a deployment instead. */
export function startContainers(resource: SimulatedResource, nowMs: number): void {
  scheduleStatus(resource, { atMs: nowMs, status: 'starting:unhealthy' });
  scheduleStatus(resource, { atMs: nowMs + START_DURATION_MS, status: getRunningStatus(resource) });
}
