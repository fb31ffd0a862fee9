import type { overview as english } from '../en/overview';

export const overview: typeof english = {
  tab: 'Übersicht',
  checking: 'Wird geprüft …',
  searchPlaceholder: 'Name, Projekt oder Branch',
  lastUpdated: 'Zuletzt aktualisiert: {{time}}',
  pollingOff: 'Die automatische Prüfung ist aus',
  lastKnown: 'Zuletzt: {{summary}}',
  allIncidents: 'Alle {{count}} Vorfälle anzeigen',
  offline: '{{server}} ist nicht erreichbar. Stand: {{time}}.',
  rateLimited: 'Coolify verlangt eine Pause. Um {{time}} geht es weiter.',
  hostUnreachable: 'Host {{host}} ist nicht erreichbar',
  unnamedHostUnreachable: 'Ein Host ist nicht erreichbar',
  hostUnreachableMessage:
    'Coolify kann sich nicht verbinden. Prüfe, ob die Maschine läuft und SSH annimmt.',
  empty: {
    title: 'Keine Apps auf diesem Server',
    message: 'Apps, Services und Datenbanken erscheinen hier, sobald du sie in Coolify anlegst.',
    action: 'Coolify öffnen',
  },
  notLoaded: {
    title: 'Noch nichts geladen',
    message: 'Aktualisiere, um die Apps dieses Servers zu laden.',
  },
  noMatch: { title: 'Kein Treffer', message: 'Auf diesem Server passt nichts zu „{{query}}“.' },
};
