import { parseServerToken } from './server-token';

const TOKEN = '7|Zq3vK8mN2pR5tW9yB4dF6hJ1lX0cS7aE3gU5iO8kM2nP4rT6';

it.each([
  ` ${TOKEN}\r\n`,
  `\u200B${TOKEN}\u00A0`,
  `${TOKEN}.`,
  `${TOKEN}\r\nCopy`,
  `${TOKEN}\n${TOKEN}`,
  `'${TOKEN}'`,
  `“${TOKEN}”,`,
  `Token: ${TOKEN}`,
  `\`\`\`\n${TOKEN}\n\`\`\``,
  `||${TOKEN}||`,
  `bearer "${TOKEN}"`,
  `-H 'Authorization: Bearer ${TOKEN}' \\`,
  `curl https://coolify.example.com/api/v1/version -H "Authorization: Bearer ${TOKEN}"`,
  `export COOLIFY_TOKEN="${TOKEN}"`,
  TOKEN.replace('|', '%7C'),
  TOKEN.replace('|', '\\|'),
  TOKEN.replace('7|Z', '７｜Ｚ'),
  TOKEN.replace('mN', 'm\r\n  N'),
  TOKEN.replace('mN', 'm N'),
])('reads the token from %j', (input) => {
  expect(parseServerToken(input)).toEqual({ token: TOKEN });
});

it.each(['7|Zq3vK8mN', `${TOKEN}a1`, TOKEN.slice(2)])(
  'keeps %s, which has another length, for the server to judge',
  (token) => {
    expect(parseServerToken(`Bearer ${token}`)).toEqual({ token });
  },
);

it.each([
  ['only a prefix', 'tokenRequired', 'Bearer '],
  ['a short token with a space', 'invalidToken', '7|abc def'],
  ['a control character', 'invalidToken', '7|abc\u0000'],
  ['a mask', 'invalidToken', '********'],
  ['a shortened display', 'invalidToken', '7|Zq3vK8mN…'],
  ['a token without its number', 'invalidToken', TOKEN.slice(1)],
  ['a token pasted twice', 'invalidToken', TOKEN + TOKEN],
  ['two tokens', 'invalidToken', `${TOKEN} ${TOKEN.replace('7|', '8|')}`],
  ['an address', 'invalidToken', 'https://coolify.example.com'],
  ['a shell variable', 'invalidToken', '$COOLIFY_TOKEN'],
  ['too many characters', 'tokenTooLong', 'a'.repeat(2049)],
])('refuses %s with %s', (_description, errorCode, input) => {
  expect(parseServerToken(input)).toEqual({ errorCode });
});
