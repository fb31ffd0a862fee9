export const MAX_SERVER_NAME_LENGTH = 40;
export const MAX_SEARCH_LENGTH = 200;

/** The longest stored commit message or likely cause, in characters. */
export const MAX_SUMMARY_LENGTH = 240;

export const MAX_RESPONSE_MEGABYTES = 64;
export const MAX_RESPONSE_BYTES = MAX_RESPONSE_MEGABYTES * 1024 * 1024;

/** How many of an app's deployments its detail screen lists. */
export const MAX_HISTORY_LENGTH = 20;

export const MAX_LOG_MATCH_COUNT = 100_000;
/** The most characters of one log line that are drawn. Search, copy and export cover all of it. */
export const MAX_LOG_ROW_LENGTH = 2_000;
