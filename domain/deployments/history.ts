import { MAX_HISTORY_LENGTH } from '@/constants/limits';
import type { ActiveDeployment, Deployment } from '@/types/deployment';
import type { DeploymentHistory, HistoryRows } from '@/types/history';
import type { Resource } from '@/types/resource';
import { groupBy } from '@/utils/group-by';

import { isActiveDeployment, isProductionSuccess } from './deployments';

export const EMPTY_HISTORY: DeploymentHistory = {
  deployments: [],
  totalCount: null,
  readCount: 0,
  oversizedCount: 0,
  problem: null,
};

type RollbackTarget = Deployment & { commit: string };

export interface DeploymentLists {
  /** Oldest first, which is the order in which they run. */
  active: ActiveDeployment[];
  /** Newest first. */
  ended: Deployment[];
}

/** The newest `MAX_HISTORY_LENGTH` rows. One of `updates` replaces the row with its uuid. */
export function mergeDeployments(deployments: Deployment[], updates: Deployment[]): Deployment[] {
  const byUuid = new Map([...deployments, ...updates].map((row) => [row.uuid, row]));
  return [...byUuid.values()]
    .sort((first, second) => second.id - first.id)
    .slice(0, MAX_HISTORY_LENGTH);
}

/** How many rows have yet to be requested. All of them before the first count. */
export function countUnreadRows({ totalCount, readCount }: HistoryRows): number {
  return Math.max(0, Math.min(totalCount ?? Infinity, MAX_HISTORY_LENGTH) - readCount);
}

/** Combines the cached rows with what the poll knows. Either can be the first to see an outcome. */
export function splitDeployments(
  cached: Deployment[],
  tracked: ActiveDeployment[],
  lastDeployment: Resource['lastDeployment'],
): DeploymentLists {
  const rows = cached.map((row) =>
    row.uuid === lastDeployment?.uuid ? { ...row, ...lastDeployment } : row,
  );
  const ended = rows.filter((row) => !isActiveDeployment(row));
  const untracked = rows
    .filter((row) => isActiveDeployment(row) && !tracked.some(({ uuid }) => uuid === row.uuid))
    .map((row) => ({ ...row, phase: null, isStalled: false }));
  const active = [...tracked, ...untracked]
    .filter((row) => !ended.some(({ uuid }) => uuid === row.uuid))
    .sort((first, second) => first.id - second.id);
  return { active, ended };
}

/** The poll looks at five rows at most, so the history can know one that the poll does not. */
export function findLiveDeployment(
  { liveDeployment }: Pick<Resource, 'liveDeployment'>,
  ended: Deployment[],
): Resource['liveDeployment'] {
  const newestSuccess = ended.find(isProductionSuccess);
  return newestSuccess && newestSuccess.id > (liveDeployment?.id ?? 0)
    ? newestSuccess
    : liveDeployment;
}

function isRollbackTarget(deployment: Deployment): deployment is RollbackTarget {
  // From 4.7.10 Coolify refuses a commit that only a rollback has deployed.
  return (
    isProductionSuccess(deployment) && deployment.kind !== 'rollback' && deployment.commit !== null
  );
}

/** One row for each commit. A build represents its commit, since a restart can lack the message. */
export function listRollbackTargets(
  ended: Deployment[],
  liveCommit: string | null,
): RollbackTarget[] {
  const candidates = ended.filter(isRollbackTarget).filter(({ commit }) => commit !== liveCommit);
  return [...groupBy(candidates, ({ commit }) => commit).values()]
    .flatMap((rows) => rows.find(({ kind }) => kind === 'deploy') ?? rows.slice(0, 1))
    .sort((first, second) => second.id - first.id);
}
