import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import {
  type ColorName,
  MAX_FONT_SCALE,
  MAX_TITLE_FONT_SCALE,
  type TextVariant,
  TYPOGRAPHY,
} from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';

export type AppTextProps = TextProps & {
  variant?: TextVariant;
  color?: ColorName;
};

const TITLE_VARIANTS: TextVariant[] = ['hero', 'title', 'heading'];

export function AppText({
  variant = 'body',
  color = 'text',
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const colors = useColors();
  const maxScale = TITLE_VARIANTS.includes(variant) ? MAX_TITLE_FONT_SCALE : MAX_FONT_SCALE;
  return (
    <Text
      maxFontSizeMultiplier={maxScale}
      style={[TYPOGRAPHY[variant], { color: colors[color] }, style]}
      {...textProps}
    />
  );
}
