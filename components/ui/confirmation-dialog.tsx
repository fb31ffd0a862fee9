import { type ReactElement, type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';

import { RADII, SIZES, SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';
import { useServices } from '@/hooks/use-services';
import { useIsHeightCompact } from '@/hooks/use-window-layout';

import { AppText } from './app-text';
import { Button } from './button';
import type { IconName } from './icon';
import { IconTile } from './icon-tile';
import { Overlay } from './overlay';

type ConfirmationDialogProps = {
  icon: IconName;
  title: string;
  /** Text, which can contain nested `AppText`. */
  message: ReactNode;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** Options or notes between the message and the buttons. */
  children?: ReactNode;
  /** Called at most once, however often the button is tapped. */
  onConfirm: () => void;
  onCancel: () => void;
};

const ENTRANCE = ZoomIn.duration(160).withInitialValues({ transform: [{ scale: 0.92 }] });

/** Shown while it is mounted. iOS presents one modal at a time, so do not open it from a `Sheet`. */
export function ConfirmationDialog({
  icon,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  children,
  onConfirm,
  onCancel,
}: ConfirmationDialogProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { haptics } = useServices().adapters;
  const isHeightCompact = useIsHeightCompact();
  const hasConfirmed = useRef(false);

  function confirmOnce(): void {
    if (hasConfirmed.current) return;
    hasConfirmed.current = true;
    haptics?.play('impact');
    onConfirm();
  }

  return (
    <Overlay onClose={onCancel} style={styles.position}>
      <Animated.View
        role="alertdialog"
        aria-label={title}
        testID="confirmation-dialog"
        entering={ENTRANCE}
        style={[styles.dialog, { backgroundColor: colors.card, borderColor: colors.border }]}
      >
        <ScrollView bounces={false} contentContainerStyle={styles.content}>
          <View style={styles.summary}>
            {!isHeightCompact && (
              <IconTile name={icon} tone={isDestructive ? 'danger' : 'accent'} shape="disc" />
            )}
            <AppText role="heading" variant="heading" style={styles.title}>
              {title}
            </AppText>
            <AppText color="textSecondary" style={styles.message}>
              {message}
            </AppText>
          </View>
          {children}
        </ScrollView>
        <View style={styles.buttons}>
          <Button
            variant="secondary"
            label={cancelLabel ?? t('common.cancel')}
            onPress={onCancel}
            style={styles.button}
          />
          <Button
            variant={isDestructive ? 'destructive' : 'primary'}
            label={confirmLabel}
            onPress={confirmOnce}
            style={styles.button}
          />
        </View>
      </Animated.View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  position: { justifyContent: 'center', paddingHorizontal: SPACING.xl },
  dialog: {
    width: '100%',
    maxWidth: SIZES.maxDialogWidth,
    maxHeight: '90%',
    borderRadius: RADII.dialog,
    borderWidth: SIZES.border,
    overflow: 'hidden',
  },
  content: { gap: SPACING.lg, padding: SPACING.xl, paddingBottom: SPACING.sm },
  summary: { alignItems: 'center', gap: SPACING.sm },
  title: { alignSelf: 'stretch', marginTop: SPACING.sm, textAlign: 'center' },
  message: { alignSelf: 'stretch', textAlign: 'center' },
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.sm,
    padding: SPACING.xl,
    paddingTop: SPACING.md,
  },
  button: { flexGrow: 1, minWidth: '45%' },
});
