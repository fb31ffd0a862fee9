import isEqual from 'fast-deep-equal';

import {
  listUnknownOutcomes,
  type LiveActivityPlan,
  reconcileLiveActivities,
} from '@/domain/surfaces/reconcile-live-activities';
import { updateDeviceState } from '@/store/mutations';
import type { LiveActivities } from '@/types/adapters/surfaces';
import type { Deployment } from '@/types/deployment';
import type { LiveActivity, LiveActivityTarget } from '@/types/live-activity';

import type { ConnectionService } from './connection.service';
import { selectServerStates } from './surfaces/server-states';
import {
  createSurfaceUpdater,
  type SurfaceDependencies,
  type SurfaceService,
} from './surfaces/surface-updater';

interface LiveActivityDependencies extends SurfaceDependencies {
  connections: ConnectionService;
}

/** One refused call must not keep the other activities from their update. */
async function applyEach<Item>(
  items: Item[],
  apply: (item: Item) => Promise<void>,
): Promise<Item[]> {
  const appliedItems: Item[] = [];
  for (const item of items) {
    try {
      await apply(item);
      appliedItems.push(item);
    } catch (error) {
      console.warn(`${apply.name} failed.`, error);
    }
  }
  return appliedItems;
}

export function createLiveActivityService(dependencies: LiveActivityDependencies): SurfaceService {
  const { adapters, store, locale, connections } = dependencies;
  let shownContents: LiveActivity[] = [];

  async function fetchOutcome(target: LiveActivityTarget): Promise<Deployment> {
    const { client } = await connections.getConnection(target.serverId);
    return (await client.getDeployment(target.deploymentUuid)).deployment;
  }

  async function createPlan(liveActivities: LiveActivities): Promise<LiveActivityPlan> {
    const shown = await liveActivities.listActivities();
    const canStart = await liveActivities.canStartActivity();
    const fetchedTargets = listUnknownOutcomes(selectServerStates(store.getState()), shown);
    const results = await Promise.allSettled(fetchedTargets.map(fetchOutcome));

    const state = store.getState();
    return reconcileLiveActivities({
      servers: selectServerStates(state),
      shown,
      startedUuids: state.device.startedLiveActivityUuids,
      mutedResourceKeys: state.device.mutedResourceKeys,
      fetchedOutcomes: results.flatMap((result) =>
        result.status === 'fulfilled' ? [result.value] : [],
      ),
      canStart,
      locale: locale.getLocale(),
      nowMs: Date.now(),
    });
  }

  async function updateLiveActivities(): Promise<void> {
    const { liveActivities } = adapters;
    if (!liveActivities) return;
    await liveActivities.setChannelName?.(locale.getLocale().t('surfaces.activity.channel'));
    const plan = await createPlan(liveActivities);
    const unchanged = plan.update.filter((activity) =>
      shownContents.some((content) => isEqual(content, activity)),
    );
    const changed = plan.update.filter((activity) => !unchanged.includes(activity));

    await applyEach(plan.removeUuids, liveActivities.removeActivity);
    await applyEach(plan.end, liveActivities.endActivity);
    const updated = await applyEach(changed, liveActivities.updateActivity);
    const started = await applyEach(plan.start, liveActivities.startActivity);

    shownContents = [...unchanged, ...updated, ...started];
    const newUuids = started.map(({ target }) => target.deploymentUuid);
    updateDeviceState(store, { startedLiveActivityUuids: [...plan.startedUuids, ...newUuids] });
  }

  return createSurfaceUpdater(dependencies, updateLiveActivities);
}
