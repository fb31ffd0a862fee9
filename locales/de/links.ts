import type { links as english } from '../en/links';

export const links: typeof english = {
  malformed: {
    title: 'Dieser Link funktioniert nicht',
    message: 'Er ist vielleicht unvollständig oder für eine neuere Version von Pierlight gedacht.',
  },
  unknownServer: {
    title: 'Server nicht gefunden',
    message:
      'Der Link führt zu einem Server, den es auf diesem Gerät nicht gibt. Vielleicht wurde er entfernt.',
  },
  openOverview: 'Zur Übersicht',
  openOnboarding: 'Pierlight einrichten',
};
