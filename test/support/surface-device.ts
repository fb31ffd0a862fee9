import { createFakeCoolify, type FakeCoolify } from '@/dev/fake-coolify/fake-coolify';
import { getWidgetEntry } from '@/domain/surfaces/widget-snapshot';
import type { Services } from '@/services/create-services';

import { addServer, createTestDevice, launchServices } from './test-device';
import { createFakeWithApps, pollAfter } from './watch-server';
import {
  createFakeLiveActivities,
  createFakeQuickActions,
  createFakeVoiceIntents,
  createFakeWidgets,
} from '../fakes/fake-surfaces';

/** Lets the updates run that the store's changes have requested, without requesting one. */
export async function waitForSurfaces() {
  await jest.advanceTimersByTimeAsync(0);
}

export async function pollSurfaces(services: Services, elapsedMs?: number) {
  await pollAfter(services, elapsedMs);
  await waitForSurfaces();
}

/** A phone with every system surface. `staging` is a second server that it can reach. */
export function createSurfaceDevice(fake: FakeCoolify = createFakeWithApps('storefront')) {
  const staging = createFakeCoolify({ baseUrl: 'https://staging.example.com' });
  const surfaces = {
    widgets: createFakeWidgets(),
    liveActivities: createFakeLiveActivities(),
    voiceIntents: createFakeVoiceIntents(),
    quickActions: createFakeQuickActions(),
  };
  const device = createTestDevice([fake, staging], surfaces);
  return {
    ...surfaces,
    fake,
    staging,
    device,
    async launch() {
      const services = await launchServices(device);
      await waitForSurfaces();
      return services;
    },
    /** What the widget shows after `elapsedMs`, if the app does not run in that time. */
    getEntry: (elapsedMs = 0) =>
      getWidgetEntry(surfaces.widgets.snapshots.at(-1), Date.now() + elapsedMs),
  };
}

/** Launches the services with `fake` saved as "Production", after its first poll. */
export async function watchSurfaces(fake?: FakeCoolify) {
  const phone = createSurfaceDevice(fake);
  const services = await phone.launch();
  const serverId = await addServer(services, phone.fake);
  await waitForSurfaces();
  return { ...phone, services, serverId };
}
