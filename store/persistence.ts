import pLimit from 'p-limit';
import type { z } from 'zod';

import { getSyncRecordKey } from '@/domain/sync/sync-records';
import type { KeyValueStore } from '@/types/adapters/storage';
import { deviceStateSchema } from '@/types/device-state';
import { monitorSchema } from '@/types/monitor';
import { syncRecordSchema } from '@/types/sync-record';

import type { AppState, AppStore } from './app-store';
import { setMonitor, setSyncRecords, updateDeviceState } from './mutations';
import { selectPollStatus } from './selectors';
import { decodeStoredValue, encodeStoredValue } from './stored-format';
import { watchState } from './watch-state';

const DEVICE_KEY = 'device';
const RECORD_PREFIX = 'record.';
const MONITOR_PREFIX = 'monitor.';

export interface Persistence {
  /** Fills the store, and from then on writes each change. */
  load(): Promise<void>;
  /** Resolves once the current state has been written, or `storageProblem` says it was not. */
  flush(): Promise<void>;
}

/** Only saved servers have their monitor stored, which leaves out the demo's. */
function getStoredEntries(state: AppState): Map<string, unknown> {
  const entries = new Map<string, unknown>([[DEVICE_KEY, state.device]]);
  for (const [key, record] of Object.entries(state.syncRecords)) {
    entries.set(RECORD_PREFIX + key, record);
  }
  for (const { id } of state.savedServers) {
    if (state.monitors[id]) entries.set(MONITOR_PREFIX + id, state.monitors[id]);
  }
  return entries;
}

/**
 * A monitor can be a megabyte, so it is written at the end of a cycle, or sooner for a dismissal.
 * What a killed cycle has found is found again by the next one.
 */
function selectWriteTriggers(state: AppState): unknown[] {
  const monitorTriggers = Object.entries(state.monitors).map(([serverId, monitor]) =>
    selectPollStatus(state, serverId).isPolling
      ? monitor.incidents.filter((incident) => incident.state === 'dismissed').length
      : monitor,
  );
  return [state.device, state.syncRecords, ...monitorTriggers];
}

export function createPersistence(store: AppStore, keyValueStore: KeyValueStore): Persistence {
  const enqueueWrite = pLimit(1);
  /** What each key holds, compared by identity. A failed write is therefore tried again. */
  const writtenEntries = new Map<string, unknown>();
  /** Values of a newer format, and values whose read failed but which may be intact. */
  const protectedKeys = new Set<string>();

  async function readValue<Data>(key: string, schema: z.ZodType<Data>): Promise<Data | undefined> {
    const text = await keyValueStore.getItem(key).catch(() => null);
    const decoded = decodeStoredValue(text ?? '', schema);
    if (decoded.status === 'valid') {
      writtenEntries.set(key, decoded.data);
      return decoded.data;
    }
    if (decoded.status === 'invalid') store.setState({ storageProblem: 'readFailed' });
    if (decoded.status === 'newer' || text === null) protectedKeys.add(key);
    // Corrupt text is replaced or removed by the next write.
    else writtenEntries.set(key, text);
    return undefined;
  }

  async function readByPrefix<Data>(
    keys: readonly string[],
    prefix: string,
    schema: z.ZodType<Data>,
  ): Promise<Record<string, Data>> {
    const values: Record<string, Data> = {};
    const reads = keys
      .filter((key) => key.startsWith(prefix))
      .map(async (key) => {
        const value = await readValue(key, schema);
        if (value !== undefined) values[key.slice(prefix.length)] = value;
      });
    await Promise.all(reads);
    return values;
  }

  async function writeEntry(key: string, value: unknown): Promise<void> {
    if (value === undefined) {
      await keyValueStore.removeItem(key);
      writtenEntries.delete(key);
    } else {
      await keyValueStore.setItem(key, encodeStoredValue(value));
      writtenEntries.set(key, value);
    }
  }

  async function writeChanges(): Promise<void> {
    const entries = getStoredEntries(store.getState());
    const changedKeys = [...new Set([...entries.keys(), ...writtenEntries.keys()])].filter(
      (key) => entries.get(key) !== writtenEntries.get(key) && !protectedKeys.has(key),
    );
    const results = await Promise.allSettled(
      changedKeys.map((key) => writeEntry(key, entries.get(key))),
    );
    if (results.some(({ status }) => status === 'rejected')) {
      store.setState({ storageProblem: 'writeFailed' });
    } else if (store.getState().storageProblem === 'writeFailed') {
      store.setState({ storageProblem: null });
    }
  }

  function flush(): Promise<void> {
    return enqueueWrite(writeChanges);
  }

  async function load(): Promise<void> {
    const keys = await keyValueStore.getAllKeys();
    const [device, syncRecords, monitors] = await Promise.all([
      keys.includes(DEVICE_KEY) ? readValue(DEVICE_KEY, deviceStateSchema) : undefined,
      readByPrefix(keys, RECORD_PREFIX, syncRecordSchema),
      readByPrefix(keys, MONITOR_PREFIX, monitorSchema),
    ]);
    updateDeviceState(store, device ?? {});
    setSyncRecords(store, syncRecords);
    for (const [serverId, monitor] of Object.entries(monitors)) {
      // Without its server's record, the monitor would be removed as that of a deleted server.
      const recordKey =
        RECORD_PREFIX + getSyncRecordKey({ type: 'server', serverId, server: null });
      if (protectedKeys.has(recordKey)) protectedKeys.add(MONITOR_PREFIX + serverId);
      else setMonitor(store, serverId, monitor);
    }
    watchState(store, selectWriteTriggers, () => void flush());
  }

  return { load, flush };
}
