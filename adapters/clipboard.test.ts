import { setStringAsync } from 'expo-clipboard';

import { createClipboard } from './clipboard';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

describe('copyText', () => {
  it('passes the text to the clipboard', async () => {
    jest.mocked(setStringAsync).mockResolvedValue(true);

    await createClipboard().copyText('log');

    expect(setStringAsync).toHaveBeenLastCalledWith('log');
  });

  it('rejects when the library resolves to false', async () => {
    jest.mocked(setStringAsync).mockResolvedValue(false);

    await expect(createClipboard().copyText('log')).rejects.toThrow('refused text of length 3');
  });

  it('rejects when the library rejects', async () => {
    jest.mocked(setStringAsync).mockRejectedValue(new Error('TransactionTooLargeException'));

    await expect(createClipboard().copyText('log')).rejects.toThrow('TransactionTooLarge');
  });
});
