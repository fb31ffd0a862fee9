import { Platform } from 'react-native';

import type { Adapters } from '@/types/adapters/adapters';
import type { AppLifecycle } from '@/types/adapters/system';

import { createAppLifecycle } from './app-lifecycle';
import { createBackgroundScheduler } from './background-scheduler';
import { createClipboard } from './clipboard';
import { createDeviceInfo } from './device-info';
import { createFetch } from './fetch';
import { createFileExporter } from './file-exporter';
import { createHaptics } from './haptics';
import { createICloudSyncStore } from './icloud-sync-store';
import { createKeyValueStore } from './key-value-store';
import { createLocalSyncStore } from './local-sync-store';
import { createNotificationScheduler } from './notifications/notification-scheduler';
import { createQuickActions } from './quick-actions';
import { createSecretStore } from './secret-store';
import { createAndroidLiveActivities } from './surfaces/android-live-activities';
import { createAndroidWidgets } from './surfaces/android-widgets';
import { createIosLiveActivities } from './surfaces/ios-live-activities';
import { createIosVoiceIntents } from './surfaces/ios-voice-intents';
import { createIosWidgets } from './surfaces/ios-widgets';
import { createUrlHandler } from './url-handler';

type PlatformAdapters = Pick<Adapters, 'syncStore' | 'widgets' | 'liveActivities' | 'voiceIntents'>;

function createIosAdapters(lifecycle: AppLifecycle): PlatformAdapters {
  return {
    syncStore: createICloudSyncStore(),
    widgets: createIosWidgets(),
    liveActivities: createIosLiveActivities(lifecycle),
    voiceIntents: createIosVoiceIntents(),
  };
}

function createAndroidAdapters(): PlatformAdapters {
  return {
    syncStore: createLocalSyncStore(),
    widgets: createAndroidWidgets(),
    liveActivities: createAndroidLiveActivities(),
  };
}

/** Call once, at the entry's module scope, so that a background launch handles events too. */
export function createPhoneAdapters(): Adapters {
  const keyValueStore = createKeyValueStore();
  const lifecycle = createAppLifecycle();

  return {
    ...(Platform.OS === 'ios' ? createIosAdapters(lifecycle) : createAndroidAdapters()),
    fetch: createFetch(),
    secretStore: createSecretStore(),
    keyValueStore,
    lifecycle,
    device: createDeviceInfo(),
    haptics: createHaptics(),
    clipboard: createClipboard(),
    fileExporter: createFileExporter(),
    urlHandler: createUrlHandler(),
    notifications: createNotificationScheduler(keyValueStore),
    quickActions: createQuickActions(lifecycle),
    backgroundScheduler: createBackgroundScheduler(),
  };
}
