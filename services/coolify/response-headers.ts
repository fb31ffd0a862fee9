import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@/constants/time';

import type { ReceivedResponse } from './send-request';

export const RATE_LIMIT_WINDOW_MS = MINUTE_MS;
/** Coolify's longest lockout is 15 minutes. A proxy's larger value must not end the monitoring. */
const MAX_RETRY_DELAY_MS = HOUR_MS;
/** `Date` has whole seconds and is as old as the response's latency. */
const CLOCK_TOLERANCE_MS = 2 * SECOND_MS;

function readIntegerHeader({ headers }: ReceivedResponse, name: string): number | null {
  const value = headers.get(name) ?? '';
  return /^\d+$/.test(value) ? Number(value) : null;
}

export function readClockOffsetMs({ headers, receivedAtMs }: ReceivedResponse): number {
  const offsetMs = Date.parse(headers.get('date') ?? '') - receivedAtMs;
  return Math.abs(offsetMs) > CLOCK_TOLERANCE_MS ? offsetMs : 0;
}

export function readRemainingRequestCount(response: ReceivedResponse): number | null {
  return readIntegerHeader(response, 'x-ratelimit-remaining');
}

/** Waits for one window when `Retry-After` is unreadable, as it is in a browser. */
export function readRetryAtMs(response: ReceivedResponse): number {
  const delaySeconds = readIntegerHeader(response, 'retry-after');
  const delayMs = delaySeconds === null ? RATE_LIMIT_WINDOW_MS : delaySeconds * SECOND_MS;
  return response.receivedAtMs + Math.min(delayMs, MAX_RETRY_DELAY_MS);
}
