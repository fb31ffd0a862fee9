import { MAX_HISTORY_CHECKS_PER_MINUTE, MIN_HISTORY_CHECKS_PER_MINUTE } from '@/constants/polling';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '@/constants/time';
import type { HistoryCursor, Monitor } from '@/types/monitor';
import { getAgeMs, toTimestamp } from '@/utils/timestamp';

/** Coolify deletes old deployments daily at 00:00 UTC. */
const CLEANUP_DURATION_MS = 15 * MINUTE_MS;
/** Slightly under a minute, so that the checks of the cycle a minute ago no longer count. */
const RATE_WINDOW_MS = 55 * SECOND_MS;

interface HistoryCheckOptions {
  /** The time that the cycle stands for. It gets that share of a minute's checks. */
  budgetMs: number;
  /** Checked first, since something about them has changed. */
  priorityUuids: ReadonlySet<string>;
  /** An app whose check keeps failing waits for its turn like the others. */
  attemptTimesMs: ReadonlyMap<string, number>;
  nowMs: number;
}

/** The uuids of the apps whose deployment count this cycle requests. */
export function selectAppsToCheck(monitor: Monitor, options: HistoryCheckOptions): string[] {
  const { budgetMs, priorityUuids, attemptTimesMs, nowMs } = options;
  const apps = Object.entries(monitor.cursors).map(([uuid, { historyCheckedAt }]) => ({
    uuid,
    checkedAtMs:
      attemptTimesMs.get(uuid) ?? (historyCheckedAt === null ? 0 : Date.parse(historyCheckedAt)),
  }));
  const checksPerMinute = Math.min(
    Math.max(apps.length, MIN_HISTORY_CHECKS_PER_MINUTE),
    MAX_HISTORY_CHECKS_PER_MINUTE,
  );
  const recentCheckCount = apps.filter(
    ({ checkedAtMs }) => Math.abs(nowMs - checkedAtMs) < RATE_WINDOW_MS,
  ).length;
  const checkCount = Math.min(
    Math.ceil((checksPerMinute * budgetMs) / MINUTE_MS),
    Math.max(0, MAX_HISTORY_CHECKS_PER_MINUTE - recentCheckCount),
  );
  return apps
    .sort(
      (first, second) =>
        Number(priorityUuids.has(second.uuid)) - Number(priorityUuids.has(first.uuid)) ||
        first.checkedAtMs - second.checkedAtMs,
    )
    .slice(0, checkCount)
    .map(({ uuid }) => uuid);
}

/** The daily deletion can offset new deployments exactly, which leaves the count unchanged. */
export function mayCleanupHideDeployments(cursor: HistoryCursor, nowMs: number): boolean {
  const timeSinceMidnightMs = nowMs % DAY_MS;
  return getAgeMs(cursor.historyCheckedAt, nowMs) > timeSinceMidnightMs - CLEANUP_DURATION_MS;
}

export function markHistoryChecked(
  monitor: Monitor,
  checkTimesMs: ReadonlyMap<string, number>,
): Monitor {
  const cursors = { ...monitor.cursors };
  for (const [appUuid, checkTimeMs] of checkTimesMs) {
    const cursor = cursors[appUuid];
    if (cursor) cursors[appUuid] = { ...cursor, historyCheckedAt: toTimestamp(checkTimeMs) };
  }
  return { ...monitor, cursors };
}
