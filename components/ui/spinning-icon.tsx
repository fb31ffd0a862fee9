import { type ReactElement, useEffect } from 'react';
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

/** Reanimated leaves it still when Reduce Motion is on. */
export function SpinningIcon(iconProps: IconProps): ReactElement {
  const degrees = useSharedValue(0);
  const rotation = useAnimatedStyle(() => ({ transform: [{ rotate: `${degrees.get()}deg` }] }));

  useEffect(() => {
    const turn = withTiming(360, { duration: ROTATION_DURATION_MS, easing: Easing.linear });
    degrees.set(withRepeat(turn, -1));
    return () => cancelAnimation(degrees);
  }, [degrees]);

  return (
    <Animated.View style={rotation}>
      <Icon {...iconProps} />
    </Animated.View>
  );
}
