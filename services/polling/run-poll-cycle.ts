import { toServerProblem } from '@/domain/server-problems';
import type { ServerProblem } from '@/types/server-error';
import { toTimestamp } from '@/utils/timestamp';

import type { PollCycle } from './poll-cycle';
import { refreshActiveDeployments } from './refresh-active-deployments';
import { refreshDeployments } from './refresh-deployments';
import { refreshEnvironments } from './refresh-environments';
import { refreshIncidents } from './refresh-incidents';
import { refreshResources } from './refresh-resources';

/**
 * Brings one server's monitor up to date, and returns the problem to show. Each step commits its
 * own progress, so an interrupted cycle delays an event but loses none.
 */
export async function runPollCycle(cycle: PollCycle): Promise<ServerProblem | null> {
  // Statuses come first: a deployment that explains a status has begun before that status is read.
  const listProblem = await refreshResources(cycle).then(() => null, toServerProblem);
  if (listProblem) return listProblem;

  let activeUuids: Set<string> | null = null;
  let activeListProblem: ServerProblem | null = null;
  try {
    activeUuids = await refreshActiveDeployments(cycle);
  } catch (error) {
    activeListProblem = toServerProblem(error);
  }
  const historyProblem = await refreshDeployments(cycle, activeUuids);
  await refreshIncidents(cycle);
  // Project names are labels only, so their failure raises no banner.
  await refreshEnvironments(cycle).catch(toServerProblem);

  const clockOffsetMs = cycle.getClockOffsetMs();
  cycle.commit((monitor) => ({ ...monitor, clockOffsetMs, fetchedAt: toTimestamp(Date.now()) }));
  return cycle.getRefusal() ?? activeListProblem ?? historyProblem;
}
