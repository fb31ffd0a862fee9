import type { SlicedTask } from '@/utils/run-in-slices';

import { getLineFeatures } from './line-features';
import { getAnalysedText, type LogLine } from './log-lines';

/** A tool stops soon after its error, so earlier output is not analysed. */
const MAX_LINE_COUNT = 2000;

const MIN_SCORE = 4;
const HEADING_BONUS = 4;
const HEADING_PENALTY = 4;
/** Deducted from the best line so far when the tool goes on working after it. */
const PROGRESS_PENALTY = 2;
const MAX_PROGRESS_PENALTY = 6;

/** Picks the line of a tool's output that reads most like the cause of its failure. */
export function* pickDiagnostic(lines: LogLine[]): SlicedTask<LogLine | null> {
  let best: { line: LogLine; score: number; penalty: number } | null = null;
  let followsHeading = false;
  let isInsideWarning = false;

  for (const line of lines.slice(-MAX_LINE_COUNT)) {
    yield;
    const text = getAnalysedText(line);
    const features = getLineFeatures(text);
    isInsideWarning =
      features.kind === 'warning' ||
      (isInsideWarning && /^\s/.test(text) && !features.hasErrorLabel);

    if (features.kind === 'progress' && best) {
      best.penalty = Math.min(best.penalty + PROGRESS_PENALTY, MAX_PROGRESS_PENALTY);
    }
    if (features.kind === 'message' && !isInsideWarning) {
      const score =
        features.score +
        (followsHeading && text.trim().includes(' ') ? HEADING_BONUS : 0) -
        (features.isHeading ? HEADING_PENALTY : 0);
      if (score >= MIN_SCORE && (!best || score > best.score - best.penalty)) {
        best = { line, score, penalty: 0 };
      }
      if (text.trim().includes(' ')) followsHeading = false;
    }
    if (features.kind === 'progress' || features.kind === 'warning') followsHeading = false;
    if (features.isHeading) followsHeading = true;
  }
  return best?.line ?? null;
}

/** A script often prints one plain sentence and exits. */
export function pickFinalMessage(lines: LogLine[]): LogLine | null {
  const line = lines.at(-1);
  if (!line) return null;
  const text = getAnalysedText(line);
  return getLineFeatures(text).kind === 'message' && /^\w.* .* .*[^.]\.?$/.test(text) ? line : null;
}
