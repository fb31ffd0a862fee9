import type { Unsubscribe } from './system';

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';
export type NotificationChannel = 'failed' | 'finished' | 'health';

/** Where a tap leads: the log, or else the resource, or else the server's Overview. */
export interface NotificationTarget {
  serverId: string;
  resourceUuid: string | null;
  deploymentUuid: string | null;
}

export interface LocalNotification extends NotificationTarget {
  /** Scheduling an id again replaces its notification. */
  id: string;
  channel: NotificationChannel;
  title: string;
  body: string;
}

export interface NotificationScheduler {
  /** Without permission it shows nothing, and resolves. */
  schedule(notification: LocalNotification): Promise<void>;
  /** Also receives the tap that launched the app, once. */
  onTap(handler: (target: NotificationTarget) => void): Unsubscribe;
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  openSystemSettings(): Promise<void>;
  /** Names the channels that Android lists in its settings. */
  setChannelNames(names: Record<NotificationChannel, string>): Promise<void>;
}
