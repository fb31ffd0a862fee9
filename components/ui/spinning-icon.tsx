import { useFocusEffect } from '@react-navigation/native';
import { type ReactElement, useCallback } from 'react';
import Animated, {
  cancelAnimation,
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { Icon, type IconProps } from './icon';

const ROTATION_DURATION_MS = 1800;

/** Turns while its screen has the focus. Reanimated leaves it still when Reduce Motion is on. */
export function SpinningIcon(iconProps: IconProps): ReactElement {
  const degrees = useSharedValue(0);
  const rotation = useAnimatedStyle(() => ({ transform: [{ rotate: `${degrees.get()}deg` }] }));

  useFocusEffect(
    useCallback(() => {
      const fullRotation = withTiming(360, {
        duration: ROTATION_DURATION_MS,
        easing: Easing.linear,
      });
      degrees.set(0);
      degrees.set(withRepeat(fullRotation, -1));
      return () => cancelAnimation(degrees);
    }, [degrees]),
  );

  return (
    <Animated.View style={rotation}>
      <Icon {...iconProps} />
    </Animated.View>
  );
}
