import type { ResourceKind } from '@/types/resource';
import type { Host } from '@/types/server-client';

import { createLogThrottle, type LogThrottle } from './log-throttle';

export interface HostedResource {
  host: Host;
  rawStatus: string;
}

/** What one cycle of a server hands to the next. It only saves requests, so it is not stored. */
export interface PollMemory {
  /** Null until read, and for a token that may not list hosts. */
  hosts: Host[] | null;
  /** By resource uuid. Null when the cheap status route was not usable in the last cycle. */
  hostedResources: Map<string, HostedResource> | null;
  /** The device time of the last read of all lists. */
  fullReadAtMs: number | null;
  /** Lists that are out of date and could not be read yet. */
  outdatedKinds: Set<ResourceKind>;
  /** Ids that were already looked up, so one that stays unknown is not looked up again. */
  searchedEnvironmentIds: Set<number | null>;
  historyAttemptTimesMs: Map<string, number>;
  logThrottle: LogThrottle;
}

export function createPollMemory(): PollMemory {
  return {
    hosts: null,
    hostedResources: null,
    fullReadAtMs: null,
    outdatedKinds: new Set(),
    searchedEnvironmentIds: new Set(),
    historyAttemptTimesMs: new Map(),
    logThrottle: createLogThrottle(),
  };
}
