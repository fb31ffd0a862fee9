import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { SpringPressable } from '@/components/ui/spring-pressable';
import { SPACING } from '@/constants/theme';
import type { LogRow } from '@/domain/log/log-document';

type CauseCardProps = {
  cause: LogRow;
  onPress: () => void;
};

/** The card does not scroll, so its text gets about one line for each share of this height. */
const WINDOW_HEIGHT_PER_LINE = 200;

export function CauseCard({ cause, onPress }: CauseCardProps): ReactElement {
  const { t } = useTranslation();
  const { height, fontScale } = useWindowDimensions();
  const lineCount = Math.max(1, Math.round(height / fontScale / WINDOW_HEIGHT_PER_LINE));
  return (
    <SpringPressable accessibilityHint={t('log.cause.hint')} onPress={onPress}>
      <Card tone="danger" style={styles.card}>
        <View style={styles.heading}>
          <AppText variant="sectionLabel" color="danger" style={styles.title}>
            {t('log.cause.title')}
          </AppText>
          <AppText variant="secondaryStrong">
            {t('log.cause.line', { number: cause.lineNumber })}
          </AppText>
          <Icon name="arrow-down" size={15} />
        </View>
        <AppText variant="code" numberOfLines={lineCount}>
          {cause.text}
        </AppText>
      </Card>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, paddingHorizontal: SPACING.rowInset, paddingVertical: SPACING.md },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: { flex: 1 },
});
