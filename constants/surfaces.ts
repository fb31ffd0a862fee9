import { MINUTE_MS } from './time';

/** Three background refreshes at their shortest interval. */
export const WIDGET_STALE_AGE_MS = 45 * MINUTE_MS;
/** Below the grace period of `isStale`, so a widget never goes stale while polls succeed. */
export const WIDGET_TIMESTAMP_INTERVAL_MS = 2 * MINUTE_MS;

export const MAX_LIVE_ACTIVITY_COUNT = 3;
export const ENDED_ACTIVITY_DURATION_MS = 15 * MINUTE_MS;

/** A resource's name has no limit, and ActivityKit refuses a state of over 4 KB. */
export const MAX_SURFACE_NAME_LENGTH = 80;

/** iOS accepts 1,000 phrases per app, and counts a phrase once for each suggested app. */
export const MAX_SUGGESTED_VOICE_APP_COUNT = 100;
export const VOICE_ACTION_MAX_AGE_MS = MINUTE_MS;
