import type { SimulatedResource, StatusChange } from './simulation-types';

/** Coolify appends `unhealthy` to every stopped container. */
export const EXITED_STATUS = 'exited:unhealthy';

export function getRunningStatus({
  hasHealthCheck,
}: Pick<SimulatedResource, 'hasHealthCheck'>): string {
  return hasHealthCheck ? 'running:healthy' : 'running:unknown';
}

export function scheduleStatus(resource: SimulatedResource, change: StatusChange): void {
  resource.pendingStatuses.push(change);
  resource.pendingStatuses.sort((first, second) => first.atMs - second.atMs);
}

/** Applies the changes that are due at `nowMs`, and returns the status that Coolify reports. */
export function readStatus(resource: SimulatedResource, nowMs: number): StatusChange {
  const dueChanges = resource.pendingStatuses.filter((change) => change.atMs <= nowMs);
  resource.pendingStatuses.splice(0, dueChanges.length);
  resource.currentStatus = dueChanges.pop() ?? resource.currentStatus;
  return resource.host.isReachable
    ? resource.currentStatus
    : { atMs: nowMs, status: EXITED_STATUS };
}

export function hasExited(resource: SimulatedResource, nowMs: number): boolean {
  return readStatus(resource, nowMs).status.startsWith('exited');
}
