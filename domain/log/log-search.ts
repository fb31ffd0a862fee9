import { MAX_LOG_MATCH_COUNT } from '@/constants/limits';
import { findPartitionIndex } from '@/utils/find-partition-index';
import type { SlicedTask } from '@/utils/run-in-slices';

import {
  countSharedSegments,
  isCommandSegment,
  type LogDocument,
  readSegmentLines,
} from './log-document';

/** A longer line is searched in windows of this many characters. */
const WINDOW_LENGTH = 4_096;

/** The only character whose lower case has another length, which would shift the columns. */
const DOTTED_CAPITAL_I = 'İ';

/** The lower case of "Σ" depends on its position. Phone keyboards type typographic quotes. */
const EQUIVALENT_CHARACTERS = ['σς', "'‘’‚", '"“”„'];

export interface LogQuery {
  text: string;
  includesCommands: boolean;
}

export interface LogMatch {
  rowIndex: number;
  /** The index of the first matching character in the row's text. */
  column: number;
}

export interface SearchResult {
  query: LogQuery;
  document: LogDocument;
  /** In reading order, without overlaps, and at most `MAX_LOG_MATCH_COUNT`. */
  matches: LogMatch[];
}

interface Matcher {
  foldedQuery: string;
  foldText(text: string): string;
}

/** Finds `query.text` literally, in any case. It continues `previous` where that still applies. */
export function* searchLog(
  document: LogDocument,
  query: LogQuery,
  previous: SearchResult | null,
): SlicedTask<SearchResult> {
  const { segments } = document;
  const isSameQuery =
    previous?.query.text === query.text &&
    previous.query.includesCommands === query.includesCommands;
  const firstIndex = isSameQuery ? countSharedSegments(previous.document, document) : 0;
  const firstRowIndex = segments[firstIndex]?.firstRowIndex ?? 0;
  const previousMatches = previous?.matches ?? [];
  const matches = previousMatches.slice(0, findMatchIndex(previousMatches, firstRowIndex, 0));
  const matcher = createMatcher(query.text);

  for (let index = firstIndex; matches.length < MAX_LOG_MATCH_COUNT; index += 1) {
    const segment = segments[index];
    if (!segment) break;
    if (isCommandSegment(segment) && !query.includesCommands) continue;
    let rowIndex = segment.firstRowIndex;
    for (const line of readSegmentLines(document, index)) {
      for (let column = 0; column < line.length;) {
        column = searchWindow(line, { rowIndex, column }, matcher, matches);
        if (column < line.length) yield;
      }
      rowIndex += 1;
    }
    yield;
  }
  return { query, document, matches };
}

/** The index of the first match at or after a position, or `matches.length`. */
export function findMatchIndex(matches: LogMatch[], rowIndex: number, column: number): number {
  return findPartitionIndex(
    matches,
    (match) => match.rowIndex < rowIndex || (match.rowIndex === rowIndex && match.column < column),
  );
}

function toLowerCase(text: string): string {
  const lowerCaseText = text.toLowerCase();
  if (lowerCaseText.length === text.length) return lowerCaseText;
  return text.replaceAll(DOTTED_CAPITAL_I, 'i').toLowerCase();
}

/** A case-insensitive regular expression would be ten times slower on Hermes. */
function createMatcher(queryText: string): Matcher {
  const lowerCaseQuery = toLowerCase(queryText);
  const replacements = EQUIVALENT_CHARACTERS.filter((group) =>
    [...group].some((character) => lowerCaseQuery.includes(character)),
  ).map((group) => ({ pattern: new RegExp(`[${group}]`, 'g'), character: group.charAt(0) }));

  function foldText(text: string): string {
    return replacements.reduce(
      (foldedText, { pattern, character }) => foldedText.replace(pattern, character),
      toLowerCase(text),
    );
  }
  return { foldedQuery: foldText(queryText), foldText };
}

/** Appends the matches that start in the window at `position`. Returns the next window's column. */
function searchWindow(
  line: string,
  { rowIndex, column }: LogMatch,
  { foldedQuery, foldText }: Matcher,
  matches: LogMatch[],
): number {
  const text = foldText(line.slice(column, column + WINDOW_LENGTH + foldedQuery.length - 1));
  let matchEnd = 0;
  while (matches.length < MAX_LOG_MATCH_COUNT) {
    const matchStart = text.indexOf(foldedQuery, matchEnd);
    if (matchStart === -1) break;
    matches.push({ rowIndex, column: column + matchStart });
    matchEnd = matchStart + foldedQuery.length;
  }
  return column + Math.max(WINDOW_LENGTH, matchEnd);
}
