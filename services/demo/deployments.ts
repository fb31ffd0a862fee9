import type { Deployment } from '@/types/deployment';

import { closeLogEarly } from './deployment-log';
import { createCommit } from './identifiers';
import { getRunningStatus, scheduleStatus } from './resource-status';
import { createIdentity, findOrAddHost, getNowMs } from './simulation';
import type {
  DeploymentOutcome,
  SimulatedDeployment,
  SimulatedResource,
  Simulation,
} from './simulation-types';

const COMMIT_RESOLUTION_PROGRESS = 0.1;

export interface DeploymentOptions extends Partial<
  Pick<
    SimulatedDeployment,
    | 'uuid'
    | 'kind'
    | 'trigger'
    | 'pullRequestId'
    | 'commit'
    | 'message'
    | 'skipBuildCache'
    | 'outcome'
    | 'failure'
    | 'cause'
    | 'extraBuildOutput'
    | 'customLog'
  >
> {
  /** How long ago it was created. */
  ageMs?: number;
  queuedMs?: number;
  /** Without it, the deployment runs until `endDeployment` is called. */
  durationMs?: number;
  hostName?: string;
}

function scheduleSuccess(deployment: SimulatedDeployment): void {
  const { app, id, endsAtMs, outcome, pullRequestId } = deployment;
  if (outcome !== 'finished' || pullRequestId !== 0) return;
  scheduleStatus(app, { atMs: endsAtMs, status: getRunningStatus(app), deploymentId: id });
}

/** A deployment that has already ended only adds history, and does not change the status of `app`. */
export function addDeployment(
  simulation: Simulation,
  app: SimulatedResource,
  options: DeploymentOptions,
): SimulatedDeployment {
  const { ageMs = 0, queuedMs = 0, durationMs, kind = 'deploy', hostName } = options;
  const { id, uuid } = createIdentity(simulation);
  const nowMs = getNowMs(simulation);
  const createdAtMs = nowMs - ageMs;
  const startsAtMs = createdAtMs + queuedMs;
  const deployment: SimulatedDeployment = {
    id,
    uuid: options.uuid ?? uuid,
    app,
    host: hostName === undefined ? app.host : findOrAddHost(simulation, hostName),
    kind,
    trigger: options.trigger ?? (kind === 'deploy' ? 'push' : 'manual'),
    pullRequestId: options.pullRequestId ?? 0,
    commit: options.commit ?? createCommit(uuid),
    message: options.message ?? 'Update dependencies',
    skipBuildCache: options.skipBuildCache ?? false,
    createdAtMs,
    startsAtMs,
    commitResolvesAtMs:
      kind === 'rollback'
        ? createdAtMs
        : startsAtMs + (durationMs ?? 0) * COMMIT_RESOLUTION_PROGRESS,
    endsAtMs: startsAtMs + (durationMs ?? Infinity),
    outcome: options.outcome ?? 'finished',
    failure: options.failure ?? 'build',
    cause: options.cause ?? null,
    extraBuildOutput: options.extraBuildOutput ?? [],
    customLog: options.customLog ?? null,
    timeline: null,
  };
  app.deployments.push(deployment);
  if (isActive(deployment, nowMs)) scheduleSuccess(deployment);
  return deployment;
}

export function endDeployment(
  deployment: SimulatedDeployment,
  outcome: DeploymentOutcome,
  nowMs: number,
): void {
  const { app, id } = deployment;
  closeLogEarly(deployment, outcome, nowMs);
  deployment.outcome = outcome;
  deployment.endsAtMs = nowMs;
  if (outcome !== 'cancelled') {
    deployment.commitResolvesAtMs = Math.min(deployment.commitResolvesAtMs, nowMs);
  }
  app.pendingStatuses = app.pendingStatuses.filter((change) => change.deploymentId !== id);
  scheduleSuccess(deployment);
}

export function isActive(deployment: SimulatedDeployment, nowMs: number): boolean {
  return nowMs < deployment.endsAtMs;
}

export function isCommitResolved(deployment: SimulatedDeployment, nowMs: number): boolean {
  return deployment.commitResolvesAtMs <= Math.min(nowMs, deployment.endsAtMs);
}

export function getDeploymentStatus(
  deployment: SimulatedDeployment,
  nowMs: number,
): Deployment['status'] {
  if (!isActive(deployment, nowMs)) return deployment.outcome;
  return nowMs < deployment.startsAtMs ? 'queued' : 'in_progress';
}

/** In ascending `id`. */
export function listActiveDeployments(
  resources: SimulatedResource[],
  nowMs: number,
): SimulatedDeployment[] {
  return resources
    .flatMap((app) => app.deployments.filter((deployment) => isActive(deployment, nowMs)))
    .sort((first, second) => first.id - second.id);
}

/** Newest first. */
export function listHistory(app: SimulatedResource): SimulatedDeployment[] {
  return [...app.deployments].reverse();
}

export function findDeployment(
  resources: SimulatedResource[],
  uuid: string,
): SimulatedDeployment | undefined {
  return resources.flatMap((app) => app.deployments).find((entry) => entry.uuid === uuid);
}
