import type { Deployment } from '@/types/deployment';

import { getDurationSeconds, getUsualDurationSeconds, isFullBuildSuccess } from './deployments';

/** Taller bars are clipped, so that one deployment that hung does not flatten the others. */
const MAX_USUAL_DURATION_MULTIPLE = 3;

interface DeployTimeBar extends Pick<Deployment, 'uuid' | 'status'> {
  /** From 0 to 1. */
  relativeHeight: number;
}

export interface DeployTimes {
  /** Oldest first. */
  bars: DeployTimeBar[];
  usualSeconds: number | null;
  shortestSeconds: number;
  longestSeconds: number;
  failedCount: number;
}

export function getEndedDurationSeconds(deployment: Deployment): number {
  return getDurationSeconds(deployment, Date.parse(deployment.startedAt));
}

/** `ended` is newest first. Returns null when it is empty. */
export function summarizeDeployTimes(ended: Deployment[]): DeployTimes | null {
  if (ended.length === 0) return null;
  const durations = ended.map(getEndedDurationSeconds);
  const longestSeconds = Math.max(...durations);
  const usualSeconds = getUsualDurationSeconds(
    ended.filter(isFullBuildSuccess).map(getEndedDurationSeconds),
  );
  const clipSeconds = (usualSeconds ?? Infinity) * MAX_USUAL_DURATION_MULTIPLE;
  const scaleSeconds = Math.max(1, Math.min(longestSeconds, clipSeconds));
  const bars = ended.map((deployment) => ({
    uuid: deployment.uuid,
    status: deployment.status,
    relativeHeight: Math.min(1, getEndedDurationSeconds(deployment) / scaleSeconds),
  }));
  return {
    bars: bars.reverse(),
    usualSeconds,
    shortestSeconds: Math.min(...durations),
    longestSeconds,
    failedCount: ended.filter(({ status }) => status === 'failed').length,
  };
}
