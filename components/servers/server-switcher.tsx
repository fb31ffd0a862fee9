import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { Sheet } from '@/components/ui/sheet';
import { SpringPressable } from '@/components/ui/spring-pressable';
import { RADII, SIZES, SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';
import type { Server } from '@/types/server';

import { ServerDot } from './server-dot';
import { ServerList } from './server-list';

type ServerSwitcherProps = {
  server: Server;
};

/** The header pill and the sheet that it opens. */
export function ServerSwitcher({ server }: ServerSwitcherProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = (): void => setIsOpen(false);

  return (
    <View style={styles.container}>
      <SpringPressable
        aria-label={t('servers.switchLabel', { name: server.name })}
        onPress={() => setIsOpen(true)}
        style={styles.target}
      >
        <View style={[styles.pill, { backgroundColor: colors.card, borderColor: colors.border }]}>
          <ServerDot serverId={server.id} />
          <AppText variant="compactButton" numberOfLines={1} style={styles.name}>
            {server.name}
          </AppText>
          <Icon name="chevron-down" size={14} color="textSecondary" />
        </View>
      </SpringPressable>
      {isOpen && (
        <Sheet title={t('servers.title')} onClose={closeSheet}>
          <ServerList onChoice={closeSheet} />
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, flexDirection: 'row' },
  target: {
    flexShrink: 1,
    padding: (SIZES.touchTarget - SIZES.headerControl) / 2,
    borderRadius: RADII.pill,
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: SIZES.headerControl,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.pill,
    borderWidth: SIZES.border,
  },
  name: { flexShrink: 1 },
});
