import { watchMonitor } from '../polling/watch-monitor';
import { installFakeClock } from '../support/fake-clock';
import { addServer } from '../support/test-device';

installFakeClock();

describe('a failing keychain', () => {
  const KEYCHAIN_PROBLEM = { kind: 'keychainUnavailable' };

  function failOnce(watch, method: string) {
    const { secretStore } = watch.device.adapters;
    jest.spyOn(secretStore, method).mockRejectedValueOnce(new Error('errSecNotAvailable'));
  }

  it('is reported, and polling resumes when it works again', async () => {
    const watch = await watchMonitor();
    failOnce(watch, 'getSecret');
    await watch.relaunch();
    await jest.advanceTimersByTimeAsync(0);
    expect(watch.getProblem()).toMatchObject(KEYCHAIN_PROBLEM);

    await watch.poll();
    expect(watch.getProblem()).toBeNull();
  });

  it('refuses a new server, and stores nothing of it', async () => {
    const watch = await watchMonitor();
    failOnce(watch, 'setSecret');

    await expect(addServer(watch.services, watch.fake)).rejects.toMatchObject(KEYCHAIN_PROBLEM);
    expect(watch.getState().savedServers).toHaveLength(1);
  });

  it('refuses a deletion, so that no token is left without its server', async () => {
    const watch = await watchMonitor();
    failOnce(watch, 'deleteSecret');

    await expect(watch.services.servers.deleteServer(watch.serverId)).rejects.toMatchObject(
      KEYCHAIN_PROBLEM,
    );
    expect(watch.getState().savedServers).toHaveLength(1);
  });

  it('asks for the token again when its entry is corrupt', async () => {
    const watch = await watchMonitor();
    watch.device.secrets.forEach((_, key, secrets) => secrets.set(key, '{'));
    await watch.relaunch();
    await watch.poll();

    expect(watch.getProblem()).toMatchObject({ kind: 'tokenMissing' });
  });
});
