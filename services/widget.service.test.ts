import { MINUTE_MS } from '@/constants/time';
import { installFakeClock } from '@/test/support/fake-clock';
import { pollSurfaces, waitForSurfaces, watchSurfaces } from '@/test/support/surface-device';
import { addServer } from '@/test/support/test-device';
import { delay } from '@/utils/delay';

installFakeClock();
afterEach(() => jest.restoreAllMocks());

async function watchWithoutEarlierCalls() {
  const phone = await watchSurfaces();
  phone.widgets.showSnapshot.mockClear();
  return phone;
}

describe('reloads', () => {
  it('do not happen for a poll in which nothing changed', async () => {
    const { services, widgets } = await watchWithoutEarlierCalls();

    await pollSurfaces(services);

    expect(widgets.showSnapshot).not.toHaveBeenCalled();
  });

  it('happen once when the timestamp is two minutes old', async () => {
    const { services, widgets } = await watchWithoutEarlierCalls();

    await pollSurfaces(services, 2 * MINUTE_MS);

    expect(widgets.showSnapshot).toHaveBeenCalledTimes(1);
  });

  it('happen once for a poll with several changes', async () => {
    const { services, widgets, fake } = await watchWithoutEarlierCalls();
    fake.addApp({ name: 'docs' });
    fake.startDeployment('storefront');

    await pollSurfaces(services);

    expect(widgets.showSnapshot).toHaveBeenCalledTimes(1);
  });

  it('do not happen for a relaunch', async () => {
    const { launch, widgets } = await watchWithoutEarlierCalls();

    await launch();

    expect(widgets.showSnapshot).not.toHaveBeenCalled();
  });

  it.each([15, 30, 60, 300])('keep a deploy confirmed at a %i s interval', async (seconds) => {
    const { services, fake, getEntry } = await watchSurfaces();
    services.preferences.setPreference('pollSeconds', seconds);
    fake.startDeployment('storefront');
    const statuses = new Set<string>();

    for (let pollCount = 0; pollCount < 20; pollCount += 1) {
      await pollSurfaces(services, seconds * 1000);
      statuses.add(getEntry(seconds * 1000).deploy.status);
    }

    expect([...statuses]).toEqual(['Building']);
  });

  it('are repeated at the next poll after a failure', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    const { services, widgets, fake, getEntry } = await watchSurfaces();
    widgets.showSnapshot.mockRejectedValueOnce(new Error('Reload refused'));
    fake.startDeployment('storefront');
    await pollSurfaces(services);

    await pollSurfaces(services);

    expect(getEntry().headline).toBe('Deploying storefront');
  });
});

describe('follows', () => {
  it('the active server', async () => {
    const { services, staging, serverId, getEntry } = await watchSurfaces();
    await addServer(services, staging, { name: 'Staging' });

    services.servers.selectServer(serverId);
    await waitForSurfaces();

    expect(getEntry().title).toBe('Production');
  });

  it('the language', async () => {
    const { services, getEntry } = await watchSurfaces();

    services.preferences.setPreference('language', 'de');
    await waitForSurfaces();

    expect(getEntry().headline).toBe('Alles ruhig');
  });

  it('demo mode, and says so', async () => {
    const { services, getEntry } = await watchSurfaces();

    services.preferences.setDemoMode(true);
    await waitForSurfaces();

    expect(getEntry().title).toBe('Demo · Production');
  });

  it('the deletion of the last server', async () => {
    const { services, serverId, device, getEntry } = await watchSurfaces();

    await services.servers.deleteServer(serverId);
    await waitForSurfaces();

    expect(getEntry().headline).toBe('No server yet');
    expect(device.storage.get('widget')).not.toContain(serverId);
  });
});

describe('a problem', () => {
  async function watchUnreachableServer() {
    const phone = await watchSurfaces();
    phone.fake.setFault(() => ({ type: 'networkError' }));
    await pollSurfaces(phone.services);
    return phone;
  }

  it('is still shown after a relaunch', async () => {
    const { launch, getEntry } = await watchUnreachableServer();

    await launch();

    expect(getEntry().headline).toBe('Not up to date');
  });

  it('ends with the next successful poll', async () => {
    const { fake, services, getEntry } = await watchUnreachableServer();
    fake.setFault(() => null);

    await pollSurfaces(services);

    expect(getEntry().headline).toBe('All quiet');
  });
});

it('has reloaded the widget when a background refresh ends', async () => {
  const { services, widgets, fake, getEntry } = await watchSurfaces();
  widgets.showSnapshot.mockImplementation(async (snapshot) => {
    await delay(1000);
    widgets.snapshots.push(snapshot);
  });
  fake.startDeployment('storefront');

  const headline = services.background.runBackgroundRefresh().then(() => getEntry().headline);
  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  expect(await headline).toBe('Deploying storefront');
});

it('replaces a stored snapshot that it cannot read', async () => {
  const { launch, device, widgets } = await watchWithoutEarlierCalls();
  device.storage.set('widget', '{"version":1,"data":{"version":0}}');

  await launch();

  expect(widgets.showSnapshot).toHaveBeenCalledTimes(1);
});
