import * as SecureStore from 'expo-secure-store';

import { createSecretStore } from './secret-store';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));

describe('createSecretStore', () => {
  it('stores a secret that is readable while locked, on this device only', async () => {
    await createSecretStore().setSecret('token.server-1', 'secret');

    expect(SecureStore.setItemAsync).toHaveBeenCalledWith('token.server-1', 'secret', {
      keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
  });

  it('rejects on a keychain error instead of reporting a missing secret', async () => {
    jest.mocked(SecureStore.getItemAsync).mockRejectedValue(new Error('Interaction not allowed'));

    await expect(createSecretStore().getSecret('token.server-1')).rejects.toThrow('not allowed');
  });
});
