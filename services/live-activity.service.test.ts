import { HOUR_MS, MINUTE_MS } from '@/constants/time';
import { installFakeClock } from '@/test/support/fake-clock';
import { pollSurfaces, waitForSurfaces, watchSurfaces } from '@/test/support/surface-device';
import { addServer } from '@/test/support/test-device';
import { createFakeWithApps } from '@/test/support/watch-server';

installFakeClock();
afterEach(() => jest.restoreAllMocks());

async function startDeployment(options = {}) {
  const phone = await watchSurfaces();
  phone.fake.startDeployment('storefront', { uuid: 'first', ...options });
  await pollSurfaces(phone.services);
  return phone;
}

describe('starts', () => {
  it('with the app, the phase and the server', async () => {
    const { liveActivities } = await startDeployment();

    expect(liveActivities.running.get('first')?.state).toMatchObject({
      title: 'storefront',
      subtitle: 'Building · Production',
      progressStep: 3,
      duration: null,
    });
  });

  it("for a deployment that was already running, timed on the device's clock", async () => {
    const fake = createFakeWithApps('storefront');
    fake.configure({ clockOffsetMs: -HOUR_MS });
    fake.startDeployment('storefront', { uuid: 'first', ageMs: MINUTE_MS });

    const { liveActivities } = await watchSurfaces(fake);

    const { startedAtMs } = liveActivities.running.get('first').state;
    expect(Date.now() - startedAtMs).toBeCloseTo(MINUTE_MS, -4);
  });

  it('with the number of a preview', async () => {
    const { liveActivities } = await startDeployment({ pullRequestId: 42 });

    expect(liveActivities.running.get('first')?.state.subtitle).toContain('Preview #42');
  });

  it('not for a queued deployment', async () => {
    const { liveActivities } = await startDeployment({ queuedMs: Infinity });

    expect(liveActivities.running.size).toBe(0);
  });

  it('not for a muted app', async () => {
    const { services, serverId, fake, liveActivities } = await watchSurfaces();
    services.preferences.setMuted({ serverId, resourceUuid: 'storefront' }, true);
    fake.startDeployment('storefront');

    await pollSurfaces(services);

    expect(liveActivities.running.size).toBe(0);
  });

  async function watchFourDeployments() {
    const names = ['a', 'b', 'c', 'd'];
    const fake = createFakeWithApps(...names);
    names.forEach((name) => fake.startDeployment(name, { uuid: name }));
    return watchSurfaces(fake);
  }

  it('for the three oldest deployments only', async () => {
    const { liveActivities } = await watchFourDeployments();

    expect([...liveActivities.running.keys()]).toEqual(['a', 'b', 'c']);
  });

  it('for a fourth deployment when one has ended', async () => {
    const { fake, services, liveActivities } = await watchFourDeployments();

    fake.endDeployment('a', 'finished');
    await pollSurfaces(services);

    expect([...liveActivities.running.keys()]).toEqual(['b', 'c', 'd']);
  });

  it('at the next poll after the system refused it', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    const { services, fake, liveActivities } = await watchSurfaces();
    liveActivities.startActivity.mockRejectedValueOnce(new Error('Too many activities'));
    fake.startDeployment('storefront');
    await pollSurfaces(services);

    await pollSurfaces(services);

    expect(liveActivities.running.size).toBe(1);
  });
});

describe('a deployment that was found in the background', () => {
  async function openAppAfter(elapsedMs: number) {
    const { services, fake, device, liveActivities } = await watchSurfaces();
    liveActivities.canStartActivity.mockResolvedValue(false);
    fake.startDeployment('storefront');
    await pollSurfaces(services);
    expect(liveActivities.running.size).toBe(0);

    await jest.advanceTimersByTimeAsync(elapsedMs);
    liveActivities.canStartActivity.mockResolvedValue(true);
    device.lifecycle.setInForeground(true);
    await waitForSurfaces();
    return liveActivities;
  }

  it('gets its activity when the app opens', async () => {
    expect((await openAppAfter(MINUTE_MS)).running.size).toBe(1);
  });

  it('gets none from an old snapshot', async () => {
    expect((await openAppAfter(HOUR_MS)).running.size).toBe(0);
  });
});

describe('a running activity', () => {
  it('expires three minutes after the next poll is due', async () => {
    const { services, liveActivities } = await startDeployment();

    await pollSurfaces(services);

    expect(liveActivities.running.get('first')?.expiresAtMs).toBe(Date.now() + 3.5 * MINUTE_MS);
  });

  it('is not renewed while the server is unreachable', async () => {
    const { services, fake, liveActivities } = await startDeployment();
    fake.setFault(() => ({ type: 'networkError' }));

    await pollSurfaces(services);

    expect(liveActivities.updateActivity).not.toHaveBeenCalled();
  });

  it('continues after a server switch', async () => {
    const { services, staging, liveActivities } = await startDeployment();

    await addServer(services, staging, { name: 'Staging' });
    await pollSurfaces(services);

    expect([...liveActivities.running.keys()]).toEqual(['first']);
  });

  it('is not started twice after a relaunch', async () => {
    const { launch, liveActivities } = await startDeployment();

    await pollSurfaces(await launch());

    expect(liveActivities.startActivity).toHaveBeenCalledTimes(1);
    expect(liveActivities.running.get('first')?.expiresAtMs).toBe(Date.now() + 3.5 * MINUTE_MS);
  });

  it('is not started again after the user dismissed it, also after a relaunch', async () => {
    const { launch, liveActivities } = await startDeployment();
    liveActivities.running.delete('first');

    await pollSurfaces(await launch());

    expect(liveActivities.running.size).toBe(0);
  });

  it('follows the language', async () => {
    const { services, liveActivities } = await startDeployment();

    services.preferences.setPreference('language', 'de');
    await waitForSurfaces();

    expect(liveActivities.running.get('first')?.state.unconfirmedSubtitle).toMatch(
      /^Status unbestätigt seit \d\d:\d\d$/,
    );
  });
});
