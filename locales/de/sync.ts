import type { sync as english } from '../en/sync';

export const sync: typeof english = {
  title: 'Synchronisierung',
  available: {
    title: 'Über iCloud synchronisiert',
    message: 'Server, Favoriten und Einstellungen. Tokens bleiben auf dem jeweiligen Gerät.',
  },
  unavailable: {
    title: 'Nur auf diesem Gerät gespeichert',
    message: 'Zum Synchronisieren brauchst du iCloud auf einem iPhone, iPad oder Mac.',
  },
  paused: {
    title: 'Dein iCloud-Account hat sich geändert',
    message:
      'Die Synchronisierung pausiert. Wenn du sie fortsetzt, werden Serverliste, Favoriten und Einstellungen in den neuen Account geladen.',
    action: 'Fortsetzen',
  },
  full: {
    title: 'Der iCloud-Speicher von Pierlight ist voll',
    message:
      'Neue Änderungen bleiben auf diesem Gerät. Lösche einen Server, den du nicht mehr nutzt, um den Platz seiner Favoriten freizugeben.',
  },
};
