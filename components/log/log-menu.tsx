import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { CardList } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { Sheet } from '@/components/ui/sheet';
import { ToggleRow } from '@/components/ui/toggle-row';
import { SPACING } from '@/constants/theme';
import type { LogOptions } from '@/domain/log/log-document';
import type { LogReference } from '@/services/log.service';

type LogMenuProps = {
  reference: LogReference;
  options: LogOptions;
  onChangeOptions: (options: Partial<LogOptions>) => void;
  onOpenInCoolify: () => void;
  onClose: () => void;
};

/** A runtime log is plain text, so it has no commands or timestamps to show. */
export function LogMenu({
  reference: { serverId, resourceUuid, deploymentUuid },
  options,
  onChangeOptions,
  onOpenInCoolify,
  onClose,
}: LogMenuProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function openApp(): void {
    onClose();
    navigation.navigate('ResourceDetail', { serverId, resourceUuid }, { pop: true });
  }

  function openInCoolify(): void {
    onClose();
    onOpenInCoolify();
  }

  return (
    <Sheet title={t('log.menu.title')} onClose={onClose}>
      {deploymentUuid !== undefined && (
        <>
          <CardList>
            <ToggleRow
              icon="terminal-outline"
              title={t('log.menu.commands')}
              subtitle={t('log.menu.commandsHint')}
              isOn={options.showsCommands}
              onChange={(showsCommands) => onChangeOptions({ showsCommands })}
            />
            <ToggleRow
              icon="time-outline"
              title={t('log.menu.timestamps')}
              subtitle={t('log.menu.timestampsHint')}
              isOn={options.showsTimestamps}
              onChange={(showsTimestamps) => onChangeOptions({ showsTimestamps })}
            />
          </CardList>
          <AppText variant="footnote" color="textSecondary" style={styles.footnote}>
            {t('log.menu.footnote')}
          </AppText>
        </>
      )}
      <CardList>
        <ListRow
          hasChevron
          leading={<IconTile name="cube-outline" />}
          title={t('log.menu.openApp')}
          onPress={openApp}
        />
        <ListRow
          leading={<IconTile name="open-outline" />}
          title={t('log.openInCoolify')}
          onPress={openInCoolify}
        />
      </CardList>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  footnote: { marginTop: -SPACING.xs, paddingHorizontal: SPACING.rowInset },
});
