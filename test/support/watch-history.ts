import type { FakeCoolify } from '@/dev/fake-coolify/fake-coolify';
import { getResourceKey } from '@/domain/resources/resource-key';

import { createFakeWithApps, watchServer } from './watch-server';

/** The app `api` with the hourly deployments `run-1` (the oldest) to `run-<rowCount>`. */
export function createHistoryFake(rowCount: number) {
  const fake = createFakeWithApps('api');
  for (let number = 1; number <= rowCount; number += 1) {
    const ageMs = (rowCount - number + 1) * 3_600_000;
    fake.addEndedDeployment('api', { uuid: `run-${number}`, message: `Change ${number}`, ageMs });
  }
  return fake;
}

/** The requests that return rows with their logs, as `skip+take` or as a deployment's uuid. */
export function getRowRequests(fake: FakeCoolify) {
  return fake.requests
    .filter(({ path, query }) => path.startsWith('/deployments/') && !(Number(query.skip) > 1000))
    .map(({ path, query }) => (query.take ? `${query.skip}+${query.take}` : path.split('/')[2]));
}

/** Launches the services with `fake` saved, and returns the controls for the history of `api`. */
export async function launchHistory(fake: FakeCoolify) {
  const { services, serverId } = await watchServer(fake);
  const reference = { serverId, resourceUuid: 'api' };
  const getHistory = () => services.history.histories.getState()[getResourceKey(reference)];
  fake.clearRequests();
  return {
    fake,
    services,
    reference,
    getHistory,
    getUuids: () => getHistory().deployments.map(({ uuid }) => uuid),
    /** Returns the function that closes it. */
    async openHistory(resourceUuid = 'api') {
      const closeHistory = services.history.watchHistory({ serverId, resourceUuid });
      await jest.advanceTimersByTimeAsync(0);
      return closeHistory;
    },
  };
}
