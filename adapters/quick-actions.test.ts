import type { Action } from 'expo-quick-actions';
import { setImmediate } from 'node:timers/promises';
import { Platform } from 'react-native';

import type { QuickAction } from '@/types/adapters/launcher';

import { createQuickActions } from './quick-actions';

let mockLaunchAction: Action | undefined;
const mockSetItems = jest.fn();
const mockAddListener = jest.fn();

jest.mock('react-native', () => ({ Platform: { OS: 'ios' } }));
jest.mock('./import-quick-actions', () => ({
  // Like the library, this reads the launching action at import.
  importQuickActions: async () => ({
    initial: mockLaunchAction,
    setItems: mockSetItems,
    addListener: mockAddListener,
  }),
}));

const INCIDENTS: QuickAction = {
  id: 'incidents',
  title: 'Incidents',
  url: 'pierlight://incidents',
};
const INCIDENTS_ITEM = { id: 'incidents', title: 'Incidents', params: { url: INCIDENTS.url } };

async function launchApp(platform: 'ios' | 'android', state: 'foreground' | 'background') {
  let isInForeground = state === 'foreground';
  const onForegroundChange = jest.fn();
  Platform.OS = platform;
  const quickActions = createQuickActions({
    isInForeground: () => isInForeground,
    onForegroundChange,
    onReconnect: jest.fn(),
  });
  await setImmediate();

  async function enterForeground(): Promise<void> {
    isInForeground = true;
    onForegroundChange.mock.lastCall[0](true);
    await setImmediate();
  }
  return { quickActions, enterForeground };
}

beforeEach(() => {
  jest.clearAllMocks();
  mockLaunchAction = undefined;
});

describe('setActions', () => {
  it.each([
    ['ios', 'symbol:exclamationmark.circle'],
    ['android', 'quick_action_incidents'],
  ] as const)('sets items with the icon of %s', async (platform, icon) => {
    const { quickActions } = await launchApp(platform, 'foreground');

    await quickActions.setActions([INCIDENTS]);

    expect(mockSetItems.mock.calls).toEqual([[[{ ...INCIDENTS_ITEM, icon }]]]);
  });

  it('resolves without setting items while Android is in the background', async () => {
    const { quickActions } = await launchApp('android', 'background');

    await quickActions.setActions([INCIDENTS]);

    expect(mockSetItems).not.toHaveBeenCalled();
  });

  it('sets the latest actions when Android enters the foreground', async () => {
    const { quickActions, enterForeground } = await launchApp('android', 'background');
    await quickActions.setActions([]);
    await quickActions.setActions([INCIDENTS]);

    await enterForeground();

    expect(mockSetItems.mock.calls).toMatchObject([[[INCIDENTS_ITEM]]]);
  });
});

describe('onOpen', () => {
  it('delivers the launching action once', async () => {
    mockLaunchAction = INCIDENTS_ITEM;
    const { quickActions, enterForeground } = await launchApp('ios', 'foreground');
    const handler = jest.fn();

    const unsubscribe = quickActions.onOpen(handler);
    unsubscribe();
    quickActions.onOpen(handler);
    await enterForeground();

    expect(handler.mock.calls).toEqual([[INCIDENTS.url]]);
  });

  it('delivers the action that opens an Android app that was launched in the background', async () => {
    const { quickActions, enterForeground } = await launchApp('android', 'background');
    const handler = jest.fn();
    quickActions.onOpen(handler);

    mockLaunchAction = INCIDENTS_ITEM;
    await enterForeground();

    expect(handler.mock.calls).toEqual([[INCIDENTS.url]]);
  });

  it('delivers an action that arrives while iOS is still in the background', async () => {
    const { quickActions } = await launchApp('ios', 'background');
    const handler = jest.fn();
    quickActions.onOpen(handler);

    mockAddListener.mock.lastCall[0](INCIDENTS_ITEM);

    expect(handler.mock.calls).toEqual([[INCIDENTS.url]]);
  });

  it('ignores an action without a url', async () => {
    mockLaunchAction = { id: 'incidents', title: 'Incidents' };
    const { quickActions } = await launchApp('ios', 'foreground');
    const handler = jest.fn();

    quickActions.onOpen(handler);

    expect(handler).not.toHaveBeenCalled();
  });
});
