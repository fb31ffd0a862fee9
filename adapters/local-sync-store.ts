import type { SyncStore } from '@/types/adapters/sync';

/** For platforms without a cloud key-value store. AsyncStorage already persists the records. */
export function createLocalSyncStore(): SyncStore {
  const entries = new Map<string, string>();

  return {
    isAvailable: async () => false,
    getEntries: async () => Object.fromEntries(entries),
    async setEntry(key, value) {
      entries.set(key, value);
    },
    async removeEntry(key) {
      entries.delete(key);
    },
    onExternalChange: () => () => undefined,
  };
}
