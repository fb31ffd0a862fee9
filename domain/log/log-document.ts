import type { LogEntry } from '@/types/log';
import { findPartitionIndex } from '@/utils/find-partition-index';

import type { OutputList } from '../redaction/private-keys';
import { readRedactedOutput, type Redactor } from '../redaction/redaction';

/** Consecutive lines of one entry's output or command. It is the unit of redaction. */
export interface LogSegment extends Pick<LogEntry, 'command' | 'timestamp'> {
  /** Not redacted. It ends with a line break where the next segment continues the entry. */
  output: string;
  entryIndex: number;
  firstRowIndex: number;
  /** Null for a command, so showing or hiding commands changes no line number. */
  firstLineNumber: number | null;
  /** Redacted. Null until the first read. */
  lines: string[] | null;
}

/** An index of a log's rows. A row is one line of output or of a command. */
export interface LogDocument {
  segments: LogSegment[];
  entryCount: number;
  rowCount: number;
  /** The number of rows that are output. */
  lineCount: number;
  redact: Redactor;
}

export interface LogRow {
  index: number;
  /** Null for a command. */
  lineNumber: number | null;
  /** Redacted, and without escape sequences. */
  text: string;
  timestamp: string | null;
}

export interface LogOptions {
  showsCommands: boolean;
  showsTimestamps: boolean;
}

function getSegment({ segments }: LogDocument, index: number): LogSegment {
  const segment = segments[index];
  if (!segment) throw new RangeError(`Segment index ${index} is not below ${segments.length}`);
  return segment;
}

export function isCommandSegment({ firstLineNumber }: LogSegment): boolean {
  return firstLineNumber === null;
}

export function toOutputList(document: LogDocument): OutputList {
  return { length: document.segments.length, getEntry: (index) => getSegment(document, index) };
}

/** Splits `text`, the redacted output of segment `index`, and keeps the lines in the segment. */
export function cacheSegmentLines(document: LogDocument, index: number, text: string): string[] {
  const segment = getSegment(document, index);
  const endRowIndex = document.segments[index + 1]?.firstRowIndex ?? document.rowCount;
  segment.lines = text.split('\n', endRowIndex - segment.firstRowIndex);
  return segment.lines;
}

/** The only way to a log's text. A segment is redacted once, when it is first read. */
export function readSegmentLines(document: LogDocument, index: number): string[] {
  const { lines } = getSegment(document, index);
  if (lines) return lines;
  const text = readRedactedOutput(toOutputList(document), index, document.redact);
  return cacheSegmentLines(document, index, text);
}

/** `rowIndex` is in the range 0 to `document.rowCount - 1`. */
export function readRow(document: LogDocument, rowIndex: number): LogRow {
  const segmentIndex =
    findPartitionIndex(document.segments, ({ firstRowIndex }) => firstRowIndex <= rowIndex) - 1;
  const { firstRowIndex, firstLineNumber, timestamp } = getSegment(document, segmentIndex);
  const offset = rowIndex - firstRowIndex;
  return {
    index: rowIndex,
    lineNumber: firstLineNumber === null ? null : firstLineNumber + offset,
    text: readSegmentLines(document, segmentIndex)[offset] ?? '',
    timestamp,
  };
}

/** The row of line `lineIndex` in the output of entry `entryIndex`. */
export function findRowIndex(document: LogDocument, entryIndex: number, lineIndex: number): number {
  const segmentIndex = findPartitionIndex(
    document.segments,
    (segment) =>
      segment.entryIndex < entryIndex ||
      (segment.entryIndex === entryIndex && isCommandSegment(segment)),
  );
  return getSegment(document, segmentIndex).firstRowIndex + lineIndex;
}

/** The number of leading segments that `document` has taken over unchanged from `previous`. */
export function countSharedSegments(previous: LogDocument, document: LogDocument): number {
  const count = Math.max(0, previous.segments.length - 1);
  return previous.segments[count - 1] === document.segments[count - 1] ? count : 0;
}
