import type { SlicedTask } from '@/utils/run-in-slices';

import { getLineFeatures, STRONG_WEIGHT, WEAK_WEIGHT, type LineFeatures } from './line-features';
import { PYTHON_FRAME } from './line-patterns';
import { getAnalysedText, type LogLine } from './log-lines';

/** Moves from a heading to the lines that it announces. */
const HEADING_WEIGHT = STRONG_WEIGHT;
/** Added for a line that a stack trace or a source excerpt follows. */
const TRACE_WEIGHT = 1;
const LIST_MARKER = '- ';

type AnalysedLine = LineFeatures & { line: LogLine };

export interface Candidate extends AnalysedLine {
  /** `score` with the weights of the surrounding lines. */
  totalScore: number;
  /** The number of progress lines before this one. */
  progressCount: number;
}

/** Scores each line in its context, and returns those that can be the cause. */
export function* listCandidates(lines: LogLine[]): SlicedTask<Candidate[]> {
  const analysedLines = yield* analyseLines(lines);
  const candidates: Candidate[] = [];
  let progressCount = 0;
  let followsHeading = false;
  let isInsideWarning = false;

  for (const [index, current] of analysedLines.entries()) {
    const { kind, indentation, hasErrorLabel, isHeading } = current;
    isInsideWarning = kind === 'warning' || (isInsideWarning && indentation > 0 && !hasErrorLabel);
    const totalScore =
      current.score +
      (followsHeading ? HEADING_WEIGHT : 0) -
      (isHeading ? HEADING_WEIGHT : 0) +
      (analysedLines[index + 1]?.kind === 'trace' ? TRACE_WEIGHT : 0);
    if (
      totalScore >= WEAK_WEIGHT &&
      !isInsideWarning &&
      isStatement(current, analysedLines[index - 1])
    ) {
      candidates.push({ ...current, totalScore, progressCount });
    }
    if (kind === 'progress') progressCount += 1;
    followsHeading = isHeading || (followsHeading && !endsHeadingScope(current));
    yield;
  }
  return candidates.filter((item) => !canBeNotice(item) || item.progressCount === progressCount);
}

/** Nothing marks the line as a failure, so it counts only if the tool stopped after it. */
export function canBeNotice({ hasFailure, totalScore }: Candidate): boolean {
  return !hasFailure && totalScore <= STRONG_WEIGHT;
}

function* analyseLines(lines: LogLine[]): SlicedTask<AnalysedLine[]> {
  const analysedLines: AnalysedLine[] = [];
  for (const line of lines) {
    analysedLines.push({ ...getLineFeatures(getAnalysedText(line)), line });
    yield;
  }
  return analysedLines;
}

/** Excludes the source line of a Python frame, and a bare file name below a heading. */
function isStatement(current: LineFeatures, previous: LineFeatures | undefined): boolean {
  if (current.kind !== 'message') return false;
  if (previous && PYTHON_FRAME.test(previous.content) && !current.hasErrorLabel) return false;
  return current.score > 0 || current.content.includes(' ');
}

/** A heading covers the lines up to its first diagnostic, or a whole list of them. */
function endsHeadingScope({ kind, score, content }: LineFeatures): boolean {
  return (
    kind === 'progress' || kind === 'warning' || (score > 0 && !content.startsWith(LIST_MARKER))
  );
}
