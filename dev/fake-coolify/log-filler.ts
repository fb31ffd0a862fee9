export const DEFAULT_LINES_PER_ENTRY = 10;

/** Measured on the wire: a finished log without filler, and a filler line with its entry's share. */
const UNPADDED_LOG_BYTES = 13_000;
const FILLER_LINE_BYTES = 108;

function formatFillerLine(lineIndex: number): string {
  const name = `package-${lineIndex + 1}`;
  return `#9 9.120 npm http fetch GET 200 https://registry.example.com/${name}.tgz (cache miss)`;
}

/** Build output, one string per log entry. Line n contains `package-n.tgz`, counted from 1. */
export function createFiller(lineCount: number, linesPerEntry: number): string[] {
  return Array.from({ length: Math.ceil(lineCount / linesPerEntry) }, (_, entryIndex) => {
    const firstIndex = entryIndex * linesPerEntry;
    const length = Math.min(linesPerEntry, lineCount - firstIndex);
    return Array.from({ length }, (__, offset) => formatFillerLine(firstIndex + offset)).join('\n');
  });
}

const fillersBySize = new Map<number, string[]>();

/** The filler that brings a finished log to about `logBytes`. Deployments share the result. */
export function createFillerForSize(logBytes: number): string[] {
  const lineCount = Math.max(0, Math.round((logBytes - UNPADDED_LOG_BYTES) / FILLER_LINE_BYTES));
  const filler = fillersBySize.get(logBytes) ?? createFiller(lineCount, DEFAULT_LINES_PER_ENTRY);
  fillersBySize.set(logBytes, filler);
  return filler;
}
