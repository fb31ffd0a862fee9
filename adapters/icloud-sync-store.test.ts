import { EventEmitter } from 'node:events';

import { createICloudSyncStore } from './icloud-sync-store';

const mockNativeModule = new EventEmitter();

jest.mock('expo', () => ({ requireNativeModule: () => mockNativeModule }));

afterEach(() => mockNativeModule.removeAllListeners());

describe('onExternalChange', () => {
  it('delivers a change that arrived before the subscription', () => {
    const store = createICloudSyncStore();
    const listener = jest.fn();
    mockNativeModule.emit('onExternalChange', { reason: 'accountChange' });

    store.onExternalChange(listener);

    expect(listener.mock.calls).toEqual([['accountChange']]);
  });

  it('delivers nothing after unsubscribing', () => {
    const listener = jest.fn();
    const unsubscribe = createICloudSyncStore().onExternalChange(listener);

    unsubscribe();
    mockNativeModule.emit('onExternalChange', { reason: 'serverChange' });

    expect(listener).not.toHaveBeenCalled();
  });
});
