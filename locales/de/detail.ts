import type { detail as english } from '../en/detail';

export const detail: typeof english = {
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
