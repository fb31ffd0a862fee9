import { createFakeCoolify } from './fake-coolify';

// The React Native presets replace several globals that the fake's transport uses.

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('delivers a body without a timer under the React Native preset', async () => {
  const fake = createFakeCoolify();

  const response = await fake.fetch(`${fake.baseUrl}/api/v1/health?probe=1`);

  expect(await response.text()).toBe('OK');
});

it('fails a stalled body on abort under the React Native preset', async () => {
  const fake = createFakeCoolify();
  const controller = new AbortController();
  fake.failNextRequest({ type: 'stalledBody' });
  const response = await fake.fetch(`${fake.baseUrl}/api/health`, { signal: controller.signal });

  controller.abort();

  await expect(response.text()).rejects.toMatchObject({ name: 'AbortError' });
});
