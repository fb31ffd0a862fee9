import { SECOND_MS } from '@/constants/time';
import { listHistoryByName } from '@/test/support/client-queries';

import { createFakeServerClient, type FakeServerClient } from './fake-server-client';

let client: FakeServerClient;

beforeEach(() => {
  jest.useFakeTimers();
  client = createFakeServerClient();
});
afterEach(() => jest.useRealTimers());

it('returns the demo data by default', async () => {
  expect(await listHistoryByName(client, 'billing-api')).toHaveLength(20);
});

it('rejects the token when unauthorized', async () => {
  client.setScenario('unauthorized');

  await expect(client.getVersion()).rejects.toMatchObject({ kind: 'tokenRejected' });
});

it('times out after 10 s', async () => {
  const handleError = jest.fn();
  client.setScenario('timeout');
  client.listHosts().catch(handleError);

  await jest.advanceTimersByTimeAsync(10 * SECOND_MS - 1);
  expect(handleError).not.toHaveBeenCalled();

  await jest.advanceTimersByTimeAsync(1);
  expect(handleError).toHaveBeenCalledWith(expect.objectContaining({ kind: 'timeout' }));
});

it('reveals one log entry per read of a slow stream', async () => {
  const [running] = await listHistoryByName(client, 'storefront');
  client.setScenario('slowStream');

  const reads = [1, 2].map(() => client.getDeployment(running?.uuid ?? ''));
  await jest.advanceTimersByTimeAsync(3 * SECOND_MS);

  expect((await Promise.all(reads)).map(({ log }) => log?.parseEntries().length)).toEqual([1, 2]);
});
