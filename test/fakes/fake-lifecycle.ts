import { EventEmitter } from 'node:events';

export function createFakeLifecycle() {
  const events = new EventEmitter();
  let isInForeground = true;

  function subscribe(eventName, listener) {
    events.on(eventName, listener);
    return () => void events.off(eventName, listener);
  }

  return {
    isInForeground: () => isInForeground,
    onForegroundChange: (listener) => subscribe('foreground', listener),
    onReconnect: (listener) => subscribe('reconnect', listener),
    setInForeground(value: boolean) {
      isInForeground = value;
      events.emit('foreground', value);
    },
    reconnect: () => events.emit('reconnect'),
    /** A process that has ended hears nothing more. */
    removeAllListeners: () => events.removeAllListeners(),
  };
}
