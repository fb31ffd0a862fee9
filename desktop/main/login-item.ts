import { mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { LoginItem } from '@/types/adapters/system';

import type { ElectronApi } from './electron-api';
import type { Environment } from './environment';

/** macOS passes no arguments to a login item, and reports the launch instead. */
const LOGIN_ARGUMENT = '--opened-at-login';
const LOGIN_OPTIONS = { args: [LOGIN_ARGUMENT] };

export function wasOpenedAtLogin(
  app: ElectronApi['app'],
  { platform, argv }: Environment,
): boolean {
  return platform === 'darwin'
    ? app.getLoginItemSettings(LOGIN_OPTIONS).wasOpenedAtLogin
    : argv.includes(LOGIN_ARGUMENT);
}

/** A desktop entry applies its string escapes first, then its argument quoting and field codes. */
function quoteExecArgument(argument: string): string {
  const quoted = `"${argument.replace(/["`$\\]/g, '\\$&')}"`;
  return quoted.replaceAll('\\', '\\\\').replaceAll('%', '%%');
}

/** Electron has no login items on Linux, whose desktops read the XDG autostart directory. */
function createAutostartEntry(configDirectory: string, executablePath: string): LoginItem {
  const entryPath = path.join(configDirectory, 'autostart', 'pierlight.desktop');
  const command = `${quoteExecArgument(executablePath)} ${LOGIN_ARGUMENT}`;
  return {
    async setEnabled(isEnabled) {
      if (!isEnabled) return rm(entryPath, { force: true });
      await mkdir(path.dirname(entryPath), { recursive: true });
      await writeFile(
        entryPath,
        `[Desktop Entry]\nType=Application\nName=Pierlight\nExec=${command}\n`,
      );
    },
  };
}

function createSystemLoginItem(app: ElectronApi['app']): LoginItem {
  const isRegistered = (): boolean => app.getLoginItemSettings(LOGIN_OPTIONS).openAtLogin;
  return {
    async setEnabled(isEnabled) {
      if (isRegistered() === isEnabled) return;
      app.setLoginItemSettings({ ...LOGIN_OPTIONS, openAtLogin: isEnabled });
      // Electron reports no error, for example while macOS waits for the user's approval.
      if (isRegistered() !== isEnabled) {
        throw new Error(`The system did not set openAtLogin to ${isEnabled}.`);
      }
    },
  };
}

/** Null in an unpackaged app, where the login item would start Electron without Pierlight. */
export function createLoginItem(
  app: ElectronApi['app'],
  { platform, executablePath }: Environment,
): LoginItem | null {
  if (!app.isPackaged) return null;
  return platform === 'linux'
    ? createAutostartEntry(app.getPath('appData'), executablePath)
    : createSystemLoginItem(app);
}
