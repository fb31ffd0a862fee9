import type { Monitor } from '@/types/monitor';
import type { MonitorEvent } from '@/types/monitor-event';

/** Bounds the stored monitor. A failure whose event is dropped still has its incident. */
const MAX_PENDING_EVENT_COUNT = 300;

export function addPendingEvents(monitor: Monitor, events: MonitorEvent[]): Monitor {
  if (events.length === 0) return monitor;
  const pendingEvents = [...monitor.pendingEvents, ...events].slice(-MAX_PENDING_EVENT_COUNT);
  return { ...monitor, pendingEvents };
}
