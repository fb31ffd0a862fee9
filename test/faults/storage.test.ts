import { MINUTE_MS } from '@/constants/time';

import { watchMonitor } from '../polling/watch-monitor';
import { installFakeClock } from '../support/fake-clock';
import { runDeployment } from '../support/watch-server';

installFakeClock();

/** A server with a dismissed incident, a favourite, a muted app and a changed preference. */
async function watchWithSettings() {
  const watch = await watchMonitor();
  const { serverId, services } = watch;
  runDeployment(watch.fake, 'app-0', 'failed');
  await watch.poll();
  watch.dismissIncidents();
  services.preferences.setFavourite({ serverId, resourceUuid: 'app-0' }, true);
  services.preferences.setMuted({ serverId, resourceUuid: 'app-1' }, true);
  services.preferences.setPreference('pollSeconds', 60);
  await jest.advanceTimersByTimeAsync(0);
  return watch;
}

function findKey(watch, prefix: string): string {
  return [...watch.device.storage.keys()].find((key) => key.startsWith(prefix));
}

const KEY_PREFIXES = [
  'device',
  'monitor.',
  'record.server.',
  'record.favourite.',
  'record.preference.',
];

describe('a corrupt value', () => {
  it.each(['', '{"version":1,"da', 'null', '{"version":1,"data":[]}'])(
    'such as %p costs only its own record, and is reported',
    async (text) => {
      const watch = await watchWithSettings();
      const { savedServers, preferences, device, monitors } = watch.getState();
      watch.device.storage.set(findKey(watch, 'record.favourite.'), text);
      await watch.relaunch();

      expect(watch.getState()).toMatchObject({ savedServers, preferences, device, monitors });
      expect(watch.getState().storageProblem).toBe('readFailed');
    },
  );

  it.each(KEY_PREFIXES)('under %s is reported at one launch only', async (prefix) => {
    const watch = await watchWithSettings();
    watch.device.storage.set(findKey(watch, prefix), '{');
    await watch.relaunch();
    await watch.relaunch();

    expect(watch.getState().storageProblem).toBeNull();
  });

  it('in place of the monitor is rebuilt from the server without a notification', async () => {
    const watch = await watchWithSettings();
    watch.device.storage.set(findKey(watch, 'monitor.'), '{');
    await watch.relaunch();
    await watch.poll();

    expect(watch.getResource()).toBeDefined();
    expect(watch.getTitles()).toHaveLength(1);
  });

  it('inside the monitor costs only that item', async () => {
    const watch = await watchWithSettings();
    const key = findKey(watch, 'monitor.');
    const stored = JSON.parse(watch.device.storage.get(key));
    stored.data.incidents.unshift({ id: 7 });
    watch.device.storage.set(key, JSON.stringify(stored));
    await watch.relaunch();

    expect(watch.getIncidentStates()).toEqual(['dismissed']);
  });
});

describe.each(KEY_PREFIXES)('the value under %s', (prefix) => {
  it('is left untouched when a later release wrote it', async () => {
    const watch = await watchWithSettings();
    const key = findKey(watch, prefix);
    const text = '{"version":2,"data":"a later format"}';
    watch.device.storage.set(key, text);
    await watch.relaunch();
    watch.services.preferences.setPreference('pollSeconds', 15);
    await watch.poll();

    expect(watch.device.storage.get(key)).toBe(text);
  });

  it('is back, with everything else, at the launch after a failed read', async () => {
    const watch = await watchWithSettings();
    const { syncRecords, device } = watch.getState();
    const { keyValueStore } = watch.device.adapters;
    const getItem = jest.spyOn(keyValueStore, 'getItem').mockImplementation(async (key) => {
      if (key.startsWith(prefix)) throw new Error('I/O error');
      return watch.device.storage.get(key) ?? null;
    });
    await watch.relaunch();
    await watch.poll();
    expect(watch.getState().storageProblem).toBe('readFailed');

    getItem.mockRestore();
    await watch.relaunch();
    expect(watch.getState()).toMatchObject({ syncRecords, device, storageProblem: null });
    expect(watch.getIncidentStates()).toEqual(['dismissed']);
  });
});

it('changes nothing when the stored keys cannot be listed', async () => {
  const watch = await watchWithSettings();
  const entries = new Map(watch.device.storage);
  jest
    .spyOn(watch.device.adapters.keyValueStore, 'getAllKeys')
    .mockRejectedValueOnce(new Error('I/O error'));

  await expect(watch.relaunch()).rejects.toThrow('I/O error');
  expect(watch.device.storage).toEqual(entries);
});

describe('on a full disk', () => {
  async function watchFailureOnFullDisk() {
    const watch = await watchWithSettings();
    const setItem = jest.spyOn(watch.device.adapters.keyValueStore, 'setItem');
    setItem.mockRejectedValue(new Error('SQLITE_FULL'));
    runDeployment(watch.fake, 'app-0', 'failed');
    await watch.poll();
    return { watch, freeDisk: () => setItem.mockRestore() };
  }

  it('a failure is still notified, and the problem is reported', async () => {
    const { watch } = await watchFailureOnFullDisk();

    expect(watch.getTitles()).toHaveLength(2);
    expect(watch.getState().storageProblem).toBe('writeFailed');
  });

  it('the changes are written once there is space', async () => {
    const { watch, freeDisk } = await watchFailureOnFullDisk();
    watch.services.preferences.setPreference('language', 'de');
    await jest.advanceTimersByTimeAsync(0);
    freeDisk();
    await watch.poll();
    expect(watch.getState().storageProblem).toBeNull();

    await watch.relaunch();
    expect(watch.getState().preferences.language).toBe('de');
  });

  it('the next launch finds the unstored failure again', async () => {
    const { watch } = await watchFailureOnFullDisk();
    await watch.relaunch();
    await watch.poll(MINUTE_MS);

    expect(watch.getIncidentStates()).toEqual(['dismissed', 'open']);
  });
});

it('stores a dismissal at once while a cycle hangs', async () => {
  const watch = await watchMonitor();
  runDeployment(watch.fake, 'app-0', 'failed');
  await watch.poll();
  watch.fake.failNextRequest({ type: 'stalledBody' });
  void watch.services.polling.pollAllServers();
  await jest.advanceTimersByTimeAsync(0);
  watch.dismissIncidents();
  await watch.relaunch();

  expect(watch.getIncidentStates()).toEqual(['dismissed']);
});
