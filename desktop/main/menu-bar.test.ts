import { existsSync } from 'node:fs';
import path from 'node:path';

import { desktop as germanText } from '@/locales/de/desktop';

import { REQUEST_SCHEMAS } from '../ipc/request-schemas';
import { getLastResult } from '../test/fake-electron';
import { createTestComputer, startTestShell } from '../test/test-shell';

describe.each(REQUEST_SCHEMAS.setMenuBarStatus.shape.icon.options)('%s icon', (icon) => {
  it.each([
    ['darwin', `${icon}Template.png`],
    ['win32', `${icon}.png`],
  ] as const)('on %s is the existing file %s', async (platform, fileName) => {
    const { tray, request } = await startTestShell(createTestComputer({ platform }));
    await request('setMenuBarStatus', { icon, tooltip: 'Pierlight' });
    expect(path.basename(tray.imagePath)).toBe(fileName);
    expect(existsSync(tray.imagePath)).toBe(true);
  });
});

describe('icon menu', () => {
  it('lists Refresh, Settings and Quit before the renderer has started', async () => {
    const { tray } = await startTestShell();
    const expected = ['Refresh', 'Settings…', 'separator', 'Quit Pierlight'];
    expect(tray.openMenu().listItems()).toEqual(expected);
  });

  it('is not attached on macOS, where it would open on a left click', async () => {
    const { tray } = await startTestShell();
    expect(tray.attachedMenu).toBeNull();
  });

  it('opens the popover from its first item on Linux', async () => {
    const { tray, window, request } = await startTestShell(
      createTestComputer({ platform: 'linux' }),
    );
    await request('hidePopover');
    tray.openMenu().clickItem('Open Pierlight');
    expect(window.isVisible()).toBe(true);
  });

  it.each(['darwin', 'win32'] as const)("uses the renderer's labels on %s", async (platform) => {
    const { tray, request } = await startTestShell(createTestComputer({ platform }));
    await request('setMenuLabels', germanText.menu);
    expect(tray.openMenu().listItems()).toContain('Pierlight beenden');
  });

  it('opens Settings through a link', async () => {
    const { tray, events, request } = await startTestShell();
    await request('connect');
    tray.openMenu().clickItem('Settings…');
    expect(events.at(-1)).toEqual({ type: 'openUrl', url: 'pierlight://settings' });
  });

  it('quits the app', async () => {
    const { electron, tray } = await startTestShell();
    tray.openMenu().clickItem('Quit Pierlight');
    expect(electron.app.quit).toHaveBeenCalled();
  });
});

describe('editing menus', () => {
  it('installs the Edit menu on macOS, which pasting needs', async () => {
    const { electron } = await startTestShell();
    expect(electron.Menu.setApplicationMenu.mock.lastCall?.[0]?.listItems()).toContain('editMenu');
  });

  it.each([
    [
      'a text field',
      { isEditable: true, selectionText: '' },
      ['Cut', 'Copy', 'Paste', 'Select All'],
    ],
    ['selected text', { isEditable: false, selectionText: 'error' }, ['Copy']],
  ])('offers the applicable commands for %s', async (_name, target, expected) => {
    const { electron, window } = await startTestShell();
    window.webContents.emit('context-menu', {}, target);
    expect(getLastResult(electron.Menu.buildFromTemplate).listItems()).toEqual(expected);
  });

  it('shows no menu for a right click elsewhere', async () => {
    const { electron, window } = await startTestShell();
    window.webContents.emit('context-menu', {}, { isEditable: false, selectionText: '' });
    expect(getLastResult(electron.Menu.buildFromTemplate).popup).not.toHaveBeenCalled();
  });
});
