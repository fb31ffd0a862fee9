import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorName, RADII, SIZES } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';

import { Icon, type IconName } from './icon';
import { SpinningIcon } from './spinning-icon';
import { SpringPressable } from './spring-pressable';

type IconButtonProps = {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** `circle` is the bordered button of headers and toolbars. */
  variant?: 'circle' | 'plain';
  color?: ColorName;
  isBusy?: boolean;
  isDisabled?: boolean;
};

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'circle',
  color = 'text',
  isBusy = false,
  isDisabled = false,
}: IconButtonProps): ReactElement {
  const colors = useColors();
  const Glyph = isBusy ? SpinningIcon : Icon;
  const circleStyle = [styles.circle, { backgroundColor: colors.card, borderColor: colors.border }];
  return (
    <SpringPressable
      onPress={onPress}
      disabled={isDisabled}
      aria-label={label}
      aria-busy={isBusy}
      style={styles.target}
    >
      <View style={variant === 'circle' && circleStyle}>
        <Glyph name={icon} size={variant === 'circle' ? 19 : 20} color={color} />
      </View>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  target: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    borderRadius: RADII.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  circle: {
    width: SIZES.headerControl,
    height: SIZES.headerControl,
    borderRadius: RADII.pill,
    borderWidth: SIZES.border,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
