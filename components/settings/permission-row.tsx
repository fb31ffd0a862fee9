import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';
import { useIsTextLarge } from '@/hooks/use-window-layout';

type PermissionRowProps = {
  permission: 'denied' | 'undetermined';
  onGrant: () => void;
};

export function PermissionRow({ permission, onGrant }: PermissionRowProps): ReactElement {
  const { t } = useTranslation();
  const backgroundColor = useColors().warningSurface;
  const isTextLarge = useIsTextLarge();

  return (
    <View style={[styles.row, { backgroundColor }]}>
      <Icon name="notifications-off-outline" size={18} color="warning" />
      <AppText variant="secondaryStrong" color="warning" style={styles.text}>
        {t(`notifications.permission.${permission}`)}
      </AppText>
      <Button
        variant="onTint"
        size="compact"
        label={t('notifications.permission.grant')}
        onPress={onGrant}
        style={isTextLarge && styles.wideButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.rowInset,
    paddingVertical: SPACING.sm,
  },
  text: { flex: 1 },
  wideButton: { width: '100%' },
});
