import { getDistinctName } from '@/domain/text/resource-text';
import { selectIsFavourite, selectResource, selectResources } from '@/store/selectors';
import type { Resource, ResourceReference } from '@/types/resource';

import { useAppState } from './use-app-state';

export function useResources(serverId: string): Resource[] {
  return useAppState((state) => selectResources(state, serverId));
}

export function useResource(reference: ResourceReference): Resource | undefined {
  return useAppState((state) => selectResource(state, reference));
}

/** The name, with its project where another resource of the server has the same name. */
export function useDistinctName(reference: ResourceReference): string | undefined {
  return useAppState((state) => {
    const resource = selectResource(state, reference);
    return resource && getDistinctName(resource, selectResources(state, reference.serverId));
  });
}

export function useIsFavourite(reference: ResourceReference): boolean {
  return useAppState((state) => selectIsFavourite(state, reference));
}
