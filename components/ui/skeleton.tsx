import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { type DimensionValue, StyleSheet, View } from 'react-native';
import Animated, {
  cancelAnimation,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { RADII, SIZES, SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';

import { CardList } from './card';

const PULSE_DURATION_MS = 900;
const PULSE_MIN_OPACITY = 0.5;
const TITLE_WIDTHS: DimensionValue[] = ['46%', '62%', '38%', '54%'];

type SkeletonListProps = {
  rowCount: number;
};

/** Stands in for a card of `ListRow`s while they load, at the same height. */
export function SkeletonList({ rowCount }: SkeletonListProps): ReactElement {
  const { t } = useTranslation();
  const fill = { backgroundColor: useColors().border };
  const opacity = useSharedValue(1);
  const pulse = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    const fade = withTiming(PULSE_MIN_OPACITY, { duration: PULSE_DURATION_MS });
    opacity.set(withRepeat(fade, -1, true));
    return () => cancelAnimation(opacity);
  }, [opacity]);

  return (
    <Animated.View accessible role="progressbar" aria-label={t('common.loading')} style={pulse}>
      <CardList>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} style={styles.row}>
            <View style={[styles.tile, fill]} />
            <View style={styles.lines}>
              <View
                style={[styles.line, fill, { width: TITLE_WIDTHS[index % TITLE_WIDTHS.length] }]}
              />
              <View style={[styles.line, styles.subtitleLine, fill]} />
            </View>
          </View>
        ))}
      </CardList>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    height: 60,
    paddingHorizontal: SPACING.rowInset,
  },
  tile: { width: SIZES.iconTile, height: SIZES.iconTile, borderRadius: RADII.tile },
  lines: { flex: 1, gap: SPACING.sm },
  line: { height: 12, borderRadius: RADII.bar },
  subtitleLine: { width: '30%', height: 10 },
});
