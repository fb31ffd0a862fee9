export const time = {
  short: {
    now: 'now',
    minutes: '{{count}} min',
    hours: '{{count}} h',
    days: '{{count}} d',
    months: '{{count}} mo',
  },
  ago: {
    now: 'just now',
    minutes: '{{count}} min ago',
    hours: '{{count}} h ago',
    days_one: '{{count}} day ago',
    days_other: '{{count}} days ago',
    months_one: '{{count}} month ago',
    months_other: '{{count}} months ago',
  },
};
