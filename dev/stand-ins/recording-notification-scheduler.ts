import { createStore, type StoreApi } from 'zustand/vanilla';

import { createEventQueue } from '@/adapters/event-queue';
import type {
  LocalNotification,
  NotificationChannel,
  NotificationPermission,
  NotificationScheduler,
  NotificationTarget,
} from '@/types/adapters/notifications';

export interface NotificationRecord {
  /** The notifications that were scheduled with permission, oldest first. */
  scheduled: LocalNotification[];
  permission: NotificationPermission;
  /** How the user answers the system's prompt. */
  promptAnswer: NotificationPermission;
  settingsOpenCount: number;
  channelNames: Record<NotificationChannel, string> | null;
}

export interface RecordingNotificationScheduler extends NotificationScheduler {
  record: StoreApi<NotificationRecord>;
  /** Without a handler, the tap waits for one, like the tap that launches the app. */
  tap(target: NotificationTarget): void;
}

export function createRecordingNotificationScheduler(): RecordingNotificationScheduler {
  const taps = createEventQueue<NotificationTarget>();
  const record = createStore<NotificationRecord>(() => ({
    scheduled: [],
    permission: 'undetermined',
    promptAnswer: 'granted',
    settingsOpenCount: 0,
    channelNames: null,
  }));

  return {
    record,
    tap: taps.push,
    onTap: taps.subscribe,
    async schedule(notification) {
      if (record.getState().permission !== 'granted') return;
      record.setState(({ scheduled }) => ({ scheduled: [...scheduled, notification] }));
    },
    getPermission: async () => record.getState().permission,
    async requestPermission() {
      const { permission, promptAnswer } = record.getState();
      if (permission === 'undetermined') record.setState({ permission: promptAnswer });
      return record.getState().permission;
    },
    async openSystemSettings() {
      record.setState(({ settingsOpenCount }) => ({ settingsOpenCount: settingsOpenCount + 1 }));
    },
    async setChannelNames(channelNames) {
      record.setState({ channelNames });
    },
  };
}
