import { HOUR_MS, MINUTE_MS } from '@/constants/time';
import type { FakeCoolify } from '@/dev/fake-coolify/fake-coolify';
import { installFakeClock } from '@/test/support/fake-clock';
import {
  createActionFake,
  getPostRequests,
  launchActions,
  REDEPLOY,
  resolveAfter,
} from '@/test/support/run-action';
import { createTestDevice } from '@/test/support/test-device';

installFakeClock();

const SLOW_ANSWER = { type: 'delay', durationMs: 2000 } as const;

function ignoreNextStop(fake: FakeCoolify) {
  fake.failNextRequest({ type: 'response', status: 200, body: { message: 'Queued.' } }, '/stop');
}

/** `otherFake` has the same resource uuids, as a Coolify that was restored from a backup does. */
async function launchWithOtherAddress() {
  const fake = createActionFake();
  const otherFake = createActionFake({ baseUrl: 'https://other.pierlight.test' });
  const launched = await launchActions(fake, createTestDevice([fake, otherFake]));
  const credentials = { origin: otherFake.baseUrl, token: otherFake.token, extraHeaders: [] };
  const changeAddress = () =>
    launched.services.servers.saveServer({ name: 'Production', credentials }, launched.serverId);
  return { ...launched, otherFake, changeAddress };
}

describe('after a change of address', () => {
  it('a deployment of the previous address is not looked up at the new one', async () => {
    const { fake, otherFake, runAction, changeAddress } = await launchWithOtherAddress();
    fake.failNextRequest(SLOW_ANSWER, '/deploy');
    const run = runAction('api', REDEPLOY);

    await changeAddress();
    await resolveAfter(run, 10_000);

    const deploymentPath = `/deployments/${fake.listDeployments('api')[0].uuid}`;
    expect(otherFake.requests.map(({ path }) => path)).not.toContain(deploymentPath);
  });

  it('a status at the new address does not confirm a stop', async () => {
    const { otherFake, runAction, changeAddress } = await launchWithOtherAddress();
    otherFake.setStatus('api', 'exited:unhealthy');
    const { outcome } = await runAction('api', { type: 'stop' });

    await changeAddress();

    expect(await resolveAfter(outcome, 5000)).toBeNull();
  });
});

describe('after entering the demo', () => {
  it('an action on a real server is not sent', async () => {
    const { fake, services, runAction } = await launchActions();
    services.preferences.setDemoMode(true);

    await runAction('api', REDEPLOY);

    expect(getPostRequests(fake)).toEqual([]);
  });

  it('an action that was already sent is no longer pending', async () => {
    const { fake, services, runAction, getPendingAction } = await launchActions();
    fake.failNextRequest(SLOW_ANSWER, '/stop');
    const run = runAction('api', { type: 'stop' });

    services.preferences.setDemoMode(true);
    await resolveAfter(run, 2000);

    expect(getPendingAction('api')).toBeUndefined();
  });
});

it('does not take an unreachable host as the confirmation of a stop', async () => {
  const { fake, runAction } = await launchActions();
  ignoreNextStop(fake);
  const { outcome } = await runAction('api', { type: 'stop' });

  fake.setHostReachable('primary', false);

  expect(await resolveAfter(outcome, 4 * MINUTE_MS)).toMatchObject({ type: 'statusTimedOut' });
});

it('ends a pending stop when the device clock is set back', async () => {
  const { fake, runAction, getPendingAction } = await launchActions();
  ignoreNextStop(fake);
  await runAction('api', { type: 'stop' });

  jest.setSystemTime(Date.now() - HOUR_MS);
  await jest.advanceTimersByTimeAsync(4 * MINUTE_MS);

  expect(getPendingAction('api')).toBeUndefined();
});
