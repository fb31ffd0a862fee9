import { SECOND_MS } from '@/constants/time';
import type { Deployment } from '@/types/deployment';

const SHORT_COMMIT_LENGTH = 7;
const COMMIT_HASH = /^[0-9a-f]{8,64}$/i;

export function isActiveDeployment({ status }: Pick<Deployment, 'status'>): boolean {
  return status === 'queued' || status === 'in_progress';
}

export function isProductionDeployment({ pullRequestId }: Deployment): boolean {
  return pullRequestId === 0;
}

export function isProductionSuccess(deployment: Deployment): boolean {
  return deployment.status === 'finished' && isProductionDeployment(deployment);
}

/** The duration so far for an active deployment. `serverTimeMs` is the server's current time. */
export function getDurationSeconds(
  { startedAt, finishedAt }: Pick<Deployment, 'startedAt' | 'finishedAt'>,
  serverTimeMs: number,
): number {
  const endMs = finishedAt === null ? serverTimeMs : Date.parse(finishedAt);
  return Math.max(0, Math.floor((endMs - Date.parse(startedAt)) / SECOND_MS));
}

/** Restarts and rollbacks skip the build, so they say nothing about the usual duration. */
export function isFullBuildSuccess(deployment: Deployment): boolean {
  return isProductionSuccess(deployment) && deployment.kind === 'deploy';
}

/** The median, which one cold build does not move. */
export function getUsualDurationSeconds(durationsSeconds: number[]): number | null {
  const sortedDurations = [...durationsSeconds].sort((first, second) => first - second);
  return sortedDurations[Math.floor((sortedDurations.length - 1) / 2)] ?? null;
}

/** Shortens a hash. An image tag, which a rollback can have as its commit, stays whole. */
export function shortenCommit(commit: string): string {
  return COMMIT_HASH.test(commit) ? commit.slice(0, SHORT_COMMIT_LENGTH) : commit;
}
