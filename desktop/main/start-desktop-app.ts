import path from 'node:path';

import { SECOND_MS } from '@/constants/time';
import { buildLink } from '@/domain/links';

import type { ElectronApi } from './electron-api';
import type { Environment } from './environment';
import { createHttpClient } from './http-client';
import { wasOpenedAtLogin } from './login-item';
import { createMenuBar } from './menu-bar';
import { collectOpenRequests } from './open-requests';
import { createPopover } from './popover';
import { createPopoverWindow } from './popover-window';
import { createRendererEvents } from './renderer-events';
import { RENDERER_SCHEME, RENDERER_URL, serveRendererFile } from './renderer-protocol';
import { createRequestHandlers } from './request-handlers';
import { routeRequests } from './request-router';
import { APP_ID, LINK_SCHEME } from '../identifiers';

/** Keeps a renderer that crashes at start-up from restarting in a tight loop. */
const RELOAD_DELAY_MS = 5 * SECOND_MS;

interface RunningShell {
  /** Shows the popover, and opens `url` in it if one is given. */
  open(url?: string): void;
  loadRenderer(): Promise<void>;
}

function registerWithSystem({ app, protocol }: ElectronApi, { platform }: Environment): void {
  const rendererDirectory = path.join(app.getAppPath(), 'dist', 'renderer');
  protocol.handle(RENDERER_SCHEME.scheme, ({ url }) => serveRendererFile(rendererDirectory, url));
  if (platform === 'darwin') app.setActivationPolicy('accessory');
  // Windows shows notifications only for the id of an installed shortcut.
  if (platform === 'win32') app.setAppUserModelId(APP_ID);
  if (app.isPackaged) app.setAsDefaultProtocolClient(LINK_SCHEME);
}

function createShell(electron: ElectronApi, environment: Environment): RunningShell {
  const { platform } = environment;
  const events = createRendererEvents();
  const http = createHttpClient(electron.net);
  const window = createPopoverWindow(electron);
  const { webContents } = window;
  const popover = createPopover(electron, {
    window,
    platform,
    getIconBounds: () => menuBar.getIconBounds(),
    onVisibilityChange: (isVisible) => events.send({ type: 'popoverVisibility', isVisible }),
  });
  const menuBar = createMenuBar(electron, {
    platform,
    onClick: popover.toggle,
    actions: {
      open: popover.show,
      refresh: () => events.send({ type: 'refresh' }),
      settings: () => open(buildLink({ screen: 'settings' })),
      quit: () => electron.app.quit(),
    },
  });

  function open(url?: string): void {
    if (url !== undefined) events.send({ type: 'openUrl', url });
    popover.show();
  }

  const handlers = createRequestHandlers(electron, environment, { popover, menuBar, http, events });
  routeRequests(electron.ipcMain, webContents, handlers);
  electron.powerMonitor.on('resume', () => events.send({ type: 'resume' }));
  webContents.on('context-menu', (_event, target) => menuBar.showTextMenu(target));
  webContents.on('render-process-gone', () => {
    events.disconnect();
    http.abortAllRequests();
    menuBar.resetStatus();
    setTimeout(() => webContents.reload(), RELOAD_DELAY_MS);
  });

  return { open, loadRenderer: () => window.loadURL(RENDERER_URL) };
}

/** Call it synchronously from the entry file, before Electron's `ready` event. */
export async function startDesktopApp(
  electron: ElectronApi,
  environment: Environment,
): Promise<void> {
  const { app, protocol } = electron;
  if (!app.requestSingleInstanceLock()) return app.quit();
  protocol.registerSchemesAsPrivileged([RENDERER_SCHEME]);
  const onOpenRequest = collectOpenRequests(app, environment.argv);

  await app.whenReady();
  registerWithSystem(electron, environment);
  const shell = createShell(electron, environment);
  await shell.loadRenderer();

  onOpenRequest(({ url }) => shell.open(url));
  app.on('activate', () => shell.open());
  if (!wasOpenedAtLogin(app, environment)) shell.open();
}
