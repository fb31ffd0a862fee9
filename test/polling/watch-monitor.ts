import { SECOND_MS } from '@/constants/time';
import {
  createFakeCoolify,
  type FakeCoolify,
  type FakeCoolifyOptions,
} from '@/dev/fake-coolify/fake-coolify';
import { groupIncidents } from '@/domain/incidents';
import type { Services } from '@/services/create-services';

import { createTestDevice, launchServices } from '../support/test-device';
import { getNotificationTitles, pollAfter, watchServer } from '../support/watch-server';

/** Its apps are `app-0`, `app-1` and so on, by name and by uuid. */
export function createFakeWithAppCount(appCount: number, options: FakeCoolifyOptions = {}) {
  const fake = createFakeCoolify(options);
  for (let index = 0; index < appCount; index += 1) {
    fake.addApp({ name: `app-${index}`, uuid: `app-${index}` });
  }
  return fake;
}

export function countRequests(fake: FakeCoolify, path: string) {
  return fake.requests.filter((request) => request.path === path).length;
}

export function listHistoryRequests(fake: FakeCoolify) {
  return fake.requests.filter(({ path }) => path.startsWith('/deployments/applications/'));
}

/** The history requests that return rows, unlike those that only count them. */
export function listRowRequests(fake: FakeCoolify) {
  return listHistoryRequests(fake).filter(({ query }) => query.skip !== '1000000');
}

/** Advances the clock until `promise` has settled. */
export async function advanceUntilSettled<Result>(promise: Promise<Result>): Promise<Result> {
  let isSettled = false;
  const markSettled = () => (isSettled = true);
  promise.then(markSettled, markSettled);
  await jest.advanceTimersByTimeAsync(0);
  while (!isSettled) await jest.advanceTimersByTimeAsync(SECOND_MS);
  return promise;
}

/** `watchServer` with accessors for the server's state. The baseline's requests are cleared. */
export async function watchMonitor(
  fake = createFakeWithAppCount(1),
  device = createTestDevice([fake]),
) {
  const { serverId, services } = await watchServer(fake, device);
  fake.clearRequests();

  const watch = {
    fake,
    device,
    serverId,
    services: services as Services,
    getState: () => watch.services.store.getState(),
    getMonitor: () => watch.getState().monitors[serverId],
    getProblem: () => watch.getState().pollStatuses[serverId].problem,
    getResource: (uuid = 'app-0') =>
      watch.getState().resources[serverId].find((resource) => resource.uuid === uuid),
    getIncidentStates: () => watch.getMonitor().incidents.map(({ state }) => state),
    getTitles: () => getNotificationTitles(device),
    poll: (elapsedMs?: number) => pollAfter(watch.services, elapsedMs),
    async pollRepeatedly(cycleCount: number, elapsedMs?: number) {
      for (let index = 0; index < cycleCount; index += 1) await watch.poll(elapsedMs);
    },
    dismissIncidents: () =>
      groupIncidents(watch.getMonitor().incidents).forEach(watch.services.incidents.dismissGroup),
    async relaunch() {
      await jest.advanceTimersByTimeAsync(0);
      watch.services = await launchServices(device);
    },
  };
  return watch;
}
