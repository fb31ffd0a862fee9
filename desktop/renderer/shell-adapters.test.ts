import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { describeProblem } from '@/domain/text/problem-text';
import { addServer } from '@/test/support/test-device';

import { overrideKeychainAdvice } from './keychain-advice';
import { createTestComputer, startTestRenderer, startTestShell } from '../test/test-shell';

async function startApp(computer = createTestComputer()) {
  const shell = await startTestShell(computer);
  return { ...shell, ...(await startTestRenderer(shell)) };
}

describe('lifecycle', () => {
  it('is in the foreground only while the popover is open', async () => {
    const { adapters, window } = await startApp();
    expect(adapters.lifecycle.isInForeground()).toBe(true);
    window.emit('blur');
    expect(adapters.lifecycle.isInForeground()).toBe(false);
  });

  it('reports a reconnection after sleep', async () => {
    const { adapters, electron } = await startApp();
    const listener = jest.fn();
    adapters.lifecycle.onReconnect(listener);
    electron.powerMonitor.emit('resume');
    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('reports a reconnection when the network returns', async () => {
    const { adapters, page } = await startApp();
    const listener = jest.fn();
    adapters.lifecycle.onReconnect(listener);
    page.dispatchEvent(new Event('online'));
    expect(listener).toHaveBeenCalledTimes(1);
  });
});

describe('export', () => {
  it('proposes the file name in the Downloads directory', async () => {
    const { adapters, electron, dataDirectory } = await startApp();
    await adapters.fileExporter.exportTextFile('storefront.txt', 'log');
    const expected = path.join(dataDirectory, 'downloads', 'storefront.txt');
    expect(electron.dialog.showSaveDialog.mock.lastCall?.[1].defaultPath).toBe(expected);
  });

  it('writes the text to the chosen path', async () => {
    const { adapters, electron, dataDirectory } = await startApp();
    const filePath = path.join(dataDirectory, 'chosen.txt');
    electron.dialog.showSaveDialog.mockResolvedValue({ canceled: false, filePath });
    await adapters.fileExporter.exportTextFile('storefront.txt', 'Größe ✓');
    expect(readFileSync(filePath, 'utf8')).toBe('Größe ✓');
  });

  it('writes nothing when the dialog is cancelled', async () => {
    const { adapters, electron, dataDirectory } = await startApp();
    const filePath = path.join(dataDirectory, 'chosen.txt');
    electron.dialog.showSaveDialog.mockResolvedValue({ canceled: true, filePath });
    await adapters.fileExporter.exportTextFile('storefront.txt', 'log');
    expect(readdirSync(dataDirectory)).toEqual([]);
  });
});

describe('system services', () => {
  it('copies text to the clipboard', async () => {
    const { adapters, electron } = await startApp();
    await adapters.clipboard.copyText('abc1234');
    expect(electron.clipboard.writeText).toHaveBeenCalledWith('abc1234');
  });

  it('opens an https link in the browser', async () => {
    const { adapters, electron } = await startApp();
    await adapters.urlHandler.openExternalUrl('https://shop.example.com/');
    expect(electron.shell.openExternal).toHaveBeenCalledWith('https://shop.example.com/');
  });

  it('has no login item in an unpackaged app', async () => {
    const computer = createTestComputer();
    computer.electron.app.isPackaged = false;
    expect((await startApp(computer)).adapters.loginItem).toBeUndefined();
  });
});

describe('without a keychain', () => {
  it('saves no server', async () => {
    const { services, electron, coolify } = await startApp();
    electron.safeStorage.isAvailable = false;
    const expected = { kind: 'keychainUnavailable' };
    await expect(addServer(services, coolify)).rejects.toMatchObject(expected);
    expect(services.store.getState().savedServers).toEqual([]);
  });

  it.each([
    ['en', 'Unlock your keychain'],
    ['de', 'Entsperre deinen Schlüsselbund'],
  ])('gives advice for a computer in %s', async (language, expected) => {
    const { i18n } = (await startApp()).services.locale;
    overrideKeychainAdvice(i18n);
    const { message } = describeProblem({ kind: 'keychainUnavailable' }, i18n.getFixedT(language));
    expect(message).toContain(expected);
  });
});
