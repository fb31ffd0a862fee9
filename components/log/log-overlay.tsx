import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/chip';
import { IconButton } from '@/components/ui/icon-button';
import { RADII, SIZES, SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';
import type { LogState } from '@/services/log/log-state';

type LogOverlayProps = {
  state: LogState;
  /** Null while the list is at its end. */
  onFollowEnd: (() => void) | null;
};

/** What floats above the rows. The chip is at the top, where it hides none of the newest. */
export function LogOverlay({ state, onFollowEnd }: LogOverlayProps): ReactElement {
  const { t } = useTranslation();
  const { shadow, card, border } = useColors();
  const boxShadow = `0 4px 16px ${shadow}`;
  const isRateLimited = state.problem?.kind === 'rateLimited';
  return (
    <>
      {state.isReconnecting && (
        <View role="alert" aria-live="polite" style={[styles.chip, { boxShadow }]}>
          <Chip
            tone="warning"
            icon={isRateLimited ? 'hourglass-outline' : 'sync-outline'}
            isSpinning={!isRateLimited}
            label={t(isRateLimited ? 'log.rateLimited' : 'log.reconnecting')}
          />
        </View>
      )}
      {onFollowEnd && (
        <View style={[styles.endButton, { boxShadow, backgroundColor: card, borderColor: border }]}>
          <IconButton
            icon="arrow-down"
            variant="plain"
            label={t('log.goToEnd')}
            onPress={onFollowEnd}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  chip: {
    position: 'absolute',
    top: SPACING.md,
    alignSelf: 'center',
    borderRadius: RADII.chip,
    pointerEvents: 'none',
  },
  endButton: {
    position: 'absolute',
    right: SPACING.md,
    bottom: SPACING.md,
    borderRadius: RADII.pill,
    borderWidth: SIZES.border,
  },
});
