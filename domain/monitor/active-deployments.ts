import { STALLED_DEPLOYMENT_AGE_MS } from '@/constants/polling';
import type { Deployment, DeploymentObservation } from '@/types/deployment';
import type { Monitor } from '@/types/monitor';
import { getAgeMs } from '@/utils/timestamp';

function hasStalled({ startedAt }: Deployment, nowMs: number): boolean {
  return getAgeMs(startedAt, nowMs) > STALLED_DEPLOYMENT_AGE_MS;
}

export function isTracked(monitor: Monitor, deploymentUuid: string): boolean {
  return monitor.activeDeployments.some(({ uuid }) => uuid === deploymentUuid);
}

export function untrackDeployment(monitor: Monitor, deploymentUuid: string): Monitor {
  const activeDeployments = monitor.activeDeployments.filter(({ uuid }) => uuid !== deploymentUuid);
  return { ...monitor, activeDeployments };
}

/** A deployment of an app that is not listed yet is left for that app's first history read. */
export function trackDeployment(
  monitor: Monitor,
  { deployment, phase }: DeploymentObservation,
  nowMs: number,
): Monitor {
  if (!(deployment.appUuid in monitor.cursors)) return monitor;
  const activeDeployments = [
    ...untrackDeployment(monitor, deployment.uuid).activeDeployments,
    { ...deployment, phase, isStalled: hasStalled(deployment, nowMs) },
  ].sort((first, second) => first.id - second.id);
  return { ...monitor, activeDeployments };
}

/** Covers the deployments that can no longer be read, which would otherwise run forever. */
export function markStalledDeployments(monitor: Monitor, nowMs: number): Monitor {
  const isOutdated = monitor.activeDeployments.some(
    (deployment) => deployment.isStalled !== hasStalled(deployment, nowMs),
  );
  if (!isOutdated) return monitor;
  const activeDeployments = monitor.activeDeployments.map((deployment) => ({
    ...deployment,
    isStalled: hasStalled(deployment, nowMs),
  }));
  return { ...monitor, activeDeployments };
}
