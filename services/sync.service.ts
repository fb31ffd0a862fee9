import isEqual from 'fast-deep-equal';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { DEMO_SERVERS } from '@/constants/demo';
import { mergeSyncRecords } from '@/domain/sync/sync-merge';
import { getSyncRecordKey } from '@/domain/sync/sync-records';
import type { AppStore } from '@/store/app-store';
import { setSyncRecords, updateDeviceState } from '@/store/mutations';
import { decodeStoredValue, encodeStoredValue } from '@/store/stored-format';
import { watchState } from '@/store/watch-state';
import type { Adapters } from '@/types/adapters/adapters';
import type { SyncChangeReason } from '@/types/adapters/sync';
import { type SyncRecord, type SyncRecords, syncRecordSchema } from '@/types/sync-record';
import { coalesceCalls } from '@/utils/coalesce-calls';

/** iCloud's limit, in bytes. Coolify's uuids are ASCII. */
const MAX_KEY_LENGTH = 64;

export interface SyncStatus {
  isAvailable: boolean;
  /** iCloud refused a write because its store is full. */
  isOverQuota: boolean;
}

export interface SyncService {
  status: StoreApi<SyncStatus>;
  /** Exchanges records now, after each local edit and after each external change. Call it once. */
  watchChanges(): void;
  /** The user's agreement to sync with the iCloud account that has replaced the previous one. */
  resumeSync(): void;
}

interface RemoteState {
  records: SyncRecords;
  /** Written by a later release, and left untouched. */
  newerFormatKeys: Set<string>;
}

function decodeEntries(entries: Record<string, string>): RemoteState {
  const remote: RemoteState = { records: {}, newerFormatKeys: new Set() };
  for (const [key, text] of Object.entries(entries)) {
    const decoded = decodeStoredValue(text, syncRecordSchema);
    if (decoded.status === 'newer') remote.newerFormatKeys.add(key);
    if (decoded.status === 'valid' && getSyncRecordKey(decoded.data) === key) {
      remote.records[key] = decoded.data;
    }
  }
  return remote;
}

function isUploadable(key: string, record: SyncRecord): boolean {
  const isDemoFavourite =
    record.type === 'favourite' && DEMO_SERVERS.some(({ id }) => id === record.serverId);
  return !isDemoFavourite && key.length <= MAX_KEY_LENGTH;
}

/** The local records are authoritative, and the platform's store is a replica of them. */
export function createSyncService(
  store: AppStore,
  { syncStore, lifecycle }: Pick<Adapters, 'syncStore' | 'lifecycle'>,
): SyncService {
  const status = createStore<SyncStatus>(() => ({ isAvailable: false, isOverQuota: false }));
  const requestExchange = coalesceCalls(() =>
    exchangeRecords().catch(() => status.setState({ isAvailable: false })),
  );

  function applyMergedRecords(merged: SyncRecords): void {
    const { savedServers, device } = store.getState();
    // Without a valid selection the first server is shown, and an arriving one could displace it.
    const shown = savedServers.find(({ id }) => id === device.activeServerId) ?? savedServers[0];
    if (shown) updateDeviceState(store, { activeServerId: shown.id });
    setSyncRecords(store, merged);
  }

  async function uploadDifferences(merged: SyncRecords, remote: RemoteState): Promise<void> {
    const uploads = Object.entries(merged)
      .filter(([key, record]) => isUploadable(key, record) && !remote.newerFormatKeys.has(key))
      .filter(([key, record]) => !isEqual(record, remote.records[key]))
      .map(([key, record]) => syncStore.setEntry(key, encodeStoredValue(record)));
    const removals = Object.keys(remote.records)
      .filter((key) => !(key in merged))
      .map((key) => syncStore.removeEntry(key));
    await Promise.all([...uploads, ...removals]);
  }

  async function exchangeRecords(): Promise<void> {
    status.setState({ isAvailable: await syncStore.isAvailable() });
    const remote = decodeEntries(await syncStore.getEntries());
    const { syncRecords, device } = store.getState();
    if (device.isSyncPaused) return;
    const merged = mergeSyncRecords(syncRecords, remote.records);
    if (!isEqual(merged, syncRecords)) applyMergedRecords(merged);
    await uploadDifferences(merged, remote);
  }

  function handleExternalChange(reason: SyncChangeReason): void {
    status.setState({ isOverQuota: reason === 'quotaViolation' });
    // Uploading again would only be refused again.
    if (reason === 'quotaViolation') return;
    const hasLocalRecords = Object.keys(store.getState().syncRecords).length > 0;
    if (reason === 'accountChange' && hasLocalRecords) {
      updateDeviceState(store, { isSyncPaused: true });
    }
    void requestExchange();
  }

  return {
    status,
    watchChanges() {
      syncStore.onExternalChange(handleExternalChange);
      lifecycle.onForegroundChange((isInForeground) => {
        if (isInForeground) void requestExchange();
      });
      watchState(store, (state) => [state.syncRecords, state.device.isSyncPaused], requestExchange);
    },
    resumeSync: () => updateDeviceState(store, { isSyncPaused: false }),
  };
}
