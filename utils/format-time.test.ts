import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/constants/time';
import { createTestLocale } from '@/test/support/test-locale';

import { formatAge, formatClockTime, formatDuration } from './format-time';

it.each([
  [0, '0:00'],
  [84, '1:24'],
  [3599, '59:59'],
  [7284, '2:01:24'],
])('formats a duration of %d seconds as %s', (seconds, expectedText) => {
  expect(formatDuration(seconds)).toBe(expectedText);
});

it.each([
  [-5000, 'en', 'now'],
  [4 * MINUTE_MS, 'en', '4 min'],
  [30 * HOUR_MS, 'en', '1 d'],
  [3 * DAY_MS, 'de', '3 T.'],
  [31 * DAY_MS, 'de', '1 Mon.'],
])('formats an age of %d ms in %s as "%s"', (ageMs, language, expectedText) => {
  expect(formatAge(ageMs, createTestLocale(language).t)).toBe(expectedText);
});

describe('formatClockTime', () => {
  const timeMs = new Date(2027, 0, 11, 21, 5).getTime();

  it('writes only the time on the same day', () => {
    expect(formatClockTime(timeMs, timeMs, createTestLocale('en'))).toBe('21:05');
  });

  it('follows a 12-hour clock', () => {
    expect(formatClockTime(timeMs, timeMs, createTestLocale('en', false))).toBe('9:05 PM');
  });

  it('adds the date on a later day', () => {
    expect(formatClockTime(timeMs, timeMs + DAY_MS, createTestLocale('de'))).toBe(
      '11. Jan., 21:05',
    );
  });
});
