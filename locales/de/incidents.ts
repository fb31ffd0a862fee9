import type { incidents as english } from '../en/incidents';

export const incidents: typeof english = {
  title: 'Vorfälle',
  tabWithCount: 'Vorfälle, {{count}} offen',
  openCount: '{{count}} offen',
  noneOpen: 'Keine offen',
  allServers: 'alle Server',
  earlier: 'Früher',
  failed: {
    deploy: '{{name}}: Deployment fehlgeschlagen',
    restart: '{{name}}: Neustart fehlgeschlagen',
    rollback: '{{name}}: Rollback fehlgeschlagen',
  },
  sinceFixed: 'Fehlgeschlagen, inzwischen behoben',
  failureCount: '{{count}} Fehlschläge',
  viewLog: 'Log',
  redeploy: 'Deployen',
  dismiss: 'Ausblenden',
  fixedAfter: 'Nach {{duration}} behoben',
  fixed: 'Behoben',
  dismissed: 'Ausgeblendet',
  empty: {
    title: 'Keine offenen Vorfälle',
    message: 'Schlägt ein Deployment fehl, erscheint es hier mit der Zeile, die es verursacht hat.',
  },
};
