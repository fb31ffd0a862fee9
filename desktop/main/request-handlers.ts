import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { ElectronApi } from './electron-api';
import type { Environment } from './environment';
import type { HttpClient } from './http-client';
import { createLoginItem } from './login-item';
import type { MenuBar } from './menu-bar';
import { createNotifier } from './notifier';
import type { Popover } from './popover';
import type { RendererEvents } from './renderer-events';
import type { RequestHandlers } from './request-router';
import { createSecretStore } from './secret-store';
import { createSyncStore } from './sync-store';
import type { Payload } from '../ipc/types';

interface Shell {
  popover: Popover;
  menuBar: MenuBar;
  http: HttpClient;
  events: RendererEvents;
}

async function saveTextFile(
  { app, dialog }: ElectronApi,
  popover: Popover,
  { fileName, text }: Payload<'saveTextFile'>,
): Promise<void> {
  const defaultPath = path.join(app.getPath('downloads'), fileName);
  const { canceled, filePath } = await popover.keepOpenDuring(() =>
    dialog.showSaveDialog(popover.window, {
      defaultPath,
      properties: ['createDirectory', 'showOverwriteConfirmation'],
    }),
  );
  if (!canceled) await writeFile(filePath, text);
}

export function createRequestHandlers(
  electron: ElectronApi,
  environment: Environment,
  { popover, menuBar, http, events }: Shell,
): RequestHandlers {
  const { platform, loadICloudAddon } = environment;
  const secretsDirectory = path.join(electron.app.getPath('userData'), 'secrets');
  const secrets = createSecretStore(electron.safeStorage, platform, secretsDirectory);
  const loginItem = createLoginItem(electron.app, environment);
  const syncStore = createSyncStore(loadICloudAddon, (reason) =>
    events.send({ type: 'syncChange', reason }),
  );
  const notifier = createNotifier(electron, platform, (target) => {
    events.send({ type: 'notificationClick', target });
    popover.show();
  });

  return {
    connect() {
      events.connect(popover.window.webContents);
      events.send({ type: 'popoverVisibility', isVisible: popover.window.isVisible() });
      return { canLaunchAtLogin: loginItem !== null };
    },
    hidePopover: popover.hide,
    setMenuBarStatus: menuBar.setStatus,
    setMenuLabels: menuBar.setLabels,

    sendHttpRequest: http.sendRequest,
    readHttpBody: ({ requestId }) => http.readBody(requestId),
    abortHttpRequest: ({ requestId }) => http.abortRequest(requestId),

    getSecret: ({ key }) => secrets.getSecret(key),
    // The keychain can ask for the user's password.
    setSecret: ({ key, value }) => popover.keepOpenDuring(() => secrets.setSecret(key, value)),
    deleteSecret: ({ key }) => secrets.deleteSecret(key),

    isSyncAvailable: syncStore.isAvailable,
    getSyncEntries: syncStore.getEntries,
    setSyncEntry: ({ key, value }) => syncStore.setEntry(key, value),
    removeSyncEntry: ({ key }) => syncStore.removeEntry(key),

    showNotification: notifier.showNotification,
    getNotificationPermission: notifier.getPermission,
    requestNotificationPermission: notifier.requestPermission,
    openNotificationSettings: notifier.openSystemSettings,

    copyText: ({ text }) => electron.clipboard.writeText(text),
    saveTextFile: (payload) => saveTextFile(electron, popover, payload),
    openExternalUrl: ({ url }) => electron.shell.openExternal(url),
    setLoginItem: ({ isEnabled }) => loginItem?.setEnabled(isEnabled),
  };
}
