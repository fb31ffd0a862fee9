import { MAX_SUMMARY_LENGTH } from '@/constants/limits';
import type { LogEntryList } from '@/types/log';
import type { SlicedTask } from '@/utils/run-in-slices';
import { truncateText } from '@/utils/truncate-text';

import { findRowIndex, type LogDocument, type LogRow, readRow } from './log-document';
import { findLikelyCause } from '../likely-cause/find-likely-cause';

/** The row of the likely cause, with a short text. `document` is the index of `entries`. */
export function* findCauseRow(
  entries: LogEntryList,
  document: LogDocument,
): SlicedTask<LogRow | null> {
  const cause = yield* findLikelyCause(entries);
  if (!cause) return null;
  const row = readRow(document, findRowIndex(document, cause.entryIndex, cause.lineIndex));
  // `cause.text` lacks BuildKit's prefix, but is safe only if redaction has left it in the row.
  const text = row.text.includes(cause.text) ? cause.text : row.text.trim();
  return { ...row, text: truncateText(text, MAX_SUMMARY_LENGTH) };
}
