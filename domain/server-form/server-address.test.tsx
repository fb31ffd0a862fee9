import { parseServerAddress } from './server-address';

// The iOS and Android presets install Expo's URL, which differs from Node's.
describe("parseServerAddress with Expo's URL", () => {
  it.each([
    ['HTTPS://Coolify.Example.com:443/api/v1', 'https://coolify.example.com'],
    ['https://[2001:DB8:0::1]:8000/', 'https://[2001:db8::1]:8000'],
    ['https://coolify.MÜLLER.example', 'https://coolify.xn--mller-kva.example'],
    ['https://coolify.mu\u0308ller.example', 'https://coolify.xn--mller-kva.example'],
    ['https://ｃｏｏｌｉｆｙ。example', 'https://coolify.example'],
  ])('reads %s as %s', (input, origin) => {
    expect(parseServerAddress(input)).toEqual({ origin });
  });

  it('refuses a character that is normalised to a URL delimiter', () => {
    expect(parseServerAddress('https://coolify.example＠other.example')).toEqual({
      errorCode: 'credentialsInAddress',
    });
  });
});
