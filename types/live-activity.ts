import type { ResourceReference } from './resource';
import type { StatusAppearance } from './widget-snapshot';

export interface LiveActivityTarget extends ResourceReference {
  deploymentUuid: string;
}

interface LiveActivityState {
  title: string;
  subtitle: string;
  /** Replaces `subtitle` once a running activity has expired. */
  unconfirmedSubtitle: string;
  appearance: StatusAppearance;
  progressStep: number;
  progressStepCount: number;
  /** The system counts the elapsed time from here. It is on the device's clock. */
  startedAtMs: number;
  /** Replaces the timer when the deployment has ended. */
  duration: string | null;
  url: string;
}

export interface LiveActivity {
  target: LiveActivityTarget;
  state: LiveActivityState;
  /** When a running activity becomes unconfirmed, or an ended one is removed. */
  expiresAtMs: number;
}
