import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';
import { type LogDocument, type LogOptions, readRow } from '@/domain/log/log-document';
import type { LogMatch, SearchResult } from '@/domain/log/log-search';
import { createRowExcerpt } from '@/domain/log/row-excerpt';
import { ROWS_PER_BLOCK, type ScrollTarget } from '@/hooks/log-scroll/list-position';

import { LogLine } from './log-line';

export type LogBlockProps = {
  blockIndex: number;
  document: LogDocument;
  options: LogOptions;
  searchResult: SearchResult | null;
  currentMatch: LogMatch | null;
  causeRowIndex?: number;
  target: ScrollTarget | null;
  onTargetLayout: (offsetInBlock: number) => void;
  onCopyLine: (text: string) => void;
};

const MIN_DIGIT_COUNT = 3;

/** One item of the list. Its lines are keyed by index, so they are recycled along with it. */
export const LogBlock = memo(function LogBlock({
  blockIndex,
  document,
  options,
  searchResult,
  currentMatch,
  causeRowIndex,
  target,
  onTargetLayout,
  onCopyLine,
}: LogBlockProps): ReactElement {
  const copyLabel = useTranslation().t('log.copy.line');
  const firstRowIndex = blockIndex * ROWS_PER_BLOCK;
  const remainingRowCount = document.rowCount - firstRowIndex;
  const rows = Array.from({ length: Math.min(ROWS_PER_BLOCK, remainingRowCount) }, (_, offset) =>
    readRow(document, firstRowIndex + offset),
  ).filter(({ lineNumber }) => lineNumber !== null || options.showsCommands);
  const digitCount = Math.max(MIN_DIGIT_COUNT, String(document.lineCount).length);

  return (
    <View style={remainingRowCount <= ROWS_PER_BLOCK && styles.lastBlock}>
      {rows.map((row, indexInBlock) => {
        const isTarget = row.index === target?.rowIndex;
        return (
          <LogLine
            // A view reports its layout when it mounts, but not when it only gains a handler.
            key={isTarget ? `target-${target.id}` : indexInBlock}
            row={row}
            excerpt={createRowExcerpt(row, searchResult, currentMatch)}
            digitCount={digitCount}
            showsTimestamp={options.showsTimestamps}
            isCause={row.index === causeRowIndex}
            onOffsetChange={isTarget ? onTargetLayout : undefined}
            copyLabel={copyLabel}
            onCopy={onCopyLine}
          />
        );
      })}
    </View>
  );
});

const styles = StyleSheet.create({
  lastBlock: { paddingBottom: SPACING.md },
});
