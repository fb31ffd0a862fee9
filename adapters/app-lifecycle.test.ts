import NetInfo from '@react-native-community/netinfo';
import { AppState, type AppStateStatus } from 'react-native';

import { createAppLifecycle } from './app-lifecycle';

type NetworkState = { type: string; isConnected: boolean };

let mockAppStateListener: (status: AppStateStatus) => void;
let mockNetworkListener: (state: NetworkState) => void;

jest.mock('react-native', () => ({
  AppState: {
    addEventListener: (_name: string, listener: typeof mockAppStateListener) => {
      mockAppStateListener = listener;
    },
  },
}));
jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: (listener: typeof mockNetworkListener) => {
    mockNetworkListener = listener;
  },
}));

const OFFLINE = { type: 'none', isConnected: false };
const WIFI = { type: 'wifi', isConnected: true };
const CELLULAR = { type: 'cellular', isConnected: true };

function collectForegroundChanges(statuses: AppStateStatus[]): boolean[] {
  const changes: boolean[] = [];
  AppState.currentState = 'active';
  createAppLifecycle().onForegroundChange((isInForeground) => changes.push(isInForeground));
  statuses.forEach((status) => mockAppStateListener(status));
  return changes;
}

function countReconnects(states: NetworkState[]): number {
  const listener = jest.fn();
  createAppLifecycle().onReconnect(listener);
  states.forEach((state) => mockNetworkListener(state));
  return listener.mock.calls.length;
}

describe('foreground state', () => {
  it.each([
    ['active', true],
    ['inactive', true],
    ['background', false],
  ] as const)('maps the status %s to %s', (status, expected) => {
    AppState.currentState = status;

    expect(createAppLifecycle().isInForeground()).toBe(expected);
  });

  it('reports no change for an inactive interval', () => {
    expect(collectForegroundChanges(['inactive', 'active'])).toEqual([]);
  });

  it('reports each transition once', () => {
    const statuses: AppStateStatus[] = ['inactive', 'background', 'inactive', 'active'];

    expect(collectForegroundChanges(statuses)).toEqual([false, true]);
  });
});

describe('onReconnect', () => {
  it('disables the reachability request', () => {
    createAppLifecycle();

    const configuration = jest.mocked(NetInfo.configure).mock.lastCall?.[0];
    expect(configuration?.reachabilityShouldRun?.()).toBe(false);
  });

  it('ignores the initial state and its repetitions', () => {
    expect(countReconnects([WIFI, WIFI])).toBe(0);
  });

  it('fires when the network returns', () => {
    expect(countReconnects([WIFI, OFFLINE, WIFI])).toBe(1);
  });

  it('fires when the network type changes', () => {
    expect(countReconnects([CELLULAR, WIFI])).toBe(1);
  });
});
