import type { common as english } from '../en/common';

export const common: typeof english = {
  back: 'Zurück',
  cancel: 'Abbrechen',
  close: 'Schließen',
  retry: 'Erneut versuchen',
  refresh: 'Aktualisieren',
  loading: 'Wird geladen',
  search: 'Suchen',
  closeSearch: 'Suche schließen',
  editServer: 'Server bearbeiten',
  enterToken: 'Token eingeben',
  linkFailed: 'Der Link ließ sich nicht öffnen',
  addFavourite: '{{name}} zu den Favoriten hinzufügen',
  removeFavourite: '{{name}} aus den Favoriten entfernen',
  demo: {
    title: 'Demo',
    message: 'Beispieldaten, kein echter Server',
    exit: 'Beenden',
    exitLabel: 'Demo beenden',
  },
  storage: {
    readFailedTitle: 'Einige gespeicherte Daten waren nicht lesbar',
    readFailedMessage: 'Alles andere wurde geladen. Prüfe deine Server und Einstellungen.',
    writeFailedTitle: 'Speichern auf diesem Gerät nicht möglich',
    writeFailedMessage:
      'Gib Speicherplatz frei. Bis dahin gelten Änderungen nur, solange Pierlight geöffnet ist.',
  },
  crash: {
    title: 'Etwas ist schiefgelaufen',
    message:
      'In Pierlight ist ein Fehler aufgetreten. Deine Server und Einstellungen sind weiterhin gespeichert.',
    action: 'Erneut versuchen',
  },
};
