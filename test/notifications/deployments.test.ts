import { createFakeCoolify } from '@/dev/fake-coolify/fake-coolify';

import { installFakeClock } from '../support/fake-clock';
import { addServer, createTestDevice, launchServices } from '../support/test-device';
import {
  createFakeWithApps,
  getNotifications,
  getNotificationTitles,
  pollAfter,
  runDeployment,
  watchServer,
} from '../support/watch-server';

installFakeClock();

it('names the app, the server and the commit of a failure, and targets its log', async () => {
  const { fake, device, services, serverId } = await watchServer();
  runDeployment(fake, 'storefront', 'failed', { uuid: 'd1', message: 'Add VAT ID' });

  await pollAfter(services);

  expect(getNotifications(device)).toEqual([
    {
      id: `${serverId}/deployment.d1`,
      channel: 'failed',
      title: 'storefront failed to deploy',
      body: 'Production · Add VAT ID',
      serverId,
      resourceUuid: 'storefront',
      deploymentUuid: 'd1',
    },
  ]);
});

it.each([
  ['finished', { kind: 'deploy' }, 'storefront deployed'],
  ['finished', { kind: 'restart' }, 'storefront restarted'],
  ['finished', { kind: 'rollback' }, 'storefront rolled back'],
  ['failed', { kind: 'restart' }, 'storefront failed to restart'],
  ['failed', { kind: 'rollback' }, 'storefront failed to roll back'],
  ['failed', { pullRequestId: 42 }, 'Preview #42 of storefront failed to deploy'],
])('words a %s deployment with %j as "%s"', async (outcome, options, expectedTitle) => {
  const { fake, device, services } = await watchServer();
  runDeployment(fake, 'storefront', outcome, options);

  await pollAfter(services);

  expect(getNotificationTitles(device)).toEqual([expectedTitle]);
});

it('notifies once across later polls and a relaunch', async () => {
  const { fake, device, services } = await watchServer();
  runDeployment(fake, 'storefront', 'finished');

  await pollAfter(services);
  await pollAfter(services);
  await pollAfter(await launchServices(device));

  expect(getNotificationTitles(device)).toEqual(['storefront deployed']);
});

it('says that a failure is fixed when a later deployment has finished', async () => {
  const { fake, device, services } = await watchServer();
  runDeployment(fake, 'storefront', 'failed', { message: 'Add VAT ID' });
  runDeployment(fake, 'storefront', 'finished', { queuedMs: 5000 });

  await pollAfter(services);

  expect(getNotifications(device)).toMatchObject([
    { title: 'storefront failed to deploy', body: 'Production · Since fixed · Add VAT ID' },
    { title: 'storefront deployed' },
  ]);
});

it('sends nothing for a cancelled deployment', async () => {
  const { fake, device, services } = await watchServer();
  runDeployment(fake, 'storefront', 'cancelled');

  await pollAfter(services);

  expect(getNotifications(device)).toEqual([]);
});

it('sends nothing for the history and the problems of a server that was just added', async () => {
  const fake = createFakeWithApps('storefront');
  fake.addEndedDeployment('storefront', { outcome: 'failed', ageMs: 60_000 });
  fake.addDatabase({ name: 'orders', status: 'running:unhealthy' });
  const { device, services } = await watchServer(fake);

  await pollAfter(services);

  expect(getNotifications(device)).toEqual([]);
});

it('tells two apps of the same name apart by project and environment', async () => {
  const fake = createFakeWithApps('api');
  fake.addApp({ name: 'api', uuid: 'other', projectName: 'Blog', environmentName: 'staging' });
  const { device, services } = await watchServer(fake);
  runDeployment(fake, 'other', 'failed');

  await pollAfter(services);

  expect(getNotificationTitles(device)).toEqual(['api (Blog / staging) failed to deploy']);
});

it("writes in the app's language", async () => {
  const { fake, device, services } = await watchServer();
  services.preferences.setPreference('language', 'de');
  runDeployment(fake, 'storefront', 'failed');

  await pollAfter(services);

  expect(getNotificationTitles(device)).toEqual(['storefront: Deployment fehlgeschlagen']);
});

it('notifies for every server, with distinct ids for the same deployment uuid', async () => {
  const production = createFakeWithApps('storefront');
  const staging = createFakeCoolify({ baseUrl: 'https://staging.example.com' });
  staging.addApp({ name: 'storefront' });
  const { device, services } = await watchServer(
    production,
    createTestDevice([production, staging]),
  );
  await addServer(services, staging, { name: 'Staging' });
  runDeployment(production, 'storefront', 'failed', { uuid: 'd1' });
  runDeployment(staging, 'storefront', 'failed', { uuid: 'd1' });

  await pollAfter(services);

  expect(new Set(getNotifications(device).map(({ id }) => id)).size).toBe(2);
});
