import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, SIZES, type Tone, TONES } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';

import { Icon, type IconName } from './icon';
import { SpinningIcon } from './spinning-icon';

type IconTileProps = {
  name: IconName;
  tone?: Tone;
  /** `disc` is the large circle above a dialog's or an empty state's title. */
  shape?: 'tile' | 'disc';
  isSpinning?: boolean;
};

const ICON_SIZES = { tile: 18, disc: 30 };

export function IconTile({
  name,
  tone = 'neutral',
  shape = 'tile',
  isSpinning = false,
}: IconTileProps): ReactElement {
  const colors = useColors();
  const { foreground, background } = TONES[tone];
  const Glyph = isSpinning ? SpinningIcon : Icon;
  return (
    <View style={[styles.centered, styles[shape], { backgroundColor: colors[background] }]}>
      <Glyph name={name} size={ICON_SIZES[shape]} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
  tile: { width: SIZES.iconTile, height: SIZES.iconTile, borderRadius: RADII.tile },
  disc: { width: 64, height: 64, borderRadius: RADII.pill },
});
