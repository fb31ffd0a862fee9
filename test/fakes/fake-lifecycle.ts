import { EventEmitter } from 'node:events';

type Listener = (value: boolean) => void;

/** The running app with two open logs has 11, which is above Node's default. */
const MAX_LISTENER_COUNT = 20;

export function createFakeLifecycle() {
  const events = new EventEmitter().setMaxListeners(MAX_LISTENER_COUNT);
  let isInForeground = true;

  function subscribe(eventName: string, listener: Listener) {
    events.on(eventName, listener);
    return () => void events.off(eventName, listener);
  }

  return {
    isInForeground: () => isInForeground,
    onForegroundChange: (listener: Listener) => subscribe('foreground', listener),
    onReconnect: (listener: Listener) => subscribe('reconnect', listener),
    setInForeground(value: boolean) {
      isInForeground = value;
      events.emit('foreground', value);
    },
    reconnect: () => events.emit('reconnect'),
    /** Simulates the end of the process, whose listeners get no further event. */
    removeAllListeners: () => events.removeAllListeners(),
  };
}
