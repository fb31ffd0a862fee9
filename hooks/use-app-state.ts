import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { AppState } from '@/store/app-store';

import { useServices } from './use-services';

/** Renders again when the selection changes by shallow comparison. */
export function useAppState<Selection>(select: (state: AppState) => Selection): Selection {
  return useStore(useServices().store, useShallow(select));
}
