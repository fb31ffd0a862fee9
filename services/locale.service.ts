import { createInstance, type i18n as I18n } from 'i18next';

import { de } from '@/locales/de';
import { en } from '@/locales/en';
import type { AppStore } from '@/store/app-store';
import { watchState } from '@/store/watch-state';
import type { Adapters } from '@/types/adapters/adapters';
import type { Unsubscribe } from '@/types/adapters/system';
import type { Locale } from '@/types/locale';
import type { Language, Preferences } from '@/types/preferences';

const LANGUAGES: Language[] = ['en', 'de'];

export interface LocaleService {
  i18n: I18n;
  /** Follows the language preference and the system's language. Call it once. */
  watchLanguage(): void;
  /** The same object until the language or the clock format changes. */
  getLocale(): Locale;
  onLocaleChange(listener: () => void): Unsubscribe;
}

function resolveLanguage(preference: Preferences['language'], systemTags: string[]): Language {
  if (preference !== 'system') return preference;
  const [supportedLanguage] = systemTags.flatMap((tag) =>
    LANGUAGES.filter((language) => tag.toLowerCase().split('-')[0] === language),
  );
  return supportedLanguage ?? 'en';
}

export function createLocaleService(
  store: AppStore,
  { device, lifecycle }: Pick<Adapters, 'device' | 'lifecycle'>,
): LocaleService {
  const i18n = createInstance();
  let locale = readLocale();

  function readLocale(): Locale {
    const { preferences } = store.getState();
    const language = resolveLanguage(preferences.language, device.getLanguageTags());
    const uses24HourClock = device.uses24HourClock() ?? true;
    return { t: i18n.getFixedT(language), language, uses24HourClock };
  }

  function updateLocale(): void {
    const next = readLocale();
    if (next.language === locale.language && next.uses24HourClock === locale.uses24HourClock)
      return;
    locale = next;
    void i18n.changeLanguage(locale.language);
  }

  void i18n.init({
    resources: { en: { translation: en }, de: { translation: de } },
    lng: locale.language,
    initAsync: false,
    // The text goes to native views, never to HTML, and a server's text is never a template.
    interpolation: { escapeValue: false, skipOnVariables: true },
  });

  return {
    i18n,
    watchLanguage() {
      watchState(store, ({ preferences }) => preferences.language, updateLocale);
      lifecycle.onForegroundChange(updateLocale);
    },
    getLocale: () => locale,
    onLocaleChange(listener) {
      i18n.on('languageChanged', listener);
      return () => i18n.off('languageChanged', listener);
    },
  };
}
