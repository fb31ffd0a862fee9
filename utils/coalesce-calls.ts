import pLimit from 'p-limit';

/**
 * Runs `task` one call at a time. Calls made while a run is waiting share that run, so `task` must
 * read the current state when it starts.
 */
export function coalesceCalls(task: () => Promise<void>): () => Promise<void> {
  const enqueue = pLimit(1);
  let lastRun = Promise.resolve();
  return () => {
    if (enqueue.pendingCount === 0) lastRun = enqueue(task);
    return lastRun;
  };
}
