import notifee, { AuthorizationStatus } from '@notifee/react-native';
import { Linking, Platform } from 'react-native';

import type { NotificationPermission, NotificationScheduler } from '@/types/adapters/notifications';
import type { KeyValueStore } from '@/types/adapters/storage';

const HAS_REQUESTED_KEY = 'notification-permission-requested';
const FIRST_ANDROID_API_LEVEL_WITH_PROMPT = 33;

const PERMISSIONS: Record<AuthorizationStatus, NotificationPermission> = {
  [AuthorizationStatus.NOT_DETERMINED]: 'undetermined',
  [AuthorizationStatus.DENIED]: 'denied',
  [AuthorizationStatus.AUTHORIZED]: 'granted',
  [AuthorizationStatus.PROVISIONAL]: 'granted',
};

export function createNotificationPermission(
  keyValueStore: KeyValueStore,
): Pick<NotificationScheduler, 'getPermission' | 'requestPermission' | 'openSystemSettings'> {
  /** Android reports "denied" before the first request too, so the request is recorded. */
  async function isAndroidPromptPending(): Promise<boolean> {
    return (
      Platform.OS === 'android' &&
      Platform.Version >= FIRST_ANDROID_API_LEVEL_WITH_PROMPT &&
      (await keyValueStore.getItem(HAS_REQUESTED_KEY)) === null
    );
  }

  return {
    async getPermission() {
      const { authorizationStatus } = await notifee.getNotificationSettings();
      const permission = PERMISSIONS[authorizationStatus];
      return permission === 'denied' && (await isAndroidPromptPending())
        ? 'undetermined'
        : permission;
    },

    async requestPermission() {
      const { authorizationStatus } = await notifee.requestPermission();
      await keyValueStore.setItem(HAS_REQUESTED_KEY, 'true');
      return PERMISSIONS[authorizationStatus];
    },

    // notifee's function does nothing on iOS.
    openSystemSettings: () =>
      Platform.OS === 'ios' ? Linking.openSettings() : notifee.openNotificationSettings(),
  };
}
