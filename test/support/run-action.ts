import {
  createFakeCoolify,
  type FakeCoolify,
  type FakeCoolifyOptions,
} from '@/dev/fake-coolify/fake-coolify';
import { getResourceKey } from '@/domain/resources/resource-key';
import { selectResource } from '@/store/selectors';
import type { Action } from '@/types/action';

import type { TestDevice } from './test-device';
import { watchServer } from './watch-server';

export const OLD_COMMIT = 'a1b2c3d'.padEnd(40, '0');
const LIVE_COMMIT = 'e4f5a6b'.padEnd(40, '0');
export const REDEPLOY: Action = { type: 'redeploy', skipBuildCache: false };

/** The app `api` with two finished deployments, the service `search` and the database `postgres`. */
export function createActionFake(options: FakeCoolifyOptions = {}) {
  const fake = createFakeCoolify(options);
  fake.addApp({
    name: 'api',
    uuid: 'api',
    buildPack: 'nixpacks',
    siteUrl: 'https://api.example.com',
  });
  fake.addEndedDeployment('api', { commit: OLD_COMMIT, message: 'Add search', ageMs: 7_200_000 });
  fake.addEndedDeployment('api', { commit: LIVE_COMMIT, message: 'Add tags', ageMs: 3_600_000 });
  fake.addService({ name: 'search', uuid: 'search', containerNames: ['indexer', 'index-db'] });
  fake.addDatabase({ name: 'postgres', uuid: 'postgres' });
  return fake;
}

export function getPostRequests(fake: FakeCoolify) {
  return fake.requests.filter(({ method }) => method === 'POST');
}

/** Launches the services without the poll timer, so only an action's own tracking polls. */
export async function launchActions(fake = createActionFake(), testDevice?: TestDevice) {
  const { services, serverId, device } = await watchServer(fake, testDevice);
  fake.clearRequests();

  function getResource(resourceUuid: string) {
    return selectResource(services.store.getState(), { serverId, resourceUuid })!;
  }

  return {
    fake,
    device,
    services,
    serverId,
    getResource,
    runAction: (resourceUuid: string, action: Action) =>
      services.actions.runAction(getResource(resourceUuid), action),
    getPendingAction: (resourceUuid: string) =>
      services.actions.pendingActions.getState()[getResourceKey({ serverId, resourceUuid })],
  };
}

/** Lets `durationMs` pass, and returns the value of `promise`. */
export async function resolveAfter<Value>(promise: Promise<Value>, durationMs: number) {
  await jest.advanceTimersByTimeAsync(durationMs);
  return promise;
}
