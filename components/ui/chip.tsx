import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, SPACING, type Tone, TONES } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';

import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { SpinningIcon } from './spinning-icon';

type ChipProps = {
  label: string;
  icon?: IconName;
  tone?: Tone;
  /** `code` is for a commit. */
  variant?: 'secondaryStrong' | 'code';
  isSpinning?: boolean;
  /** For a label whose meaning comes from its icon or its typeface. */
  accessibilityLabel?: string;
};

const ICON_SIZE = 14;

/** A short fact. It cannot be pressed. */
export function Chip({
  label,
  icon,
  tone = 'neutral',
  variant = 'secondaryStrong',
  isSpinning = false,
  accessibilityLabel,
}: ChipProps): ReactElement {
  const colors = useColors();
  const { foreground, background } = TONES[tone];
  const Glyph = isSpinning ? SpinningIcon : Icon;
  return (
    <View style={[styles.chip, { backgroundColor: colors[background] }]}>
      {icon && <Glyph name={icon} size={ICON_SIZE} color={foreground} />}
      <AppText
        variant={variant}
        color={foreground}
        numberOfLines={2}
        aria-label={accessibilityLabel}
        style={styles.label}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    maxWidth: '100%',
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.chip,
  },
  label: { flexShrink: 1 },
});
