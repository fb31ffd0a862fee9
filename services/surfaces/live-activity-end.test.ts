import { HOUR_MS, MINUTE_MS } from '@/constants/time';
import { installFakeClock } from '@/test/support/fake-clock';
import { pollSurfaces, waitForSurfaces, watchSurfaces } from '@/test/support/surface-device';
import { runDeployment } from '@/test/support/watch-server';

installFakeClock();

/** The deployment has run for 30 s. */
async function watchRunningDeployment() {
  const phone = await watchSurfaces();
  const deployment = phone.fake.startDeployment('storefront', { uuid: 'first' });
  await pollSurfaces(phone.services);
  expect(phone.liveActivities.running.size).toBe(1);
  return { ...phone, deployment };
}

describe('ends', () => {
  it.each([
    ['finished', 'Deployed · Production', 'neutral'],
    ['failed', 'Failed · Production', 'danger'],
    ['cancelled', 'Cancelled · Production', 'neutral'],
  ])('with the outcome %s', async (outcome, subtitle, tone) => {
    const { services, fake, deployment, liveActivities } = await watchRunningDeployment();
    fake.endDeployment(deployment, outcome);

    await pollSurfaces(services);

    expect(liveActivities.ended).toMatchObject([{ state: { subtitle, appearance: { tone } } }]);
  });

  it("with the deployment's duration, and stays for 15 minutes", async () => {
    const { services, fake, deployment, liveActivities } = await watchRunningDeployment();
    fake.endDeployment(deployment, 'finished');

    await pollSurfaces(services, HOUR_MS);

    expect(liveActivities.ended).toMatchObject([
      { state: { duration: '0:30' }, expiresAtMs: Date.now() + 15 * MINUTE_MS },
    ]);
  });

  it.each([
    ['failed', 'finished', 'Failed · Production'],
    ['finished', 'failed', 'Deployed · Production'],
    ['cancelled', 'finished', 'Cancelled · Production'],
  ])('as %s although a later deployment has %s', async (outcome, laterOutcome, subtitle) => {
    const { services, fake, deployment, liveActivities } = await watchRunningDeployment();
    fake.endDeployment(deployment, outcome);
    runDeployment(fake, 'storefront', laterOutcome);

    await pollSurfaces(services);

    expect(liveActivities.ended).toMatchObject([
      { target: { deploymentUuid: 'first' }, state: { subtitle } },
    ]);
  });

  it('after a relaunch', async () => {
    const { launch, fake, deployment, liveActivities } = await watchRunningDeployment();
    fake.endDeployment(deployment, 'finished');

    await pollSurfaces(await launch());

    expect(liveActivities.ended).toHaveLength(1);
  });

  it('and its uuid is removed from the device state', async () => {
    const { services, fake, deployment } = await watchRunningDeployment();
    fake.endDeployment(deployment, 'finished');

    await pollSurfaces(services);

    expect(services.store.getState().device.startedLiveActivityUuids).toEqual([]);
  });
});

describe('is removed without an outcome', () => {
  type Phone = Awaited<ReturnType<typeof watchRunningDeployment>>;

  it.each<[string, (phone: Phone) => unknown]>([
    ['its server is deleted', ({ services, serverId }) => services.servers.deleteServer(serverId)],
    ['demo mode hides its server', ({ services }) => services.preferences.setDemoMode(true)],
    ['the deployment has stalled', ({ services }) => pollSurfaces(services, 2 * HOUR_MS)],
    [
      'the server no longer has the deployment',
      ({ services, fake, deployment }) => {
        fake.removeDeployment(deployment);
        return pollSurfaces(services);
      },
    ],
  ])('when %s', async (_title, applyChange) => {
    const phone = await watchRunningDeployment();

    await applyChange(phone);
    await waitForSurfaces();

    expect(phone.liveActivities.running.has('first')).toBe(false);
    expect(phone.liveActivities.ended).toEqual([]);
  });
});

it('starts again after demo mode', async () => {
  const { services, liveActivities } = await watchRunningDeployment();
  services.preferences.setDemoMode(true);
  await waitForSurfaces();

  services.preferences.setDemoMode(false);
  await waitForSurfaces();

  expect([...liveActivities.running.keys()]).toEqual(['first']);
});
