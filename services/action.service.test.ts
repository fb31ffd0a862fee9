import { HOUR_MS, MINUTE_MS } from '@/constants/time';
import { selectResource } from '@/store/selectors';
import { installFakeClock } from '@/test/support/fake-clock';
import {
  createActionFake,
  getPostRequests,
  launchActions,
  REDEPLOY,
  resolveAfter,
} from '@/test/support/run-action';
import { launchServices, type TestDevice } from '@/test/support/test-device';
import { getNotificationTitles, pollAfter } from '@/test/support/watch-server';

installFakeClock();

describe('sending', () => {
  it('sends one request when an action is run twice at once', async () => {
    const { fake, runAction } = await launchActions();

    const runs = await Promise.all([runAction('api', REDEPLOY), runAction('api', REDEPLOY)]);

    expect(runs.map(({ result }) => result.type)).toEqual(['accepted', 'busy']);
    expect(getPostRequests(fake)).toHaveLength(1);
  });

  it('runs actions on two resources at once', async () => {
    const { runAction } = await launchActions();
    await runAction('api', { type: 'stop' });

    const { result } = await runAction('postgres', { type: 'stop' });

    expect(result).toEqual({ type: 'accepted' });
  });

  it.each([
    'timeout',
    'networkError',
    'badGateway',
    'lostResponse',
    'stalledBody',
    'truncatedBody',
    'htmlPage',
  ] as const)('reports an unknown result after the fault %s, and does not retry', async (type) => {
    const { fake, runAction, getPendingAction } = await launchActions();
    fake.failNextRequest({ type }, '/stop');

    const { result } = await resolveAfter(runAction('api', { type: 'stop' }), 120_000);

    expect(result).toEqual({ type: 'unknown' });
    expect(getPostRequests(fake)).toHaveLength(1);
    expect(getPendingAction('api')).toBeUndefined();
  });

  it('reports an unknown result when the returned uuid cannot be checked', async () => {
    const { fake, runAction } = await launchActions();
    fake.failNextRequest({ type: 'badGateway' }, '/deployments/');

    const { result } = await runAction('api', REDEPLOY);

    expect(result).toEqual({ type: 'unknown' });
  });

  it('refuses without a request when the token is missing on this device', async () => {
    const { fake, device, services, serverId, runAction } = await launchActions();
    device.secrets.clear();
    services.polling.resetServer(serverId);

    const { result } = await runAction('api', REDEPLOY);

    expect(result).toMatchObject({ type: 'refused', problem: { kind: 'tokenMissing' } });
    expect(fake.requests).toEqual([]);
  });

  it('corrects the snapshot when Coolify says that the database is already stopped', async () => {
    const { fake, runAction, getResource } = await launchActions();
    fake.setStatus('postgres', 'exited:unhealthy');

    const { result, outcome } = await runAction('postgres', { type: 'stop' });
    await outcome;

    expect(result).toMatchObject({ problem: { serverMessage: 'Database is already stopped.' } });
    expect(getResource('postgres').status).toBe('stopped');
  });
});

describe('the pending action', () => {
  it('is a stop until the server reports the resource as stopped', async () => {
    const { runAction, getPendingAction } = await launchActions();
    await runAction('api', { type: 'stop' });

    await jest.advanceTimersByTimeAsync(3000);
    expect(getPendingAction('api')).toEqual({ type: 'stop' });

    await jest.advanceTimersByTimeAsync(5000);
    expect(getPendingAction('api')).toBeUndefined();
  });

  it('ends when the deployment is shown, so that it can be cancelled', async () => {
    const { runAction, getPendingAction, getResource } = await launchActions();

    await runAction('api', REDEPLOY);

    expect(getPendingAction('api')).toBeUndefined();
    expect(getResource('api').status).toBe('deploying');
  });
});

describe('notifications', () => {
  /** Ends the running process, and runs a background refresh an hour later. */
  async function pollInLaterLaunch(device: TestDevice) {
    await jest.advanceTimersByTimeAsync(0);
    jest.clearAllTimers();
    jest.setSystemTime(Date.now() + HOUR_MS);
    const services = await launchServices(device);
    await services.background.runBackgroundRefresh();
    return services;
  }

  it("are not sent for the user's own stop, also when the server's clock is ahead", async () => {
    const fake = createActionFake({ clockOffsetMs: 3_600_000 });
    const { device, services, runAction, getResource } = await launchActions(fake);

    await runAction('api', { type: 'stop' });
    await pollAfter(services);

    expect(getResource('api').status).toBe('stopped');
    expect(getNotificationTitles(device)).toEqual([]);
  });

  it.each(['api', 'search', 'postgres'])(
    "are not sent for the user's own stop of %s that a launch an hour later sees first",
    async (uuid) => {
      const { device, serverId, runAction } = await launchActions();
      await runAction(uuid, { type: 'stop' });

      const { store } = await pollInLaterLaunch(device);

      expect(selectResource(store.getState(), { serverId, resourceUuid: uuid }).status).toBe(
        'stopped',
      );
      expect(getNotificationTitles(device)).toEqual([]);
    },
  );

  it("are sent for someone else's stop an hour after the user's restart", async () => {
    const { fake, device, runAction } = await launchActions();
    await runAction('postgres', { type: 'restart' });
    jest.setSystemTime(Date.now() + MINUTE_MS);
    fake.setStatus('postgres', 'exited:unhealthy');

    await pollInLaterLaunch(device);

    expect(getNotificationTitles(device)).toEqual(['postgres has stopped']);
  });

  it("are sent for someone else's stop long after a poll saw that the user's had no effect", async () => {
    const { fake, device, services, runAction } = await launchActions();
    fake.failNextRequest({ type: 'badGateway' }, '/stop');
    await runAction('postgres', { type: 'stop' });
    await pollAfter(services, HOUR_MS);

    fake.setStatus('postgres', 'exited:unhealthy');
    await pollAfter(services);

    expect(getNotificationTitles(device)).toEqual(['postgres has stopped']);
  });

  it("are sent for someone else's stop after the user's restart was not queued", async () => {
    const fake = createActionFake({ version: '4.3', queueLimit: 0 });
    const { device, services, runAction } = await launchActions(fake);
    await runAction('api', { type: 'restart' });

    fake.setStatus('api', 'exited:unhealthy');
    await pollAfter(services);

    expect(getNotificationTitles(device)).toEqual([expect.stringMatching(/api.*stopped/)]);
  });

  it("are sent for someone else's stop after the user's was refused", async () => {
    const fake = createActionFake({ abilities: ['read'] });
    const { device, services, runAction } = await launchActions(fake);
    await runAction('api', { type: 'stop' });

    fake.setStatus('api', 'exited:unhealthy');
    await pollAfter(services);

    expect(getNotificationTitles(device)).toEqual([expect.stringMatching(/api.*stopped/)]);
  });
});
