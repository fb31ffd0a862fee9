import { MIN_HOST_CHECKS_PER_MINUTE } from '@/constants/polling';
import { getRequestShare } from '@/domain/monitor/history-schedule';
import { toServerProblem } from '@/domain/server-problems';
import { RESOURCE_KINDS, type ResourceDetails, type ResourceKind } from '@/types/resource';
import type { Host } from '@/types/server-client';

import type { PollCycle } from './poll-cycle';
import type { PollMemory } from './poll-memory';

/** Without the host routes the full lists still give every status, at a higher cost. */
function ignoreUnlessOffline(error: unknown): null {
  const { kind } = toServerProblem(error);
  if (kind === 'timeout' || kind === 'network') throw error;
  return null;
}

export function markOutdated(memory: PollMemory, kinds: readonly ResourceKind[]): void {
  for (const kind of kinds) memory.outdatedKinds.add(kind);
}

export async function refreshHosts(cycle: PollCycle): Promise<void> {
  const hosts = await cycle.request((client) => client.listHosts()).catch(ignoreUnlessOffline);
  if (hosts) cycle.memory.hosts = hosts;
}

/** New hosts, the host of the resource in focus, and the least recently read within the budget. */
function selectHostsToCheck({ memory, options }: PollCycle): Host[] {
  const { hosts, hostStatuses } = memory;
  const { budgetMs, focusUuid } = options;
  const checksPerMinute = Math.max(hosts.length, MIN_HOST_CHECKS_PER_MINUTE);
  const dueUuids = [...hostStatuses.keys()]
    .filter((uuid) => hosts.some((host) => host.uuid === uuid))
    .slice(0, getRequestShare(checksPerMinute, budgetMs));
  return hosts.filter(({ uuid }) => {
    const statuses = hostStatuses.get(uuid);
    return !statuses || dueUuids.includes(uuid) || (focusUuid && statuses.has(focusUuid));
  });
}

async function checkHost(cycle: PollCycle, { uuid: hostUuid }: Host): Promise<void> {
  const { memory } = cycle;
  const rows = await cycle
    .request((client) => client.listHostStatuses(hostUuid))
    .catch(ignoreUnlessOffline);
  const previous = memory.hostStatuses.get(hostUuid) ?? new Map<string, string>();
  const current = rows ? new Map(rows.map(({ uuid, rawStatus }) => [uuid, rawStatus])) : previous;
  // Inserting it again moves the host to the end of the queue.
  memory.hostStatuses.delete(hostUuid);
  memory.hostStatuses.set(hostUuid, current);

  if (!rows) markOutdated(memory, RESOURCE_KINDS);
  const { records } = cycle.getMonitor();
  for (const uuid of new Set([...previous.keys(), ...current.keys()])) {
    if (previous.get(uuid) === current.get(uuid)) continue;
    const kind = records[uuid]?.details.kind;
    markOutdated(memory, kind ? [kind] : RESOURCE_KINDS);
  }
}

/** Reads the cheap statuses, and marks the list of each resource that has changed as outdated. */
export async function checkHostStatuses(cycle: PollCycle): Promise<void> {
  if (cycle.memory.hosts.length === 0) markOutdated(cycle.memory, RESOURCE_KINDS);
  await Promise.all(selectHostsToCheck(cycle).map((host) => checkHost(cycle, host)));
}

/** The lists of services and databases do not always name the host. */
export function addHost(
  details: ResourceDetails,
  { hosts, hostStatuses }: PollMemory,
): ResourceDetails {
  if (details.kind === 'application') return details;
  const host = hosts.find(({ uuid }) => hostStatuses.get(uuid)?.has(details.uuid));
  if (!host) return details;
  return {
    ...details,
    hostName: details.hostName ?? host.name,
    isHostReachable: details.isHostReachable && host.isReachable,
  };
}
