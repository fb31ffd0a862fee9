import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import { SPRING } from '@/constants/theme';
import { getUrgencyGroup, URGENCY_GROUPS } from '@/domain/resources/urgency';
import type { Resource } from '@/types/resource';

type GroupChangeAnimationProps = {
  resource: Resource;
  children: ReactNode;
};

const TRAVEL_DISTANCE = 40;

/**
 * Slides a row in from the direction of its previous group. A layout transition would also
 * animate the cells that the list recycles while it scrolls.
 */
export function GroupChangeAnimation({
  resource,
  children,
}: GroupChangeAnimationProps): ReactElement {
  const { uuid } = resource;
  const groupIndex = URGENCY_GROUPS.indexOf(getUrgencyGroup(resource));
  const previous = useRef({ uuid, groupIndex });
  const offset = useSharedValue(0);
  const slide = useAnimatedStyle(() => ({
    opacity: 1 - Math.abs(offset.get()) / TRAVEL_DISTANCE,
    transform: [{ translateY: offset.get() }],
  }));

  useEffect(() => {
    const direction = Math.sign(previous.current.groupIndex - groupIndex);
    if (previous.current.uuid === uuid && direction !== 0) {
      offset.set(direction * TRAVEL_DISTANCE);
      offset.set(withSpring(0, SPRING));
    }
    previous.current = { uuid, groupIndex };
  }, [uuid, groupIndex, offset]);

  return <Animated.View style={slide}>{children}</Animated.View>;
}
