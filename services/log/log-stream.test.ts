import { DEMO_PRODUCTION_SERVER } from '@/constants/demo';
import { createFakeLifecycle } from '@/test/fakes/fake-lifecycle';
import { createFakeServerClient } from '@/test/fakes/fake-server-client';
import { installFakeClock } from '@/test/support/fake-clock';
import { createLogFake, openLogSession } from '@/test/support/log-session';

import { createLogService } from '../log.service';

installFakeClock();

async function openRunningLog(options = {}) {
  const fake = createLogFake();
  const deployment = fake.startDeployment('api', { logEntries: ['first'], ...options });
  return { fake, deployment, ...(await openLogSession(fake, deployment)) };
}

it('appends new lines while polling is off', async () => {
  const { fake, deployment, services, getTexts } = await openRunningLog();
  services.preferences.setPreference('pollSeconds', 0);
  fake.appendLog(deployment, ['second']);
  await jest.advanceTimersByTimeAsync(2000);
  expect(getTexts()).toEqual(['first', 'second']);
});

it('reads a large log less often', async () => {
  const { getReadTimes } = await openRunningLog({ logEntries: ['a'.repeat(5_000_000)] });
  await jest.advanceTimersByTimeAsync(15_000);
  expect(getReadTimes().map(Math.round)).toEqual([0, 10]);
});

it('pauses in the background and reads on returning', async () => {
  const { device, getReadTimes } = await openRunningLog();
  device.lifecycle.setInForeground(false);
  await jest.advanceTimersByTimeAsync(60_000);
  device.lifecycle.setInForeground(true);
  await jest.advanceTimersByTimeAsync(0);
  expect(getReadTimes()).toEqual([0, 60]);
});

it('stops when it is closed', async () => {
  const { session, getReadTimes } = await openRunningLog();
  session.close();
  await jest.advanceTimersByTimeAsync(60_000);
  expect(getReadTimes()).toEqual([0]);
});

it.each(['networkError', 'badGateway', 'truncatedBody'])(
  'keeps the lines after a %s',
  async (type) => {
    const { fake, session, getTexts } = await openRunningLog();
    fake.setFault(() => ({ type }));
    await jest.advanceTimersByTimeAsync(2000);
    expect([getTexts(), session.getState().isReconnecting]).toEqual([['first'], true]);
  },
);

it('waits longer after each failure', async () => {
  const { fake, getReadTimes } = await openRunningLog();
  fake.setFault(() => ({ type: 'badGateway' }));
  await jest.advanceTimersByTimeAsync(100_000);
  expect(getReadTimes()).toEqual([0, 2, 4, 8, 16, 32, 62, 92]);
});

it('retries at once when the network returns', async () => {
  const { fake, device, session } = await openRunningLog();
  fake.failNextRequest({ type: 'networkError' });
  await jest.advanceTimersByTimeAsync(2000);
  device.lifecycle.reconnect();
  await jest.advanceTimersByTimeAsync(0);
  expect(session.getState().problem).toBeNull();
});

it('does not repeat a request with a refused token', async () => {
  const { fake, getReadTimes } = await openRunningLog();
  fake.revokeToken(fake.token);
  await jest.advanceTimersByTimeAsync(60_000);
  expect(getReadTimes()).toEqual([0, 2]);
});

it('waits as long as a rate limit asks', async () => {
  const { fake, getReadTimes } = await openRunningLog();
  fake.failNextRequest({ type: 'rateLimited', retryAfterSeconds: 45 });
  await jest.advanceTimersByTimeAsync(48_000);
  expect(getReadTimes()).toEqual([0, 2, 47]);
});

it('slows down when few requests are left', async () => {
  const { fake, getReadTimes } = await openRunningLog();
  fake.configure({ rateLimit: 40 });
  await jest.advanceTimersByTimeAsync(18_000);
  expect(getReadTimes()).toEqual([0, 2, 17]);
});

it('sends one request at a time to a slow server', async () => {
  const client = createFakeServerClient();
  const [{ deployment }] = await client.listActiveDeployments();
  client.setScenario('slowStream');
  const connection = { client, secrets: [] };
  const session = createLogService({
    connections: { getConnection: async () => connection },
    polling: { refreshResource: jest.fn() },
    lifecycle: createFakeLifecycle(),
  }).createSession({
    serverId: DEMO_PRODUCTION_SERVER.id,
    resourceUuid: deployment.appUuid,
    deploymentUuid: deployment.uuid,
  });

  session.open();
  void session.refresh();
  await jest.advanceTimersByTimeAsync(8000);

  // Each read takes 3 s and reveals one entry.
  expect(session.getState().document.entryCount).toBe(2);
});
