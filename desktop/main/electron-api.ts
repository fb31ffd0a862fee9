import type {
  BrowserWindowConstructorOptions,
  ClientRequestConstructorOptions,
  CustomScheme,
  MenuItemConstructorOptions,
  NotificationConstructorOptions,
  Point,
  Rectangle,
  SafeStorage,
  SaveDialogOptions,
  Settings,
  VisibleOnAllWorkspacesOptions,
} from 'electron';

interface CancellableEvent {
  preventDefault(): void;
}

type HeaderValues = Record<string, string | string[]>;

export interface IncomingMessage {
  statusCode: number;
  headers: HeaderValues;
  on(name: 'data', listener: (chunk: Buffer) => void): void;
  on(name: 'end', listener: () => void): void;
  on(name: 'error', listener: (error: Error) => void): void;
}

export interface ClientRequest {
  on(name: 'response', listener: (response: IncomingMessage) => void): void;
  on(
    name: 'redirect',
    listener: (status: number, method: string, url: string, headers: HeaderValues) => void,
  ): void;
  on(name: 'error', listener: (error: Error) => void): void;
  end(body?: string): void;
  abort(): void;
}

export interface WebContents {
  on(name: 'will-navigate', listener: (event: CancellableEvent) => void): void;
  on(name: 'context-menu', listener: (event: unknown, target: ContextMenuTarget) => void): void;
  on(name: 'render-process-gone', listener: () => void): void;
  setWindowOpenHandler(handler: () => { action: 'deny' }): void;
  send(channel: string, message: unknown): void;
  reload(): void;
}

export interface ContextMenuTarget {
  isEditable: boolean;
  selectionText: string;
}

export interface BrowserWindow {
  readonly webContents: WebContents;
  on(name: 'blur', listener: () => void): void;
  on(name: 'close', listener: (event: CancellableEvent) => void): void;
  loadURL(url: string): Promise<void>;
  setBounds(bounds: Rectangle): void;
  setVisibleOnAllWorkspaces(isVisible: boolean, options: VisibleOnAllWorkspacesOptions): void;
  isVisible(): boolean;
  show(): void;
  hide(): void;
  focus(): void;
}

export interface Menu {
  popup(): void;
}

interface Tray {
  on(name: 'click', listener: () => void): void;
  on(name: 'right-click', listener: () => void): void;
  setImage(imagePath: string): void;
  setToolTip(tooltip: string): void;
  setContextMenu(menu: Menu | null): void;
  popUpContextMenu(menu?: Menu): void;
  setIgnoreDoubleClickEvents(isIgnored: boolean): void;
  getBounds(): Rectangle;
}

export interface Notification {
  on(name: 'click', listener: () => void): void;
  on(name: 'show', listener: () => void): void;
  on(name: 'failed', listener: () => void): void;
  show(): void;
  close(): void;
}

export interface InvokeEvent {
  sender: unknown;
  senderFrame: { origin: string; parent: unknown } | null;
}

interface App {
  readonly isPackaged: boolean;
  on(name: 'open-url', listener: (event: CancellableEvent, url: string) => void): void;
  on(name: 'second-instance', listener: (event: unknown, argv: string[]) => void): void;
  on(name: 'activate', listener: () => void): void;
  on(name: 'before-quit', listener: () => void): void;
  whenReady(): Promise<void>;
  requestSingleInstanceLock(): boolean;
  setAsDefaultProtocolClient(scheme: string): boolean;
  setActivationPolicy(policy: 'accessory'): void;
  setAppUserModelId(id: string): void;
  getAppPath(): string;
  getPath(name: 'appData' | 'userData' | 'downloads'): string;
  getLoginItemSettings(options: { args: string[] }): {
    openAtLogin: boolean;
    wasOpenedAtLogin: boolean;
  };
  setLoginItemSettings(settings: Settings): void;
  show(): void;
  hide(): void;
  quit(): void;
}

interface Session {
  setPermissionCheckHandler(handler: () => boolean): void;
  setPermissionRequestHandler(
    handler: (sender: unknown, name: string, respond: (isGranted: boolean) => void) => void,
  ): void;
  setSpellCheckerEnabled(isEnabled: boolean): void;
  setSpellCheckerLanguages(languages: string[]): void;
}

/**
 * The part of Electron that the main process uses. `main.ts` passes the real module, so the
 * compiler checks this against Electron's types, and a test's stand-in needs nothing else.
 */
export interface ElectronApi {
  app: App;
  BrowserWindow: new (options: BrowserWindowConstructorOptions) => BrowserWindow;
  Tray: new (imagePath: string) => Tray;
  Notification: {
    new (options: NotificationConstructorOptions): Notification;
    isSupported(): boolean;
  };
  Menu: {
    buildFromTemplate(template: MenuItemConstructorOptions[]): Menu;
    setApplicationMenu(menu: Menu | null): void;
  };
  clipboard: { writeText(text: string): Promise<void> };
  dialog: {
    showSaveDialog(
      window: object,
      options: SaveDialogOptions,
    ): Promise<{ canceled: boolean; filePath: string }>;
  };
  ipcMain: {
    handle(channel: string, handler: (event: InvokeEvent, ...values: unknown[]) => unknown): void;
  };
  nativeTheme: { readonly shouldUseDarkColors: boolean };
  net: { request(options: ClientRequestConstructorOptions): ClientRequest };
  powerMonitor: { on(name: 'resume', listener: () => void): void };
  protocol: {
    registerSchemesAsPrivileged(schemes: CustomScheme[]): void;
    handle(scheme: string, handler: (request: { url: string }) => Promise<Response>): void;
  };
  safeStorage: Omit<SafeStorage, keyof NodeJS.EventEmitter | 'setUsePlainTextEncryption'>;
  screen: {
    getCursorScreenPoint(): Point;
    getDisplayNearestPoint(point: Point): { workArea: Rectangle };
  };
  session: { readonly defaultSession: Session };
  shell: { openExternal(url: string): Promise<void> };
}
