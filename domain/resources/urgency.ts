import type { Tone } from '@/constants/theme';
import type { Resource, UrgencyGroup } from '@/types/resource';
import { groupBy } from '@/utils/group-by';

import { getResourceKey } from './resource-key';

export const URGENCY_GROUPS: UrgencyGroup[] = ['deploying', 'failing', 'quiet'];

/** Colour appears only where attention is needed. */
export const GROUP_TONES: Record<UrgencyGroup, Tone> = {
  deploying: 'accent',
  failing: 'danger',
  quiet: 'neutral',
};

export type UrgencyCounts = Record<UrgencyGroup, number>;

export function getUrgencyGroup({ status, health }: Resource): UrgencyGroup {
  if (status === 'deploying') return 'deploying';
  return status === 'failed' || health === 'unhealthy' ? 'failing' : 'quiet';
}

export function countByUrgency(resources: Resource[]): UrgencyCounts {
  const counts: UrgencyCounts = { deploying: 0, failing: 0, quiet: 0 };
  for (const resource of resources) counts[getUrgencyGroup(resource)] += 1;
  return counts;
}

/** In epoch milliseconds. 0 for a resource that was never deployed. */
export function getLastDeployMs({ lastDeployAt }: Resource): number {
  return lastDeployAt === null ? 0 : Date.parse(lastDeployAt);
}

/** Within a group: favourites, then the most recent deploy, then the name. */
export function groupByUrgency(
  resources: Resource[],
  favouriteKeys: ReadonlySet<string>,
): Record<UrgencyGroup, Resource[]> {
  const sortedResources = resources
    .map((resource) => ({
      resource,
      isFavourite: favouriteKeys.has(
        getResourceKey({ serverId: resource.serverId, resourceUuid: resource.uuid }),
      ),
      lastDeployMs: getLastDeployMs(resource),
      name: resource.name.toLowerCase(),
    }))
    .sort(
      (first, second) =>
        Number(second.isFavourite) - Number(first.isFavourite) ||
        second.lastDeployMs - first.lastDeployMs ||
        // localeCompare creates a collator for each call on Hermes, which is slow for long lists.
        Number(first.name > second.name) - Number(first.name < second.name),
    )
    .map(({ resource }) => resource);
  const groups = groupBy(sortedResources, getUrgencyGroup);
  return {
    deploying: groups.get('deploying') ?? [],
    failing: groups.get('failing') ?? [],
    quiet: groups.get('quiet') ?? [],
  };
}
