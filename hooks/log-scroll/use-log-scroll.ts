import type { FlashListProps } from '@shopify/flash-list';
import { type RefObject, useCallback, useEffect, useRef, useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

import {
  END_DISTANCE,
  isAwaitingLayout,
  type LogListRef,
  type ScrollMode,
  type ScrollTarget,
  scrollToLastBlock,
  scrollToTarget,
} from './list-position';

type ListHandlerName = 'onLoad' | 'onScroll' | 'onContentSizeChange' | 'onLayout';

export interface LogScroll {
  listRef: RefObject<LogListRef | null>;
  listProps: Pick<FlashListProps<number>, ListHandlerName>;
  isFollowing: boolean;
  /** The row that is being scrolled to. It reports its offset through `onTargetLayout`. */
  target: ScrollTarget | null;
  onTargetLayout(offsetInBlock: number): void;
  scrollToRow(rowIndex: number): void;
  /** Like `scrollToRow`, unless the user has left the end to read something else. */
  scrollToRowIfFollowing(rowIndex: number): void;
  followEnd(): void;
}

/** Follows the end of a log until the user scrolls away, and jumps to rows. */
export function useLogScroll(): LogScroll {
  const listRef = useRef<LogListRef>(null);
  const lastScroll = useRef({ offset: 0, endDistance: 0 });
  const lastTargetId = useRef(0);
  const [isLoaded, setIsLoaded] = useState(false);
  const [mode, setMode] = useState<ScrollMode>('following');
  const target = typeof mode === 'string' ? null : mode;

  useEffect(() => {
    const list = listRef.current;
    if (!list || !isLoaded || mode === 'detached') return;
    if (mode === 'following') {
      scrollToLastBlock(list);
    } else if (!isAwaitingLayout(list, mode)) {
      void scrollToTarget(list, mode).then((nextMode) => {
        setMode((currentMode) => (currentMode === mode ? nextMode : currentMode));
      });
    }
  }, [isLoaded, mode]);

  const onTargetLayout = useCallback((offsetInBlock: number) => {
    setMode((currentMode) =>
      typeof currentMode === 'string' ? currentMode : { ...currentMode, offsetInBlock },
    );
  }, []);

  const createTarget = useCallback((rowIndex: number): ScrollTarget => {
    lastTargetId.current += 1;
    return { id: lastTargetId.current, rowIndex, offsetInBlock: null, attemptCount: 0 };
  }, []);

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
    const offset = contentOffset.y;
    const endDistance = contentSize.height - layoutMeasurement.height - offset;
    const previous = lastScroll.current;
    lastScroll.current = { offset, endDistance };
    if (target) return;
    if (endDistance <= END_DISTANCE) setMode('following');
    // New lines change only the distance, and a corrected height estimate only the offset.
    else if (offset < previous.offset && endDistance > previous.endDistance) setMode('detached');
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
    target,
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
