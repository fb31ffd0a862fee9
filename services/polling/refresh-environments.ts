import { ENVIRONMENT_LIST_INTERVAL_MS } from '@/constants/polling';
import { isRouteRefusal } from '@/domain/server-problems';
import type { Environment } from '@/types/resource';
import { getAgeMs, toTimestamp } from '@/utils/timestamp';

import type { PollCycle } from './poll-cycle';

function treatRefusalAsEmpty(error: unknown): never[] {
  if (isRouteRefusal(error)) return [];
  throw error;
}

async function readEnvironments(cycle: PollCycle): Promise<Environment[]> {
  const projects = await cycle
    .request((client) => client.listProjects())
    .catch(treatRefusalAsEmpty);
  const environmentsByProject = await Promise.all(
    projects.map((project) =>
      cycle.request((client) => client.listEnvironments(project)).catch(treatRefusalAsEmpty),
    ),
  );
  return environmentsByProject.flat();
}

/** Costs one request per project, so it runs only for an unknown environment or a few times a day. */
export async function refreshEnvironments(cycle: PollCycle): Promise<void> {
  const { records, environments, environmentsListedAt } = cycle.getMonitor();
  const { searchedEnvironmentIds } = cycle.memory;
  const nowMs = cycle.getServerTimeMs();
  const knownIds = new Set([null, ...searchedEnvironmentIds, ...environments.map(({ id }) => id)]);
  const unknownIds = Object.values(records)
    .map(({ details }) => details.environmentId)
    .filter((id) => !knownIds.has(id));
  const isOutdated = getAgeMs(environmentsListedAt, nowMs) >= ENVIRONMENT_LIST_INTERVAL_MS;
  if ((unknownIds.length === 0 && !isOutdated) || !cycle.hasSpareRequests()) return;

  const nextEnvironments = await readEnvironments(cycle);
  for (const id of unknownIds) searchedEnvironmentIds.add(id);
  cycle.commit((monitor) => ({
    ...monitor,
    environments: nextEnvironments,
    environmentsListedAt: toTimestamp(nowMs),
  }));
}
