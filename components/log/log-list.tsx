import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useCallback, useMemo } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { SPACING } from '@/constants/theme';
import { getBlockIndex, ROWS_PER_BLOCK } from '@/hooks/log-scroll/list-position';
import type { LogScroll } from '@/hooks/log-scroll/use-log-scroll';

import { LogBlock, type LogBlockProps } from './log-block';

type LogListProps = Omit<LogBlockProps, 'blockIndex' | 'target' | 'onTargetLayout'> & {
  scroll: LogScroll;
};

/** Null for every other block, so a jump renders only the blocks that it changes. */
function keepInBlock<Position extends { rowIndex: number }>(
  position: Position | null,
  blockIndex: number,
): Position | null {
  return position && getBlockIndex(position) === blockIndex ? position : null;
}

export function LogList({
  document,
  options,
  searchResult,
  currentMatch,
  causeRowIndex,
  onCopyLine,
  scroll: { listRef, listProps, target, onTargetLayout },
}: LogListProps): ReactElement {
  const blockCount = Math.ceil(document.rowCount / ROWS_PER_BLOCK);
  const blockIndexes = useMemo(
    () => Array.from({ length: blockCount }, (_, index) => index),
    [blockCount],
  );
  const renderBlock = useCallback(
    ({ item }: { item: number }) => (
      <LogBlock
        blockIndex={item}
        document={document}
        options={options}
        searchResult={searchResult}
        currentMatch={keepInBlock(currentMatch, item)}
        causeRowIndex={causeRowIndex}
        target={keepInBlock(target, item)}
        onTargetLayout={onTargetLayout}
        onCopyLine={onCopyLine}
      />
    ),
    [
      document,
      options,
      searchResult,
      currentMatch,
      causeRowIndex,
      target,
      onTargetLayout,
      onCopyLine,
    ],
  );

  return (
    <FlashList
      ref={listRef}
      testID="log-list"
      data={blockIndexes}
      keyExtractor={String}
      renderItem={renderBlock}
      // `keyboardDismissMode` would also blur the search field at each jump on the desktop.
      onScrollBeginDrag={Keyboard.dismiss}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: SPACING.sm },
});
