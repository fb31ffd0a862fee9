import type { SlicedTask } from '@/utils/run-in-slices';

import { getLineFeatures } from './line-features';
import { CHAINED_CAUSE, FAILED_ACTION } from './line-patterns';
import { canBeNotice, listCandidates, type Candidate } from './list-candidates';
import { getAnalysedText, type LogLine } from './log-lines';

/** A tool stops soon after its error, so earlier output is not analysed. */
export const MAX_LINE_COUNT = 2000;

/** Deducted for each later progress line, which suggests that the tool survived the error. */
const PROGRESS_PENALTY = 2;
const MAX_PROGRESS_PENALTY = 6;

/** Three or more words, without the ellipsis of unfinished work. */
const SENTENCE = /^\w\S* \S+ .*[^.]\.?$/;

/** Picks the line of a tool's output that reads most like the cause of its failure. */
export function* pickDiagnostic(lines: LogLine[]): SlicedTask<LogLine | null> {
  let best: Candidate | null = null;
  for (const candidate of yield* listCandidates(lines.slice(-MAX_LINE_COUNT))) {
    best = best ? chooseCandidate(best, candidate) : candidate;
    yield;
  }
  return best?.line ?? null;
}

/** A script often prints one plain sentence and exits. */
export function pickFinalSentence(lines: LogLine[]): LogLine | null {
  const line = lines.at(-1);
  if (!line) return null;
  const text = getAnalysedText(line);
  return getLineFeatures(text).kind === 'message' && SENTENCE.test(text) ? line : null;
}

function chooseCandidate(earlier: Candidate, later: Candidate): Candidate {
  if (isDeeperCause(earlier, later)) {
    return { ...later, totalScore: Math.max(earlier.totalScore, later.totalScore) };
  }
  const earlierScore = earlier.totalScore - getProgressPenalty(earlier, later);
  // Later errors tend to follow from the first one.
  if (later.totalScore === earlierScore) return canBeNotice(earlier) ? later : earlier;
  return later.totalScore > earlierScore ? later : earlier;
}

function isDeeperCause(earlier: Candidate, later: Candidate): boolean {
  if (later.isHeading) return false;
  if (CHAINED_CAUSE.test(later.content)) return true;
  return later.indentation > earlier.indentation && later.score >= earlier.score;
}

function getProgressPenalty(earlier: Candidate, later: Candidate): number {
  // A failure without a reason results from an earlier error, however much output is between.
  if (!later.hasReason && FAILED_ACTION.test(later.content)) return 0;
  const progressCount = later.progressCount - earlier.progressCount;
  return Math.min(progressCount * PROGRESS_PENALTY, MAX_PROGRESS_PENALTY);
}
