import { MAX_HISTORY_CHECKS_PER_MINUTE, MIN_HISTORY_CHECKS_PER_MINUTE } from '@/constants/polling';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '@/constants/time';
import type { HistoryCursor, Monitor } from '@/types/monitor';
import { getAgeMs, toTimestamp } from '@/utils/timestamp';

/** Coolify deletes old deployments daily, between these times after 00:00 UTC. */
const CLEANUP_BOUNDARIES_MS = [0, 15 * MINUTE_MS];
/** Slightly under a minute, so that the checks of the cycle a minute ago no longer count. */
const RATE_WINDOW_MS = 55 * SECOND_MS;

interface HistoryCheckOptions {
  /** The interval that the cycle covers. It gets that share of a minute's checks. */
  budgetMs: number;
  /** Checked first, since something about them has changed. */
  priorityUuids: ReadonlySet<string>;
  /** An app whose check keeps failing is queued behind the others. */
  attemptedAtByUuid: ReadonlyMap<string, string>;
  nowMs: number;
}

/** The number of requests that a cycle of `budgetMs` gets out of `requestsPerMinute`. */
export function getRequestShare(requestsPerMinute: number, budgetMs: number): number {
  return Math.ceil((requestsPerMinute * Math.min(budgetMs, MINUTE_MS)) / MINUTE_MS);
}

/** The uuids of the apps whose deployment count this cycle requests. */
export function selectAppsToCheck(monitor: Monitor, options: HistoryCheckOptions): string[] {
  const { budgetMs, priorityUuids, attemptedAtByUuid, nowMs } = options;
  const apps = Object.entries(monitor.cursors).map(([uuid, { historyCheckedAt }]) => ({
    uuid,
    // A check that lies in the future, after a clock change, must not wait until then.
    ageMs: Math.abs(getAgeMs(attemptedAtByUuid.get(uuid) ?? historyCheckedAt, nowMs)),
  }));
  const checksPerMinute = Math.min(
    Math.max(apps.length, MIN_HISTORY_CHECKS_PER_MINUTE),
    MAX_HISTORY_CHECKS_PER_MINUTE,
  );
  const recentCheckCount = apps.filter(({ ageMs }) => ageMs < RATE_WINDOW_MS).length;
  const checkCount = Math.min(
    getRequestShare(checksPerMinute, budgetMs),
    Math.max(0, MAX_HISTORY_CHECKS_PER_MINUTE - recentCheckCount),
  );
  return apps
    .sort(
      (first, second) =>
        Number(priorityUuids.has(second.uuid)) - Number(priorityUuids.has(first.uuid)) ||
        (first.ageMs === second.ageMs ? 0 : second.ageMs - first.ageMs),
    )
    .slice(0, checkCount)
    .map(({ uuid }) => uuid);
}

/**
 * The daily deletion can offset new deployments exactly, which leaves the count unchanged. A row
 * carries its log, so it is read after the start and the end of the deletion, not throughout.
 */
export function mayCleanupHideDeployments(cursor: HistoryCursor, nowMs: number): boolean {
  const checkAgeMs = getAgeMs(cursor.historyCheckedAt, nowMs);
  return CLEANUP_BOUNDARIES_MS.some((boundaryMs) => checkAgeMs > (nowMs - boundaryMs) % DAY_MS);
}

export function markHistoryChecked(
  monitor: Monitor,
  appUuids: ReadonlySet<string>,
  nowMs: number,
): Monitor {
  const cursors = { ...monitor.cursors };
  const historyCheckedAt = toTimestamp(nowMs);
  for (const appUuid of appUuids) {
    const cursor = cursors[appUuid];
    if (cursor) cursors[appUuid] = { ...cursor, historyCheckedAt };
  }
  return { ...monitor, cursors };
}
