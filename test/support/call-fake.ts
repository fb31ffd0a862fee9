import type { FakeCoolify } from '@/dev/fake-coolify/fake-coolify';
import type { HttpRequest } from '@/types/adapters/network';

type CallOptions = Partial<HttpRequest> & { token?: string };

/** Sends an authenticated request to the fake's API without Pierlight's client. */
export function callFake(
  fake: FakeCoolify,
  path: string,
  { token = fake.token, headers, ...request }: CallOptions = {},
): Promise<Response> {
  return fake.fetch(`${fake.baseUrl}/api/v1${path}`, {
    ...request,
    headers: { Authorization: `Bearer ${token}`, ...headers },
  });
}

export function postToFake(fake: FakeCoolify, path: string, body?: object): Promise<Response> {
  return callFake(fake, path, { method: 'POST', body: JSON.stringify(body) });
}

export async function getFakeJson(fake: FakeCoolify, path: string): ReturnType<Response['json']> {
  return (await callFake(fake, path)).json();
}

/** Asserts the status, body and headers of a case in `actions.json` or `errors.json`. */
export async function expectSampleResponse(
  response: Response,
  sample: { status: number; body: object; headers?: Record<string, string> },
): Promise<void> {
  expect({ status: response.status, body: await response.json() }).toEqual({
    status: sample.status,
    body: sample.body,
  });
  for (const [name, value] of Object.entries(sample.headers ?? {})) {
    expect(response.headers.get(name)).toBe(value);
  }
}
