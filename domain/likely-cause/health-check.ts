import type { LogEntryList } from '@/types/log';
import type { SlicedTask } from '@/utils/run-in-slices';

import { findLastIndex, getAnalysedText, readLines, removePrefix, type LogLine } from './log-lines';
import { pickDiagnostic } from './pick-diagnostic';

const ROLLBACK_MESSAGE = 'New container is not healthy';
const CONTAINER_LOGS_START = 'Container logs:';
const PROBE_LOGS_START = 'Healthcheck logs: ';
const PROBE_LOGS_PREFIX = /^Healthcheck logs: /;
const RETURN_CODE_SUFFIX = ' | Return code: ';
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
  const probeLine = yield* findProbeCause(entries, reportIndex);
  const probeText = probeLine ? getAnalysedText(probeLine) : '';
  // A probe that cannot run fails whatever the application does.
  if (MISSING_EXECUTABLE.test(probeText)) return probeLine;

  // Otherwise a refused or failed probe is only the symptom of an error in the application.
  const containerLines = yield* readContainerLines(entries, reportIndex);
  // Errors before a successful start are harmless, unless the application answers with an error.
  const readyIndex = SERVER_ERROR_STATUS.test(probeText)
    ? -1
    : yield* findLastIndex(containerLines.length, (index) => isReadyLine(containerLines[index]));
  return (yield* pickDiagnostic(containerLines.slice(readyIndex + 1))) ?? probeLine;
}

function isReadyLine(line: LogLine | undefined): boolean {
  return line !== undefined && READY_MESSAGE.test(getAnalysedText(line));
}

function* findProbeCause(entries: LogEntryList, reportIndex: number): SlicedTask<LogLine | null> {
  const probeIndex = yield* findLastMessage(entries, reportIndex, PROBE_LOGS_START);
  if (probeIndex === -1) return null;

  // Docker keeps 4 KB of a probe's output.
  const lines = (yield* readLines(entries, probeIndex, probeIndex + 1)).map((line) => {
    const [text = ''] = removePrefix(line, PROBE_LOGS_PREFIX).text.split(RETURN_CODE_SUFFIX);
    return { ...line, text };
  });
  // The probe is `curl … || wget …`, so a missing curl is harmless when wget ran after it.
  const [firstLine, ...otherLines] = lines;
  const isCurlMissing = firstLine && MISSING_EXECUTABLE.test(getAnalysedText(firstLine));
  return yield* pickDiagnostic(
    isCurlMissing && otherLines.some(({ text }) => text) ? otherLines : lines,
  );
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
