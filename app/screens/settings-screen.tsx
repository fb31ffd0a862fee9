import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { GeneralSection } from '@/components/settings/general-section';
import { NotificationSection } from '@/components/settings/notification-section';
import { PollingSection } from '@/components/settings/polling-section';
import { SyncSection } from '@/components/settings/sync-section';
import { Screen, ScreenScrollView } from '@/components/ui/screen';
import { LargeTitle } from '@/components/ui/screen-header';
import { SPACING } from '@/constants/theme';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenScrollView hasBottomInset={false}>
        <View style={styles.title}>
          <LargeTitle title={t('settings.title')} />
        </View>
        <PollingSection />
        <NotificationSection />
        <GeneralSection />
        <SyncSection />
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  title: { paddingTop: SPACING.lg },
});
