import type { Event, Notification } from '@notifee/react-native';
import { EventEmitter } from 'node:events';

import { createMemoryKeyValueStore } from '@/test/fakes/memory-storage';

const EVENT_NAME = 'app.notifee.notification-event';
const BACKGROUND_EVENT_NAME = 'app.notifee.notification-event-background';

/** The values of notifee's enums, which cannot be imported before React Native is mocked. */
export const AUTHORIZATION = { notDetermined: -1, denied: 0, authorized: 1, provisional: 2 };
export const EVENT_TYPE = { dismissed: 0, press: 1 };

function createNativeModule(androidApiLevel: number) {
  const channels = new Map<string, { id: string; name: string }>();
  const getSettings = async () => ({ authorizationStatus: AUTHORIZATION.authorized });
  return {
    ANDROID_API_LEVEL: androidApiLevel,
    channels,
    isChannelCreated: async (id: string) => channels.has(id),
    createChannel: async (channel: { id: string; name: string }) => {
      channels.set(channel.id, channel);
    },
    createChannels: async (newChannels: { id: string; name: string }[]) => {
      newChannels.forEach((channel) => channels.set(channel.id, channel));
    },
    displayNotification: jest.fn(async (_notification: Notification) => undefined),
    getInitialNotification: jest.fn(async (): Promise<Event['detail'] | null> => null),
    getNotificationSettings: jest.fn(getSettings),
    requestPermission: jest.fn(getSettings),
    openNotificationSettings: jest.fn(),
  };
}

/** Mocks only notifee's native module, so that its own validation checks the adapter's calls. */
export function loadNotifee(platform: 'ios' | 'android', androidApiLevel = 36) {
  const nativeModule = createNativeModule(androidApiLevel);
  const nativeEvents = new EventEmitter();
  const headlessTasks = new Map<string, () => (event: Event) => Promise<void>>();
  const openSettings = jest.fn();

  jest.resetModules();
  Object.assign(globalThis, { __DEV__: true });
  jest.doMock('react-native/Libraries/vendor/emitter/EventEmitter', () => EventEmitter);
  jest.doMock('react-native', () => ({
    AppRegistry: { registerHeadlessTask: headlessTasks.set.bind(headlessTasks) },
    Linking: { openSettings },
    NativeEventEmitter: jest.fn(() => nativeEvents),
    NativeModules: { NotifeeApiModule: nativeModule },
    Platform: { OS: platform, Version: platform === 'android' ? androidApiLevel : '18.0' },
  }));

  const { createNotificationScheduler } = jest.requireActual<
    typeof import('@/adapters/notifications/notification-scheduler')
  >('@/adapters/notifications/notification-scheduler');
  const keyValueStore = createMemoryKeyValueStore(new Map());

  return {
    nativeModule,
    openSettings,
    /** Each call stands for a launch: the schedulers share the device's storage and channels. */
    createScheduler: () => createNotificationScheduler(keyValueStore),
    emitForegroundEvent(event: Event): void {
      nativeEvents.emit(EVENT_NAME, event);
    },
    async emitBackgroundEvent(event: Event): Promise<void> {
      if (platform === 'ios') nativeEvents.emit(BACKGROUND_EVENT_NAME, event);
      else await headlessTasks.get(EVENT_NAME)?.()(event);
    },
  };
}
