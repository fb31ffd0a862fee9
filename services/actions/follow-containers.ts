import { MINUTE_MS, SECOND_MS } from '@/constants/time';
import { isStopped } from '@/domain/resources/available-actions';
import type { ActionOutcome, ContainerActionType } from '@/types/action';
import type { Resource, ResourceReference } from '@/types/resource';

import type { WaitResult, WaitUntil } from './resource-waiter';

/** Coolify refreshes a stored status about every minute, and after three at the latest. */
export const STATUS_TIMEOUT_MS = 3 * MINUTE_MS;
/** A short restart can fall between two of those refreshes, and then never shows. */
const RESTART_BEGIN_TIMEOUT_MS = 20 * SECOND_MS;

interface FollowOptions {
  reference: ResourceReference;
  actionType: ContainerActionType;
  waitUntil: WaitUntil;
  /** Called once the status shows the action, which is when the user can act again. */
  onStatusChange(): void;
  /** True once a later action has made this one's outcome irrelevant. */
  isSuperseded(): boolean;
}

export function isRunning({ containerState }: Resource): boolean {
  return containerState === 'running';
}

/** Coolify reports every resource of an unreachable host as exited, stopped or not. */
function isStopConfirmed(resource: Resource): boolean {
  return resource.isHostReachable && isStopped(resource);
}

function toOutcome(waitResult: WaitResult, actionType: ContainerActionType): ActionOutcome | null {
  if (waitResult === 'removed') return null;
  return { type: waitResult === 'met' ? 'statusReached' : 'statusTimedOut', actionType };
}

/** Follows an action that has no deployment by the status of the resource's containers. */
export async function followContainers(options: FollowOptions): Promise<ActionOutcome | null> {
  const { reference, actionType, waitUntil, onStatusChange, isSuperseded } = options;
  if (actionType === 'stop') {
    return toOutcome(await waitUntil(reference, isStopConfirmed, STATUS_TIMEOUT_MS), actionType);
  }

  const beginResult = await (actionType === 'start'
    ? waitUntil(reference, (resource) => !isStopped(resource), STATUS_TIMEOUT_MS)
    : waitUntil(reference, (resource) => !isRunning(resource), RESTART_BEGIN_TIMEOUT_MS));
  if (beginResult !== 'met') {
    return actionType === 'start' ? toOutcome(beginResult, actionType) : null;
  }

  onStatusChange();
  const waitResult = await waitUntil(
    reference,
    (resource) => isRunning(resource) || isSuperseded(),
    STATUS_TIMEOUT_MS,
  );
  return isSuperseded() ? null : toOutcome(waitResult, actionType);
}
