import { getAnchorPoint, getPopoverBounds } from './popover-bounds';

const BELOW_MENU_BAR = { x: 0, y: 24, width: 1440, height: 876 };

describe('getPopoverBounds', () => {
  it('centres the popover below an icon in the menu bar', () => {
    const expected = { x: 800, y: 30, width: 400, height: 680 };
    expect(getPopoverBounds({ x: 1000, y: 12 }, BELOW_MENU_BAR)).toEqual(expected);
  });

  it('keeps the popover on the display when the icon is near its edge', () => {
    expect(getPopoverBounds({ x: 1430, y: 12 }, BELOW_MENU_BAR).x).toBe(1034);
  });

  it('opens above a taskbar at the bottom', () => {
    const workArea = { x: 0, y: 0, width: 1920, height: 1032 };
    expect(getPopoverBounds({ x: 1600, y: 1056 }, workArea)).toMatchObject({ x: 1400, y: 346 });
  });

  it('opens beside a taskbar on the left', () => {
    const workArea = { x: 60, y: 0, width: 1860, height: 1080 };
    expect(getPopoverBounds({ x: 30, y: 600 }, workArea)).toMatchObject({ x: 66, y: 260 });
  });

  it('stays on a display that has negative coordinates', () => {
    const workArea = { x: -1920, y: -1056, width: 1920, height: 1056 };
    expect(getPopoverBounds({ x: -50, y: -1068 }, workArea)).toMatchObject({ x: -406, y: -1050 });
  });

  it('shrinks the popover to a low work area', () => {
    const workArea = { ...BELOW_MENU_BAR, height: 560 };
    expect(getPopoverBounds({ x: 700, y: 12 }, workArea)).toMatchObject({ y: 30, height: 548 });
  });
});

describe('getAnchorPoint', () => {
  const cursor = { x: 500, y: 10 };

  it('returns the centre of the icon', () => {
    const iconBounds = { x: 1000, y: 0, width: 30, height: 24 };
    expect(getAnchorPoint(iconBounds, cursor)).toEqual({ x: 1015, y: 12 });
  });

  it('returns the cursor position when the icon has no bounds', () => {
    expect(getAnchorPoint({ x: 0, y: 0, width: 0, height: 0 }, cursor)).toEqual(cursor);
  });
});
