import { REDACTED } from '@/constants/redaction';
import type { LogEntryList } from '@/types/log';

import { stripEscapeSequences } from './escape-sequences';
import { continuesPrivateKey, redactPrivateKeys } from './private-keys';

type Redactor = (text: string) => string;

/** A shorter header value, such as "1" or "true", occurs all over a log and protects nothing. */
const MIN_SECRET_LENGTH = 6;
const AUTHORIZATION_SCHEME = /^(?:Basic|Bearer) +/i;

const SCHEME_SEPARATOR = '://';
const URL_AFTER_SCHEME = /^[^\s"]+/;
// The second form is a password with an unescaped "/", "?" or "#". Digits there are a port.
const USER_INFO = /^(?!git@)(?:[^/?#]+|[^/:@]*:(?!\d+[/?#])[^@]+)@(?!sha256:)/;
const SECRET_PARAMETER =
  /([?&][\w-]{0,32}(?:token|password|secret|key|signature|credential)=)[^&#']+/gi;

/** "-----BEGIN" in base64. */
const ENCODED_KEY_START = 'LS0tLS1CRUdJTi';
const ENCODED_KEY = new RegExp(`${ENCODED_KEY_START}[A-Za-z0-9+/=]*`, 'g');
// Coolify writes deploy keys and .env files to the server with `echo '…' | base64 -d`.
const DECODE_COMMAND = '| base64 -d';
const DECODED_PAYLOAD = /(echo [\\'"]{0,16})[A-Za-z0-9+/=]+(?=[\\'"]{0,16} \| base64 -d)/g;

/** The most characters on each side of an entry boundary that are checked for a split secret. */
const MAX_FRAGMENT_LENGTH = 4096;

/**
 * Returns a function that replaces `secrets`, credentials in URLs and private keys with
 * `<REDACTED>`. It keeps the line count. Each pattern runs only after `includes` has found its
 * marker, because regular expressions are slow on Hermes.
 */
export function createRedactor(secrets: string[]): Redactor {
  const secretForms = [...new Set(secrets.flatMap(listSecretForms))]
    .filter((form) => form.length >= MIN_SECRET_LENGTH)
    .sort((first, second) => second.length - first.length);

  return (text) => {
    let redactedText = redactEncodedPayloads(redactPrivateKeys(text));
    for (const form of secretForms) {
      if (redactedText.includes(form)) redactedText = redactedText.split(form).join(REDACTED);
    }
    return redactUrlCredentials(redactedText);
  };
}

/**
 * Returns the output of entry `index` without escape sequences and secrets. Entries can be read in
 * any order: a key or a secret that crosses an entry boundary is found from the neighbours.
 */
export function readRedactedOutput(entries: LogEntryList, index: number, redact: Redactor): string {
  const { output: rawOutput, command } = entries.getEntry(index);
  const output = stripEscapeSequences(rawOutput);

  // Before 4.5.0 Coolify stores a command's output in chunks that can end in mid-line.
  function readNeighbour(neighbourIndex: number): string {
    if (neighbourIndex < 0 || neighbourIndex >= entries.length) return '';
    const neighbour = entries.getEntry(neighbourIndex);
    return neighbour.command === command ? neighbour.output : '';
  }

  let text = continuesPrivateKey(entries, index, output) ? redactPrivateKeys(output, true) : output;
  text = redact(text);
  if (canContinueLine(output) && isSecretSplit(readNeighbour(index - 1), output, redact)) {
    text = REDACTED + text.slice(getFirstToken(text).length);
  }
  if (isSecretSplit(output, readNeighbour(index + 1), redact)) {
    text = text.slice(0, text.length - getLastToken(text).length) + REDACTED;
  }
  return text;
}

/** A Coolify token is "<id>|<secret>". The secret alone authenticates too. */
function listSecretForms(secret: string): string[] {
  return secret.split('\n').flatMap((line) => {
    const value = line.trim();
    return [
      value,
      value.replace('|', '%7C'),
      value.slice(value.indexOf('|') + 1),
      value.replace(AUTHORIZATION_SCHEME, ''),
    ];
  });
}

function redactEncodedPayloads(text: string): string {
  const textWithoutKeys = text.includes(ENCODED_KEY_START)
    ? text.replace(ENCODED_KEY, REDACTED)
    : text;
  return textWithoutKeys.includes(DECODE_COMMAND)
    ? textWithoutKeys.replace(DECODED_PAYLOAD, `$1${REDACTED}`)
    : textWithoutKeys;
}

function redactUrlCredentials(text: string): string {
  if (!text.includes(SCHEME_SEPARATOR) || !(text.includes('@') || text.includes('='))) return text;
  return text
    .split(SCHEME_SEPARATOR)
    .map((part, index) => (index === 0 ? part : part.replace(URL_AFTER_SCHEME, redactUrl)))
    .join(SCHEME_SEPARATOR);
}

function redactUrl(urlAfterScheme: string): string {
  const url = urlAfterScheme.includes('@')
    ? urlAfterScheme.replace(USER_INFO, `${REDACTED}@`)
    : urlAfterScheme;
  return url.includes('=') ? url.replace(SECRET_PARAMETER, `$1${REDACTED}`) : url;
}

/** BuildKit starts every line with "#", so most entries need no further check. */
function canContinueLine(output: string): boolean {
  return output !== '' && !output.startsWith('#');
}

function isSecretSplit(firstOutput: string, secondOutput: string, redact: Redactor): boolean {
  if (!canContinueLine(secondOutput)) return false;
  const tail = stripEscapeSequences(getLastToken(firstOutput));
  const head = stripEscapeSequences(getFirstToken(secondOutput));
  const redactedText = redact(tail + head);
  return redactedText !== tail + head && redactedText !== redact(tail) + redact(head);
}

function getFirstToken(text: string): string {
  return /^\S*/.exec(text.slice(0, MAX_FRAGMENT_LENGTH))?.[0] ?? '';
}

function getLastToken(text: string): string {
  const fragment = text.slice(-MAX_FRAGMENT_LENGTH);
  return fragment.slice(Math.max(fragment.lastIndexOf(' '), fragment.lastIndexOf('\n')) + 1);
}
