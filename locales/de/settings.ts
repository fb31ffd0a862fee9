import type { settings as english } from '../en/settings';

export const settings: typeof english = {
  title: 'Einstellungen',
  polling: {
    title: 'Auf Änderungen prüfen',
    off: 'Aus',
    seconds: '{{seconds}} s',
    minutes: '{{minutes}} min',
  },
  general: 'Allgemein',
  language: 'Sprache',
  languages: { system: 'System', en: 'English', de: 'Deutsch' },
  launchAtLogin: 'Bei der Anmeldung öffnen',
  demoMode: 'Demo-Modus',
};
