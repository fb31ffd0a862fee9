import type {
  BrowserWindowConstructorOptions,
  MenuItemConstructorOptions,
  NotificationConstructorOptions,
  Rectangle,
} from 'electron';
import { EventEmitter } from 'node:events';

class FakeWebContents extends EventEmitter {
  /** Stands for the page's `ipcRenderer`. */
  readonly ipcRenderer = new EventEmitter();
  readonly reload = jest.fn();
  readonly setWindowOpenHandler = jest.fn<void, [() => { action: 'deny' }]>();

  send(channel: string, message: unknown): void {
    this.ipcRenderer.emit(channel, {}, message);
  }
}

export class FakeWindow extends EventEmitter {
  readonly webContents = new FakeWebContents();
  readonly loadURL = jest.fn(async (_url: string) => undefined);
  readonly setBounds = jest.fn<void, [Rectangle]>();
  readonly setVisibleOnAllWorkspaces = jest.fn();
  readonly focus = jest.fn();
  private isShown = false;

  constructor(readonly options: BrowserWindowConstructorOptions) {
    super();
  }

  isVisible(): boolean {
    return this.isShown;
  }

  show(): void {
    this.isShown = true;
  }

  hide(): void {
    this.isShown = false;
    this.emit('blur');
  }
}

export class FakeMenu {
  readonly popup = jest.fn();

  constructor(readonly template: MenuItemConstructorOptions[]) {}

  listItems(): (string | undefined)[] {
    return this.template.map(({ label, role, type }) => label ?? role ?? type);
  }

  clickItem(label: string): void {
    const click = this.template.find((item) => item.label === label)?.click;
    if (!click) throw new Error(`The menu has no item with label "${label}".`);
    Reflect.apply(click, undefined, []);
  }
}

export class FakeTray extends EventEmitter {
  readonly setIgnoreDoubleClickEvents = jest.fn();
  tooltip = '';
  attachedMenu: FakeMenu | null = null;
  private poppedUpMenu: FakeMenu | null = null;

  constructor(public imagePath: string) {
    super();
  }

  getBounds(): Rectangle {
    return { x: 1000, y: 0, width: 30, height: 24 };
  }

  setImage(imagePath: string): void {
    this.imagePath = imagePath;
  }

  setToolTip(tooltip: string): void {
    this.tooltip = tooltip;
  }

  setContextMenu(menu: FakeMenu | null): void {
    this.attachedMenu = menu;
  }

  popUpContextMenu(menu: FakeMenu): void {
    this.poppedUpMenu = menu;
  }

  /** Right-clicks the icon. */
  openMenu(): FakeMenu {
    this.emit('right-click');
    const menu = this.attachedMenu ?? this.poppedUpMenu;
    if (!menu) throw new Error('The tray showed no menu.');
    return menu;
  }
}

export class FakeNotification extends EventEmitter {
  readonly show = jest.fn();
  readonly close = jest.fn();

  constructor(readonly options: NotificationConstructorOptions) {
    super();
  }
}
