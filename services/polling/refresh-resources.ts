import { RESOURCE_LIST_INTERVAL_MS } from '@/constants/polling';
import { applyResourceList } from '@/domain/monitor/apply-resource-list';
import { hasErrorKind, isRouteRefusal } from '@/domain/server-problems';
import type { Monitor } from '@/types/monitor';
import { RESOURCE_KINDS, type ResourceDetails, type ResourceKind } from '@/types/resource';
import { toTimestamp } from '@/utils/timestamp';

import type { PollCycle } from './poll-cycle';
import type { HostedResource, PollMemory } from './poll-memory';

type HostedResources = PollMemory['hostedResources'];

/** Without the host routes the full lists still give every status, at a higher cost. */
function ignoreUnlessOffline(error: unknown): null {
  if (hasErrorKind(error, 'timeout', 'network')) throw error;
  return null;
}

async function readHosts(cycle: PollCycle): Promise<void> {
  cycle.memory.hosts = await cycle
    .request((client) => client.listHosts())
    .catch(ignoreUnlessOffline);
}

async function readHostedResources(cycle: PollCycle): Promise<HostedResources> {
  const { hosts } = cycle.memory;
  if (!hosts?.length) return null;
  const entriesByHost = await Promise.all(
    hosts.map(async (host) => {
      const statuses = await cycle.request((client) => client.listHostStatuses(host.uuid));
      return statuses.map(({ uuid, rawStatus }): [string, HostedResource] => [
        uuid,
        { host, rawStatus },
      ]);
    }),
  ).catch(ignoreUnlessOffline);
  return entriesByHost && new Map(entriesByHost.flat());
}

function findChangedKinds(
  { records }: Monitor,
  previous: HostedResources,
  current: HostedResources,
): readonly ResourceKind[] {
  if (!previous || !current) return RESOURCE_KINDS;
  return [...new Set([...previous.keys(), ...current.keys()])]
    .filter((uuid) => previous.get(uuid)?.rawStatus !== current.get(uuid)?.rawStatus)
    .flatMap((uuid) => records[uuid]?.details.kind ?? RESOURCE_KINDS);
}

/** The lists of services and databases do not always name the host. */
function addHost(
  details: ResourceDetails,
  { hosts, hostedResources }: PollMemory,
): ResourceDetails {
  const hostUuid = hostedResources?.get(details.uuid)?.host.uuid;
  const host = hosts?.find(({ uuid }) => uuid === hostUuid);
  if (!host) return details;
  return {
    ...details,
    hostName: details.hostName ?? host.name,
    isHostReachable: details.isHostReachable && host.isReachable,
  };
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

async function readOutdatedLists(cycle: PollCycle): Promise<void> {
  const { outdatedKinds } = cycle.memory;
  const requestedAtMs = cycle.getServerTimeMs();
  const lists = new Map<ResourceKind, ResourceDetails[]>();
  await Promise.all(
    [...outdatedKinds].map(async (kind) => {
      const resources = await readList(cycle, kind);
      if (resources) lists.set(kind, resources);
    }),
  );
  cycle.commit((monitor) => {
    const known = Object.values(monitor.records).map(({ details }) => details);
    const resources = RESOURCE_KINDS.flatMap(
      (kind) => lists.get(kind) ?? known.filter((details) => details.kind === kind),
    );
    return {
      ...applyResourceList(monitor, resources, requestedAtMs),
      appsListedAt: lists.has('application') ? toTimestamp(requestedAtMs) : monitor.appsListedAt,
    };
  });
  for (const kind of lists.keys()) outdatedKinds.delete(kind);
}

/** Reads the cheap status of every resource, and a full list only where one has changed. */
export async function refreshResources(cycle: PollCycle): Promise<void> {
  const { memory, options } = cycle;
  const startMs = Date.now();
  const isFullRead =
    options.isUserRequest ||
    Math.abs(startMs - (memory.fullReadAtMs ?? -Infinity)) >= RESOURCE_LIST_INTERVAL_MS;
  if (isFullRead) {
    const version = await cycle.request((client) => client.getVersion());
    cycle.commit((monitor) => ({ ...monitor, version }));
    await readHosts(cycle);
  }

  const hostedResources = await readHostedResources(cycle);
  const changedKinds = isFullRead
    ? RESOURCE_KINDS
    : findChangedKinds(cycle.getMonitor(), memory.hostedResources, hostedResources);
  memory.hostedResources = hostedResources;
  for (const kind of changedKinds) memory.outdatedKinds.add(kind);
  if (memory.outdatedKinds.size === 0) return;

  if (!isFullRead) await readHosts(cycle);
  await readOutdatedLists(cycle);
  if (isFullRead) memory.fullReadAtMs = startMs;
}
