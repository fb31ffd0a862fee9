import axios, { type AxiosInstance } from 'axios';

import { MAX_SUMMARY_LENGTH } from '@/constants/limits';
import { listSecrets } from '@/domain/credentials';
import { createRedactor } from '@/domain/redaction/redaction';
import type { Fetch } from '@/types/adapters/network';
import type { Credentials } from '@/types/server';
import type { ResponseMetadata } from '@/types/server-client';
import { ServerError, type ServerProblem } from '@/types/server-error';
import { truncateText } from '@/utils/truncate-text';

import { parseJson } from './parse-body';
import {
  RATE_LIMIT_WINDOW_MS,
  readClockOffsetMs,
  readRemainingRequestCount,
} from './response-headers';
import { classifyUnexpectedBody, findResponseProblem, type Summarize } from './response-problem';
import { type ReceivedResponse, sendRequest } from './send-request';

/** URL parsers resolve `.` and `..` even when they are encoded, and a lone surrogate has no encoding. */
const UNADDRESSABLE_SEGMENT = /^\.{0,2}$|[\uD800-\uDFFF]/;

export interface ApiRequest {
  method: 'GET' | 'POST';
  /** The segments below `/api/v1`, not encoded. */
  path: string[];
  params?: Record<string, number | boolean>;
  data?: Record<string, string | boolean>;
}

/** Both request methods reject only with a `ServerError`. */
export interface HttpClient {
  requestText(request: ApiRequest): Promise<string>;
  requestJson(request: ApiRequest): Promise<unknown>;
  getResponseMetadata(): ResponseMetadata;
  summarize: Summarize;
}

function createAxios(fetch: Fetch, { origin, token, extraHeaders }: Credentials): AxiosInstance {
  const instance = axios.create({
    baseURL: `${origin}/api/v1`,
    headers: {
      ...Object.fromEntries(extraHeaders.map(({ name, value }) => [name, value])),
      Accept: 'application/json',
      Authorization: `Bearer ${token}`,
      // The native HTTP stacks would otherwise write responses, with their secrets, to disk.
      'Cache-Control': 'no-store',
    },
    // On the phone the built-in adapters follow redirects, and their errors hold the token.
    adapter: async (config) => {
      const response = await sendRequest(fetch, instance.getUri(config), {
        method: String(config.method).toUpperCase(),
        headers: config.headers.toJSON(true),
        body: config.data,
      });
      return { data: response, status: response.status, statusText: '', headers: {}, config };
    },
  });
  return instance;
}

function createSummarizer(credentials: Credentials): Summarize {
  const redact = createRedactor(listSecrets(credentials));
  return (text) => {
    const [firstLine = ''] = text.trim().split(/[\r\n]/, 1);
    return truncateText(redact(firstLine).trim(), MAX_SUMMARY_LENGTH);
  };
}

function encodePath(segments: string[]): string {
  if (segments.some((segment) => UNADDRESSABLE_SEGMENT.test(segment))) {
    throw new ServerError({ kind: 'notFound' });
  }
  return segments.map(encodeURIComponent).join('/');
}

function readMetadata(response: ReceivedResponse | null): ResponseMetadata {
  if (response === null) return { clockOffsetMs: 0, remainingRequestCount: null };
  const hasWindowPassed = Date.now() - response.receivedAtMs >= RATE_LIMIT_WINDOW_MS;
  return {
    clockOffsetMs: readClockOffsetMs(response),
    remainingRequestCount: hasWindowPassed ? null : readRemainingRequestCount(response),
  };
}

export function createHttpClient(fetch: Fetch, credentials: Credentials): HttpClient {
  const instance = createAxios(fetch, credentials);
  const summarize = createSummarizer(credentials);
  // Coolify locks a token after 30 refusals in a minute, so a refused GET is not sent again.
  // A POST is: the user confirms each one, and can have edited the token's abilities since.
  const refusalsByRoute = new Map<string, ServerProblem>();
  let rateLimit: ServerProblem | null = null;
  let latestResponse: ReceivedResponse | null = null;

  function isRateLimited(): boolean {
    const nowMs = Date.now();
    // A time before the latest response means that the device clock was set back.
    const hasClockMovedBack = nowMs < (latestResponse?.receivedAtMs ?? 0);
    return nowMs < (rateLimit?.retryAtMs ?? 0) && !hasClockMovedBack;
  }

  function findKnownProblem(route: string): ServerProblem | undefined {
    if (!credentials.origin.startsWith('https://')) return { kind: 'insecureUrl' };
    if (rateLimit && isRateLimited()) return rateLimit;
    return refusalsByRoute.get(route);
  }

  async function requestText({ method, path, params, data }: ApiRequest): Promise<string> {
    const url = encodePath(path);
    const route = `${method} ${url}`;
    const knownProblem = findKnownProblem(route);
    if (knownProblem) throw new ServerError(knownProblem);
    rateLimit = null;

    const { data: response } = await instance.request<ReceivedResponse>({
      method,
      url,
      params,
      data,
    });
    // Without its body, which can be a whole log.
    latestResponse = { ...response, text: '' };
    const problem = findResponseProblem(response, summarize);
    if (problem === null) return response.text;
    if (problem.kind === 'rateLimited') rateLimit = problem;
    const isRefusal = problem.kind === 'missingAbility' || problem.kind === 'forbidden';
    if (isRefusal && method === 'GET') refusalsByRoute.set(route, problem);
    throw new ServerError(problem);
  }

  async function requestJson(request: ApiRequest): Promise<unknown> {
    const text = await requestText(request);
    const body = parseJson(text);
    if (body === undefined) throw new ServerError({ kind: classifyUnexpectedBody(text) });
    return body;
  }

  return {
    requestText,
    requestJson,
    summarize,
    getResponseMetadata: () => readMetadata(latestResponse),
  };
}
