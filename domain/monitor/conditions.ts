import type { Monitor } from '@/types/monitor';
import type { MonitorEvent, ResourceEventType } from '@/types/monitor-event';
import type { Condition, ResourceDetails, ResourceRecord } from '@/types/resource';
import { getAgeMs } from '@/utils/timestamp';

import { addPendingEvents } from './pending-events';
import { isCausedByUser } from './user-actions';
import { isStopped } from '../resources/available-actions';

/** Null for a state that says nothing yet, such as a container that is starting. */
export function readCondition(details: ResourceDetails): Condition | null {
  const { containerState, health, hasCrashed } = details;
  if (hasCrashed) return 'crashed';
  if (isStopped(details)) return 'stopped';
  if (containerState === 'starting' || containerState === 'unknown') return null;
  return health === 'unknown' ? 'running' : health;
}

/** The new conditions, by resource uuid, leaving out those that Coolify may be misreporting. */
export function findConditionChanges(monitor: Monitor, nowMs: number): Map<string, Condition> {
  const deployingUuids = new Set(
    monitor.activeDeployments.filter(({ isStalled }) => !isStalled).map(({ appUuid }) => appUuid),
  );
  const changes = new Map<string, Condition>();
  for (const { details, condition, conditionHeldUntil } of Object.values(monitor.records)) {
    const nextCondition = readCondition(details);
    if (nextCondition === null || nextCondition === condition) continue;
    const isHeld =
      !details.isHostReachable ||
      deployingUuids.has(details.uuid) ||
      getAgeMs(conditionHeldUntil, nowMs) < 0;
    if (!isHeld) changes.set(details.uuid, nextCondition);
  }
  return changes;
}

function getEventType(
  monitor: Monitor,
  record: ResourceRecord,
  nextCondition: Condition,
  nowMs: number,
): ResourceEventType | null {
  const { details, condition } = record;
  if (condition === null) return null;
  if (nextCondition === 'unhealthy') return 'becameUnhealthy';
  if (nextCondition === 'crashed') return 'crashed';
  if (nextCondition === 'stopped') {
    return isCausedByUser(monitor, record, 'stop', nowMs) ? null : 'stopped';
  }
  if (condition === 'unhealthy' || condition === 'crashed') return 'recovered';
  // An app starts through a deployment, which has its own event.
  const hasStarted = condition === 'stopped' && details.kind !== 'application';
  return hasStarted && !isCausedByUser(monitor, record, 'start', nowMs) ? 'started' : null;
}

/** Confirms the condition changes that `canConfirm` accepts, and records their events. */
export function applyConditionChanges(
  monitor: Monitor,
  canConfirm: (details: ResourceDetails) => boolean,
  nowMs: number,
): Monitor {
  const records = { ...monitor.records };
  const events: MonitorEvent[] = [];
  for (const [resourceUuid, condition] of findConditionChanges(monitor, nowMs)) {
    const record = records[resourceUuid];
    if (!record || !canConfirm(record.details)) continue;
    records[resourceUuid] = { ...record, condition };
    const type = getEventType(monitor, record, condition, nowMs);
    if (type) events.push({ id: `${type}.${resourceUuid}.${nowMs}`, type, resourceUuid });
  }
  return { ...addPendingEvents(monitor, events), records };
}
