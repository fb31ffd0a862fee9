import { randomUUID } from 'node:crypto';

import { createEventQueue } from '@/adapters/event-queue';
import { createLocalSyncStore } from '@/adapters/local-sync-store';
import type { FakeCoolify } from '@/dev/fake-coolify/fake-coolify';
import { createSecretStoreOver } from '@/dev/stand-ins/browser-storage';
import { createRecordingNotificationScheduler } from '@/dev/stand-ins/recording-notification-scheduler';
import { createServices, type Services } from '@/services/create-services';
import type { Adapters } from '@/types/adapters/adapters';
import type { ExtraHeader } from '@/types/server';

import { createFakeLifecycle } from '../fakes/fake-lifecycle';
import { createMemoryKeyValueStore } from '../fakes/memory-storage';

/** A phone whose storage outlives each launch of the app, on a network of fake servers. */
export function createTestDevice(fakes: FakeCoolify[] = [], overrides: Partial<Adapters> = {}) {
  const storage = new Map<string, string>();
  const secrets = new Map<string, string>();
  const lifecycle = createFakeLifecycle();
  const notifications = createRecordingNotificationScheduler();
  notifications.record.setState({ permission: 'granted' });
  const links = createEventQueue<string>();
  const recorded = {
    requestedUrls: [] as string[],
    openedUrls: [] as string[],
    copiedTexts: [] as string[],
    exportedFiles: [] as { fileName: string; text: string }[],
  };

  const adapters: Adapters = {
    async fetch(url, request) {
      recorded.requestedUrls.push(url);
      const fake = fakes.find(({ baseUrl }) => url.startsWith(`${baseUrl}/`));
      if (!fake) throw new TypeError('Network request failed');
      return fake.fetch(url, request);
    },
    keyValueStore: createMemoryKeyValueStore(storage),
    secretStore: createSecretStoreOver(createMemoryKeyValueStore(secrets)),
    syncStore: createLocalSyncStore(),
    lifecycle,
    device: {
      appVersion: '1.0.0',
      getLanguageTags: () => ['en-GB'],
      uses24HourClock: () => true,
      createUuid: () => randomUUID(),
    },
    clipboard: { copyText: async (text) => void recorded.copiedTexts.push(text) },
    fileExporter: {
      exportTextFile: async (fileName, text) =>
        void recorded.exportedFiles.push({ fileName, text }),
    },
    urlHandler: {
      getInitialUrl: async () => null,
      onUrl: links.subscribe,
      openExternalUrl: async (url) => void recorded.openedUrls.push(url),
    },
    notifications,
    ...overrides,
  };

  return {
    adapters,
    storage,
    secrets,
    lifecycle,
    notifications,
    openLink: links.push,
    ...recorded,
  };
}

export type TestDevice = ReturnType<typeof createTestDevice>;

/** A cold start without screens and without the poll timer. */
export async function launchServices(device: TestDevice): Promise<Services> {
  device.lifecycle.removeAllListeners();
  const services = createServices(device.adapters);
  await services.initialize();
  return services;
}

/** Saves `fake` as the editor does, waits for its first poll, and returns the server's id. */
export async function addServer(
  services: Services,
  fake: FakeCoolify,
  { name = 'Production', token = fake.token, extraHeaders = [] as ExtraHeader[] } = {},
): Promise<string> {
  const credentials = { origin: fake.baseUrl, token, extraHeaders };
  const serverId = await services.servers.saveServer({ name, credentials });
  await services.polling.waitUntilIdle();
  return serverId;
}
