import { createStore, type StoreApi } from 'zustand/vanilla';

import type { LogDocument, LogOptions, LogRow } from '@/domain/log/log-document';
import type { SearchResult } from '@/domain/log/log-search';
import type { Deployment, DeploymentPhase } from '@/types/deployment';
import type { ServerProblem } from '@/types/server-error';

export interface LogState {
  /** Null until the first successful read. A failed read keeps it. */
  document: LogDocument | null;
  /** Why the server has no log to give, although it answered. */
  unavailableReason: 'noPermission' | 'notRunning' | null;
  /** Why the last read failed. */
  problem: ServerProblem | null;
  /** The last read failed, and another one follows without the user's help. */
  isReconnecting: boolean;
  isReading: boolean;

  /** Null for a runtime log. */
  deployment: Deployment | null;
  phase: DeploymentPhase | null;
  /** Set for a failed deployment. It is `none` only once the log is complete. */
  cause: LogRow | 'none' | null;

  options: LogOptions;
  query: string;
  /** It belongs to the previous query while `isSearching`. */
  searchResult: SearchResult | null;
  isSearching: boolean;
  /** An index in `searchResult.matches`. */
  currentMatchIndex: number;
}

export type LogStore = StoreApi<LogState>;

export function createLogStore(): LogStore {
  return createStore<LogState>(() => ({
    document: null,
    unavailableReason: null,
    problem: null,
    isReconnecting: false,
    isReading: false,
    deployment: null,
    phase: null,
    cause: null,
    options: { showsCommands: false, showsTimestamps: false },
    query: '',
    searchResult: null,
    isSearching: false,
    currentMatchIndex: 0,
  }));
}
