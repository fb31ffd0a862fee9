import { createFakeCoolify, type FakeCoolify } from '@/dev/fake-coolify/fake-coolify';
import type { HttpRequest } from '@/types/adapters/network';

import { type HttpsServer, startHttpsServer } from './https-server';

let fake: FakeCoolify;
let server: HttpsServer;

function createRequest(overrides: Partial<HttpRequest> = {}): HttpRequest {
  return {
    method: 'GET',
    headers: { Authorization: `Bearer ${fake.token}` },
    signal: new AbortController().signal,
    redirect: 'manual',
    credentials: 'omit',
    ...overrides,
  };
}

beforeEach(async () => {
  fake = createFakeCoolify();
  server = await startHttpsServer(fake);
});

afterEach(() => server.close());

it('serves the fake to a client that trusts the test certificate authority', async () => {
  const response = await server.fetch(`${server.origin}/api/v1/version`, createRequest());

  expect(await response.text()).toBe('4.7.13');
});

it('forwards the request body', async () => {
  const request = createRequest({ method: 'POST', body: '{"uuid":"abc"}' });

  await server.fetch(`${server.origin}/api/v1/deploy`, request);

  expect(fake.requests).toMatchObject([{ path: '/deploy', body: { uuid: 'abc' } }]);
});

it('fails the handshake of a client that does not trust the authority', async () => {
  const response = server.untrustingFetch(`${server.origin}/api/v1/version`, createRequest());

  await expect(response).rejects.toMatchObject({
    cause: { code: 'UNABLE_TO_VERIFY_LEAF_SIGNATURE' },
  });
});

it('drops the connection on a network error fault', async () => {
  fake.failNextRequest({ type: 'networkError' });

  const response = server.fetch(`${server.origin}/api/v1/version`, createRequest());

  await expect(response).rejects.toThrow('fetch failed');
});

it('sends the headers of a stalled body and holds the rest until the abort', async () => {
  const controller = new AbortController();
  const request = createRequest({ signal: controller.signal });
  fake.failNextRequest({ type: 'stalledBody' });
  const response = await server.fetch(`${server.origin}/api/v1/version`, request);

  const body = response.text();
  controller.abort();

  await expect(body).rejects.toMatchObject({ name: 'AbortError' });
});
