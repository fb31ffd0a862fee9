import { createFakeCoolify } from './fake-coolify';

// The React Native presets replace several globals that the fake's transport uses.

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('streams a response without a timer under the React Native preset', async () => {
  const fake = createFakeCoolify();

  const response = await fake.fetch(`${fake.baseUrl}/api/v1/health?probe=1`);

  const chunk = await response.body?.getReader().read();
  expect(new TextDecoder().decode(chunk?.value)).toBe('OK');
});

it('fails a stalled body on abort under the React Native preset', async () => {
  const fake = createFakeCoolify();
  const controller = new AbortController();
  fake.failNextRequest({ type: 'stalledBody' });
  const response = await fake.fetch(`${fake.baseUrl}/api/health`, { signal: controller.signal });

  controller.abort();

  await expect(response.body?.getReader().read()).rejects.toMatchObject({ name: 'AbortError' });
});
