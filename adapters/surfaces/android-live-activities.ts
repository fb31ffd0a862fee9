import notifee, {
  AndroidCategory,
  AndroidImportance,
  AuthorizationStatus,
  EventType,
  type Notification,
  type NotificationAndroid,
  TriggerType,
} from '@notifee/react-native';

import { STALLED_DEPLOYMENT_AGE_MS } from '@/constants/polling';
import { COLORS } from '@/constants/theme';
import type { LiveActivities } from '@/types/adapters/surfaces';
import type { LiveActivity, LiveActivityTarget } from '@/types/live-activity';
import { joinLabels } from '@/utils/join-labels';

import { addNotifeeEventListener } from '../notifications/notifee-events';
import {
  ANDROID_NOTIFICATION_DEFAULTS,
  escapeNotificationText,
  parseNotificationTarget,
  toNotificationData,
} from '../notifications/notification-content';

const CHANNEL_ID = 'activity';

function getNotificationId(deploymentUuid: string): string {
  return `${CHANNEL_ID}.${deploymentUuid}`;
}

function buildNotification(
  { target, state }: LiveActivity,
  body: string,
  android: NotificationAndroid,
): Notification {
  return {
    id: getNotificationId(target.deploymentUuid),
    title: escapeNotificationText(state.title),
    body: escapeNotificationText(body),
    data: toNotificationData(target),
    android: {
      ...ANDROID_NOTIFICATION_DEFAULTS,
      channelId: CHANNEL_ID,
      // Android before version 8 has no channels.
      importance: AndroidImportance.LOW,
      onlyAlertOnce: true,
      showTimestamp: true,
      ...android,
    },
  };
}

function buildRunningNotification(activity: LiveActivity, isConfirmed: boolean): Notification {
  const { subtitle, unconfirmedSubtitle, startedAtMs, progressStep, progressStepCount } =
    activity.state;
  return buildNotification(activity, isConfirmed ? subtitle : unconfirmedSubtitle, {
    category: AndroidCategory.PROGRESS,
    ongoing: true,
    autoCancel: false,
    showChronometer: true,
    timestamp: startedAtMs,
    // Removes a notification that the app never gets to update again.
    timeoutAfter: STALLED_DEPLOYMENT_AGE_MS,
    ...(isConfirmed && { progress: { max: progressStepCount, current: progressStep } }),
  });
}

async function setChannelName(name: string): Promise<void> {
  await notifee.createChannel({
    id: CHANNEL_ID,
    name,
    importance: AndroidImportance.LOW,
    badge: false,
  });
}

/** A notification has no stale date, so a scheduled one replaces it when it expires. */
async function showRunningActivity(activity: LiveActivity): Promise<void> {
  const { expiresAtMs } = activity;
  const isConfirmed = expiresAtMs > Date.now();
  if (isConfirmed) {
    await notifee.createTriggerNotification(buildRunningNotification(activity, false), {
      type: TriggerType.TIMESTAMP,
      timestamp: expiresAtMs,
    });
  }
  await notifee.displayNotification(buildRunningNotification(activity, isConfirmed));
}

async function endActivity(activity: LiveActivity): Promise<void> {
  const { target, state, expiresAtMs } = activity;
  await notifee.cancelTriggerNotification(getNotificationId(target.deploymentUuid));
  await notifee.displayNotification(
    buildNotification(activity, joinLabels(state.subtitle, state.duration), {
      color: state.appearance.tone === 'danger' ? COLORS.light.danger : COLORS.light.textSecondary,
      timeoutAfter: expiresAtMs - Date.now(),
    }),
  );
}

async function listActivities(): Promise<LiveActivityTarget[]> {
  const displayed = await notifee.getDisplayedNotifications();
  return displayed.flatMap(({ notification: { android, data } }) => {
    const target = parseNotificationTarget(data);
    if (!android?.ongoing || !target?.resourceUuid || !target.deploymentUuid) return [];
    const { serverId, resourceUuid, deploymentUuid } = target;
    return [{ serverId, resourceUuid, deploymentUuid }];
  });
}

/** On Android a live activity is an ongoing notification with a chronometer. */
export function createAndroidLiveActivities(): LiveActivities {
  // The scheduled replacement would bring a dismissed notification back.
  addNotifeeEventListener(async ({ type, detail: { notification } }) => {
    if (type === EventType.DISMISSED && notification?.id && notification.android?.ongoing) {
      await notifee.cancelTriggerNotification(notification.id);
    }
  });

  return {
    listActivities,
    setChannelName,
    async canStartActivity() {
      const { authorizationStatus } = await notifee.getNotificationSettings();
      return authorizationStatus === AuthorizationStatus.AUTHORIZED;
    },
    startActivity: showRunningActivity,
    updateActivity: showRunningActivity,
    endActivity,
    removeActivity: (deploymentUuid) =>
      notifee.cancelNotification(getNotificationId(deploymentUuid)),
  };
}
