import { MAX_RESPONSE_BYTES } from '@/constants/limits';
import type { FakeFetch } from '@/dev/fake-coolify/transport';
import { createHttpClient } from '@/services/coolify/http-client';

import { createShellFetch } from './shell-fetch';
import { getLastResult } from '../test/fake-electron';
import { createTestComputer, startTestShell } from '../test/test-shell';

async function createFixture(fetch?: FakeFetch) {
  const { coolify, electron, request } = await startTestShell(createTestComputer({ fetch }));
  const credentials = { origin: coolify.baseUrl, token: coolify.token, extraHeaders: [] };
  const client = createHttpClient(createShellFetch(request), credentials);
  const requestVersion = () => client.requestText({ method: 'GET', path: ['version'] });
  return { coolify, electron, client, requestVersion };
}

afterEach(() => jest.useRealTimers());

describe('the Coolify client over IPC', () => {
  it('receives a response', async () => {
    const { requestVersion } = await createFixture();
    expect(await requestVersion()).toBe('4.7.13');
  });

  it('sends a request body', async () => {
    const fetch: FakeFetch = async (_url, request) => new Response(request?.body);
    const { client } = await createFixture(fetch);
    const data = { commit: 'abc1234' };
    expect(await client.requestJson({ method: 'POST', path: ['deploy'], data })).toEqual(data);
  });

  it.each([
    ['net::ERR_CERT_AUTHORITY_INVALID', 'untrustedCertificate'],
    ['net::ERR_CERT_DATE_INVALID', 'untrustedCertificate'],
    ['net::ERR_NAME_NOT_RESOLVED', 'network'],
  ])('reports %s as %s', async (message, kind) => {
    const { coolify, requestVersion } = await createFixture();
    coolify.failNextRequest({ type: 'networkError', message });
    await expect(requestVersion()).rejects.toMatchObject({ kind });
  });

  it.each([
    ['http://coolify.example.com/api/v1/version', 'redirect'],
    ['https://auth.example.com/login', 'loginProxy'],
  ])('reports a redirect to %s as %s', async (location, kind) => {
    const { coolify, requestVersion } = await createFixture();
    coolify.failNextRequest({ type: 'redirect', location });
    await expect(requestVersion()).rejects.toMatchObject({ kind });
  });

  it('reports a body past the limit as tooLarge', async () => {
    const { requestVersion } = await createFixture(
      async () => new Response(new Uint8Array(MAX_RESPONSE_BYTES + 1)),
    );
    await expect(requestVersion()).rejects.toMatchObject({ kind: 'tooLarge' });
  });

  it.each(['timeout', 'stalledBody'] as const)('aborts the request after a %s', async (type) => {
    jest.useFakeTimers();
    const { coolify, electron, requestVersion } = await createFixture();
    coolify.failNextRequest({ type });
    const failure = requestVersion().catch((error: unknown) => error);
    await jest.runAllTimersAsync();
    expect(await failure).toMatchObject({ kind: 'timeout' });
    expect(getLastResult(electron.net.request).controller.signal.aborted).toBe(true);
  });
});
