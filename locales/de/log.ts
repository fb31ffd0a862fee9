import type { log as english } from '../en/log';

export const log: typeof english = {
  deploymentTitle: 'Deployment-Log',
  runtimeTitle: 'Laufzeit-Log',
  live: 'live',
  outcome: { finished: 'Fertig', failed: 'Fehlgeschlagen', cancelled: 'Abgebrochen' },
  duration: {
    finished: 'in {{duration}}',
    failed: 'nach {{duration}}',
    cancelled: 'nach {{duration}}',
  },
  reconnecting: 'Verbindung wird wiederhergestellt',
  rateLimited: 'Pausiert: zu viele Anfragen',
  goToEnd: 'Zum Ende',
  omitted_one: '{{count, number}} weiteres Zeichen',
  omitted_other: '{{count, number}} weitere Zeichen',
  cause: {
    title: 'Mögliche Ursache',
    line: 'Zeile {{number}}',
    hint: 'Zeigt diese Zeile im Log',
    noneTitle: 'Das Log nennt keine Ursache',
    noneMessage:
      'Das Deployment wurde vielleicht unterbrochen. Prüfe die letzten Zeilen oder deploye neu.',
  },
  search: {
    label: 'Im Log suchen',
    noMatch: 'Keine Treffer',
    position: 'Treffer {{position}} von {{total}}',
    searching: 'Suche läuft',
    previous: 'Vorheriger Treffer',
    next: 'Nächster Treffer',
  },
  menu: {
    title: 'Log-Optionen',
    commands: 'Befehle',
    commandsHint: 'Was Coolify ausgeführt hat',
    timestamps: 'Zeitstempel',
    timestampsHint: 'Wann jede Zeile geschrieben wurde',
    footnote: 'Was du hier einschaltest, wird auch kopiert und exportiert.',
    openApp: 'App anzeigen',
  },
  openInCoolify: 'In Coolify öffnen',
  copy: {
    label: 'Log kopieren',
    done: 'Log kopiert',
    lineCount_one: '{{count, number}} Zeile',
    lineCount_other: '{{count, number}} Zeilen',
    line: 'Zeile kopieren',
    lineDone: 'Zeile kopiert',
    refusedTitle: 'Kopieren nicht möglich',
    refusedMessage:
      'Der Text ist vielleicht zu groß für die Zwischenablage. Exportiere das Log stattdessen als Datei.',
  },
  export: {
    label: 'Log exportieren',
    action: 'Exportieren',
    failedTitle: 'Das Log ließ sich nicht exportieren',
    failedMessage: 'Prüfe, ob auf diesem Gerät Speicher frei ist, und versuche es erneut.',
  },
  empty: {
    queued: {
      title: 'In der Warteschlange',
      message: 'Die Ausgabe erscheint hier, sobald das Deployment startet.',
    },
    waiting: {
      title: 'Noch keine Ausgabe',
      message: 'Neue Zeilen erscheinen hier, sobald sie geschrieben werden.',
    },
    ended: {
      title: 'Keine Ausgabe',
      message: 'Dieses Deployment endete, bevor es etwas geschrieben hat.',
    },
  },
  noPermission: {
    title: 'Dieses Token darf keine Logs lesen',
    message:
      'Erstelle in Coolify ein Token, das auch read:sensitive hat, und trage es für diesen Server ein.',
  },
  notRunning: {
    title: 'Der Container läuft nicht',
    message:
      'Coolify hat nur ein Laufzeit-Log, solange er läuft. Starte die App, um ihre Ausgabe zu sehen.',
    exitedTitle: 'Der Container wurde beendet',
    exitedMessage:
      'Das sind die zuletzt gelesenen Zeilen. Startet er wieder, geht das Log hier weiter.',
  },
  notFound: {
    title: 'Log nicht gefunden',
    message: 'Es wurde in Coolify gelöscht. Alte Deployments räumt Coolify auch selbst auf.',
  },
  tooLarge: {
    title: 'Dieses Log ist zu groß',
    message: 'Es hat über {{limit}} MB, mehr als Pierlight lädt. Lies es stattdessen in Coolify.',
  },
};
