import type { actions as english } from '../en/actions';

export const actions: typeof english = {
  label: {
    redeploy: 'Deployen',
    start: 'Starten',
    restart: 'Neustart',
    stop: 'Stoppen',
    rollBack: 'Rollback',
    cancel: 'Deployment abbrechen',
  },
  pending: {
    redeploy: 'Wird eingereiht',
    start: 'Wird gestartet',
    restart: 'Wird neu gestartet',
    stop: 'Wird gestoppt',
    rollBack: 'Wird eingereiht',
    cancel: 'Wird abgebrochen',
  },
  question: {
    redeploy: '{{name}} neu deployen?',
    start: '{{name}} starten?',
    restart: '{{name}} neu starten?',
    stop: '{{name}} stoppen?',
    rollBack: '{{name}} auf {{commit}} zurücksetzen?',
    cancel: 'Deployment von {{name}} abbrechen?',
  },
  effect: {
    redeploy: 'Der neueste Stand wird gebaut und geht auf {{server}} live.',
    startApp: 'Die App wird auf {{server}} deployt und geht online.',
    start: 'Die Container werden auf {{server}} gestartet.',
    restart: 'Der Neustart auf {{server}} kann zu einem kurzen Ausfall führen.',
    stopApp: 'Die App ist auf {{server}} offline, bis du sie wieder deployst.',
    stop: 'Die Container sind auf {{server}} offline, bis du sie wieder startest.',
    rollBack:
      'Dieser Commit geht mit den heutigen Einstellungen auf {{server}} live, bis zum nächsten Push oder Deployment.',
    cancel: 'Das Deployment auf {{server}} wird vorzeitig beendet.',
  },
  warning: {
    newCode:
      'Dieser Neustart kann neuen Code ausliefern. Coolify baut womöglich den neuesten Commit oder lädt ein neueres Image.',
    newImage: 'Coolify lädt vorher jedes Image neu. Es kann also eine neuere Version starten.',
    dockerCleanup:
      'Diese Coolify-Version räumt dabei auch Docker auf. Das kann Images löschen, die ein Rollback braucht.',
  },
  skipBuildCache: 'Ohne Build-Cache',
  keepDeploying: 'Weiterlaufen lassen',
  simulated: 'In der Demo simuliert. Kein echter Server wurde verändert.',
  accepted: {
    redeploy: 'Deployment von {{name}} eingereiht',
    start: '{{name}} wird gestartet',
    restart: '{{name}} wird neu gestartet',
    stop: '{{name}} wird gestoppt',
    rollBack: 'Rollback von {{name}} eingereiht',
    cancel: 'Deployment von {{name}} abgebrochen',
  },
  refused: {
    redeploy: '{{name}} ließ sich nicht deployen',
    start: '{{name}} ließ sich nicht starten',
    restart: '{{name}} ließ sich nicht neu starten',
    stop: '{{name}} ließ sich nicht stoppen',
    rollBack: '{{name}} ließ sich nicht zurücksetzen',
    cancel: 'Das Deployment von {{name}} ließ sich nicht abbrechen',
  },
  alreadyQueued: {
    title: 'Ein Deployment von {{name}} ist schon eingereiht',
    message: 'Es wurde kein zweites gestartet.',
  },
  notQueued:
    'Coolify hat geantwortet, aber kein Deployment angelegt. Vielleicht ist die Warteschlange voll. Versuche es erneut, sobald ein Deployment fertig ist.',
  unknown: {
    title: 'Ergebnis für {{name}} unbekannt',
    message:
      'Der Server hat nicht eindeutig geantwortet, die Anfrage aber womöglich ausgeführt. Prüfe den Status, bevor du es erneut versuchst.',
  },
  busy: {
    title: 'Für {{name}} läuft schon eine Aktion',
    message: 'Es wurde nichts gesendet. Versuche es danach erneut.',
  },
  finished: {
    deploy: '{{name}} ist deployt',
    restart: '{{name}} wurde neu gestartet',
    rollback: '{{name}} wurde zurückgesetzt',
  },
  failedHint: 'Den Grund findest du im Log.',
  statusReached: {
    start: '{{name}} läuft',
    restart: '{{name}} wurde neu gestartet',
    stop: '{{name}} wurde gestoppt',
  },
  statusTimedOut: {
    start: 'Start von {{name}} nicht bestätigt',
    restart: 'Neustart von {{name}} nicht bestätigt',
    stop: 'Stopp von {{name}} nicht bestätigt',
  },
  statusTimedOutHint:
    'Coolify hat die Anfrage angenommen, aber das Ergebnis steht aus. Sieh in Coolify nach.',
};
