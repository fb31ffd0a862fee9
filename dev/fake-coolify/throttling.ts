import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@/constants/time';

import { addHeaders, createMessageReply, createRateLimitReply } from './replies';
import type { Reply } from './types';

const MAX_REFUSALS_PER_MINUTE = 30;
const LOCKOUT_DURATIONS_MS = [MINUTE_MS, 5 * MINUTE_MS];
const MAX_LOCKOUT_DURATION_MS = 15 * MINUTE_MS;

interface CountingWindow {
  count: number;
  endsAtMs: number;
}

type Counter = (key: string | number, nowMs: number) => CountingWindow;

/** Counts like Laravel's limiter: a window opens with the first hit and lasts `durationMs`. */
function createCounter(durationMs: number): Counter {
  const windows = new Map<string | number, CountingWindow>();
  return (key, nowMs) => {
    const previous = windows.get(key);
    const current =
      previous && nowMs < previous.endsAtMs
        ? { ...previous, count: previous.count + 1 }
        : { count: 1, endsAtMs: nowMs + durationMs };
    windows.set(key, current);
    return current;
  };
}

function toSeconds(durationMs: number): number {
  return Math.ceil(durationMs / SECOND_MS);
}

type RateLimiter = (userId: number, limit: number, nowMs: number, respond: () => Reply) => Reply;

export function createRateLimiter(): RateLimiter {
  const countRequest = createCounter(MINUTE_MS);
  return (userId, limit, nowMs, respond) => {
    if (limit === Infinity) return respond();
    const { count, endsAtMs } = countRequest(userId, nowMs);
    const headers = {
      'X-RateLimit-Limit': `${limit}`,
      'X-RateLimit-Remaining': `${Math.max(0, limit - count)}`,
    };
    if (count <= limit) return addHeaders(respond(), headers);
    return addHeaders(createRateLimitReply(toSeconds(endsAtMs - nowMs)), {
      ...headers,
      'X-RateLimit-Reset': `${toSeconds(endsAtMs)}`,
    });
  };
}

type Lockout = (token: string, nowMs: number, respond: () => Reply) => Reply;

export function createLockout(): Lockout {
  const countRefusal = createCounter(MINUTE_MS);
  const countLockout = createCounter(HOUR_MS);
  const lockedUntilMs = new Map<string, number>();
  return (token, nowMs, respond) => {
    const seconds = toSeconds((lockedUntilMs.get(token) ?? nowMs) - nowMs);
    if (seconds > 0) {
      const message = `Too many failed API requests. Retry after ${seconds} seconds.`;
      return createMessageReply(429, message, { 'Retry-After': `${seconds}` });
    }
    const reply = respond();
    const isRefusal = reply.status === 401 || reply.status === 403;
    if (isRefusal && countRefusal(token, nowMs).count >= MAX_REFUSALS_PER_MINUTE) {
      const durationMs = LOCKOUT_DURATIONS_MS[countLockout(token, nowMs).count - 1];
      lockedUntilMs.set(token, nowMs + (durationMs ?? MAX_LOCKOUT_DURATION_MS));
    }
    return reply;
  };
}
