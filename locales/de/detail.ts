import type { detail as english } from '../en/detail';

export const detail: typeof english = {
  health: { healthy: 'In Ordnung', unhealthy: 'Gestört' },
  neverDeployed: 'Nicht deployt',
  branch: 'Branch {{branch}}',
  currentCommit: 'Aktueller Commit {{commit}}',
  crashed: {
    title: 'Der Container hat sich beendet',
    message:
      'Starte ihn erneut. Stürzt er wieder ab, nennt seine letzte Ausgabe in Coolify meist den Grund.',
  },
  active: {
    title: 'Läuft gerade',
    viewLog: 'Log öffnen',
    stalled:
      'Es ist seit über zwei Stunden aktiv und kann die Warteschlange blockieren. Brich es ab und deploye erneut.',
    cancelInCoolify: 'In Coolify abbrechen',
    cancelUnsupported: 'Mit dieser Coolify-Version lässt es sich hier nicht abbrechen.',
  },
  chart: {
    title: 'Dauer',
    failedCount: '{{count}} von {{total}} fehlgeschlagen',
    summary:
      'Diagramm der letzten {{total}} Deployments. Sie dauerten zwischen {{shortest}} und {{longest}}.',
  },
  history: {
    title: 'Deployments',
    live: 'Live',
    kind: { deploy: 'Deployment', restart: 'Neustart', rollback: 'Rollback' },
    trigger: { push: 'Push', api: 'API', manual: 'Manuell' },
    failedAfter: 'Fehlgeschlagen nach {{duration}}',
    cancelled: 'Abgebrochen',
    finished: 'Erfolgreich',
    failed: 'Die Deployments ließen sich nicht laden',
    unavailable: 'Die Deployments werden geladen, sobald der Server wieder antwortet.',
    oversized_one: '{{count}} Deployment fehlt in der Liste, weil sein Log zu groß ist.',
    oversized_other: '{{count}} Deployments fehlen in der Liste, weil ihre Logs zu groß sind.',
    empty: {
      title: 'Keine Deployments',
      message:
        'Sobald du diese App deployst, erscheint das Deployment hier. Coolify bewahrt es 60 Tage auf.',
    },
  },
  containers: 'Container',
  more: {
    title: 'Mehr',
    runtimeLog: 'Laufzeit-Log',
    openSite: 'Website öffnen',
    openSiteOf: 'Website von {{name}} öffnen',
    openCoolify: 'In Coolify öffnen',
    host: 'Host {{host}}',
    mute: 'Stummschalten',
    muteHint: 'Nur auf diesem Gerät',
  },
  rollback: {
    title: 'Rollback',
    intro: 'Wähle einen früheren Commit, der erfolgreich deployt wurde.',
    current: 'Aktueller Commit',
    earlier: 'Frühere Commits',
    empty: {
      title: 'Kein früherer Commit',
      message: 'In den letzten {{limit}} Deployments ging kein anderer Commit live.',
    },
    unsupported: {
      title: 'Rollback nur in Coolify',
      message:
        'Vor Version 4.3 bietet die Coolify-API keinen sicheren Rollback, und {{server}} läuft mit {{version}}. Die Rollback-Seite von Coolify funktioniert.',
      action: 'Rollback-Seite öffnen',
    },
  },
  missingResource: {
    title: 'Nicht auf diesem Server',
    message:
      '{{server}} kennt diese Ressource nicht. Sie wurde in Coolify gelöscht, oder das Token darf sie nicht sehen.',
    action: 'Zur Übersicht',
  },
  missingServer: {
    title: 'Unbekannter Server',
    message:
      'Dieser Link gehört zu einem Server, der gelöscht oder auf diesem Gerät nie hinzugefügt wurde.',
    action: 'Server anzeigen',
  },
  hiddenServer: {
    title: 'Die Demo ist aktiv',
    message: 'Dieser Link gehört zu {{server}}. Während der Demo ist dieser Server ausgeblendet.',
    action: 'Demo verlassen',
  },
};
