import { createEventQueue } from '@/adapters/event-queue';
import type { SyncChangeReason, SyncStore } from '@/types/adapters/sync';

function copyEntry(key: string, source: Map<string, string>, target: Map<string, string>) {
  const value = source.get(key);
  if (value === undefined) target.delete(key);
  else target.set(key, value);
}

/**
 * An in-memory key-value cloud. Like iCloud it merges nothing: the last upload of a key wins,
 * and a device sends and receives only when the test says so.
 */
export function createFakeCloud() {
  const entries = new Map<string, string>();
  const writtenValues: string[] = [];
  const replicas: { upload(): void; download(): void }[] = [];

  function createSyncStore() {
    const localEntries = new Map<string, string>();
    const unsentKeys = new Set<string>();
    const changes = createEventQueue<SyncChangeReason>();

    const syncStore: SyncStore = {
      isAvailable: async () => true,
      getEntries: async () => Object.fromEntries(localEntries),
      async setEntry(key, value) {
        localEntries.set(key, value);
        unsentKeys.add(key);
        writtenValues.push(value);
      },
      async removeEntry(key) {
        localEntries.delete(key);
        unsentKeys.add(key);
      },
      onExternalChange: changes.subscribe,
    };

    const replica = {
      ...syncStore,
      localEntries,
      reportChange: changes.push,
      upload() {
        unsentKeys.forEach((key) => copyEntry(key, localEntries, entries));
        unsentKeys.clear();
      },
      download() {
        for (const key of new Set([...entries.keys(), ...localEntries.keys()])) {
          if (!unsentKeys.has(key)) copyEntry(key, entries, localEntries);
        }
        changes.push('serverChange');
      },
    };
    replicas.push(replica);
    return replica;
  }

  /** Delivers until the devices have answered each other's uploads. Needs fake timers. */
  async function deliverAll() {
    for (let round = 0; round <= replicas.length + 1; round += 1) {
      await jest.advanceTimersByTimeAsync(0);
      replicas.forEach((replica) => replica.upload());
      replicas.forEach((replica) => replica.download());
    }
    await jest.advanceTimersByTimeAsync(0);
  }

  return { entries, writtenValues, createSyncStore, deliverAll };
}
