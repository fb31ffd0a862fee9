import { useStore } from 'zustand';

import { getResourceKey } from '@/domain/resources/resource-key';
import { describeOutcome, describeResult } from '@/domain/text/action-text';
import type { Action } from '@/types/action';
import type { Resource } from '@/types/resource';

import { useAppState } from './use-app-state';
import { useLocale } from './use-locale';
import { useDistinctName } from './use-resources';
import { useServices } from './use-services';
import { useToast } from './use-toast';

export function usePendingAction({ serverId, uuid }: Resource): Action | undefined {
  const key = getResourceKey({ serverId, resourceUuid: uuid });
  return useStore(useServices().actions.pendingActions, (actions) => actions[key]);
}

/** Runs a confirmed action, with a toast for the answer and one for the outcome. */
export function useRunAction(resource: Resource): (action: Action) => Promise<void> {
  const { t } = useLocale();
  const { actions } = useServices();
  const showToast = useToast();
  const isDemo = useAppState(({ device }) => device.demoMode);
  const distinctName = useDistinctName({
    serverId: resource.serverId,
    resourceUuid: resource.uuid,
  });
  const context = { name: distinctName ?? resource.name, isDemo, t };

  return async (action) => {
    const run = await actions.runAction(resource, action);
    showToast(describeResult(action.type, run.result, context));
    const outcome = await run.outcome;
    if (outcome) showToast(describeOutcome(outcome, context));
  };
}
