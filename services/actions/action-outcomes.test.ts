import { MINUTE_MS } from '@/constants/time';
import { installFakeClock } from '@/test/support/fake-clock';
import { createActionFake, launchActions, REDEPLOY, resolveAfter } from '@/test/support/run-action';

installFakeClock();

const ACCEPTED_WITHOUT_EFFECT = {
  type: 'response',
  status: 200,
  body: { message: 'Queued.' },
} as const;
const ENDLESS_DEPLOYMENT = { actionDeployment: { queuedMs: Infinity } };

describe('following a deployment', () => {
  it('reports its failure although a newer deployment has succeeded', async () => {
    const fake = createActionFake({ actionDeployment: { outcome: 'failed', durationMs: 500 } });
    const { runAction } = await launchActions(fake);
    const { outcome } = await runAction('api', REDEPLOY);
    await jest.advanceTimersByTimeAsync(0);

    fake.startDeployment('api', { queuedMs: 2500, durationMs: 500 });

    expect(await resolveAfter(outcome, 10_000)).toMatchObject({ status: 'failed' });
  });

  it('reports one that had ended before its uuid was confirmed', async () => {
    const actionDeployment = { outcome: 'failed', queuedMs: 0, durationMs: 0 } as const;
    const { runAction, getResource } = await launchActions(createActionFake({ actionDeployment }));

    const { outcome } = await runAction('api', REDEPLOY);

    expect(await resolveAfter(outcome, 0)).toMatchObject({ status: 'failed' });
    expect(getResource('api').failureReason).toBe('deployFailed');
  });

  it('reports the outcome once when a duplicate names the same uuid', async () => {
    const { runAction } = await launchActions();
    const first = await runAction('api', REDEPLOY);
    const second = await runAction('api', REDEPLOY);

    const outcomes = await resolveAfter(Promise.all([first.outcome, second.outcome]), 70_000);

    expect(outcomes).toEqual([expect.objectContaining({ status: 'finished' }), null]);
  });

  it('reports a cancellation from elsewhere', async () => {
    const { fake, runAction } = await launchActions();
    const { outcome } = await runAction('api', REDEPLOY);

    fake.endDeployment(fake.listDeployments('api')[0], 'cancelled');

    expect(await resolveAfter(outcome, 5000)).toMatchObject({ status: 'cancelled' });
  });

  it("does not report the user's own cancellation a second time", async () => {
    const { fake, runAction } = await launchActions();
    const { outcome } = await runAction('api', REDEPLOY);
    await jest.advanceTimersByTimeAsync(1000);

    await runAction('api', { type: 'cancel', deploymentUuid: fake.listDeployments('api')[0].uuid });

    expect(await resolveAfter(outcome, 5000)).toBeNull();
  });

  it('continues after an outage', async () => {
    const { fake, runAction } = await launchActions();
    const { outcome } = await runAction('api', REDEPLOY);
    fake.setFault(() => ({ type: 'networkError' }));
    await jest.advanceTimersByTimeAsync(90_000);

    fake.setFault(null);

    expect(await resolveAfter(outcome, 5000)).toMatchObject({ status: 'finished' });
  });

  it('sends no request after ten minutes', async () => {
    const { fake, runAction } = await launchActions(createActionFake(ENDLESS_DEPLOYMENT));
    const { outcome } = await runAction('api', REDEPLOY);
    expect(await resolveAfter(outcome, 11 * MINUTE_MS)).toBeNull();

    fake.clearRequests();
    await jest.advanceTimersByTimeAsync(MINUTE_MS);

    expect(fake.requests).toEqual([]);
  });

  it('ends without a request when the server is deleted', async () => {
    const { fake, services, serverId, runAction } = await launchActions();
    const { outcome } = await runAction('api', REDEPLOY);
    await jest.advanceTimersByTimeAsync(1000);

    await services.servers.deleteServer(serverId);
    fake.clearRequests();

    expect(await resolveAfter(outcome, 5000)).toBeNull();
    expect(fake.requests).toEqual([]);
  });
});

describe('following containers', () => {
  it('sees a stop on one host while a deployment on another is being followed', async () => {
    const fake = createActionFake(ENDLESS_DEPLOYMENT);
    fake.addDatabase({ name: 'redis', uuid: 'redis', hostName: 'workers' });
    const { runAction } = await launchActions(fake);
    await runAction('api', REDEPLOY);
    await jest.advanceTimersByTimeAsync(1000);

    const { outcome } = await runAction('redis', { type: 'stop' });

    expect(await resolveAfter(outcome, 15_000)).toMatchObject({ type: 'statusReached' });
  });

  it('reports a stop that the server never confirms', async () => {
    const { fake, runAction, getPendingAction } = await launchActions();
    fake.failNextRequest(ACCEPTED_WITHOUT_EFFECT, '/stop');

    const { outcome } = await runAction('api', { type: 'stop' });

    expect(await resolveAfter(outcome, 4 * MINUTE_MS)).toEqual({
      type: 'statusTimedOut',
      actionType: 'stop',
    });
    expect(getPendingAction('api')).toBeUndefined();
  });

  it('claims no outcome for a restart that the status never shows', async () => {
    const { fake, runAction } = await launchActions();
    fake.failNextRequest(ACCEPTED_WITHOUT_EFFECT, '/restart');

    const { outcome } = await runAction('postgres', { type: 'restart' });

    expect(await resolveAfter(outcome, 30_000)).toBeNull();
  });

  it('lets a stop replace a start that is stuck', async () => {
    const fake = createActionFake();
    fake.setStatus('search', 'exited');
    const { runAction } = await launchActions(fake);
    fake.failNextRequest(ACCEPTED_WITHOUT_EFFECT, '/start');
    const start = await runAction('search', { type: 'start' });
    fake.setStatus('search', 'starting:unhealthy');
    await jest.advanceTimersByTimeAsync(5000);

    const stop = await runAction('search', { type: 'stop' });

    expect(await resolveAfter(Promise.all([start.outcome, stop.outcome]), 15_000)).toEqual([
      null,
      { type: 'statusReached', actionType: 'stop' },
    ]);
  });
});

describe('the request budget', () => {
  async function countRequestsPerMinute(appCount: number) {
    const fake = createActionFake({ ...ENDLESS_DEPLOYMENT, rateLimit: Infinity });
    const names = Array.from({ length: appCount }, (_, index) => `app-${index}`);
    names.forEach((name) => fake.addApp({ name, uuid: name }));
    const { runAction } = await launchActions(fake);
    for (const name of names) await runAction(name, REDEPLOY);
    await jest.advanceTimersByTimeAsync(MINUTE_MS);
    fake.clearRequests();
    await jest.advanceTimersByTimeAsync(MINUTE_MS);
    return fake.requests.length;
  }

  it('is the same for eight deployments as for one', async () => {
    expect(await countRequestsPerMinute(8)).toBe(await countRequestsPerMinute(1));
  });

  it('stays under a low rate limit', async () => {
    const { fake, runAction } = await launchActions(
      createActionFake({ ...ENDLESS_DEPLOYMENT, rateLimit: 40 }),
    );

    await runAction('api', REDEPLOY);
    await jest.advanceTimersByTimeAsync(3 * MINUTE_MS);

    expect(fake.requests.filter(({ status }) => status === 429)).toEqual([]);
  });
});
