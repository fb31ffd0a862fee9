import type { Deployment } from './deployment';
import type { ServerProblem } from './server-error';

export type Action =
  | { type: 'redeploy'; skipBuildCache: boolean }
  | { type: 'rollBack'; commit: string }
  | { type: 'cancel'; deploymentUuid: string }
  | { type: ContainerActionType };

export type ContainerActionType = 'start' | 'restart' | 'stop';
export type ActionType = Action['type'];

/** A side effect in Coolify that the confirmation names. */
export type ActionWarning = 'newCode' | 'newImage' | 'dockerCleanup';

/** The answer to the request. */
export type ActionResult =
  /** For a deployment, this means that its uuid was confirmed. */
  | { type: 'accepted' }
  | { type: 'alreadyQueued' }
  /** Coolify answered with the uuid of a deployment that does not exist. */
  | { type: 'notQueued' }
  /** Coolify may or may not have acted on the request. */
  | { type: 'unknown' }
  | { type: 'refused'; problem: ServerProblem }
  /** No request was sent, because another action on the resource is pending. */
  | { type: 'busy' };

/** What an accepted action led to. */
export type ActionOutcome =
  | ({ type: 'deploymentEnded' } & Pick<Deployment, 'kind' | 'status'>)
  | { type: 'statusReached' | 'statusTimedOut'; actionType: ContainerActionType };

export interface ActionRun {
  result: ActionResult;
  /** Resolves with null when there is nothing more to report. */
  outcome: Promise<ActionOutcome | null>;
}
