import type { LogEntryList } from '@/types/log';
import type { SlicedTask } from '@/utils/run-in-slices';

import { findCommandCause } from './command-output';
import { findLastIndex, getAnalysedText, readLines, removePrefix, type LogLine } from './log-lines';

const BLOCK_START = 'Deployment failed: ';
/** Before beta.443 this entry precedes the message, which is a command's bare stderr or Coolify's. */
const LEGACY_BLOCK_START = 'Oops something is not okay';
const COMMAND_FAILURE = 'Command execution failed';
const STDERR_START = 'Error: ';
const BLOCK_PREFIX = /^(?:Deployment failed|Error): /;
const EMPTY_MESSAGE = /^(?:Unknown error occurred|Deployment failed\..*|)$/;

/** The number of final lines that are compared to match a command with the block. */
const COMPARED_LINE_COUNT = 20;

export function opensFailureBlock(message: string): boolean {
  return message.startsWith(BLOCK_START) || message.startsWith(LEGACY_BLOCK_START);
}

/** Finds the cause of the failure that Coolify reports in entry `blockIndex`. */
export function* findFailureBlockCause(
  entries: LogEntryList,
  blockIndex: number,
): SlicedTask<LogLine | null> {
  const isLegacyBlock = entries.getEntry(blockIndex).output.startsWith(LEGACY_BLOCK_START);
  const messageIndex = isLegacyBlock ? blockIndex + 1 : blockIndex;
  const messageLines = yield* readMessage(entries, messageIndex);
  const [firstLine] = messageLines;
  if (!firstLine) return null;

  const summaryLine = removePrefix(firstLine, BLOCK_PREFIX);
  const summary = getAnalysedText(summaryLine);
  const namesCommand = summary.includes(COMMAND_FAILURE);
  const stderrLines = namesCommand ? getStderrLines(messageLines) : messageLines;

  // The command's own entries are preferred: they include stdout, and show the line in context.
  const { command, lines } = yield* readLastCommand(entries, blockIndex);
  if (firstLine.text.endsWith(`): ${command}`) || haveCommonLine(lines, stderrLines)) {
    return (yield* findCommandCause(lines)) ?? (yield* findCommandCause(stderrLines));
  }
  if (namesCommand || (isLegacyBlock && messageLines.length > 1)) {
    return yield* findCommandCause(stderrLines);
  }
  return EMPTY_MESSAGE.test(summary) ? null : summaryLine;
}

/** From 4.7.11 the stderr of the user's own command is a separate entry after the message. */
function* readMessage(entries: LogEntryList, messageIndex: number): SlicedTask<LogLine[]> {
  const nextIndex = messageIndex + 1;
  const hasStderrEntry =
    nextIndex < entries.length && entries.getEntry(nextIndex).output.startsWith(STDERR_START);
  const endIndex = hasStderrEntry ? nextIndex + 1 : Math.min(nextIndex, entries.length);
  return yield* readLines(entries, messageIndex, endIndex);
}

/** The command, which can span several lines, precedes its stderr. */
function getStderrLines(messageLines: LogLine[]): LogLine[] {
  const startIndex = messageLines.findIndex((line) => line.text.startsWith(STDERR_START));
  const firstLine = messageLines[startIndex];
  if (!firstLine) return [];
  return [removePrefix(firstLine, BLOCK_PREFIX)].concat(messageLines.slice(startIndex + 1));
}

/** A command that fails without output has no entry, so the last command can be another one. */
function* readLastCommand(
  entries: LogEntryList,
  blockIndex: number,
): SlicedTask<{ command: string | null; lines: LogLine[] }> {
  const lastIndex = yield* findLastIndex(
    blockIndex,
    (index) => entries.getEntry(index).command !== null,
  );
  if (lastIndex === -1) return { command: null, lines: [] };

  const { command } = entries.getEntry(lastIndex);
  const precedingIndex = yield* findLastIndex(
    lastIndex,
    (index) => entries.getEntry(index).command !== command,
  );
  return { command, lines: yield* readLines(entries, precedingIndex + 1, lastIndex + 1) };
}

function haveCommonLine(firstLines: LogLine[], secondLines: LogLine[]): boolean {
  const firstTexts = new Set(getFinalTexts(firstLines));
  return getFinalTexts(secondLines).some((text) => text !== '' && firstTexts.has(text));
}

function getFinalTexts(lines: LogLine[]): string[] {
  return lines.slice(-COMPARED_LINE_COUNT).map((line) => getAnalysedText(line).trim());
}
