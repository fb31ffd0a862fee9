import { MAX_RESPONSE_BYTES } from '@/constants/limits';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/constants/time';

import {
  advanceUntilSettled,
  createFakeWithAppCount,
  listRowRequests,
  watchMonitor,
} from './watch-monitor';
import { installFakeClock } from '../support/fake-clock';
import { runDeployment } from '../support/watch-server';

installFakeClock();

function watchAppWithHistory(ageMs = HOUR_MS) {
  const fake = createFakeWithAppCount(1);
  fake.addEndedDeployment('app-0', { ageMs });
  return watchMonitor(fake);
}

it('reads no row while the count is unchanged', async () => {
  const watch = await watchAppWithHistory();
  await watch.pollRepeatedly(12);

  expect(listRowRequests(watch.fake)).toEqual([]);
});

it('reads one row at a time after a timeout', async () => {
  const watch = await watchAppWithHistory();
  runDeployment(watch.fake, 'app-0', 'failed');
  runDeployment(watch.fake, 'app-0', 'failed');
  watch.fake.setFault(({ query }) => (Number(query.take) > 1 ? { type: 'timeout' } : null));
  await advanceUntilSettled(watch.poll());

  expect(watch.getIncidentStates()).toEqual(['open', 'open']);
});

it('reads past a row that is over the size limit', async () => {
  const watch = await watchAppWithHistory();
  const { uuid } = runDeployment(watch.fake, 'app-0', 'failed');
  runDeployment(watch.fake, 'app-0', 'cancelled');
  const headers = { 'Content-Length': `${MAX_RESPONSE_BYTES + 1}` };
  watch.fake.setFault(({ query }) =>
    query.skip === '0' ? { type: 'response', status: 200, body: {}, headers } : null,
  );
  await watch.poll();

  expect(watch.getMonitor().incidents).toMatchObject([{ id: uuid }]);
});

it('finishes a backlog that needs more requests than the rate limit allows', async () => {
  const watch = await watchAppWithHistory();
  watch.fake.configure({ rateLimit: 50 });
  for (let index = 0; index < 120; index += 1) {
    runDeployment(watch.fake, 'app-0', 'failed', { logEntries: [] });
  }
  await watch.pollRepeatedly(5, MINUTE_MS);

  expect(watch.getMonitor().incidents).toHaveLength(120);
  expect(watch.fake.requests.filter(({ status }) => status === 429)).toEqual([]);
});

it('sees a deployment that is added while the history is being paged', async () => {
  const watch = await watchAppWithHistory();
  for (let index = 0; index < 6; index += 1) runDeployment(watch.fake, 'app-0', 'cancelled');
  watch.fake.setFault(({ query }) => {
    if (query.skip === '5') runDeployment(watch.fake, 'app-0', 'failed', { durationMs: 0 });
    return null;
  });
  await watch.pollRepeatedly(2);

  expect(watch.getIncidentStates()).toEqual(['open']);
});

it('skips no deployment that is added while the first read is interrupted', async () => {
  const fake = createFakeWithAppCount(1);
  for (let index = 0; index < 3; index += 1) {
    fake.addEndedDeployment('app-0', { ageMs: HOUR_MS, outcome: 'cancelled' });
  }
  fake.setFault(({ query }) => (query.skip === '2' ? { type: 'badGateway' } : null));
  const watch = await watchMonitor(fake);
  watch.fake.setFault(null);
  for (let index = 0; index < 12; index += 1) runDeployment(watch.fake, 'app-0', 'failed');
  await watch.pollRepeatedly(2);

  expect(watch.getMonitor().incidents).toHaveLength(12);
});

it('reads no row below a running deployment that it has already seen', async () => {
  const watch = await watchAppWithHistory();
  watch.fake.startDeployment('app-0');
  await watch.poll();
  watch.fake.clearRequests();
  runDeployment(watch.fake, 'app-0', 'failed', { pullRequestId: 7 });
  await watch.poll();

  expect(listRowRequests(watch.fake)).toMatchObject([{ query: { skip: '0', take: '2' } }]);
});

