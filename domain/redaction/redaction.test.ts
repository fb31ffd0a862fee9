import fc from 'fast-check';

import { createKeyBody, KEY_FOOTER, KEY_HEADER } from '@/test/support/private-key';

import { createRedactor } from './redaction';

const TOKEN_SECRET = 'Qm7aZ2'.repeat(8);
const TOKEN = `12|${TOKEN_SECRET}`;
const KEY_BODY = createKeyBody(3);
const KEY_LINES = [KEY_HEADER, ...KEY_BODY, KEY_FOOTER];

const redact = createRedactor([TOKEN]);

describe('known secrets', () => {
  it.each([
    ['the whole token', TOKEN],
    ['the part after the separator', TOKEN_SECRET],
    ['the URL-encoded token', encodeURIComponent(TOKEN)],
  ])('replaces %s', (_, form) => {
    expect(redact(`a ${form} b ${form}`)).toBe('a <REDACTED> b <REDACTED>');
  });

  it('replaces the credentials of an authorization header without their scheme', () => {
    expect(createRedactor(['Basic dXNlcjpwdw=='])('got dXNlcjpwdw==')).toBe('got <REDACTED>');
  });

  it('replaces the longer of two secrets that share a prefix', () => {
    expect(createRedactor(['client', 'client-secret'])('client-secret')).toBe('<REDACTED>');
  });

  it('leaves short header values alone', () => {
    expect(createRedactor(['', '1', 'true'])('#1 cached: true')).toBe('#1 cached: true');
  });
});

describe('credentials in URLs', () => {
  it.each([
    ['https://user:pass@example.com/a.git', 'https://<REDACTED>@example.com/a.git'],
    ['https://ghp_abc@example.com', 'https://<REDACTED>@example.com'],
    ['redis://:pass@cache:6379', 'redis://<REDACTED>@cache:6379'],
    ['postgres://user:p@ss@db/shop', 'postgres://<REDACTED>@db/shop'],
    ['postgres://user:a/b#c@db/shop', 'postgres://<REDACTED>@db/shop'],
    [
      'https://example.com/?access_token=a1&v=2',
      'https://example.com/?access_token=<REDACTED>&v=2',
    ],
  ])('redacts %s', (url, expected) => {
    expect(redact(`fetch '${url}' failed`)).toBe(`fetch '${expected}' failed`);
  });

  it.each([
    'https://registry.example.com:4873/@scope/package',
    'ssh://git@example.com/shop.git',
    'docker-image://node:22@sha256:0cec4cb2',
    'see https://example.com or write to help@example.com',
  ])('keeps %s', (text) => {
    expect(redact(text)).toBe(text);
  });
});

describe('private keys', () => {
  it.each(['', '#9 0.412 ', 'web-1  | '])('redacts each line after the prefix "%s"', (prefix) => {
    const text = [...KEY_LINES, 'Done'].map((line) => prefix + line).join('\n');
    expect(redact(text)).toBe(`${`${prefix}<REDACTED>\n`.repeat(KEY_LINES.length)}${prefix}Done`);
  });

  it.each(['\\n', ' '])('redacts a key whose lines are joined by "%s"', (separator) => {
    expect(redact(`KEY="${KEY_LINES.join(separator)}" set`)).toBe('KEY="<REDACTED>" set');
  });

  it('redacts a key without a footer and keeps the text after it', () => {
    const text = [KEY_HEADER, ...KEY_BODY, 'Load key failed: invalid format'].join('\n');
    expect(redact(text)).toBe(`${'<REDACTED>\n'.repeat(4)}Load key failed: invalid format`);
  });

  it('redacts the body after the headers of an encrypted key', () => {
    const lines = ['-----BEGIN RSA PRIVATE KEY-----', 'Proc-Type: 4,ENCRYPTED', '', ...KEY_BODY];
    expect(redact(lines.join('\n'))).not.toContain(KEY_BODY[0]);
  });

  it('redacts a base64-encoded key', () => {
    const encodedKey = Buffer.from(KEY_LINES.join('\n')).toString('base64');
    expect(redact(`KEY=${encodedKey} set`)).toBe('KEY=<REDACTED> set');
  });

  it('redacts a file that Coolify writes through base64', () => {
    const createCommand = (payload: string): string =>
      `bash -c 'echo '\\''${payload}'\\'' | base64 -d | tee .env'`;
    expect(redact(createCommand('QT1zZWNyZXQ='))).toBe(createCommand('<REDACTED>'));
  });

  it('keeps a certificate', () => {
    const text = ['-----BEGIN CERTIFICATE-----', ...KEY_BODY].join('\n');
    expect(redact(text)).toBe(text);
  });
});

describe('any text', () => {
  const fragment = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 8 }),
    fc.constantFrom(...KEY_LINES, TOKEN, '\n', '\\n', ' ', '://', '@', ':', '?key=', '#9 0.1 '),
  );
  const text = fc.array(fragment, { maxLength: 30, size: 'max' }).map((parts) => parts.join(''));
  const parameters = { seed: 1, numRuns: 500 };

  it('keeps its line count', () => {
    fc.assert(
      fc.property(text, (value) => {
        expect(redact(value).split('\n')).toHaveLength(value.split('\n').length);
      }),
      parameters,
    );
  });

  it('loses the token', () => {
    fc.assert(
      fc.property(text, text, (before, after) => {
        expect(redact(before + TOKEN + after)).not.toContain(TOKEN_SECRET);
      }),
      parameters,
    );
  });

  it('loses the body of a key', () => {
    const secretLine = 'x9Yz'.repeat(16);
    fc.assert(
      fc.property(text, text, (before, after) => {
        expect(redact(`${before}${KEY_HEADER}\n${secretLine}${after}`)).not.toContain(secretLine);
      }),
      parameters,
    );
  });
});
