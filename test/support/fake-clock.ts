/** Noon, far from Coolify's midnight cleanup. */
export const TEST_START_TIME = new Date('2027-01-11T12:00:00Z');

/** Gives each test of the file fake timers that start at `TEST_START_TIME`. */
export function installFakeClock() {
  beforeEach(() => {
    jest.useFakeTimers({ now: TEST_START_TIME, doNotFake: ['nextTick', 'queueMicrotask'] });
  });
  afterEach(() => {
    jest.clearAllTimers();
    jest.useRealTimers();
  });
}
