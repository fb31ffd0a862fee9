import path from 'node:path';

import { COLORS } from '@/constants/theme';

import type { BrowserWindow, ElectronApi } from './electron-api';
import { POPOVER_SIZE } from './popover-bounds';

function restrictSession({ session: { defaultSession } }: ElectronApi): void {
  defaultSession.setPermissionCheckHandler(() => false);
  defaultSession.setPermissionRequestHandler((_sender, _name, respond) => respond(false));
  // A spellchecker with a language downloads its dictionary from Google, even while disabled.
  defaultSession.setSpellCheckerLanguages([]);
  defaultSession.setSpellCheckerEnabled(false);
}

/** Creates the hidden, sandboxed window that holds the renderer for as long as the app runs. */
export function createPopoverWindow(electron: ElectronApi): BrowserWindow {
  const { app, nativeTheme } = electron;
  restrictSession(electron);
  const window = new electron.BrowserWindow({
    ...POPOVER_SIZE,
    backgroundColor: COLORS[nativeTheme.shouldUseDarkColors ? 'dark' : 'light'].background,
    show: false,
    frame: false,
    alwaysOnTop: true,
    skipTaskbar: true,
    resizable: false,
    movable: false,
    minimizable: false,
    maximizable: false,
    fullscreenable: false,
    webPreferences: {
      preload: path.join(app.getAppPath(), 'dist', 'preload.js'),
      contextIsolation: true,
      sandbox: true,
      nodeIntegration: false,
      spellcheck: false,
      devTools: !app.isPackaged,
      // The renderer's timers do the polling, also while the popover is hidden.
      backgroundThrottling: false,
    },
  });
  window.setVisibleOnAllWorkspaces(true, {
    visibleOnFullScreen: true,
    skipTransformProcessType: true,
  });
  window.webContents.on('will-navigate', (event) => event.preventDefault());
  window.webContents.setWindowOpenHandler(() => ({ action: 'deny' }));
  return window;
}
