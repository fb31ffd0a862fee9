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

/** Apps named app-1, app-2 and so on. */
async function watchApps(appCount: number) {
  const names = Array.from({ length: appCount }, (_, index) => `app-${index + 1}`);
  return { ...(await watchServer(createFakeWithApps(...names))), names };
}

it('sends five events individually', async () => {
  const { fake, device, services, names } = await watchApps(5);
  names.forEach((name) => runDeployment(fake, name, 'finished'));

  await pollAfter(services);

  expect(getNotifications(device)).toHaveLength(5);
});

it('sends six events as a summary that targets the Overview', async () => {
  const { fake, device, services, names } = await watchApps(6);
  names.forEach((name) => runDeployment(fake, name, 'finished'));

  await pollAfter(services);

  expect(getNotifications(device)).toMatchObject([
    {
      channel: 'finished',
      title: '6 deploys finished',
      body: expect.stringMatching(/^Production( · app-\d deployed){4} · 2 more$/),
      resourceUuid: null,
      deploymentUuid: null,
    },
  ]);
});

it('does not count muted events towards a burst', async () => {
  const { fake, device, services, serverId, names } = await watchApps(6);
  services.preferences.setMuted({ serverId, resourceUuid: 'app-1' }, true);
  names.forEach((name) => runDeployment(fake, name, 'finished'));

  await pollAfter(services);

  expect(getNotifications(device)).toHaveLength(5);
});

it('keeps the failure of a burst individual, and schedules it last', async () => {
  const { fake, device, services, names } = await watchApps(6);
  runDeployment(fake, 'app-1', 'failed', { uuid: 'd1' });
  names.slice(1).forEach((name) => runDeployment(fake, name, 'finished'));

  await pollAfter(services);

  expect(getNotifications(device)).toMatchObject([
    { title: '5 deploys finished' },
    { title: 'app-1 failed to deploy', deploymentUuid: 'd1' },
  ]);
});

it('summarises the failures beyond ten', async () => {
  const { fake, device, services, names } = await watchApps(13);
  names.forEach((name) => runDeployment(fake, name, 'failed'));

  await pollAfter(services);

  const [summary, ...failures] = getNotificationTitles(device);
  expect(summary).toBe('3 more deploys failed');
  expect(failures).toEqual(Array(10).fill(expect.stringMatching(/failed to deploy$/)));
});

it('sends the only event of a channel as itself', async () => {
  const { fake, device, services, names } = await watchApps(6);
  fake.crashContainer('app-1');
  names.slice(1).forEach((name) => runDeployment(fake, name, 'finished'));

  await pollAfter(services);

  expect(getNotificationTitles(device)).toEqual(['5 deploys finished', 'app-1 crashed']);
});

it('lists a crash first in a summary of health changes', async () => {
  const { fake, device, services, names } = await watchApps(6);
  names.slice(0, 5).forEach((name) => fake.setStatus(name, 'exited'));
  fake.crashContainer('app-6');

  await pollAfter(services);

  expect(getNotifications(device)).toMatchObject([
    { title: '6 health changes', body: expect.stringMatching(/^Production · app-6 crashed · /) },
  ]);
});

it('keeps a host outage out of the summary', async () => {
  const { fake, device, services, names } = await watchApps(6);
  fake.addDatabase({ name: 'orders', hostName: 'storage' });
  await pollAfter(services, 5 * 60_000);
  names.forEach((name) => fake.setStatus(name, 'running:unhealthy'));
  fake.setHostReachable('storage', false);

  await pollAfter(services);

  expect(getNotificationTitles(device)).toEqual([
    '6 health changes',
    'Host storage is unreachable',
  ]);
});
