import { createFakeCoolify } from '@/dev/fake-coolify/fake-coolify';
import type { FakeFetch } from '@/dev/fake-coolify/transport';
import { createTestDevice, launchServices } from '@/test/support/test-device';

import { createFakeElectron, getLastResult } from './fake-electron';
import { createTemporaryDirectory } from './temporary-directory';
import { EVENT_CHANNEL, REQUEST_CHANNEL } from '../ipc/channels';
import type { Bridge, RequestName, Result, ShellEvent } from '../ipc/types';
import type { InvokeEvent } from '../main/electron-api';
import type { Environment } from '../main/environment';
import { RENDERER_ORIGIN } from '../main/renderer-protocol';
import { startDesktopApp } from '../main/start-desktop-app';
import { createShellAdapters } from '../renderer/shell-adapters';
import { connectToShell } from '../renderer/shell-connection';

interface ComputerOptions extends Partial<Environment> {
  /** Replaces the fake Coolify as the network. */
  fetch?: FakeFetch;
}

/** A Mac with a fake Coolify on its network, before Pierlight starts. */
export function createTestComputer({ fetch, ...overrides }: ComputerOptions = {}) {
  const coolify = createFakeCoolify();
  const dataDirectory = createTemporaryDirectory();
  const electron = createFakeElectron(dataDirectory, fetch ?? coolify.fetch);
  const environment: Environment = {
    platform: 'darwin',
    argv: [],
    executablePath: '/opt/Pierlight/pierlight',
    loadICloudAddon() {
      throw new Error('Cannot find module "icloud_store.node".');
    },
    ...overrides,
  };
  return { coolify, dataDirectory, electron, environment };
}

/** Starts the real main process on `computer`, and plays the part of the popover's page. */
export async function startTestShell(computer = createTestComputer()) {
  const { electron } = computer;
  await startDesktopApp(electron, computer.environment);
  const window = getLastResult(electron.BrowserWindow);
  const { webContents } = window;
  const pageEvent = { sender: webContents, senderFrame: { origin: RENDERER_ORIGIN, parent: null } };

  /** Like Electron, it keeps only the text of a handler's error. */
  async function invoke(channel: string, values: unknown[], event: InvokeEvent = pageEvent) {
    const handler = new Map(electron.ipcMain.handle.mock.calls).get(channel);
    if (!handler) throw new Error(`No handler registered for '${channel}'`);
    try {
      return await handler(event, ...values);
    } catch (error) {
      throw new Error(`Error invoking remote method '${channel}': ${error}`);
    }
  }

  const bridge: Bridge = {
    request: <Name extends RequestName>(name: Name, payload?: unknown) =>
      invoke(REQUEST_CHANNEL, [name, payload]) as Promise<Result<Name>>,
    onEvent: (listener) =>
      webContents.ipcRenderer.on(EVENT_CHANNEL, (_ipcEvent, event) => listener(event)),
  };
  const events: ShellEvent[] = [];
  bridge.onEvent((event) => events.push(event));

  const tray = getLastResult(electron.Tray);
  return { ...computer, ...bridge, window, tray, pageEvent, invoke, events };
}

export type TestShell = Awaited<ReturnType<typeof startTestShell>>;

/** Runs the app's services on the renderer's real adapters, without screens. */
export async function startTestRenderer(shell: TestShell) {
  const connection = await connectToShell(shell);
  const page = new EventTarget();
  const adapters = createShellAdapters(connection, page);
  const services = await launchServices(createTestDevice([], adapters));
  return { connection, page, adapters, services };
}
