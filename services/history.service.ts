import pLimit, { type Limit } from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { EMPTY_HISTORY } from '@/domain/deployments/history';
import { getResourceKey } from '@/domain/resources/resource-key';
import { toServerProblem } from '@/domain/server-problems';
import type { AppState, AppStore } from '@/store/app-store';
import { selectPollStatus, selectServer, selectServers } from '@/store/selectors';
import { watchState } from '@/store/watch-state';
import type { Unsubscribe } from '@/types/adapters/system';
import type { DeploymentHistory } from '@/types/history';
import type { ResourceReference } from '@/types/resource';
import { omitKey } from '@/utils/omit-key';

import type { ConnectionService } from './connection.service';
import { updateHistory } from './history/update-history';
import type { PollService } from './poll.service';

const MAX_CACHED_APP_COUNT = 30;

export interface HistoryService {
  /** By `getResourceKey`. Kept in memory only. */
  histories: StoreApi<Record<string, DeploymentHistory>>;
  /** Drops the histories of a server that is deleted or gets another address. Call it once. */
  watchServers(): void;
  /** Loads an app's history, and updates it whenever the poll sees a deployment or an outcome. */
  watchHistory(reference: ResourceReference): Unsubscribe;
  /** Pull to refresh and Retry, for a history that is being watched. */
  refreshHistory(reference: ResourceReference): Promise<void>;
}

interface HistoryDependencies {
  store: AppStore;
  connections: ConnectionService;
  polling: PollService;
}

interface CacheEntry extends ResourceReference {
  baseUrl: string | undefined;
  watcherCount: number;
  enqueueUpdate: Limit;
}

/** Changes when the history may have, and when the server can be reached again. */
function selectUpdateTriggers(state: AppState, reference: ResourceReference): unknown[] {
  const { serverId, resourceUuid } = reference;
  const monitor = state.monitors[serverId];
  const activeRows = monitor?.activeDeployments.filter(({ appUuid }) => appUuid === resourceUuid);
  return [
    selectPollStatus(state, serverId).problem === null,
    monitor?.cursors[resourceUuid]?.deploymentCount,
    monitor?.records[resourceUuid]?.lastDeployment?.uuid,
    activeRows?.map(({ uuid }) => uuid).join(),
  ];
}

export function createHistoryService(dependencies: HistoryDependencies): HistoryService {
  const { store, connections, polling } = dependencies;
  const histories = createStore<Record<string, DeploymentHistory>>(() => ({}));
  /** The least recently opened first. */
  const entries = new Map<string, CacheEntry>();

  function getBaseUrl(serverId: string): string | undefined {
    return selectServer(store.getState(), serverId)?.baseUrl;
  }

  function dropEntry(key: string): void {
    entries.delete(key);
    histories.setState((state) => omitKey(state, key), true);
  }

  function openEntry(reference: ResourceReference): CacheEntry {
    const key = getResourceKey(reference);
    const entry = entries.get(key) ?? {
      ...reference,
      baseUrl: getBaseUrl(reference.serverId),
      watcherCount: 0,
      enqueueUpdate: pLimit(1),
    };
    entry.watcherCount += 1;
    entries.delete(key);
    entries.set(key, entry);
    for (const [otherKey, { watcherCount }] of entries) {
      if (entries.size > MAX_CACHED_APP_COUNT && watcherCount === 0) dropEntry(otherKey);
    }
    return entry;
  }

  async function runUpdate(entry: CacheEntry): Promise<void> {
    const { serverId, resourceUuid: appUuid } = entry;
    const key = getResourceKey(entry);
    const isCached = (): boolean => entries.get(key) === entry;
    const shouldContinue = (): boolean => isCached() && entry.watcherCount > 0;
    const getRows = (): DeploymentHistory => histories.getState()[key] ?? EMPTY_HISTORY;
    const setRows = (changes: Partial<DeploymentHistory>): void => {
      if (isCached()) histories.setState({ [key]: { ...getRows(), ...changes } });
    };

    const monitor = store.getState().monitors[serverId];
    if (!monitor || !shouldContinue()) return;
    // Coolify locks a token that is refused repeatedly, so only the poll retries one.
    setRows({ problem: monitor.tokenRefusal && { kind: monitor.tokenRefusal } });
    if (monitor.tokenRefusal) return;
    try {
      const { client } = await connections.getConnection(serverId);
      await updateHistory({ client, appUuid, monitor, getRows, setRows, shouldContinue });
    } catch (error) {
      const problem = toServerProblem(error);
      setRows({ problem });
      // The app was deleted. A poll removes it from the snapshot, which the screen then explains.
      if (problem.kind === 'notFound') void polling.refreshResource(entry);
    }
  }

  return {
    histories,
    watchServers() {
      watchState(store, selectServers, () => {
        for (const [key, { serverId, baseUrl }] of entries) {
          if (getBaseUrl(serverId) !== baseUrl) dropEntry(key);
        }
      });
    },
    watchHistory(reference) {
      const entry = openEntry(reference);
      const unsubscribe = watchState(
        store,
        (state) => selectUpdateTriggers(state, reference),
        () => {
          // An update that is still waiting will see this change too.
          if (entry.enqueueUpdate.pendingCount === 0) void entry.enqueueUpdate(runUpdate, entry);
        },
      );
      return () => {
        entry.watcherCount -= 1;
        unsubscribe();
      };
    },
    async refreshHistory(reference) {
      const entry = entries.get(getResourceKey(reference));
      await entry?.enqueueUpdate(runUpdate, entry);
    },
  };
}
