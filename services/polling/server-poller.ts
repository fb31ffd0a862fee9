import pLimit from 'p-limit';

import { createMonitor } from '@/domain/monitor/create-monitor';
import { addPendingEvents } from '@/domain/monitor/pending-events';
import { isTokenRefusal, toServerProblem } from '@/domain/server-problems';
import type { AppStore } from '@/store/app-store';
import { setMonitor, updateMonitor, updatePollStatus } from '@/store/mutations';
import type { Monitor } from '@/types/monitor';
import type { Server } from '@/types/server';
import type { ServerProblem, TokenRefusalKind } from '@/types/server-error';

import type { ConnectionService } from '../connection.service';
import { createPollCycle, type CycleOptions } from './poll-cycle';
import { createPollMemory } from './poll-memory';
import { runPollCycle } from './run-poll-cycle';

export interface PollerDependencies {
  store: AppStore;
  connections: ConnectionService;
  /** Runs after each cycle, also a skipped one, before the next one of that server can start. */
  onCycleEnd(serverId: string): Promise<void>;
}

/** Runs the cycles of one server, one after another. */
export interface ServerPoller {
  baseUrl: string;
  poll(options: CycleOptions): Promise<void>;
  /** The cycles that are under way or waiting. */
  countCycles(): number;
  waitUntilIdle(): Promise<void>;
  /** A cycle that is under way sends and stores nothing more. */
  close(): void;
}

/** The user is told once when a server that was being watched starts to refuse its token. */
function applyTokenRefusal(monitor: Monitor, tokenRefusal: TokenRefusalKind | null): Monitor {
  if (tokenRefusal === monitor.tokenRefusal) return monitor;
  const hasStoppedWatching = monitor.tokenRefusal === null && monitor.fetchedAt !== null;
  const event = { id: 'tokenRefused', type: 'tokenRefused' } as const;
  return { ...addPendingEvents(monitor, hasStoppedWatching ? [event] : []), tokenRefusal };
}

export function createServerPoller(
  { id: serverId, baseUrl }: Server,
  { store, connections, onCycleEnd }: PollerDependencies,
): ServerPoller {
  const enqueueCycle = pLimit(1);
  const memory = createPollMemory();
  let isClosed = false;

  function getMonitor(): Monitor {
    return store.getState().monitors[serverId] ?? createMonitor(baseUrl);
  }

  function commit(update: (monitor: Monitor) => Monitor): void {
    if (!isClosed) updateMonitor(store, serverId, update);
  }

  function reportProblem(problem: ServerProblem | null): void {
    if (!isClosed) updatePollStatus(store, serverId, { isPolling: false, problem });
  }

  function connectAndPoll(options: CycleOptions): Promise<ServerProblem | null> {
    const shared = { serverId, options, memory, getMonitor, commit, isObsolete: () => isClosed };
    return connections
      .getConnection(serverId)
      .then(
        (connection) => runPollCycle(createPollCycle({ ...shared, connection })),
        toServerProblem,
      );
  }

  async function runCycle(options: CycleOptions): Promise<void> {
    const hasRefusedToken = getMonitor().tokenRefusal !== null;
    if (isClosed) return;
    // Coolify locks a token that is refused repeatedly, so only the user retries one.
    if (hasRefusedToken && !options.isUserRequest) return onCycleEnd(serverId);
    if (hasRefusedToken) connections.closeConnection(serverId);

    updatePollStatus(store, serverId, { isPolling: true });
    let problem: ServerProblem | null = null;
    try {
      problem = await connectAndPoll(options);
      const tokenRefusal = problem && isTokenRefusal(problem.kind) ? problem.kind : null;
      commit((monitor) => applyTokenRefusal(monitor, tokenRefusal));
    } finally {
      reportProblem(problem);
    }
    await onCycleEnd(serverId);
  }

  // Cached data belongs to the address that it came from.
  if (store.getState().monitors[serverId]?.baseUrl !== baseUrl) {
    setMonitor(store, serverId, createMonitor(baseUrl));
  }
  const { tokenRefusal } = getMonitor();
  reportProblem(tokenRefusal && { kind: tokenRefusal });
  // Reading the token sends no request, and shows a missing one even while polling is off.
  connections.getConnection(serverId).catch((error: unknown) => {
    reportProblem(toServerProblem(error));
  });

  return {
    baseUrl,
    poll: (options) => enqueueCycle(runCycle, options),
    countCycles: () => enqueueCycle.activeCount + enqueueCycle.pendingCount,
    waitUntilIdle: () => enqueueCycle(() => undefined),
    close() {
      isClosed = true;
      connections.closeConnection(serverId);
    },
  };
}
