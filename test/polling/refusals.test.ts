import { MINUTE_MS, SECOND_MS } from '@/constants/time';

import {
  countRequests,
  createFakeWithAppCount,
  listHistoryRequests,
  watchMonitor,
} from './watch-monitor';
import { installFakeClock } from '../support/fake-clock';
import { runDeployment } from '../support/watch-server';

installFakeClock();

describe.each([
  ['tokenRejected', (fake) => fake.revokeToken()],
  ['apiDisabled', (fake) => fake.configure({ isApiEnabled: false })],
  ['ipNotAllowed', (fake) => fake.configure({ isIpAllowed: false })],
  ['tokenExceedsRole', (fake) => fake.addToken({ token: fake.token, exceedsRole: true })],
])('the refusal %s', (kind, refuseToken) => {
  it('stops the polling after one request', async () => {
    const watch = await watchMonitor();
    refuseToken(watch.fake);
    await watch.pollRepeatedly(3);

    expect(watch.getProblem()).toMatchObject({ kind });
    expect(watch.fake.requests).toHaveLength(1);
  });
});

describe('a rejected token', () => {
  async function watchRejectedToken() {
    const watch = await watchMonitor();
    watch.fake.revokeToken();
    await watch.poll();
    watch.fake.clearRequests();
    return watch;
  }

  it('is not sent again after a relaunch', async () => {
    const watch = await watchRejectedToken();
    await watch.relaunch();
    await watch.poll();

    expect(watch.getProblem()).toEqual({ kind: 'tokenRejected' });
    expect(watch.fake.requests).toEqual([]);
  });

  it("resumes polling after the user's successful retry", async () => {
    const watch = await watchRejectedToken();
    watch.fake.addToken({ token: watch.fake.token });
    await watch.services.polling.refreshServer(watch.serverId);
    runDeployment(watch.fake, 'app-0', 'failed');
    await watch.poll();

    expect(watch.getIncidentStates()).toEqual(['open']);
  });

  it('loses no failure until it is replaced', async () => {
    const watch = await watchRejectedToken();
    runDeployment(watch.fake, 'app-0', 'failed');
    await watch.poll();
    const { baseUrl: origin } = watch.fake;
    const credentials = { origin, token: watch.fake.addToken(), extraHeaders: [] };
    await watch.services.servers.saveServer({ name: 'Production', credentials }, watch.serverId);
    await watch.services.polling.waitUntilIdle();

    expect(watch.getTitles()).toContain('app-0 failed to deploy');
  });
});

describe('a scoped token', () => {
  function watchScopedToken() {
    const fake = createFakeWithAppCount(2);
    fake.addToken({ token: fake.token, scopeUuids: ['app-0'] });
    return watchMonitor(fake);
  }

  it('does not request the hosts again', async () => {
    const watch = await watchScopedToken();
    await watch.pollRepeatedly(12);
    await watch.services.polling.refreshServer(watch.serverId);

    expect(watch.fake.requests.filter(({ status }) => status === 403)).toEqual([]);
    expect(watch.getProblem()).toBeNull();
  });

  it('sees a status change in the next cycle', async () => {
    const watch = await watchScopedToken();
    watch.fake.setStatus('app-0', 'running:unhealthy');
    await watch.poll();

    expect(watch.getTitles()).toEqual(['app-0 is unhealthy']);
  });
});

it('gives a read-only token an incident without a cause, and no refusal', async () => {
  const watch = await watchMonitor(createFakeWithAppCount(1, { abilities: ['read'] }));
  runDeployment(watch.fake, 'app-0', 'failed');
  await watch.pollRepeatedly(2);

  expect(watch.getMonitor().incidents).toMatchObject([{ state: 'open', cause: null }]);
  expect(watch.fake.requests.filter(({ status }) => status === 403)).toEqual([]);
});

it.each(['/services', '/databases', '/deployments/applications/app-0'])(
  'requests %s once when it is forbidden, and keeps watching the rest',
  async (refusedPath) => {
    const watch = await watchMonitor(createFakeWithAppCount(2));
    const body = { message: 'This action is unauthorized.', error: 'Unauthorized' };
    watch.fake.setFault(({ path }) =>
      path === refusedPath ? { type: 'response', status: 403, body } : null,
    );
    runDeployment(watch.fake, 'app-1', 'failed');
    await watch.pollRepeatedly(3, 5 * MINUTE_MS);

    expect(countRequests(watch.fake, refusedPath)).toBe(1);
    expect(watch.getProblem()).toBeNull();
    expect(watch.getIncidentStates()).toEqual(['open']);
  },
);

describe('the rate limit', () => {
  it('pauses all requests until Retry-After has passed', async () => {
    const watch = await watchMonitor();
    watch.fake.failNextRequest({ type: 'rateLimited', retryAfterSeconds: 45 });
    await watch.pollRepeatedly(2);
    expect(watch.getProblem()).toMatchObject({ kind: 'rateLimited' });
    expect(watch.fake.requests).toHaveLength(1);

    await watch.poll(15 * SECOND_MS);
    expect(watch.getProblem()).toBeNull();
  });

  it("keeps a reserve for the user's other clients", async () => {
    const watch = await watchMonitor(createFakeWithAppCount(60));
    watch.fake.configure({ rateLimit: 60 });
    await watch.poll(MINUTE_MS);

    // Twenty requests leave the reserve of 40, and up to four are under way by then.
    expect(watch.fake.requests.length).toBeLessThanOrEqual(24);
  });

  it('leaves one history check a cycle when it is below that reserve', async () => {
    const watch = await watchMonitor(createFakeWithAppCount(3));
    watch.fake.configure({ rateLimit: 30 });
    await watch.pollRepeatedly(3, MINUTE_MS);

    expect(new Set(listHistoryRequests(watch.fake).map(({ path }) => path)).size).toBe(3);
  });
});
