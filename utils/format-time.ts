import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import { de } from 'date-fns/locale/de';
import { enUS } from 'date-fns/locale/en-US';
import type { TFunction } from 'i18next';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/constants/time';
import type { Locale } from '@/types/locale';

const DATE_FORMATS = {
  en: { locale: enUS, dayPattern: 'MMM d' },
  de: { locale: de, dayPattern: 'd. MMM' },
};

const AGE_UNITS = [
  { name: 'months', durationMs: 30 * DAY_MS },
  { name: 'days', durationMs: DAY_MS },
  { name: 'hours', durationMs: HOUR_MS },
  { name: 'minutes', durationMs: MINUTE_MS },
] as const;

/** "4 min", in the largest unit that fits. */
export function formatAge(ageMs: number, t: TFunction): string {
  const unit = AGE_UNITS.find(({ durationMs }) => ageMs >= durationMs);
  if (!unit) return t('time.now');
  return t(`time.${unit.name}`, { count: Math.floor(ageMs / unit.durationMs) });
}

/** "1:24", or "2:01:24" from one hour. */
export function formatDuration(totalSeconds: number): string {
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = String(totalSeconds % 60).padStart(2, '0');
  if (hours === 0) return `${minutes}:${seconds}`;
  return `${hours}:${String(minutes).padStart(2, '0')}:${seconds}`;
}

/** "09:41", with the date in front when `timeMs` is not on the day of `nowMs`. */
export function formatClockTime(timeMs: number, nowMs: number, locale: Locale): string {
  const { locale: dateLocale, dayPattern } = DATE_FORMATS[locale.language];
  const timePattern = locale.uses24HourClock ? 'HH:mm' : 'h:mm a';
  const pattern = isSameDay(timeMs, nowMs) ? timePattern : `${dayPattern}, ${timePattern}`;
  return format(timeMs, pattern, { locale: dateLocale });
}
