import { createStore, type StoreApi } from 'zustand/vanilla';

import { readPreferences } from '@/domain/sync/sync-records';
import { type DeviceState, deviceStateSchema } from '@/types/device-state';
import type { Monitor } from '@/types/monitor';
import type { Preferences } from '@/types/preferences';
import type { Resource } from '@/types/resource';
import type { Server } from '@/types/server';
import type { ServerProblem } from '@/types/server-error';
import type { SyncRecords } from '@/types/sync-record';

export interface PollStatus {
  isPolling: boolean;
  problem: ServerProblem | null;
}

/** The part of the state that is written to the key-value store. */
export interface StoredState {
  syncRecords: SyncRecords;
  device: DeviceState;
  /** By server id. */
  monitors: Record<string, Monitor>;
}

export interface AppState extends StoredState {
  /** Derived from `syncRecords`. */
  savedServers: Server[];
  favouriteKeys: ReadonlySet<string>;
  preferences: Preferences;
  /** Derived from `monitors`. A resource that did not change keeps its identity. */
  resources: Record<string, Resource[]>;
  pollStatuses: Record<string, PollStatus>;
  storageProblem: 'readFailed' | 'writeFailed' | null;
}

export type AppStore = StoreApi<AppState>;

export function createAppStore(): AppStore {
  return createStore<AppState>(() => ({
    syncRecords: {},
    device: deviceStateSchema.parse({}),
    monitors: {},
    savedServers: [],
    favouriteKeys: new Set(),
    preferences: readPreferences({}),
    resources: {},
    pollStatuses: {},
    storageProblem: null,
  }));
}
