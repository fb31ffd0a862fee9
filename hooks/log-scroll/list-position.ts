import type { FlashListRef } from '@shopify/flash-list';

/**
 * One list item is a block of rows. FlashList creates a layout for every item before its first
 * render, which for 60,000 items blocks Hermes for about 140 ms.
 */
export const ROWS_PER_BLOCK = 20;

/** Within this many points of the end, the list follows new lines. */
export const END_DISTANCE = 24;

/** Where a row comes to rest, as a share of the list's height from its top. */
const TARGET_POSITION = 0.35;
/** Each jump measures blocks whose height was estimated, which can move the target. */
const MAX_ATTEMPT_COUNT = 5;

export type LogListRef = FlashListRef<number>;

export interface ScrollTarget {
  /** Differs between two requests for the same row. */
  id: number;
  rowIndex: number;
  /** The row's distance from the top of its block. Null until the block has rendered. */
  offsetInBlock: number | null;
  attemptCount: number;
}

export type ScrollMode = 'following' | 'detached' | ScrollTarget;

export function getBlockIndex({ rowIndex }: Pick<ScrollTarget, 'rowIndex'>): number {
  return Math.floor(rowIndex / ROWS_PER_BLOCK);
}

/** The distance from the top of the viewport to `y`, which is measured from the first block. */
function getViewportY(list: LogListRef, y: number): number {
  return y + list.getFirstItemOffset() - list.getAbsoluteLastScrollOffset();
}

function isRowVisible(list: LogListRef, target: ScrollTarget): boolean {
  const block = list.getLayout(getBlockIndex(target));
  if (!block || target.offsetInBlock === null) return false;
  const viewportY = getViewportY(list, block.y + target.offsetInBlock);
  return viewportY >= 0 && viewportY < list.getWindowSize().height;
}

function isAtEnd(list: LogListRef): boolean {
  const endY = getViewportY(list, list.getChildContainerDimensions().height);
  return endY - list.getWindowSize().height <= END_DISTANCE;
}

/** True when the row is about to report its offset, so a first scroll would only flicker. */
export function isAwaitingLayout(list: LogListRef, target: ScrollTarget): boolean {
  const { startIndex, endIndex } = list.computeVisibleIndices();
  const index = getBlockIndex(target);
  return target.offsetInBlock === null && index >= startIndex && index <= endIndex;
}

/** Makes one attempt. Resolves to the mode that follows, which can be another attempt. */
export async function scrollToTarget(list: LogListRef, target: ScrollTarget): Promise<ScrollMode> {
  const viewOffset = (target.offsetInBlock ?? 0) - list.getWindowSize().height * TARGET_POSITION;
  await list.scrollToIndex({ index: getBlockIndex(target), viewOffset, animated: false });
  const attemptCount = target.attemptCount + 1;
  if (!isRowVisible(list, target) && attemptCount < MAX_ATTEMPT_COUNT) {
    return { ...target, attemptCount };
  }
  return isAtEnd(list) ? 'following' : 'detached';
}

/** FlashList's own `scrollToEnd` scrolls again 200 ms later, which would undo a jump. */
export function scrollToLastBlock(list: LogListRef): void {
  const index = (list.props.data?.length ?? 0) - 1;
  void list.scrollToIndex({ index, viewPosition: 1, animated: false });
}
