import type { i18n as I18n } from 'i18next';

/** The phone's advice is to unlock the device, which does not help on a computer. */
export function overrideKeychainAdvice(i18n: I18n): void {
  for (const language of Object.keys(i18n.store.data)) {
    const advice = i18n.t('desktop.keychainUnavailable', { lng: language });
    i18n.addResource(language, 'translation', 'problems.keychainUnavailable.message', advice);
  }
}
