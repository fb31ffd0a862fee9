import { MAX_RESPONSE_BYTES } from '@/constants/limits';
import { LARGE_LOG_CHARACTERS_PER_MINUTE, LARGE_LOG_LENGTH } from '@/constants/polling';
import { MINUTE_MS } from '@/constants/time';
import type { ServerErrorKind } from '@/types/server-error';

const MAX_WAIT_MS = 15 * MINUTE_MS;

/** The size of a failed response is unknown. A timeout is charged with one minute's budget. */
const ASSUMED_CHARACTER_COUNTS: Partial<Record<ServerErrorKind, number>> = {
  tooLarge: MAX_RESPONSE_BYTES,
  timeout: LARGE_LOG_CHARACTERS_PER_MINUTE,
};

/** Every response about a deployment carries its whole log. This spaces out the large ones. */
export interface LogThrottle {
  /** `key` is a deployment uuid, or any other name for a response that holds logs. */
  recordRead(key: string, characterCount: number): void;
  recordFailure(key: string, kind: ServerErrorKind): void;
  /** True when the last read of `key` was large and the data budget has not recovered. */
  mustWait(key: string): boolean;
}

export function createLogThrottle(): LogThrottle {
  const largeKeys = new Set<string>();
  let nextReadAtMs = 0;

  /** A wait above the maximum means that the device clock was set back. */
  function getRemainingWaitMs(): number {
    const waitMs = nextReadAtMs - Date.now();
    return waitMs > MAX_WAIT_MS ? 0 : Math.max(0, waitMs);
  }

  function recordRead(key: string, characterCount: number): void {
    if (characterCount < LARGE_LOG_LENGTH) {
      largeKeys.delete(key);
      return;
    }
    largeKeys.add(key);
    const waitMs = (characterCount / LARGE_LOG_CHARACTERS_PER_MINUTE) * MINUTE_MS;
    nextReadAtMs = Date.now() + Math.min(getRemainingWaitMs() + waitMs, MAX_WAIT_MS);
  }

  return {
    recordRead,
    recordFailure(key, kind) {
      const characterCount = ASSUMED_CHARACTER_COUNTS[kind];
      if (characterCount !== undefined) recordRead(key, characterCount);
    },
    mustWait: (key) => largeKeys.has(key) && getRemainingWaitMs() > 0,
  };
}
