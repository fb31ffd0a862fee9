import { shallow } from 'zustand/vanilla/shallow';

import { SECOND_MS } from '@/constants/time';
import type { Services } from '@/services/create-services';
import { selectServers } from '@/store/selectors';

import { getMenuBarStatus } from './menu-bar-status';
import type { ShellConnection } from './shell-connection';
import type { MenuBarStatus } from '../ipc/types';

/** Data becomes stale without any change to the store. */
const STALENESS_CHECK_INTERVAL_MS = 15 * SECOND_MS;

/** Like pull to refresh, it also works while polling is off. */
export async function refreshAllServers({ store, polling }: Services): Promise<void> {
  await Promise.all(selectServers(store.getState()).map(({ id }) => polling.refreshServer(id)));
}

/** Runs outside React, so the icon stays correct while the crash screen has stopped the polling. */
export function watchMenuBar(services: Services, shell: ShellConnection): void {
  const { store, locale } = services;
  let sentStatus: MenuBarStatus | null = null;

  function sendStatus(): void {
    const status = getMenuBarStatus(store.getState(), locale.getLocale().t, Date.now());
    if (shallow(status, sentStatus)) return;
    sentStatus = status;
    void shell.request('setMenuBarStatus', status);
  }

  function sendText(): void {
    const labels = locale.getLocale().t('desktop.menu', { returnObjects: true });
    void shell.request('setMenuLabels', labels);
    sendStatus();
  }

  store.subscribe(sendStatus);
  setInterval(sendStatus, STALENESS_CHECK_INTERVAL_MS);
  locale.onLocaleChange(sendText);
  shell.onRefresh(() => void refreshAllServers(services));
  sendText();
}
