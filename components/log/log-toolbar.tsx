import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { BottomBar } from '@/components/ui/bottom-bar';
import { IconButton } from '@/components/ui/icon-button';
import { screenStyles } from '@/components/ui/screen';
import { SearchField } from '@/components/ui/search-field';
import { SPACING } from '@/constants/theme';
import type { LogSharing } from '@/hooks/use-log-sharing';
import { useScaledWidth } from '@/hooks/use-window-layout';
import type { LogState } from '@/services/log/log-state';

import { MatchNavigator } from './match-navigator';

type LogToolbarProps = {
  state: LogState;
  sharing: LogSharing;
  onChangeQuery: (query: string) => void;
  onMoveToMatch: (offset: 1 | -1) => void;
};

/** In a narrower window the match controls would leave no room for the query, and move above it. */
const MIN_SINGLE_ROW_WIDTH = 375;

export function LogToolbar({
  state,
  sharing,
  onChangeQuery,
  onMoveToMatch,
}: LogToolbarProps): ReactElement {
  const { t } = useTranslation();
  const isSingleRow = useScaledWidth() >= MIN_SINGLE_ROW_WIDTH;
  const navigator = state.query !== '' && <MatchNavigator state={state} onMove={onMoveToMatch} />;
  const isCopying = sharing.pendingAction === 'copy';
  const isExporting = sharing.pendingAction === 'export';

  return (
    <BottomBar background="card">
      {sharing.isClipboardRefused && (
        <View style={[screenStyles.column, styles.row, styles.refusal]}>
          <View style={styles.banner}>
            <Banner
              icon="clipboard-outline"
              title={t('log.copy.refusedTitle')}
              message={t('log.copy.refusedMessage')}
              action={{ label: t('log.export.action'), onPress: sharing.exportLog }}
            />
          </View>
          <IconButton
            icon="close"
            variant="plain"
            color="textSecondary"
            label={t('common.close')}
            onPress={sharing.dismissRefusal}
          />
        </View>
      )}
      {!isSingleRow && navigator && (
        <View style={[screenStyles.column, styles.row, styles.navigatorRow]}>{navigator}</View>
      )}
      <View style={[screenStyles.column, styles.row]}>
        <SearchField
          aria-label={t('log.search.label')}
          placeholder={t('log.search.label')}
          value={state.query}
          onChangeText={onChangeQuery}
        >
          {isSingleRow && navigator}
        </SearchField>
        <View style={styles.actions}>
          <IconButton
            icon={isCopying ? 'sync-outline' : 'copy-outline'}
            isBusy={isCopying}
            label={t('log.copy.label')}
            onPress={sharing.copyLog}
          />
          <IconButton
            icon={isExporting ? 'sync-outline' : 'share-outline'}
            isBusy={isExporting}
            label={t('log.export.label')}
            onPress={sharing.exportLog}
          />
        </View>
      </View>
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, paddingRight: SPACING.md },
  refusal: { alignItems: 'flex-start', paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
  banner: { flex: 1 },
  navigatorRow: { justifyContent: 'flex-end', marginTop: -SPACING.xs },
  actions: { flexDirection: 'row' },
});
