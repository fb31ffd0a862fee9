import { useSyncExternalStore } from 'react';

import type { Locale } from '@/types/locale';

import { useServices } from './use-services';

/** For formatting times. A component that needs only text uses `useTranslation`. */
export function useLocale(): Locale {
  const { locale } = useServices();
  return useSyncExternalStore(locale.onLocaleChange, locale.getLocale);
}
