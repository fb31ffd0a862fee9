import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PrivacyStatement } from '@/components/about/privacy-statement';
import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { DisclosureRow } from '@/components/ui/disclosure-row';
import { Logo } from '@/components/ui/logo';
import { Screen, ScreenScrollView } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { SPACING } from '@/constants/theme';
import { useServices } from '@/hooks/use-services';
import type { RootScreenProps } from '@/types/navigation';

export function AboutScreen({ navigation }: RootScreenProps<'About'>): ReactElement {
  const { t } = useTranslation();
  const { appVersion } = useServices().adapters.device;
  return (
    <Screen>
      <ScreenHeader title={t('about.title')} />
      <ScreenScrollView>
        <View style={styles.identity}>
          <Logo />
          <AppText variant="title" style={styles.name}>
            {t('about.appName')}
          </AppText>
          <AppText selectable color="textSecondary">
            {t('about.version', { version: appVersion })}
          </AppText>
        </View>
        <PrivacyStatement />
        <Card style={styles.licences}>
          <DisclosureRow
            icon="document-text-outline"
            title={t('about.licences')}
            onPress={() => navigation.navigate('Licences')}
          />
        </Card>
        <AppText variant="secondary" color="textTertiary" style={styles.note}>
          {t('about.independence')}
        </AppText>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', paddingVertical: SPACING.md },
  name: { marginTop: SPACING.md },
  licences: { marginTop: SPACING.md },
  note: { marginTop: SPACING.lg, paddingHorizontal: SPACING.lg, textAlign: 'center' },
});
