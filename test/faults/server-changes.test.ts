import { MINUTE_MS, SECOND_MS } from '@/constants/time';
import { createFakeCoolify } from '@/dev/fake-coolify/fake-coolify';
import { writeSyncRecord } from '@/store/mutations';

import { createFakeWithAppCount, watchMonitor } from '../polling/watch-monitor';
import { installFakeClock } from '../support/fake-clock';
import { createTestDevice } from '../support/test-device';
import { runDeployment } from '../support/watch-server';

installFakeClock();

/** Starts a cycle that would find a failure, and returns while the response for `path` is late. */
async function startSlowCycle(path: string) {
  const fake = createFakeWithAppCount(1);
  const otherFake = createFakeCoolify({
    baseUrl: 'https://other.pierlight.test',
    token: '2|other-token',
  });
  otherFake.addApp({ name: 'billing', uuid: 'billing' });
  const watch = await watchMonitor(fake, createTestDevice([fake, otherFake]));
  runDeployment(fake, 'app-0', 'failed', { durationMs: 0 });
  fake.setFault((request) =>
    request.url.includes(path) ? { type: 'delay', durationMs: 5 * SECOND_MS } : null,
  );
  void watch.services.polling.refreshServer(watch.serverId);
  await jest.advanceTimersByTimeAsync(SECOND_MS);
  expect(watch.getState().pollStatuses[watch.serverId].isPolling).toBe(true);
  fake.clearRequests();
  return { watch, otherFake };
}

describe.each(['/version', '/v1/applications', '/v1/deployments', 'skip=0'])(
  'while the response for %s is under way',
  (path) => {
    it('a deleted server does not come back', async () => {
      const { watch } = await startSlowCycle(path);
      await watch.services.servers.deleteServer(watch.serverId);
      await watch.poll(MINUTE_MS);

      const { monitors, resources, pollStatuses } = watch.getState();
      expect([monitors, resources, pollStatuses]).toEqual([{}, {}, {}]);
      expect(watch.device.storage.has(`monitor.${watch.serverId}`)).toBe(false);
      expect(watch.getTitles()).toEqual([]);
      expect(watch.fake.requests).toEqual([]);
    });

    it("a server with a new address receives none of the old address's data", async () => {
      const { watch, otherFake } = await startSlowCycle(path);
      const credentials = { origin: otherFake.baseUrl, token: otherFake.token, extraHeaders: [] };
      await watch.services.servers.saveServer({ name: 'Production', credentials }, watch.serverId);
      await watch.poll(MINUTE_MS);

      expect(Object.keys(watch.getMonitor().records)).toEqual(['billing']);
      expect(watch.getMonitor().incidents).toEqual([]);
      expect(watch.fake.requests).toEqual([]);
    });

    it('a renamed server notifies the failure once', async () => {
      const { watch } = await startSlowCycle(path);
      const credentials = { origin: watch.fake.baseUrl, token: watch.fake.token, extraHeaders: [] };
      await watch.services.servers.saveServer({ name: 'Live', credentials }, watch.serverId);
      await jest.advanceTimersByTimeAsync(MINUTE_MS);

      expect(watch.getTitles()).toEqual(['app-0 failed to deploy']);
    });

    it('an address from another device does not receive the token', async () => {
      const { watch, otherFake } = await startSlowCycle(path);
      const [{ id: serverId, ...server }] = watch.getState().savedServers;
      const movedServer = { ...server, baseUrl: otherFake.baseUrl };
      writeSyncRecord(watch.services.store, { type: 'server', serverId, server: movedServer });
      await watch.poll(MINUTE_MS);

      expect(otherFake.requests).toEqual([]);
      expect(watch.getProblem()).toMatchObject({ kind: 'tokenMissing' });
    });

    it('demo mode ends the requests, and the failure is found after it', async () => {
      const { watch } = await startSlowCycle(path);
      watch.services.preferences.setDemoMode(true);
      await watch.poll(MINUTE_MS);
      expect(watch.fake.requests).toEqual([]);

      watch.fake.setFault(null);
      watch.services.preferences.setDemoMode(false);
      await watch.poll();
      expect(watch.getIncidentStates()).toEqual(['open']);
    });
  },
);
