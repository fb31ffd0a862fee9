import { createLocalSyncStore } from '@/adapters/local-sync-store';
import type { SyncChangeReason, SyncStore } from '@/types/adapters/sync';

/** Implemented by `icloud/icloud-store.mm`. */
export interface ICloudAddon {
  isAvailable(): boolean;
  getEntries(): Record<string, string>;
  setEntry(key: string, value: string): void;
  removeEntry(key: string): void;
  /** Returns false when the app is not signed with the iCloud entitlement. Call it once. */
  startObserving(listener: (reason: SyncChangeReason) => void): boolean;
}

type ShellSyncStore = Omit<SyncStore, 'onExternalChange'>;

function findAddon(loadAddon: () => ICloudAddon): ICloudAddon | null {
  try {
    return loadAddon();
  } catch {
    return null;
  }
}

/** Uses iCloud in a signed macOS build, and local values in any other. */
export function createSyncStore(
  loadAddon: () => ICloudAddon,
  onExternalChange: (reason: SyncChangeReason) => void,
): ShellSyncStore {
  const addon = findAddon(loadAddon);
  if (!addon?.startObserving(onExternalChange)) return createLocalSyncStore();

  return {
    isAvailable: async () => addon.isAvailable(),
    getEntries: async () => addon.getEntries(),
    setEntry: async (key, value) => addon.setEntry(key, value),
    removeEntry: async (key) => addon.removeEntry(key),
  };
}
