import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import pLimit from 'p-limit';

import type { BackgroundScheduler } from '@/types/adapters/launcher';

const TASK_NAME = 'background-refresh';
const MINIMUM_INTERVAL_MINUTES = 15;

/** Call at the entry's module scope: a task that fires before it is defined is unregistered. */
export function defineBackgroundTask(run: () => Promise<void>): void {
  defineTask(TASK_NAME, async () => {
    try {
      await run();
      return BackgroundTaskResult.Success;
    } catch (error) {
      console.warn(`Task ${TASK_NAME} failed.`, error);
      return BackgroundTaskResult.Failed;
    }
  });
}

export function createBackgroundScheduler(): BackgroundScheduler {
  // Both calls read the registration before they change it, so overlapping calls could reorder.
  const runExclusively = pLimit(1);

  return {
    setEnabled: (isEnabled) =>
      runExclusively(() =>
        isEnabled
          ? registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES })
          : unregisterTaskAsync(TASK_NAME),
      ),
  };
}
