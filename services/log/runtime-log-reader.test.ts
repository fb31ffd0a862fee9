import { installFakeClock } from '@/test/support/fake-clock';
import { createLogFake, openLogSession } from '@/test/support/log-session';

installFakeClock();

async function openRuntimeLog(text: string) {
  const fake = createLogFake();
  fake.setRuntimeLog('api', text);
  return { fake, ...(await openLogSession(fake)) };
}

it('keeps the lines that have left the window', async () => {
  const lines = Array.from({ length: 1500 }, (_, index) => `request ${index}`);
  const { fake, getTexts } = await openRuntimeLog(lines.slice(0, 1000).join('\n'));
  fake.setRuntimeLog('api', lines.join('\n'));
  await jest.advanceTimersByTimeAsync(5000);
  expect(getTexts()).toEqual(lines);
});

it("replaces the lines with a new container's, also when they end alike", async () => {
  const { fake, getTexts } = await openRuntimeLog('ready');
  fake.setRuntimeLog('api', 'version 2\nready');
  await jest.advanceTimersByTimeAsync(5000);
  expect(getTexts()).toEqual(['version 2', 'ready']);
});

it('continues when an exited container starts again', async () => {
  const { fake, session, getTexts } = await openRuntimeLog('crash');
  fake.setStatus('api', 'exited');
  await jest.advanceTimersByTimeAsync(5000);
  fake.setStatus('api', 'running:healthy');
  fake.setRuntimeLog('api', 'crash\nready');
  await jest.advanceTimersByTimeAsync(15_000);
  expect([getTexts(), session.getState().unavailableReason]).toEqual([['crash', 'ready'], null]);
});

it('does not repeat a request that the token may not make', async () => {
  const fake = createLogFake({ abilities: ['read'] });
  const { session, getReadTimes } = await openLogSession(fake);
  await jest.advanceTimersByTimeAsync(60_000);
  expect([getReadTimes(), session.getState().unavailableReason]).toEqual([[0], 'noPermission']);
});

it('redacts credentials', async () => {
  const { getTexts } = await openRuntimeLog('connecting to redis://:hunter2@cache');
  expect(getTexts()).toEqual(['connecting to redis://<REDACTED>@cache']);
});
