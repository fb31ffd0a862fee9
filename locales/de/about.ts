import type { about as english } from '../en/about';

export const about: typeof english = {
  title: 'Info',
  appName: 'Pierlight',
  version: 'Version {{version}}',
  privacy: 'Datenschutz',
  statements: {
    network: {
      title: 'Nur du und dein Server',
      message:
        'Pierlight verbindet sich per HTTPS mit den Servern, die du hinzufügst. Es gibt kein Konto, keine Analyse und kein Tracking.',
    },
    secrets: {
      title: 'Tokens bleiben auf dem Gerät',
      message:
        'Tokens und zusätzliche Header liegen im sicheren Speicher und werden nie synchronisiert.',
    },
    sync: {
      title: 'Sync über deine iCloud',
      message: 'Wo iCloud verfügbar ist, liegen dort Serverliste, Favoriten und Einstellungen.',
    },
    notifications: {
      title: 'Kein Push-Dienst',
      message: 'Mitteilungen entstehen auf diesem Gerät.',
    },
  },
  independence:
    'Pierlight ist eine unabhängige App. Sie gehört nicht zu Coolify und wird nicht von Coolify unterstützt.',
  licences: 'Lizenzen',
  fonts: 'Schriften',
  libraries: 'Bibliotheken',
};
