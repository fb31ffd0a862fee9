import type { SlicedTask } from '@/utils/run-in-slices';

import {
  getLineFeatures,
  STRONG_WEIGHT,
  WEAK_WEIGHT,
  type LineFeatures,
  type LineKind,
} from './line-features';
import { PYTHON_FRAME, USAGE } from './line-patterns';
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

  for (const [index, current] of analysedLines.entries()) {
    const { kind, isHeading } = current;
    const totalScore =
      current.score +
      (followsHeading ? HEADING_WEIGHT : 0) -
      (isHeading ? HEADING_WEIGHT : 0) +
      (analysedLines[index + 1]?.kind === 'trace' ? TRACE_WEIGHT : 0);
    if (totalScore >= WEAK_WEIGHT && isStatement(current)) {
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
  let isInsideUsage = false;
  for (const line of lines) {
    const features = getLineFeatures(getAnalysedText(line));
    isInsideUsage = USAGE.test(features.content) || (isInsideUsage && !features.hasErrorLabel);
    const kind = isInsideUsage ? 'advice' : getKindInContext(features, analysedLines.at(-1));
    analysedLines.push({ ...features, kind, line });
    yield;
  }
  return analysedLines;
}

/** An indented line without a label continues a warning, or is the source of a Python frame. */
function getKindInContext(current: LineFeatures, previous: LineFeatures | undefined): LineKind {
  if (!previous || current.indentation === 0 || current.hasErrorLabel) return current.kind;
  if (previous.kind === 'warning') return 'warning';
  return PYTHON_FRAME.test(previous.content) ? 'trace' : current.kind;
}

/** Excludes a bare file name or a subheading below a heading. */
function isStatement({ kind, score, content }: LineFeatures): boolean {
  return kind === 'message' && (score > 0 || (content.includes(' ') && !content.endsWith(':')));
}

/** A heading covers the lines up to its first diagnostic, or a whole list of them. */
function endsHeadingScope({ kind, score, content }: LineFeatures): boolean {
  return (
    kind === 'progress' || kind === 'warning' || (score > 0 && !content.startsWith(LIST_MARKER))
  );
}
