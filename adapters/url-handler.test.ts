import * as Linking from 'expo-linking';

import { createUrlHandler } from './url-handler';

const LINK = 'pierlight://incidents';

/** The native module keeps the most recent URL until it is cleared. */
let mockLinkingUrl: string | null = null;

jest.mock('expo-linking', () => ({
  addEventListener: jest.fn(),
  clearInitialURL: () => (mockLinkingUrl = null),
  getLinkingURL: () => mockLinkingUrl,
  openURL: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

describe('getInitialUrl', () => {
  it('returns a link that arrived before the screens, once', async () => {
    const { getInitialUrl } = createUrlHandler();
    mockLinkingUrl = LINK;

    expect([await getInitialUrl(), await getInitialUrl()]).toEqual([LINK, null]);
  });

  it('does not return a link that onUrl has delivered', async () => {
    const { getInitialUrl, onUrl } = createUrlHandler();
    const listener = jest.fn();
    onUrl(listener);
    mockLinkingUrl = LINK;

    jest.mocked(Linking.addEventListener).mock.calls[0][1]({ url: LINK });

    expect(listener).toHaveBeenCalledWith(LINK);
    expect(await getInitialUrl()).toBeNull();
  });
});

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
