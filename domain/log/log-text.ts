import type { SlicedTask } from '@/utils/run-in-slices';
import { toTimestamp } from '@/utils/timestamp';

import {
  isCommandSegment,
  type LogDocument,
  type LogOptions,
  type LogSegment,
  readSegmentLines,
} from './log-document';

export const COMMAND_PROMPT = '$';

/** Null when `timestamp`, which is the server's text, is missing or not a date. */
export function parseLogTimeMs(timestamp: string | null): number | null {
  const timeMs = Date.parse(timestamp ?? '');
  return Number.isNaN(timeMs) ? null : timeMs;
}

/** The whole redacted log, with the commands and timestamps that `options` shows. */
export function* formatLogText(document: LogDocument, options: LogOptions): SlicedTask<string> {
  // Hermes appends to a string in place, while `join` would copy the log in one long slice.
  let text = '';
  for (const [index, segment] of document.segments.entries()) {
    if (isCommandSegment(segment) && !options.showsCommands) continue;
    const prefix = formatPrefix(segment, options);
    text += `${prefix}${readSegmentLines(document, index).join(`\n${prefix}`)}\n`;
    yield;
  }
  return text;
}

function formatPrefix(segment: LogSegment, { showsTimestamps }: LogOptions): string {
  const timeMs = showsTimestamps ? parseLogTimeMs(segment.timestamp) : null;
  const time = timeMs === null ? '' : `${toTimestamp(timeMs)} `;
  return isCommandSegment(segment) ? `${time}${COMMAND_PROMPT} ` : time;
}
