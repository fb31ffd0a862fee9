import { CONDITION_HOLD_MS } from '@/constants/polling';
import type { Deployment } from '@/types/deployment';
import type { ResourceRecord } from '@/types/resource';
import { getAgeMs, toTimestamp } from '@/utils/timestamp';

import { isLaterDeployment } from './deployment-order';
import {
  getDurationSeconds,
  isFullBuildSuccess,
  isProductionSuccess,
} from '../deployments/deployments';

const MAX_RECENT_DURATION_COUNT = 5;

/** Folds an ended deployment into its app's record. Deployments can arrive out of order. */
export function summarizeDeployment(
  record: ResourceRecord,
  deployment: Deployment,
): ResourceRecord {
  const { id, uuid, status, commit, startedAt, finishedAt } = deployment;
  const summary = { ...record };
  const isNewest = isLaterDeployment(deployment, record.lastDeployment);
  if (isNewest) summary.lastDeployment = { id, uuid, status, startedAt, finishedAt };
  if (isProductionSuccess(deployment) && (isNewest || id > (record.liveDeployment?.id ?? 0))) {
    summary.liveDeployment = { id, uuid, commit };
  }
  const endMs = Date.parse(finishedAt ?? startedAt);
  if (isFullBuildSuccess(deployment)) {
    const durations = [...record.recentDurationsSeconds, getDurationSeconds(deployment, endMs)];
    summary.recentDurationsSeconds = durations.slice(-MAX_RECENT_DURATION_COUNT);
  }
  const holdEndMs = endMs + CONDITION_HOLD_MS;
  if (getAgeMs(record.conditionHeldUntil, holdEndMs) > 0) {
    summary.conditionHeldUntil = toTimestamp(holdEndMs);
  }
  return summary;
}
