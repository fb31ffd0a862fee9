import type { Adapters } from '@/types/adapters/adapters';
import type { NotificationScheduler } from '@/types/adapters/notifications';
import type { AppLifecycle } from '@/types/adapters/system';

import type { ShellConnection } from './shell-connection';
import { createShellFetch } from './shell-fetch';

function createLifecycle(shell: ShellConnection, page: EventTarget): AppLifecycle {
  return {
    isInForeground: shell.popoverVisibility.getState,
    onForegroundChange: (listener) =>
      shell.popoverVisibility.subscribe((isVisible) => listener(isVisible)),
    onReconnect(listener) {
      const unsubscribe = shell.onResume(listener);
      // After sleep the network can return seconds later than the system.
      page.addEventListener('online', listener);
      return () => {
        unsubscribe();
        page.removeEventListener('online', listener);
      };
    },
  };
}

function createNotificationScheduler(shell: ShellConnection): NotificationScheduler {
  const { request } = shell;
  return {
    schedule({ id, title, body, serverId, resourceUuid, deploymentUuid }) {
      const target = { serverId, resourceUuid, deploymentUuid };
      return request('showNotification', { id, title, body, target });
    },
    onTap: shell.onNotificationClick,
    getPermission: () => request('getNotificationPermission'),
    requestPermission: () => request('requestNotificationPermission'),
    openSystemSettings: () => request('openNotificationSettings'),
    // Only Android has channels.
    setChannelNames: async () => undefined,
  };
}

/** The adapters that the main process implements. `page` is the window. */
export function createShellAdapters(
  shell: ShellConnection,
  page: EventTarget,
): Omit<Adapters, 'keyValueStore' | 'device'> {
  const { request } = shell;
  return {
    fetch: createShellFetch(request),
    lifecycle: createLifecycle(shell, page),
    notifications: createNotificationScheduler(shell),
    secretStore: {
      getSecret: (key) => request('getSecret', { key }),
      setSecret: (key, value) => request('setSecret', { key, value }),
      deleteSecret: (key) => request('deleteSecret', { key }),
    },
    syncStore: {
      isAvailable: () => request('isSyncAvailable'),
      getEntries: () => request('getSyncEntries'),
      setEntry: (key, value) => request('setSyncEntry', { key, value }),
      removeEntry: (key) => request('removeSyncEntry', { key }),
      onExternalChange: shell.onSyncChange,
    },
    clipboard: { copyText: (text) => request('copyText', { text }) },
    fileExporter: {
      exportTextFile: (fileName, text) => request('saveTextFile', { fileName, text }),
    },
    urlHandler: {
      // The link that launched the app arrives through `onUrl` too.
      getInitialUrl: async () => null,
      onUrl: shell.onUrl,
      openExternalUrl: (url) => request('openExternalUrl', { url }),
    },
    loginItem: shell.canLaunchAtLogin
      ? { setEnabled: (isEnabled) => request('setLoginItem', { isEnabled }) }
      : undefined,
  };
}
