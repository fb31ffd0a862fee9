import { requireNativeModule } from 'expo';

import type { SyncChangeReason, SyncStore } from '@/types/adapters/sync';

import { createEventQueue } from './event-queue';

/** Implemented by `native/ios/ICloudStoreModule.swift`. */
interface ICloudStoreModule extends Omit<SyncStore, 'onExternalChange'> {
  addListener(
    name: 'onExternalChange',
    listener: (event: { reason: SyncChangeReason }) => void,
  ): void;
}

export function createICloudSyncStore(): SyncStore {
  const nativeModule = requireNativeModule<ICloudStoreModule>('ICloudStoreModule');
  const changes = createEventQueue<SyncChangeReason>();
  // The first access to the store can report an account change, so listening precedes every access.
  nativeModule.addListener('onExternalChange', ({ reason }) => changes.push(reason));

  return {
    isAvailable: () => nativeModule.isAvailable(),
    getEntries: () => nativeModule.getEntries(),
    setEntry: (key, value) => nativeModule.setEntry(key, value),
    removeEntry: (key) => nativeModule.removeEntry(key),
    onExternalChange: changes.subscribe,
  };
}
