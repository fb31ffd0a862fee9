import { pruneIncidents } from '@/domain/incidents';
import { markStalledDeployments } from '@/domain/monitor/active-deployments';
import { applyConditionChanges } from '@/domain/monitor/conditions';
import { markHistoryChecked } from '@/domain/monitor/history-schedule';
import type { ResourceDetails } from '@/types/resource';
import type { ServerProblem } from '@/types/server-error';
import { toTimestamp } from '@/utils/timestamp';

import type { PollCycle } from './poll-cycle';
import { refreshActiveDeployments } from './refresh-active-deployments';
import { refreshDeployments } from './refresh-deployments';
import { refreshEnvironments } from './refresh-environments';
import { refreshIncidentCauses } from './refresh-incident-causes';
import { refreshResources } from './refresh-resources';

/**
 * Brings one server's monitor up to date, and returns the problem to show. Each step commits its
 * own progress, so an interrupted cycle delays an event but loses none.
 */
export async function runPollCycle(cycle: PollCycle): Promise<ServerProblem | null> {
  // Statuses come first: a deployment that explains a status has begun before that status is read.
  const resources = await refreshResources(cycle);
  // A list that fails on a reachable server must not hide the deployments of the known apps.
  if (resources.problem && !cycle.hasReachedServer()) return resources.problem;
  const activeList = await refreshActiveDeployments(cycle);
  const deployments = await refreshDeployments(cycle, activeList.activeUuids);

  /** A deployment that no poll saw could explain an app's change, so its history comes first. */
  function canConfirmCondition({ kind, uuid }: ResourceDetails): boolean {
    const isHistoryKnown = kind !== 'application' || deployments.checkedUuids.has(uuid);
    return isHistoryKnown && resources.listedKinds.includes(kind);
  }

  const nowMs = cycle.getStartTimeMs();
  cycle.commit((monitor) => {
    const checked = markHistoryChecked(monitor, deployments.checkedUuids, nowMs);
    return {
      ...applyConditionChanges(markStalledDeployments(checked, nowMs), canConfirmCondition, nowMs),
      incidents: pruneIncidents(monitor.incidents, nowMs),
      clockOffsetMs: cycle.getClockOffsetMs(),
      fetchedAt: resources.problem ? monitor.fetchedAt : toTimestamp(Date.now()),
    };
  });
  await refreshIncidentCauses(cycle);
  await refreshEnvironments(cycle);
  return cycle.getRefusal() ?? resources.problem ?? activeList.problem ?? deployments.problem;
}
