import type { TFunction } from 'i18next';

import type { en } from '@/locales/en';

import type { Language } from './preferences';

/** What is needed to write text and times for the user. */
export interface Locale {
  t: TFunction;
  language: Language;
  uses24HourClock: boolean;
}

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}
