import type { editor as english } from '../en/editor';

export const editor: typeof english = {
  name: 'Name',
  namePlaceholder: 'z. B. Produktion',
  address: 'Adresse',
  addressPlaceholder: 'https://coolify.example.com',
  token: 'API-Token',
  tokenPlaceholder: 'Token einfügen',
  showToken: 'Token anzeigen',
  hideToken: 'Token verbergen',
  addressChanged:
    'Das gespeicherte Token geht nie an eine neue Adresse. Gib ein Token für diese Adresse ein.',
  test: 'Testen',
  save: 'Speichern',
  errors: {
    nameRequired: 'Gib einen Namen ein',
    nameTooLong: 'Verwende höchstens {{maxNameLength}} Zeichen',
    addressRequired: 'Gib die Adresse deines Coolify-Dashboards ein',
    addressTooLong: 'Das ist zu lang für eine Adresse',
    missingScheme: 'Sichere Verbindung erforderlich',
    insecureAddress: 'Sichere Verbindung erforderlich',
    plainHttpPort: 'Sichere Verbindung erforderlich',
    invalidAddress: 'Das ist keine gültige Adresse',
    extraTextInAddress: 'Gib nur eine Adresse ein, ohne Leerzeichen oder Text dahinter',
    credentialsInAddress: 'Entferne Benutzername und Passwort aus der Adresse',
    tokenRequired: 'Gib dein API-Token ein',
    tokenTooLong: 'Das ist zu lang für ein Token',
    invalidToken: 'Das ist kein vollständiges Token. Kopiere es erneut aus Coolify',
    headerNameRequired: 'Gib den Namen des Headers ein',
    invalidHeaderName: 'Verwende einen kurzen Namen aus Buchstaben, Ziffern und Bindestrichen',
    reservedHeaderName: 'Diesen Header setzt Pierlight selbst',
    duplicateHeaderName: 'Dieser Header steht schon in der Liste',
    headerValueRequired: 'Gib den Wert des Headers ein',
    headerValueTooLong: 'Das ist zu lang für einen Header',
    invalidHeaderValue: 'Verwende eine einzelne Zeile ohne Umlaute oder Emojis',
  },
  errorHints: {
    missingScheme: 'Beginne die Adresse mit https://',
    insecureAddress: 'Verwende https://, damit niemand dein Token mitlesen kann.',
    plainHttpPort:
      'Port 8000 bietet kein https. Gib Coolify unter Settings eine URL mit https:// und trage sie hier ein.',
  },
  result: {
    testing: 'Verbindung wird aufgebaut …',
    connected: 'Verbunden (Version {{version}})',
    appCount_one: '{{count}} App',
    appCount_other: '{{count}} Apps',
    readLogs: {
      title: 'Dieses Token darf keine Logs lesen',
      message:
        'Erstelle eines, das auch read:sensitive hat, um zu sehen, woran ein Deployment gescheitert ist.',
    },
    deploy: {
      title: 'Dieses Token darf nicht deployen',
      message: 'Erstelle für Redeploy, Abbruch und Rollback eines, das auch deploy hat.',
    },
    restartAndStop: {
      title: 'Dieses Token darf nicht neu starten oder stoppen',
      message:
        'Erstelle eines, das auch deploy hat. Coolify vor 4.0.0-beta.464 verlangt stattdessen write.',
    },
  },
  pages: { tokens: 'API-Tokens öffnen', apiSettings: 'API-Einstellungen öffnen' },
  help: {
    title: 'Woher bekomme ich ein Token?',
    enableApi: {
      title: 'API aktivieren',
      message:
        'Sie ist standardmäßig aus. Aktiviere in Coolify „API access“ unter Settings › Advanced.',
    },
    createToken: {
      title: 'Token erstellen',
      message:
        'Wähle unter Keys & Tokens › API Tokens zuerst „Deploy“, dann „Read sensitive data“ (read:sensitive). Auch „Read“ muss ausgewählt sein. In älteren Versionen hebt „Deploy“ die übrige Auswahl auf.',
    },
    chooseExpiry: {
      title: 'Ablaufdatum wählen',
      message: 'Voreingestellt sind 30 Tage. Danach braucht Pierlight ein neues Token.',
    },
    pasteToken: {
      title: 'Hier einfügen',
      message: 'Coolify zeigt es nur einmal an. Kopiere es ganz, mitsamt der Zahl am Anfang.',
    },
  },
  headers: {
    title: 'Zusätzliche Header',
    none: 'Keine',
    open: 'Zusätzliche Header öffnen',
    explanation:
      'Für einen Access-Proxy vor Coolify. Die Werte bleiben auf diesem Gerät und gehen nur an diese Adresse.',
    add: 'Header hinzufügen',
    addCloudflareAccess: 'Cloudflare Access nutzen',
    heading: 'Header {{number}}',
    name: 'Name von Header {{number}}',
    namePlaceholder: 'Name',
    value: 'Wert von Header {{number}}',
    valuePlaceholder: 'Wert',
    showValue: 'Wert von Header {{number}} anzeigen',
    hideValue: 'Wert von Header {{number}} verbergen',
    remove: 'Header {{number}} entfernen',
  },
  discard: {
    title: 'Änderungen verwerfen?',
    message: 'Deine Eingaben wurden noch nicht gespeichert.',
    confirm: 'Verwerfen',
    cancel: 'Weiter bearbeiten',
  },
  delete: {
    action: 'Server löschen',
    title: '{{name}} löschen?',
    message:
      'Pierlight entfernt Token, Vorfälle und Cache, hier und auf synchronisierten Geräten. In Coolify ändert sich nichts.',
    confirm: 'Löschen',
  },
  deleted: {
    title: 'Dieser Server wurde gelöscht',
    message:
      'Vielleicht wurde er auf einem anderen Gerät entfernt. Unter „Server“ kannst du ihn wieder hinzufügen.',
    action: 'Zurückgehen',
  },
};
