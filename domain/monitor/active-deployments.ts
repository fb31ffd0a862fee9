import { STALLED_DEPLOYMENT_AGE_MS } from '@/constants/polling';
import type { DeploymentObservation } from '@/types/deployment';
import type { Monitor } from '@/types/monitor';
import { getAgeMs } from '@/utils/timestamp';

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
  const isStalled = getAgeMs(deployment.startedAt, nowMs) > STALLED_DEPLOYMENT_AGE_MS;
  const activeDeployments = [
    ...untrackDeployment(monitor, deployment.uuid).activeDeployments,
    { ...deployment, phase, isStalled },
  ].sort((first, second) => first.id - second.id);
  return { ...monitor, activeDeployments };
}
