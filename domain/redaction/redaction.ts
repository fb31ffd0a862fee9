import { REDACTED } from '@/constants/redaction';
import type { SlicedTask } from '@/utils/run-in-slices';

import { stripEscapeSequences, stripEscapeSequencesInSteps } from './escape-sequences';
import { continuesPrivateKey, type OutputList, redactPrivateKeys } from './private-keys';
import { redactUrlCredentials, redactUrlCredentialsInSteps } from './url-credentials';

export type Redactor = (text: string) => string;

interface RedactedEntry {
  index: number;
  command: string | null;
  /** Without escape sequences. */
  output: string;
  /** `output` without the secrets that lie wholly inside it. */
  text: string;
}

/** A shorter header value, such as "1" or "true", occurs all over a log and protects nothing. */
const MIN_SECRET_LENGTH = 6;
const AUTHORIZATION_SCHEME = /^(?:Basic|Bearer) +/i;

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
  const redactValues = createValueRedactor(secrets);
  return (text) => redactUrlCredentials(redactValues(text));
}

/**
 * Returns the output of entry `index` without escape sequences and secrets. Entries can be read in
 * any order: a key or a secret that crosses an entry boundary is found from the neighbours.
 */
export function readRedactedOutput(entries: OutputList, index: number, redact: Redactor): string {
  const { output: rawOutput, command } = entries.getEntry(index);
  const output = stripEscapeSequences(rawOutput);
  const text = redact(redactKeyContinuation(entries, index, output));
  return redactSplitSecrets(entries, { index, command, output, text }, redact);
}

/** Gives the result of `readRedactedOutput` for an entry that is too large for one slice. */
export function* readRedactedOutputInSteps(
  entries: OutputList,
  index: number,
  secrets: string[],
): SlicedTask<string> {
  const { output: rawOutput, command } = entries.getEntry(index);
  const output = yield* stripEscapeSequencesInSteps(rawOutput);
  const textWithoutKey = redactKeyContinuation(entries, index, output);
  yield;
  const text = yield* redactUrlCredentialsInSteps(createValueRedactor(secrets)(textWithoutKey));
  return redactSplitSecrets(entries, { index, command, output, text }, createRedactor(secrets));
}

function createValueRedactor(secrets: string[]): Redactor {
  const secretForms = [...new Set(secrets.flatMap(listSecretForms))]
    .filter((form) => form.length >= MIN_SECRET_LENGTH)
    .sort((first, second) => second.length - first.length);

  return (text) => {
    let redactedText = redactEncodedPayloads(redactPrivateKeys(text));
    for (const form of secretForms) {
      if (redactedText.includes(form)) redactedText = redactedText.split(form).join(REDACTED);
    }
    return redactedText;
  };
}

function redactKeyContinuation(entries: OutputList, index: number, output: string): string {
  return continuesPrivateKey(entries, index, output) ? redactPrivateKeys(output, true) : output;
}

/** Before 4.5.0 Coolify stores a command's output in chunks that can end in mid-line. */
function redactSplitSecrets(entries: OutputList, entry: RedactedEntry, redact: Redactor): string {
  const { index, command, output } = entry;

  function readNeighbour(neighbourIndex: number): string {
    if (neighbourIndex < 0 || neighbourIndex >= entries.length) return '';
    const neighbour = entries.getEntry(neighbourIndex);
    return neighbour.command === command ? neighbour.output : '';
  }

  let { text } = entry;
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
