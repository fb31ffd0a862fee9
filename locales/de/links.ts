import type { links as english } from '../en/links';

export const links: typeof english = {
  invalid: {
    title: 'Dieser Link funktioniert nicht',
    message: 'Er ist vielleicht unvollständig oder für eine neuere Version von Pierlight gedacht.',
    action: 'Weiter',
  },
};
