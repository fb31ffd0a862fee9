import { installFakeClock } from '@/test/support/fake-clock';
import { pollSurfaces, waitForSurfaces, watchSurfaces } from '@/test/support/surface-device';
import { addServer } from '@/test/support/test-device';
import { createFakeWithApps } from '@/test/support/watch-server';

installFakeClock();

async function watchWithLauncher() {
  const watched = await watchSurfaces(createFakeWithApps('docs', 'storefront'));
  const { setActions } = watched.quickActions;
  return {
    ...watched,
    setActions,
    getTitles: () => setActions.mock.lastCall[0].map(({ title }) => title),
    async setFavourite(resourceUuid: string, isFavourite = true) {
      watched.services.preferences.setFavourite(
        { serverId: watched.serverId, resourceUuid },
        isFavourite,
      );
      await jest.advanceTimersByTimeAsync(1000);
    },
  };
}

it('offers the Overview, Incidents and the favourite', async () => {
  const { serverId, setActions, setFavourite } = await watchWithLauncher();

  await setFavourite('docs');

  expect(setActions).toHaveBeenLastCalledWith([
    { id: 'overview', title: 'Overview', url: 'pierlight://overview' },
    { id: 'incidents', title: 'Incidents', url: 'pierlight://incidents' },
    { id: 'favourite', title: 'docs', url: `pierlight://servers/${serverId}/resources/docs` },
  ]);
});

it('offers the favourite that was starred first', async () => {
  const { getTitles, setFavourite } = await watchWithLauncher();

  await setFavourite('storefront');
  await setFavourite('docs');

  expect(getTitles()).toEqual(['Overview', 'Incidents', 'storefront']);
});

it('leaves out the favourite once its star is removed', async () => {
  const { getTitles, setFavourite } = await watchWithLauncher();
  await setFavourite('docs');

  await setFavourite('docs', false);

  expect(getTitles()).toEqual(['Overview', 'Incidents']);
});

it('leaves out a favourite that was deleted on the server', async () => {
  const { fake, services, getTitles, setFavourite } = await watchWithLauncher();
  await setFavourite('docs');

  fake.removeResource('docs');
  await pollSurfaces(services);

  expect(getTitles()).toEqual(['Overview', 'Incidents']);
});

it('leaves out the favourites of a server that is not active', async () => {
  const { staging, services, getTitles, setFavourite } = await watchWithLauncher();
  await setFavourite('docs');

  await addServer(services, staging, { name: 'Staging' });

  expect(getTitles()).toEqual(['Overview', 'Incidents']);
});

it('offers nothing without a server', async () => {
  const { services, serverId, getTitles } = await watchWithLauncher();

  await services.servers.deleteServer(serverId);

  expect(getTitles()).toEqual([]);
});

it("follows the app's language", async () => {
  const { services, getTitles } = await watchWithLauncher();

  services.preferences.setPreference('language', 'de');
  await waitForSurfaces();

  expect(getTitles()).toEqual(['Übersicht', 'Vorfälle']);
});

it('does not set the actions again when a poll changes none', async () => {
  const { fake, services, setActions } = await watchWithLauncher();
  setActions.mockClear();

  fake.setStatus('docs', 'exited');
  await pollSurfaces(services);

  expect(setActions).not.toHaveBeenCalled();
});

it('sets the actions again after the next poll when the launcher refused them', async () => {
  const { services, setActions, setFavourite } = await watchWithLauncher();
  jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
  setActions.mockClear().mockRejectedValueOnce(new Error('No activity'));
  await setFavourite('docs');

  await pollSurfaces(services);

  expect(setActions).toHaveBeenCalledTimes(2);
});
