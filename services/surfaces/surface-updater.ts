import type { AppState, AppStore } from '@/store/app-store';
import { selectActiveServer, selectPollStatus, selectServers } from '@/store/selectors';
import { watchState } from '@/store/watch-state';
import type { Adapters } from '@/types/adapters/adapters';
import { coalesceCalls } from '@/utils/coalesce-calls';

import type { LocaleService } from '../locale.service';

export interface SurfaceDependencies {
  adapters: Adapters;
  store: AppStore;
  locale: LocaleService;
}

export interface SurfaceService {
  /** Keeps the surface up to date, also without screens. Call it once, after the store has loaded. */
  watchChanges(): void;
  /** Resolves once the surface shows the current state. It never rejects. */
  waitUntilIdle(): Promise<void>;
}

function selectSurfaceInputs(state: AppState): unknown[] {
  const serverInputs = selectServers(state).flatMap((server) => {
    const { isPolling, problem } = selectPollStatus(state, server.id);
    // A cycle commits in many steps, and a surface needs only the last.
    return [server, problem, isPolling ? null : state.monitors[server.id]];
  });
  return [selectActiveServer(state), state.preferences, state.favouriteKeys, ...serverInputs];
}

/** Runs `update` after each change, one call at a time. A failed call is repeated at the next. */
export function createSurfaceUpdater(
  { adapters, store, locale }: SurfaceDependencies,
  update: () => Promise<void>,
): SurfaceService {
  const runUpdate = coalesceCalls(() =>
    update().catch((error: unknown) => console.warn(`${update.name} failed.`, error)),
  );
  let lastUpdate = Promise.resolve();

  function requestUpdate(): void {
    lastUpdate = runUpdate();
  }

  return {
    watchChanges() {
      watchState(store, selectSurfaceInputs, requestUpdate);
      locale.onLocaleChange(requestUpdate);
      adapters.lifecycle.onForegroundChange(requestUpdate);
    },
    waitUntilIdle: () => lastUpdate,
  };
}
