import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ExampleNotifications } from '@/components/notifications/example-notifications';
import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Screen, ScreenScrollView } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { SIZES, SPACING } from '@/constants/theme';
import { useNotificationPermission } from '@/hooks/use-notification-permission';
import { useServices } from '@/hooks/use-services';
import type { RootScreenProps } from '@/types/navigation';

export function NotificationPermissionScreen({
  navigation,
  route,
}: RootScreenProps<'NotificationPermission'>): ReactElement {
  const { t } = useTranslation();
  const { preferences } = useServices();
  const { grantPermission } = useNotificationPermission();
  const [isRequesting, setIsRequesting] = useState(false);

  function openNextScreen(): void {
    if (route.params.next === 'editor') navigation.replace('ServerEditor');
    else preferences.setDemoMode(true);
  }

  async function allowNotifications(): Promise<void> {
    setIsRequesting(true);
    await grantPermission();
    openNextScreen();
  }

  return (
    <Screen>
      <ScreenHeader />
      <ScreenScrollView>
        <View style={styles.content}>
          <ExampleNotifications />
          <View style={styles.text}>
            <AppText role="heading" variant="title" style={styles.centered}>
              {t('notifications.prompt.title')}
            </AppText>
            <AppText color="textSecondary" style={styles.centered}>
              {t('notifications.prompt.message')}
            </AppText>
          </View>
        </View>
        <View style={styles.actions}>
          <AppText variant="footnote" color="textSecondary" style={styles.centered}>
            {t('notifications.prompt.privacy')}
          </AppText>
          <Button
            label={t('notifications.prompt.allow')}
            isLoading={isRequesting}
            onPress={() => void allowNotifications()}
          />
          <Button
            variant="secondary"
            label={t('notifications.prompt.skip')}
            isDisabled={isRequesting}
            onPress={openNextScreen}
          />
        </View>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    width: '100%',
    maxWidth: SIZES.maxDialogWidth,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: SPACING.xxl,
    paddingBottom: SPACING.xl,
  },
  text: { gap: SPACING.sm, paddingHorizontal: SPACING.sm },
  centered: { textAlign: 'center' },
  actions: { gap: SPACING.md },
});
