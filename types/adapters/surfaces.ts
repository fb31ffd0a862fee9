import type { LiveActivity, LiveActivityTarget } from '../live-activity';
import type { VoiceApp, VoiceStatus } from '../voice';
import type { WidgetSnapshot } from '../widget-snapshot';
import type { Unsubscribe } from './system';

export interface Widgets {
  /** Reloads every widget. iOS limits the number of reloads from the background. */
  showSnapshot(snapshot: WidgetSnapshot): Promise<void>;
}

export interface LiveActivities {
  /** The running activities, including those of an earlier launch, without the dismissed ones. */
  listActivities(): Promise<LiveActivityTarget[]>;
  /** Creates or renames the channel that Android lists in its settings. Call it before a start. */
  setChannelName?(name: string): Promise<void>;
  canStartActivity(): Promise<boolean>;
  startActivity(activity: LiveActivity): Promise<void>;
  updateActivity(activity: LiveActivity): Promise<void>;
  /** Shows the outcome until `expiresAtMs`. */
  endActivity(activity: LiveActivity): Promise<void>;
  removeActivity(deploymentUuid: string): Promise<void>;
}

export interface VoiceIntents {
  setApps(apps: VoiceApp[]): Promise<void>;
  setStatus(status: VoiceStatus): Promise<void>;
  /** The unvalidated request of the last Deploy or Restart intent, once. Null without one. */
  takePendingAction(): Promise<unknown>;
  onPendingAction(listener: () => void): Unsubscribe;
}
