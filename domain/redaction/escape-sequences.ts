import type { SlicedTask } from '@/utils/run-in-slices';
import { transformInSteps } from '@/utils/transform-in-steps';

const ESCAPE = '\x1b';

// The grammar is ECMA-48's. No part matches "\n", so line indexes stay valid after stripping.
const CONTROL_SEQUENCE = String.raw`(?:\x1b\[|\x9b)[0-?]*[ -/]*[@-~]`;
const CONTROL_STRING = String.raw`(?:\x1b[\]PX^_]|\x9d)[^\x07\x1b\x9c\x9d\n]*(?:\x07|\x1b\\|\x9c)`;
const SHORT_ESCAPE_SEQUENCE = String.raw`\x1b[ -/]*[0-~]`;
const CONTROL_CHARACTERS = String.raw`\x00-\x08\x0b-\x1f\x7f-\x9f`;

const ESCAPE_SEQUENCE = new RegExp(
  `${CONTROL_SEQUENCE}|${CONTROL_STRING}|${SHORT_ESCAPE_SEQUENCE}|[${CONTROL_CHARACTERS}]`,
  'g',
);
// Hermes runs one anchored loop several times faster than it searches for a match.
const PLAIN_TEXT = new RegExp(`^[^${CONTROL_CHARACTERS}]*$`);

/** Removes terminal escape sequences and all control characters except "\n" and "\t". */
export function stripEscapeSequences(text: string): string {
  return PLAIN_TEXT.test(text) ? text : text.replace(ESCAPE_SEQUENCE, '');
}

/** `stripEscapeSequences` for a text of any length. Each part ends before a sequence starts. */
export function stripEscapeSequencesInSteps(text: string): SlicedTask<string> {
  return transformInSteps(text, stripEscapeSequences, (start, proposedEnd) => {
    const part = text.slice(start, proposedEnd + 1);
    let escapeIndex = part.lastIndexOf(ESCAPE);
    // "ESC \" ends a control string, which starts at the preceding ESC.
    if (text[start + escapeIndex + 1] === '\\')
      escapeIndex = part.lastIndexOf(ESCAPE, escapeIndex - 1);
    return escapeIndex > 0 ? start + escapeIndex : proposedEnd;
  });
}
