export const settings = {
  title: 'Settings',
  polling: {
    title: 'Check for changes',
    off: 'Off',
    seconds: '{{seconds}} s',
    minutes: '{{minutes}} min',
  },
  general: 'General',
  language: 'Language',
  languages: { system: 'System', en: 'English', de: 'Deutsch' },
  launchAtLogin: 'Launch at login',
  demoMode: 'Demo mode',
};
