import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { getCalendars, getLocales } from 'expo-localization';

import type { DeviceInfo } from '@/types/adapters/system';

export function createDeviceInfo(): DeviceInfo {
  return {
    appVersion: Constants.expoConfig?.version ?? '',
    getLanguageTags: () => getLocales().map((locale) => locale.languageTag),
    uses24HourClock: () => getCalendars()[0].uses24hourClock,
    createUuid: randomUUID,
  };
}
