import { CONDITION_HOLD_MS } from '@/constants/polling';
import { MINUTE_MS } from '@/constants/time';
import type { HistoryCursor, Monitor } from '@/types/monitor';
import type { MonitorEvent } from '@/types/monitor-event';
import type { ResourceDetails, ResourceRecord } from '@/types/resource';
import { toTimestamp } from '@/utils/timestamp';

import { readCondition } from './conditions';
import { addPendingEvents } from './pending-events';

/** Covers the time that the previous list was in transit, and Coolify's whole-second timestamps. */
const LIST_TIME_MARGIN_MS = MINUTE_MS;

/** The names of the hosts that Coolify cannot reach. An unknown name is null. */
export function findUnreachableHostNames(resources: ResourceDetails[]): (string | null)[] {
  const unreachable = resources.filter(({ isHostReachable }) => !isHostReachable);
  return [...new Set(unreachable.map(({ hostName }) => hostName))];
}

function updateRecord(
  previous: ResourceRecord | undefined,
  details: ResourceDetails,
  nowMs: number,
): ResourceRecord {
  if (!previous) {
    // An app's first `unhealthy` can be the false one of a deployment, so it must be confirmed.
    const isReliable =
      details.isHostReachable && (details.kind !== 'application' || details.health !== 'unhealthy');
    return {
      details,
      condition: isReliable ? readCondition(details) : null,
      conditionHeldUntil: null,
      userActionAt: null,
      userActionType: null,
      lastDeployment: null,
      liveDeployment: null,
      recentDurationsSeconds: [],
    };
  }
  // The resources of a host that has just returned still read as exited.
  const hasHostReturned = details.isHostReachable && !previous.details.isHostReachable;
  return hasHostReturned
    ? { ...previous, details, conditionHeldUntil: toTimestamp(nowMs + CONDITION_HOLD_MS) }
    : { ...previous, details };
}

/** An app that appears later is watched from the last list that did not have it. */
function createCursor({ appsListedAt }: Monitor, nowMs: number): HistoryCursor {
  const watchedSinceMs =
    appsListedAt === null ? nowMs : Date.parse(appsListedAt) - LIST_TIME_MARGIN_MS;
  return {
    watchedSince: toTimestamp(watchedSinceMs),
    deploymentCount: null,
    maxDeploymentId: 0,
    historyCheckedAt: null,
    reportedDeployments: [],
  };
}

function findHostEvents(
  monitor: Monitor,
  resources: ResourceDetails[],
  nowMs: number,
): MonitorEvent[] {
  if (monitor.appsListedAt === null) return [];
  const before = findUnreachableHostNames(
    Object.values(monitor.records).map(({ details }) => details),
  );
  const after = findUnreachableHostNames(resources);
  const lostHostNames = after.filter((hostName) => !before.includes(hostName));
  const returnedHostNames = before.filter(
    (hostName) =>
      !after.includes(hostName) && resources.some((details) => details.hostName === hostName),
  );
  return [
    ...lostHostNames.map((hostName) => ({ type: 'hostUnreachable' as const, hostName })),
    ...returnedHostNames.map((hostName) => ({ type: 'hostReachable' as const, hostName })),
  ].map((event, index) => ({ ...event, id: `${event.type}.${nowMs}.${index}` }));
}

/** Replaces the resources. Whatever belonged to a deleted resource goes with it. */
export function applyResourceList(
  monitor: Monitor,
  resources: ResourceDetails[],
  nowMs: number,
): Monitor {
  const records = Object.fromEntries(
    resources.map((details) => [
      details.uuid,
      updateRecord(monitor.records[details.uuid], details, nowMs),
    ]),
  );
  const cursors = Object.fromEntries(
    resources
      .filter(({ kind }) => kind === 'application')
      .map(({ uuid }) => [uuid, monitor.cursors[uuid] ?? createCursor(monitor, nowMs)]),
  );
  const incidents = monitor.incidents.filter(({ deployment }) => deployment.appUuid in records);
  return {
    ...addPendingEvents(monitor, findHostEvents(monitor, resources, nowMs)),
    records,
    cursors,
    incidents: incidents.length === monitor.incidents.length ? monitor.incidents : incidents,
    activeDeployments: monitor.activeDeployments.filter(({ appUuid }) => appUuid in records),
  };
}
