export const settings = {
  title: 'Settings',
  polling: {
    title: 'Check for changes',
    off: 'Off',
    seconds: '{{seconds}} s',
    minutes: '{{minutes}} min',
    offNote: 'Pierlight checks only when you refresh, so it cannot alert you on its own.',
  },
  general: 'General',
  language: 'Language',
  languages: { system: 'System', en: 'English', de: 'Deutsch' },
  launchAtLogin: 'Launch at login',
  demoMode: 'Demo mode',
};
