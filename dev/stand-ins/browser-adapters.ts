import { createAppLifecycle } from '@/adapters/app-lifecycle';
import { createClipboard } from '@/adapters/clipboard';
import { createDeviceInfo } from '@/adapters/device-info';
import { createLocalSyncStore } from '@/adapters/local-sync-store';
import type { Adapters } from '@/types/adapters/adapters';

import { createBrowserFileExporter } from './browser-file-exporter';
import { createBrowserKeyValueStore, createSecretStoreOver } from './browser-storage';
import { createBrowserUrlHandler } from './browser-url-handler';
import {
  createRecordingNotificationScheduler,
  type RecordingNotificationScheduler,
} from './recording-notification-scheduler';
import type { FakeCoolify } from '../fake-coolify/fake-coolify';

export interface BrowserAdapters extends Adapters {
  notifications: RecordingNotificationScheduler;
}

/** `fakeCoolify` answers its own address. Every other address goes to the network. */
export function createBrowserAdapters(fakeCoolify: FakeCoolify, storage: Storage): BrowserAdapters {
  return {
    fetch: (url, request) =>
      new URL(url).origin === fakeCoolify.baseUrl
        ? fakeCoolify.fetch(url, request)
        : fetch(url, request),
    secretStore: createSecretStoreOver(createBrowserKeyValueStore(storage, 'pierlight.secret.')),
    keyValueStore: createBrowserKeyValueStore(storage, 'pierlight.storage.'),
    syncStore: createLocalSyncStore(),
    lifecycle: createAppLifecycle(),
    device: createDeviceInfo(),
    clipboard: createClipboard(),
    fileExporter: createBrowserFileExporter(),
    urlHandler: createBrowserUrlHandler(),
    notifications: createRecordingNotificationScheduler(),
  };
}
