import { once } from 'node:events';
import type { IncomingMessage, ServerResponse } from 'node:http';
import { createServer } from 'node:https';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { generate } from 'selfsigned';
import { Agent, fetch as undiciFetch } from 'undici';

import type { FakeCoolify } from '@/dev/fake-coolify/fake-coolify';
import type { Fetch } from '@/types/adapters/network';

const LOOPBACK_ADDRESS = '127.0.0.1';
const IP_ADDRESS_NAME_TYPE = 7;
const KEY_OPTIONS = { keyType: 'ec', algorithm: 'sha256' } as const;

type ServedFake = Pick<FakeCoolify, 'baseUrl' | 'fetch'>;

export interface HttpsServer {
  origin: string;
  /** Trusts the test certificate authority. */
  fetch: Fetch;
  /** Trusts only the system's certificate authorities, so every request fails the handshake. */
  untrustingFetch: Fetch;
  close(): Promise<void>;
}

async function createCertificates(): Promise<{ ca: string; cert: string; key: string }> {
  const authority = await generate([{ name: 'commonName', value: 'Pierlight test CA' }], {
    ...KEY_OPTIONS,
    extensions: [
      { name: 'basicConstraints', cA: true, critical: true },
      { name: 'keyUsage', keyCertSign: true, critical: true },
    ],
  });
  const leaf = await generate([{ name: 'commonName', value: LOOPBACK_ADDRESS }], {
    ...KEY_OPTIONS,
    ca: { key: authority.private, cert: authority.cert },
    extensions: [
      { name: 'subjectAltName', altNames: [{ type: IP_ADDRESS_NAME_TYPE, ip: LOOPBACK_ADDRESS }] },
    ],
  });
  return { ca: authority.cert, cert: leaf.cert, key: leaf.private };
}

async function forwardRequest(
  fake: ServedFake,
  incoming: IncomingMessage,
  outgoing: ServerResponse,
): Promise<void> {
  const controller = new AbortController();
  outgoing.on('close', () => controller.abort());
  const response = await fake.fetch(`${fake.baseUrl}${incoming.url}`, {
    method: incoming.method,
    headers: Object.fromEntries(
      Object.entries(incoming.headers).map(([name, value]) => [name, String(value)]),
    ),
    body: await text(incoming),
    signal: controller.signal,
  });
  outgoing.writeHead(response.status, Object.fromEntries(response.headers));
  await response.body?.pipeTo(new WritableStream({ write: (chunk) => void outgoing.write(chunk) }));
  outgoing.end();
}

function createFetch(dispatcher: Agent): Fetch {
  return (url, request) => undiciFetch(url, { ...request, dispatcher });
}

/** Serves `fake` on a free loopback port, with a certificate authority made for this call. */
export async function startHttpsServer(fake: ServedFake): Promise<HttpsServer> {
  const { ca, cert, key } = await createCertificates();
  const server = createServer({ cert, key }, (incoming, outgoing) => {
    // A `networkError` fault or an aborted request drops the connection.
    forwardRequest(fake, incoming, outgoing).catch(() => outgoing.destroy());
  });
  await once(server.listen(0, LOOPBACK_ADDRESS), 'listening');
  const { port } = server.address() as AddressInfo;
  const trustingAgent = new Agent({ connect: { ca } });
  const untrustingAgent = new Agent();

  return {
    origin: `https://${LOOPBACK_ADDRESS}:${port}`,
    fetch: createFetch(trustingAgent),
    untrustingFetch: createFetch(untrustingAgent),
    async close() {
      await Promise.all([trustingAgent.destroy(), untrustingAgent.destroy()]);
      server.closeAllConnections();
      await once(server.close(), 'close');
    },
  };
}
