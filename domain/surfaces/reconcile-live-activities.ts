import { MAX_LIVE_ACTIVITY_COUNT } from '@/constants/surfaces';
import type { LiveActivity, LiveActivityTarget } from '@/types/live-activity';
import type { Locale } from '@/types/locale';
import type { Monitor } from '@/types/monitor';
import type { ServerState } from '@/types/server-state';

import {
  buildEndedActivity,
  buildRunningActivity,
  type DeploymentOutcome,
} from './live-activity-content';
import { isActiveDeployment } from '../deployments/deployments';
import { isTracked } from '../monitor/active-deployments';
import { getResourceKey } from '../resources/resource-key';

export interface ReconcileInput {
  servers: ServerState[];
  /** The running activities that the system shows. */
  shown: LiveActivityTarget[];
  /** The deployments that have had an activity. One that is not shown was dismissed. */
  startedUuids: string[];
  mutedResourceKeys: string[];
  /** The answers for the targets of `listUnknownOutcomes`. */
  fetchedOutcomes: DeploymentOutcome[];
  canStart: boolean;
  locale: Locale;
  nowMs: number;
}

export interface LiveActivityPlan {
  start: LiveActivity[];
  update: LiveActivity[];
  end: LiveActivity[];
  /** The deployments whose activity is removed without an outcome. */
  removeUuids: string[];
  /** Limited to the running deployments, and not yet including `start`. */
  startedUuids: string[];
}

/** By the deployment's own uuid, because the app's last deployment can be a later one. */
function findStoredOutcome(
  { records, incidents, cursors }: Monitor,
  { resourceUuid, deploymentUuid }: LiveActivityTarget,
): DeploymentOutcome | null {
  const outcomes = [
    records[resourceUuid]?.lastDeployment,
    ...incidents.map(({ deployment }) => deployment),
    ...(cursors[resourceUuid]?.reportedDeployments ?? []),
  ];
  return outcomes.find((outcome) => outcome?.uuid === deploymentUuid) ?? null;
}

/** The activities whose deployment has ended with an outcome that only its server still knows. */
export function listUnknownOutcomes(
  servers: ServerState[],
  shown: LiveActivityTarget[],
): LiveActivityTarget[] {
  return shown.filter((target) => {
    const monitor = servers.find(({ server }) => server.id === target.serverId)?.monitor;
    if (!monitor?.records[target.resourceUuid]) return false;
    return !isTracked(monitor, target.deploymentUuid) && !findStoredOutcome(monitor, target);
  });
}

function listRunningActivities(state: ServerState, locale: Locale): LiveActivity[] {
  const { activeDeployments, fetchedAt } = state.monitor;
  return activeDeployments.flatMap((deployment) => {
    const resource = state.resources.find(({ uuid }) => uuid === deployment.appUuid);
    const isRunning = deployment.status === 'in_progress' && !deployment.isStalled;
    if (!resource || !isRunning || fetchedAt === null) return [];
    return [buildRunningActivity({ state, resource, locale }, deployment, fetchedAt)];
  });
}

/** Null for a stalled deployment, and when the server, the app or the deployment is gone. */
function findEndedActivity(target: LiveActivityTarget, input: ReconcileInput): LiveActivity | null {
  const { servers, fetchedOutcomes, locale, nowMs } = input;
  const state = servers.find(({ server }) => server.id === target.serverId);
  const resource = state?.resources.find(({ uuid }) => uuid === target.resourceUuid);
  if (!state || !resource) return null;
  const outcome =
    findStoredOutcome(state.monitor, target) ??
    fetchedOutcomes.find(({ uuid }) => uuid === target.deploymentUuid);
  if (!outcome || isActiveDeployment(outcome)) return null;
  return buildEndedActivity({ state, resource, locale }, outcome, nowMs);
}

function getUuid({ target }: LiveActivity): string {
  return target.deploymentUuid;
}

/** Compares the activities that the system shows with the running deployments of all servers. */
export function reconcileLiveActivities(input: ReconcileInput): LiveActivityPlan {
  const { servers, shown, mutedResourceKeys, canStart, locale, nowMs } = input;
  const running = servers
    .flatMap((state) => listRunningActivities(state, locale))
    .sort((first, second) => first.state.startedAtMs - second.state.startedAtMs);
  const runningUuids = running.map(getUuid);
  const shownUuids = shown.map(({ deploymentUuid }) => deploymentUuid);
  const startedUuids = runningUuids.filter(
    (uuid) => input.startedUuids.includes(uuid) || shownUuids.includes(uuid),
  );

  const update = running.filter((activity) => shownUuids.includes(getUuid(activity)));
  const startable = running.filter(
    ({ target, expiresAtMs }) =>
      // A deployment in an old snapshot has probably ended.
      expiresAtMs > nowMs &&
      !startedUuids.includes(target.deploymentUuid) &&
      !mutedResourceKeys.includes(getResourceKey(target)),
  );
  const freeCount = canStart ? Math.max(0, MAX_LIVE_ACTIVITY_COUNT - update.length) : 0;

  const obsolete = shown.filter(({ deploymentUuid }) => !runningUuids.includes(deploymentUuid));
  const end = obsolete.flatMap((target) => findEndedActivity(target, input) ?? []);
  const removeUuids = obsolete
    .map(({ deploymentUuid }) => deploymentUuid)
    .filter((uuid) => !end.map(getUuid).includes(uuid));

  return { start: startable.slice(0, freeCount), update, end, removeUuids, startedUuids };
}
