import type { LocalNotification, NotificationChannel } from '@/types/adapters/notifications';
import type { MonitorEvent } from '@/types/monitor-event';
import type { Preferences } from '@/types/preferences';
import { groupBy } from '@/utils/group-by';
import { joinLabels } from '@/utils/join-labels';

import { describeEvent, type EventContext } from './describe-event';
import { getResourceKey } from '../resources/resource-key';

const MAX_UNGROUPED_COUNT = 5;
/** Android shows about 50 notifications per app and drops later ones, so a burst must leave room. */
const MAX_INDIVIDUAL_FAILURE_COUNT = 10;
const MAX_SUMMARY_TITLE_COUNT = 4;

export const CHANNEL_PREFERENCES = {
  finished: 'notifyFinished',
  failed: 'notifyFailed',
  health: 'notifyHealth',
} as const satisfies Record<NotificationChannel, keyof Preferences>;

export interface NotificationContext extends EventContext {
  serverId: string;
  preferences: Preferences;
  mutedResourceKeys: string[];
}

export interface PlannedNotification {
  notification: LocalNotification;
  /** The events that it reports: one, or several for a summary. */
  eventIds: string[];
}

interface EventNotification {
  event: MonitorEvent;
  notification: LocalNotification;
}

function getChannel({ type }: MonitorEvent): NotificationChannel {
  if (type === 'deploymentFinished') return 'finished';
  return type === 'deploymentFailed' || type === 'tokenRefused' ? 'failed' : 'health';
}

function isEnabled(event: MonitorEvent, context: NotificationContext): boolean {
  const { serverId, preferences, mutedResourceKeys } = context;
  // A refused token silences every channel, so it concerns whoever has any of them on.
  if (event.type === 'tokenRefused') {
    return Object.values(CHANNEL_PREFERENCES).some((name) => preferences[name]);
  }
  const isMuted =
    'resourceUuid' in event &&
    mutedResourceKeys.includes(getResourceKey({ serverId, resourceUuid: event.resourceUuid }));
  return preferences[CHANNEL_PREFERENCES[getChannel(event)]] && !isMuted;
}

function createEventNotifications(
  events: MonitorEvent[],
  context: NotificationContext,
): EventNotification[] {
  return events.flatMap((event) => {
    const text = isEnabled(event, context) && describeEvent(event, context);
    if (!text) return [];
    const notification = {
      ...text,
      id: `${context.serverId}/${event.id}`,
      channel: getChannel(event),
      serverId: context.serverId,
      resourceUuid: 'resourceUuid' in event ? event.resourceUuid : null,
      deploymentUuid: 'deployment' in event ? event.deployment.uuid : null,
    };
    return [{ event, notification }];
  });
}

function planIndividually({ event, notification }: EventNotification): PlannedNotification {
  return { notification, eventIds: [event.id] };
}

function isHealthProblem({ event }: EventNotification): boolean {
  return event.type === 'crashed' || event.type === 'becameUnhealthy';
}

/** `members` share a channel. The id follows the oldest, so a repeat with later events replaces it. */
function planSummary(
  members: EventNotification[],
  { serverName, t }: NotificationContext,
): PlannedNotification[] {
  const [oldest] = members;
  if (!oldest || members.length === 1) return members.map(planIndividually);

  const titles = [...members]
    .sort((first, second) => Number(isHealthProblem(second)) - Number(isHealthProblem(first)))
    .slice(0, MAX_SUMMARY_TITLE_COUNT)
    .map(({ notification }) => notification.title);
  const omittedCount = members.length - titles.length;
  const notification = {
    ...oldest.notification,
    title: t(`notifications.summary.${oldest.notification.channel}`, { count: members.length }),
    body: joinLabels(
      serverName,
      ...titles,
      omittedCount > 0 && t('notifications.summary.more', { count: omittedCount }),
    ),
    resourceUuid: null,
    deploymentUuid: null,
  };
  return [{ notification, eventIds: members.map(({ event }) => event.id) }];
}

/**
 * The notifications for one server's events, in the order in which to schedule them. A burst becomes
 * one summary per channel. The newest failures and the events that concern no single resource stay
 * individual, and come last so that the system lists them first.
 */
export function planNotifications(
  events: MonitorEvent[],
  context: NotificationContext,
): PlannedNotification[] {
  const candidates = createEventNotifications(events, context);
  if (candidates.length <= MAX_UNGROUPED_COUNT) return candidates.map(planIndividually);

  const failures = candidates.filter(({ event }) => event.type === 'deploymentFailed');
  const individual = [
    ...failures.slice(-MAX_INDIVIDUAL_FAILURE_COUNT),
    ...candidates.filter(({ notification }) => notification.resourceUuid === null),
  ];
  const groups = groupBy(
    candidates.filter((candidate) => !individual.includes(candidate)),
    ({ notification }) => notification.channel,
  );
  return [
    ...[...groups.values()].flatMap((members) => planSummary(members, context)),
    ...individual.map(planIndividually),
  ];
}
