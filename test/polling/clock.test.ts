import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/constants/time';

import { createFakeWithAppCount, watchMonitor } from './watch-monitor';
import { installFakeClock } from '../support/fake-clock';
import { runDeployment } from '../support/watch-server';

installFakeClock();

/** Sets the device clock, and leaves the server's clock as it is. */
function shiftDeviceClock(fake, shiftMs: number) {
  jest.setSystemTime(Date.now() + shiftMs);
  fake.configure({ clockOffsetMs: -shiftMs });
}

describe.each([
  ['behind', 3 * DAY_MS + HOUR_MS],
  ['ahead', -3 * DAY_MS - HOUR_MS],
])('with a device clock that is three days %s', (_, clockOffsetMs) => {
  it('the baseline opens an incident for a recent failure, and notifies nothing', async () => {
    const fake = createFakeWithAppCount(1, { clockOffsetMs });
    fake.addEndedDeployment('app-0', { outcome: 'failed', ageMs: HOUR_MS });
    const watch = await watchMonitor(fake);

    expect(watch.getIncidentStates()).toEqual(['open']);
    expect(watch.getTitles()).toEqual([]);
  });

  it('a new deployment is not stalled', async () => {
    const watch = await watchMonitor(createFakeWithAppCount(1, { clockOffsetMs }));
    watch.fake.startDeployment('app-0');
    await watch.poll();

    expect(watch.getResource().status).toBe('deploying');
  });

  it('a health change is held for 90 s after a deployment, and no longer', async () => {
    const fake = createFakeWithAppCount(1, { clockOffsetMs, falseUnhealthyMs: Infinity });
    const watch = await watchMonitor(fake);
    runDeployment(fake, 'app-0', 'finished');
    await watch.poll(MINUTE_MS);
    expect(watch.getResource().health).toBe('healthy');

    await watch.poll(MINUTE_MS);
    expect(watch.getResource().health).toBe('unhealthy');
  });
});

describe('after the device clock is set back by a day', () => {
  it('a large log is still read', async () => {
    const watch = await watchMonitor();
    const deployment = watch.fake.startDeployment('app-0', { logBytes: 1_000_000 });
    await watch.poll();
    shiftDeviceClock(watch.fake, -DAY_MS);
    watch.fake.endDeployment(deployment, 'failed');
    await watch.poll(MINUTE_MS);

    expect(watch.getIncidentStates()).toEqual(['open']);
  });

  it("the rate limit's pause still ends", async () => {
    const watch = await watchMonitor();
    watch.fake.failNextRequest({ type: 'rateLimited' });
    await watch.poll();
    shiftDeviceClock(watch.fake, -DAY_MS);
    await watch.poll(MINUTE_MS);

    expect(watch.getProblem()).toBeNull();
  });
});
