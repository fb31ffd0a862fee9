import type { LikelyCause, LogEntryList } from '@/types/log';
import type { SlicedTask } from '@/utils/run-in-slices';

import { stripEscapeSequences } from '../redaction/escape-sequences';

/** A candidate for the likely cause. `text` keeps its indentation and escape sequences. */
export type LogLine = LikelyCause;

/** The number of entries or lines that a task reads between two yields. */
export const ITEMS_PER_STEP = 100;

/** A diagnostic is recognised by its start, and this limit bounds every pattern's work. */
const MAX_ANALYSED_LENGTH = 600;

/** Splits the entries from `startIndex` up to, but not including, `endIndex` into lines. */
export function* readLines(
  entries: LogEntryList,
  startIndex: number,
  endIndex: number,
): SlicedTask<LogLine[]> {
  const lines: LogLine[] = [];
  for (let entryIndex = startIndex; entryIndex < endIndex; entryIndex += 1) {
    const { output } = entries.getEntry(entryIndex);
    // `split` cannot pause, and a failure block repeats the whole build output in one entry.
    for (let lineIndex = 0, lineStart = 0; lineStart <= output.length; lineIndex += 1) {
      const newlineIndex = output.indexOf('\n', lineStart);
      const lineEnd = newlineIndex === -1 ? output.length : newlineIndex;
      lines.push({ entryIndex, lineIndex, text: output.slice(lineStart, lineEnd) });
      lineStart = lineEnd + 1;
      if (lines.length % ITEMS_PER_STEP === 0) yield;
    }
  }
  return lines;
}

/** `Array.prototype.findLastIndex` for the indexes below `endIndex`, as a task. */
export function* findLastIndex(
  endIndex: number,
  isMatch: (index: number) => boolean,
): SlicedTask<number> {
  for (let index = endIndex - 1; index >= 0; index -= 1) {
    if (isMatch(index)) return index;
    if (index % ITEMS_PER_STEP === 0) yield;
  }
  return -1;
}

export function getAnalysedText(line: LogLine): string {
  return stripEscapeSequences(line.text.slice(0, MAX_ANALYSED_LENGTH)).trimEnd();
}

export function removePrefix(line: LogLine, prefix: RegExp): LogLine {
  return { ...line, text: line.text.replace(prefix, '') };
}
