import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { PrimaryGradient } from '@/components/ui/primary-gradient';
import { SpringPressable } from '@/components/ui/spring-pressable';
import { RADII, SIZES, SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';
import type { ActionType } from '@/types/action';

import { ACTION_ICONS } from './action-icons';

type ActionTileProps = {
  actionType: ActionType;
  isPrimary: boolean;
  isPending: boolean;
  isDisabled: boolean;
  /** Two tiles to a row, for large text. */
  isWide: boolean;
  onPress: () => void;
};

const ICON_SIZE = 22;

export function ActionTile(props: ActionTileProps): ReactElement {
  const { actionType, isPrimary, isPending, isDisabled, isWide, onPress } = props;
  const { t } = useTranslation();
  const colors = useColors();
  const label = t(`actions.label.${actionType}`);
  const color = isPrimary ? 'onFill' : 'text';
  return (
    <SpringPressable
      aria-label={label}
      aria-busy={isPending}
      disabled={isDisabled && !isPending}
      onPress={isPending ? undefined : onPress}
      style={[
        styles.tile,
        isWide && styles.wideTile,
        isPrimary
          ? { backgroundColor: colors.primaryStart, borderColor: colors.primaryStart }
          : { backgroundColor: colors.card, borderColor: colors.border },
      ]}
    >
      {isPrimary && <PrimaryGradient />}
      <View style={styles.icon}>
        {isPending ? (
          <ActivityIndicator color={colors[color]} />
        ) : (
          <Icon name={ACTION_ICONS[actionType]} size={ICON_SIZE} color={color} />
        )}
      </View>
      <AppText variant="caption" color={color} style={styles.label}>
        {label}
      </AppText>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexBasis: 0,
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.xxs,
    paddingVertical: SPACING.md,
    borderRadius: RADII.button,
    borderWidth: SIZES.border,
    overflow: 'hidden',
  },
  wideTile: { flexBasis: '40%' },
  icon: { height: ICON_SIZE, justifyContent: 'center' },
  label: { textAlign: 'center' },
});
