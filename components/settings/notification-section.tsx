import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { CardList } from '@/components/ui/card';
import type { IconName } from '@/components/ui/icon';
import { SectionLabel } from '@/components/ui/section-label';
import { ToggleRow } from '@/components/ui/toggle-row';
import { SPACING } from '@/constants/theme';
import { CHANNEL_PREFERENCES } from '@/domain/notifications/plan-notifications';
import { useAppState } from '@/hooks/use-app-state';
import { useClock } from '@/hooks/use-clock';
import { useLocale } from '@/hooks/use-locale';
import { useNotificationPermission } from '@/hooks/use-notification-permission';
import { useServices } from '@/hooks/use-services';
import type { NotificationChannel } from '@/types/adapters/notifications';
import { formatClockTime } from '@/utils/format-time';

import { PermissionRow } from './permission-row';

const TOGGLES: { channel: NotificationChannel; icon: IconName }[] = [
  { channel: 'finished', icon: 'checkmark-circle-outline' },
  { channel: 'failed', icon: 'close-circle-outline' },
  { channel: 'health', icon: 'pulse-outline' },
];

/** The lines that say when notifications can arrive. */
function useDeliveryNotes(): string[] {
  const locale = useLocale();
  const { t } = locale;
  const { backgroundScheduler } = useServices().adapters;
  const { demoMode, lastBackgroundCheckAt: checkedAt } = useAppState(({ device }) => device);
  const isPollingOff = useAppState(({ preferences }) => preferences.pollSeconds === 0);
  const time = useClock(
    (nowMs) => checkedAt && formatClockTime(Date.parse(checkedAt), nowMs, locale),
  );

  if (isPollingOff) return [t('notifications.background.pollingOff')];
  if (demoMode || !backgroundScheduler) return [t('notifications.background.whileOpen')];
  return [
    time === null
      ? t('notifications.background.neverChecked')
      : t('notifications.background.lastCheck', { time }),
    t('notifications.background.mayBeLate'),
  ];
}

export function NotificationSection(): ReactElement {
  const { t } = useTranslation();
  const { setPreference } = useServices().preferences;
  const preferences = useAppState((state) => state.preferences);
  const { permission, grantPermission } = useNotificationPermission();
  const deliveryNotes = useDeliveryNotes();

  return (
    <View>
      <SectionLabel
        title={t('notifications.title')}
        detail={permission === 'granted' ? t('notifications.permission.granted') : undefined}
      />
      <CardList>
        {permission !== null && permission !== 'granted' && (
          <PermissionRow permission={permission} onGrant={() => void grantPermission()} />
        )}
        {TOGGLES.map(({ channel, icon }) => (
          <ToggleRow
            key={channel}
            icon={icon}
            title={t(`notifications.channel.${channel}`)}
            isOn={preferences[CHANNEL_PREFERENCES[channel]]}
            onChange={(isOn) => setPreference(CHANNEL_PREFERENCES[channel], isOn)}
          />
        ))}
      </CardList>
      <View style={styles.notes}>
        {deliveryNotes.map((note) => (
          <AppText key={note} variant="footnote" color="textSecondary">
            {note}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notes: { gap: SPACING.xxs, paddingHorizontal: SPACING.xs, paddingTop: SPACING.sm },
});
