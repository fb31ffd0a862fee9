import { MAX_RESPONSE_BYTES } from '@/constants/limits';
import { trackDeployment } from '@/domain/monitor/active-deployments';
import { hasErrorKind } from '@/domain/server-problems';

import { observeDeployment } from './observe-deployment';
import type { PollCycle } from './poll-cycle';

const ACTIVE_LIST_KEY = 'active-list';

/**
 * Tracks the queued and running deployments, and returns their uuids. Returns null when the list
 * was not read because of its size; the history counts then reveal new deployments.
 */
export async function refreshActiveDeployments(cycle: PollCycle): Promise<Set<string> | null> {
  const { logThrottle } = cycle.memory;
  const throttleKeys = [
    ACTIVE_LIST_KEY,
    ...cycle.getMonitor().activeDeployments.map(({ uuid }) => uuid),
  ];
  if (!cycle.options.isUserRequest && throttleKeys.some(logThrottle.mustWait)) return null;

  try {
    const rows = await cycle.request((client) => client.listActiveDeployments());
    logThrottle.recordRead(ACTIVE_LIST_KEY, 0);
    for (const row of rows) {
      logThrottle.recordRead(row.deployment.uuid, row.log?.characterCount ?? 0);
      const observation = await observeDeployment(cycle, row);
      cycle.commit((monitor) => trackDeployment(monitor, observation, cycle.getServerTimeMs()));
    }
    return new Set(rows.map(({ deployment }) => deployment.uuid));
  } catch (error) {
    if (!hasErrorKind(error, 'tooLarge')) throw error;
    logThrottle.recordRead(ACTIVE_LIST_KEY, MAX_RESPONSE_BYTES);
    return null;
  }
}
