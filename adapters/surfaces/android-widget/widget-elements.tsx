import type { ReactElement } from 'react';
import { PixelRatio } from 'react-native';
import {
  type FlexWidgetStyle,
  type HexColor,
  SvgWidget,
  TextWidget,
} from 'react-native-android-widget';

import {
  type ColorName,
  SPACING,
  type TextVariant,
  type ThemeColors,
  type Tone,
  TONES,
  TYPOGRAPHY,
} from '@/constants/theme';
import type { StatusAppearance } from '@/types/widget-snapshot';

type WidgetTextProps = {
  text: string;
  variant: TextVariant;
  color: HexColor;
  maxLines?: number;
};

type StatusIconProps = {
  appearance: StatusAppearance;
  colors: ThemeColors;
};

export const ROW: FlexWidgetStyle = {
  width: 'match_parent',
  flexDirection: 'row',
  alignItems: 'center',
  flexGap: SPACING.sm,
};
export const FILL_ROW: FlexWidgetStyle = { flex: 1, width: 0 };
export const FILL_COLUMN: FlexWidgetStyle = { flex: 1, height: 0, width: 'match_parent' };

/** A widget cannot scroll, so larger text would be cut off. */
const MAX_FONT_SCALE = 1.15;
const ICON_SIZE = 16;
const CIRCLE_PATH = 'M12 2a10 10 0 1 0 0 20a10 10 0 1 0 0-20';

/** Strokes on a 24-unit grid. The widget is drawn natively, without the app's icon font. */
const ICON_PATHS: Record<StatusAppearance['icon'], string> = {
  success: `${CIRCLE_PATH}M8 12.5l3 3l5-6.5`,
  progress: 'M3 12a9 9 0 0 1 16-5.6M20 2v5h-5M21 12a9 9 0 0 1-16 5.6M4 22v-5h5',
  failure: `${CIRCLE_PATH}M8.5 8.5l7 7M15.5 8.5l-7 7`,
  cancelled: `${CIRCLE_PATH}M8 12h8`,
  outdated: `${CIRCLE_PATH}M12 7v5.5h4.5`,
  warning: 'M12 3l10 18H2zM12 10v4.5M12 17.5v.1',
  empty: `${CIRCLE_PATH}M8 12h.1M12 12h.1M16 12h.1`,
};

/** The theme types its colours as strings. Those that the widget uses are hexadecimal. */
export function getHexColor(colors: ThemeColors, name: ColorName): HexColor {
  return colors[name] as HexColor;
}

/** Neutral text keeps the colour `neutralName`, so that colour appears only where it is needed. */
export function getToneColor(colors: ThemeColors, tone: Tone, neutralName: ColorName): HexColor {
  return getHexColor(colors, tone === 'neutral' ? neutralName : TONES[tone].foreground);
}

export function WidgetText({ text, variant, color, maxLines = 1 }: WidgetTextProps): ReactElement {
  const { fontFamily, fontSize } = TYPOGRAPHY[variant];
  const fontScale = Math.min(PixelRatio.getFontScale(), MAX_FONT_SCALE);
  // The library finds a font by its file name in assets/fonts.
  const style = { color, fontSize: fontSize * fontScale, fontFamily: fontFamily.toLowerCase() };
  return (
    <TextWidget
      text={text}
      maxLines={maxLines}
      truncate="END"
      allowFontScaling={false}
      style={style}
    />
  );
}

export function StatusIcon({ appearance, colors }: StatusIconProps): ReactElement {
  const stroke = getToneColor(colors, appearance.tone, 'textSecondary');
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 24 24"><path d="${ICON_PATHS[appearance.icon]}" fill="none" stroke="${stroke}" stroke-width="2" stroke-linecap="round" stroke-linejoin="round"/></svg>`;
  return <SvgWidget svg={svg} style={{ width: ICON_SIZE, height: ICON_SIZE }} />;
}
