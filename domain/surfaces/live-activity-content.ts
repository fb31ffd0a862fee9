import { ENDED_ACTIVITY_DURATION_MS } from '@/constants/surfaces';
import type { ActiveDeployment, Deployment } from '@/types/deployment';
import type { LiveActivity } from '@/types/live-activity';
import type { Locale } from '@/types/locale';
import type { Resource } from '@/types/resource';
import type { ServerState } from '@/types/server-state';
import { formatClockTime, formatDuration } from '@/utils/format-time';
import { joinLabels } from '@/utils/join-labels';

import { getProgressStep, PROGRESS_STEP_COUNT } from '../deployments/deployment-progress';
import { getDurationSeconds } from '../deployments/deployments';
import { buildLink } from '../links';
import {
  DEPLOYMENT_APPEARANCES,
  describeDeploymentStatus,
  describeServer,
  getShortName,
  toDeviceTimeMs,
} from './surface-text';
import { getStaleTimeMs } from '../staleness';
import { describePhase, describePreview } from '../text/resource-text';

export type DeploymentOutcome = Pick<Deployment, 'uuid' | 'status' | 'startedAt' | 'finishedAt'>;

export interface ActivitySource {
  state: ServerState;
  resource: Resource;
  locale: Locale;
}

type ActivityDetails = Pick<
  LiveActivity['state'],
  'subtitle' | 'unconfirmedSubtitle' | 'progressStep' | 'duration'
> &
  Pick<LiveActivity, 'expiresAtMs'>;

function buildActivity(
  { state, resource }: ActivitySource,
  deployment: DeploymentOutcome,
  { expiresAtMs, ...details }: ActivityDetails,
): LiveActivity {
  const { serverId, uuid: resourceUuid } = resource;
  const target = { serverId, resourceUuid, deploymentUuid: deployment.uuid };
  return {
    target,
    state: {
      ...details,
      title: getShortName(resource, state.resources),
      appearance: DEPLOYMENT_APPEARANCES[deployment.status],
      progressStepCount: PROGRESS_STEP_COUNT,
      startedAtMs: toDeviceTimeMs(deployment.startedAt, state),
      url: buildLink({ screen: 'deploymentLog', ...target }),
    },
    expiresAtMs,
  };
}

export function buildRunningActivity(
  source: ActivitySource,
  deployment: ActiveDeployment,
  fetchedAt: string,
): LiveActivity {
  const { state, locale } = source;
  const { t } = locale;
  const fetchedAtMs = Date.parse(fetchedAt);
  const time = formatClockTime(fetchedAtMs, fetchedAtMs, locale);
  return buildActivity(source, deployment, {
    subtitle: joinLabels(
      describePhase(deployment, t),
      describePreview(deployment, t),
      describeServer(state, t),
    ),
    unconfirmedSubtitle: t('surfaces.activity.unconfirmed', { time }),
    progressStep: getProgressStep(deployment),
    duration: null,
    expiresAtMs: getStaleTimeMs(fetchedAt, state.pollSeconds),
  });
}

export function buildEndedActivity(
  source: ActivitySource,
  outcome: DeploymentOutcome,
  nowMs: number,
): LiveActivity {
  const { state, locale } = source;
  const { t } = locale;
  const subtitle = joinLabels(
    describeDeploymentStatus(outcome.status, t),
    describeServer(state, t),
  );
  return buildActivity(source, outcome, {
    subtitle,
    unconfirmedSubtitle: subtitle,
    progressStep: PROGRESS_STEP_COUNT,
    duration: formatDuration(getDurationSeconds(outcome, nowMs + state.monitor.clockOffsetMs)),
    expiresAtMs: nowMs + ENDED_ACTIVITY_DURATION_MS,
  });
}
