import type { UrlHandler } from '@/types/adapters/system';

function readLink(): string | null {
  return location.hash.slice(1) || null;
}

/** The page's fragment stands in for a link, as in `http://localhost:8081/#pierlight://incidents`. */
export function createBrowserUrlHandler(): UrlHandler {
  return {
    getInitialUrl: async () => readLink(),
    onUrl(listener) {
      function reportLink(): void {
        const link = readLink();
        if (link !== null) listener(link);
      }
      window.addEventListener('hashchange', reportLink);
      return () => window.removeEventListener('hashchange', reportLink);
    },
    async openExternalUrl(url) {
      window.open(url, '_blank', 'noopener');
    },
  };
}
