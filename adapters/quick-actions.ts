import type { Action } from 'expo-quick-actions';
import { Platform } from 'react-native';

import { QUICK_ACTION_ICONS } from '@/constants/android-resources';
import type { QuickAction, QuickActions } from '@/types/adapters/launcher';
import type { AppLifecycle } from '@/types/adapters/system';

import { createEventQueue } from './event-queue';
import { importQuickActions, type QuickActionsLibrary } from './import-quick-actions';

const IOS_ICONS: Record<QuickAction['id'], Action['icon']> = {
  overview: 'symbol:square.stack.3d.up',
  incidents: 'symbol:exclamationmark.circle',
  favourite: 'symbol:star',
};

function toItem({ id, title, url }: QuickAction): Action {
  const icon = Platform.OS === 'ios' ? IOS_ICONS[id] : QUICK_ACTION_ICONS[id];
  return { id, title, icon, params: { url } };
}

async function loadLibrary(onOpen: (url: string) => void): Promise<QuickActionsLibrary> {
  const library = await importQuickActions();
  const openAction = (action?: Action): void => {
    const url = action?.params?.url;
    if (typeof url === 'string') onOpen(url);
  };
  openAction(library.initial);
  library.addListener(openAction);
  return library;
}

/**
 * Android also starts the app without an activity, for background refresh and the widget. The
 * library reads the launching action only once, when it is imported, and `setItems` throws without
 * an activity. So on Android both wait for the foreground. On iOS an action arrives as a link
 * instead, through `native/ios/SceneLifecycle.swift`.
 */
export function createQuickActions(lifecycle: AppLifecycle): QuickActions {
  const openedUrls = createEventQueue<string>();
  let libraryPromise: Promise<QuickActionsLibrary> | null = null;
  let pendingActions: QuickAction[] | null = null;

  async function updateLauncher(): Promise<void> {
    if (Platform.OS === 'android' && !lifecycle.isInForeground()) return;
    libraryPromise ??= loadLibrary(openedUrls.push);
    const library = await libraryPromise;
    if (pendingActions === null) return;
    const items = pendingActions.map(toItem);
    pendingActions = null;
    await library.setItems(items);
  }

  void updateLauncher();
  lifecycle.onForegroundChange(() => void updateLauncher());

  return {
    setActions(actions) {
      pendingActions = actions;
      return updateLauncher();
    },
    onOpen: openedUrls.subscribe,
  };
}
