import pLimit, { type Limit } from 'p-limit';

import { RESERVED_REQUEST_COUNT } from '@/constants/polling';
import { SECOND_MS } from '@/constants/time';
import { ignoreServerError } from '@/domain/server-problems';
import type { AppStore } from '@/store/app-store';
import { selectResource, selectServer } from '@/store/selectors';
import type { Monitor } from '@/types/monitor';
import type { Resource, ResourceReference } from '@/types/resource';
import { delay } from '@/utils/delay';

import type { ConnectionService } from '../connection.service';
import type { PollService } from '../poll.service';

const REFRESH_INTERVAL_MS = 3 * SECOND_MS;
/** Above the reserve, so that following an action does not starve the regular history checks. */
const MIN_REMAINING_REQUEST_COUNT = 2 * RESERVED_REQUEST_COUNT;

export interface ActionDependencies {
  store: AppStore;
  connections: ConnectionService;
  polling: PollService;
}

/** `removed` means that the resource or its server is no longer shown, or has another address. */
export type WaitResult = 'met' | 'timeout' | 'removed';

/** Polls until `isMet` returns true or `timeoutMs` has passed, also while polling is off. */
export type WaitUntil = (
  reference: ResourceReference,
  isMet: (resource: Resource, monitor: Monitor) => boolean,
  timeoutMs: number,
) => Promise<WaitResult>;

/** Returns a check that is true once the server is no longer shown, or has another address. */
export function createServerChangeCheck(store: AppStore, serverId: string): () => boolean {
  const getBaseUrl = (): string | undefined => selectServer(store.getState(), serverId)?.baseUrl;
  const baseUrl = getBaseUrl();
  return () => baseUrl === undefined || getBaseUrl() !== baseUrl;
}

export function createResourceWaiter({
  store,
  connections,
  polling,
}: ActionDependencies): WaitUntil {
  const queuesByServerId = new Map<string, Limit>();

  async function refreshAfterInterval(reference: ResourceReference): Promise<void> {
    await delay(REFRESH_INTERVAL_MS);
    const { client } = await connections.getConnection(reference.serverId);
    const remainingCount = client.getResponseMetadata().remainingRequestCount ?? Infinity;
    if (remainingCount >= MIN_REMAINING_REQUEST_COUNT) await polling.refreshResource(reference);
  }

  // The refreshes of a server share one queue, so the request rate does not grow with their number.
  async function waitForRefresh(reference: ResourceReference): Promise<void> {
    const enqueue = queuesByServerId.get(reference.serverId) ?? pLimit(1);
    queuesByServerId.set(reference.serverId, enqueue);
    await enqueue(refreshAfterInterval, reference).catch(ignoreServerError);
  }

  return async (reference, isMet, timeoutMs) => {
    const startedAtMs = Date.now();
    const hasServerChanged = createServerChangeCheck(store, reference.serverId);
    while (true) {
      const state = store.getState();
      const resource = selectResource(state, reference);
      const monitor = state.monitors[reference.serverId];
      if (!resource || !monitor || hasServerChanged()) return 'removed';
      if (isMet(resource, monitor)) return 'met';
      // The difference is negative after the device clock was set back.
      if (Math.abs(Date.now() - startedAtMs) >= timeoutMs) return 'timeout';
      await waitForRefresh(reference);
    }
  };
}
