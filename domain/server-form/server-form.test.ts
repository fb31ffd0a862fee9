import { MAX_SERVER_NAME_LENGTH } from '@/constants/limits';

import { serverFormSchema, type ServerFormValues } from './server-form';

const TOKEN = '7|Zq3vK8mN2pR5tW9yB4dF6hJ1';
const VALID_VALUES: ServerFormValues = {
  name: 'Production',
  address: 'https://coolify.example.com/api/v1',
  token: TOKEN,
  extraHeaders: [],
};

function parseForm(values: Partial<ServerFormValues>) {
  return serverFormSchema.parse({ ...VALID_VALUES, ...values });
}

function getErrorCodes(values: Partial<ServerFormValues>) {
  const issues = serverFormSchema.safeParse({ ...VALID_VALUES, ...values }).error?.issues ?? [];
  return Object.fromEntries(issues.map(({ path, message }) => [path.join('.'), message]));
}

it('turns valid values into a draft', () => {
  expect(parseForm({})).toEqual({
    name: 'Production',
    credentials: { origin: 'https://coolify.example.com', token: TOKEN, extraHeaders: [] },
  });
});

it('reports the errors of all fields at once', () => {
  const extraHeaders = [{ name: '', value: 'secret' }];

  expect(getErrorCodes({ name: '', address: 'http://a.example', token: '', extraHeaders })).toEqual(
    {
      name: 'nameRequired',
      address: 'insecureAddress',
      token: 'tokenRequired',
      'extraHeaders.0.name': 'headerNameRequired',
    },
  );
});

describe('the name', () => {
  it('loses outer whitespace and line breaks', () => {
    expect(parseForm({ name: '  Home\n lab ' }).name).toBe('Home lab');
  });

  it('keeps quotes and the joiner of an emoji', () => {
    expect(parseForm({ name: '"Dev" 👩‍💻' }).name).toBe('"Dev" 👩‍💻');
  });

  it('counts an emoji as one character', () => {
    expect(getErrorCodes({ name: '🚀'.repeat(MAX_SERVER_NAME_LENGTH) })).toEqual({});
  });

  it.each([
    [' \u200B', 'nameRequired'],
    ['a'.repeat(MAX_SERVER_NAME_LENGTH + 1), 'nameTooLong'],
  ])('%j is refused with %s', (name, errorCode) => {
    expect(getErrorCodes({ name })).toEqual({ name: errorCode });
  });
});

it('cleans a pasted token', () => {
  expect(parseForm({ token: ` "Bearer ${TOKEN}"\n` }).credentials.token).toBe(TOKEN);
});

describe('an extra header', () => {
  const header = { name: 'CF-Access-Client-Id', value: 'a1.access' };
  const emptyRow = { name: ' ', value: '' };

  it.each([
    { name: ' CF-Access-Client-Id: ', value: '"a1.access"\n' },
    { name: 'CF-Access-Client-Id', value: 'cf-access-client-id: a1.access' },
    { name: 'CF-Access-Client-Id', value: '-H "CF-Access-Client-Id: a1.access" \\' },
    { name: 'CF-Access-Client-Id: a1.access\r\n', value: '' },
    { name: 'CF\u2011Access\u2011Client\u2011Id', value: 'ａ１.access' },
  ])('is read from %j', (row) => {
    expect(parseForm({ extraHeaders: [row] }).credentials.extraHeaders).toEqual([header]);
  });

  it.each(['Bearer a1', 'user:a1'])('keeps all of the value %p', (value) => {
    const extraHeaders = [{ name: 'Proxy-Authorization', value }];

    expect(parseForm({ extraHeaders }).credentials.extraHeaders).toEqual(extraHeaders);
  });

  it('is left out when its row is empty', () => {
    const extraHeaders = [emptyRow, header, emptyRow];

    expect(parseForm({ extraHeaders }).credentials.extraHeaders).toEqual([header]);
  });

  it.each([
    ['X Key', 'invalidHeaderName'],
    ['Schlüssel', 'invalidHeaderName'],
    ['X'.repeat(129), 'invalidHeaderName'],
    ['authorization', 'reservedHeaderName'],
    ['Host', 'reservedHeaderName'],
  ])('named %p is refused with %s', (name, errorCode) => {
    expect(getErrorCodes({ extraHeaders: [{ ...header, name }] })).toEqual({
      'extraHeaders.0.name': errorCode,
    });
  });

  it.each([
    ['no value', 'headerValueRequired', ''],
    ['a line break', 'invalidHeaderValue', 'a1\r\nHost: other.example'],
    ['an umlaut', 'invalidHeaderValue', 'schlüssel'],
    ['too many characters', 'headerValueTooLong', 'a'.repeat(4097)],
  ])('with %s is refused with %s', (_description, errorCode, value) => {
    expect(getErrorCodes({ extraHeaders: [{ ...header, value }] })).toEqual({
      'extraHeaders.0.value': errorCode,
    });
  });

  it('is refused at its own row when it repeats a name in another case', () => {
    const extraHeaders = [header, emptyRow, { ...header, name: header.name.toLowerCase() }];

    expect(getErrorCodes({ extraHeaders })).toEqual({
      'extraHeaders.2.name': 'duplicateHeaderName',
    });
  });
});
