import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { IconButton } from '@/components/ui/icon-button';
import { MAX_LOG_MATCH_COUNT } from '@/constants/limits';
import { SIZES, SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';
import type { LogState } from '@/services/log/log-state';

type MatchNavigatorProps = {
  state: LogState;
  onMove: (offset: 1 | -1) => void;
};

/** "1/3" with the buttons for the previous and the next match. */
export function MatchNavigator({ state, onMove }: MatchNavigatorProps): ReactElement {
  const { t } = useTranslation();
  const { textSecondary } = useColors();
  const { searchResult, currentMatchIndex, isSearching } = state;
  const matchCount = searchResult?.matches.length ?? 0;
  const position = currentMatchIndex + 1;
  const total = matchCount < MAX_LOG_MATCH_COUNT ? String(matchCount) : `${matchCount}+`;

  if (isSearching || matchCount === 0) {
    return (
      <View style={[styles.navigator, styles.status]}>
        {isSearching ? (
          <ActivityIndicator color={textSecondary} aria-label={t('log.search.searching')} />
        ) : (
          <AppText variant="secondary" color="textSecondary" aria-live="polite">
            {t('log.search.noMatch')}
          </AppText>
        )}
      </View>
    );
  }
  return (
    <View style={styles.navigator}>
      <AppText
        variant="secondary"
        color="textSecondary"
        aria-live="polite"
        aria-label={t('log.search.position', { position, total })}
        style={styles.position}
      >
        {`${position}/${total}`}
      </AppText>
      <IconButton
        icon="chevron-up"
        variant="plain"
        label={t('log.search.previous')}
        onPress={() => onMove(-1)}
      />
      <IconButton
        icon="chevron-down"
        variant="plain"
        label={t('log.search.next')}
        onPress={() => onMove(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // It overlaps the search field's border, so the field keeps its height.
  navigator: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: SIZES.touchTarget,
    marginVertical: -SIZES.border,
  },
  status: { paddingRight: SPACING.md },
  position: { fontVariant: ['tabular-nums'] },
});
