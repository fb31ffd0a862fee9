import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { SPACING, TYPOGRAPHY } from '@/constants/theme';

type MessageRowProps = {
  /** An icon or a step number, beside the first line of `title`. */
  marker: ReactNode;
  title: string;
  message?: string;
  /** A button below the text. */
  children?: ReactNode;
};

export function MessageRow({ marker, title, message, children }: MessageRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <View style={styles.marker}>{marker}</View>
      <View style={styles.content}>
        <View accessible style={styles.text}>
          <AppText variant="bodyStrong">{title}</AppText>
          {message !== undefined && (
            <AppText variant="secondary" color="textSecondary">
              {message}
            </AppText>
          )}
        </View>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.rowInset,
    paddingVertical: SPACING.md,
  },
  marker: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: TYPOGRAPHY.bodyStrong.lineHeight,
    minHeight: TYPOGRAPHY.bodyStrong.lineHeight,
  },
  content: { flex: 1, alignItems: 'flex-start', gap: SPACING.sm },
  text: { alignSelf: 'stretch', gap: SPACING.xxs },
});
