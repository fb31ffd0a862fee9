import type { ElectronApi } from '../main/electron-api';

type SafeStorage = ElectronApi['safeStorage'];

interface FakeSafeStorage extends SafeStorage {
  isAvailable: boolean;
  backend: ReturnType<SafeStorage['getSelectedStorageBackend']>;
  /** The prefix with which Chromium names the key: `v11` for a Linux keyring's. */
  keyTag: string;
}

/** Its ciphertext is the key's tag and the text in Base64. */
export function createFakeSafeStorage(): FakeSafeStorage {
  const storage: FakeSafeStorage = {
    isAvailable: true,
    backend: 'gnome_libsecret',
    keyTag: 'v11',
    isAsyncEncryptionAvailable: async () => storage.isAvailable,
    getSelectedStorageBackend: () => storage.backend,
    encryptStringAsync: async (text) => Buffer.from(`${storage.keyTag}:${btoa(text)}`),
    async decryptStringAsync(encrypted) {
      if (!storage.isAvailable) throw new Error('Decryption is not available.');
      const [keyTag, encoded = ''] = encrypted.toString().split(':');
      return { result: atob(encoded), shouldReEncrypt: keyTag !== storage.keyTag };
    },
  };
  return storage;
}
