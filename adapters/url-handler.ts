import * as Linking from 'expo-linking';

import type { UrlHandler } from '@/types/adapters/system';

const WEB_URL_PATTERN = /^https?:\/\//i;

export function createUrlHandler(): UrlHandler {
  return {
    // Not getInitialURL, which is null on iOS when background refresh has started the process.
    async getInitialUrl() {
      const url = Linking.getLinkingURL();
      // The screens can mount again in the same process, and must not reopen a delivered link.
      Linking.clearInitialURL();
      return url;
    },

    onUrl(listener) {
      const subscription = Linking.addEventListener('url', ({ url }) => {
        Linking.clearInitialURL();
        listener(url);
      });
      return () => subscription.remove();
    },

    async openExternalUrl(url) {
      // The server supplies these URLs, and another scheme could start a call or another app.
      if (!WEB_URL_PATTERN.test(url)) throw new Error('url must start with https:// or http://.');
      await Linking.openURL(url);
    },
  };
}
