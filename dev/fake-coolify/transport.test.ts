import { HOUR_MS, SECOND_MS } from '@/constants/time';
import { callFake, postToFake } from '@/test/support/call-fake';

import { createFakeCoolify, type FakeCoolify } from './fake-coolify';
import type { Fault } from './faults';

let fake: FakeCoolify;

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-01-10T09:00:00Z') });
  fake = createFakeCoolify();
});
afterEach(() => jest.useRealTimers());

it('records a request with its response', async () => {
  await postToFake(fake, '/deploy?force=true', { uuid: 'unknown' });

  expect(fake.requests).toEqual([
    {
      method: 'POST',
      url: `${fake.baseUrl}/api/v1/deploy?force=true`,
      path: '/deploy',
      query: { force: 'true' },
      headers: { authorization: `Bearer ${fake.token}` },
      body: { uuid: 'unknown' },
      status: 404,
      responseBytes: '{"message":"No resources found."}'.length,
      timeMs: Date.now(),
    },
  ]);
});

it('sends the server clock in the Date header', async () => {
  fake.configure({ clockOffsetMs: HOUR_MS });

  const response = await callFake(fake, '/version');

  expect(response.headers.get('date')).toBe('Sun, 10 Jan 2027 10:00:00 GMT');
});

it('fails a request for another origin', async () => {
  await expect(fake.fetch('https://other.example/api/v1/health')).rejects.toThrow(TypeError);
});

it('sends nothing when the signal is already aborted', async () => {
  const response = callFake(fake, '/version', { signal: AbortSignal.abort() });

  await expect(response).rejects.toMatchObject({ name: 'AbortError' });
  expect(fake.requests).toEqual([]);
});

it.each<[Fault, number, string]>([
  [{ type: 'rateLimited' }, 429, 'Too Many Attempts.'],
  [{ type: 'badGateway' }, 502, 'Bad Gateway'],
  [{ type: 'htmlPage' }, 200, '<!DOCTYPE html>'],
  [{ type: 'redirect', location: 'http://other.example' }, 302, 'Redirecting'],
  [{ type: 'response', status: 500, body: { message: 'Server Error' } }, 500, 'Server Error'],
])('answers the fault %j with status %i', async (fault, expectedStatus, expectedText) => {
  fake.setFault(() => fault);

  const response = await callFake(fake, '/version');

  expect(response.status).toBe(expectedStatus);
  expect(await response.text()).toContain(expectedText);
});

it('sends half of a truncated body', async () => {
  fake.failNextRequest({ type: 'truncatedBody' });

  expect(await (await callFake(fake, '/version')).text()).toBe('4.7');
});

it.each([
  ['timeout', 0],
  ['lostResponse', 1],
] as const)('holds a %s until the abort, with %i deployments made', async (type, expectedCount) => {
  const { uuid } = fake.addApp({ name: 'storefront' });
  const controller = new AbortController();
  fake.failNextRequest({ type });
  const response = callFake(fake, `/deploy?uuid=${uuid}`, {
    method: 'POST',
    signal: controller.signal,
  });
  await jest.advanceTimersByTimeAsync(HOUR_MS);

  controller.abort();

  await expect(response).rejects.toMatchObject({ name: 'AbortError' });
  expect(fake.listDeployments(uuid)).toHaveLength(expectedCount);
});

it('delays a response', async () => {
  const handleResponse = jest.fn();
  fake.failNextRequest({ type: 'delay', durationMs: SECOND_MS });
  void callFake(fake, '/version').then(handleResponse);

  await jest.advanceTimersByTimeAsync(SECOND_MS - 1);
  expect(handleResponse).not.toHaveBeenCalled();

  await jest.advanceTimersByTimeAsync(1);
  expect(handleResponse).toHaveBeenCalled();
});

it('applies a one-time fault to the first matching request only', async () => {
  fake.failNextRequest({ type: 'badGateway' }, '/projects');

  for (const path of ['/version', '/projects', '/projects']) await callFake(fake, path);

  expect(fake.requests.map(({ status }) => status)).toEqual([200, 502, 200]);
});
