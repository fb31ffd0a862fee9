import fc from 'fast-check';

import { parseServerAddress } from './server-address';

const ORIGIN = 'https://coolify.example.com';
const ADDRESS_PARTS = [
  'https://',
  'http://',
  'a',
  'ü',
  '.',
  ':',
  '8000',
  '/',
  '@',
  '[::1]',
  '%',
  '\\',
];

describe('parseServerAddress', () => {
  it.each([
    'https://coolify.example.com',
    'HTTPS://Coolify.Example.COM',
    'https://coolify.example.com/',
    'https://coolify.example.com:443',
    'https://coolify.example.com/api/v1',
    'https://coolify.example.com/project/p1/environment/e1?tab=logs#top',
    'https://coolify.example.com.',
    '  https://coolify.example.com\n',
    '\u200Bhttps://coolify.example.com\uFEFF',
    '"https://coolify.example.com"',
    '„https://coolify.example.com“',
    '<https://coolify.example.com>',
    'https://coolify.example.com/project/\r\n  p1',
    'https://coolify.example.com, ',
    '(https://coolify.example.com).',
    '“https://coolify.example.com”,',
    '**https://coolify.example.com**',
    '[Coolify](https://coolify.example.com/login)',
    '[https://coolify.example.com](https://coolify.example.com)',
    'URL: https://coolify.example.com',
    'export COOLIFY_URL="https://coolify.example.com"',
    'curl https://coolify.example.com/api/v1/version -H "Accept: application/json"',
    'ｈｔｔｐｓ：／／ｃｏｏｌｉｆｙ．ｅｘａｍｐｌｅ．ｃｏｍ',
    'https://https://coolify.example.com',
  ])('reduces %j to the origin', (input) => {
    expect(parseServerAddress(input)).toEqual({ origin: ORIGIN });
  });

  it.each([
    ['https://coolify.example.com:8443/', 'https://coolify.example.com:8443'],
    ['https://192.0.2.10:8000', 'https://192.0.2.10:8000'],
    ['https://[2001:DB8:0::1]:8000/api/v1', 'https://[2001:db8::1]:8000'],
    ['https://coolify.example.com:8443.', 'https://coolify.example.com:8443'],
    ['https://coolify\u2013test.example', 'https://coolify-test.example'],
    ['https://homelab', 'https://homelab'],
    ['https://coolify.Müller.example', 'https://coolify.xn--mller-kva.example'],
  ])('reads %s as %s', (input, origin) => {
    expect(parseServerAddress(input)).toEqual({ origin });
  });

  it.each([
    ['', 'addressRequired'],
    [' \u200B ', 'addressRequired'],
    ['http://coolify.example.com', 'insecureAddress'],
    ['HTTP://coolify.example.com', 'insecureAddress'],
    ['https://http://coolify.example.com', 'insecureAddress'],
    ['https:/coolify.example.com', 'insecureAddress'],
    ['ssh://coolify.example.com', 'insecureAddress'],
    ['javascript:alert(1)', 'insecureAddress'],
    ['coolify.example.com', 'missingScheme'],
    ['coolify.example.com:8443/api/v1', 'missingScheme'],
    ['coolify.example.com/login?next=https://other.example', 'missingScheme'],
    ['http://coolify.example.com/?next=https://other.example', 'insecureAddress'],
    ['192.0.2.10:8000', 'plainHttpPort'],
    ['http://192.0.2.10:8000/login', 'plainHttpPort'],
    ['https://coolify.example.com\r\nadmin', 'extraTextInAddress'],
    ['https://coolify.example.comhttps://coolify.example.com', 'extraTextInAddress'],
    ['https://coolify. example.com', 'extraTextInAddress'],
    ['https://coolify.exam…', 'invalidAddress'],
    ['https://192.0.2', 'invalidAddress'],
    ['https://', 'invalidAddress'],
    ['https://coolify example.com', 'extraTextInAddress'],
    ['https://coolify..example.com', 'invalidAddress'],
    ['https://coolify,example.com', 'invalidAddress'],
    ['https://coolify.example.com:99999', 'invalidAddress'],
    ['https://admin:secret@coolify.example.com', 'credentialsInAddress'],
    ['https://coolify.example.com@other.example', 'credentialsInAddress'],
  ])('refuses %j with %s', (input, errorCode) => {
    expect(parseServerAddress(input)).toEqual({ errorCode });
  });

  it('refuses over-long input', () => {
    expect(parseServerAddress(`${ORIGIN}/${'a'.repeat(1_000_000)}`)).toEqual({
      errorCode: 'addressTooLong',
    });
  });

  it('returns an error code or a stable https origin for any input', () => {
    const part = fc.oneof(fc.constantFrom(...ADDRESS_PARTS), fc.string({ unit: 'binary' }));
    const property = fc.property(
      fc.constantFrom('https://', ''),
      fc.array(part),
      (start, parts) => {
        const result = parseServerAddress(start + parts.join(''));
        if ('errorCode' in result) return;
        expect(result.origin).toMatch(/^https:\/\/[\w.:[\]-]+$/);
        expect(parseServerAddress(result.origin)).toEqual(result);
      },
    );

    fc.assert(property, { seed: 1, numRuns: 3000 });
  });
});
