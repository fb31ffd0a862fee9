import { MAX_RESPONSE_BYTES } from '@/constants/limits';
import type { Fault } from '@/dev/fake-coolify/faults';
import { FAKE_VERSIONS } from '@/dev/fake-coolify/versions';
import { installFakeClock } from '@/test/support/fake-clock';
import { createHistoryFake, getRowRequests, launchHistory } from '@/test/support/watch-history';
import { pollAfter } from '@/test/support/watch-server';

installFakeClock();

const TOO_LARGE: Fault = {
  type: 'response',
  status: 200,
  body: {},
  headers: { 'content-length': String(MAX_RESPONSE_BYTES + 1) },
};

it.each(FAKE_VERSIONS)('loads the last 20 rows in pages of 5 from Coolify %s', async (version) => {
  const fake = createHistoryFake(23);
  fake.configure({ version });
  const { openHistory, getUuids } = await launchHistory(fake);

  await openHistory();

  expect(getRowRequests(fake)).toEqual(['0+5', '5+5', '10+5', '15+5']);
  expect(getUuids()).toEqual(Array.from({ length: 20 }, (_, index) => `run-${23 - index}`));
});

it('has the first page while the second is under way', async () => {
  const { fake, openHistory, getUuids } = await launchHistory(createHistoryFake(8));
  fake.setFault(({ query }) => (query.skip === '5' ? { type: 'delay', durationMs: 5000 } : null));

  await openHistory();

  expect(getUuids()).toHaveLength(5);
});

it('loses no row when a deployment starts between two pages', async () => {
  const { fake, services, openHistory, getUuids } = await launchHistory(createHistoryFake(7));
  fake.setFault(({ query }) => (query.skip === '0' ? { type: 'delay', durationMs: 1000 } : null));
  await openHistory();
  fake.setFault(null);

  fake.startDeployment('api');
  await pollAfter(services, 1000);
  await jest.advanceTimersByTimeAsync(0);

  expect(getUuids()).toHaveLength(8);
});

it('reads one row at a time after a timeout', async () => {
  const { fake, openHistory, getUuids } = await launchHistory(createHistoryFake(3));
  fake.setFault(({ query }) => (Number(query.take) > 1 ? { type: 'timeout' } : null));

  await openHistory();
  await jest.advanceTimersByTimeAsync(10_000);

  expect(getRowRequests(fake)).toEqual(['0+3', '0+1', '1+1', '2+1']);
  expect(getUuids()).toHaveLength(3);
});

it('skips a row over the size limit and counts it', async () => {
  const { fake, openHistory, getHistory, getUuids } = await launchHistory(createHistoryFake(3));
  fake.setFault(({ query }) => (Number(query.take) > 1 || query.skip === '1' ? TOO_LARGE : null));

  await openHistory();

  expect(getUuids()).toEqual(['run-3', 'run-1']);
  expect(getHistory()).toMatchObject({ oversizedCount: 1, problem: null });
});

it('keeps the loaded rows when a page fails', async () => {
  const { fake, openHistory, getHistory, getUuids } = await launchHistory(createHistoryFake(8));
  fake.setFault(({ query }) => (query.skip === '5' ? { type: 'badGateway' } : null));

  await openHistory();

  expect(getUuids()).toHaveLength(5);
  expect(getHistory().problem).toMatchObject({ kind: 'serverFailure' });
});

it('continues at the failed page on a retry', async () => {
  const { fake, services, reference, openHistory, getHistory } = await launchHistory(
    createHistoryFake(8),
  );
  fake.setFault(({ query }) => (query.skip === '5' ? { type: 'badGateway' } : null));
  await openHistory();
  fake.setFault(null);
  fake.clearRequests();

  await services.history.refreshHistory(reference);

  expect(getRowRequests(fake)).toEqual(['5+3']);
  expect(getHistory().problem).toBeNull();
});

it('requests no further page once the screen has closed', async () => {
  const { fake, openHistory } = await launchHistory(createHistoryFake(20));
  fake.setFault(({ query }) => (query.skip === '0' ? { type: 'delay', durationMs: 1000 } : null));
  const closeHistory = await openHistory();

  closeHistory();
  await jest.advanceTimersByTimeAsync(5000);

  expect(getRowRequests(fake)).toEqual(['0+5']);
});

it('sends no request while the token is refused', async () => {
  const { fake, services, openHistory, getHistory } = await launchHistory(createHistoryFake(2));
  fake.revokeToken();
  await services.polling.pollAllServers();
  fake.clearRequests();

  await openHistory();

  expect(fake.requests).toEqual([]);
  expect(getHistory().problem).toEqual({ kind: 'tokenRejected' });
});
