import { createLocaleService } from '@/services/locale.service';
import { createAppStore } from '@/store/app-store';
import type { Language } from '@/types/preferences';

export function createTestLocale(language: Language = 'en', uses24HourClock = true) {
  const device = { getLanguageTags: () => [language], uses24HourClock: () => uses24HourClock };
  return createLocaleService(createAppStore(), { device }).getLocale();
}
