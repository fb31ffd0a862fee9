import { REDACTED } from '@/constants/redaction';
import type { SlicedTask } from '@/utils/run-in-slices';
import { transformInSteps } from '@/utils/transform-in-steps';

const SCHEME_SEPARATOR = '://';
const URL_AFTER_SCHEME = /^[^\s"]+/;
// The second form is a password with an unescaped "/", "?" or "#". Digits there are a port.
const USER_INFO = /^(?!git@)(?:[^/?#]+|[^/:@]*:(?!\d+[/?#])[^@]+)@(?!sha256:)/;
const SECRET_PARAMETER =
  /([?&][\w-]{0,32}(?:token|password|secret|key|signature|credential)=)[^&#']+/gi;

export function redactUrlCredentials(text: string): string {
  if (!text.includes(SCHEME_SEPARATOR) || !(text.includes('@') || text.includes('='))) return text;
  return text
    .split(SCHEME_SEPARATOR)
    .map((part, index) => (index === 0 ? part : part.replace(URL_AFTER_SCHEME, redactUrl)))
    .join(SCHEME_SEPARATOR);
}

/** `redactUrlCredentials` for a text of any length. */
export function redactUrlCredentialsInSteps(text: string): SlicedTask<string> {
  return transformInSteps(text, redactUrlCredentials, (_, proposedEnd) => {
    const separatorIndex = text.indexOf(SCHEME_SEPARATOR, proposedEnd);
    return separatorIndex === -1 ? text.length : separatorIndex;
  });
}

function redactUrl(urlAfterScheme: string): string {
  const url = urlAfterScheme.includes('@')
    ? urlAfterScheme.replace(USER_INFO, `${REDACTED}@`)
    : urlAfterScheme;
  return url.includes('=') ? url.replace(SECRET_PARAMETER, `$1${REDACTED}`) : url;
}
