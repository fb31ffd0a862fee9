import { MAX_SUMMARY_LENGTH } from '@/constants/limits';
import { LOG_COMPLETION_DELAY_MS } from '@/constants/polling';
import { findDeploymentPhase } from '@/domain/deployments/deployment-phase';
import { findLikelyCause } from '@/domain/likely-cause/find-likely-cause';
import { createRedactor } from '@/domain/redaction/redaction';
import { hasErrorKind } from '@/domain/server-problems';
import type { DeploymentObservation } from '@/types/deployment';
import type { DeploymentWithLog } from '@/types/server-client';
import { runInSlices } from '@/utils/run-in-slices';
import { getAgeMs } from '@/utils/timestamp';
import { truncateText } from '@/utils/truncate-text';

import type { PollCycle } from './poll-cycle';

/** Reduces a log to the phase of a running deployment or the cause of a failed one. */
export async function observeDeployment(
  cycle: PollCycle,
  { deployment, log }: DeploymentWithLog,
): Promise<DeploymentObservation> {
  const observation = { deployment, phase: null, cause: null, isCauseFinal: true };
  if (log === null) return observation;
  try {
    if (deployment.status === 'in_progress') {
      return { ...observation, phase: await runInSlices(findDeploymentPhase(log.parseEntries())) };
    }
    if (deployment.status !== 'failed') return observation;
    const failureAgeMs = getAgeMs(deployment.finishedAt, cycle.getStartTimeMs());
    const cause = await runInSlices(findLikelyCause(log.parseEntries()));
    return {
      ...observation,
      cause: cause && truncateText(createRedactor(cycle.secrets)(cause.text), MAX_SUMMARY_LENGTH),
      isCauseFinal: failureAgeMs >= LOG_COMPLETION_DELAY_MS,
    };
  } catch (error) {
    // An unreadable log must not hide the outcome.
    if (hasErrorKind(error, 'malformedResponse')) return observation;
    throw error;
  }
}

/** Reads one deployment by its own uuid. */
export async function readDeployment(
  cycle: PollCycle,
  deploymentUuid: string,
): Promise<DeploymentObservation> {
  const row = await cycle.request((client) => client.getDeployment(deploymentUuid));
  cycle.memory.logThrottle.recordRead(deploymentUuid, row.log?.characterCount ?? 0);
  return observeDeployment(cycle, row);
}
