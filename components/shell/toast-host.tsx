import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { AppText } from '@/components/ui/app-text';
import type { IconName } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { RADII, SIZES, SPACING, type Tone } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';
import { useIsKeyboardVisible } from '@/hooks/use-is-keyboard-visible';
import type { ToastKind } from '@/hooks/use-toast';

type ToastCardProps = Pick<ToastConfigParams<unknown>, 'text1' | 'text2' | 'hide' | 'isVisible'> & {
  kind: ToastKind;
};

const APPEARANCES: Record<ToastKind, { name: IconName; tone: Tone }> = {
  success: { name: 'checkmark-circle', tone: 'neutral' },
  info: { name: 'information-circle', tone: 'neutral' },
  error: { name: 'alert-circle', tone: 'danger' },
};

/** Above the tab bar and the log's toolbar, and clear of the Back button. */
const BOTTOM_BAR_CLEARANCE = 76;
const NO_ANIMATION = { type: 'timing', duration: 0 } as const;

function ToastCard({ kind, text1, text2, hide, isVisible }: ToastCardProps): ReactElement | null {
  const colors = useColors();
  if (text1 === undefined || text1 === '') return null;
  return (
    <Pressable
      role="alert"
      aria-hidden={!isVisible}
      focusable={false}
      onPress={() => hide()}
      style={[
        styles.toast,
        { backgroundColor: colors.raisedCard, borderColor: colors.neutralFill },
        { boxShadow: `0 8px 28px ${colors.shadow}` },
      ]}
    >
      <IconTile {...APPEARANCES[kind]} />
      <View style={styles.text}>
        <AppText variant="bodyStrong">{text1}</AppText>
        {Boolean(text2) && (
          <AppText variant="secondary" color="textSecondary">
            {text2}
          </AppText>
        )}
      </View>
    </Pressable>
  );
}

const TOAST_CONFIG: Record<ToastKind, ToastConfig[string]> = {
  success: (params) => <ToastCard kind="success" {...params} />,
  info: (params) => <ToastCard kind="info" {...params} />,
  error: (params) => <ToastCard kind="error" {...params} />,
};

export function ToastHost(): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  const isKeyboardVisible = useIsKeyboardVisible();
  const isMotionReduced = useReducedMotion();
  return (
    <Toast
      config={TOAST_CONFIG}
      // At the bottom it would be behind Android's keyboard, and cover the field above iOS's.
      position={isKeyboardVisible ? 'top' : 'bottom'}
      topOffset={top + SPACING.sm}
      bottomOffset={bottom + BOTTOM_BAR_CLEARANCE}
      animationConfig={isMotionReduced ? NO_ANIMATION : undefined}
    />
  );
}

const styles = StyleSheet.create({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    width: '92%',
    maxWidth: SIZES.maxDialogWidth,
    padding: SPACING.md,
    borderRadius: RADII.card,
    borderWidth: SIZES.border,
  },
  text: { flex: 1 },
});