describe('the cleanup at midnight', () => {
  it.each([
    ['while the app was closed', 11 * HOUR_MS, 2 * HOUR_MS],
    ['a few minutes late', 12 * HOUR_MS + 5 * MINUTE_MS, 11 * MINUTE_MS],
  ])('hides no deployment when it runs %s', async (_, firstWaitMs, secondWaitMs) => {
    const watch = await watchAppWithHistory(61 * DAY_MS);
    await watch.poll(firstWaitMs);
    runDeployment(watch.fake, 'app-0', 'failed');
    watch.fake.pruneHistory();
    await watch.poll(secondWaitMs);

    expect(watch.getIncidentStates()).toEqual(['open']);
  });

  it('hides no deployment when it runs while a read is interrupted', async () => {
    const watch = await watchAppWithHistory(61 * DAY_MS);
    for (let index = 0; index < 5; index += 1) runDeployment(watch.fake, 'app-0', 'cancelled');
    watch.fake.setFault(({ query }) => (query.skip === '5' ? { type: 'badGateway' } : null));
    await watch.poll();
    watch.fake.setFault(null);
    runDeployment(watch.fake, 'app-0', 'failed');
    watch.fake.pruneHistory();
    await watch.poll(DAY_MS);
    await watch.poll();

    expect(watch.getIncidentStates()).toEqual(['open']);
  });

  it('costs two rows per app', async () => {
    const watch = await watchAppWithHistory();
    await watch.poll(12 * HOUR_MS - 5 * MINUTE_MS);
    await watch.pollRepeatedly(30, MINUTE_MS);

    expect(listRowRequests(watch.fake).map(({ query }) => query.take)).toEqual(['1', '1']);
  });

  it('leaves the live commit when it empties the history', async () => {
    const watch = await watchAppWithHistory(61 * DAY_MS);
    const { liveDeployment } = watch.getResource();
    watch.fake.pruneHistory();
    await watch.poll();

    expect(watch.getResource().liveDeployment).toEqual(liveDeployment);
  });
});

describe("after Coolify's database is restored from a backup", () => {
  /** Reports three deployments with high ids, and then removes them as a restore does. */
  async function watchRestoredServer(outcome: string) {
    const watch = await watchAppWithHistory();
    const lostDeployments = [101, 102, 103].map((id) => {
      const deployment = runDeployment(watch.fake, 'app-0', outcome);
      watch.fake.overrideFields(deployment, { id });
      return deployment;
    });
    await watch.poll();
    lostDeployments.forEach(watch.fake.removeDeployment);
    return watch;
  }

  it('a failure with a reused id opens an incident', async () => {
    const watch = await watchRestoredServer('finished');
    const { uuid } = runDeployment(watch.fake, 'app-0', 'failed');
    await watch.poll();

    expect(watch.getMonitor().incidents).toMatchObject([{ id: uuid, state: 'open' }]);
  });

  it('a success with a reused id resolves the earlier incidents', async () => {
    const watch = await watchRestoredServer('failed');
    runDeployment(watch.fake, 'app-0', 'finished');
    await watch.poll();

    expect(watch.getIncidentStates()).toEqual(['resolved', 'resolved', 'resolved']);
  });

  it('a success with a reused id becomes the live commit', async () => {
    const watch = await watchRestoredServer('finished');
    runDeployment(watch.fake, 'app-0', 'finished', { commit: 'restored' });
    await watch.poll();

    expect(watch.getResource().liveDeployment.commit).toBe('restored');
  });

  it('the remaining history is not notified again', async () => {
    const watch = await watchRestoredServer('cancelled');
    await watch.pollRepeatedly(2);

    expect(watch.getTitles()).toEqual([]);
  });
});
