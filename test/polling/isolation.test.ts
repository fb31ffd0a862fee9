import { MINUTE_MS, SECOND_MS } from '@/constants/time';
import { delay } from '@/utils/delay';

import {
  advanceUntilSettled,
  createFakeWithAppCount,
  listHistoryRequests,
  watchMonitor,
} from './watch-monitor';
import { installFakeClock } from '../support/fake-clock';
import { addServer, createTestDevice } from '../support/test-device';
import { runDeployment } from '../support/watch-server';

installFakeClock();

function failRequests(fake, pathPart: string, type: string) {
  fake.setFault(({ path }) => (path.includes(pathPart) ? { type } : null));
}

it("notifies one server's failure while another server hangs", async () => {
  const slowFake = createFakeWithAppCount(1);
  const fake = createFakeWithAppCount(1, { baseUrl: 'https://staging.pierlight.test' });
  const watch = await watchMonitor(slowFake, createTestDevice([slowFake, fake]));
  await addServer(watch.services, fake, { name: 'Staging' });
  failRequests(slowFake, '', 'stalledBody');
  runDeployment(fake, 'app-0', 'failed', { durationMs: 0 });
  void watch.services.polling.pollAllServers();
  await jest.advanceTimersByTimeAsync(SECOND_MS);

  expect(watch.getTitles()).toEqual(['app-0 failed to deploy']);
});

it("opens one app's incident while another app's request hangs", async () => {
  const watch = await watchMonitor(createFakeWithAppCount(6));
  failRequests(watch.fake, '/applications/app-0', 'timeout');
  runDeployment(watch.fake, 'app-5', 'failed', { durationMs: 0 });
  void watch.services.polling.pollAllServers();
  await jest.advanceTimersByTimeAsync(SECOND_MS);

  expect(watch.getIncidentStates()).toEqual(['open']);
});

it.each([
  ['the app list', '/applications'],
  ['the active list', '/deployments'],
])('finds a failure, and shows the problem, while %s fails', async (_, failingPath) => {
  const watch = await watchMonitor();
  watch.fake.setFault(({ path }) => (path === failingPath ? { type: 'badGateway' } : null));
  runDeployment(watch.fake, 'app-0', 'failed');
  await watch.poll(5 * MINUTE_MS);

  expect(watch.getIncidentStates()).toEqual(['open']);
  expect(watch.getProblem()).toMatchObject({ kind: 'serverFailure' });
});

it.each([
  ['timeout', 'timeout'],
  ['networkError', 'network'],
  ['badGateway', 'serverFailure'],
  ['htmlPage', 'notCoolify'],
  ['truncatedBody', 'malformedResponse'],
])('keeps the snapshot and its time when every request meets a %s', async (type, kind) => {
  const watch = await watchMonitor();
  const { records, fetchedAt } = watch.getMonitor();
  failRequests(watch.fake, '', type);
  await advanceUntilSettled(watch.poll());

  expect(watch.getProblem()).toMatchObject({ kind });
  expect(watch.getMonitor()).toMatchObject({ records, fetchedAt });
});

it('shows no problem when only one of the history checks fails', async () => {
  const watch = await watchMonitor(createFakeWithAppCount(2));
  failRequests(watch.fake, '/applications/app-0', 'badGateway');
  await watch.poll();

  expect(watch.getProblem()).toBeNull();
});

it('gives up the cycle, and shows the problem, when the history checks all time out', async () => {
  const watch = await watchMonitor(createFakeWithAppCount(30));
  failRequests(watch.fake, '/deployments/applications/', 'timeout');
  await advanceUntilSettled(watch.poll());

  expect(listHistoryRequests(watch.fake).length).toBeLessThanOrEqual(8);
  expect(watch.getProblem()).toMatchObject({ kind: 'timeout' });
});

it('reaches the other apps although the checks of many keep timing out', async () => {
  const watch = await watchMonitor(createFakeWithAppCount(20));
  watch.fake.setFault(({ path }) => (/\/app-\d$/.test(path) ? { type: 'timeout' } : null));
  runDeployment(watch.fake, 'app-19', 'failed');
  await advanceUntilSettled(watch.pollRepeatedly(3));

  expect(watch.getIncidentStates()).toEqual(['open']);
});

it('continues with the remaining apps after a cycle has met its deadline', async () => {
  const watch = await watchMonitor(createFakeWithAppCount(20));
  watch.fake.configure({ latencyMs: SECOND_MS });
  runDeployment(watch.fake, 'app-19', 'failed', { durationMs: 0 });
  await advanceUntilSettled(watch.services.polling.pollAllServers(delay(5500)));
  expect(watch.getIncidentStates()).toEqual([]);

  await advanceUntilSettled(watch.services.polling.pollAllServers(delay(5500)));
  expect(watch.getIncidentStates()).toEqual(['open']);
});
