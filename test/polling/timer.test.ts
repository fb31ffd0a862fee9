import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@/constants/time';

import { countRequests, listHistoryRequests, watchMonitor } from './watch-monitor';
import { installFakeClock } from '../support/fake-clock';
import { runDeployment } from '../support/watch-server';

installFakeClock();

async function startTimer(pollSeconds: number) {
  const watch = await watchMonitor();
  watch.services.preferences.setPreference('pollSeconds', pollSeconds);
  const stop = watch.services.start();
  await jest.advanceTimersByTimeAsync(0);
  watch.fake.clearRequests();
  return { ...watch, stop, countCycles: () => countRequests(watch.fake, '/deployments') };
}

it.each([15, 30, 60, 300])('polls every %i s', async (pollSeconds) => {
  const watch = await startTimer(pollSeconds);
  await jest.advanceTimersByTimeAsync(3 * pollSeconds * SECOND_MS);

  expect(watch.countCycles()).toBe(3);
});

it('polls no more once it has been stopped', async () => {
  const watch = await startTimer(30);
  watch.stop();
  watch.device.lifecycle.reconnect();
  await jest.advanceTimersByTimeAsync(HOUR_MS);

  expect(watch.fake.requests).toEqual([]);
});

it.each([
  ['the foreground', (lifecycle) => lifecycle.setInForeground(true)],
  ['the network', (lifecycle) => lifecycle.reconnect()],
])('polls at once on returning to %s', async (_, sendEvent) => {
  const watch = await startTimer(300);
  sendEvent(watch.device.lifecycle);
  await watch.services.polling.waitUntilIdle();

  expect(watch.countCycles()).toBe(1);
});

it('queues only one cycle for a burst of reconnections', async () => {
  const watch = await startTimer(300);
  for (let index = 0; index < 10; index += 1) {
    watch.device.lifecycle.reconnect();
    if (index === 0) watch.fake.failNextRequest({ type: 'delay', durationMs: 5 * SECOND_MS });
    await jest.advanceTimersByTimeAsync(100);
  }
  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  expect(watch.countCycles()).toBe(2);
});

it('starts no cycle while one of that server is under way', async () => {
  const watch = await startTimer(15);
  watch.fake.failNextRequest({ type: 'stalledBody' });
  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  expect(watch.fake.requests).toHaveLength(1);
});

it('shows the stored snapshot on a cold start, before any request', async () => {
  const watch = await watchMonitor();
  await watch.relaunch();

  expect(watch.getResource().status).toBe('running');
  expect(watch.fake.requests).toEqual([]);
});

describe('with polling off', () => {
  it('no timer, foreground or background cycle runs', async () => {
    const watch = await startTimer(0);
    watch.device.lifecycle.setInForeground(true);
    watch.device.lifecycle.reconnect();
    await watch.services.background.runBackgroundRefresh();
    await jest.advanceTimersByTimeAsync(HOUR_MS);

    expect(watch.fake.requests).toEqual([]);
  });

  it('pull to refresh finds a failure', async () => {
    const watch = await startTimer(0);
    runDeployment(watch.fake, 'app-0', 'failed');
    await jest.advanceTimersByTimeAsync(HOUR_MS);
    await watch.services.polling.refreshServer(watch.serverId);

    expect(watch.getIncidentStates()).toEqual(['open']);
  });

  it("the cycle that follows an action checks only that app's history", async () => {
    const { fake, services, serverId } = await startTimer(0);
    fake.addApp({ name: 'billing' });
    await services.polling.refreshResource({ serverId, resourceUuid: 'app-0' });

    expect(listHistoryRequests(fake)).toMatchObject([{ path: '/deployments/applications/app-0' }]);
  });
});
