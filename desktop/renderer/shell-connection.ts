import { createStore, type StoreApi } from 'zustand/vanilla';

import { createEventQueue } from '@/adapters/event-queue';
import type { NotificationTarget } from '@/types/adapters/notifications';
import type { SyncChangeReason } from '@/types/adapters/sync';
import type { Unsubscribe } from '@/types/adapters/system';

import type { Bridge } from '../ipc/types';

type Subscribe<Value> = (listener: (value: Value) => void) => Unsubscribe;

/** The renderer's side of the main process. An event waits until its first listener exists. */
export interface ShellConnection {
  request: Bridge['request'];
  canLaunchAtLogin: boolean;
  popoverVisibility: StoreApi<boolean>;
  onUrl: Subscribe<string>;
  onNotificationClick: Subscribe<NotificationTarget>;
  onSyncChange: Subscribe<SyncChangeReason>;
  onRefresh: Subscribe<void>;
  onResume: Subscribe<void>;
}

export async function connectToShell(bridge: Bridge): Promise<ShellConnection> {
  const popoverVisibility = createStore(() => false);
  const urls = createEventQueue<string>();
  const notificationClicks = createEventQueue<NotificationTarget>();
  const syncChanges = createEventQueue<SyncChangeReason>();
  const refreshes = createEventQueue<void>();
  const resumes = createEventQueue<void>();

  bridge.onEvent((event) => {
    switch (event.type) {
      case 'popoverVisibility':
        return popoverVisibility.setState(event.isVisible);
      case 'openUrl':
        return urls.push(event.url);
      case 'notificationClick':
        return notificationClicks.push(event.target);
      case 'syncChange':
        return syncChanges.push(event.reason);
      case 'refresh':
        return refreshes.push();
      case 'resume':
        return resumes.push();
    }
  });
  const { canLaunchAtLogin } = await bridge.request('connect');

  return {
    request: bridge.request,
    canLaunchAtLogin,
    popoverVisibility,
    onUrl: urls.subscribe,
    onNotificationClick: notificationClicks.subscribe,
    onSyncChange: syncChanges.subscribe,
    onRefresh: refreshes.subscribe,
    onResume: resumes.subscribe,
  };
}
