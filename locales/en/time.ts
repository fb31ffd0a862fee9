export const time = {
  now: 'now',
  minutes: '{{count}} min',
  hours: '{{count}} h',
  days: '{{count}} d',
  months: '{{count}} mo',
};
