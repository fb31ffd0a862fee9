import type { surfaces as english } from '../en/surfaces';

export const surfaces: typeof english = {
  appName: 'Pierlight',
  outcome: { finished: 'Deployt', failed: 'Fehlgeschlagen', cancelled: 'Abgebrochen' },
  noServer: { headline: 'Noch kein Server', detail: 'Öffne Pierlight und füge einen hinzu.' },
  noData: { headline: 'Noch keine Daten', detail: 'Öffne Pierlight, um sie zu laden.' },
  widget: {
    updated: 'Stand {{time}}',
    outdated: 'Zuletzt {{time}}',
    unconfirmed: 'Unbestätigt',
  },
  activity: {
    channel: 'Laufende Deployments',
    unconfirmed: 'Status unbestätigt seit {{time}}',
  },
  voice: {
    age: 'Zuletzt geprüft: {age}.',
    appOnServer: '{{name}} auf {{server}}',
    report: '{{subject}}: {{status}}',
  },
};
