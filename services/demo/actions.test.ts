import { DEMO_PRODUCTION_SERVER } from '@/constants/demo';
import { MINUTE_MS, SECOND_MS } from '@/constants/time';
import { getResourceByName, listHistoryByName } from '@/test/support/client-queries';
import type { ActionReceipt, ServerClient } from '@/types/server-client';

import { createDemoClient } from './demo-client';

let client: ServerClient;

beforeEach(() => {
  jest.useFakeTimers();
  client = createDemoClient(DEMO_PRODUCTION_SERVER.id);
});
afterEach(() => jest.useRealTimers());

async function redeployApp(name: string): Promise<ActionReceipt> {
  return client.redeploy((await getResourceByName(client, name)).uuid, { skipBuildCache: false });
}

async function getContainerState(name: string): Promise<string> {
  return (await getResourceByName(client, name)).containerState;
}

it('queues, runs and finishes a redeploy of the failed app', async () => {
  const { deploymentUuid } = await redeployApp('billing-api');

  const statuses = [];
  for (const elapsedMs of [0, 5 * SECOND_MS, 2 * MINUTE_MS]) {
    jest.advanceTimersByTime(elapsedMs);
    statuses.push((await client.getDeployment(deploymentUuid ?? '')).deployment.status);
  }

  expect(statuses).toEqual(['queued', 'in_progress', 'finished']);
});

it('answers a second redeploy with the queued one', async () => {
  const { deploymentUuid } = await redeployApp('docs');

  expect(await redeployApp('docs')).toEqual({ deploymentUuid, isAlreadyQueued: true });
});

it('keeps a redeploy queued behind a running deployment', async () => {
  await redeployApp('storefront');

  jest.advanceTimersByTime(MINUTE_MS);

  const [newest, previous] = await listHistoryByName(client, 'storefront');
  expect([newest?.status, previous?.status]).toEqual(['queued', 'in_progress']);
});

it('rolls back to an earlier commit', async () => {
  const target = (await listHistoryByName(client, 'billing-api'))[2];

  await client.rollBack(target?.appUuid ?? '', target?.commit ?? '');
  jest.advanceTimersByTime(MINUTE_MS);

  expect((await listHistoryByName(client, 'billing-api'))[0]).toMatchObject({
    kind: 'rollback',
    status: 'finished',
    commit: target?.commit,
    message: 'Upgrade payment client',
  });
});

it('restarts the live commit, not the one that failed', async () => {
  await client.restart(await getResourceByName(client, 'billing-api'));

  jest.advanceTimersByTime(MINUTE_MS);

  const [newest] = await listHistoryByName(client, 'billing-api');
  expect(newest).toMatchObject({ kind: 'restart', commit: expect.stringMatching(/^9f2c41a/) });
});

it('makes the unhealthy app healthy with a restart', async () => {
  await client.restart(await getResourceByName(client, 'image-worker'));

  jest.advanceTimersByTime(MINUTE_MS);

  expect((await getResourceByName(client, 'image-worker')).health).toBe('healthy');
});

it('stops an app after a few seconds', async () => {
  await client.stop(await getResourceByName(client, 'docs'));
  expect(await getContainerState('docs')).toBe('running');

  jest.advanceTimersByTime(5 * SECOND_MS);

  expect(await getContainerState('docs')).toBe('exited');
});

it('starts a stopped app with a deployment', async () => {
  await client.start(await getResourceByName(client, 'legacy-importer'));

  jest.advanceTimersByTime(2 * MINUTE_MS);

  expect(await getContainerState('legacy-importer')).toBe('running');
});

it('leaves an app stopped when its start is cancelled', async () => {
  const receipt = await client.start(await getResourceByName(client, 'legacy-importer'));

  await client.cancelDeployment(receipt.deploymentUuid ?? '');
  jest.advanceTimersByTime(2 * MINUTE_MS);

  expect(await getContainerState('legacy-importer')).toBe('exited');
});

it('refuses to cancel a deployment that has ended', async () => {
  const [newest] = await listHistoryByName(client, 'docs');

  await expect(client.cancelDeployment(newest?.uuid ?? '')).rejects.toMatchObject({
    kind: 'rejected',
  });
});

it('restarts a database without a deployment', async () => {
  const receipt = await client.restart(await getResourceByName(client, 'shop-postgres'));
  expect([receipt.deploymentUuid, await getContainerState('shop-postgres')]).toEqual([
    null,
    'starting',
  ]);

  jest.advanceTimersByTime(10 * SECOND_MS);

  expect(await getContainerState('shop-postgres')).toBe('running');
});
