import { RESERVED_REQUEST_COUNT } from '@/constants/polling';
import { SECOND_MS } from '@/constants/time';
import { toServerProblem } from '@/domain/server-problems';
import type { AppLifecycle, Unsubscribe } from '@/types/adapters/system';
import type { Connection } from '@/types/server-client';
import type { ServerErrorKind, ServerProblem } from '@/types/server-error';

import type { LogStore } from './log-state';

const FIRST_RETRY_DELAY_MS = 2 * SECOND_MS;
const MAX_RETRY_DELAY_MS = 30 * SECOND_MS;
/** The shortest delay while Coolify's rate limit is nearly used up. */
const THROTTLED_DELAY_MS = 15 * SECOND_MS;
const CHARACTERS_PER_SECOND = 500_000;

/** Any other problem needs the user, and Coolify locks a token that is refused repeatedly. */
const TRANSIENT_KINDS: ServerErrorKind[] = [
  'timeout',
  'network',
  'serverFailure',
  'malformedResponse',
  'notCoolify',
  'rateLimited',
  'keychainUnavailable',
];

/** Reads the log into its store. Resolves to the delay until the next read, or null for none. */
export type LogReader = (connection: Connection) => Promise<number | null>;

interface LogStream {
  /** Reads now and then repeatedly, while the app is in the foreground. */
  start(): Unsubscribe;
  readNow(): Promise<void>;
}

interface LogStreamDependencies {
  store: LogStore;
  lifecycle: AppLifecycle;
  getConnection(): Promise<Connection>;
  readLog: LogReader;
}

/** Each response holds the whole log, so a large one is read less often than `minDelayMs`. */
export function getStreamDelayMs(characterCount: number, minDelayMs: number): number {
  return Math.max(minDelayMs, (characterCount / CHARACTERS_PER_SECOND) * SECOND_MS);
}

function getRetryDelayMs(problem: ServerProblem, failureCount: number): number | null {
  if (!TRANSIENT_KINDS.includes(problem.kind)) return null;
  const backoffMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS);
  return Math.max(backoffMs, (problem.retryAtMs ?? 0) - Date.now());
}

export function createLogStream(dependencies: LogStreamDependencies): LogStream {
  const { store, lifecycle, getConnection, readLog } = dependencies;
  let isStarted = false;
  let failureCount = 0;
  let nextReadAtMs: number | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let pendingRead: Promise<void> | null = null;

  async function readOnce(): Promise<number | null> {
    store.setState({ isReading: true });
    try {
      const connection = await getConnection();
      const delayMs = await readLog(connection);
      failureCount = 0;
      store.setState({ isReading: false, problem: null, isReconnecting: false });
      const { remainingRequestCount } = connection.client.getResponseMetadata();
      const isThrottled = (remainingRequestCount ?? Infinity) < RESERVED_REQUEST_COUNT;
      return delayMs !== null && isThrottled ? Math.max(delayMs, THROTTLED_DELAY_MS) : delayMs;
    } catch (error) {
      const problem = toServerProblem(error);
      const delayMs = getRetryDelayMs(problem, failureCount);
      failureCount += 1;
      store.setState({ isReading: false, problem, isReconnecting: delayMs !== null });
      return delayMs;
    }
  }

  function updateTimer(): void {
    clearTimeout(timer);
    if (!isStarted || nextReadAtMs === null || !lifecycle.isInForeground()) return;
    timer = setTimeout(readNow, Math.max(0, nextReadAtMs - Date.now()));
  }

  function readNow(): Promise<void> {
    pendingRead ??= readOnce().then((delayMs) => {
      pendingRead = null;
      nextReadAtMs = delayMs === null ? null : Date.now() + delayMs;
      updateTimer();
    });
    return pendingRead;
  }

  function retryAfterReconnect(): void {
    if (!store.getState().isReconnecting) return;
    nextReadAtMs = Date.now();
    updateTimer();
  }

  return {
    readNow,
    start() {
      isStarted = true;
      const subscriptions = [
        lifecycle.onForegroundChange(updateTimer),
        lifecycle.onReconnect(retryAfterReconnect),
      ];
      void readNow();
      return () => {
        isStarted = false;
        updateTimer();
        subscriptions.forEach((unsubscribe) => unsubscribe());
      };
    },
  };
}
