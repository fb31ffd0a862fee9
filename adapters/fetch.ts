import { fetch } from 'expo/fetch';

import type { Fetch } from '@/types/adapters/network';

/** React Native's XHR always follows redirects. Expo's fetch honours `redirect: 'manual'`. */
export function createFetch(): Fetch {
  return fetch;
}
