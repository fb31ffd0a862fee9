import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';
import isEqual from 'fast-deep-equal';

import { WIDGET_STALE_AGE_MS, WIDGET_TIMESTAMP_INTERVAL_MS } from '@/constants/surfaces';
import type { Locale } from '@/types/locale';
import type { ServerState } from '@/types/server-state';
import {
  WIDGET_SNAPSHOT_VERSION,
  type WidgetEntry,
  type WidgetSnapshot,
} from '@/types/widget-snapshot';
import { getAgeMs } from '@/utils/timestamp';

import { buildEmptyEntry, buildStatusEntry, type WidgetSource } from './widget-entry';
import { getStaleTimeMs } from '../staleness';
import { describeProblem } from '../text/problem-text';

function buildEntries(source: WidgetSource | null, locale: Locale): WidgetSnapshot['entries'] {
  if (!source?.fetchedAt) return [buildEmptyEntry(source, locale.t)];

  const { state, fetchedAt, problemTitle } = source;
  const fetchedAtMs = Date.parse(fetchedAt);
  // A deploy ends within minutes, so its data goes stale sooner.
  const staleAtMs = state.resources.some(({ status }) => status === 'deploying')
    ? getStaleTimeMs(fetchedAt, state.pollSeconds)
    : fetchedAtMs + WIDGET_STALE_AGE_MS;
  // From midnight on, the clock times need their date.
  const midnightMs = startOfDay(addDays(fetchedAtMs, 1)).getTime();

  const buildEntry = (startsAtMs: number): WidgetEntry => {
    const isCurrent = problemTitle === null && startsAtMs < staleAtMs;
    return buildStatusEntry(source, fetchedAtMs, { startsAtMs, isCurrent, locale });
  };
  const laterTimesMs = [staleAtMs, midnightMs].sort((first, second) => first - second);
  return [buildEntry(fetchedAtMs), ...laterTimesMs.map(buildEntry)];
}

function buildSnapshot(source: WidgetSource | null, locale: Locale): WidgetSnapshot {
  return {
    version: WIDGET_SNAPSHOT_VERSION,
    fetchedAt: source?.fetchedAt ?? null,
    problemTitle: source?.problemTitle ?? null,
    entries: buildEntries(source, locale),
  };
}

function createSource(
  state: ServerState,
  shown: WidgetSnapshot | null,
  locale: Locale,
): WidgetSource {
  const { fetchedAt } = state.monitor;
  if (state.problem) {
    return { state, fetchedAt, problemTitle: describeProblem(state.problem, locale.t).title };
  }
  // A problem is not stored across launches, but the widget keeps it until a poll succeeds.
  const isSamePoll = fetchedAt !== null && fetchedAt === shown?.fetchedAt;
  return { state, fetchedAt, problemTitle: isSamePoll ? shown.problemTitle : null };
}

function isRecent({ fetchedAt }: WidgetSnapshot, source: WidgetSource): boolean {
  if (source.fetchedAt === null) return false;
  const ageMs = getAgeMs(fetchedAt, Date.parse(source.fetchedAt));
  return ageMs >= 0 && ageMs < WIDGET_TIMESTAMP_INTERVAL_MS;
}

/** Returns `shown` itself, which needs no reload, unless its content or its timestamp is old. */
export function getNextWidgetSnapshot(
  state: ServerState | null,
  shown: WidgetSnapshot | null,
  locale: Locale,
): WidgetSnapshot {
  const source = state && createSource(state, shown, locale);
  const next = buildSnapshot(source, locale);
  if (!shown) return next;
  const comparable =
    source && isRecent(shown, source)
      ? buildSnapshot({ ...source, fetchedAt: shown.fetchedAt }, locale)
      : next;
  return isEqual(comparable, shown) ? shown : next;
}

export function getWidgetEntry({ entries }: WidgetSnapshot, nowMs: number): WidgetEntry {
  return entries.filter(({ startsAtMs }) => startsAtMs <= nowMs).at(-1) ?? entries[0];
}
