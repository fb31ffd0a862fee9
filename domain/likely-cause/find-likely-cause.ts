import type { LikelyCause, LogEntry, LogEntryList } from '@/types/log';
import type { SlicedTask } from '@/utils/run-in-slices';

import { findStepCause } from './command-output';
import { findFailureBlockCause, opensFailureBlock } from './failure-block';
import { findHealthCheckCause, reportsUnhealthyContainer } from './health-check';
import { findLastIndex, readLines, type LogLine } from './log-lines';
import { stripEscapeSequencesInSteps } from '../redaction/escape-sequences';

/** A report is at most its opening entry, its message and the stderr of a command. */
const MAX_REPORT_ENTRY_COUNT = 3;

/** Picks the line of a failed deployment's log that says what to fix, or null if none does. */
export function* findLikelyCause(entries: LogEntryList): SlicedTask<LikelyCause | null> {
  const line = yield* findCauseLine(entries);
  return line && { ...line, text: (yield* stripEscapeSequencesInSteps(line.text)).trim() };
}

/** Whether the first `entryCount` entries hold the whole failure report, and so decide the cause. */
export function* isCauseDecidedBy(entries: LogEntryList, entryCount: number): SlicedTask<boolean> {
  const reportIndex = yield* findReportIndex(entries);
  return reportIndex !== -1 && reportIndex + MAX_REPORT_ENTRY_COUNT <= entryCount;
}

function findReportIndex(entries: LogEntryList): SlicedTask<number> {
  return findLastIndex(entries.length, (index) => isFailureReport(entries.getEntry(index)));
}

function* findCauseLine(entries: LogEntryList): SlicedTask<LogLine | null> {
  const reportIndex = yield* findReportIndex(entries);
  // Coolify stores the status before the failure block, so a failed step can be all there is.
  if (reportIndex === -1) return yield* findStepCause(yield* readLines(entries, 0, entries.length));

  return reportsUnhealthyContainer(entries.getEntry(reportIndex).output)
    ? yield* findHealthCheckCause(entries, reportIndex)
    : yield* findFailureBlockCause(entries, reportIndex);
}

function isFailureReport({ command, output }: LogEntry): boolean {
  return command === null && (opensFailureBlock(output) || reportsUnhealthyContainer(output));
}
