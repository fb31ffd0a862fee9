import pLimit from 'p-limit';

import { MAX_CONCURRENT_REQUESTS } from '@/constants/polling';
import { applyConditionChanges, findConditionChanges } from '@/domain/monitor/conditions';
import { markHistoryChecked, selectAppsToCheck } from '@/domain/monitor/history-schedule';
import type { ServerErrorKind, ServerProblem } from '@/types/server-error';
import { groupBy } from '@/utils/group-by';

import type { PollCycle } from './poll-cycle';
import { type AppRefreshPlan, refreshAppDeployments } from './refresh-app-deployments';

/** These concern one app for good, so they neither block its health changes nor raise a banner. */
const PERMANENT_PROBLEM_KINDS: ServerErrorKind[] = ['forbidden', 'missingAbility', 'notFound'];

function planAppRefreshes(cycle: PollCycle, activeUuids: Set<string> | null): AppRefreshPlan[] {
  const { memory, options } = cycle;
  const monitor = cycle.getMonitor();
  const nowMs = cycle.getServerTimeMs();
  const unlistedByAppUuid = groupBy(
    monitor.activeDeployments.filter(({ uuid }) =>
      activeUuids ? !activeUuids.has(uuid) : !memory.logThrottle.mustWait(uuid),
    ),
    ({ appUuid }) => appUuid,
  );
  const checkedUuids = new Set(
    selectAppsToCheck(monitor, {
      budgetMs: options.budgetMs,
      priorityUuids: new Set([
        ...(activeUuids ? unlistedByAppUuid.keys() : []),
        ...findConditionChanges(monitor, nowMs).keys(),
      ]),
      attemptTimesMs: memory.historyAttemptTimesMs,
      nowMs,
    }),
  );
  if (options.focusUuid !== undefined) checkedUuids.add(options.focusUuid);

  return [...new Set([...unlistedByAppUuid.keys(), ...checkedUuids])].map((appUuid) => ({
    appUuid,
    deploymentUuids: unlistedByAppUuid.get(appUuid)?.map(({ uuid }) => uuid) ?? [],
    checksHistory: checkedUuids.has(appUuid),
    haveDeploymentsEnded: activeUuids !== null,
  }));
}

/**
 * Finds outcomes and new deployments, app by app, and then confirms health changes. Returns a
 * problem when every history check failed, since no deployment would then be seen.
 */
export async function refreshDeployments(
  cycle: PollCycle,
  activeUuids: Set<string> | null,
): Promise<ServerProblem | null> {
  const checkTimesMs = new Map<string, number>();
  const problems: ServerProblem[] = [];

  async function refreshApp(plan: AppRefreshPlan): Promise<void> {
    const checksHistory = plan.checksHistory && cycle.hasSpareRequests();
    const startMs = cycle.getServerTimeMs();
    const problem = await refreshAppDeployments(cycle, { ...plan, checksHistory });
    if (!checksHistory) return;
    // An app that an interruption kept from being checked keeps its turn.
    if (problem && cycle.isInterrupted()) return;
    cycle.memory.historyAttemptTimesMs.set(plan.appUuid, startMs);
    if (problem && !PERMANENT_PROBLEM_KINDS.includes(problem.kind)) problems.push(problem);
    else checkTimesMs.set(plan.appUuid, startMs);
  }

  // Limiting whole apps lets each be finished and stored before the next one starts.
  const limitConcurrency = pLimit(MAX_CONCURRENT_REQUESTS);
  const plans = planAppRefreshes(cycle, activeUuids);
  await Promise.all(plans.map((plan) => limitConcurrency(refreshApp, plan)));

  cycle.commit((monitor) =>
    applyConditionChanges(
      markHistoryChecked(monitor, checkTimesMs),
      new Set(checkTimesMs.keys()),
      cycle.getServerTimeMs(),
    ),
  );
  return checkTimesMs.size === 0 ? (problems[0] ?? null) : null;
}
