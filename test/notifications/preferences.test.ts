import { DEMO_PRODUCTION_SERVER } from '@/constants/demo';
import { MINUTE_MS } from '@/constants/time';

import { installFakeClock } from '../support/fake-clock';
import { createTestDevice, launchServices } from '../support/test-device';
import {
  createFakeWithApps,
  getNotifications,
  getNotificationTitles,
  pollAfter,
  runDeployment,
  watchServer,
} from '../support/watch-server';

installFakeClock();

async function watchOneEventPerChannel() {
  const watched = await watchServer(createFakeWithApps('docs', 'storefront', 'worker'));
  runDeployment(watched.fake, 'docs', 'finished');
  runDeployment(watched.fake, 'storefront', 'failed');
  watched.fake.crashContainer('worker');
  return watched;
}

it.each([
  ['notifyFinished', ['failed', 'health']],
  ['notifyFailed', ['finished', 'health']],
  ['notifyHealth', ['failed', 'finished']],
] as const)('with %s off, sends only %j', async (name, expectedChannels) => {
  const { device, services } = await watchOneEventPerChannel();
  services.preferences.setPreference(name, false);

  await pollAfter(services);

  const channels = getNotifications(device).map(({ channel }) => channel);
  expect(channels.sort()).toEqual(expectedChannels);
});

it('does not send a suppressed event once its toggle is on again', async () => {
  const { fake, device, services } = await watchServer();
  services.preferences.setPreference('notifyFailed', false);
  runDeployment(fake, 'storefront', 'failed');
  await pollAfter(services);

  services.preferences.setPreference('notifyFailed', true);
  await pollAfter(services);

  expect(getNotifications(device)).toEqual([]);
});

it('sends neither deployments nor health changes of muted resources', async () => {
  const { device, services, serverId } = await watchOneEventPerChannel();
  services.preferences.setMuted({ serverId, resourceUuid: 'storefront' }, true);
  services.preferences.setMuted({ serverId, resourceUuid: 'worker' }, true);

  await pollAfter(services);

  expect(getNotificationTitles(device)).toEqual(['docs deployed']);
});

describe('a refused token', () => {
  it('is reported once, with the reason', async () => {
    const { fake, device, services } = await watchServer();
    fake.revokeToken(fake.token);

    await pollAfter(services);
    await pollAfter(services);

    expect(getNotifications(device)).toMatchObject([
      {
        title: 'Pierlight has stopped watching Production',
        body: expect.stringMatching(/^Token rejected\. /),
      },
    ]);
  });

  it.each([
    [true, 1],
    [false, 0],
  ])('with the last toggle set to %s, sends %i', async (isEnabled, expectedCount) => {
    const { fake, device, services } = await watchServer();
    services.preferences.setPreference('notifyFailed', false);
    services.preferences.setPreference('notifyHealth', false);
    services.preferences.setPreference('notifyFinished', isEnabled);
    fake.revokeToken(fake.token);

    await pollAfter(services);

    expect(getNotifications(device)).toHaveLength(expectedCount);
  });
});

describe('demo mode', () => {
  /** The demo starts with a running deployment, which ends within five minutes. */
  async function watchDemo(isInForeground: boolean) {
    const device = createTestDevice();
    const services = await launchServices(device);
    services.preferences.setDemoMode(true);
    await services.polling.pollAllServers();
    device.lifecycle.setInForeground(isInForeground);
    await pollAfter(services, 5 * MINUTE_MS);
    return device;
  }

  it('labels its notifications', async () => {
    const device = await watchDemo(true);

    expect(getNotifications(device)).toContainEqual(
      expect.objectContaining({
        serverId: DEMO_PRODUCTION_SERVER.id,
        body: expect.stringMatching(/^Demo · Production/),
      }),
    );
  });

  it('sends nothing in the background', async () => {
    expect(getNotifications(await watchDemo(false))).toEqual([]);
  });
});
