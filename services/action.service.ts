import { createStore, type StoreApi } from 'zustand/vanilla';

import { setUserAction, type UserAction } from '@/domain/monitor/user-actions';
import { isContainerAction } from '@/domain/resources/available-actions';
import { getResourceKey } from '@/domain/resources/resource-key';
import { updateMonitor } from '@/store/mutations';
import { selectClockOffsetMs } from '@/store/selectors';
import type { Action, ActionOutcome, ActionRun } from '@/types/action';
import type { Resource, ResourceReference } from '@/types/resource';
import { omitKey } from '@/utils/omit-key';
import { toTimestamp } from '@/utils/timestamp';

import { createDeploymentFollower } from './actions/deployment-follower';
import { followContainers } from './actions/follow-containers';
import {
  type ActionDependencies,
  createResourceWaiter,
  createServerChangeCheck,
} from './actions/resource-waiter';
import { sendAction, type SentAction } from './actions/send-action';

export interface ActionService {
  /** By `getResourceKey`. An action is pending until the resource's state shows it. */
  pendingActions: StoreApi<Record<string, Action>>;
  /** Resolves once the server has answered. The caller has asked the user for confirmation. */
  runAction(
    resource: Pick<Resource, 'serverId' | 'uuid' | 'kind'>,
    action: Action,
  ): Promise<ActionRun>;
}

export function createActionService(dependencies: ActionDependencies): ActionService {
  const { store, connections, polling } = dependencies;
  const pendingActions = createStore<Record<string, Action>>(() => ({}));
  /** The last accepted start, restart or stop of each resource, by `getResourceKey`. */
  const latestContainerActions = new Map<string, Action>();
  const waitUntil = createResourceWaiter(dependencies);
  const { followDeployment, unfollowDeployment } = createDeploymentFollower(
    dependencies,
    waitUntil,
  );

  function getPendingAction(reference: ResourceReference): Action | undefined {
    return pendingActions.getState()[getResourceKey(reference)];
  }

  function clearPendingAction(reference: ResourceReference, action: Action): void {
    if (getPendingAction(reference) !== action) return;
    pendingActions.setState((actions) => omitKey(actions, getResourceKey(reference)), true);
  }

  function recordUserAction(
    { serverId, resourceUuid }: ResourceReference,
    userAction: UserAction,
  ): void {
    updateMonitor(store, serverId, (monitor) => setUserAction(monitor, resourceUuid, userAction));
  }

  /** Marks a start, restart or stop as the user's own first, since a poll can see it at once. */
  async function sendAsUserAction(
    reference: ResourceReference,
    kind: Resource['kind'],
    action: Action,
  ): Promise<SentAction> {
    const { serverId, resourceUuid } = reference;
    const state = store.getState();
    const previousRecord = state.monitors[serverId]?.records[resourceUuid];
    if (isContainerAction(action)) {
      const userActionAt = toTimestamp(Date.now() + selectClockOffsetMs(state, serverId));
      recordUserAction(reference, { userActionAt, userActionType: action.type });
    }
    const sent = await sendAction(
      async () => (await connections.getConnection(serverId)).client,
      { kind, uuid: resourceUuid },
      action,
    );
    const hasNoEffect = sent.result.type === 'refused' || sent.result.type === 'notQueued';
    if (hasNoEffect && previousRecord) recordUserAction(reference, previousRecord);
    return sent;
  }

  async function followAction(
    reference: ResourceReference,
    action: Action,
    { result, deployment }: SentAction,
  ): Promise<ActionOutcome | null> {
    if (deployment) {
      clearPendingAction(reference, action);
      return followDeployment(reference, deployment);
    }
    if (result.type !== 'accepted') {
      clearPendingAction(reference, action);
    } else if (action.type === 'cancel') {
      unfollowDeployment(action.deploymentUuid);
    } else if (isContainerAction(action)) {
      latestContainerActions.set(getResourceKey(reference), action);
      return followContainers({
        reference,
        actionType: action.type,
        waitUntil,
        onStatusChange: () => clearPendingAction(reference, action),
        isSuperseded: () => latestContainerActions.get(getResourceKey(reference)) !== action,
      });
    }
    await polling.refreshResource(reference);
    return null;
  }

  return {
    pendingActions,
    async runAction({ serverId, uuid: resourceUuid, kind }, requestedAction) {
      const reference = { serverId, resourceUuid };
      // A copy, because its identity tells this run from a later run of an equal action.
      const action = { ...requestedAction };
      if (getPendingAction(reference)) {
        return { result: { type: 'busy' }, outcome: Promise.resolve(null) };
      }
      pendingActions.setState({ [getResourceKey(reference)]: action });
      const hasServerChanged = createServerChangeCheck(store, serverId);
      const sending = sendAsUserAction(reference, kind, action);
      const outcome = sending
        .then((sent) => (hasServerChanged() ? null : followAction(reference, action, sent)))
        .finally(() => clearPendingAction(reference, action));
      return { result: (await sending).result, outcome };
    },
  };
}
