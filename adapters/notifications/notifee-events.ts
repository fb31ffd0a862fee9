import notifee, { type Event } from '@notifee/react-native';

type NotifeeEventListener = (event: Event) => void | Promise<void>;

const listeners: NotifeeEventListener[] = [];

/** Android keeps a headless launch alive until this resolves. */
async function dispatchEvent(event: Event): Promise<void> {
  await Promise.all(listeners.map((listener) => listener(event)));
}

/**
 * Receives foreground and background events for the life of the process. A second call of
 * `notifee.onBackgroundEvent` replaces the first handler, so no other module may call it.
 */
export function addNotifeeEventListener(listener: NotifeeEventListener): void {
  if (listeners.length === 0) {
    notifee.onForegroundEvent((event) => void dispatchEvent(event));
    notifee.onBackgroundEvent(dispatchEvent);
  }
  listeners.push(listener);
}
