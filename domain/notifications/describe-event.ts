import type { TFunction } from 'i18next';

import type { LocalNotification } from '@/types/adapters/notifications';
import type { Deployment } from '@/types/deployment';
import type { Monitor } from '@/types/monitor';
import type { MonitorEvent } from '@/types/monitor-event';
import type { Resource } from '@/types/resource';
import { joinLabels } from '@/utils/join-labels';

import { summarizeProblem } from '../text/problem-text';
import { describePreview, getDistinctName } from '../text/resource-text';

export interface EventContext {
  serverName: string;
  monitor: Pick<Monitor, 'incidents' | 'tokenRefusal'>;
  resources: Resource[];
  t: TFunction;
}

export type NotificationText = Pick<LocalNotification, 'title' | 'body'>;

/** The likely cause is left out: it is log text, and a notification shows on the Lock Screen. */
function describeDeployment(
  deployment: Deployment,
  resourceName: string,
  { serverName, monitor, t }: EventContext,
): NotificationText {
  const { uuid, status, kind, message } = deployment;
  const preview = describePreview(deployment, t);
  const name = preview
    ? t('notifications.previewName', { preview, name: resourceName })
    : resourceName;
  const isFixed = monitor.incidents.some(({ id, state }) => id === uuid && state === 'resolved');
  return {
    title:
      status === 'failed'
        ? t(`incidents.failed.${kind}`, { name })
        : t(`notifications.finished.${kind}`, { name }),
    body: joinLabels(serverName, isFixed && t('notifications.sinceFixed'), message),
  };
}

function describeHostOutage(host: string | null, context: EventContext): NotificationText {
  const { serverName, t } = context;
  return {
    title: host ? t('overview.hostUnreachable', { host }) : t('overview.unnamedHostUnreachable'),
    body: joinLabels(serverName, t('overview.hostUnreachableMessage')),
  };
}

function describeHostRecovery(host: string | null, context: EventContext): NotificationText {
  const { serverName, t } = context;
  return {
    title: host
      ? t('notifications.hostReachable', { host })
      : t('notifications.unnamedHostReachable'),
    body: serverName,
  };
}

function describeTokenRefusal({ serverName, monitor, t }: EventContext): NotificationText | null {
  if (monitor.tokenRefusal === null) return null;
  return {
    title: t('notifications.tokenRefused', { server: serverName }),
    body: summarizeProblem({ kind: monitor.tokenRefusal }, t),
  };
}

/** Null for an obsolete event: its resource was deleted, or the token is accepted again. */
export function describeEvent(event: MonitorEvent, context: EventContext): NotificationText | null {
  if (event.type === 'tokenRefused') return describeTokenRefusal(context);
  if ('hostName' in event) {
    return event.type === 'hostUnreachable'
      ? describeHostOutage(event.hostName, context)
      : describeHostRecovery(event.hostName, context);
  }

  const { serverName, resources, t } = context;
  const resource = resources.find(({ uuid }) => uuid === event.resourceUuid);
  if (!resource) return null;
  const name = getDistinctName(resource, resources);
  if ('deployment' in event) return describeDeployment(event.deployment, name, context);
  return {
    title: t(`notifications.resource.${event.type}`, { name }),
    body: joinLabels(serverName, t(`status.kind.${resource.kind}`)),
  };
}
