import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { createSecretStore } from './secret-store';
import { createFakeSafeStorage } from '../test/fake-safe-storage';
import { createTemporaryDirectory } from '../test/temporary-directory';

const KEY = 'token.production';
const TOKEN = '1|s3cret';

function createFixture(platform: NodeJS.Platform = 'linux') {
  const safeStorage = createFakeSafeStorage();
  const directory = createTemporaryDirectory();
  const store = createSecretStore(safeStorage, platform, directory);
  return { safeStorage, directory, store, filePath: path.join(directory, KEY) };
}

describe('createSecretStore', () => {
  it('returns a secret after a restart', async () => {
    const { store, safeStorage, directory } = createFixture();
    await store.setSecret(KEY, TOKEN);
    expect(await createSecretStore(safeStorage, 'linux', directory).getSecret(KEY)).toBe(TOKEN);
  });

  it('writes only the ciphertext', async () => {
    const { store, safeStorage, filePath } = createFixture();
    await store.setSecret(KEY, TOKEN);
    expect(readFileSync(filePath)).toEqual(await safeStorage.encryptStringAsync(TOKEN));
  });

  it('lets only the owner read the file', async () => {
    const { store, filePath } = createFixture();
    await store.setSecret(KEY, TOKEN);
    expect(statSync(filePath).mode & 0o777).toBe(0o600);
  });

  it('returns null for a deleted secret', async () => {
    const { store } = createFixture();
    await store.setSecret(KEY, TOKEN);
    await store.deleteSecret(KEY);
    expect(await store.getSecret(KEY)).toBeNull();
  });

  it('keeps the last of two concurrent writes', async () => {
    const { store } = createFixture();
    await Promise.all([store.setSecret(KEY, 'first'), store.setSecret(KEY, 'second')]);
    expect(await store.getSecret(KEY)).toBe('second');
  });

  it.each([
    ['encryption is unavailable', { isAvailable: false }],
    ['Linux selects the basic_text backend', { backend: 'basic_text' }],
    ['a Linux keyring fails and Chromium uses its fallback key', { keyTag: 'v10' }],
  ])('stores nothing when %s', async (_name, overrides) => {
    const { store, safeStorage, directory } = createFixture();
    Object.assign(safeStorage, overrides);
    await expect(store.setSecret(KEY, TOKEN)).rejects.toThrow('no key from the OS keychain');
    expect(readdirSync(directory)).toEqual([]);
  });

  it('accepts the v10 prefix on macOS, where it names the Keychain key', async () => {
    const { store, safeStorage } = createFixture('darwin');
    safeStorage.keyTag = 'v10';
    await store.setSecret(KEY, TOKEN);
    expect(await store.getSecret(KEY)).toBe(TOKEN);
  });

  it('rejects instead of reporting a missing secret while the keychain is locked', async () => {
    const { store, safeStorage } = createFixture();
    await store.setSecret(KEY, TOKEN);
    safeStorage.isAvailable = false;
    await expect(store.getSecret(KEY)).rejects.toThrow();
  });

  it('encrypts a secret again after the key has been rotated', async () => {
    const { store, safeStorage, filePath } = createFixture();
    await store.setSecret(KEY, TOKEN);
    safeStorage.keyTag = 'v12';
    await store.getSecret(KEY);
    expect(readFileSync(filePath, 'utf8')).toMatch(/^v12/);
  });
});
