import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import { type ColorName, MAX_FONT_SCALE, type TextVariant, TYPOGRAPHY } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';

export type AppTextProps = TextProps & {
  variant?: TextVariant;
  color?: ColorName;
};

export function AppText({
  variant = 'body',
  color = 'text',
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const colors = useColors();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[TYPOGRAPHY[variant], { color: colors[color] }, style]}
      {...textProps}
    />
  );
}
