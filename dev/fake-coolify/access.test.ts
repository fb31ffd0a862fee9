import { MINUTE_MS, SECOND_MS } from '@/constants/time';
import errors from '@/test/fixtures/coolify/errors.json';
import { callFake, expectSampleResponse, getFakeJson, postToFake } from '@/test/support/call-fake';

import { createFakeCoolify, type FakeCoolify, type FakeCoolifyOptions } from './fake-coolify';

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-10T09:29:27Z') }));
afterEach(() => jest.useRealTimers());

async function repeatRequest(fake: FakeCoolify, requestCount: number): Promise<void> {
  for (let index = 0; index < requestCount; index += 1) await callFake(fake, '/version');
}

it('uses tokens in the format of Coolify', () => {
  const fake = createFakeCoolify();

  for (const token of [fake.token, fake.addToken()])
    expect(token).toMatch(/^\d+\|[A-Za-z0-9]{48}$/);
});

it.each<[keyof typeof errors, FakeCoolifyOptions]>([
  ['api_disabled', { isApiEnabled: false }],
  ['api_disabled_success_true', { isApiEnabled: false, version: '4.3' }],
  ['ip_not_allowed', { isIpAllowed: false }],
  ['ip_not_allowed_success_true', { isIpAllowed: false, version: '4.3' }],
  ['missing_ability', { abilities: ['read'] }],
])('refuses like the sample %s', async (name, options) => {
  await expectSampleResponse(await postToFake(createFakeCoolify(options), '/deploy'), errors[name]);
});

it('checks a revoked token before the API switch', async () => {
  const fake = createFakeCoolify({ isApiEnabled: false });

  fake.revokeToken();

  await expectSampleResponse(await callFake(fake, '/version'), errors.unauthenticated);
});

it("refuses a token that exceeds its user's role", async () => {
  const fake = createFakeCoolify();

  const response = await callFake(fake, '/version', {
    token: fake.addToken({ exceedsRole: true }),
  });

  await expectSampleResponse(response, errors.token_exceeds_owner_access);
});

it('refuses the hosts to a scoped token', async () => {
  const fake = createFakeCoolify();

  const response = await callFake(fake, '/servers', { token: fake.addToken({ scopeUuids: [] }) });

  await expectSampleResponse(response, errors.scoped_token_denied);
});

it('lists only the resources in the scope of a token', async () => {
  const fake = createFakeCoolify();
  fake.addApp({ name: 'hidden' });
  fake.addToken({ token: fake.token, scopeUuids: [fake.addApp({ name: 'visible' }).uuid] });

  expect(await getFakeJson(fake, '/applications')).toMatchObject([{ name: 'visible' }]);
});

it('demands the write ability for a restart on beta.420', async () => {
  const fake = createFakeCoolify({ version: 'beta.420', abilities: ['read', 'deploy'] });

  const response = await postToFake(fake, '/applications/any/restart');

  expect(await response.json()).toEqual({ message: 'Missing required permissions: write' });
});

it('redirects a path outside the API to the login page', async () => {
  const fake = createFakeCoolify();

  const response = await fake.fetch(`${fake.baseUrl}/dashboard/api/v1/version`);

  expect(response.headers.get('location')).toBe(`${fake.baseUrl}/login`);
});

it.each([
  [{}, 302],
  [{ 'X-Access-Secret': 'wrong' }, 302],
  [{ 'x-access-secret': 'expected' }, 200],
])('answers the headers %j behind an access proxy with %i', async (headers, expectedStatus) => {
  const fake = createFakeCoolify({ accessProxyHeaders: { 'X-Access-Secret': 'expected' } });

  expect((await callFake(fake, '/version', { headers })).status).toBe(expectedStatus);
});

describe('rate limit', () => {
  it('counts the tokens of one user together', async () => {
    const fake = createFakeCoolify();
    await repeatRequest(fake, 200);
    jest.advanceTimersByTime(37 * SECOND_MS);

    const response = await callFake(fake, '/version', { token: fake.addToken() });

    await expectSampleResponse(response, errors.rate_limited);
  });

  it('counts another user separately', async () => {
    const fake = createFakeCoolify();
    await repeatRequest(fake, 200);

    const response = await callFake(fake, '/version', { token: fake.addToken({ userId: 1 }) });

    expect(response.headers.get('X-RateLimit-Remaining')).toBe('199');
  });

  it('starts again after a minute', async () => {
    const fake = createFakeCoolify({ rateLimit: 1 });
    await repeatRequest(fake, 2);

    jest.advanceTimersByTime(MINUTE_MS);

    expect((await callFake(fake, '/version')).status).toBe(200);
  });
});

describe('lockout', () => {
  it('blocks a token after 30 refusals in a minute', async () => {
    const fake = createFakeCoolify({ abilities: [] });

    await repeatRequest(fake, 30);

    await expectSampleResponse(await callFake(fake, '/version'), errors.too_many_failures);
  });

  it('blocks for five minutes the second time', async () => {
    const fake = createFakeCoolify({ abilities: [] });
    await repeatRequest(fake, 30);
    jest.advanceTimersByTime(MINUTE_MS);

    await repeatRequest(fake, 30);

    expect((await callFake(fake, '/version')).headers.get('Retry-After')).toBe('300');
  });

  it('does not exist on 4.3', async () => {
    const fake = createFakeCoolify({ abilities: [], version: '4.3' });

    await repeatRequest(fake, 30);

    expect((await callFake(fake, '/version')).status).toBe(403);
  });
});
