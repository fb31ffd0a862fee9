import { shallow } from 'zustand/vanilla/shallow';

import type { Unsubscribe } from '@/types/adapters/system';

import type { AppState, AppStore } from './app-store';

/** Calls `listener` now, and whenever the selection changes by shallow comparison. */
export function watchState<Selection>(
  store: AppStore,
  select: (state: AppState) => Selection,
  listener: (selection: Selection) => void,
): Unsubscribe {
  let selection = select(store.getState());
  const unsubscribe = store.subscribe(() => {
    const nextSelection = select(store.getState());
    if (shallow(selection, nextSelection)) return;
    selection = nextSelection;
    listener(selection);
  });
  listener(selection);
  return unsubscribe;
}
