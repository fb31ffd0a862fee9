import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import { DISABLED_OPACITY, SPRING } from '@/constants/theme';

const PRESSED_SCALE_REDUCTION = 0.04;
const PRESSED_OPACITY_REDUCTION = 0.2;

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

type SpringPressableProps = Omit<PressableProps, 'style' | 'onPressIn' | 'onPressOut'> & {
  style?: StyleProp<ViewStyle>;
};

export function SpringPressable({ style, ...pressableProps }: SpringPressableProps): ReactElement {
  const pressProgress = useSharedValue(0);
  const restingOpacity = pressableProps.disabled ? DISABLED_OPACITY : 1;
  const pressStyle = useAnimatedStyle(() => ({
    opacity: restingOpacity - pressProgress.get() * PRESSED_OPACITY_REDUCTION,
    transform: [{ scale: 1 - pressProgress.get() * PRESSED_SCALE_REDUCTION }],
  }));

  return (
    <AnimatedPressable
      role="button"
      onPressIn={() => pressProgress.set(withSpring(1, SPRING))}
      onPressOut={() => pressProgress.set(withSpring(0, SPRING))}
      style={[style, pressStyle]}
      {...pressableProps}
    />
  );
}
