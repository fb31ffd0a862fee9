import { randomUUID } from 'node:crypto';

import { MAX_RESPONSE_BYTES } from '@/constants/limits';
import type { FakeFetch } from '@/dev/fake-coolify/transport';

import { createHttpClient } from './http-client';
import { getLastResult } from '../test/fake-electron';
import { createTestComputer } from '../test/test-shell';

function createFixture(fetch: FakeFetch) {
  const { net } = createTestComputer({ fetch }).electron;
  const requestId = randomUUID();
  const request = { requestId, url: 'https://coolify.example.com/', method: 'GET', headers: {} };
  const isAborted = () => getLastResult(net.request).controller.signal.aborted;
  return { net, client: createHttpClient(net), request, requestId, isAborted };
}

function respondWithStream(source: UnderlyingDefaultSource<Uint8Array>): FakeFetch {
  return async () => new Response(new ReadableStream(source));
}

describe('createHttpClient', () => {
  it('sends no cookies, uses no cache and follows no redirect', async () => {
    const { net, client, request } = createFixture(async () => new Response(''));
    await client.sendRequest(request);
    const expected = { credentials: 'omit', cache: 'no-store', redirect: 'manual' };
    expect(net.request).toHaveBeenCalledWith(expect.objectContaining(expected));
  });

  it('returns the headers while the body is pending', async () => {
    const { client, request } = createFixture(respondWithStream({}));
    expect(await client.sendRequest(request)).toEqual({ status: 200, headers: {} });
  });

  it('decodes a character that is split between chunks', async () => {
    const { client, request, requestId } = createFixture(
      respondWithStream({
        start(controller) {
          Buffer.from('ä').forEach((byte) => controller.enqueue(Uint8Array.of(byte)));
          controller.close();
        },
      }),
    );
    await client.sendRequest(request);
    expect(await client.readBody(requestId)).toEqual({ type: 'complete', text: 'ä' });
  });

  it('aborts an endless body at the size limit', async () => {
    const chunk = new Uint8Array(MAX_RESPONSE_BYTES / 4);
    const { client, request, requestId, isAborted } = createFixture(
      respondWithStream({ pull: (controller) => controller.enqueue(chunk) }),
    );
    await client.sendRequest(request);
    expect(await client.readBody(requestId)).toEqual({ type: 'tooLarge' });
    expect(isAborted()).toBe(true);
  });

  it('rejects a body whose connection drops', async () => {
    const { client, request, requestId } = createFixture(
      respondWithStream({
        pull: (controller) => controller.error(new Error('net::ERR_CONNECTION_RESET')),
      }),
    );
    await client.sendRequest(request);
    await expect(client.readBody(requestId)).rejects.toThrow('net::ERR_CONNECTION_RESET');
  });

  it('aborts a request that waits for its headers', async () => {
    const { client, request, requestId, isAborted } = createFixture(() => new Promise(() => {}));
    const head = client.sendRequest(request);
    client.abortRequest(requestId);
    await expect(head).rejects.toMatchObject({ name: 'AbortError' });
    expect(isAborted()).toBe(true);
  });

  it('aborts a request that waits for its body', async () => {
    const { client, request, requestId } = createFixture(respondWithStream({}));
    await client.sendRequest(request);
    const body = client.readBody(requestId);
    client.abortRequest(requestId);
    await expect(body).rejects.toMatchObject({ name: 'AbortError' });
  });

  it('releases a body once it has been read', async () => {
    const { client, request, requestId } = createFixture(async () => new Response('4.3'));
    await client.sendRequest(request);
    await client.readBody(requestId);
    await expect(client.readBody(requestId)).rejects.toThrow('no unread response');
  });

  it('does not quote an invalid header in its error', async () => {
    const { client, request } = createFixture(async () => new Response(''));
    const head = client.sendRequest({ ...request, headers: { Authorization: 'Bearer s3c\nret' } });
    await expect(head).rejects.toThrow(/^headers contains an invalid name or value\.$/);
  });
});
