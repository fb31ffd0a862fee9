import fc from 'fast-check';

import { launchSyncedDevices } from './synced-devices';
import { installFakeClock, TEST_START_TIME } from '../support/fake-clock';

installFakeClock();

const SETTINGS = { seed: 20270111, numRuns: 150 };
const TOKEN_SECRET = 'TokenThatMustStayInTheKeychain0123456789abcdefgh';
const HEADER_SECRET = 'header-value-that-must-stay-in-the-keychain';

const stepArbitrary = fc.record({
  deviceName: fc.constantFrom('phone', 'tablet'),
  type: fc.constantFrom('add', 'edit', 'delete', 'favourite', 'language', 'upload', 'download'),
  index: fc.nat(2),
  flag: fc.boolean(),
  // Clocks can be equal, and can run backwards.
  clockOffsetMs: fc.integer({ min: -2, max: 2 }),
});

type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;
type SyncedDevices = Awaited<ReturnType<typeof launchSyncedDevices>>;

async function applyStep(
  devices: SyncedDevices,
  { deviceName, type, index, flag, clockOffsetMs }: Step,
) {
  const { services, syncStore, getState } = devices[deviceName];
  const serverId = getState().savedServers[index]?.id;
  const credentials = {
    origin: (flag ? devices.fake : devices.otherFake).baseUrl,
    token: `7|${TOKEN_SECRET}`,
    extraHeaders: [{ name: 'X-Access', value: HEADER_SECRET }],
  };
  const draft = { name: `${deviceName} ${index}`, credentials };
  const reference = { serverId, resourceUuid: 'storefront' };
  const actions = {
    add: () => services.servers.saveServer(draft),
    edit: () => serverId && services.servers.saveServer(draft, serverId),
    delete: () => serverId && services.servers.deleteServer(serverId),
    favourite: () => serverId && services.preferences.setFavourite(reference, flag),
    language: () => services.preferences.setPreference('language', flag ? 'de' : 'en'),
    upload: syncStore.upload,
    download: syncStore.download,
  };
  jest.setSystemTime(TEST_START_TIME.getTime() + clockOffsetMs);
  await actions[type]();
  await jest.advanceTimersByTimeAsync(0);
}

async function checkHistories(assertResult: (devices: SyncedDevices) => void) {
  await fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary, { maxLength: 30, size: 'max' }), async (steps) => {
      const devices = await launchSyncedDevices();
      for (const step of steps) await applyStep(devices, step);
      await devices.cloud.deliverAll();
      assertResult(devices);
    }),
    SETTINGS,
  );
}

it('converges on both devices under any order of edits and deliveries', async () => {
  await checkHistories(({ phone, tablet }) => {
    expect(phone.getState().syncRecords).toEqual(tablet.getState().syncRecords);
    expect(phone.getState().savedServers).toEqual(tablet.getState().savedServers);
  });
});

it('writes no token or header value to the sync store or the key-value store', async () => {
  await checkHistories(({ cloud, phone, tablet }) => {
    const storedText = [
      ...cloud.writtenValues,
      ...phone.device.storage.values(),
      ...tablet.device.storage.values(),
    ].join('\n');
    expect(storedText).not.toContain(TOKEN_SECRET);
    expect(storedText).not.toContain(HEADER_SECRET);
  });
});
