import type { SyncChangeReason } from '@/types/adapters/sync';

import { createTestComputer, startTestRenderer, startTestShell } from '../test/test-shell';

async function startWithAddon({ hasEntitlement }: { hasEntitlement: boolean }) {
  const entries = new Map<string, string>();
  const addon = {
    isAvailable: () => true,
    getEntries: () => Object.fromEntries(entries),
    setEntry: (key: string, value: string) => void entries.set(key, value),
    removeEntry: (key: string) => void entries.delete(key),
    startObserving: jest.fn((_listener: (reason: SyncChangeReason) => void) => hasEntitlement),
  };
  const shell = await startTestShell(createTestComputer({ loadICloudAddon: () => addon }));
  return { addon, entries, shell };
}

describe('iCloud sync', () => {
  it('writes to the add-on in a signed app', async () => {
    const { shell, entries } = await startWithAddon({ hasEntitlement: true });
    const { adapters } = await startTestRenderer(shell);
    await adapters.syncStore.setEntry('preference.language', 'de');
    expect(entries.get('preference.language')).toBe('de');
  });

  it('reads from the add-on in a signed app', async () => {
    const { shell, entries } = await startWithAddon({ hasEntitlement: true });
    const { adapters } = await startTestRenderer(shell);
    entries.set('preference.language', 'de');
    expect(await adapters.syncStore.getEntries()).toEqual({ 'preference.language': 'de' });
  });

  it('delivers a change that preceded the renderer', async () => {
    const { shell, addon } = await startWithAddon({ hasEntitlement: true });
    addon.startObserving.mock.lastCall?.[0]('accountChange');
    await shell.request('connect');
    expect(shell.events).toContainEqual({ type: 'syncChange', reason: 'accountChange' });
  });

  it('is unavailable without the entitlement', async () => {
    const { shell } = await startWithAddon({ hasEntitlement: false });
    expect(await shell.request('isSyncAvailable')).toBe(false);
  });

  it('is unavailable without the add-on', async () => {
    const { request } = await startTestShell();
    expect(await request('isSyncAvailable')).toBe(false);
  });
});
