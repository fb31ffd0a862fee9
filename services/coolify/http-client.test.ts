import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@/constants/time';
import {
  createCaseResponse,
  createRecordingClient,
  createRecordingFetch,
  SAMPLE_CREDENTIALS,
} from '@/test/support/coolify-responses';

import { createCoolifyClient } from './coolify-client';

const NOW_MS = Date.parse('2027-01-10T09:30:00Z');

function ignoreError() {}

function createRefusedClient(caseName: string) {
  return createRecordingClient(() => createCaseResponse('errors.json', caseName));
}

beforeEach(() => jest.useFakeTimers({ now: NOW_MS, doNotFake: ['nextTick', 'queueMicrotask'] }));
afterEach(() => jest.useRealTimers());

describe('a request', () => {
  it('has the token and the extra headers, and allows no cache, cookie or redirect', async () => {
    const { client, requests } = createRecordingClient(() => Response.json([]));

    await client.listHosts();

    expect(requests[0]).toMatchObject({ redirect: 'manual', credentials: 'omit' });
    expect(requests[0]?.headers).toEqual({
      Accept: 'application/json',
      Authorization: `Bearer ${SAMPLE_CREDENTIALS.token}`,
      'Cache-Control': 'no-store',
      'CF-Access-Client-Secret': SAMPLE_CREDENTIALS.extraHeaders[0]?.value,
    });
  });

  it('is not sent to an http origin', async () => {
    const { fetch, requests } = createRecordingFetch(() => Response.json([]));
    const origin = 'http://coolify.example.com';
    const client = createCoolifyClient(fetch, { ...SAMPLE_CREDENTIALS, origin });

    await expect(client.listHosts()).rejects.toMatchObject({ kind: 'insecureUrl' });
    expect(requests).toEqual([]);
  });

  it('keeps a uuid inside its path segment', async () => {
    const { client, requests } = createRecordingClient(() => Response.json([]));

    await client.listHostStatuses('../a?b#c');

    expect(requests[0]?.url).toContain('/api/v1/servers/..%2Fa%3Fb%23c/resources');
  });

  it.each(['', '.', '..', '\uD800'])('is not sent for the uuid %j', async (uuid) => {
    const { client, requests } = createRecordingClient(() => Response.json([]));

    await expect(client.getDeployment(uuid)).rejects.toMatchObject({ kind: 'notFound' });
    expect(requests).toEqual([]);
  });
});

describe('a 403', () => {
  it.each([
    ['scoped_token_denied', 'forbidden'],
    ['missing_ability', 'missingAbility'],
  ])('with %s is rethrown without another request', async (caseName, kind) => {
    const { client, requests } = createRefusedClient(caseName);
    await client.getRuntimeLog('a1', 100).catch(ignoreError);
    jest.advanceTimersByTime(HOUR_MS);

    await expect(client.getRuntimeLog('a1', 500)).rejects.toMatchObject({ kind });
    expect(requests).toHaveLength(1);
  });

  it('is not remembered for an action', async () => {
    const { client, requests } = createRefusedClient('missing_ability');

    await client.redeploy('a1', { skipBuildCache: false }).catch(ignoreError);
    await client.redeploy('a1', { skipBuildCache: false }).catch(ignoreError);

    expect(requests).toHaveLength(2);
  });

  it('leaves other routes open', async () => {
    const { client, requests } = createRefusedClient('policy_denied');

    await client.getRuntimeLog('a1', 100).catch(ignoreError);
    await client.getRuntimeLog('a2', 100).catch(ignoreError);

    expect(requests).toHaveLength(2);
  });

  it.each([
    ['applies to the whole token', () => createCaseResponse('errors.json', 'api_disabled')],
    ['comes from a proxy', () => new Response('<html>Forbidden</html>', { status: 403 })],
  ])('is not remembered when it %s', async (_description, respond) => {
    const { client, requests } = createRecordingClient(respond);

    await client.listHosts().catch(ignoreError);
    await client.listHosts().catch(ignoreError);

    expect(requests).toHaveLength(2);
  });
});

describe('a 429', () => {
  it('is rethrown on every route until Retry-After has passed', async () => {
    const { client, requests } = createRefusedClient('rate_limited');
    await client.listHosts().catch(ignoreError);
    jest.advanceTimersByTime(23 * SECOND_MS - 1);

    await expect(client.listProjects()).rejects.toMatchObject({
      kind: 'rateLimited',
      retryAtMs: NOW_MS + 23 * SECOND_MS,
    });
    expect(requests).toHaveLength(1);
  });

  it('allows requests again after Retry-After', async () => {
    const { client, requests } = createRefusedClient('rate_limited');
    await client.listHosts().catch(ignoreError);
    jest.advanceTimersByTime(23 * SECOND_MS);

    await client.listHosts().catch(ignoreError);

    expect(requests).toHaveLength(2);
  });

  it.each([
    ['', MINUTE_MS],
    ['-5', MINUTE_MS],
    ['99999999', HOUR_MS],
  ])('with the Retry-After %p waits %i ms', async (retryAfter, delayMs) => {
    const init = { status: 429, headers: { 'Retry-After': retryAfter } };
    const { client } = createRecordingClient(() => new Response('', init));

    await expect(client.listHosts()).rejects.toMatchObject({ retryAtMs: NOW_MS + delayMs });
  });

  it('for a full queue blocks no request', async () => {
    const { client, requests } = createRecordingClient(() =>
      createCaseResponse('actions.json', 'deploy_queue_full'),
    );

    await client.redeploy('a1', { skipBuildCache: false }).catch(ignoreError);
    await client.listHosts().catch(ignoreError);

    expect(requests).toHaveLength(2);
  });
});

describe('response metadata', () => {
  async function createClientAfterResponse(headers: Record<string, string>) {
    const { client } = createRecordingClient(() => Response.json([], { headers }));
    await client.listHosts();
    return client;
  }

  it('is neutral before the first response', () => {
    expect(createRefusedClient('unauthenticated').client.getResponseMetadata()).toEqual({
      clockOffsetMs: 0,
      remainingRequestCount: null,
    });
  });

  it.each([
    ['Sun, 10 Jan 2027 08:30:00 GMT', -HOUR_MS],
    ['Sun, 10 Jan 2027 09:30:02 GMT', 0],
    ['unreadable', 0],
  ])('for the Date %p has the clock offset %i', async (date, clockOffsetMs) => {
    const client = await createClientAfterResponse({ date });

    expect(client.getResponseMetadata().clockOffsetMs).toBe(clockOffsetMs);
  });

  it.each([
    [MINUTE_MS - 1, 0],
    [MINUTE_MS, null],
  ])('after %i ms has the remaining request count %p', async (elapsedMs, expectedCount) => {
    const client = await createClientAfterResponse({ 'X-RateLimit-Remaining': '0' });
    jest.advanceTimersByTime(elapsedMs);

    expect(client.getResponseMetadata().remainingRequestCount).toBe(expectedCount);
  });
});
