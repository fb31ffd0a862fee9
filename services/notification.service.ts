import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  planNotifications,
  type PlannedNotification,
} from '@/domain/notifications/plan-notifications';
import { describeServer } from '@/domain/surfaces/surface-text';
import type { AppStore } from '@/store/app-store';
import { updateMonitor } from '@/store/mutations';
import { selectResources, selectServer } from '@/store/selectors';
import type { Adapters } from '@/types/adapters/adapters';
import type { NotificationPermission } from '@/types/adapters/notifications';
import type { Unsubscribe } from '@/types/adapters/system';
import type { Monitor } from '@/types/monitor';
import type { Server } from '@/types/server';

import type { LocaleService } from './locale.service';

const MAX_DELIVERY_ATTEMPT_COUNT = 5;

export interface NotificationService {
  /** Null until the system has been asked. */
  permission: StoreApi<NotificationPermission | null>;
  /** Reads the permission now and on each return to the foreground. */
  watchPermission(): Unsubscribe;
  /** Shows the system's prompt, or its settings once it no longer prompts. */
  grantPermission(): Promise<void>;
  /** Keeps the names of Android's channels in the app's language. Call it once. */
  watchChannelNames(): void;
  /** Call it once the events are stored, so that a crash repeats them with the same ids. */
  deliverPendingEvents(serverId: string): Promise<void>;
}

interface NotificationServiceDependencies {
  adapters: Pick<Adapters, 'notifications' | 'lifecycle'>;
  store: AppStore;
  locale: LocaleService;
}

export function createNotificationService({
  adapters: { notifications: scheduler, lifecycle },
  store,
  locale,
}: NotificationServiceDependencies): NotificationService {
  const permission = createStore<NotificationPermission | null>(() => null);
  /** A background run can deliver while a cycle ends, and both would read the same events. */
  const enqueueDelivery = pLimit(1);
  /** By notification id. */
  const failedAttemptCounts = new Map<string, number>();

  async function readPermission(): Promise<NotificationPermission> {
    const current = await scheduler.getPermission();
    permission.setState(current);
    return current;
  }

  function refreshPermission(): void {
    readPermission().catch((error: unknown) => console.warn('getPermission failed.', error));
  }

  function updateChannelNames(): void {
    const { t } = locale.getLocale();
    scheduler
      .setChannelNames(t('notifications.channel', { returnObjects: true }))
      .catch((error: unknown) => console.warn('setChannelNames failed.', error));
  }

  function planDelivery(server: Server, monitor: Monitor): PlannedNotification[] {
    const state = store.getState();
    const { demoMode, mutedResourceKeys } = state.device;
    if (demoMode && !lifecycle.isInForeground()) return [];
    const { t } = locale.getLocale();
    return planNotifications(monitor.pendingEvents, {
      serverId: server.id,
      serverName: describeServer({ server, isDemo: demoMode }, t),
      monitor,
      resources: selectResources(state, server.id),
      preferences: state.preferences,
      mutedResourceKeys,
      t,
    });
  }

  /** Returns the ids of the events to keep for another attempt. */
  async function attemptDelivery(planned: PlannedNotification): Promise<string[]> {
    const { notification, eventIds } = planned;
    try {
      await scheduler.schedule(notification);
    } catch (error) {
      const attemptCount = (failedAttemptCounts.get(notification.id) ?? 0) + 1;
      failedAttemptCounts.set(notification.id, attemptCount);
      if (attemptCount < MAX_DELIVERY_ATTEMPT_COUNT) return eventIds;
      console.warn(`Notification ${notification.id} failed ${attemptCount} times.`, error);
    }
    failedAttemptCounts.delete(notification.id);
    return [];
  }

  async function deliverEvents(serverId: string): Promise<void> {
    const server = selectServer(store.getState(), serverId);
    const monitor = store.getState().monitors[serverId];
    if (!server || !monitor?.pendingEvents.length) return;

    const handledIds = new Set(monitor.pendingEvents.map(({ id }) => id));
    for (const planned of planDelivery(server, monitor)) {
      for (const eventId of await attemptDelivery(planned)) handledIds.delete(eventId);
    }
    updateMonitor(store, serverId, (current) => ({
      ...current,
      pendingEvents: current.pendingEvents.filter(({ id }) => !handledIds.has(id)),
    }));
  }

  return {
    permission,
    watchPermission() {
      refreshPermission();
      return lifecycle.onForegroundChange((isInForeground) => {
        if (isInForeground) refreshPermission();
      });
    },
    async grantPermission() {
      if ((await readPermission()) === 'denied') await scheduler.openSystemSettings();
      else permission.setState(await scheduler.requestPermission());
    },
    watchChannelNames() {
      updateChannelNames();
      locale.onLocaleChange(updateChannelNames);
    },
    deliverPendingEvents: (serverId) => enqueueDelivery(deliverEvents, serverId),
  };
}
