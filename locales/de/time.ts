import type { time as english } from '../en/time';

export const time: typeof english = {
  now: 'jetzt',
  minutes: '{{count}} Min.',
  hours: '{{count}} Std.',
  days: '{{count}} T.',
  months: '{{count}} Mon.',
};
