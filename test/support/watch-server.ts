import { createFakeCoolify, type FakeCoolify } from '@/dev/fake-coolify/fake-coolify';
import type { Services } from '@/services/create-services';

import { addServer, createTestDevice, launchServices, type TestDevice } from './test-device';

type DeploymentOptions = NonNullable<Parameters<FakeCoolify['startDeployment']>[1]>;

const POLL_INTERVAL_MS = 30_000;

/** Lets `elapsedMs` pass, and then runs one automatic cycle for every server. */
export async function pollAfter(services: Services, elapsedMs = POLL_INTERVAL_MS) {
  await jest.advanceTimersByTimeAsync(elapsedMs);
  await services.polling.pollAllServers();
}

export function getNotifications(device: TestDevice) {
  return device.notifications.record.getState().scheduled;
}

export function getNotificationTitles(device: TestDevice) {
  return getNotifications(device).map(({ title }) => title);
}

/** Each app's uuid is its name. */
export function createFakeWithApps(...names: string[]) {
  const fake = createFakeCoolify();
  names.forEach((name) => fake.addApp({ name, uuid: name }));
  return fake;
}

/** Starts a deployment that ends before the next poll. */
export function runDeployment(
  fake: FakeCoolify,
  app: string,
  outcome: DeploymentOptions['outcome'],
  options: DeploymentOptions = {},
) {
  return fake.startDeployment(app, { outcome, durationMs: 5000, ...options });
}

/** Launches the services with `fake` saved as "Production", one second after its baseline. */
export async function watchServer(
  fake = createFakeWithApps('storefront'),
  device = createTestDevice([fake]),
) {
  const services = await launchServices(device);
  const serverId = await addServer(services, fake);
  await jest.advanceTimersByTimeAsync(1000);
  return { fake, device, services, serverId };
}
