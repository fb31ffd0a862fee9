import { mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import pLimit from 'p-limit';

import type { SecretStore } from '@/types/adapters/storage';

import type { ElectronApi } from './electron-api';

const OWNER_ONLY_FILE_MODE = 0o600;
const OWNER_ONLY_DIRECTORY_MODE = 0o700;
/** On Linux, Chromium marks with this prefix what it encrypted with its publicly known key. */
const LINUX_FALLBACK_KEY_PREFIX = Buffer.from('v10');

function returnNullIfMissing(error: NodeJS.ErrnoException): null {
  if (error.code === 'ENOENT') return null;
  throw error;
}

/** Keeps each secret in its own file in `directory`, encrypted with a key from the OS keychain. */
export function createSecretStore(
  safeStorage: ElectronApi['safeStorage'],
  platform: NodeJS.Platform,
  directory: string,
): SecretStore {
  const enqueue = pLimit(1);

  /** A selected keyring that is locked or not running also leaves Chromium with its fallback key. */
  function usesFallbackKey(encrypted: Buffer): boolean {
    if (platform !== 'linux') return false;
    const prefix = encrypted.subarray(0, LINUX_FALLBACK_KEY_PREFIX.length);
    return (
      safeStorage.getSelectedStorageBackend() === 'basic_text' ||
      prefix.equals(LINUX_FALLBACK_KEY_PREFIX)
    );
  }

  async function encryptSecret(value: string): Promise<Buffer> {
    const isAvailable = await safeStorage.isAsyncEncryptionAvailable();
    const encrypted = isAvailable ? await safeStorage.encryptStringAsync(value) : null;
    if (encrypted === null || usesFallbackKey(encrypted)) {
      throw new Error('safeStorage has no key from the OS keychain.');
    }
    return encrypted;
  }

  async function writeSecret(key: string, value: string): Promise<void> {
    const encrypted = await encryptSecret(value);
    const temporaryPath = path.join(directory, `.${key}`);
    await mkdir(directory, { recursive: true, mode: OWNER_ONLY_DIRECTORY_MODE });
    await writeFile(temporaryPath, encrypted, { mode: OWNER_ONLY_FILE_MODE });
    await rename(temporaryPath, path.join(directory, key));
  }

  async function readSecret(key: string): Promise<string | null> {
    const encrypted = await readFile(path.join(directory, key)).catch(returnNullIfMissing);
    if (encrypted === null) return null;
    const { result, shouldReEncrypt } = await safeStorage.decryptStringAsync(encrypted);
    // A failed rotation leaves the file readable, and is repeated at the next read.
    if (shouldReEncrypt) await writeSecret(key, result).catch(() => undefined);
    return result;
  }

  return {
    getSecret: (key) => enqueue(readSecret, key),
    setSecret: (key, value) => enqueue(writeSecret, key, value),
    deleteSecret: (key) => enqueue(() => rm(path.join(directory, key), { force: true })),
  };
}
