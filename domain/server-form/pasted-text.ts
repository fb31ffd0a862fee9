/** Soft hyphen, zero-width and direction marks, word joiners and the byte order mark. */
const INVISIBLE_CHARACTERS = /[\u00AD\u200B-\u200F\u202A-\u202E\u2060-\u2069\uFEFF]/g;
/** The hyphens and the en dash that a word processor puts in place of `-`. */
const TYPOGRAPHIC_HYPHENS = /[\u2010-\u2013]/g;
const WRAPPED_TEXT = /^["'`<“„‘‚«»]([^]*)["'`>”“’‘«»]$/;

/**
 * Undoes what copying does to an ASCII value: invisible characters, full-width forms,
 * typographic hyphens, outer whitespace and quotes.
 */
export function cleanPastedText(text: string): string {
  return text
    .replace(INVISIBLE_CHARACTERS, '')
    .normalize('NFKC')
    .replace(TYPOGRAPHIC_HYPHENS, '-')
    .trim()
    .replace(WRAPPED_TEXT, '$1')
    .trim();
}
