import { RESOURCE_LIST_INTERVAL_MS } from '@/constants/polling';
import { applyResourceList } from '@/domain/monitor/apply-resource-list';
import { findConditionChanges } from '@/domain/monitor/conditions';
import { isRouteRefusal, toServerProblem } from '@/domain/server-problems';
import { RESOURCE_KINDS, type ResourceDetails, type ResourceKind } from '@/types/resource';
import type { ServerProblem } from '@/types/server-error';
import { toTimestamp } from '@/utils/timestamp';

import type { PollCycle } from './poll-cycle';
import { addHost, checkHostStatuses, markOutdated, refreshHosts } from './refresh-hosts';

interface ResourcesResult {
  /** The lists that this cycle has read. */
  listedKinds: ResourceKind[];
  problem: ServerProblem | null;
}

/** Null when a list of services or databases failed, which must not hold up the apps. */
async function readList(cycle: PollCycle, kind: ResourceKind): Promise<ResourceDetails[] | null> {
  try {
    const resources = await cycle.request((client) => client.listResources(kind));
    return resources.map((details) => addHost(details, cycle.memory));
  } catch (error) {
    if (kind === 'application') throw error;
    return isRouteRefusal(error) ? [] : null;
  }
}

async function readOutdatedLists(cycle: PollCycle): Promise<ResourceKind[]> {
  const { outdatedKinds } = cycle.memory;
  const lists = new Map<ResourceKind, ResourceDetails[]>();
  await Promise.all(
    [...outdatedKinds].map(async (kind) => {
      const resources = await readList(cycle, kind);
      if (resources) lists.set(kind, resources);
    }),
  );
  const nowMs = cycle.getStartTimeMs();
  cycle.commit((monitor) => {
    const known = Object.values(monitor.records).map(({ details }) => details);
    const resources = RESOURCE_KINDS.flatMap(
      (kind) => lists.get(kind) ?? known.filter((details) => details.kind === kind),
    );
    return {
      ...applyResourceList(monitor, resources, nowMs),
      appsListedAt: lists.has('application') ? toTimestamp(nowMs) : monitor.appsListedAt,
    };
  });
  for (const kind of lists.keys()) outdatedKinds.delete(kind);
  return [...lists.keys()];
}

/** A change that had to wait is confirmed only from a fresh list, since it may have passed. */
function listUnconfirmedKinds(cycle: PollCycle): ResourceKind[] {
  const monitor = cycle.getMonitor();
  const changes = findConditionChanges(monitor, cycle.getStartTimeMs());
  return [...changes.keys()].flatMap((uuid) => monitor.records[uuid]?.details.kind ?? []);
}

async function readResources(cycle: PollCycle): Promise<ResourceKind[]> {
  const { memory, options } = cycle;
  const startMs = Date.now();
  const isFullRead =
    options.isUserRequest ||
    Math.abs(startMs - (memory.fullReadAtMs ?? -Infinity)) >= RESOURCE_LIST_INTERVAL_MS;
  if (isFullRead) {
    const version = await cycle.request((client) => client.getVersion());
    cycle.commit((monitor) => (monitor.version === version ? monitor : { ...monitor, version }));
    await refreshHosts(cycle);
  }

  await checkHostStatuses(cycle);
  markOutdated(memory, isFullRead ? RESOURCE_KINDS : listUnconfirmedKinds(cycle));
  if (memory.outdatedKinds.size === 0) return [];

  if (!isFullRead) await refreshHosts(cycle);
  const listedKinds = await readOutdatedLists(cycle);
  if (isFullRead) memory.fullReadAtMs = startMs;
  return listedKinds;
}

/** Reads the cheap statuses, and a full list only where one of them has changed. */
export async function refreshResources(cycle: PollCycle): Promise<ResourcesResult> {
  try {
    return { listedKinds: await readResources(cycle), problem: null };
  } catch (error) {
    return { listedKinds: [], problem: toServerProblem(error) };
  }
}
