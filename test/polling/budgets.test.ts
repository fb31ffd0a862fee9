import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@/constants/time';

import {
  countRequests,
  createFakeWithAppCount,
  listHistoryRequests,
  watchMonitor,
} from './watch-monitor';
import { installFakeClock } from '../support/fake-clock';
import { runDeployment } from '../support/watch-server';

installFakeClock();

/** Starts the timer, lets its first minutes pass, and then records the requests of `durationMs`. */
async function recordSteadyRequests(watch, pollSeconds: number, durationMs: number) {
  watch.services.preferences.setPreference('pollSeconds', pollSeconds);
  watch.services.start();
  await jest.advanceTimersByTimeAsync(2 * MINUTE_MS);
  watch.fake.clearRequests();
  await jest.advanceTimersByTimeAsync(durationMs);
}

it.each([
  { appCount: 3, pollSeconds: 15, expectedCount: 12 },
  { appCount: 20, pollSeconds: 30, expectedCount: 30 },
  { appCount: 50, pollSeconds: 30, expectedCount: 50 },
  { appCount: 100, pollSeconds: 15, expectedCount: 80 },
])(
  'counts $expectedCount histories a minute for $appCount apps at $pollSeconds s',
  async ({ appCount, pollSeconds, expectedCount }) => {
    const watch = await watchMonitor(createFakeWithAppCount(appCount));
    await recordSteadyRequests(watch, pollSeconds, MINUTE_MS);

    expect(listHistoryRequests(watch.fake)).toHaveLength(expectedCount);
  },
);

it('checks every app before it checks one again', async () => {
  const watch = await watchMonitor(createFakeWithAppCount(60));
  await recordSteadyRequests(watch, 15, MINUTE_MS);

  expect(new Set(listHistoryRequests(watch.fake).map(({ path }) => path)).size).toBe(60);
});

describe('the app list', () => {
  it('is read every five minutes while nothing changes', async () => {
    const watch = await watchMonitor();
    await watch.pollRepeatedly(20);

    expect(countRequests(watch.fake, '/applications')).toBe(2);
  });

  it('is read on pull to refresh', async () => {
    const watch = await watchMonitor();
    await watch.services.polling.refreshServer(watch.serverId);

    expect(countRequests(watch.fake, '/applications')).toBe(1);
  });
});

it('keeps the identity of the resources in a poll that changes nothing', async () => {
  const watch = await watchMonitor();
  const resources = watch.getState().resources[watch.serverId];
  await watch.poll(5 * MINUTE_MS);

  expect(watch.getState().resources[watch.serverId]).toBe(resources);
});

it.each([
  { hostCount: 3, expectedCount: 2 },
  { hostCount: 8, expectedCount: 1 },
])(
  'reads each of $hostCount hosts $expectedCount time(s) a minute at 30 s',
  async ({ hostCount, expectedCount }) => {
    const fake = createFakeWithAppCount(0);
    const hosts = Array.from({ length: hostCount }, (_, index) => fake.addHost(`host-${index}`));
    await recordSteadyRequests(await watchMonitor(fake), 30, MINUTE_MS);

    const counts = hosts.map(({ uuid }) => countRequests(fake, `/servers/${uuid}/resources`));
    expect(counts).toEqual(Array(hostCount).fill(expectedCount));
  },
);

describe('environments', () => {
  it('are read again only after six hours', async () => {
    const watch = await watchMonitor();
    await watch.pollRepeatedly(7, HOUR_MS);

    expect(countRequests(watch.fake, '/projects')).toBe(1);
  });

  it('are read at once for an app in a new project', async () => {
    const watch = await watchMonitor();
    watch.fake.addApp({ name: 'api', uuid: 'api', projectName: 'Billing' });
    await watch.poll();

    expect(watch.getResource('api').environment).toMatchObject({ projectName: 'Billing' });
  });

  it('are searched once for an id that no project has', async () => {
    const watch = await watchMonitor();
    watch.fake.overrideFields({ uuid: 'app-0' }, { environment_id: 999 });
    await watch.pollRepeatedly(3, 5 * MINUTE_MS);

    expect(countRequests(watch.fake, '/projects')).toBe(1);
  });

  it('are read for 20 projects a minute', async () => {
    const fake = createFakeWithAppCount(0);
    for (let index = 0; index < 50; index += 1) {
      fake.addDatabase({ name: `database-${index}`, projectName: `Project ${index}` });
    }
    const watch = await watchMonitor(fake);
    expect(watch.getMonitor().environments).toHaveLength(20);

    await watch.pollRepeatedly(2, MINUTE_MS);
    expect(watch.getMonitor().environments).toHaveLength(50);
  });

  it('are read again only for the project whose request failed', async () => {
    const watch = await watchMonitor();
    watch.fake.addApp({ name: 'api', uuid: 'api', projectName: 'Billing' });
    watch.fake.failNextRequest({ type: 'badGateway' }, '/projects/');
    await watch.pollRepeatedly(2);

    expect(watch.getResource('api').environment).toMatchObject({ projectName: 'Billing' });
    expect(watch.fake.requests.filter(({ path }) => path.startsWith('/projects/'))).toHaveLength(3);
  });
});

describe('while a running deployment has a 10 MB log', () => {
  async function watchLargeLog() {
    const watch = await watchMonitor(createFakeWithAppCount(2));
    const deployment = watch.fake.startDeployment('app-0', { logBytes: 10_000_000 });
    await watch.poll();
    watch.fake.clearRequests();
    return { watch, deployment };
  }

  it('the log is read at most every two minutes', async () => {
    const { watch } = await watchLargeLog();
    await watch.pollRepeatedly(24, 15 * SECOND_MS);

    const largeResponses = watch.fake.requests.filter(({ responseBytes }) => responseBytes > 1e6);
    expect(largeResponses.length).toBeLessThanOrEqual(3);
  });

  it("another app's failure is seen in the next cycle", async () => {
    const { watch } = await watchLargeLog();
    runDeployment(watch.fake, 'app-1', 'failed');
    await watch.poll();

    expect(watch.getTitles()).toEqual(['app-1 failed to deploy']);
  });

  it('its own outcome is still reported', async () => {
    const { watch, deployment } = await watchLargeLog();
    watch.fake.endDeployment(deployment, 'finished');
    await watch.poll(5 * MINUTE_MS);

    expect(watch.getTitles()).toEqual(['app-0 deployed']);
  });
});
