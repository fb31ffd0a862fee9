import type { SlicedTask } from '@/utils/run-in-slices';

import {
  findLastIndex,
  getAnalysedText,
  ITEMS_PER_STEP,
  removePrefix,
  type LogLine,
} from './log-lines';
import { MAX_LINE_COUNT, pickDiagnostic, pickFinalSentence } from './pick-diagnostic';

const STEP_LINE = /^#\d+(?: |$)/;
const STEP_ERROR = /^#\d+ ERROR: /;
/** A step's output has the elapsed seconds after the step number. Its status lines do not. */
const STEP_OUTPUT_PREFIX = /^#\d+ \d+\.\d+(?: |$)/;
const SUMMARY_OUTPUT_PREFIX = /^\d+\.\d+ /;
/** BuildKit cancels the other steps after a failure, and builds on without an importable cache. */
const HARMLESS_STEP_ERROR = /context canceled|cache importer/;
const PROCESS_ERROR = /^#\d+ ERROR: (?:process "|executor failed running)/;
/** BuildKit could not run the process, and says why in place of an exit code. */
const RUNTIME_ERROR = /successfully: (?!exit code)/;
/** 128 plus SIGILL, SIGKILL or SIGSEGV. The process had no chance to say why. */
const PROCESS_KILLED = /exit code: (?:132|137|139)$/;
const KILL_MESSAGE = /\b(?:killed|sig(?:ill|kill|segv)|segmentation|illegal instruction|memory)\b/i;
/** The command precedes the outcome on an error line, and can have any length. */
const MAX_OUTCOME_LENGTH = 400;

/** Finds the cause in the output of a failed command, which can be a Docker build. */
export function* findCommandCause(lines: LogLine[]): SlicedTask<LogLine | null> {
  if ((yield* findStepErrorIndex(lines)) !== -1) return yield* findStepCause(lines);

  // No step failed, so whatever the steps printed is harmless.
  const otherLines: LogLine[] = [];
  for (const [index, line] of lines.entries()) {
    if (!STEP_LINE.test(line.text)) otherLines.push(removePrefix(line, SUMMARY_OUTPUT_PREFIX));
    if (index % ITEMS_PER_STEP === 0) yield;
  }
  return yield* pickDiagnostic(otherLines);
}

/** Finds the cause in the BuildKit step that `#N ERROR:` names. */
export function* findStepCause(lines: LogLine[]): SlicedTask<LogLine | null> {
  const errorIndex = yield* findStepErrorIndex(lines);
  const errorLine = lines[errorIndex];
  if (!errorLine) return null;

  const outcome = errorLine.text.slice(-MAX_OUTCOME_LENGTH).trimEnd();
  // An error of BuildKit itself, such as a missing file or image, is the cause.
  if (!PROCESS_ERROR.test(errorLine.text) || RUNTIME_ERROR.test(outcome)) {
    return removePrefix(errorLine, STEP_LINE);
  }

  const stepPrefix = errorLine.text.slice(0, errorLine.text.indexOf(' ') + 1);
  const stepLines = yield* readStepOutput(lines.slice(0, errorIndex), stepPrefix);
  const diagnostic = yield* pickDiagnostic(stepLines);
  if (!PROCESS_KILLED.test(outcome)) return diagnostic ?? pickFinalSentence(stepLines);
  return diagnostic && KILL_MESSAGE.test(getAnalysedText(diagnostic))
    ? diagnostic
    : removePrefix(errorLine, STEP_LINE);
}

function findStepErrorIndex(lines: LogLine[]): SlicedTask<number> {
  return findLastIndex(lines.length, (index) => {
    const line = lines[index];
    if (!line || !STEP_ERROR.test(line.text)) return false;
    return !HARMLESS_STEP_ERROR.test(getAnalysedText(line));
  });
}

/** Reads backwards, because only the step's last lines are analysed. */
function* readStepOutput(lines: LogLine[], stepPrefix: string): SlicedTask<LogLine[]> {
  const stepLines: LogLine[] = [];
  for (let index = lines.length - 1; index >= 0 && stepLines.length < MAX_LINE_COUNT; index -= 1) {
    const line = lines[index];
    if (line?.text.startsWith(stepPrefix) && STEP_OUTPUT_PREFIX.test(line.text)) {
      const text = line.text + getContinuation(lines[index + 1]);
      stepLines.push(removePrefix({ ...line, text }, STEP_OUTPUT_PREFIX));
    }
    if (index % ITEMS_PER_STEP === 0) yield;
  }
  return stepLines.reverse();
}

/** Before 4.5.0 an entry can end in mid-line. The next one then starts without a step number. */
function getContinuation(nextLine: LogLine | undefined): string {
  return nextLine?.lineIndex === 0 && !STEP_LINE.test(nextLine.text) ? nextLine.text : '';
}
