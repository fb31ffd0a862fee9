import type { time as english } from '../en/time';

export const time: typeof english = {
  short: {
    now: 'jetzt',
    minutes: '{{count}} Min.',
    hours: '{{count}} Std.',
    days: '{{count}} T.',
    months: '{{count}} Mon.',
  },
  ago: {
    now: 'gerade eben',
    minutes: 'vor {{count}} Min.',
    hours: 'vor {{count}} Std.',
    days_one: 'vor {{count}} Tag',
    days_other: 'vor {{count}} Tagen',
    months_one: 'vor {{count}} Monat',
    months_other: 'vor {{count}} Monaten',
  },
};
