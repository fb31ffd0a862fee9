import type { MenuItemConstructorOptions } from 'electron';

import type { ContextMenuTarget } from './electron-api';
import type { MenuLabels } from '../ipc/types';

const EDIT_ROLES = ['cut', 'copy', 'paste', 'selectAll'] as const;

export type MenuActions = Record<'open' | 'refresh' | 'settings' | 'quit', () => void>;

/** macOS routes Cmd+V and the other editing keys through this menu, although it never shows it. */
export const MACOS_APPLICATION_MENU: MenuItemConstructorOptions[] = [
  { role: 'appMenu' },
  { role: 'editMenu' },
];

export function getIconMenu(
  labels: MenuLabels,
  actions: MenuActions,
  platform: NodeJS.Platform,
): MenuItemConstructorOptions[] {
  const getItem = (name: keyof MenuActions): MenuItemConstructorOptions => ({
    label: labels[name],
    click: () => actions[name](),
  });
  return [
    // Most Linux panels open the menu for every click, and report none.
    ...(platform === 'linux' ? [getItem('open')] : []),
    getItem('refresh'),
    getItem('settings'),
    { type: 'separator' },
    getItem('quit'),
  ];
}

/** The menu for a right click in the page. It is empty outside fields and selected text. */
export function getTextMenu(
  labels: MenuLabels,
  { isEditable, selectionText }: ContextMenuTarget,
): MenuItemConstructorOptions[] {
  return EDIT_ROLES.filter((role) => isEditable || (role === 'copy' && selectionText !== '')).map(
    (role) => ({ role, label: labels[role] }),
  );
}
