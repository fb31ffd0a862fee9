import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from './time';

export const RESOURCE_LIST_INTERVAL_MS = 5 * MINUTE_MS;
export const ENVIRONMENT_LIST_INTERVAL_MS = 6 * HOUR_MS;

export const MAX_CONCURRENT_REQUESTS = 4;
export const MIN_HISTORY_CHECKS_PER_MINUTE = 30;
export const MAX_HISTORY_CHECKS_PER_MINUTE = 80;
/** With more hosts than this allows, each is read once a minute, which is Coolify's refresh rate. */
export const MIN_HOST_CHECKS_PER_MINUTE = 6;
export const MAX_PROJECT_READS_PER_MINUTE = 20;
/** Coolify's rate limit is per user, so this many requests are left to their other clients. */
export const RESERVED_REQUEST_COUNT = 40;

/** History rows carry whole logs, so pages stay small. */
export const HISTORY_PAGE_SIZE = 5;
/** Reading a log of this many characters or more delays the next read of a large log. */
export const LARGE_LOG_LENGTH = 256 * 1024;
export const LARGE_LOG_CHARACTERS_PER_MINUTE = 5_000_000;

/** Coolify reports a false `unhealthy` until its next status refresh after a deployment. */
export const CONDITION_HOLD_MS = 90 * SECOND_MS;
/** A stop or start within this time of the user's own action is not reported. */
export const USER_ACTION_WINDOW_MS = 10 * MINUTE_MS;
export const STALLED_DEPLOYMENT_AGE_MS = 2 * HOUR_MS;
/** Coolify stores `failed` before it writes the failure text. */
export const LOG_COMPLETION_DELAY_MS = 10 * SECOND_MS;
/** How long a failure from before the server was added, or one since fixed, gets a card. */
export const RECENT_FAILURE_AGE_MS = DAY_MS;

/** Leaves time to store and notify within the 25 s that a background run may take. */
export const BACKGROUND_POLL_TIMEOUT_MS = 21 * SECOND_MS;
