import { Platform } from 'react-native';

import type { Adapters } from '@/types/adapters/adapters';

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
import { createUrlHandler } from './url-handler';

/** Call once, at the entry's module scope, so that a background launch handles events too. */
export function createPhoneAdapters(): Adapters {
  const keyValueStore = createKeyValueStore();
  const lifecycle = createAppLifecycle();

  return {
    fetch: createFetch(),
    secretStore: createSecretStore(),
    keyValueStore,
    syncStore: Platform.OS === 'ios' ? createICloudSyncStore() : createLocalSyncStore(),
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
