import type { SlicedTask } from '@/utils/run-in-slices';

/** Coolify sends the last lines of a container's output. They are collected here across reads. */
interface RuntimeOutput {
  /** The lines that each read added, joined by line breaks. */
  chunks: string[];
  lineCount: number;
  /** The lines of the latest read, trimmed, since Coolify trims the first and the last one. */
  windowLines: string[];
}

export const EMPTY_RUNTIME_OUTPUT: RuntimeOutput = { chunks: [], lineCount: 0, windowLines: [] };

/** Bounds the memory of a log that stays open. */
const MAX_COLLECTED_LINE_COUNT = 50_000;

/**
 * Appends the lines of `windowText` that follow its overlap with the previous read. Without an
 * overlap the order of the two is unknown, so the output starts again with `windowText`.
 */
export function* mergeRuntimeWindow(
  previous: RuntimeOutput,
  windowText: string,
): SlicedTask<RuntimeOutput> {
  const lines = windowText.trim() === '' ? [] : windowText.trimEnd().split('\n');
  const windowLines = lines.map((line) => line.trim());
  const overlapCount = yield* countOverlap(previous.windowLines, windowLines);
  if (overlapCount === lines.length) return previous;

  const isContinued = overlapCount > 0 && previous.lineCount < MAX_COLLECTED_LINE_COUNT;
  const base = isContinued ? previous : EMPTY_RUNTIME_OUTPUT;
  const newLines = isContinued ? lines.slice(overlapCount) : lines;
  return {
    chunks: [...base.chunks, newLines.join('\n')],
    lineCount: base.lineCount + newLines.length,
    windowLines,
  };
}

/** The length of the longest end of `previousLines` with which `lines` starts. */
function* countOverlap(previousLines: string[], lines: string[]): SlicedTask<number> {
  for (let count = Math.min(previousLines.length, lines.length); count > 0; count -= 1) {
    const offset = previousLines.length - count;
    if (lines.every((line, index) => index >= count || line === previousLines[offset + index])) {
      return count;
    }
    yield;
  }
  return 0;
}
