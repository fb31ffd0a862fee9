import { useStore } from 'zustand';

import type { PendingLink } from '@/services/link.service';

import { useServices } from './use-services';

export function usePendingLink(): PendingLink | null {
  return useStore(useServices().links.pendingLink);
}
