import pLimit from 'p-limit';

import { MAX_CONCURRENT_REQUESTS } from '@/constants/polling';
import { type AppDeploymentUpdate, applyDeployments } from '@/domain/monitor/apply-deployments';
import { findConditionChanges } from '@/domain/monitor/conditions';
import { selectAppsToCheck } from '@/domain/monitor/history-schedule';
import type { ServerProblem } from '@/types/server-error';
import { groupBy } from '@/utils/group-by';
import { toTimestamp } from '@/utils/timestamp';

import type { PollCycle } from './poll-cycle';
import { type AppRefreshPlan, readAppDeployments } from './read-app-deployments';

/** After this many the connection is probably lost, and each further check would time out too. */
const MAX_TIMEOUT_COUNT = 4;
/** A commit derives every resource again, so updates are batched. A slow app delays none for longer. */
const COMMIT_INTERVAL_MS = 500;

interface DeploymentsResult {
  /** The apps whose history is now known to hold nothing unreported. */
  checkedUuids: Set<string>;
  /** Set when every history check failed, since no deployment would then be seen. */
  problem: ServerProblem | null;
}

function planAppRefreshes(cycle: PollCycle, activeUuids: Set<string> | null): AppRefreshPlan[] {
  const { memory, options } = cycle;
  const monitor = cycle.getMonitor();
  const nowMs = cycle.getStartTimeMs();
  const unlistedByAppUuid = groupBy(
    monitor.activeDeployments.filter(({ uuid }) =>
      activeUuids ? !activeUuids.has(uuid) : !memory.logThrottle.mustWait(uuid),
    ),
    ({ appUuid }) => appUuid,
  );
  const checkedUuids = new Set([
    ...(options.focusUuid === undefined ? [] : [options.focusUuid]),
    ...selectAppsToCheck(monitor, {
      budgetMs: options.budgetMs,
      priorityUuids: new Set([
        ...(activeUuids ? unlistedByAppUuid.keys() : []),
        ...findConditionChanges(monitor, nowMs).keys(),
      ]),
      attemptedAtByUuid: memory.historyAttemptedAt,
      nowMs,
    }),
  ]);

  return [...new Set([...unlistedByAppUuid.keys(), ...checkedUuids])].map((appUuid) => ({
    appUuid,
    deploymentUuids: unlistedByAppUuid.get(appUuid)?.map(({ uuid }) => uuid) ?? [],
    checksHistory: checkedUuids.has(appUuid),
    haveDeploymentsEnded: activeUuids !== null,
  }));
}

/** Finds outcomes and new deployments, app by app. */
export async function refreshDeployments(
  cycle: PollCycle,
  activeUuids: Set<string> | null,
): Promise<DeploymentsResult> {
  const plans = planAppRefreshes(cycle, activeUuids);
  const firstCheck = plans.find(({ checksHistory }) => checksHistory);
  const checkedUuids = new Set<string>();
  const problems: ServerProblem[] = [];
  const updates: AppDeploymentUpdate[] = [];

  async function refreshApp(plan: AppRefreshPlan): Promise<void> {
    const timeoutCount = problems.filter(({ kind }) => kind === 'timeout').length;
    // One check is always made, or a rate limit below the reserve would hide every deployment.
    const canCheck =
      plan === firstCheck || (cycle.hasSpareRequests() && timeoutCount < MAX_TIMEOUT_COUNT);
    const checksHistory = plan.checksHistory && canCheck;
    const { check, update } = await readAppDeployments(cycle, { ...plan, checksHistory });
    if (update) updates.push(update);
    if (check.status === 'postponed') return;
    cycle.memory.historyAttemptedAt.set(plan.appUuid, toTimestamp(cycle.getStartTimeMs()));
    if (check.status === 'failed') problems.push(check.problem);
    else checkedUuids.add(plan.appUuid);
  }

  function commitUpdates(): void {
    const nowMs = cycle.getStartTimeMs();
    cycle.commit((monitor) =>
      updates.splice(0).reduce((next, update) => applyDeployments(next, update, nowMs), monitor),
    );
  }

  // Limiting whole apps lets each be finished before the next one starts.
  const limitConcurrency = pLimit(MAX_CONCURRENT_REQUESTS);
  const commitTimer = setInterval(commitUpdates, COMMIT_INTERVAL_MS);
  try {
    await Promise.all(plans.map((plan) => limitConcurrency(refreshApp, plan)));
  } finally {
    clearInterval(commitTimer);
  }
  commitUpdates();
  return { checkedUuids, problem: checkedUuids.size === 0 ? (problems[0] ?? null) : null };
}
