import * as Linking from 'expo-linking';

import { createUrlHandler } from './url-handler';

jest.mock('expo-linking', () => ({ openURL: jest.fn() }));

beforeEach(() => jest.clearAllMocks());

describe('openExternalUrl', () => {
  it.each(['https://shop.example.com', 'http://shop.example.com/a', 'HTTPS://shop.example.com'])(
    'opens %s',
    async (url) => {
      await createUrlHandler().openExternalUrl(url);

      expect(Linking.openURL).toHaveBeenCalledWith(url);
    },
  );

  it.each(['tel:123', 'pierlight://incidents', 'file:///log.txt', 'shop.example.com', ''])(
    'refuses "%s"',
    async (url) => {
      await expect(createUrlHandler().openExternalUrl(url)).rejects.toThrow('url must start with');
      expect(Linking.openURL).not.toHaveBeenCalled();
    },
  );
});
