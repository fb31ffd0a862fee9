import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { IconTile } from '@/components/ui/icon-tile';
import { Logo } from '@/components/ui/logo';
import { SPACING } from '@/constants/theme';

const BENEFITS = [
  { key: 'alerts', icon: 'notifications-outline' },
  { key: 'actions', icon: 'arrow-undo-outline' },
  { key: 'privacy', icon: 'lock-closed-outline' },
] as const;

export function Introduction(): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.introduction}>
      <Logo />
      <View style={styles.titles}>
        <AppText role="heading" variant="hero">
          {t('onboarding.title')}
        </AppText>
        <AppText color="textSecondary">{t('onboarding.subtitle')}</AppText>
      </View>
      <View style={styles.benefits}>
        {BENEFITS.map(({ key, icon }) => (
          <View key={key} accessible style={styles.benefit}>
            <IconTile name={icon} tone="accent" />
            <View style={styles.benefitText}>
              <AppText variant="rowTitle">{t(`onboarding.benefits.${key}.title`)}</AppText>
              <AppText variant="secondary" color="textSecondary">
                {t(`onboarding.benefits.${key}.message`)}
              </AppText>
            </View>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: SPACING.xl, paddingHorizontal: SPACING.xs },
  titles: { gap: SPACING.sm },
  benefits: { gap: SPACING.lg + SPACING.xs },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: SPACING.rowInset },
  benefitText: { flex: 1, gap: SPACING.xxs },
});
