import { REDACTED } from '@/constants/redaction';
import type { LogEntry } from '@/types/log';

import { stripEscapeSequences } from './escape-sequences';

/** The part of a `LogEntryList` that redaction reads. */
export interface OutputList {
  length: number;
  getEntry(index: number): Pick<LogEntry, 'output' | 'command'>;
}

const HEADER_START = '-----BEGIN';
const FOOTER_START = '-----END';
// Spaces are optional because Coolify trims entries, also one that ends inside a header.
const HEADER = /-----BEGIN[A-Z0-9 ]{0,24}PRIVATE ?KEY/;
const FOOTER = /-----END[A-Z0-9 ]{0,32}-{0,5}/;
const MAX_HEADER_LENGTH = 64;

/** A shorter run of base64 characters can be an ordinary word or path. */
const MIN_BASE64_RUN_LENGTH = 24;
const BASE64_RUN = new RegExp(String.raw`[A-Za-z0-9+/=\\]{${MIN_BASE64_RUN_LENGTH},}`, 'g');
const BASE64_TOKEN = /^["']?[A-Za-z0-9+/=\\]+["',]*$/;
const CAPITAL_LETTER = /[A-Z]/;
const WORD = /[a-z]{2}/i;

/** Parallel build steps write between a key's lines. A longer gap ends a key that has no footer. */
const MAX_GAP_LENGTH = 8;
/** An 8192-bit RSA key has about 100 lines and 6,500 characters. */
const MAX_KEY_ENTRY_COUNT = 128;
const MAX_KEY_LENGTH = 16_384;

/**
 * Redacts PEM and OpenSSH private keys line by line, so that the line count does not change.
 * `startsInsideKey` says that the key's header precedes `text`.
 */
export function redactPrivateKeys(text: string, startsInsideKey = false): string {
  if (!startsInsideKey && !text.includes(HEADER_START)) return text;

  let remainingGapLength = startsInsideKey ? MAX_GAP_LENGTH : 0;
  const redactedLines = text.split('\n').map((line) => {
    const [firstPart = '', ...keyParts] = line.split(HEADER);
    let redactedLine = firstPart;
    if (remainingGapLength > 0) {
      redactedLine = redactBodyLine(firstPart);
      remainingGapLength = redactedLine === firstPart ? remainingGapLength - 1 : MAX_GAP_LENGTH;
      if (firstPart.includes(FOOTER_START)) remainingGapLength = 0;
    }
    for (const keyPart of keyParts) {
      const textAfterFooter = getTextAfterFooter(keyPart);
      redactedLine += REDACTED + (textAfterFooter ?? '');
      remainingGapLength = textAfterFooter === null ? MAX_GAP_LENGTH : 0;
    }
    return redactedLine;
  });
  return redactedLines.join('\n');
}

/** Whether `output`, the stripped output of entry `index`, continues a key of an earlier entry. */
export function continuesPrivateKey(entries: OutputList, index: number, output: string): boolean {
  if (index === 0 || !canHoldKeyBody(output)) return false;

  const precedingText = readPrecedingKeyText(entries, index);
  const text = precedingText + output.slice(0, MAX_HEADER_LENGTH);
  const headerIndex = text.lastIndexOf(HEADER_START, precedingText.length);
  if (headerIndex === -1 || headerIndex === precedingText.length) return false;
  return (
    text.slice(headerIndex, headerIndex + MAX_HEADER_LENGTH).search(HEADER) === 0 &&
    !precedingText.includes(FOOTER_START, headerIndex)
  );
}

/** Joins the entries before `index` that can belong to the same key. */
function readPrecedingKeyText(entries: OutputList, index: number): string {
  const firstIndex = Math.max(0, index - MAX_KEY_ENTRY_COUNT);
  let text = '';
  let gapLength = 0;
  for (let entryIndex = index - 1; entryIndex >= firstIndex; entryIndex -= 1) {
    const output = stripEscapeSequences(entries.getEntry(entryIndex).output.slice(-MAX_KEY_LENGTH));
    text = output + text;
    // Paths and numbers can pass for body lines, but random base64 has capital letters.
    gapLength = canHoldKeyBody(output) && CAPITAL_LETTER.test(output) ? 0 : gapLength + 1;
    if (gapLength > MAX_GAP_LENGTH || text.length >= MAX_KEY_LENGTH) break;
  }
  return text;
}

function canHoldKeyBody(output: string): boolean {
  const firstLineEnd = output.indexOf('\n');
  if (isBodyLine(output.slice(output.lastIndexOf('\n') + 1))) return true;
  if (firstLineEnd !== -1 && isBodyLine(output.slice(0, firstLineEnd))) return true;
  return output.includes(FOOTER_START);
}

/** A body line is base64 after an optional prefix, such as BuildKit's "#9 0.41 " or "web-1 | ". */
function isBodyLine(line: string): boolean {
  const trimmedLine = line.trimEnd();
  const tokenIndex = trimmedLine.lastIndexOf(' ') + 1;
  const token = trimmedLine.slice(tokenIndex);
  if (!BASE64_TOKEN.test(token.slice(0, MAX_KEY_LENGTH))) return false;
  const prefix = trimmedLine.slice(0, tokenIndex);
  return token.length >= MIN_BASE64_RUN_LENGTH || prefix.endsWith('| ') || !WORD.test(prefix);
}

function redactBodyLine(line: string): string {
  const footerIndex = line.indexOf(FOOTER_START);
  if (footerIndex === -1 && !isBodyLine(line)) return line.replace(BASE64_RUN, REDACTED);

  const body = footerIndex === -1 ? line.trimEnd() : line.slice(0, footerIndex);
  const prefix = body.slice(0, body.lastIndexOf(' ') + 1);
  return prefix.replace(BASE64_RUN, REDACTED) + REDACTED + (getTextAfterFooter(line) ?? '');
}

function getTextAfterFooter(text: string): string | null {
  const footer = FOOTER.exec(text);
  return footer && text.slice(footer.index + footer[0].length);
}
