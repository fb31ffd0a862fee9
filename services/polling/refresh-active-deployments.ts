import { trackDeployment } from '@/domain/monitor/active-deployments';
import { toServerProblem } from '@/domain/server-problems';
import type { ServerProblem } from '@/types/server-error';

import { observeDeployment } from './observe-deployment';
import type { PollCycle } from './poll-cycle';

const ACTIVE_LIST_KEY = 'active-list';

interface ActiveListResult {
  /** Null when the list was not read. The history counts then reveal new deployments. */
  activeUuids: Set<string> | null;
  problem: ServerProblem | null;
}

/** Tracks the queued and running deployments, unless their logs are too large to read now. */
export async function refreshActiveDeployments(cycle: PollCycle): Promise<ActiveListResult> {
  const { logThrottle } = cycle.memory;
  const throttleKeys = [
    ACTIVE_LIST_KEY,
    ...cycle.getMonitor().activeDeployments.map(({ uuid }) => uuid),
  ];
  if (!cycle.options.isUserRequest && throttleKeys.some(logThrottle.mustWait)) {
    return { activeUuids: null, problem: null };
  }

  try {
    const rows = await cycle.request((client) => client.listActiveDeployments());
    logThrottle.recordRead(ACTIVE_LIST_KEY, 0);
    for (const row of rows) {
      logThrottle.recordRead(row.deployment.uuid, row.log?.characterCount ?? 0);
      const observation = await observeDeployment(cycle, row);
      cycle.commit((monitor) => trackDeployment(monitor, observation, cycle.getStartTimeMs()));
    }
    return { activeUuids: new Set(rows.map(({ deployment }) => deployment.uuid)), problem: null };
  } catch (error) {
    const problem = toServerProblem(error);
    if (!cycle.isInterrupted()) logThrottle.recordFailure(ACTIVE_LIST_KEY, problem.kind);
    return { activeUuids: null, problem: problem.kind === 'tooLarge' ? null : problem };
  }
}
