import type { ResourceReference } from '@/types/resource';

/** Identifies a resource across servers, in favourites and in muted resources. */
export function getResourceKey({ serverId, resourceUuid }: ResourceReference): string {
  return `${serverId}/${resourceUuid}`;
}
