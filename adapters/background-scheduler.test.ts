import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { setImmediate } from 'node:timers/promises';

import { createBackgroundScheduler, defineBackgroundTask } from './background-scheduler';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(),
  unregisterTaskAsync: jest.fn(),
}));

beforeEach(() => jest.resetAllMocks());

function executeTask(run: () => Promise<void>): Promise<unknown> | undefined {
  defineBackgroundTask(run);
  const [taskName = '', executor] = jest.mocked(defineTask).mock.lastCall ?? [];
  return executor?.({ data: null, error: null, executionInfo: { eventId: '1', taskName } });
}

describe('defineBackgroundTask', () => {
  it('reports success when the run resolves', async () => {
    expect(await executeTask(async () => undefined)).toBe(BackgroundTaskResult.Success);
  });

  it('reports failure when the run rejects', async () => {
    jest.spyOn(console, 'warn').mockImplementation();

    const result = await executeTask(() => Promise.reject(new Error('Storage is unavailable')));

    expect(result).toBe(BackgroundTaskResult.Failed);
  });
});

describe('setEnabled', () => {
  it('registers the defined task with a minimum interval of 15 minutes', async () => {
    defineBackgroundTask(jest.fn());

    await createBackgroundScheduler().setEnabled(true);

    const taskName = jest.mocked(defineTask).mock.lastCall?.[0];
    expect(registerTaskAsync).toHaveBeenCalledWith(taskName, { minimumInterval: 15 });
  });

  it('applies overlapping calls in order', async () => {
    let isRegistered = false;
    jest.mocked(registerTaskAsync).mockImplementation(async () => {
      await setImmediate();
      isRegistered = true;
    });
    jest.mocked(unregisterTaskAsync).mockImplementation(async () => {
      isRegistered = false;
    });
    const scheduler = createBackgroundScheduler();

    await Promise.all([scheduler.setEnabled(true), scheduler.setEnabled(false)]);

    expect(isRegistered).toBe(false);
  });
});
