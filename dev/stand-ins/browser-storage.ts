import type { KeyValueStore, SecretStore } from '@/types/adapters/storage';

/** Keeps its keys in `localStorage` under `prefix`, so they survive a reload. */
export function createBrowserKeyValueStore(prefix: string): KeyValueStore {
  return {
    getItem: async (key) => localStorage.getItem(prefix + key),
    setItem: async (key, value) => localStorage.setItem(prefix + key, value),
    removeItem: async (key) => localStorage.removeItem(prefix + key),
    getAllKeys: async () =>
      Object.keys(localStorage)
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
