import { BACKGROUND_POLL_TIMEOUT_MS } from '@/constants/polling';
import { SECOND_MS } from '@/constants/time';
import type { AppState, AppStore } from '@/store/app-store';
import { updateDeviceState } from '@/store/mutations';
import type { Persistence } from '@/store/persistence';
import { watchState } from '@/store/watch-state';
import type { Adapters } from '@/types/adapters/adapters';
import { delay } from '@/utils/delay';
import { toTimestamp } from '@/utils/timestamp';

import type { NotificationService } from './notification.service';
import type { PollService } from './poll.service';

/** How long the cycles get to end after their deadline. */
const CYCLE_END_TIMEOUT_MS = SECOND_MS;
/** Under the 25 s that a background run may take. */
const RUN_TIMEOUT_MS = 24 * SECOND_MS;

export interface BackgroundService {
  /** Enables the system's task exactly while there are servers and polling is on. Call it once. */
  watchSchedule(): void;
  /** The body of the system's task. It needs no screens, and settles within 25 s. */
  runBackgroundRefresh(): Promise<void>;
}

interface BackgroundServiceDependencies {
  adapters: Pick<Adapters, 'backgroundScheduler'>;
  store: AppStore;
  persistence: Persistence;
  polling: PollService;
  notifications: NotificationService;
  initialize: () => Promise<void>;
  /** Resolves once the widgets and the other system surfaces show the current state. */
  waitForSystemSurfaces: () => Promise<void>;
}

function selectIsRefreshEnabled({ savedServers, preferences }: AppState): boolean {
  return savedServers.length > 0 && preferences.pollSeconds > 0;
}

export function createBackgroundService({
  adapters: { backgroundScheduler },
  store,
  persistence,
  polling,
  notifications,
  initialize,
  waitForSystemSurfaces,
}: BackgroundServiceDependencies): BackgroundService {
  async function refreshServers(deadline: Promise<void>): Promise<void> {
    await initialize();
    const state = store.getState();
    if (!selectIsRefreshEnabled(state) || state.device.demoMode) return;

    // A cycle that began in the foreground has no deadline, and this run's cycle waits behind it.
    const cycleEndTimeout = deadline.then(() => delay(CYCLE_END_TIMEOUT_MS));
    await Promise.race([polling.pollAllServers(deadline), cycleEndTimeout]);
    updateDeviceState(store, { lastBackgroundCheckAt: toTimestamp(Date.now()) });
    await persistence.flush();

    // A cycle that has not ended has not delivered the events that it found so far.
    await Promise.all(state.savedServers.map(({ id }) => notifications.deliverPendingEvents(id)));
    await persistence.flush();
    await waitForSystemSurfaces();
  }

  return {
    watchSchedule() {
      watchState(store, selectIsRefreshEnabled, (isEnabled) => {
        backgroundScheduler
          ?.setEnabled(isEnabled)
          .catch((error: unknown) => console.warn(`setEnabled(${isEnabled}) failed.`, error));
      });
    },
    runBackgroundRefresh: () =>
      Promise.race([refreshServers(delay(BACKGROUND_POLL_TIMEOUT_MS)), delay(RUN_TIMEOUT_MS)]),
  };
}
