import { LARGE_LOG_CHARACTERS_PER_MINUTE, LARGE_LOG_LENGTH } from '@/constants/polling';
import { MINUTE_MS } from '@/constants/time';

const MAX_WAIT_MS = 15 * MINUTE_MS;

/** Every response about a deployment carries its whole log. This spaces out the large ones. */
export interface LogThrottle {
  /** `key` is a deployment uuid, or any other name for a response that holds logs. */
  recordRead(key: string, characterCount: number): void;
  /** True when the last read of `key` was large and the data budget has not recovered. */
  mustWait(key: string): boolean;
}

export function createLogThrottle(): LogThrottle {
  const largeKeys = new Set<string>();
  let nextReadAtMs = 0;

  return {
    recordRead(key, characterCount) {
      if (characterCount < LARGE_LOG_LENGTH) {
        largeKeys.delete(key);
        return;
      }
      largeKeys.add(key);
      const nowMs = Date.now();
      const waitMs = (characterCount / LARGE_LOG_CHARACTERS_PER_MINUTE) * MINUTE_MS;
      nextReadAtMs = Math.min(Math.max(nextReadAtMs, nowMs) + waitMs, nowMs + MAX_WAIT_MS);
    },
    mustWait: (key) => largeKeys.has(key) && Date.now() < nextReadAtMs,
  };
}
