import { MINUTE_MS, SECOND_MS } from '@/constants/time';
import { createFakeCoolify } from '@/dev/fake-coolify/fake-coolify';
import { installFakeClock } from '@/test/support/fake-clock';
import {
  addServer,
  createTestDevice,
  launchServices,
  type TestDevice,
} from '@/test/support/test-device';
import {
  createFakeWithApps,
  getNotificationTitles,
  pollAfter,
  runDeployment,
  watchServer,
} from '@/test/support/watch-server';

import { createBackgroundService } from './background.service';
import { createServices, type Services } from './create-services';

installFakeClock();

const TIME_LIMIT_MS = 25 * SECOND_MS;
const FAILURE_TITLE = 'storefront failed to deploy';

function waitForever() {
  return new Promise<never>(() => {});
}

/** Rejects unless the run has ended when the fake clock reaches the time limit. */
async function runWithinTimeLimit({ background }: Pick<Services, 'background'>) {
  const run = background.runBackgroundRefresh();
  const timeLimit = jest.advanceTimersByTimeAsync(TIME_LIMIT_MS);
  const hasEnded = await Promise.race([run.then(() => true), timeLimit.then(() => false)]);
  await timeLimit;
  if (!hasEnded) throw new Error(`runBackgroundRefresh exceeded ${TIME_LIMIT_MS} ms`);
}

/** The system starts a new process 15 minutes later, without screens. */
async function launchInBackground(device: TestDevice) {
  await jest.advanceTimersByTimeAsync(15 * MINUTE_MS);
  device.lifecycle.removeAllListeners();
  device.lifecycle.setInForeground(false);
  await runWithinTimeLimit(createServices(device.adapters));
}

describe('runBackgroundRefresh', () => {
  it('notifies once about a failure that happened while the app was closed', async () => {
    const { fake, device } = await watchServer();
    runDeployment(fake, 'storefront', 'failed');

    await launchInBackground(device);
    await launchInBackground(device);

    expect(getNotificationTitles(device)).toEqual([FAILURE_TITLE]);
  });

  it('stores the time of the check', async () => {
    const { device } = await watchServer();

    await launchInBackground(device);

    const { store } = await launchServices(device);
    expect(store.getState().device.lastBackgroundCheckAt).toMatch(/^2027-01-11T12:15:/);
  });

  it.each([
    ['polling is off', ({ preferences }: Services) => preferences.setPreference('pollSeconds', 0)],
    ['demo mode is on', ({ preferences }: Services) => preferences.setDemoMode(true)],
  ])('does nothing while %s', async (_, configure) => {
    const { fake, services } = await watchServer();
    configure(services);
    fake.clearRequests();

    await runWithinTimeLimit(services);

    expect(fake.requests).toEqual([]);
    expect(services.store.getState().device.lastBackgroundCheckAt).toBeNull();
  });

  it('tries again in the next run after a keychain error', async () => {
    const { fake, device } = await watchServer();
    runDeployment(fake, 'storefront', 'failed');
    const getSecret = jest.spyOn(device.adapters.secretStore, 'getSecret');
    getSecret.mockRejectedValue(new Error('User interaction is not allowed'));
    await launchInBackground(device);
    expect(getNotificationTitles(device)).toEqual([]);

    getSecret.mockRestore();
    await launchInBackground(device);

    expect(getNotificationTitles(device)).toEqual([FAILURE_TITLE]);
  });

  it('notifies for one server while the responses of another stall', async () => {
    const stalledFake = createFakeCoolify({ baseUrl: 'https://staging.example.com' });
    const fake = createFakeWithApps('storefront');
    const { device, services } = await watchServer(fake, createTestDevice([fake, stalledFake]));
    await addServer(services, stalledFake, { name: 'Staging' });
    stalledFake.setFault(() => ({ type: 'stalledBody' }));
    runDeployment(fake, 'storefront', 'failed');

    await launchInBackground(device);

    expect(getNotificationTitles(device)).toEqual([FAILURE_TITLE]);
  });

  it('delivers what a stalled foreground cycle has found so far', async () => {
    const { fake, device, services } = await watchServer(createFakeWithApps('storefront', 'docs'));
    runDeployment(fake, 'storefront', 'failed');
    await jest.advanceTimersByTimeAsync(30 * SECOND_MS);
    fake.setFault(({ path }) => (path.endsWith('/docs') ? { type: 'stalledBody' } : null));
    void pollAfter(services, 0);
    await jest.advanceTimersByTimeAsync(SECOND_MS);
    expect(getNotificationTitles(device)).toEqual([]);

    await runWithinTimeLimit(services);

    expect(getNotificationTitles(device)).toEqual([FAILURE_TITLE]);
  });

  it('waits for the system surfaces, but not beyond the time limit', async () => {
    const { services } = await watchServer();
    const persistence = { load: async () => {}, flush: async () => {} };
    const waitForSystemSurfaces = jest.fn(waitForever);
    const background = createBackgroundService({ ...services, persistence, waitForSystemSurfaces });

    await runWithinTimeLimit({ background });

    expect(waitForSystemSurfaces).toHaveBeenCalled();
  });

  it('ends in time when storage never answers', async () => {
    const { device } = await watchServer();
    jest.spyOn(device.adapters.keyValueStore, 'getAllKeys').mockImplementation(waitForever);

    await expect(launchInBackground(device)).resolves.toBeUndefined();
  });
});

describe('the background scheduler', () => {
  async function watchWithScheduler() {
    const setEnabled = jest.fn(async () => {});
    const fake = createFakeCoolify();
    const device = createTestDevice([fake], { backgroundScheduler: { setEnabled } });
    return { ...(await watchServer(fake, device)), setEnabled };
  }

  it('is enabled once the first server is saved', async () => {
    const { setEnabled } = await watchWithScheduler();

    expect(setEnabled.mock.calls).toEqual([[false], [true]]);
  });

  it('is disabled when polling is turned off', async () => {
    const { services, setEnabled } = await watchWithScheduler();

    services.preferences.setPreference('pollSeconds', 0);

    expect(setEnabled).toHaveBeenLastCalledWith(false);
  });

  it('is disabled when the last server is deleted', async () => {
    const { services, serverId, setEnabled } = await watchWithScheduler();

    await services.servers.deleteServer(serverId);

    expect(setEnabled).toHaveBeenLastCalledWith(false);
  });
});
