import type { desktop as english } from '../en/desktop';

export const desktop: typeof english = {
  menu: {
    open: 'Pierlight öffnen',
    refresh: 'Aktualisieren',
    settings: 'Einstellungen …',
    quit: 'Pierlight beenden',
    cut: 'Ausschneiden',
    copy: 'Kopieren',
    paste: 'Einfügen',
    selectAll: 'Alles auswählen',
  },
  tooltip: {
    noServer: 'Noch kein Server hinzugefügt',
    server: '{{name}}: {{status}}',
    moreServers_one: 'und {{count}} weiterer Server',
    moreServers_other: 'und {{count}} weitere Server',
  },
  refreshed: '{{name}} ist auf dem neuesten Stand',
  loginItemFailed: {
    title: 'Start bei der Anmeldung nicht geändert',
    message: 'Füge Pierlight in den Anmeldeobjekten deines Systems hinzu oder entferne es dort.',
  },
  keychainUnavailable:
    'Entsperre deinen Schlüsselbund, erlaube den Zugriff und starte Pierlight neu. Linux braucht GNOME Keyring oder KWallet.',
};
