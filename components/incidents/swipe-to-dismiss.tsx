import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { RADII, SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';

type SwipeToDismissProps = {
  onDismiss: () => void;
  children: ReactNode;
};

const DISMISSING_SWIPE_DISTANCE = 96;

export function SwipeToDismiss({ onDismiss, children }: SwipeToDismissProps): ReactElement {
  const { t } = useTranslation();
  const backgroundColor = useColors().surface;
  return (
    <ReanimatedSwipeable
      testID="swipe-to-dismiss"
      rightThreshold={DISMISSING_SWIPE_DISTANCE}
      overshootRight={false}
      onSwipeableOpen={onDismiss}
      containerStyle={styles.container}
      renderRightActions={() => (
        <View aria-hidden style={[styles.background, { backgroundColor }]}>
          <View style={styles.label}>
            <Icon name="archive-outline" size={22} />
            <AppText variant="caption">{t('incidents.dismiss')}</AppText>
          </View>
        </View>
      )}
    >
      {children}
    </ReanimatedSwipeable>
  );
}

const styles = StyleSheet.create({
  container: { borderRadius: RADII.card },
  background: { flex: 1, alignItems: 'flex-end', justifyContent: 'center' },
  label: { alignItems: 'center', gap: SPACING.xs, paddingHorizontal: SPACING.xl },
});
