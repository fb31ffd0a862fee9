import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { AppState, type AppStateStatus } from 'react-native';

import type { AppLifecycle, Unsubscribe } from '@/types/adapters/system';

/** iOS reports `inactive` while the app is visible under Face ID, Siri or Control Centre. */
function isForegroundStatus(status: AppStateStatus): boolean {
  return status !== 'background';
}

function isInForeground(): boolean {
  return isForegroundStatus(AppState.currentState);
}

function onForegroundChange(listener: (isInForeground: boolean) => void): Unsubscribe {
  let wasInForeground = isInForeground();
  const subscription = AppState.addEventListener('change', (status) => {
    if (isForegroundStatus(status) === wasInForeground) return;
    wasInForeground = !wasInForeground;
    listener(wasInForeground);
  });
  return () => subscription.remove();
}

/** A new network type counts too: a server on the LAN becomes reachable when Wi-Fi connects. */
function hasReconnected(previous: NetInfoState, next: NetInfoState): boolean {
  return next.isConnected === true && (!previous.isConnected || previous.type !== next.type);
}

function onReconnect(listener: () => void): Unsubscribe {
  // netinfo reports the current state first, which is not a change.
  let previousState: NetInfoState | null = null;
  return NetInfo.addEventListener((state) => {
    const isReconnect = previousState !== null && hasReconnected(previousState, state);
    previousState = state;
    if (isReconnect) listener();
  });
}

export function createAppLifecycle(): AppLifecycle {
  // By default netinfo tests reachability with a request to clients3.google.com.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return { isInForeground, onForegroundChange, onReconnect };
}
