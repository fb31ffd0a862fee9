import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { type RefObject, useCallback, useEffect, useRef, useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

/**
 * One list item is a block of rows. FlashList creates a layout for every item before its first
 * render, which for 60,000 items blocks Hermes for about 140 ms.
 */
export const ROWS_PER_BLOCK = 20;

/** Within this many points of the end, the list follows new lines. */
const END_DISTANCE = 24;
/** Where a row comes to rest, as a share of the list's height from its top. */
const TARGET_POSITION = 0.35;

export interface ScrollTarget {
  /** Differs between two requests for the same row. */
  id: number;
  rowIndex: number;
}

type ScrollMode = 'following' | 'detached' | ScrollTarget;
type LogListRef = FlashListRef<number>;

export interface LogScroll {
  listRef: RefObject<LogListRef | null>;
  listProps: Pick<
    FlashListProps<number>,
    'onLoad' | 'onScroll' | 'onContentSizeChange' | 'onLayout'
  >;
  isFollowing: boolean;
  /** The row that is being scrolled to. It reports its layout through `onTargetLayout`. */
  target: ScrollTarget | null;
  onTargetLayout(offsetInBlock: number): void;
  scrollToRow(rowIndex: number): void;
  /** Like `scrollToRow`, unless the user has left the end to read something else. */
  scrollToRowIfFollowing(rowIndex: number): void;
  followEnd(): void;
}

function getBlockIndex({ rowIndex }: ScrollTarget): number {
  return Math.floor(rowIndex / ROWS_PER_BLOCK);
}

/** FlashList's own `scrollToEnd` scrolls again 200 ms later, which would undo a jump. */
function scrollToLastBlock(list: LogListRef): void {
  void list.scrollToIndex({ index: (list.props.data?.length ?? 0) - 1, viewPosition: 1 });
}

function isAtEnd(list: LogListRef): boolean {
  const bottom = list.getAbsoluteLastScrollOffset() + list.getWindowSize().height;
  const contentHeight = list.getFirstItemOffset() + list.getChildContainerDimensions().height;
  return contentHeight - bottom <= END_DISTANCE;
}

/** Follows the end of a log until the user scrolls away, and jumps to rows. */
export function useLogScroll(): LogScroll {
  const listRef = useRef<LogListRef>(null);
  const lastScroll = useRef({ offset: 0, endDistance: 0 });
  const lastTargetId = useRef(0);
  const [isLoaded, setIsLoaded] = useState(false);
  const [mode, setMode] = useState<ScrollMode>('following');
  const target = typeof mode === 'string' ? null : mode;

  // A row's position is known only once its block has rendered, so a jump goes there first.
  useEffect(() => {
    const list = listRef.current;
    if (!list || !isLoaded || mode === 'detached') return;
    if (mode === 'following') return scrollToLastBlock(list);
    const index = getBlockIndex(mode);
    const { startIndex, endIndex } = list.computeVisibleIndices();
    if (index < startIndex || index > endIndex) void list.scrollToIndex({ index });
  }, [isLoaded, mode]);

  const onTargetLayout = useCallback(
    async (offsetInBlock: number) => {
      const list = listRef.current;
      if (!list || !target) return;
      const viewOffset = offsetInBlock - list.getWindowSize().height * TARGET_POSITION;
      await list.scrollToIndex({ index: getBlockIndex(target), viewOffset });
      const nextMode = isAtEnd(list) ? 'following' : 'detached';
      setMode((currentMode) => (currentMode === target ? nextMode : currentMode));
    },
    [target],
  );

  const createTarget = useCallback((rowIndex: number): ScrollTarget => {
    lastTargetId.current += 1;
    return { id: lastTargetId.current, rowIndex };
  }, []);

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const offset = nativeEvent.contentOffset.y;
    const endDistance =
      nativeEvent.contentSize.height - nativeEvent.layoutMeasurement.height - offset;
    // New lines change only the distance, and a corrected height estimate only the offset.
    const hasMovedUp =
      offset < lastScroll.current.offset && endDistance > lastScroll.current.endDistance;
    lastScroll.current = { offset, endDistance };
    if (target) return;
    if (endDistance <= END_DISTANCE) setMode('following');
    else if (hasMovedUp) setMode('detached');
  }

  function keepEndInView(): void {
    if (listRef.current && isLoaded && mode === 'following') scrollToLastBlock(listRef.current);
  }

  return {
    listRef,
    listProps: {
      onLoad: () => setIsLoaded(true),
      onScroll: handleScroll,
      onContentSizeChange: keepEndInView,
      onLayout: keepEndInView,
    },
    isFollowing: mode === 'following',
    target: isLoaded ? target : null,
    onTargetLayout,
    scrollToRow: useCallback((rowIndex) => setMode(createTarget(rowIndex)), [createTarget]),
    scrollToRowIfFollowing: useCallback(
      (rowIndex) => {
        const nextTarget = createTarget(rowIndex);
        setMode((currentMode) => (currentMode === 'following' ? nextTarget : currentMode));
      },
      [createTarget],
    ),
    followEnd: () => setMode('following'),
  };
}
