import type { IconName } from '@/components/ui/icon';
import type { Tone } from '@/constants/theme';
import { getUrgencyGroup, GROUP_TONES } from '@/domain/resources/urgency';
import { type DisplayState, getDisplayState } from '@/domain/text/resource-text';
import type { Resource, ResourceKind } from '@/types/resource';

export interface StateAppearance {
  state: DisplayState;
  icon: IconName;
  tone: Tone;
}

export const KIND_ICONS: Record<ResourceKind, IconName> = {
  application: 'cube-outline',
  service: 'apps-outline',
  database: 'server-outline',
};

/** A running resource shows its kind instead. */
const STATE_ICONS: Record<Exclude<DisplayState, 'running'>, IconName> = {
  deploying: 'sync-outline',
  stalled: 'hourglass-outline',
  deployFailed: 'close-circle-outline',
  crashed: 'flash-off-outline',
  hostUnreachable: 'cloud-offline-outline',
  unhealthy: 'pulse-outline',
  restarting: 'refresh-outline',
  degraded: 'pulse-outline',
  starting: 'play-outline',
  stopped: 'pause-outline',
  paused: 'pause-outline',
  unknown: 'help-outline',
};

export function getStateAppearance(resource: Resource): StateAppearance {
  const state = getDisplayState(resource);
  return {
    state,
    icon: state === 'running' ? KIND_ICONS[resource.kind] : STATE_ICONS[state],
    tone: GROUP_TONES[getUrgencyGroup(resource)],
  };
}
