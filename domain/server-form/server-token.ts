import { cleanPastedText } from './pasted-text';

/** Leaves room for a whole curl command. */
const MAX_INPUT_LENGTH = 2048;

/** The separator as a URL or a shell escapes it. */
const ESCAPED_SEPARATOR = /%7C|\\\|/gi;
/** `<id>|<48 letters and digits>`, with whitespace wherever a line was wrapped. */
const COOLIFY_TOKEN = /\b\d{1,12}\|(?:\s*[a-z\d]){48}\b/gi;
const BEARER_PREFIX = /^(authorization:\s*)?bearer(\s+|$)/i;
/** Whether a token of another length is valid is left to the server. */
const BARE_TOKEN = /^(\d+\|)?[\w-]+$/;

export type TokenErrorCode = 'tokenRequired' | 'tokenTooLong' | 'invalidToken';

type TokenResult = { token: string } | { errorCode: TokenErrorCode };

function findDistinctTokens(text: string): string[] {
  const matches = text.match(COOLIFY_TOKEN) ?? [];
  return [...new Set(matches.map((match) => match.replace(/\s/g, '')))];
}

/** Finds the one API token in `input`, which can be a header, a curl command or a message. */
export function parseServerToken(input: string): TokenResult {
  if (input.length > MAX_INPUT_LENGTH) return { errorCode: 'tokenTooLong' };
  const text = cleanPastedText(input).replace(ESCAPED_SEPARATOR, '|');
  const tokens = findDistinctTokens(text);
  if (tokens.length > 1) return { errorCode: 'invalidToken' };
  const token = tokens[0] ?? cleanPastedText(text.replace(BEARER_PREFIX, ''));
  if (token === '') return { errorCode: 'tokenRequired' };
  return BARE_TOKEN.test(token) ? { token } : { errorCode: 'invalidToken' };
}
