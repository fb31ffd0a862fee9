import { CONDITION_HOLD_MS } from '@/constants/polling';

import { installFakeClock } from '../support/fake-clock';
import {
  createFakeWithApps,
  getNotifications,
  getNotificationTitles,
  pollAfter,
  runDeployment,
  watchServer,
} from '../support/watch-server';

installFakeClock();

function createFakeWithEveryKind() {
  const fake = createFakeWithApps('storefront');
  fake.addService({ name: 'analytics' });
  fake.addDatabase({ name: 'orders', uuid: 'orders' });
  return fake;
}

describe.each(['storefront', 'analytics', 'orders'])('the resource %s', (name) => {
  it('is reported when it becomes unhealthy and when it recovers', async () => {
    const { fake, device, services } = await watchServer(createFakeWithEveryKind());

    fake.setStatus(name, 'running:unhealthy');
    await pollAfter(services);
    await pollAfter(services);
    fake.setStatus(name, 'running:healthy');
    await pollAfter(services);

    expect(getNotificationTitles(device)).toEqual([
      `${name} is unhealthy`,
      `${name} has recovered`,
    ]);
  });

  it('is reported in neutral words when it is stopped from elsewhere', async () => {
    const { fake, device, services } = await watchServer(createFakeWithEveryKind());

    fake.setStatus(name, 'exited');
    await pollAfter(services);

    expect(getNotificationTitles(device)).toEqual([`${name} has stopped`]);
  });
});

it('targets the resource and no deployment', async () => {
  const { fake, device, services, serverId } = await watchServer(createFakeWithEveryKind());

  fake.setStatus('orders', 'running:unhealthy');
  await pollAfter(services);

  expect(getNotifications(device)).toMatchObject([
    {
      channel: 'health',
      body: 'Production · Database',
      serverId,
      resourceUuid: 'orders',
      deploymentUuid: null,
    },
  ]);
});

it('reports a crash as a health change', async () => {
  const { fake, device, services } = await watchServer();

  fake.crashContainer('storefront');
  await pollAfter(services);

  expect(getNotifications(device)).toMatchObject([
    { channel: 'health', title: 'storefront crashed' },
  ]);
});

it('reports a stopped database that runs again', async () => {
  const fake = createFakeWithApps();
  fake.addDatabase({ name: 'orders', status: 'exited' });
  const { device, services } = await watchServer(fake);

  fake.setStatus('orders', 'running:healthy');
  await pollAfter(services);

  expect(getNotificationTitles(device)).toEqual(['orders is running again']);
});

it("ignores Coolify's false unhealthy status after a deployment", async () => {
  const { fake, device, services } = await watchServer();
  runDeployment(fake, 'storefront', 'finished');

  await pollAfter(services, 10_000);
  await pollAfter(services, CONDITION_HOLD_MS);

  expect(getNotificationTitles(device)).toEqual(['storefront deployed']);
});

describe('a host outage', () => {
  it('is one notification that names the host and targets the Overview', async () => {
    const { fake, device, services } = await watchServer(createFakeWithEveryKind());

    fake.setHostReachable('primary', false);
    await pollAfter(services);
    await pollAfter(services);

    expect(getNotifications(device)).toMatchObject([
      { title: 'Host primary is unreachable', resourceUuid: null, deploymentUuid: null },
    ]);
  });

  it('is followed by one notification when the host returns', async () => {
    const { fake, device, services } = await watchServer(createFakeWithEveryKind());
    fake.setHostReachable('primary', false);
    await pollAfter(services);

    fake.setHostReachable('primary', true);
    await pollAfter(services);
    await pollAfter(services, CONDITION_HOLD_MS);

    expect(getNotificationTitles(device)).toEqual([
      'Host primary is unreachable',
      'Host primary is reachable again',
    ]);
  });
});
