import type { notifications as english } from '../en/notifications';

export const notifications: typeof english = {
  title: 'Mitteilungen',
  channel: {
    finished: 'Deployment fertig',
    failed: 'Deployment fehlgeschlagen',
    health: 'Zustand geändert',
  },
  permission: {
    granted: 'Erlaubt',
    denied: 'Mitteilungen sind nicht erlaubt',
    undetermined: 'Mitteilungen brauchen deine Erlaubnis',
    grant: 'Erlauben',
    grantFailed: 'Die Erlaubnis ließ sich nicht anfragen',
    grantFailedMessage: 'Erlaube Mitteilungen für Pierlight in den Einstellungen dieses Geräts.',
  },
  background: {
    lastCheck: 'Letzte Prüfung im Hintergrund: {{time}}',
    neverChecked: 'Noch keine Prüfung im Hintergrund',
    mayBeLate:
      'Ist Pierlight geschlossen, bestimmt das System, wann geprüft wird. Mitteilungen können sich daher verspäten.',
    pollingOff: 'Automatische Prüfungen sind aus. Mitteilungen kommen nur, wenn du aktualisierst.',
    whileOpen: 'Geprüft wird nur, solange Pierlight geöffnet ist.',
  },
  prompt: {
    title: 'Verpasse keinen Ausfall',
    message:
      'Pierlight meldet sich, wenn ein Deployment fehlschlägt oder eine App ausfällt. Ein Tippen öffnet das Log.',
    privacy:
      'Mitteilungen entstehen auf diesem Gerät. Du kannst sie jederzeit in den Einstellungen ändern.',
    allow: 'Mitteilungen erlauben',
    skip: 'Überspringen',
    exampleServer: 'Production',
    exampleMessage: 'USt-IdNr. auf Rechnungen',
  },
  finished: {
    deploy: '{{name}} wurde deployt',
    restart: '{{name}} wurde neu gestartet',
    rollback: '{{name}}: Rollback abgeschlossen',
  },
  previewName: '{{preview}} von {{name}}',
  sinceFixed: 'Inzwischen behoben',
  resource: {
    becameUnhealthy: '{{name}} ist gestört',
    crashed: '{{name}} ist abgestürzt',
    stopped: '{{name}} läuft nicht mehr',
    recovered: '{{name}} ist wieder in Ordnung',
    started: '{{name}} läuft wieder',
  },
  hostReachable: 'Host {{host}} ist wieder erreichbar',
  unnamedHostReachable: 'Ein Host ist wieder erreichbar',
  tokenRefused: 'Pierlight überwacht {{server}} nicht mehr',
  summary: {
    finished: '{{count}} Deployments fertig',
    failed: '{{count}} weitere Deployments fehlgeschlagen',
    health: '{{count}} Zustandsänderungen',
    more: '{{count}} weitere',
  },
};
