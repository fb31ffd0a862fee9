import type { Point, Rectangle } from 'electron';

export const POPOVER_SIZE = { width: 400, height: 680 };
/** The distance that the popover keeps from the menu bar, the taskbar and the display's edges. */
const MARGIN = 6;

function clampToRange(value: number, minimum: number, maximum: number): number {
  return Math.min(Math.max(value, minimum), maximum);
}

/** Linux reports no bounds for a tray icon, so the cursor position is used there. */
export function getAnchorPoint({ x, y, width, height }: Rectangle, cursor: Point): Point {
  if (width === 0) return cursor;
  return { x: Math.round(x + width / 2), y: Math.round(y + height / 2) };
}

/**
 * Centres the popover on `anchor` and moves it into `workArea`. The work area excludes the bar
 * that holds the icon, so the popover ends up beside the icon on whichever edge that bar is.
 */
export function getPopoverBounds(anchor: Point, workArea: Rectangle): Rectangle {
  const left = workArea.x + MARGIN;
  const top = workArea.y + MARGIN;
  const right = workArea.x + workArea.width - MARGIN;
  const bottom = workArea.y + workArea.height - MARGIN;
  const width = Math.min(POPOVER_SIZE.width, right - left);
  const height = Math.min(POPOVER_SIZE.height, bottom - top);
  return {
    x: Math.round(clampToRange(anchor.x - width / 2, left, right - width)),
    y: Math.round(clampToRange(anchor.y - height / 2, top, bottom - height)),
    width,
    height,
  };
}
