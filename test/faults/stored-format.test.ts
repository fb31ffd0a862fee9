import { decodeStoredValue } from '@/store/stored-format';
import { widgetSnapshotSchema } from '@/types/widget-snapshot';

// Users have this data on their devices. Never edit the file: add one for each new format version.
import storedData from './stored-data-v1.json';
import { installFakeClock } from '../support/fake-clock';
import { createTestDevice, launchServices } from '../support/test-device';

installFakeClock();

function getStoredData(prefix: string) {
  const entries = Object.entries(storedData.keyValueStore).filter(([key]) =>
    key.startsWith(prefix),
  );
  return Object.fromEntries(entries.map(([key, { data }]) => [key.slice(prefix.length), data]));
}

async function launchWithStoredData() {
  const device = createTestDevice();
  for (const [key, value] of Object.entries(storedData.keyValueStore)) {
    device.storage.set(key, JSON.stringify(value));
  }
  for (const [key, value] of Object.entries(storedData.secretStore)) {
    device.secrets.set(key, JSON.stringify(value));
  }
  return launchServices(device);
}

describe('data of format version 1', () => {
  it('opens whole', async () => {
    const { store } = await launchWithStoredData();

    expect(store.getState()).toMatchObject({
      storageProblem: null,
      device: storedData.keyValueStore.device.data,
      syncRecords: getStoredData('record.'),
      monitors: getStoredData('monitor.'),
    });
  });

  it('gives the servers, preferences and statuses that it was stored with', async () => {
    const { savedServers, preferences, resources } = (
      await launchWithStoredData()
    ).store.getState();

    const production = savedServers.find(({ name }) => name === 'Production');
    expect(savedServers).toHaveLength(2);
    expect(preferences).toMatchObject({ pollSeconds: 60, language: 'de' });
    expect(resources[production.id].map(({ name, status }) => [name, status])).toEqual([
      ['storefront', 'deploying'],
      ['api', 'running'],
      ['analytics', 'running'],
      ['postgres', 'failed'],
    ]);
  });

  it('keeps every token and extra header', async () => {
    const { store, credentials } = await launchWithStoredData();
    const { savedServers } = store.getState();

    const expected = savedServers.map(({ id }) => storedData.secretStore[`token.${id}`].data);
    expect(await Promise.all(savedServers.map(credentials.getCredentials))).toEqual(expected);
  });

  it("keeps the widget's snapshot", () => {
    const { widget } = storedData.keyValueStore;

    expect(decodeStoredValue(JSON.stringify(widget), widgetSnapshotSchema)).toMatchObject({
      data: widget.data,
    });
  });
});
