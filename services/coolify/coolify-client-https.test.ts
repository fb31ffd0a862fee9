import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';

import { createFakeCoolify, type FakeCoolify } from '@/dev/fake-coolify/fake-coolify';
import { type HttpsServer, startHttpsServer } from '@/test/support/https-server';
import type { ExtraHeader } from '@/types/server';

import { createCoolifyClient } from './coolify-client';

let fake: FakeCoolify;
let server: HttpsServer;

function createClient(fetch = server.fetch, extraHeaders: ExtraHeader[] = []) {
  return createCoolifyClient(fetch, { origin: server.origin, token: fake.token, extraHeaders });
}

beforeEach(async () => {
  fake = createFakeCoolify();
  server = await startHttpsServer(fake);
});

afterEach(() => server.close());

describe('a redirect to http', () => {
  let httpServer: Server;

  beforeEach(async () => {
    httpServer = createServer((_request, response) => response.end('4.7.13'));
    await once(httpServer.listen(0, '127.0.0.1'), 'listening');
  });

  afterEach(() => once(httpServer.close(), 'close'));

  it('reaches no server', async () => {
    const onConnection = jest.fn();
    httpServer.on('connection', onConnection);
    const { port } = httpServer.address() as AddressInfo;
    fake.failNextRequest({ type: 'redirect', location: `http://127.0.0.1:${port}/api/v1/version` });

    await expect(createClient().getVersion()).rejects.toMatchObject({ kind: 'redirect' });
    expect(onConnection).not.toHaveBeenCalled();
  });
});

it('sends nothing to a server with an untrusted certificate', async () => {
  await expect(createClient(server.untrustingFetch).getVersion()).rejects.toMatchObject({
    kind: 'untrustedCertificate',
  });
  expect(fake.requests).toEqual([]);
});

it.each([
  ['networkError', 'network'],
  ['truncatedBody', 'malformedResponse'],
  ['badGateway', 'serverFailure'],
  ['htmlPage', 'notCoolify'],
  ['rateLimited', 'rateLimited'],
] as const)('reports the fault %s as %s', async (type, kind) => {
  fake.addApp({ name: 'storefront' });
  fake.failNextRequest({ type });

  await expect(createClient().listHosts()).rejects.toMatchObject({ kind });
});

describe('an access proxy', () => {
  const header = { name: 'CF-Access-Client-Secret', value: 'f3a9c1d27b60' };

  beforeEach(() => fake.configure({ accessProxyHeaders: { [header.name]: header.value } }));

  it('is recognised without its header', async () => {
    await expect(createClient().getVersion()).rejects.toMatchObject({ kind: 'loginProxy' });
  });

  it('is passed with its header', async () => {
    expect(await createClient(server.fetch, [header]).getVersion()).toBe('4.7.13');
  });
});
