import type { LogEntryList } from '@/types/log';
import type { SlicedTask } from '@/utils/run-in-slices';

import { findLastIndex, getAnalysedText, readLines, type LogLine } from './log-lines';
import { pickDiagnostic } from './pick-diagnostic';

const ROLLBACK_MESSAGE = 'New container is not healthy';
const CONTAINER_LOGS_START = 'Container logs:';
const PROBE_LOGS_START = 'Healthcheck logs: ';
const PROBE_LOGS_MARKUP = /^Healthcheck logs: (?:\(no logs\))?| \| Return code: .*/g;
const WGET = /\bwget\b/;
const MISSING_EXECUTABLE = /: (?:command )?not found$|executable file not found/;
const SERVER_ERROR_STATUS = /(?:error:|HTTP\/[\d.]+) 5\d\d\b/i;
const READY_MESSAGE = /\b(?:listening (?:on|at)|running (?:on|at) http|ready in|started on)\b/i;

export function reportsUnhealthyContainer(message: string): boolean {
  return (
    message.startsWith(ROLLBACK_MESSAGE) ||
    message.startsWith(`Deployment failed: ${ROLLBACK_MESSAGE}`)
  );
}

/** Finds why the container that entry `reportIndex` rolls back did not become healthy. */
export function* findHealthCheckCause(
  entries: LogEntryList,
  reportIndex: number,
): SlicedTask<LogLine | null> {
  // Coolify's probe is `curl -s … || wget …`, so either one can be missing without harm.
  const probeLines = yield* readProbeLines(entries, reportIndex);
  const responseLines = probeLines.filter((line) => !matchesLine(line, MISSING_EXECUTABLE));
  const missingExecutableLine = probeLines.find((line) => matchesLine(line, MISSING_EXECUTABLE));
  if (
    missingExecutableLine &&
    responseLines.length === 0 &&
    !matchesLine(missingExecutableLine, WGET)
  ) {
    return missingExecutableLine;
  }

  // A failed probe is often only the symptom of an error in the application. An error before a
  // successful start is harmless, unless the application answers with an error.
  const containerLines = yield* readContainerLines(entries, reportIndex);
  const readyIndex = responseLines.some((line) => matchesLine(line, SERVER_ERROR_STATUS))
    ? -1
    : yield* findLastIndex(containerLines.length, (index) =>
        matchesLine(containerLines[index], READY_MESSAGE),
      );
  return (
    (yield* pickDiagnostic(containerLines.slice(readyIndex + 1))) ??
    (yield* pickDiagnostic(responseLines)) ??
    missingExecutableLine ??
    null
  );
}

function matchesLine(line: LogLine | undefined, pattern: RegExp): boolean {
  return line !== undefined && pattern.test(getAnalysedText(line));
}

/** Returns the last probe's output, of which Docker keeps 4 KB. */
function* readProbeLines(entries: LogEntryList, reportIndex: number): SlicedTask<LogLine[]> {
  const probeIndex = yield* findLastMessage(entries, reportIndex, PROBE_LOGS_START);
  if (probeIndex === -1) return [];

  const lines = yield* readLines(entries, probeIndex, probeIndex + 1);
  return lines
    .map((line) => ({ ...line, text: line.text.replace(PROBE_LOGS_MARKUP, '') }))
    .filter(({ text }) => text.trim() !== '');
}

function* readContainerLines(entries: LogEntryList, reportIndex: number): SlicedTask<LogLine[]> {
  const headingIndex = yield* findLastMessage(entries, reportIndex, CONTAINER_LOGS_START);
  if (headingIndex === -1) return [];

  // Coolify requests the last 100 lines.
  let endIndex = headingIndex + 1;
  while (endIndex < reportIndex && entries.getEntry(endIndex).command !== null) endIndex += 1;
  return yield* readLines(entries, headingIndex + 1, endIndex);
}

function findLastMessage(
  entries: LogEntryList,
  endIndex: number,
  prefix: string,
): SlicedTask<number> {
  return findLastIndex(endIndex, (index) => {
    const { command, output } = entries.getEntry(index);
    return command === null && output.startsWith(prefix);
  });
}
