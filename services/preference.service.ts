import { getResourceKey } from '@/domain/resources/resource-key';
import type { AppStore } from '@/store/app-store';
import { updateDeviceState, writeSyncRecord } from '@/store/mutations';
import type { Preferences } from '@/types/preferences';
import type { ResourceReference } from '@/types/resource';

export interface PreferenceService {
  setPreference<Name extends keyof Preferences>(name: Name, value: Preferences[Name]): void;
  setDemoMode(isEnabled: boolean): void;
  setFavourite(reference: ResourceReference, isFavourite: boolean): void;
  /** A muted resource sends no notification from this device. */
  setMuted(reference: ResourceReference, isMuted: boolean): void;
}

export function createPreferenceService(store: AppStore): PreferenceService {
  return {
    setPreference: (name, value) => writeSyncRecord(store, { type: 'preference', name, value }),
    setDemoMode: (demoMode) => updateDeviceState(store, { demoMode }),
    setFavourite: ({ serverId, resourceUuid }, isFavourite) =>
      writeSyncRecord(store, { type: 'favourite', serverId, resourceUuid, isFavourite }),
    setMuted(reference, isMuted) {
      const key = getResourceKey(reference);
      const otherKeys = store.getState().device.mutedResourceKeys.filter((other) => other !== key);
      updateDeviceState(store, { mutedResourceKeys: isMuted ? [...otherKeys, key] : otherKeys });
    },
  };
}
