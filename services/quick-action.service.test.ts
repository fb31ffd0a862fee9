import { createFakeCoolify } from '@/dev/fake-coolify/fake-coolify';
import { installFakeClock } from '@/test/support/fake-clock';
import { addServer, createTestDevice } from '@/test/support/test-device';
import { createFakeWithApps, pollAfter, watchServer } from '@/test/support/watch-server';
import type { QuickAction } from '@/types/adapters/launcher';

installFakeClock();

async function watchWithLauncher() {
  const setActions = jest.fn(async (_: QuickAction[]) => {});
  const fake = createFakeWithApps('docs', 'storefront');
  const otherFake = createFakeCoolify({ baseUrl: 'https://staging.example.com' });
  const quickActions = { setActions, onOpen: () => () => {} };
  const watched = await watchServer(fake, createTestDevice([fake, otherFake], { quickActions }));
  return {
    ...watched,
    otherFake,
    setActions,
    getTitles: () => setActions.mock.lastCall[0].map(({ title }) => title),
    setFavourite(resourceUuid: string, isFavourite = true) {
      watched.services.preferences.setFavourite(
        { serverId: watched.serverId, resourceUuid },
        isFavourite,
      );
      jest.advanceTimersByTime(1000);
    },
  };
}

it('offers the Overview, Incidents and the favourite', async () => {
  const { serverId, setActions, setFavourite } = await watchWithLauncher();

  setFavourite('docs');

  expect(setActions).toHaveBeenLastCalledWith([
    { id: 'overview', title: 'Overview', url: 'pierlight://overview' },
    { id: 'incidents', title: 'Incidents', url: 'pierlight://incidents' },
    { id: 'favourite', title: 'docs', url: `pierlight://servers/${serverId}/resources/docs` },
  ]);
});

it('offers the favourite that was starred first', async () => {
  const { getTitles, setFavourite } = await watchWithLauncher();

  setFavourite('storefront');
  setFavourite('docs');

  expect(getTitles()).toEqual(['Overview', 'Incidents', 'storefront']);
});

it('leaves out the favourite once its star is removed', async () => {
  const { getTitles, setFavourite } = await watchWithLauncher();
  setFavourite('docs');

  setFavourite('docs', false);

  expect(getTitles()).toEqual(['Overview', 'Incidents']);
});

it('leaves out a favourite that was deleted on the server', async () => {
  const { fake, services, getTitles, setFavourite } = await watchWithLauncher();
  setFavourite('docs');

  fake.removeResource('docs');
  await pollAfter(services);

  expect(getTitles()).toEqual(['Overview', 'Incidents']);
});

it('leaves out the favourites of a server that is not active', async () => {
  const { otherFake, services, getTitles, setFavourite } = await watchWithLauncher();
  setFavourite('docs');

  await addServer(services, otherFake, { name: 'Staging' });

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

  expect(getTitles()).toEqual(['Übersicht', 'Vorfälle']);
});

it('leaves the launcher alone when a poll changes no action', async () => {
  const { fake, services, setActions } = await watchWithLauncher();
  setActions.mockClear();

  fake.setStatus('docs', 'exited');
  await pollAfter(services);

  expect(setActions).not.toHaveBeenCalled();
});
