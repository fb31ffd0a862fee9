import { DEMO_PRODUCTION_SERVER } from '@/constants/demo';
import type { FakeCoolify } from '@/dev/fake-coolify/fake-coolify';
import { selectActiveServer, selectIsFavourite, selectPollStatus } from '@/store/selectors';

import { launchSyncedDevices } from './synced-devices';
import { installFakeClock } from '../support/fake-clock';
import { addServer, createTestDevice, launchServices } from '../support/test-device';

installFakeClock();

function createDraft(fake: FakeCoolify, name = 'Production') {
  return { name, credentials: { origin: fake.baseUrl, token: fake.token, extraHeaders: [] } };
}

/** Both devices have the server and its token. */
async function shareServer() {
  const devices = await launchSyncedDevices();
  const { cloud, fake, phone, tablet } = devices;
  const serverId = await addServer(phone.services, fake);
  await cloud.deliverAll();
  await tablet.services.servers.saveServer(createDraft(fake), serverId);
  await cloud.deliverAll();
  return { ...devices, serverId };
}

describe('servers', () => {
  it('asks for the token of a server that arrives from another device', async () => {
    const { cloud, fake, phone, tablet } = await launchSyncedDevices();
    const serverId = await addServer(phone.services, fake);

    await cloud.deliverAll();

    expect(selectPollStatus(tablet.getState(), serverId).problem?.kind).toBe('tokenMissing');
  });

  it('never sends the old token to an address that another device changed', async () => {
    const { cloud, otherFake, phone, tablet, serverId } = await shareServer();
    await phone.services.servers.saveServer(createDraft(otherFake), serverId);
    await cloud.deliverAll();
    tablet.device.requestedUrls.length = 0;

    await tablet.services.polling.refreshServer(serverId);

    expect(tablet.device.requestedUrls).toEqual([]);
  });

  it('removes the token and the cache of a server that another device deleted', async () => {
    const { cloud, phone, tablet, serverId } = await shareServer();

    await phone.services.servers.deleteServer(serverId);
    await cloud.deliverAll();

    expect(tablet.device.secrets.size).toBe(0);
    expect(tablet.device.storage.has(`monitor.${serverId}`)).toBe(false);
  });

  it('keeps a server deleted that another device renamed at the same time', async () => {
    const { cloud, fake, phone, tablet, serverId } = await shareServer();
    await phone.services.servers.deleteServer(serverId);
    jest.advanceTimersByTime(1000);
    await tablet.services.servers.saveServer(createDraft(fake, 'Renamed'), serverId);

    await cloud.deliverAll();

    expect(tablet.getState().savedServers).toEqual([]);
  });

  it('keeps showing the same server when an older one arrives', async () => {
    const { cloud, fake, phone, tablet } = await launchSyncedDevices();
    const olderId = await addServer(phone.services, fake, { name: 'Older' });
    jest.advanceTimersByTime(1000);
    await addServer(phone.services, fake, { name: 'Newer' });
    await jest.advanceTimersByTimeAsync(0);
    phone.syncStore.upload();
    const olderEntry = cloud.entries.get(`server.${olderId}`);
    cloud.entries.delete(`server.${olderId}`);
    tablet.syncStore.download();
    await jest.advanceTimersByTimeAsync(0);

    cloud.entries.set(`server.${olderId}`, olderEntry);
    await cloud.deliverAll();

    expect(selectActiveServer(tablet.getState())?.name).toBe('Newer');
  });
});

describe('favourites and preferences', () => {
  it('carries the removal of a favourite to the other device', async () => {
    const { cloud, phone, tablet, serverId } = await shareServer();
    const reference = { serverId, resourceUuid: 'storefront' };
    phone.services.preferences.setFavourite(reference, true);
    await cloud.deliverAll();

    tablet.services.preferences.setFavourite(reference, false);
    await cloud.deliverAll();

    expect(selectIsFavourite(phone.getState(), reference)).toBe(false);
  });

  it("removes a deleted server's favourites from the cloud", async () => {
    const { cloud, phone, serverId } = await shareServer();
    phone.services.preferences.setFavourite({ serverId, resourceUuid: 'storefront' }, true);
    await cloud.deliverAll();

    await phone.services.servers.deleteServer(serverId);
    await cloud.deliverAll();

    expect([...cloud.entries.keys()]).toEqual([`server.${serverId}`]);
  });

  it('keeps edits of two different preferences', async () => {
    const { cloud, phone, tablet } = await launchSyncedDevices();
    phone.services.preferences.setPreference('language', 'de');
    tablet.services.preferences.setPreference('pollSeconds', 300);

    await cloud.deliverAll();

    expect(phone.getState().preferences).toMatchObject({ language: 'de', pollSeconds: 300 });
  });

  it('uploads neither defaults nor anything of the demo', async () => {
    const { cloud, phone } = await launchSyncedDevices();
    const serverId = DEMO_PRODUCTION_SERVER.id;
    phone.services.preferences.setDemoMode(true);
    phone.services.preferences.setFavourite({ serverId, resourceUuid: 'storefront' }, true);

    await cloud.deliverAll();

    expect(cloud.writtenValues).toEqual([]);
  });
});

describe('the replica', () => {
  it('uploads again after an initial sync has discarded the local writes', async () => {
    const { phone, serverId } = await shareServer();
    phone.syncStore.localEntries.clear();

    phone.syncStore.reportChange('initialSync');
    await jest.advanceTimersByTimeAsync(0);

    expect(phone.syncStore.localEntries.has(`server.${serverId}`)).toBe(true);
  });

  it('uploads nothing to a new account until the user agrees', async () => {
    const { phone } = await shareServer();
    phone.syncStore.localEntries.clear();

    phone.syncStore.reportChange('accountChange');
    phone.services.preferences.setPreference('language', 'de');
    await jest.advanceTimersByTimeAsync(0);

    expect(phone.syncStore.localEntries.size).toBe(0);
  });

  it('uploads to a new account once the user resumes', async () => {
    const { phone, serverId } = await shareServer();
    phone.syncStore.localEntries.clear();
    phone.syncStore.reportChange('accountChange');

    phone.services.sync.resumeSync();
    await jest.advanceTimersByTimeAsync(0);

    expect(phone.syncStore.localEntries.has(`server.${serverId}`)).toBe(true);
  });

  it('loads the other records beside a corrupt one', async () => {
    const { cloud, phone, tablet } = await launchSyncedDevices();
    cloud.entries.set('preference.pollSeconds', '{"version":1,"data":');
    phone.services.preferences.setPreference('language', 'de');

    await cloud.deliverAll();

    expect(tablet.getState().preferences).toMatchObject({ language: 'de', pollSeconds: 30 });
  });

  it('leaves a record of a newer format untouched', async () => {
    const { cloud, phone } = await launchSyncedDevices();
    const newerEntry = JSON.stringify({ version: 99, data: 'fr' });
    cloud.entries.set('preference.language', newerEntry);
    await cloud.deliverAll();

    phone.services.preferences.setPreference('language', 'de');
    await cloud.deliverAll();

    expect(cloud.entries.get('preference.language')).toBe(newerEntry);
  });

  it('uses local values when the platform store fails', async () => {
    const device = createTestDevice();
    device.adapters.syncStore.getEntries = () => Promise.reject(new Error('unavailable'));
    (await launchServices(device)).preferences.setPreference('language', 'de');
    await jest.advanceTimersByTimeAsync(0);

    const services = await launchServices(device);

    expect(services.store.getState().preferences.language).toBe('de');
  });
});
