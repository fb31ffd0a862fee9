import type { Unsubscribe } from '@/types/adapters/system';

interface EventQueue<Event> {
  push(event: Event): void;
  subscribe(listener: (event: Event) => void): Unsubscribe;
}

/** Holds events while there is no listener, because native events can precede the app's start-up. */
export function createEventQueue<Event>(): EventQueue<Event> {
  const listeners = new Set<(event: Event) => void>();
  const pendingEvents: Event[] = [];

  return {
    push(event) {
      if (listeners.size === 0) pendingEvents.push(event);
      else listeners.forEach((listener) => listener(event));
    },

    subscribe(listener) {
      listeners.add(listener);
      pendingEvents.splice(0).forEach((event) => listener(event));
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
