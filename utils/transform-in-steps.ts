import type { SlicedTask } from './run-in-slices';

/** The slowest transform takes about 1.5 ms for this many characters on Hermes. */
const PART_LENGTH = 16_384;

/**
 * Applies `transform` to consecutive parts of `text`, and joins the results. `findPartEnd` moves
 * the end of a part from `proposedEnd` to an index after `start` where a split changes nothing.
 */
export function* transformInSteps(
  text: string,
  transform: (part: string) => string,
  findPartEnd: (start: number, proposedEnd: number) => number,
): SlicedTask<string> {
  const parts: string[] = [];
  for (let start = 0; start < text.length;) {
    const proposedEnd = start + PART_LENGTH;
    const end = proposedEnd < text.length ? findPartEnd(start, proposedEnd) : text.length;
    yield;
    parts.push(transform(text.slice(start, end)));
    start = end;
  }
  return parts.join('');
}
