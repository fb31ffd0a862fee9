import { ENVIRONMENT_LIST_INTERVAL_MS, MAX_PROJECT_READS_PER_MINUTE } from '@/constants/polling';
import { getRequestShare } from '@/domain/monitor/history-schedule';
import {
  hasErrorKind,
  ignoreServerError,
  isRouteRefusal,
  toServerProblem,
} from '@/domain/server-problems';
import type { Project } from '@/types/server-client';
import { getAgeMs, toTimestamp } from '@/utils/timestamp';

import type { PollCycle } from './poll-cycle';

function treatRefusalAsEmpty(error: unknown): never[] {
  if (isRouteRefusal(error) || hasErrorKind(error, 'notFound')) return [];
  throw error;
}

/** Does nothing unless a resource has an unknown environment, or the list is hours old. */
async function queueProjects(cycle: PollCycle): Promise<void> {
  const { memory } = cycle;
  const { records, environments, environmentsListedAt } = cycle.getMonitor();
  const nowMs = cycle.getStartTimeMs();
  const environmentIds = environments.map(({ id }) => id);
  const knownIds = new Set([null, ...memory.searchedEnvironmentIds, ...environmentIds]);
  const unknownIds = Object.values(records)
    .map(({ details }) => details.environmentId)
    .filter((id) => !knownIds.has(id));
  const isOutdated = getAgeMs(environmentsListedAt, nowMs) >= ENVIRONMENT_LIST_INTERVAL_MS;
  if (unknownIds.length === 0 && !isOutdated) return;

  const projects = await cycle
    .request((client) => client.listProjects())
    .catch(treatRefusalAsEmpty);
  for (const id of unknownIds) memory.searchedEnvironmentIds.add(id);
  // New projects come first, since their resources have no label yet.
  const knownUuids = new Set(environments.map(({ projectUuid }) => projectUuid));
  memory.unreadProjects = [...projects].sort(
    (first, second) => Number(knownUuids.has(first.uuid)) - Number(knownUuids.has(second.uuid)),
  );
  const listedUuids = new Set(projects.map(({ uuid }) => uuid));
  cycle.commit((monitor) => ({
    ...monitor,
    environments: monitor.environments.filter(({ projectUuid }) => listedUuids.has(projectUuid)),
    environmentsListedAt: toTimestamp(nowMs),
  }));
}

async function readProject(cycle: PollCycle, project: Project): Promise<void> {
  const environments = await cycle
    .request((client) => client.listEnvironments(project))
    .catch(treatRefusalAsEmpty);
  cycle.commit((monitor) => ({
    ...monitor,
    environments: [
      ...monitor.environments.filter(({ projectUuid }) => projectUuid !== project.uuid),
      ...environments,
    ],
  }));
}

/**
 * Costs one request per project, so a long list is spread over several cycles. The names are only
 * labels, so a failure raises no banner and is tried again later.
 */
export async function refreshEnvironments(cycle: PollCycle): Promise<void> {
  const { memory, options } = cycle;
  if (!cycle.hasSpareRequests()) return;
  if (memory.unreadProjects.length === 0) await queueProjects(cycle).catch(ignoreServerError);

  const readCount = getRequestShare(MAX_PROJECT_READS_PER_MINUTE, options.budgetMs);
  await Promise.all(
    memory.unreadProjects.splice(0, readCount).map(async (project) => {
      const problem = await readProject(cycle, project).catch(toServerProblem);
      if (problem) memory.unreadProjects.push(project);
    }),
  );
}
