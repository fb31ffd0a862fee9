import { createStore, type StoreApi } from 'zustand/vanilla';

import { getNotificationLink, isAppLinkUrl, parseLink } from '@/domain/links';
import type { Adapters } from '@/types/adapters/adapters';
import type { Unsubscribe } from '@/types/adapters/system';
import type { AppLink } from '@/types/app-link';

export type PendingLink = AppLink | { screen: 'invalid' };

export interface LinkService {
  /** The link that waits for navigation. A newer one replaces it, as it would replace its screens. */
  pendingLink: StoreApi<PendingLink | null>;
  /** Can be called before navigation is ready. */
  openLink(link: AppLink): void;
  clearPendingLink(): void;
  /** Receives URLs, notification taps and quick actions, including the one that launched the app. */
  watchLinks(): Unsubscribe;
}

export function createLinkService({
  urlHandler,
  notifications,
  quickActions,
}: Pick<Adapters, 'urlHandler' | 'notifications' | 'quickActions'>): LinkService {
  const pendingLink = createStore<PendingLink | null>(() => null);

  function setPendingLink(link: PendingLink | null): void {
    pendingLink.setState(link, true);
  }

  function openUrl(url: string | null): void {
    if (url !== null && isAppLinkUrl(url)) setPendingLink(parseLink(url) ?? { screen: 'invalid' });
  }

  return {
    pendingLink,
    openLink: setPendingLink,
    clearPendingLink: () => setPendingLink(null),
    watchLinks() {
      void urlHandler.getInitialUrl().then(openUrl);
      const subscriptions = [
        urlHandler.onUrl(openUrl),
        notifications.onTap((target) => setPendingLink(getNotificationLink(target))),
        quickActions?.onOpen(openUrl),
      ];
      return () => subscriptions.forEach((unsubscribe) => unsubscribe?.());
    },
  };
}
