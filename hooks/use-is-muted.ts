import { selectIsMuted } from '@/store/selectors';
import type { ResourceReference } from '@/types/resource';

import { useAppState } from './use-app-state';

export function useIsMuted(reference: ResourceReference): boolean {
  return useAppState((state) => selectIsMuted(state, reference));
}
