import { MINUTE_MS, SECOND_MS } from '@/constants/time';
import { removeMonitor, updateMonitor } from '@/store/mutations';
import { selectServers } from '@/store/selectors';
import { watchState } from '@/store/watch-state';
import type { AppLifecycle, Unsubscribe } from '@/types/adapters/system';
import type { ResourceReference } from '@/types/resource';
import type { Server } from '@/types/server';

import {
  createServerPoller,
  type PollerDependencies,
  type ServerPoller,
} from './polling/server-poller';

export interface PollService {
  /** Keeps one poller for each server that is shown. Call it once, after the store has loaded. */
  watchServers(): void;
  /** Polls at the chosen interval, and on returning to the foreground or the network. */
  startTimer(): Unsubscribe;
  /** Pull to refresh and Retry. It also works while polling is off. */
  refreshServer(serverId: string): Promise<void>;
  /** A light cycle that follows an action on one resource. */
  refreshResource(reference: ResourceReference): Promise<void>;
  /** One automatic cycle for every server. At `deadline` it stops waiting for responses. */
  pollAllServers(deadline?: Promise<void>): Promise<void>;
  /** Resolves once the cycles that are under way or waiting have ended. */
  waitUntilIdle(): Promise<void>;
  /** Discards the cycle under way and the refusals, after the credentials have changed. */
  resetServer(serverId: string): void;
}

export function createPollService(
  dependencies: PollerDependencies,
  lifecycle: AppLifecycle,
): PollService {
  const { store } = dependencies;
  const pollers = new Map<string, ServerPoller>();

  function closePoller(serverId: string): void {
    pollers.get(serverId)?.close();
    pollers.delete(serverId);
  }

  function reconcilePollers(servers: Server[]): void {
    for (const [serverId, { baseUrl }] of pollers) {
      const isCurrent = servers.some(({ id, baseUrl: url }) => id === serverId && url === baseUrl);
      if (!isCurrent) closePoller(serverId);
    }
    const { monitors, savedServers } = store.getState();
    const knownIds = new Set([...servers, ...savedServers].map(({ id }) => id));
    for (const serverId of Object.keys(monitors)) {
      if (!knownIds.has(serverId)) removeMonitor(store, serverId);
    }
    for (const server of servers) {
      if (!pollers.has(server.id)) pollers.set(server.id, createServerPoller(server, dependencies));
    }
  }

  async function pollAllServers(deadline?: Promise<void>): Promise<void> {
    const options = { isUserRequest: false, budgetMs: MINUTE_MS, deadline };
    await Promise.all([...pollers.values()].map((poller) => poller.poll(options)));
  }

  function pollIdleServers(intervalMs: number): void {
    for (const poller of pollers.values()) {
      if (poller.countCycles() > 0) continue;
      void poller.poll({ isUserRequest: false, budgetMs: intervalMs });
    }
  }

  function pollUnlessOff(): void {
    const { preferences, device } = store.getState();
    // The demo has no stored snapshot to show, and costs no request.
    if (preferences.pollSeconds === 0 && !device.demoMode) return;
    for (const poller of pollers.values()) {
      // The cycle under way may be about to fail on the lost connection, so one more can wait.
      if (poller.countCycles() > 1) continue;
      void poller.poll({ isUserRequest: false, budgetMs: MINUTE_MS });
    }
  }

  function startTimer(): Unsubscribe {
    let timer: ReturnType<typeof setInterval> | undefined;
    const subscriptions = [
      watchState(
        store,
        ({ preferences, device }) => ({ seconds: preferences.pollSeconds, demo: device.demoMode }),
        ({ seconds }) => {
          const intervalMs = seconds * SECOND_MS;
          clearInterval(timer);
          if (intervalMs > 0) timer = setInterval(() => pollIdleServers(intervalMs), intervalMs);
          // A change of mode reaches this listener while the pollers are still being replaced.
          queueMicrotask(pollUnlessOff);
        },
      ),
      lifecycle.onForegroundChange((isInForeground) => {
        if (isInForeground) pollUnlessOff();
      }),
      lifecycle.onReconnect(pollUnlessOff),
    ];
    return () => {
      clearInterval(timer);
      subscriptions.forEach((unsubscribe) => unsubscribe());
    };
  }

  return {
    watchServers() {
      watchState(store, selectServers, reconcilePollers);
    },
    startTimer,
    pollAllServers,
    async refreshServer(serverId) {
      await pollers.get(serverId)?.poll({ isUserRequest: true, budgetMs: MINUTE_MS });
    },
    async refreshResource({ serverId, resourceUuid }) {
      const options = { isUserRequest: false, budgetMs: 0, focusUuid: resourceUuid };
      await pollers.get(serverId)?.poll(options);
    },
    async waitUntilIdle() {
      await Promise.all([...pollers.values()].map((poller) => poller.waitUntilIdle()));
    },
    resetServer(serverId) {
      closePoller(serverId);
      updateMonitor(store, serverId, (monitor) => ({ ...monitor, tokenRefusal: null }));
      reconcilePollers(selectServers(store.getState()));
    },
  };
}
