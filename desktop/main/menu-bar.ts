import type { Rectangle } from 'electron';
import path from 'node:path';

import { desktop as englishText } from '@/locales/en/desktop';

import type { ContextMenuTarget, ElectronApi, Menu } from './electron-api';
import { getIconMenu, getTextMenu, MACOS_APPLICATION_MENU, type MenuActions } from './menus';
import type { MenuBarIcon, MenuBarStatus, MenuLabels } from '../ipc/types';

/** Shown while no renderer runs, since nothing is polled then. */
const UNKNOWN_STATUS: MenuBarStatus = { icon: 'outdated', tooltip: 'Pierlight' };

export interface MenuBar {
  setStatus(status: MenuBarStatus): void;
  resetStatus(): void;
  setLabels(labels: MenuLabels): void;
  getIconBounds(): Rectangle;
  showTextMenu(target: ContextMenuTarget): void;
}

interface MenuBarOptions {
  platform: NodeJS.Platform;
  actions: MenuActions;
  onClick(): void;
}

export function createMenuBar(
  electron: Pick<ElectronApi, 'app' | 'Menu' | 'Tray'>,
  { platform, actions, onClick }: MenuBarOptions,
): MenuBar {
  const isMac = platform === 'darwin';
  const tray = new electron.Tray(getImagePath(UNKNOWN_STATUS.icon));
  // English until the renderer sends its language, so that Quit exists even if it never starts.
  let labels: MenuLabels = englishText.menu;

  /** macOS tints an image whose name ends in "Template" to match the menu bar. */
  function getImagePath(icon: MenuBarIcon): string {
    const fileName = isMac ? `${icon}Template.png` : `${icon}.png`;
    return path.join(electron.app.getAppPath(), 'assets', 'menu-bar', fileName);
  }

  function buildIconMenu(): Menu {
    return electron.Menu.buildFromTemplate(getIconMenu(labels, actions, platform));
  }

  function setStatus({ icon, tooltip }: MenuBarStatus): void {
    tray.setImage(getImagePath(icon));
    tray.setToolTip(tooltip);
  }

  function setLabels(nextLabels: MenuLabels): void {
    labels = nextLabels;
    // On macOS an attached menu would open for a left click too.
    if (!isMac) tray.setContextMenu(buildIconMenu());
  }

  tray.on('click', onClick);
  if (isMac) {
    tray.setIgnoreDoubleClickEvents(true);
    tray.on('right-click', () => tray.popUpContextMenu(buildIconMenu()));
  }
  // Electron's default menu would reload the page on Cmd/Ctrl+R.
  electron.Menu.setApplicationMenu(
    isMac ? electron.Menu.buildFromTemplate(MACOS_APPLICATION_MENU) : null,
  );
  setStatus(UNKNOWN_STATUS);
  setLabels(labels);

  return {
    setStatus,
    resetStatus: () => setStatus(UNKNOWN_STATUS),
    setLabels,
    getIconBounds: () => tray.getBounds(),
    showTextMenu(target) {
      const template = getTextMenu(labels, target);
      if (template.length > 0) electron.Menu.buildFromTemplate(template).popup();
    },
  };
}
