import { delay } from './delay';

/** Half of a 60 Hz frame, which leaves the other half for rendering. */
const SLICE_DURATION_MS = 8;

/** A computation that yields wherever it can be paused, at least once per millisecond or so. */
export type SlicedTask<Result> = Generator<void, Result, void>;

/** Runs `task` to completion, and releases the JavaScript thread after each slice. */
export async function runInSlices<Result>(task: SlicedTask<Result>): Promise<Result> {
  let sliceStartMs = Date.now();
  let step = task.next();
  while (!step.done) {
    if (Date.now() - sliceStartMs >= SLICE_DURATION_MS) {
      await delay(0);
      sliceStartMs = Date.now();
    }
    step = task.next();
  }
  return step.value;
}
