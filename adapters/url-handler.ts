import * as Linking from 'expo-linking';

import type { UrlHandler } from '@/types/adapters/system';

const WEB_URL_PATTERN = /^https?:\/\//i;

export function createUrlHandler(): UrlHandler {
  return {
    getInitialUrl: Linking.getInitialURL,

    onUrl(listener) {
      const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
      return () => subscription.remove();
    },

    async openExternalUrl(url) {
      // The server supplies these URLs, and another scheme could start a call or another app.
      if (!WEB_URL_PATTERN.test(url)) throw new Error('url must start with https:// or http://.');
      await Linking.openURL(url);
    },
  };
}
