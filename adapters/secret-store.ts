import * as SecureStore from 'expo-secure-store';

import type { SecretStore } from '@/types/adapters/storage';

/** Background refresh reads tokens while the device is locked, and no backup may carry them. */
const OPTIONS: SecureStore.SecureStoreOptions = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

export function createSecretStore(): SecretStore {
  return {
    getSecret: (key) => SecureStore.getItemAsync(key, OPTIONS),
    setSecret: (key, value) => SecureStore.setItemAsync(key, value, OPTIONS),
    deleteSecret: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
  };
}
