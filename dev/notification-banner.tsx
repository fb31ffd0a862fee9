import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { NotificationCard } from '@/components/notifications/notification-card';
import { screenStyles } from '@/components/ui/screen';
import { SpringPressable } from '@/components/ui/spring-pressable';
import { SPACING } from '@/constants/theme';
import { SECOND_MS } from '@/constants/time';

import type { RecordingNotificationScheduler } from './stand-ins/recording-notification-scheduler';

type NotificationBannerProps = {
  scheduler: RecordingNotificationScheduler;
};

const VISIBILITY_MS = 6 * SECOND_MS;

/** Stands in for the system's banner. It shows the recorded notifications one after another. */
export function NotificationBanner({ scheduler }: NotificationBannerProps): ReactElement | null {
  const { top } = useSafeAreaInsets();
  const [index, setIndex] = useState(0);
  const notification = useStore(scheduler.record, ({ scheduled }) => scheduled[index]);

  useEffect(() => {
    if (!notification) return undefined;
    const timer = setTimeout(() => setIndex(index + 1), VISIBILITY_MS);
    return () => clearTimeout(timer);
  }, [notification, index]);

  if (!notification) return null;
  return (
    <View style={[screenStyles.column, styles.banner, { top: top + SPACING.sm }]}>
      <SpringPressable
        onPress={() => {
          scheduler.tap(notification);
          setIndex(index + 1);
        }}
      >
        <NotificationCard title={notification.title} body={notification.body} />
      </SpringPressable>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { position: 'absolute' },
});
