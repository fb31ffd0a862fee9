import type { KeyValueStore, SecretStore } from '@/types/adapters/storage';

export function createBrowserKeyValueStore(storage: Storage, prefix: string): KeyValueStore {
  return {
    getItem: async (key) => storage.getItem(prefix + key),
    setItem: async (key, value) => storage.setItem(prefix + key, value),
    removeItem: async (key) => storage.removeItem(prefix + key),
    getAllKeys: async () =>
      Object.keys(storage)
        .filter((key) => key.startsWith(prefix))
        .map((key) => key.slice(prefix.length)),
  };
}

/** Not encrypted: a browser has no keychain. */
export function createSecretStoreOver({
  getItem,
  setItem,
  removeItem,
}: KeyValueStore): SecretStore {
  return { getSecret: getItem, setSecret: setItem, deleteSecret: removeItem };
}
