import { readFileSync } from 'node:fs';
import path from 'node:path';

import { createCoolifyClient } from '@/services/coolify/coolify-client';
import type { Fetch, HttpRequest, HttpResponse } from '@/types/adapters/network';
import type { Credentials } from '@/types/server';
import type { ServerClient } from '@/types/server-client';

const FIXTURE_DIRECTORY = path.join(__dirname, '../fixtures/coolify');

export const SAMPLE_APP_UUID = 'k8w4c0s2g6o1m5q9u3y7b2df';
export const SAMPLE_CREDENTIALS: Credentials = {
  origin: 'https://coolify.example.com',
  token: '7|Zq3vK8mN2pR5tW9yB4dF6hJ1lX0cS7aE3gU5iO8kM2nP4rT6',
  extraHeaders: [{ name: 'CF-Access-Client-Secret', value: 'f3a9c1d27b60e4d2c42bfe8f19b5' }],
};

/** One named case of `errors.json` or `actions.json`. */
interface SampleCase {
  status: number;
  headers?: Record<string, string>;
  body: unknown;
}

interface RecordedRequest extends HttpRequest {
  url: string;
}

/** `route` is the part of the URL after `/api/v1`. */
export type Responder = (route: string) => HttpResponse | Promise<HttpResponse>;

export function readSampleText(fileName: string): string {
  return readFileSync(path.join(FIXTURE_DIRECTORY, fileName), 'utf8');
}

export function readSample<Body = Record<string, unknown>>(fileName: string): Body {
  return JSON.parse(readSampleText(fileName));
}

export function createCaseResponse(
  fileName: 'errors.json' | 'actions.json',
  name: string,
): Response {
  const sampleCase = readSample<Record<string, SampleCase>>(fileName)[name];
  if (!sampleCase) throw new Error(`${fileName} has no case "${name}"`);
  return Response.json(sampleCase.body, sampleCase);
}

export function createRecordingFetch(respond: Responder): {
  fetch: Fetch;
  requests: RecordedRequest[];
} {
  const requests: RecordedRequest[] = [];
  const fetch: Fetch = async (url, request) => {
    requests.push({ url, ...request });
    return respond(url.replace(`${SAMPLE_CREDENTIALS.origin}/api/v1`, ''));
  };
  return { fetch, requests };
}

/** A real Coolify client whose responses come from `respond`. */
export function createRecordingClient(respond: Responder): {
  client: ServerClient;
  requests: RecordedRequest[];
} {
  const { fetch, requests } = createRecordingFetch(respond);
  return { client: createCoolifyClient(fetch, SAMPLE_CREDENTIALS), requests };
}

/** A client whose server has `version` and answers every other route with `body`. */
export function createClientWithBody(body: unknown, version = '4.7.13'): ServerClient {
  const respond: Responder = (route) =>
    route === '/version' ? new Response(version) : Response.json(body);
  return createRecordingClient(respond).client;
}
