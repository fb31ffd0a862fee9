import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';

import { RADII, SPRING } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';
import { useServices } from '@/hooks/use-services';
import { useIsTextLarge } from '@/hooks/use-window-layout';

import type { IconName } from './icon';
import { IconTile } from './icon-tile';
import { ListRow } from './list-row';

type ToggleRowProps = {
  title: string;
  subtitle?: string;
  icon?: IconName;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
};

const TRACK_WIDTH = 48;
const THUMB_SIZE = 25;
const TRACK_PADDING = 2;
const THUMB_TRAVEL = TRACK_WIDTH - THUMB_SIZE - 2 * TRACK_PADDING;

/** The whole row is the switch, for a thumb and for a screen reader. */
export function ToggleRow({ title, subtitle, icon, isOn, onChange }: ToggleRowProps): ReactElement {
  const colors = useColors();
  const { haptics } = useServices().adapters;
  const isTextLarge = useIsTextLarge();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [{ translateX: withSpring(isOn ? THUMB_TRAVEL : 0, SPRING) }],
  }));

  function toggleValue(): void {
    haptics?.play('selection');
    onChange(!isOn);
  }

  return (
    <ListRow
      role="switch"
      aria-label={title}
      accessibilityHint={subtitle}
      aria-checked={isOn}
      title={title}
      subtitle={subtitle}
      leading={icon && !isTextLarge && <IconTile name={icon} />}
      trailing={
        <View
          style={[styles.track, { backgroundColor: isOn ? colors.primaryEnd : colors.neutralFill }]}
        >
          <Animated.View
            style={[styles.thumb, { backgroundColor: colors.onFill }, thumbPosition]}
          />
        </View>
      }
      onPress={toggleValue}
    />
  );
}

const styles = StyleSheet.create({
  track: { width: TRACK_WIDTH, padding: TRACK_PADDING, borderRadius: RADII.pill },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: RADII.pill },
});
