import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { type ColorName, RADII, SIZES, SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';

import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { PrimaryGradient } from './primary-gradient';
import { SpringPressable } from './spring-pressable';

/** `onTint` sits on a tinted card or banner, and `text` has no background. */
export type ButtonVariant = 'primary' | 'secondary' | 'destructive' | 'onTint' | 'text';

type ButtonProps = {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  size?: 'regular' | 'compact';
  icon?: IconName;
  /** Replaces the variant's text colour. */
  color?: ColorName;
  accessibilityLabel?: string;
  isLoading?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

const VARIANTS: Record<ButtonVariant, { foreground: ColorName; background?: ColorName }> = {
  primary: { foreground: 'onFill', background: 'primaryStart' },
  secondary: { foreground: 'text', background: 'surface' },
  destructive: { foreground: 'onFill', background: 'destructive' },
  onTint: { foreground: 'text', background: 'card' },
  text: { foreground: 'textSecondary' },
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  color = VARIANTS[variant].foreground,
  accessibilityLabel = label,
  isLoading = false,
  isDisabled = false,
  style,
}: ButtonProps): ReactElement {
  const colors = useColors();
  const { background } = VARIANTS[variant];
  return (
    <SpringPressable
      onPress={isLoading ? undefined : onPress}
      disabled={isDisabled}
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      style={[
        styles.button,
        styles[size],
        background && { backgroundColor: colors[background] },
        style,
      ]}
    >
      {variant === 'primary' && <PrimaryGradient />}
      <View style={styles.content}>
        {isLoading && <ActivityIndicator color={colors[color]} />}
        {icon && !isLoading && (
          <Icon name={icon} size={size === 'regular' ? 20 : 17} color={color} />
        )}
        <AppText
          variant={size === 'regular' ? 'button' : 'compactButton'}
          color={color}
          style={styles.label}
        >
          {label}
        </AppText>
      </View>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    justifyContent: 'center',
    maxWidth: '100%',
    paddingVertical: SPACING.sm,
    overflow: 'hidden',
  },
  regular: { minHeight: 52, paddingHorizontal: SPACING.lg, borderRadius: RADII.button },
  compact: {
    minHeight: SIZES.touchTarget,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.input,
  },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
  label: { flexShrink: 1, textAlign: 'center' },
});
