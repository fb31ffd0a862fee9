import * as patterns from './line-patterns';

/** What a line is, as far as its own text shows. Only a `message` can be the cause. */
export type LineKind =
  'blank' | 'trace' | 'advice' | 'warning' | 'wrapper' | 'progress' | 'message';

export interface LineFeatures {
  /** The text without tags and indentation. */
  content: string;
  indentation: number;
  kind: LineKind;
  /** How much a message reads like a diagnostic. 0 for the other kinds. */
  score: number;
  /** The message says that something failed. */
  hasFailure: boolean;
  /** The message says what is wrong, or where. */
  hasReason: boolean;
  /** The line has a label of its own, apart from a tag that the whole report has. */
  hasErrorLabel: boolean;
  /** The line announces that the cause follows. */
  isHeading: boolean;
}

const LETTER = /[a-z]/i;

export const STRONG_WEIGHT = 4;
export const WEAK_WEIGHT = 3;

export function getLineFeatures(text: string): LineFeatures {
  const indentedText = text.replace(patterns.SOURCE_TAG, '');
  const taggedText = indentedText.trimStart();
  const content = taggedText.replace(patterns.REPORT_TAG, '').replace(patterns.DECORATION, '');
  const hasErrorLabel = patterns.ERROR_LABEL.test(content);
  const isLabelled = hasErrorLabel || patterns.REPORT_TAG.test(taggedText);
  const kind = getLineKind(content);
  const failureScore = kind === 'message' ? scoreFailure(content, isLabelled) : 0;
  const reasonScore = kind === 'message' ? scoreReason(content) : 0;
  const introducesFailure =
    content.endsWith(':') && (kind === 'wrapper' || failureScore > 0) && reasonScore === 0;
  return {
    content,
    indentation: indentedText.length - taggedText.length,
    kind,
    score: failureScore + reasonScore,
    hasFailure: failureScore > 0,
    hasReason: reasonScore > 0,
    hasErrorLabel,
    isHeading: introducesFailure || patterns.HEADING.test(content),
  };
}

function getLineKind(content: string): LineKind {
  if (!LETTER.test(content)) return 'blank';
  if (patterns.TRACE.test(content)) return 'trace';
  if (patterns.WARNING.test(content)) return 'warning';
  if (patterns.SYSTEM_ERROR.test(content)) return 'message';
  if (patterns.ADVICE.test(content)) return 'advice';
  if (patterns.WRAPPER.test(content)) return patterns.DEFECT.test(content) ? 'message' : 'wrapper';
  if (patterns.PROGRESS.test(content)) return 'progress';
  return 'message';
}

function scoreFailure(content: string, isLabelled: boolean): number {
  if (isLabelled) return STRONG_WEIGHT;
  return patterns.FAILED_ACTION.test(content) ? WEAK_WEIGHT : 0;
}

function scoreReason(content: string): number {
  const strongPatterns = [patterns.LOCATION, patterns.DEFECT, patterns.SYSTEM_ERROR];
  const matchCount = strongPatterns.filter((pattern) => pattern.test(content)).length;
  if (matchCount > 0) return matchCount * STRONG_WEIGHT;
  return patterns.POSSIBLE_DEFECT.test(content) ? WEAK_WEIGHT : 0;
}
