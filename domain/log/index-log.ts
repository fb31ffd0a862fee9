import type { LogEntry } from '@/types/log';
import type { SlicedTask } from '@/utils/run-in-slices';

import { cacheSegmentLines, type LogDocument, toOutputList } from './log-document';
import { createRedactor, readRedactedOutputInSteps } from '../redaction/redaction';

/** A failure block repeats the whole build output in one entry, so entries are split further. */
const MAX_SEGMENT_LINE_COUNT = 100;
const SEGMENT_LENGTH = 8_192;
/** Only a very long line makes a longer segment. Redacting it while it renders would block. */
const MAX_LAZY_SEGMENT_LENGTH = 2 * SEGMENT_LENGTH;
const SEGMENTS_PER_STEP = 50;

type IndexedEntry = Pick<LogEntry, 'output' | 'command' | 'timestamp'>;

interface IndexedEntryList {
  length: number;
  getEntry(index: number): IndexedEntry;
}

/**
 * Returns a document of `entries`, which reads only those that `previous` lacks. It returns
 * `previous` itself when there are none, and never changes it.
 */
export function* indexLog(
  entries: IndexedEntryList,
  secrets: string[],
  previous: LogDocument | null,
): SlicedTask<LogDocument> {
  const base = previous && isContinuation(previous, entries) ? previous : null;
  if (base?.entryCount === entries.length) return base;

  const document = base ? copyDocument(base) : createEmptyDocument(secrets);
  const firstChangedIndex = Math.max(0, document.segments.length - 1);
  yield* appendEntries(document, entries);
  yield* redactLongSegments(document, firstChangedIndex, secrets);
  return document;
}

function createEmptyDocument(secrets: string[]): LogDocument {
  const redact = createRedactor(secrets);
  return { segments: [], entryCount: 0, rowCount: 0, lineCount: 0, redact };
}

/** The last segment is redacted again, because a secret at its end can continue in the next. */
function copyDocument(document: LogDocument): LogDocument {
  const segments = document.segments.slice();
  const lastSegment = segments.pop();
  if (lastSegment) segments.push({ ...lastSegment, lines: null });
  return { ...document, segments };
}

/** Logs are append-only, but before 4.5.0 concurrent writes can lose an entry. */
function isContinuation({ segments, entryCount }: LogDocument, entries: IndexedEntryList): boolean {
  const lastSegment = segments.at(-1);
  if (!lastSegment) return true;
  if (entries.length < entryCount) return false;
  const { output, timestamp } = entries.getEntry(entryCount - 1);
  return timestamp === lastSegment.timestamp && output.endsWith(lastSegment.output);
}

function* appendEntries(document: LogDocument, entries: IndexedEntryList): SlicedTask<void> {
  const { segments } = document;
  let command = segments.at(-1)?.command ?? null;
  for (; document.entryCount < entries.length; document.entryCount += 1) {
    const entry = entries.getEntry(document.entryCount);
    if (entry.command !== command) {
      command = entry.command;
      if (command) yield* appendCommand(document, command, entry.timestamp);
    }
    let start = 0;
    while (start !== -1) {
      // Every entry has its own copy of the command. Only the first one is kept.
      start = appendSegment(document, entry, start, command, false);
      if (segments.length % SEGMENTS_PER_STEP === 0) yield;
    }
  }
}

function* appendCommand(
  document: LogDocument,
  command: string,
  timestamp: string | null,
): SlicedTask<void> {
  const entry = { output: command, command: null, timestamp };
  let start = 0;
  while (start !== -1) {
    start = appendSegment(document, entry, start, null, true);
    yield;
  }
}

/** Appends the lines of `output` from index `start`. Returns where the rest starts, or -1. */
function appendSegment(
  document: LogDocument,
  { output, timestamp }: IndexedEntry,
  start: number,
  command: string | null,
  isCommand: boolean,
): number {
  let rowCount = 1;
  let lineEnd = output.indexOf('\n', start);
  while (lineEnd !== -1 && rowCount < MAX_SEGMENT_LINE_COUNT && lineEnd - start < SEGMENT_LENGTH) {
    rowCount += 1;
    lineEnd = output.indexOf('\n', lineEnd + 1);
  }
  const end = lineEnd === -1 ? output.length : lineEnd + 1;
  document.segments.push({
    output: end - start === output.length ? output : output.slice(start, end),
    command,
    timestamp,
    entryIndex: document.entryCount,
    firstRowIndex: document.rowCount,
    firstLineNumber: isCommand ? null : document.lineCount + 1,
    lines: null,
  });
  document.rowCount += rowCount;
  if (!isCommand) document.lineCount += rowCount;
  return lineEnd === -1 ? -1 : end;
}

function* redactLongSegments(
  document: LogDocument,
  firstIndex: number,
  secrets: string[],
): SlicedTask<void> {
  const { segments } = document;
  const outputs = toOutputList(document);
  for (let index = firstIndex; index < segments.length; index += 1) {
    if ((segments[index]?.output.length ?? 0) > MAX_LAZY_SEGMENT_LENGTH) {
      cacheSegmentLines(document, index, yield* readRedactedOutputInSteps(outputs, index, secrets));
    }
  }
}
