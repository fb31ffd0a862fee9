import { getNowMs } from '@/services/demo/simulation';
import type { HttpRequest } from '@/types/adapters/network';

import { createFaultReply, type FaultHook } from './faults';
import { API_PREFIX, createRequestHandler } from './request-handler';
import type { FakeState, RecordedRequest } from './types';

/** A `Fetch` whose request options are optional and whose result is a whole `Response`. */
export type FakeFetch = (url: string, request?: Partial<HttpRequest>) => Promise<Response>;

function recordRequest(url: string, request: Partial<HttpRequest>): RecordedRequest {
  const { pathname, searchParams } = new URL(url);
  const headers = Object.entries(request.headers ?? {});
  return {
    method: request.method?.toUpperCase() ?? 'GET',
    url,
    path: pathname.startsWith(API_PREFIX) ? pathname.slice(API_PREFIX.length) : pathname,
    query: Object.fromEntries(searchParams),
    headers: Object.fromEntries(headers.map(([name, value]) => [name.toLowerCase(), value])),
    body: request.body ? JSON.parse(request.body) : null,
    status: null,
    responseBytes: 0,
    timeMs: Date.now(),
  };
}

function createAbortError(): Error {
  return Object.assign(new Error('The operation was aborted'), { name: 'AbortError' });
}

/** Rejects when `signal` aborts. With a `durationMs` of `Infinity` nothing else settles it. */
function waitUnlessAborted(durationMs: number, signal: AbortSignal | undefined): Promise<void> {
  return new Promise((resolve, reject) => {
    const timer = durationMs === Infinity ? undefined : setTimeout(resolve, durationMs);
    signal?.addEventListener('abort', () => {
      clearTimeout(timer);
      reject(createAbortError());
    });
  });
}

function createStalledStream(
  bytes: Uint8Array,
  signal: AbortSignal | undefined,
): ReadableStream<Uint8Array> {
  return new ReadableStream({
    start(controller) {
      controller.enqueue(bytes);
      signal?.addEventListener('abort', () => controller.error(createAbortError()));
    },
  });
}

export function createTransport(
  state: FakeState,
  requests: RecordedRequest[],
  findFault: FaultHook,
): FakeFetch {
  const handleRequest = createRequestHandler(state);

  return async (url, options = {}) => {
    const { signal } = options;
    if (signal?.aborted) throw createAbortError();
    const request = recordRequest(url, options);
    requests.push(request);
    if (new URL(url).origin !== state.baseUrl) throw new TypeError('Network request failed');

    const fault = findFault(request);
    if (fault?.type === 'networkError') {
      throw new TypeError(fault.message ?? 'Network request failed');
    }
    if (fault?.type === 'timeout') await waitUnlessAborted(Infinity, signal);
    const reply = createFaultReply(fault) ?? handleRequest(request);
    if (fault?.type === 'lostResponse') await waitUnlessAborted(Infinity, signal);
    const delayMs = fault?.type === 'delay' ? fault.durationMs : state.settings.latencyMs;
    if (delayMs > 0) await waitUnlessAborted(delayMs, signal);

    const allBytes = new TextEncoder().encode(reply.body);
    const isPartial = fault?.type === 'stalledBody' || fault?.type === 'truncatedBody';
    const bytes = isPartial ? allBytes.slice(0, Math.floor(allBytes.length / 2)) : allBytes;
    request.status = reply.status;
    request.responseBytes = bytes.length;
    const body = fault?.type === 'stalledBody' ? createStalledStream(bytes, signal) : bytes;
    const date = new Date(getNowMs(state.simulation)).toUTCString();
    return new Response(body, { status: reply.status, headers: { Date: date, ...reply.headers } });
  };
}
