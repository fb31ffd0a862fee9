import { MAX_RESPONSE_BYTES } from '@/constants/limits';

import type { ClientRequest, ElectronApi, IncomingMessage } from './electron-api';
import type { HttpBody, HttpResponseHead, Payload } from '../ipc/types';

/** Without the `persist:` prefix a partition keeps nothing on disk. */
const PARTITION = 'coolify';

export interface HttpClient {
  /** Resolves when the headers arrive. The caller then reads the body or aborts the request. */
  sendRequest(request: Payload<'sendHttpRequest'>): Promise<HttpResponseHead>;
  readBody(requestId: string): Promise<HttpBody>;
  abortRequest(requestId: string): void;
  abortAllRequests(): void;
}

interface ReceivedResponse {
  head: HttpResponseHead;
  body: Promise<HttpBody>;
}

function toHead(status: number, headers: IncomingMessage['headers']): HttpResponseHead {
  const entries = Object.entries(headers).map(([name, value]) => [
    name.toLowerCase(),
    [value].flat().join(', '),
  ]);
  return { status, headers: Object.fromEntries(entries) };
}

function receiveBody(
  request: ClientRequest,
  response: IncomingMessage,
  signal: AbortSignal,
): Promise<HttpBody> {
  return new Promise((resolve, reject) => {
    const chunks: Buffer[] = [];
    let byteCount = 0;
    signal.addEventListener('abort', () => reject(signal.reason));
    response.on('error', reject);
    response.on('end', () => resolve({ type: 'complete', text: Buffer.concat(chunks).toString() }));
    response.on('data', (chunk) => {
      byteCount += chunk.length;
      if (byteCount <= MAX_RESPONSE_BYTES) {
        chunks.push(chunk);
      } else {
        resolve({ type: 'tooLarge' });
        request.abort();
      }
    });
  });
}

function receiveResponse(request: ClientRequest, signal: AbortSignal): Promise<ReceivedResponse> {
  return new Promise((resolve, reject) => {
    signal.addEventListener('abort', () => {
      reject(signal.reason);
      request.abort();
    });
    request.on('error', reject);
    request.on('redirect', (status, _method, _url, headers) => {
      const body = Promise.resolve<HttpBody>({ type: 'complete', text: '' });
      resolve({ head: toHead(status, headers), body });
      request.abort();
    });
    request.on('response', (response) => {
      const body = receiveBody(request, response, signal);
      // The body can fail before `readBody` is called, which then reports the failure.
      body.catch(() => undefined);
      resolve({ head: toHead(response.statusCode, response.headers), body });
    });
  });
}

/**
 * Uses Chromium's network stack, and so the system's certificate store and proxy. `net.fetch` is
 * no option: it rejects a manual redirect without its `Location`, which identifies a login proxy.
 */
export function createHttpClient(net: ElectronApi['net']): HttpClient {
  const controllers = new Map<string, AbortController>();
  const bodies = new Map<string, Promise<HttpBody>>();

  function removeRequest(requestId: string): void {
    controllers.delete(requestId);
    bodies.delete(requestId);
  }

  function abortRequest(requestId: string): void {
    controllers.get(requestId)?.abort();
    removeRequest(requestId);
  }

  function createRequest({ url, method, headers }: Payload<'sendHttpRequest'>): ClientRequest {
    const policy = { redirect: 'manual', credentials: 'omit', cache: 'no-store' } as const;
    try {
      return net.request({ url, method, headers, partition: PARTITION, ...policy });
    } catch {
      // Electron logs a handler's error, and this one quotes the header's value.
      throw new Error('headers contains an invalid name or value.');
    }
  }

  return {
    async sendRequest(payload) {
      const request = createRequest(payload);
      const controller = new AbortController();
      controllers.set(payload.requestId, controller);
      try {
        const response = receiveResponse(request, controller.signal);
        request.end(payload.body);
        const { head, body } = await response;
        bodies.set(payload.requestId, body);
        return head;
      } catch (error) {
        removeRequest(payload.requestId);
        throw error;
      }
    },
    async readBody(requestId) {
      const body = bodies.get(requestId);
      if (!body) throw new Error(`requestId "${requestId}" has no unread response.`);
      return body.finally(() => removeRequest(requestId));
    },
    abortRequest,
    abortAllRequests: () => [...controllers.keys()].forEach(abortRequest),
  };
}
