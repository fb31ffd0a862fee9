import type { Action, ActionType, ContainerActionType } from '@/types/action';
import type { Resource } from '@/types/resource';

/** The actions on a whole resource. Cancel belongs to one deployment. */
export type ResourceActionType = Exclude<ActionType, 'cancel'>;

export function isContainerAction(action: Action): action is { type: ContainerActionType } {
  return action.type === 'start' || action.type === 'restart' || action.type === 'stop';
}

export function isStopped({ containerState }: Pick<Resource, 'containerState'>): boolean {
  return containerState === 'exited' || containerState === 'paused';
}

/** The buttons of the detail screen, in order. Some of them can be unavailable. */
export function listActionTypes(resource: Resource): ResourceActionType[] {
  if (resource.kind !== 'application') return ['start', 'restart', 'stop'];
  const offersStart = resource.isHostReachable && isStopped(resource);
  return ['redeploy', 'restart', offersStart ? 'start' : 'stop', 'rollBack'];
}

export function isActionAvailable(resource: Resource, actionType: ResourceActionType): boolean {
  // Coolify reports every resource of an unreachable host as exited, and cannot act on it.
  if (!resource.isHostReachable) return false;
  switch (actionType) {
    case 'redeploy':
    case 'rollBack':
      return resource.kind === 'application';
    case 'start':
      return isStopped(resource) || resource.containerState === 'unknown';
    case 'restart':
      return !isStopped(resource) || resource.hasCrashed;
    case 'stop':
      return !isStopped(resource);
  }
}

/** Null for a healthy service or database, which needs no action. */
export function getPrimaryActionType(resource: Resource): ResourceActionType | null {
  if (isStopped(resource)) return 'start';
  if (resource.kind === 'application') return 'redeploy';
  return resource.health === 'unhealthy' ? 'restart' : null;
}

/** With default options. A rollback is missing here, because it needs a commit. */
export function createAction(type: Exclude<ResourceActionType, 'rollBack'>): Action {
  return type === 'redeploy' ? { type, skipBuildCache: false } : { type };
}
