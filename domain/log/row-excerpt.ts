import { MAX_LOG_ROW_LENGTH } from '@/constants/limits';

import type { LogRow } from './log-document';
import { findMatchIndex, type LogMatch, type SearchResult } from './log-search';

/** The number of characters that precede a match which lies beyond `MAX_LOG_ROW_LENGTH`. */
const MATCH_CONTEXT_LENGTH = 120;

export interface TextSpan {
  text: string;
  highlight: 'none' | 'match' | 'currentMatch';
}

/** The part of a row that is drawn. A native text view cannot lay out a line of any length. */
export interface RowExcerpt {
  spans: TextSpan[];
  omittedBeforeCount: number;
  omittedAfterCount: number;
  /** Where the current match starts, from 0 at the excerpt's start to 1 at its end. */
  currentMatchRatio: number;
}

/** Returns the start of the row, or the part around `currentMatch` if that is further on. */
export function createRowExcerpt(
  { index: rowIndex, text }: LogRow,
  result: SearchResult | null,
  currentMatch: LogMatch | null,
): RowExcerpt {
  const matchLength = result?.query.text.length ?? 0;
  const currentColumn = currentMatch?.rowIndex === rowIndex ? currentMatch.column : 0;
  const isBeyondLimit = currentColumn + matchLength > MAX_LOG_ROW_LENGTH;
  const start = isBeyondLimit ? currentColumn - MATCH_CONTEXT_LENGTH : 0;
  const end = Math.min(text.length, start + MAX_LOG_ROW_LENGTH);
  const matches = result?.matches ?? [];
  const shownMatches = matches.slice(
    findMatchIndex(matches, rowIndex, start),
    findMatchIndex(matches, rowIndex, end),
  );

  const spans: TextSpan[] = [];
  let column = start;
  function appendSpan(spanEnd: number, highlight: TextSpan['highlight']): void {
    if (spanEnd > column) spans.push({ text: text.slice(column, spanEnd), highlight });
    column = spanEnd;
  }
  for (const match of shownMatches) {
    appendSpan(match.column, 'none');
    const matchEnd = Math.min(match.column + matchLength, end);
    appendSpan(matchEnd, match === currentMatch ? 'currentMatch' : 'match');
  }
  appendSpan(end, 'none');

  return {
    spans,
    omittedBeforeCount: start,
    omittedAfterCount: text.length - end,
    currentMatchRatio: (currentColumn - start) / Math.max(1, end - start),
  };
}
