import path from 'node:path';

import { startDesktopApp } from './start-desktop-app';
import { createTestComputer, startTestShell } from '../test/test-shell';

const LINK = 'pierlight://incidents';
const LINK_EVENT = { type: 'openUrl', url: LINK };

afterEach(() => jest.useRealTimers());

describe('launch', () => {
  it('opens the popover when the user starts the app', async () => {
    const { window } = await startTestShell();
    expect(window.isVisible()).toBe(true);
  });

  it('stays in the menu bar at login on macOS', async () => {
    const computer = createTestComputer();
    computer.electron.app.loginItemSettings.wasOpenedAtLogin = true;
    expect((await startTestShell(computer)).window.isVisible()).toBe(false);
  });

  it('stays in the tray at login on Windows', async () => {
    const computer = createTestComputer({ platform: 'win32', argv: ['--opened-at-login'] });
    expect((await startTestShell(computer)).window.isVisible()).toBe(false);
  });

  it('quits when another instance is running', async () => {
    const { electron, environment } = createTestComputer();
    electron.app.requestSingleInstanceLock.mockReturnValue(false);
    await startDesktopApp(electron, environment);
    expect(electron.app.quit).toHaveBeenCalled();
    expect(electron.Tray).not.toHaveBeenCalled();
  });

  it('opens the popover when a second instance starts', async () => {
    const { electron, window, request } = await startTestShell();
    await request('hidePopover');
    electron.app.emit('second-instance', {}, ['pierlight']);
    expect(window.isVisible()).toBe(true);
  });
});

describe('links', () => {
  it('registers the scheme', async () => {
    const { electron } = await startTestShell();
    expect(electron.app.setAsDefaultProtocolClient).toHaveBeenCalledWith('pierlight');
  });

  it('delivers a link that macOS reports before the ready event', async () => {
    const computer = createTestComputer();
    const startingShell = startTestShell(computer);
    computer.electron.app.emit('open-url', { preventDefault: jest.fn() }, LINK);
    const { events, request } = await startingShell;
    await request('connect');
    expect(events).toContainEqual(LINK_EVENT);
  });

  it('delivers a link in the launch arguments', async () => {
    const { events, request } = await startTestShell(createTestComputer({ argv: ['app', LINK] }));
    await request('connect');
    expect(events).toContainEqual(LINK_EVENT);
  });

  it('delivers a link in the arguments of a second instance', async () => {
    const { electron, events, request } = await startTestShell();
    await request('connect');
    electron.app.emit('second-instance', {}, ['app', '--flag', LINK]);
    expect(events).toContainEqual(LINK_EVENT);
  });
});

describe('renderer crash', () => {
  async function crashRenderer() {
    jest.useFakeTimers();
    const shell = await startTestShell();
    await shell.request('connect');
    await shell.request('setMenuBarStatus', { icon: 'idle', tooltip: 'Pierlight' });
    shell.window.webContents.emit('render-process-gone');
    return shell;
  }

  it('stops showing the idle icon', async () => {
    const { tray } = await crashRenderer();
    expect(path.basename(tray.imagePath)).toBe('outdatedTemplate.png');
  });

  it('reloads the page', async () => {
    const { window } = await crashRenderer();
    jest.runOnlyPendingTimers();
    expect(window.webContents.reload).toHaveBeenCalledTimes(1);
  });

  it('holds a link until the new page connects', async () => {
    const { electron, events, request } = await crashRenderer();
    electron.app.emit('second-instance', {}, [LINK]);
    expect(events).not.toContainEqual(LINK_EVENT);
    await request('connect');
    expect(events).toContainEqual(LINK_EVENT);
  });
});
