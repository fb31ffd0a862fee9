import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type DimensionValue, StyleSheet, View } from 'react-native';

import { RADII, SIZES, SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';

const LINE_WIDTHS: DimensionValue[] = ['72%', '48%', '84%', '36%', '64%', '78%', '28%'];
const LINE_COUNT = 21;

export function LogSkeleton(): ReactElement {
  const { t } = useTranslation();
  const { logBackground, border, surface } = useColors();
  const fill = { backgroundColor: surface };
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.log, { backgroundColor: logBackground, borderColor: border }]}
    >
      {Array.from({ length: LINE_COUNT }, (_, index) => (
        <View key={index} style={[styles.row, { opacity: 1 - index / LINE_COUNT }]}>
          <View style={[styles.bar, styles.lineNumber, fill]} />
          <View style={[styles.bar, fill, { width: LINE_WIDTHS[index % LINE_WIDTHS.length] }]} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  log: {
    flex: 1,
    gap: SPACING.sm,
    padding: SPACING.rowInset,
    borderTopWidth: SIZES.border,
    overflow: 'hidden',
  },
  row: { flexDirection: 'row', gap: SPACING.md },
  bar: { height: 10, borderRadius: RADII.bar },
  lineNumber: { width: 20 },
});
