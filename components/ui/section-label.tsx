import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';

import { AppText } from './app-text';

type SectionLabelProps = {
  title: string;
  detail?: string;
};

/** Brings its own spacing, above and below. */
export function SectionLabel({ title, detail }: SectionLabelProps): ReactElement {
  return (
    <View style={styles.container}>
      <AppText role="heading" variant="sectionLabel" color="textSecondary">
        {title}
      </AppText>
      {detail !== undefined && (
        <AppText variant="caption" color="textSecondary">
          {detail}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    paddingHorizontal: SPACING.xs,
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.sm,
  },
});
