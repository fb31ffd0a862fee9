import isEqual from 'fast-deep-equal';

import { deriveResources } from '@/domain/monitor/derive-resources';
import {
  getSyncRecordKey,
  readFavouriteKeys,
  readPreferences,
  readServers,
  stampSyncRecord,
} from '@/domain/sync/sync-records';
import type { DeviceState } from '@/types/device-state';
import type { Monitor } from '@/types/monitor';
import type { Resource } from '@/types/resource';
import type { SyncRecordContent, SyncRecords } from '@/types/sync-record';
import { omitKey } from '@/utils/omit-key';

import type { AppStore, PollStatus } from './app-store';
import { selectPollStatus } from './selectors';

/** Keeping the previous identity of an equal value spares its subscribers a render. */
function reuseIfEqual<Value>(previous: Value | undefined, next: Value): Value {
  return previous !== undefined && isEqual(previous, next) ? previous : next;
}

function reuseEqualResources(previous: Resource[] | undefined, next: Resource[]): Resource[] {
  const previousByUuid = new Map(previous?.map((resource) => [resource.uuid, resource]));
  const resources = next.map((resource) =>
    reuseIfEqual(previousByUuid.get(resource.uuid), resource),
  );
  return reuseIfEqual(previous, resources);
}

export function setSyncRecords(store: AppStore, syncRecords: SyncRecords): void {
  store.setState((state) => ({
    syncRecords,
    savedServers: reuseIfEqual(state.savedServers, readServers(syncRecords)),
    preferences: reuseIfEqual(state.preferences, readPreferences(syncRecords)),
    favouriteKeys: readFavouriteKeys(syncRecords),
  }));
}

/** Stores an edit that the user made on this device. */
export function writeSyncRecord(store: AppStore, content: SyncRecordContent): void {
  const { syncRecords } = store.getState();
  const record = stampSyncRecord(content, syncRecords, Date.now());
  setSyncRecords(store, { ...syncRecords, [getSyncRecordKey(record)]: record });
}

export function updateDeviceState(store: AppStore, changes: Partial<DeviceState>): void {
  store.setState(({ device }) => ({ device: reuseIfEqual(device, { ...device, ...changes }) }));
}

export function setMonitor(store: AppStore, serverId: string, monitor: Monitor): void {
  store.setState(({ monitors, resources }) => ({
    monitors: { ...monitors, [serverId]: monitor },
    resources: {
      ...resources,
      [serverId]: reuseEqualResources(resources[serverId], deriveResources(serverId, monitor)),
    },
  }));
}

/** Does nothing for a server that has no monitor, such as one that was just deleted. */
export function updateMonitor(
  store: AppStore,
  serverId: string,
  update: (monitor: Monitor) => Monitor,
): void {
  const monitor = store.getState().monitors[serverId];
  if (!monitor) return;
  const nextMonitor = update(monitor);
  if (nextMonitor !== monitor) setMonitor(store, serverId, nextMonitor);
}

export function removeMonitor(store: AppStore, serverId: string): void {
  store.setState(({ monitors, resources, pollStatuses }) => ({
    monitors: omitKey(monitors, serverId),
    resources: omitKey(resources, serverId),
    pollStatuses: omitKey(pollStatuses, serverId),
  }));
}

export function updatePollStatus(
  store: AppStore,
  serverId: string,
  changes: Partial<PollStatus>,
): void {
  store.setState((state) => {
    const previous = selectPollStatus(state, serverId);
    const { isPolling, problem } = { ...previous, ...changes };
    const status = { isPolling, problem: reuseIfEqual(previous.problem, problem) };
    return { pollStatuses: { ...state.pollStatuses, [serverId]: status } };
  });
}
