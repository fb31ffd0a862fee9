import { MAX_SUMMARY_LENGTH } from '@/constants/limits';
import { DAY_MS, MINUTE_MS } from '@/constants/time';
import { createFakeCoolify } from '@/dev/fake-coolify/fake-coolify';

import { createFakeWithAppCount, watchMonitor } from '../polling/watch-monitor';
import { installFakeClock } from '../support/fake-clock';
import { runDeployment } from '../support/watch-server';

/** Android reads a row through a 2 MB cursor window, and AsyncStorage's database holds 6 MB. */
const MAX_ENTRY_BYTES = 2_000_000;
const MAX_TOTAL_BYTES = 6_000_000;

installFakeClock();

it("stays under Android's limits when 1,000 apps fail and nothing is delivered", async () => {
  const fake = createFakeCoolify({ rateLimit: Infinity });
  const apps = Array.from({ length: 1000 }, (_, index) => {
    const name = `customer-portal-frontend-${index}`;
    const app = fake.addApp({ name, siteUrl: `https://${name}.apps.example.com` });
    fake.addEndedDeployment(app, { ageMs: DAY_MS, logEntries: [] });
    return app;
  });
  const watch = await watchMonitor(fake);
  jest.spyOn(watch.services.notifications, 'deliverPendingEvents').mockResolvedValue();
  const text = 'error: '.padEnd(MAX_SUMMARY_LENGTH, 'long text ');
  const logEntries = [{ output: `Deployment failed: ${text}`, type: 'stderr' }];
  for (const app of apps) runDeployment(fake, app.uuid, 'failed', { message: text, logEntries });
  await watch.pollRepeatedly(13, MINUTE_MS);

  expect(watch.getMonitor().incidents).toHaveLength(500);
  expect(watch.getMonitor().pendingEvents).toHaveLength(300);
  const sizes = [...watch.device.storage].map(([key, value]) => Buffer.byteLength(key + value));
  expect(Math.max(...sizes)).toBeLessThan(MAX_ENTRY_BYTES);
  expect(sizes.reduce((sum, size) => sum + size)).toBeLessThan(MAX_TOTAL_BYTES);
});

it('drops a closed incident after 30 days, and keeps an open one', async () => {
  const watch = await watchMonitor();
  runDeployment(watch.fake, 'app-0', 'failed');
  await watch.poll();
  watch.dismissIncidents();
  runDeployment(watch.fake, 'app-0', 'failed');
  await watch.poll();
  await watch.poll(30 * DAY_MS);

  expect(watch.getIncidentStates()).toEqual(['open']);
});

it("keeps 200 incidents, and another app's card among them", async () => {
  const watch = await watchMonitor(createFakeWithAppCount(2));
  const { uuid } = runDeployment(watch.fake, 'app-1', 'failed');
  for (let index = 0; index < 220; index += 1) {
    runDeployment(watch.fake, 'app-0', 'failed', { logEntries: [] });
  }
  await watch.poll();

  expect(watch.getMonitor().incidents).toHaveLength(200);
  expect(watch.getMonitor().incidents).toContainEqual(expect.objectContaining({ id: uuid }));
});

it('does not collect the outcomes that follow a deployment that never ends', async () => {
  const watch = await watchMonitor();
  watch.fake.startDeployment('app-0', { queuedMs: Infinity });
  for (let index = 0; index < 5; index += 1) {
    runDeployment(watch.fake, 'app-0', 'finished');
    await watch.poll();
  }

  expect(watch.getMonitor().cursors['app-0'].reportedDeployments).toHaveLength(1);
});

it('writes the monitor once in a cycle that finds nothing', async () => {
  const watch = await watchMonitor(createFakeWithAppCount(10));
  const setItem = jest.spyOn(watch.device.adapters.keyValueStore, 'setItem');
  await watch.poll(5 * MINUTE_MS);

  expect(setItem).toHaveBeenCalledTimes(1);
});

it('keeps only the tombstone of a deleted server', async () => {
  const { services, serverId, device } = await watchMonitor();
  services.preferences.setFavourite({ serverId, resourceUuid: 'app-0' }, true);
  services.preferences.setMuted({ serverId, resourceUuid: 'app-0' }, true);
  await services.servers.deleteServer(serverId);
  await jest.advanceTimersByTimeAsync(0);

  expect([...device.storage.keys()].sort()).toEqual(['device', `record.server.${serverId}`]);
  expect(services.store.getState().device.mutedResourceKeys).toEqual([]);
  expect(device.secrets.size).toBe(0);
});
