import { fetch } from 'expo/fetch';

import type { Fetch } from '@/types/adapters/network';

/**
 * React Native's XHR always follows redirects. Expo's fetch honours `redirect: 'manual'`. Its disk
 * cache is avoided by `Cache-Control: no-store` on Android, and by `HttpCacheModule.swift` on iOS.
 */
export function createFetch(): Fetch {
  return fetch;
}
