import type { Deployment, DeploymentObservation } from '@/types/deployment';
import type { ResourceKind } from '@/types/resource';
import type { Host, Project } from '@/types/server-client';

import { createLogThrottle, type LogThrottle } from './log-throttle';

/** A history read that has not reached its cursor yet. Both maps are by deployment uuid. */
export interface HistoryProgress {
  /** The first page's count: a row that is added while paging changes it for the next check. */
  totalCount: number | null;
  skip: number;
  seen: Map<string, Deployment>;
  observations: Map<string, DeploymentObservation>;
}

/** What one cycle of a server hands to the next. It only saves requests, so it is not stored. */
export interface PollMemory {
  /** Empty until read, and for a token that may not list hosts. */
  hosts: Host[];
  /** Raw statuses by host uuid, then by resource uuid. The least recently read host is first. */
  hostStatuses: Map<string, Map<string, string>>;
  /** The device time of the last read of all lists. */
  fullReadAtMs: number | null;
  /** Lists that are out of date and could not be read yet. */
  outdatedKinds: Set<ResourceKind>;
  /** Ids that were already looked up, so one that stays unknown is not looked up again. */
  searchedEnvironmentIds: Set<number | null>;
  unreadProjects: Project[];
  /** By app uuid. */
  historyAttemptedAt: Map<string, string>;
  /** By app uuid. */
  historyProgress: Map<string, HistoryProgress>;
  logThrottle: LogThrottle;
}

export function createPollMemory(): PollMemory {
  return {
    hosts: [],
    hostStatuses: new Map(),
    fullReadAtMs: null,
    outdatedKinds: new Set(),
    searchedEnvironmentIds: new Set(),
    unreadProjects: [],
    historyAttemptedAt: new Map(),
    historyProgress: new Map(),
    logThrottle: createLogThrottle(),
  };
}
