import { FAKE_VERSIONS } from '@/dev/fake-coolify/versions';
import { installFakeClock } from '@/test/support/fake-clock';
import {
  createActionFake,
  getPostRequests,
  launchActions,
  OLD_COMMIT,
  REDEPLOY,
  resolveAfter,
} from '@/test/support/run-action';
import type { Action } from '@/types/action';

installFakeClock();

const ROLL_BACK: Action = { type: 'rollBack', commit: OLD_COMMIT };
const ACCEPTED = { type: 'accepted' };

describe.each(FAKE_VERSIONS)('Coolify %s', (version) => {
  it.each([
    [REDEPLOY, 'deploy'],
    [{ type: 'restart' }, 'restart'],
  ] as const)('follows %j of an app to its end', async (action, kind) => {
    const { runAction } = await launchActions(createActionFake({ version }));

    const { result, outcome } = await runAction('api', action);

    expect(result).toEqual(ACCEPTED);
    expect(await resolveAfter(outcome, 70_000)).toEqual({
      type: 'deploymentEnded',
      kind,
      status: 'finished',
    });
  });

  it('starts a stopped app with a deployment', async () => {
    const fake = createActionFake({ version });
    fake.setStatus('api', 'exited:unhealthy');
    const { runAction, getResource } = await launchActions(fake);

    const { outcome } = await runAction('api', { type: 'start' });

    expect(await resolveAfter(outcome, 70_000)).toMatchObject({ status: 'finished' });
    expect(getResource('api').status).toBe('running');
  });

  it.each(['api', 'search', 'postgres'])('stops %s without Docker cleanup', async (uuid) => {
    const { fake, runAction } = await launchActions(createActionFake({ version }));

    const { outcome } = await runAction(uuid, { type: 'stop' });

    expect(getPostRequests(fake)).toMatchObject([{ query: { docker_cleanup: 'false' } }]);
    expect(await resolveAfter(outcome, 10_000)).toEqual({
      type: 'statusReached',
      actionType: 'stop',
    });
  });

  it.each([
    ['start', 'search', 'exited'],
    ['start', 'postgres', 'exited:unhealthy'],
    ['restart', 'search', 'running:healthy'],
    ['restart', 'postgres', 'running:healthy'],
  ] as const)('follows a %s of %s until it runs', async (type, uuid, status) => {
    const fake = createActionFake({ version });
    fake.setStatus(uuid, status);
    const { runAction } = await launchActions(fake);

    const { outcome } = await runAction(uuid, { type });

    expect(await resolveAfter(outcome, 15_000)).toEqual({
      type: 'statusReached',
      actionType: type,
    });
  });

  it.each([REDEPLOY, { type: 'restart' }] as const)('reports a duplicate %j', async (action) => {
    const { fake, runAction } = await launchActions(createActionFake({ version }));
    fake.startDeployment('api', { queuedMs: Infinity });

    const { result } = await runAction('api', action);

    expect(result).toEqual({ type: 'alreadyQueued' });
  });

  it.each([REDEPLOY, { type: 'restart' }, { type: 'stop' }] as const)(
    'names the ability that %j lacks',
    async (action) => {
      const { runAction } = await launchActions(createActionFake({ version, abilities: ['read'] }));
      const ability = version === 'beta.420' && action.type !== 'redeploy' ? 'write' : 'deploy';

      const { result } = await runAction('api', action);

      expect(result).toMatchObject({
        type: 'refused',
        problem: { kind: 'missingAbility', ability },
      });
    },
  );

  it.each([REDEPLOY, { type: 'restart' }] as const)(
    'reports %j as refused for an app that the token may not act on',
    async (action) => {
      const { fake, runAction } = await launchActions(createActionFake({ version }));
      fake.addToken({ token: fake.token, deniedUuids: ['api'] });

      const { result } = await runAction('api', action);

      expect(result).toMatchObject({ type: 'refused', problem: { kind: 'forbidden' } });
    },
  );

  it('finds the deployment after a timeout, without sending the request again', async () => {
    const { fake, runAction, getResource } = await launchActions(createActionFake({ version }));
    fake.failNextRequest({ type: 'lostResponse' }, '/deploy');

    const { result } = await resolveAfter(runAction('api', REDEPLOY), 11_000);

    expect(result).toEqual({ type: 'unknown' });
    expect(getPostRequests(fake)).toHaveLength(1);
    expect(getResource('api').status).toBe('deploying');
  });
});

describe('a full queue', () => {
  const QUEUE_FULL = { type: 'refused', problem: { kind: 'queueFull' } };

  it.each([
    ['4.1', REDEPLOY, QUEUE_FULL],
    ['4.3', REDEPLOY, QUEUE_FULL],
    ['4.7.13', REDEPLOY, QUEUE_FULL],
    ['4.1', { type: 'restart' }, { type: 'notQueued' }],
    ['4.3', { type: 'start' }, { type: 'notQueued' }],
    ['4.7.13', { type: 'restart' }, QUEUE_FULL],
    ['4.3', ROLL_BACK, QUEUE_FULL],
    ['4.7.13', ROLL_BACK, QUEUE_FULL],
  ] as const)('on Coolify %s answers %j with %j', async (version, action, expectedResult) => {
    const { runAction } = await launchActions(createActionFake({ version, queueLimit: 0 }));

    const { result, outcome } = await runAction('api', action);

    expect(result).toMatchObject(expectedResult);
    expect(await outcome).toBeNull();
  });
});

describe('a rollback', () => {
  it.each(['4.3', '4.7.13'] as const)('makes the commit live on Coolify %s', async (version) => {
    const { runAction, getResource } = await launchActions(createActionFake({ version }));

    const { outcome } = await runAction('api', ROLL_BACK);

    expect(await resolveAfter(outcome, 30_000)).toMatchObject({ kind: 'rollback' });
    expect(getResource('api').liveDeployment?.commit).toBe(OLD_COMMIT);
  });

  it.each(['beta.420', '4.1'] as const)('is refused by Coolify %s', async (version) => {
    const { runAction } = await launchActions(createActionFake({ version }));

    const { result } = await runAction('api', ROLL_BACK);

    expect(result).toMatchObject({ type: 'refused', problem: { kind: 'unsupportedRoute' } });
  });
});

describe('a cancellation', () => {
  it.each([
    ['beta.420', { type: 'refused', problem: { kind: 'unsupportedRoute' } }, 'deploying'],
    ['4.1', ACCEPTED, 'running'],
    ['4.3', ACCEPTED, 'running'],
    ['4.7.13', ACCEPTED, 'running'],
  ] as const)('on Coolify %s gives %j and leaves the app %s', async (version, expected, status) => {
    const fake = createActionFake({ version });
    const { uuid } = fake.startDeployment('api');
    const { runAction, getResource } = await launchActions(fake);

    const { result, outcome } = await runAction('api', { type: 'cancel', deploymentUuid: uuid });
    await resolveAfter(outcome, 0);

    expect(result).toMatchObject(expected);
    expect(getResource('api').status).toBe(status);
  });
});
