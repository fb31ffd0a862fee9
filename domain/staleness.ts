import { MINUTE_MS, SECOND_MS } from '@/constants/time';

/** Data counts as current for this long after the next poll was due. */
const STALE_GRACE_MS = 3 * MINUTE_MS;

/** The device time from which the data of a poll no longer counts as current. */
export function getStaleTimeMs(fetchedAt: string, pollSeconds: number): number {
  return Date.parse(fetchedAt) + pollSeconds * SECOND_MS + STALE_GRACE_MS;
}

export function isStale(fetchedAt: string | null, pollSeconds: number, nowMs: number): boolean {
  return fetchedAt === null || nowMs > getStaleTimeMs(fetchedAt, pollSeconds);
}
