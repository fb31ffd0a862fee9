import type { TFunction } from 'i18next';

import { MAX_SURFACE_NAME_LENGTH } from '@/constants/surfaces';
import type { Deployment } from '@/types/deployment';
import type { Resource } from '@/types/resource';
import type { ServerState } from '@/types/server-state';
import type { StatusAppearance } from '@/types/widget-snapshot';
import { joinLabels } from '@/utils/join-labels';
import { truncateText } from '@/utils/truncate-text';

import { groupIncidents } from '../incidents';
import { getDistinctName } from '../text/resource-text';
import { countFailedPreviews, getHeadline } from '../text/server-summary';

export const DEPLOYMENT_APPEARANCES: Record<Deployment['status'], StatusAppearance> = {
  queued: { icon: 'progress', tone: 'accent' },
  in_progress: { icon: 'progress', tone: 'accent' },
  finished: { icon: 'success', tone: 'neutral' },
  failed: { icon: 'failure', tone: 'danger' },
  cancelled: { icon: 'cancelled', tone: 'neutral' },
};

/** Sample data says so wherever it appears. */
export function describeServer(
  { server, isDemo }: Pick<ServerState, 'server' | 'isDemo'>,
  t: TFunction,
): string {
  return joinLabels(isDemo && t('common.demo.title'), server.name);
}

export function getShortName(resource: Resource, resources: Resource[]): string {
  return truncateText(getDistinctName(resource, resources), MAX_SURFACE_NAME_LENGTH);
}

export function describeDeploymentStatus(status: Deployment['status'], t: TFunction): string {
  const isActive = status === 'queued' || status === 'in_progress';
  return isActive ? t('status.phase.unknown') : t(`surfaces.outcome.${status}`);
}

export function getFailedPreviewCount({ monitor }: ServerState): number {
  return countFailedPreviews(groupIncidents(monitor.incidents));
}

export function getServerHeadline(state: ServerState, isCurrent: boolean, t: TFunction): string {
  const { resources } = state;
  return getHeadline({ resources, failedPreviewCount: getFailedPreviewCount(state), isCurrent }, t);
}

/** Text for speech, in which a full stop makes a pause and a middle dot would be read out. */
export function joinSentences(...sentences: (string | null | undefined)[]): string {
  return sentences
    .flatMap((sentence) => (sentence ? [sentence.replaceAll(' · ', ', ')] : []))
    .map((sentence) => (sentence.endsWith('.') ? sentence : `${sentence}.`))
    .join(' ');
}

/** Converts a timestamp of the server to the device's clock, on which the system's timers run. */
export function toDeviceTimeMs(serverTimestamp: string, { monitor }: ServerState): number {
  return Date.parse(serverTimestamp) - monitor.clockOffsetMs;
}
