import type { Notification, NotificationAndroid } from '@notifee/react-native';
import { Platform } from 'react-native';
import { z } from 'zod';

import { NOTIFICATION_ICON } from '@/constants/android-resources';
import { COLORS } from '@/constants/theme';
import type { NotificationTarget } from '@/types/adapters/notifications';

export const ANDROID_NOTIFICATION_DEFAULTS: NotificationAndroid = {
  smallIcon: NOTIFICATION_ICON,
  color: COLORS.light.accent,
  // Without a press action, a tap does not open the app.
  pressAction: { id: 'default' },
};

const optionalUuidSchema = z.string().min(1).nullable().default(null);
const targetSchema = z.object({
  serverId: z.string().min(1),
  resourceUuid: optionalUuidSchema,
  deploymentUuid: optionalUuidSchema,
});

/** notifee rejects a null value in `data`, so an absent uuid is omitted. */
export function toNotificationData(target: NotificationTarget): Record<string, string> {
  const { serverId, resourceUuid, deploymentUuid } = target;
  return {
    serverId,
    ...(resourceUuid !== null && { resourceUuid }),
    ...(deploymentUuid !== null && { deploymentUuid }),
  };
}

export function parseNotificationTarget(data: Notification['data']): NotificationTarget | null {
  return targetSchema.safeParse(data).data ?? null;
}

/** On Android notifee parses text as HTML, which would drop the `<T>` of a commit message. */
export function escapeNotificationText(text: string): string {
  if (Platform.OS !== 'android') return text;
  return text
    .replaceAll('&', '&amp;')
    .replaceAll('<', '&lt;')
    .replaceAll('>', '&gt;')
    .replaceAll('\n', '<br>');
}
