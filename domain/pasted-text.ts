/** Soft hyphen, zero-width and direction marks, word joiners and the byte order mark. */
const INVISIBLE_CHARACTERS = /[\u00AD\u200B-\u200F\u202A-\u202E\u2060-\u2069\uFEFF]/g;
const WRAPPED_TEXT = /^["'`<“„‘‚«»]([^]*)["'`>”“’‘«»]$/;
const LINE_BREAK = /[\r\n\u2028\u2029]/;

/** Removes what copying adds to a value: invisible characters, outer whitespace and quotes. */
export function cleanPastedText(text: string): string {
  return text.replace(INVISIBLE_CHARACTERS, '').trim().replace(WRAPPED_TEXT, '$1').trim();
}

/** Rejoins a value without spaces that a terminal or a mail client has wrapped. */
export function joinWrappedLines(text: string): string {
  return text
    .split(LINE_BREAK)
    .map((line) => line.trim())
    .join('');
}
