import { indexLog } from '@/domain/log/index-log';
import { type LogDocument, readRow } from '@/domain/log/log-document';
import type { LogEntry } from '@/types/log';
import { runInSlices } from '@/utils/run-in-slices';

import { createLogEntries } from './log-entries';

export const LOG_TOKEN = `12|${'Qm7aZ2'.repeat(8)}`;

/** A string stands for one of Coolify's own messages. `LOG_TOKEN` is the server's token. */
export function createDocument(
  entries: (string | Partial<LogEntry>)[],
  previous: LogDocument | null = null,
) {
  return runInSlices(indexLog(createLogEntries(entries), [LOG_TOKEN], previous));
}

export function readRows(document: LogDocument) {
  return Array.from({ length: document.rowCount }, (_, index) => readRow(document, index));
}

export function readTexts(document: LogDocument) {
  return readRows(document).map(({ text }) => text);
}
