import type { TFunction } from 'i18next';

import type { ActiveDeployment } from '@/types/deployment';
import type { Locale } from '@/types/locale';
import type { Resource } from '@/types/resource';
import type { ServerState } from '@/types/server-state';
import type { StatusAppearance, WidgetDeploy } from '@/types/widget-snapshot';
import { formatClockTime } from '@/utils/format-time';

import { buildLink } from '../links';
import {
  DEPLOYMENT_APPEARANCES,
  describeDeploymentStatus,
  getShortName,
  toDeviceTimeMs,
} from './surface-text';
import { getLastDeployMs } from '../resources/urgency';
import { describePhase } from '../text/resource-text';

/** The conditions under which one entry of the snapshot is shown. */
export interface EntryContext {
  startsAtMs: number;
  isCurrent: boolean;
  locale: Locale;
}

export const OUTDATED_APPEARANCE: StatusAppearance = { icon: 'outdated', tone: 'neutral' };

/** A deploy that is under way counts as more recent than any that has ended. */
function findMostRecentlyDeployed(resources: Resource[]): Resource | undefined {
  const deploying = resources.filter(({ status }) => status === 'deploying');
  const candidates = deploying.length > 0 ? deploying : [...resources];
  return candidates.sort((first, second) => getLastDeployMs(second) - getLastDeployMs(first))[0];
}

function describeActiveDeployment(
  deployment: ActiveDeployment,
  isCurrent: boolean,
  t: TFunction,
): Pick<WidgetDeploy, 'status' | 'appearance'> {
  if (deployment.isStalled) {
    return { status: t('status.state.stalled'), appearance: OUTDATED_APPEARANCE };
  }
  if (!isCurrent) {
    return { status: t('surfaces.widget.unconfirmed'), appearance: OUTDATED_APPEARANCE };
  }
  return { status: describePhase(deployment, t), appearance: DEPLOYMENT_APPEARANCES.in_progress };
}

export function buildWidgetDeploy(state: ServerState, context: EntryContext): WidgetDeploy | null {
  const { startsAtMs, isCurrent, locale } = context;
  const resource = findMostRecentlyDeployed(state.resources);
  const deployment = resource?.activeDeployment ?? resource?.lastDeployment;
  if (!resource || !deployment) return null;

  const { serverId, uuid: resourceUuid, activeDeployment } = resource;
  const timeMs = toDeviceTimeMs(deployment.finishedAt ?? deployment.startedAt, state);
  const description = activeDeployment
    ? describeActiveDeployment(activeDeployment, isCurrent, locale.t)
    : {
        status: describeDeploymentStatus(deployment.status, locale.t),
        appearance: DEPLOYMENT_APPEARANCES[deployment.status],
      };
  return {
    ...description,
    name: getShortName(resource, state.resources),
    time: formatClockTime(timeMs, startsAtMs, locale),
    timerStartMs: description.appearance.icon === 'progress' ? timeMs : null,
    url: buildLink({
      screen: 'deploymentLog',
      serverId,
      resourceUuid,
      deploymentUuid: deployment.uuid,
    }),
  };
}
