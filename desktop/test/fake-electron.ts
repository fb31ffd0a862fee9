import type { MenuItemConstructorOptions, SaveDialogOptions, Settings } from 'electron';
import { EventEmitter } from 'node:events';
import path from 'node:path';

import type { FakeFetch } from '@/dev/fake-coolify/transport';

import { FakeClientRequest } from './fake-net';
import { createFakeSafeStorage } from './fake-safe-storage';
import { FakeMenu, FakeNotification, FakeTray, FakeWindow } from './fake-surfaces';
import type { ElectronApi, InvokeEvent } from '../main/electron-api';

const WORK_AREA = { x: 0, y: 24, width: 1440, height: 876 };

function createFakeApp(dataDirectory: string) {
  const loginItemSettings = { openAtLogin: false, wasOpenedAtLogin: false };
  return Object.assign(new EventEmitter(), {
    isPackaged: true,
    loginItemSettings,
    whenReady: async () => undefined,
    requestSingleInstanceLock: jest.fn(() => true),
    setAsDefaultProtocolClient: jest.fn(() => true),
    setActivationPolicy: jest.fn(),
    setAppUserModelId: jest.fn(),
    getAppPath: () => path.join(__dirname, '..'),
    getPath: (name: string) => path.join(dataDirectory, name),
    getLoginItemSettings: () => loginItemSettings,
    setLoginItemSettings: jest.fn(({ openAtLogin = false }: Settings) => {
      loginItemSettings.openAtLogin = openAtLogin;
    }),
    show: jest.fn(),
    hide: jest.fn(),
    quit: jest.fn(),
  });
}

/** Written from Electron's types and documentation, and never compared with Electron itself. */
export function createFakeElectron(dataDirectory: string, fetch: FakeFetch) {
  return {
    app: createFakeApp(dataDirectory),
    BrowserWindow: jest.fn((options) => new FakeWindow(options)),
    Tray: jest.fn((imagePath) => new FakeTray(imagePath)),
    Notification: Object.assign(
      jest.fn((options) => new FakeNotification(options)),
      { isSupported: jest.fn(() => true) },
    ),
    Menu: {
      buildFromTemplate: jest.fn((items: MenuItemConstructorOptions[]) => new FakeMenu(items)),
      setApplicationMenu: jest.fn<void, [FakeMenu | null]>(),
    },
    clipboard: { writeText: jest.fn(async (_text: string) => undefined) },
    dialog: {
      showSaveDialog: jest.fn(async (_window: object, _options: SaveDialogOptions) => ({
        canceled: true,
        filePath: '',
      })),
    },
    ipcMain: {
      handle: jest.fn<void, [string, (event: InvokeEvent, ...values: unknown[]) => unknown]>(),
    },
    nativeTheme: { shouldUseDarkColors: false },
    net: { request: jest.fn((options) => new FakeClientRequest(options, fetch)) },
    powerMonitor: new EventEmitter(),
    protocol: {
      registerSchemesAsPrivileged: jest.fn(),
      handle: jest.fn<void, [string, (request: { url: string }) => Promise<Response>]>(),
    },
    safeStorage: createFakeSafeStorage(),
    screen: {
      getCursorScreenPoint: () => ({ x: 0, y: 0 }),
      getDisplayNearestPoint: () => ({ workArea: WORK_AREA }),
    },
    session: {
      defaultSession: {
        setPermissionCheckHandler: jest.fn(),
        setPermissionRequestHandler: jest.fn(),
        setSpellCheckerEnabled: jest.fn(),
        setSpellCheckerLanguages: jest.fn(),
      },
    },
    shell: { openExternal: jest.fn(async (_url: string) => undefined) },
  } satisfies ElectronApi;
}

/** What `mock` returned last, such as the window that the app constructed. */
export function getLastResult<Result>({
  mock,
}: {
  mock: { results: jest.MockResult<Result>[] };
}): Result {
  const result = mock.results.at(-1);
  if (result?.type !== 'return') throw new Error('mock has returned no value.');
  return result.value;
}
