import notifee, {
  type AndroidChannel,
  AndroidImportance,
  AndroidStyle,
  type Notification,
} from '@notifee/react-native';

import type {
  LocalNotification,
  NotificationChannel,
  NotificationScheduler,
} from '@/types/adapters/notifications';
import type { KeyValueStore } from '@/types/adapters/storage';

import {
  ANDROID_NOTIFICATION_DEFAULTS,
  escapeNotificationText,
  toNotificationData,
} from './notification-content';
import { createNotificationPermission } from './notification-permission';
import { createNotificationTaps } from './notification-taps';

/** notifee's channels and iOS notifications are silent unless they name a sound. */
const SYSTEM_SOUND = 'default';

const CHANNELS: NotificationChannel[] = ['failed', 'finished', 'health'];

function buildChannel(id: NotificationChannel, name: string): AndroidChannel {
  const importance = id === 'finished' ? AndroidImportance.DEFAULT : AndroidImportance.HIGH;
  return { id, name, importance, sound: SYSTEM_SOUND };
}

function buildNotification(notification: LocalNotification): Notification {
  const body = escapeNotificationText(notification.body);
  return {
    id: notification.id,
    title: escapeNotificationText(notification.title),
    body,
    data: toNotificationData(notification),
    android: {
      ...ANDROID_NOTIFICATION_DEFAULTS,
      channelId: notification.channel,
      showTimestamp: true,
      // Android before version 8 has no channels.
      sound: SYSTEM_SOUND,
      // notifee rejects this style with empty text.
      ...(body !== '' && { style: { type: AndroidStyle.BIGTEXT, text: body } }),
    },
    ios: {
      sound: SYSTEM_SOUND,
      threadId: notification.serverId,
      foregroundPresentationOptions: { banner: true, list: true, sound: false, badge: false },
    },
  };
}

export function createNotificationScheduler(keyValueStore: KeyValueStore): NotificationScheduler {
  const permission = createNotificationPermission(keyValueStore);
  let channelNames: Record<NotificationChannel, string> | null = null;

  /**
   * Android drops a notification whose channel does not exist. If a background launch schedules one
   * before `setChannelNames`, the id serves as the name until that call renames the channel.
   */
  async function ensureChannel(id: NotificationChannel): Promise<void> {
    if (await notifee.isChannelCreated(id)) return;
    await notifee.createChannel(buildChannel(id, channelNames?.[id] ?? id));
  }

  return {
    ...createNotificationTaps(),
    ...permission,

    async schedule(notification) {
      // iOS can reject a notification that is not permitted, and a retry would not help.
      if ((await permission.getPermission()) !== 'granted') return;
      await ensureChannel(notification.channel);
      await notifee.displayNotification(buildNotification(notification));
    },

    async setChannelNames(names) {
      channelNames = names;
      await notifee.createChannels(CHANNELS.map((id) => buildChannel(id, names[id])));
    },
  };
}
