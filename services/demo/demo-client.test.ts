import { DEMO_PRODUCTION_SERVER, DEMO_STAGING_SERVER } from '@/constants/demo';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@/constants/time';
import {
  getResourceByName,
  listAllResources,
  listHistoryByName,
} from '@/test/support/client-queries';
import { deploymentSchema } from '@/types/deployment';
import { resourceRecordSchema } from '@/types/resource';
import type { ServerClient } from '@/types/server-client';

import { createDemoClient } from './demo-client';

let client: ServerClient;

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-01-10T09:41:00Z') });
  client = createDemoClient(DEMO_PRODUCTION_SERVER.id);
});
afterEach(() => jest.useRealTimers());

async function pollForHours(hourCount: number): Promise<void> {
  for (let minute = 0; minute < hourCount * 60; minute += 1) {
    jest.advanceTimersByTime(MINUTE_MS);
    await client.listActiveDeployments();
  }
}

it('has twelve resources that fit the stored format', async () => {
  const resources = await listAllResources(client);

  expect(resourceRecordSchema.shape.details.array().parse(resources)).toHaveLength(12);
});

it('places every resource in an environment of Shop or Website', async () => {
  const projects = await client.listProjects();
  const environments = (await Promise.all(projects.map(client.listEnvironments))).flat();

  const projectNames = (await listAllResources(client)).map(
    ({ environmentId }) => environments.find(({ id }) => id === environmentId)?.projectName,
  );

  expect(new Set(projectNames)).toEqual(new Set(['Shop', 'Website']));
});

it('starts with storefront deploying', async () => {
  const { uuid } = await getResourceByName(client, 'storefront');

  expect(await client.listActiveDeployments()).toMatchObject([
    { deployment: { appUuid: uuid, status: 'in_progress' } },
  ]);
});

it('starts with a deploy of billing-api that failed four minutes ago', async () => {
  const [newest] = await listHistoryByName(client, 'billing-api');

  expect(newest).toMatchObject({ status: 'failed', finishedAt: '2027-01-10T09:37:00.000Z' });
});

it('starts with image-worker as the only unhealthy resource', async () => {
  const resources = await listAllResources(client);

  expect(resources.filter(({ health }) => health === 'unhealthy')).toMatchObject([
    { name: 'image-worker' },
  ]);
});

it('has a history of 20 valid rows with every kind of row', async () => {
  const history = deploymentSchema.array().parse(await listHistoryByName(client, 'storefront'));

  expect(history).toHaveLength(20);
  expect(history).toEqual(
    expect.arrayContaining(
      [
        { kind: 'restart' },
        { kind: 'rollback' },
        { status: 'cancelled' },
        { status: 'failed' },
        { pullRequestId: 128 },
      ].map((fields) => expect.objectContaining(fields)),
    ),
  );
});

it('gives newer deployments higher ids across apps', async () => {
  const deployments = [
    ...(await listHistoryByName(client, 'docs')),
    ...(await listHistoryByName(client, 'admin')),
  ].sort((first, second) => first.id - second.id);

  const startTimes = deployments.map(({ startedAt }) => startedAt);

  expect(startTimes).toEqual([...startTimes].sort());
});

it('keeps its uuids between launches', async () => {
  const [newest] = await listHistoryByName(client, 'billing-api');
  jest.advanceTimersByTime(HOUR_MS);

  const relaunchedClient = createDemoClient(DEMO_PRODUCTION_SERVER.id);

  expect((await listHistoryByName(relaunchedClient, 'billing-api'))[0]?.uuid).toBe(newest?.uuid);
});

it('shows a running deploy to a user who returns', async () => {
  jest.advanceTimersByTime(5 * HOUR_MS);

  expect(await client.listActiveDeployments()).toHaveLength(1);
});

it('keeps counting deployments after it drops the oldest rows', async () => {
  const { uuid } = await getResourceByName(client, 'docs');

  await pollForHours(24);

  expect(await client.countDeployments(uuid)).toBe(80);
  expect(await listHistoryByName(client, 'docs')).toHaveLength(40);
});

it('keeps Staging quiet', async () => {
  client = createDemoClient(DEMO_STAGING_SERVER.id);
  await pollForHours(1);

  for (const { name, health } of await client.listResources('application')) {
    const history = await listHistoryByName(client, name);
    expect([health, history[0]?.status, history.length]).toEqual(['healthy', 'finished', 20]);
  }
});

it('continues a runtime log where the previous read ended', async () => {
  const { uuid } = await getResourceByName(client, 'docs');
  const earlierLines = (await client.getRuntimeLog(uuid, 10))?.split('\n');

  jest.advanceTimersByTime(6 * SECOND_MS);

  const lines = (await client.getRuntimeLog(uuid, 10))?.split('\n');
  expect(lines).toHaveLength(10);
  expect(lines?.slice(0, 8)).toEqual(earlierLines?.slice(2));
});

it('has no runtime log for a stopped app', async () => {
  const { uuid } = await getResourceByName(client, 'legacy-importer');

  expect(await client.getRuntimeLog(uuid, 10)).toBeNull();
});

it('rejects an unknown deployment as not found', async () => {
  await expect(client.getDeployment('unknown')).rejects.toMatchObject({ kind: 'notFound' });
});
