import type { Deployment } from './deployment';
import type { ServerProblem } from './server-error';

/** The newest rows of one app's history, without their logs. */
export interface HistoryRows {
  /** Newest first. A row is as it was when it was read, so it can still be active. */
  deployments: Deployment[];
  /** The server's row count at the last read. Null before the first. */
  totalCount: number | null;
  /** How many rows from the top have been requested, including the unreadable ones. */
  readCount: number;
  /** Rows that were skipped because their log exceeds the response size limit. */
  oversizedCount: number;
}

export interface DeploymentHistory extends HistoryRows {
  /** Why the last read ended early. */
  problem: ServerProblem | null;
}
