import { createHash } from 'node:crypto';

import type { NotificationPermission, NotificationTarget } from '@/types/adapters/notifications';

import type { ElectronApi, Notification } from './electron-api';
import type { Payload } from '../ipc/types';

const MAX_RETAINED_COUNT = 200;
/** Windows limits the length of a notification's tag. */
const SYSTEM_ID_LENGTH = 16;

const SETTINGS_URLS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'x-apple.systempreferences:com.apple.Notifications-Settings.extension',
  win32: 'ms-settings:notifications',
};

interface Notifier {
  showNotification(content: Payload<'showNotification'>): void;
  /** Electron cannot read the permission, so it counts as denied while the last notification failed. */
  getPermission(): NotificationPermission;
  requestPermission(): NotificationPermission;
  openSystemSettings(): Promise<void>;
}

export function createNotifier(
  electron: Pick<ElectronApi, 'Notification' | 'shell'>,
  platform: NodeJS.Platform,
  onClick: (target: NotificationTarget) => void,
): Notifier {
  /** A notification that is garbage-collected no longer reports its click. */
  const retainedNotifications = new Map<string, Notification>();
  let hasFailed = false;

  function closeNotification(id: string): void {
    retainedNotifications.get(id)?.close();
    retainedNotifications.delete(id);
  }

  function getPermission(): NotificationPermission {
    return electron.Notification.isSupported() && !hasFailed ? 'granted' : 'denied';
  }

  return {
    showNotification({ id, title, body, target }) {
      if (!electron.Notification.isSupported()) return;
      const systemId = createHash('sha256').update(id).digest('hex').slice(0, SYSTEM_ID_LENGTH);
      const notification = new electron.Notification({ id: systemId, title, body });
      notification.on('click', () => onClick(target));
      notification.on('show', () => {
        hasFailed = false;
      });
      notification.on('failed', () => {
        hasFailed = true;
      });
      closeNotification(id);
      retainedNotifications.set(id, notification);
      [...retainedNotifications.keys()].slice(0, -MAX_RETAINED_COUNT).forEach(closeNotification);
      notification.show();
    },
    getPermission,
    requestPermission() {
      hasFailed = false;
      return getPermission();
    },
    async openSystemSettings() {
      const url = SETTINGS_URLS[platform];
      if (!url) throw new Error(`platform "${platform}" has no URL for notification settings.`);
      await electron.shell.openExternal(url);
      hasFailed = false;
    },
  };
}
