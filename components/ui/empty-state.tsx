import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SIZES, SPACING, type Tone } from '@/constants/theme';
import type { LabelledAction } from '@/types/labelled-action';

import { AppText } from './app-text';
import { Button } from './button';
import type { IconName } from './icon';
import { IconTile } from './icon-tile';

type EmptyStateProps = {
  icon: IconName;
  title: string;
  message: string;
  tone?: Tone;
  action?: LabelledAction;
};

/** Says why there is nothing to show, and what to do next. It centres itself in the free space. */
export function EmptyState({ icon, title, message, tone, action }: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      <IconTile name={icon} tone={tone} shape="disc" />
      <AppText role="heading" variant="heading" style={styles.title}>
        {title}
      </AppText>
      <AppText color="textSecondary" style={styles.message}>
        {message}
      </AppText>
      {action && <Button variant="secondary" style={styles.action} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xl,
    paddingVertical: 48,
  },
  title: { marginTop: SPACING.lg, textAlign: 'center' },
  message: { marginTop: SPACING.sm, maxWidth: SIZES.maxDialogWidth, textAlign: 'center' },
  action: { marginTop: SPACING.xl, minWidth: 180 },
});
