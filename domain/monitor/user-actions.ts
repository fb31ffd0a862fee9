import { USER_ACTION_WINDOW_MS } from '@/constants/polling';
import type { Monitor } from '@/types/monitor';
import type { ResourceRecord } from '@/types/resource';
import { getAgeMs } from '@/utils/timestamp';

export type UserAction = Pick<ResourceRecord, 'userActionAt' | 'userActionType'>;

export function setUserAction(
  monitor: Monitor,
  resourceUuid: string,
  { userActionAt, userActionType }: UserAction,
): Monitor {
  const record = monitor.records[resourceUuid];
  if (!record) return monitor;
  const nextRecord = { ...record, userActionAt, userActionType };
  return { ...monitor, records: { ...monitor.records, [resourceUuid]: nextRecord } };
}

/** True when the user's last action explains the `change` that the current poll has found. */
export function isCausedByUser(
  { fetchedAt, clockOffsetMs }: Monitor,
  { userActionAt, userActionType }: UserAction,
  change: 'start' | 'stop',
  nowMs: number,
): boolean {
  if (getAgeMs(userActionAt, nowMs) < USER_ACTION_WINDOW_MS) return true;
  // The app can be suspended right after the action, so the first poll to see it can be hours later.
  if (userActionType !== change || fetchedAt === null) return false;
  return getAgeMs(userActionAt, Date.parse(fetchedAt) + clockOffsetMs) < USER_ACTION_WINDOW_MS;
}
