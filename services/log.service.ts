import type { LogOptions } from '@/domain/log/log-document';
import { formatLogText } from '@/domain/log/log-text';
import type { AppLifecycle, Unsubscribe } from '@/types/adapters/system';
import type { ResourceReference } from '@/types/resource';
import { runInSlices } from '@/utils/run-in-slices';

import type { ConnectionService } from './connection.service';
import { createDeploymentLogReader } from './log/deployment-log-reader';
import { createLogStore, type LogStore } from './log/log-state';
import { createLogStream } from './log/log-stream';
import { createRuntimeLogReader } from './log/runtime-log-reader';
import { startSearchRunner } from './log/search-runner';
import type { PollService } from './poll.service';

export interface LogReference extends ResourceReference {
  /** Absent for the runtime log of the app's container. */
  deploymentUuid?: string;
}

/** One log and the search in it. Its text stays in memory, and is never stored. */
export interface LogSession extends Pick<LogStore, 'getState' | 'getInitialState' | 'subscribe'> {
  /** Reads the log and follows it, also while polling is off. A closed session can open again. */
  open(): void;
  close(): void;
  /** Reads the log now. Resolves once the state shows the result. */
  refresh(): Promise<void>;
  search(query: string): void;
  /** Selects the next or the previous match, and wraps around at the ends. */
  moveToMatch(offset: 1 | -1): void;
  setOptions(options: Partial<LogOptions>): void;
  /** The whole redacted log, with the commands and timestamps that are shown. */
  getFullText(): Promise<string>;
}

export interface LogService {
  /** The session sends no request until it is opened. */
  createSession(reference: LogReference): LogSession;
}

interface LogServiceDependencies {
  connections: Pick<ConnectionService, 'getConnection'>;
  polling: Pick<PollService, 'refreshResource'>;
  lifecycle: AppLifecycle;
}

function createSession(
  { connections, polling, lifecycle }: LogServiceDependencies,
  { serverId, resourceUuid, deploymentUuid }: LogReference,
): LogSession {
  const store = createLogStore();
  const onEnd = (): void => void polling.refreshResource({ serverId, resourceUuid });
  const readLog =
    deploymentUuid === undefined
      ? createRuntimeLogReader(store, resourceUuid)
      : createDeploymentLogReader(store, { resourceUuid, deploymentUuid, onEnd });
  const stream = createLogStream({
    store,
    lifecycle,
    readLog,
    getConnection: () => connections.getConnection(serverId),
  });
  let subscriptions: Unsubscribe[] = [];

  function close(): void {
    subscriptions.forEach((unsubscribe) => unsubscribe());
    subscriptions = [];
  }

  return {
    getState: store.getState,
    getInitialState: store.getInitialState,
    subscribe: store.subscribe,
    open() {
      close();
      subscriptions = [startSearchRunner(store), stream.start()];
    },
    close,
    refresh: stream.readNow,
    search: (query) => store.setState({ query }),
    moveToMatch(offset) {
      const { searchResult, currentMatchIndex } = store.getState();
      const matchCount = searchResult?.matches.length ?? 0;
      if (matchCount === 0) return;
      store.setState({ currentMatchIndex: (currentMatchIndex + offset + matchCount) % matchCount });
    },
    setOptions(changes) {
      store.setState(({ options }) => ({ options: { ...options, ...changes } }));
    },
    async getFullText() {
      const { document, options } = store.getState();
      return document ? runInSlices(formatLogText(document, options)) : '';
    },
  };
}

export function createLogService(dependencies: LogServiceDependencies): LogService {
  return { createSession: (reference) => createSession(dependencies, reference) };
}
