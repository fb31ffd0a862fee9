import type { z } from 'zod';

import type { NotificationPermission, NotificationTarget } from '@/types/adapters/notifications';
import type { SyncChangeReason } from '@/types/adapters/sync';

import type { REQUEST_SCHEMAS } from './request-schemas';

export type RequestName = keyof typeof REQUEST_SCHEMAS;
export type Payload<Name extends RequestName> = z.input<(typeof REQUEST_SCHEMAS)[Name]>;

export type MenuBarStatus = Payload<'setMenuBarStatus'>;
export type MenuBarIcon = MenuBarStatus['icon'];
export type MenuLabels = Payload<'setMenuLabels'>;

export interface HttpResponseHead {
  status: number;
  /** The names are in lower case. */
  headers: Record<string, string>;
}

export type HttpBody = { type: 'complete'; text: string } | { type: 'tooLarge' };

interface Results {
  connect: { canLaunchAtLogin: boolean };
  sendHttpRequest: HttpResponseHead;
  readHttpBody: HttpBody;
  getSecret: string | null;
  isSyncAvailable: boolean;
  getSyncEntries: Record<string, string>;
  getNotificationPermission: NotificationPermission;
  requestNotificationPermission: NotificationPermission;
}

export type Result<Name extends RequestName> = Name extends keyof Results ? Results[Name] : void;

/** What the main process tells the renderer. */
export type ShellEvent =
  | { type: 'openUrl'; url: string }
  | { type: 'notificationClick'; target: NotificationTarget }
  | { type: 'popoverVisibility'; isVisible: boolean }
  | { type: 'syncChange'; reason: SyncChangeReason }
  | { type: 'refresh' }
  | { type: 'resume' };

export type SendEvent = (event: ShellEvent) => void;

/** The preload script's API, which is all that the renderer can reach. */
export interface Bridge {
  request<Name extends RequestName>(name: Name, payload?: Payload<Name>): Promise<Result<Name>>;
  /** Events start to arrive with the `connect` request. */
  onEvent(listener: SendEvent): void;
}
