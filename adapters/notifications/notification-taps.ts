import notifee, { EventType, type Notification } from '@notifee/react-native';

import { SECOND_MS } from '@/constants/time';
import type { NotificationScheduler, NotificationTarget } from '@/types/adapters/notifications';

import { createEventQueue } from '../event-queue';
import { addNotifeeEventListener } from './notifee-events';
import { parseNotificationTarget } from './notification-content';

/**
 * The tap that launches the app arrives as an event and as the initial notification, about a second
 * apart. An ongoing notification can be tapped again, so its id is not ignored for longer than this.
 */
const DUPLICATE_WINDOW_MS = 5 * SECOND_MS;

interface Tap {
  notificationId: Notification['id'];
  target: NotificationTarget;
}

export function createNotificationTaps(): Pick<NotificationScheduler, 'onTap'> {
  const taps = createEventQueue<Tap>();
  let hasReadInitialNotification = false;

  function enqueueTap(notification: Notification | undefined): void {
    const target = parseNotificationTarget(notification?.data);
    if (target) taps.push({ notificationId: notification?.id, target });
  }

  addNotifeeEventListener(({ type, detail }) => {
    if (type === EventType.PRESS) enqueueTap(detail.notification);
  });

  return {
    onTap(handler) {
      // Read on subscription, not at launch: Android takes it from an activity, which starts later.
      if (!hasReadInitialNotification) {
        hasReadInitialNotification = true;
        void notifee.getInitialNotification().then((initial) => enqueueTap(initial?.notification));
      }

      const deliveryTimes = new Map<Tap['notificationId'], number>();
      return taps.subscribe(({ notificationId, target }) => {
        const lastDeliveryTime = deliveryTimes.get(notificationId) ?? -Infinity;
        if (Date.now() - lastDeliveryTime < DUPLICATE_WINDOW_MS) return;
        deliveryTimes.set(notificationId, Date.now());
        handler(target);
      });
    },
  };
}
