import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { RADII, SIZES, type Tone, TONES } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';

type CardProps = {
  children: ReactNode;
  tone?: Tone;
  style?: StyleProp<ViewStyle>;
};

export function Card({ children, tone = 'neutral', style }: CardProps): ReactElement {
  const colors = useColors();
  const { background, border } = TONES[tone];
  const backgroundColor = tone === 'neutral' ? colors.card : colors[background];
  return (
    <View style={[styles.card, { backgroundColor, borderColor: colors[border] }, style]}>
      {children}
    </View>
  );
}

/** A card with a divider between its children. */
export function CardList({ children, style }: Omit<CardProps, 'tone'>): ReactElement {
  const colors = useColors();
  return (
    <Card style={style}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <Fragment key={child.key}>
            {index > 0 && <View style={[styles.divider, { backgroundColor: colors.border }]} />}
            {child}
          </Fragment>
        ))}
    </Card>
  );
}

type CardSegmentProps = {
  children: ReactNode;
  isFirst: boolean;
  isLast: boolean;
  borderTone?: Tone;
};

/** One row's share of a `CardList`, for virtualised lists, which cannot wrap their rows. */
export function CardSegment({
  children,
  isFirst,
  isLast,
  borderTone = 'neutral',
}: CardSegmentProps): ReactElement {
  const colors = useColors();
  return (
    <View
      style={[
        styles.segment,
        isFirst && styles.firstSegment,
        isLast && styles.lastSegment,
        { backgroundColor: colors.card, borderColor: colors[TONES[borderTone].border] },
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADII.card, borderWidth: SIZES.border, overflow: 'hidden' },
  divider: { height: SIZES.border },
  segment: { borderWidth: SIZES.border, borderTopWidth: 0, overflow: 'hidden' },
  firstSegment: {
    // As high as the other rows: FlashList can ignore a one-point difference, and leave a gap.
    marginTop: -SIZES.border,
    borderTopWidth: SIZES.border,
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
  },
  lastSegment: { borderBottomLeftRadius: RADII.card, borderBottomRightRadius: RADII.card },
});
