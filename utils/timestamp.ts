export function toTimestamp(epochMs: number): string {
  return new Date(epochMs).toISOString();
}

/** Milliseconds from `timestamp` to `nowMs`. Infinite when it never happened. */
export function getAgeMs(timestamp: string | null, nowMs: number): number {
  return timestamp === null ? Infinity : nowMs - Date.parse(timestamp);
}
