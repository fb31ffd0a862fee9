import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/constants/time';

import { createFakeWithAppCount, listRowRequests, watchMonitor } from './watch-monitor';
import { installFakeClock } from '../support/fake-clock';
import { runDeployment, watchServer } from '../support/watch-server';

installFakeClock();

/** `history` is oldest first, and its deployments ended an hour apart unless they say otherwise. */
function createFakeWithHistory(history: object[]) {
  const fake = createFakeWithAppCount(1);
  history.forEach((options, index) =>
    fake.addEndedDeployment('app-0', { ageMs: (history.length - index) * HOUR_MS, ...options }),
  );
  return fake;
}

const FAILED = { outcome: 'failed' };
const FAILED_PREVIEW = { outcome: 'failed', pullRequestId: 7 };

describe('the baseline of a new server', () => {
  it('sends no notification', async () => {
    const watch = await watchMonitor(createFakeWithHistory([{}, FAILED]));
    await watch.poll();

    expect(watch.getTitles()).toEqual([]);
  });

  it.each([
    ['the newest production deployment failed', [{}, FAILED], ['open']],
    ['two deployments failed in a row', [FAILED, FAILED], ['open']],
    ['a preview followed the failure', [FAILED, { pullRequestId: 7 }], ['open']],
    ['a success followed the failure', [FAILED, {}], []],
    ['only a preview failed', [{}, FAILED_PREVIEW], []],
    ['the failure is over a day old', [{ ...FAILED, ageMs: DAY_MS + MINUTE_MS }], []],
  ])('has the expected incidents when %s', async (_, history, expectedStates) => {
    const watch = await watchMonitor(createFakeWithHistory(history));

    expect(watch.getIncidentStates()).toEqual(expectedStates);
  });

  it('notifies the outcome of a deployment that was already running', async () => {
    const fake = createFakeWithAppCount(1);
    fake.startDeployment('app-0', { ageMs: MINUTE_MS, durationMs: 70_000, outcome: 'failed' });
    const watch = await watchMonitor(fake);
    await watch.poll();

    expect(watch.getTitles()).toEqual(['app-0 failed to deploy']);
  });

  it("notifies a failure that ends before its app's first turn", async () => {
    const watch = await watchMonitor(createFakeWithAppCount(81));
    runDeployment(watch.fake, 'app-80', 'failed');
    await watch.poll(MINUTE_MS);

    expect(watch.getTitles()).toEqual(['app-80 failed to deploy']);
  });
});

describe('the live commit', () => {
  it('is that of the newest finished production deployment', async () => {
    const history = [{ commit: 'old' }, { commit: 'live' }, { pullRequestId: 7 }, FAILED];
    const watch = await watchMonitor(createFakeWithHistory(history));

    expect(watch.getResource().liveDeployment.commit).toBe('live');
  });

  it('is looked for in five rows', async () => {
    const { fake } = await watchServer(createFakeWithHistory(Array(8).fill(FAILED)));

    const rowCount = listRowRequests(fake).reduce((sum, { query }) => sum + Number(query.take), 0);
    expect(rowCount).toBe(5);
  });

  it('is never the literal HEAD', async () => {
    const watch = await watchMonitor(createFakeWithHistory([{ commit: 'HEAD' }]));

    expect(watch.getResource().liveDeployment.commit).toBeNull();
  });
});

describe('an app that appears later', () => {
  it('has its first failure notified', async () => {
    const watch = await watchMonitor();
    watch.fake.addApp({ name: 'billing' });
    runDeployment(watch.fake, 'billing', 'failed');
    await watch.poll();

    expect(watch.getTitles()).toEqual(['billing failed to deploy']);
  });

  it('does not notify the old history that it brings along', async () => {
    const watch = await watchMonitor();
    watch.fake.addApp({ name: 'billing' });
    watch.fake.addEndedDeployment('billing', { ageMs: HOUR_MS });
    await watch.poll();

    expect(watch.getTitles()).toEqual([]);
  });

  it('is found on a new host at the next read of all lists', async () => {
    const watch = await watchMonitor();
    watch.fake.addApp({ name: 'billing', hostName: 'secondary' });
    runDeployment(watch.fake, 'billing', 'failed');
    await watch.pollRepeatedly(10);

    expect(watch.getTitles()).toEqual(['billing failed to deploy']);
  });
});
