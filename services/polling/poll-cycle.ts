import pLimit from 'p-limit';

import { MAX_CONCURRENT_REQUESTS, RESERVED_REQUEST_COUNT } from '@/constants/polling';
import { isTokenRefusal, toServerProblem } from '@/domain/server-problems';
import type { Monitor } from '@/types/monitor';
import type { Connection, ServerClient } from '@/types/server-client';
import { ServerError, type ServerProblem } from '@/types/server-error';

import type { PollMemory } from './poll-memory';

export interface CycleOptions {
  /** Reads everything, however recently it was read. */
  isUserRequest: boolean;
  /** The interval that the cycle covers, which sets its number of history checks. */
  budgetMs: number;
  /** An app whose history is checked in any case. */
  focusUuid?: string;
  /** Ends the cycle early, with a `timeout` error. */
  deadline?: Promise<void>;
}

/** What the steps of one poll cycle share. */
export interface PollCycle {
  serverId: string;
  options: CycleOptions;
  memory: PollMemory;
  secrets: string[];
  /** Limits concurrency. Once the cycle is interrupted, it rejects without sending. */
  request<Result>(send: (client: ServerClient) => Promise<Result>): Promise<Result>;
  /** True after a refusal or the deadline, and when the server was edited or deleted. */
  isInterrupted(): boolean;
  /** A refused token or the rate limit, after which no request can succeed. */
  getRefusal(): ServerProblem | null;
  /** True once a request of this cycle has succeeded. */
  hasReachedServer(): boolean;
  /** False when the rate limit is nearly used up, which postpones the requests that can wait. */
  hasSpareRequests(): boolean;
  getClockOffsetMs(): number;
  /** The server's time at the cycle's first response, so that no data is taken as newer than it is. */
  getStartTimeMs(): number;
  getMonitor(): Monitor;
  /** Applies `update` to the current monitor, so a dismissal made during the cycle is kept. */
  commit(update: (monitor: Monitor) => Monitor): void;
}

type CycleParameters = Pick<
  PollCycle,
  'serverId' | 'options' | 'memory' | 'getMonitor' | 'commit'
> & {
  connection: Connection;
  /** True once the server has been edited, deleted or hidden by demo mode. */
  isObsolete(): boolean;
};

export function createPollCycle(parameters: CycleParameters): PollCycle {
  const { connection, isObsolete, ...shared } = parameters;
  const { client, secrets } = connection;
  const limitConcurrency = pLimit(MAX_CONCURRENT_REQUESTS);
  let refusal: ServerProblem | null = null;
  let startTimeMs: number | null = null;
  let isPastDeadline = false;
  const deadline = shared.options.deadline?.then(() => {
    isPastDeadline = true;
  });

  function isInterrupted(): boolean {
    return refusal !== null || isPastDeadline || isObsolete();
  }

  function throwInterruption(): never {
    throw new ServerError(refusal ?? { kind: 'timeout' });
  }

  async function sendRequest<Result>(
    send: (client: ServerClient) => Promise<Result>,
  ): Promise<Result> {
    if (isInterrupted()) throwInterruption();
    try {
      const response = send(client);
      const result = await (deadline
        ? Promise.race([response, deadline.then(throwInterruption)])
        : response);
      startTimeMs ??= getServerTimeMs();
      return result;
    } catch (error) {
      const problem = toServerProblem(error);
      if (isTokenRefusal(problem.kind) || problem.kind === 'rateLimited') refusal ??= problem;
      throw error;
    }
  }

  function getClockOffsetMs(): number {
    return client.getResponseMetadata().clockOffsetMs;
  }

  function getServerTimeMs(): number {
    return Date.now() + getClockOffsetMs();
  }

  return {
    ...shared,
    secrets,
    request: (send) => limitConcurrency(() => sendRequest(send)),
    isInterrupted,
    getRefusal: () => refusal,
    hasReachedServer: () => startTimeMs !== null,
    hasSpareRequests: () =>
      (client.getResponseMetadata().remainingRequestCount ?? Infinity) >= RESERVED_REQUEST_COUNT,
    getClockOffsetMs,
    getStartTimeMs: () => startTimeMs ?? getServerTimeMs(),
  };
}
