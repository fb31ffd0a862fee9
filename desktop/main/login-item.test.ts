import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import type { Environment } from './environment';
import { createLoginItem } from './login-item';
import { createTestComputer } from '../test/test-shell';

function createFixture(overrides: Partial<Environment> = {}) {
  const { electron, environment } = createTestComputer(overrides);
  const { app } = electron;
  const entryPath = path.join(app.getPath('appData'), 'autostart', 'pierlight.desktop');
  return { app, environment, entryPath, loginItem: createLoginItem(app, environment) };
}

describe('login item on macOS and Windows', () => {
  it('registers the app', async () => {
    const { app, loginItem } = createFixture();
    await loginItem?.setEnabled(true);
    expect(app.loginItemSettings.openAtLogin).toBe(true);
  });

  it('unregisters the app', async () => {
    const { app, loginItem } = createFixture();
    app.loginItemSettings.openAtLogin = true;
    await loginItem?.setEnabled(false);
    expect(app.loginItemSettings.openAtLogin).toBe(false);
  });

  it('leaves a registration that already matches', async () => {
    const { app, loginItem } = createFixture();
    await loginItem?.setEnabled(false);
    expect(app.setLoginItemSettings).not.toHaveBeenCalled();
  });

  it('rejects when the system ignores the change', async () => {
    const { app, loginItem } = createFixture();
    app.setLoginItemSettings.mockImplementation(() => undefined);
    await expect(loginItem?.setEnabled(true)).rejects.toThrow('openAtLogin');
  });

  it('does not exist in an unpackaged app', () => {
    const { app, environment } = createFixture();
    app.isPackaged = false;
    expect(createLoginItem(app, environment)).toBeNull();
  });
});

describe('login item on Linux', () => {
  it.each([
    ['/opt/Pierlight/pierlight', '"/opt/Pierlight/pierlight"'],
    ['/opt/100% $apps/pierlight', String.raw`"/opt/100%% \\$apps/pierlight"`],
  ])('writes an autostart entry for %s', async (executablePath, expected) => {
    const { loginItem, entryPath } = createFixture({ platform: 'linux', executablePath });
    await loginItem?.setEnabled(true);
    expect(readFileSync(entryPath, 'utf8')).toContain(`\nExec=${expected} --opened-at-login\n`);
  });

  it('removes the autostart entry', async () => {
    const { loginItem, entryPath } = createFixture({ platform: 'linux' });
    await loginItem?.setEnabled(true);
    await loginItem?.setEnabled(false);
    expect(existsSync(entryPath)).toBe(false);
  });
});
