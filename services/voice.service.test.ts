import { MINUTE_MS } from '@/constants/time';
import { installFakeClock } from '@/test/support/fake-clock';
import {
  createSurfaceDevice,
  pollSurfaces,
  waitForSurfaces,
  watchSurfaces,
} from '@/test/support/surface-device';
import { addServer } from '@/test/support/test-device';
import { createFakeWithApps } from '@/test/support/watch-server';

installFakeClock();

function getTitles({ stored }): string[] {
  return stored.apps.map(({ title }) => title);
}

describe('apps', () => {
  it('leave out services and databases', async () => {
    const fake = createFakeWithApps('storefront');
    fake.addService({ name: 'analytics' });
    fake.addDatabase({ name: 'postgres' });

    expect(getTitles((await watchSurfaces(fake)).voiceIntents)).toEqual(['storefront']);
  });

  it('of the same name carry their project and environment', async () => {
    const fake = createFakeWithApps();
    fake.addApp({ name: 'api', uuid: 'first', projectName: 'Shop' });
    fake.addApp({ name: 'api', uuid: 'second', projectName: 'Blog', environmentName: 'staging' });

    const { voiceIntents } = await watchSurfaces(fake);

    expect(getTitles(voiceIntents).sort()).toEqual(['api (Blog / staging)', 'api (Shop)']);
  });

  it('of the same name on two servers carry their server', async () => {
    const { services, staging, voiceIntents } = await watchSurfaces();
    staging.addApp({ name: 'storefront' });

    await addServer(services, staging, { name: 'Staging' });
    await waitForSurfaces();

    expect(getTitles(voiceIntents).sort()).toEqual([
      'storefront on Production',
      'storefront on Staging',
    ]);
  });

  it('are suggested up to a limit, favourites first', async () => {
    const names = Array.from({ length: 101 }, (_, index) => `app-${index}`);
    const { services, serverId, voiceIntents } = await watchSurfaces(createFakeWithApps(...names));
    const resourceUuid = voiceIntents.stored.apps.at(-1).resourceUuid;

    services.preferences.setFavourite({ serverId, resourceUuid }, true);
    await waitForSurfaces();

    const suggestedApps = voiceIntents.stored.apps.filter(({ isSuggested }) => isSuggested);
    expect(suggestedApps).toHaveLength(100);
    expect(suggestedApps[0].resourceUuid).toBe(resourceUuid);
  });

  it('are not sent again when only a status changes', async () => {
    const { services, fake, voiceIntents } = await watchSurfaces();
    voiceIntents.setApps.mockClear();
    fake.startDeployment('storefront');

    await pollSurfaces(services);

    expect(voiceIntents.setApps).not.toHaveBeenCalled();
  });
});

describe('status', () => {
  it('summarises the active server, with the time of its last poll', async () => {
    const fake = createFakeWithApps('storefront', 'docs');
    fake.crashContainer('storefront');
    const { services, voiceIntents } = await watchSurfaces(fake);

    await pollSurfaces(services);

    expect(voiceIntents.stored.status?.activeServer).toEqual({
      text: 'Production: 1 needs attention. 1 failing, 1 quiet.',
      fetchedAtMs: Date.now(),
    });
  });

  it('does not say "All quiet" about an unreachable server', async () => {
    const { services, fake, voiceIntents } = await watchSurfaces();
    fake.setFault(() => ({ type: 'networkError' }));

    await pollSurfaces(services);

    expect(voiceIntents.stored.status?.activeServer.text).toBe(
      "Production: Not up to date. 1 running. Can't reach the server.",
    );
  });

  it('describes each app', async () => {
    const { voiceIntents } = await watchSurfaces();
    const { apps, status } = voiceIntents.stored;

    expect(status?.apps[apps[0].id].text).toBe('storefront: Running.');
  });

  it('says what to do when there is no server', async () => {
    const { launch, voiceIntents } = createSurfaceDevice();

    await launch();

    expect(voiceIntents.stored.status?.activeServer).toEqual({
      text: 'No server yet. Open Pierlight to add one.',
      fetchedAtMs: null,
    });
  });
});

describe('a pending action', () => {
  function createAction(overrides = {}) {
    const reference = { serverId: 'server', resourceUuid: 'storefront' };
    return { action: 'redeploy', ...reference, createdAtMs: Date.now(), ...overrides };
  }

  it.each(['redeploy', 'restart'])('opens the %s confirmation only', async (action) => {
    const { services, serverId, fake, voiceIntents } = await watchSurfaces();
    fake.clearRequests();

    voiceIntents.requestAction(createAction({ action, serverId }));
    await waitForSurfaces();

    expect(services.links.pendingLink.getState()).toEqual({
      screen: 'resource',
      serverId,
      resourceUuid: 'storefront',
      confirm: action,
    });
    expect(fake.requests).toEqual([]);
  });

  it('is found when the intent has launched the app', async () => {
    const { launch, voiceIntents } = createSurfaceDevice();
    voiceIntents.requestAction(createAction());

    const services = await launch();

    expect(services.links.pendingLink.getState()).toMatchObject({ confirm: 'redeploy' });
  });

  it.each([
    ['is over a minute old', () => ({ createdAtMs: Date.now() - MINUTE_MS - 1 })],
    ['names another action', () => ({ action: 'stop' })],
    ['names no app', () => ({ resourceUuid: undefined })],
  ])('is discarded when it %s', async (_title, getOverrides) => {
    const { services, voiceIntents } = await watchSurfaces();

    voiceIntents.requestAction(createAction(getOverrides()));
    await waitForSurfaces();

    expect(services.links.pendingLink.getState()).toBeNull();
  });
});
