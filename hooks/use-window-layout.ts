import { useWindowDimensions } from 'react-native';

/** Less than the narrowest phone has at the default text size. */
const MIN_SIDE_BY_SIDE_WIDTH = 300;
const MIN_REGULAR_HEIGHT = 500;

/** The window's width divided by the font scale, since larger text acts like a narrower window. */
export function useScaledWidth(): number {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale;
}

/** True when the text is so large that a row must stack its texts instead of sharing its width. */
export function useIsTextLarge(): boolean {
  return useScaledWidth() < MIN_SIDE_BY_SIDE_WIDTH;
}

/** True on a phone in landscape. */
export function useIsHeightCompact(): boolean {
  return useWindowDimensions().height < MIN_REGULAR_HEIGHT;
}
