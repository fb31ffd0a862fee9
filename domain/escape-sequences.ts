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
