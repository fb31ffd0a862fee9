import { RECENT_FAILURE_AGE_MS } from '@/constants/polling';
import type { Deployment, DeploymentObservation } from '@/types/deployment';
import type { Incident } from '@/types/incident';
import type { HistoryCursor, Monitor } from '@/types/monitor';
import type { MonitorEvent } from '@/types/monitor-event';
import { getAgeMs, toTimestamp } from '@/utils/timestamp';

import { isActiveDeployment, isProductionDeployment } from '../deployments/deployments';
import { fixesFailure } from '../incidents';
import { isTracked, trackDeployment, untrackDeployment } from './active-deployments';
import { summarizeDeployment } from './deployment-summary';
import { advanceCursor, type HistoryPosition, isAfterCursor } from './history-cursor';
import { addPendingEvents } from './pending-events';

/** What one poll read about one app. */
export interface AppDeploymentUpdate {
  serverId: string;
  appUuid: string;
  /** At most one per deployment, in any order. */
  observations: DeploymentObservation[];
  /** Set when the history was read back to the cursor. Only then does the cursor advance. */
  history: HistoryPosition | null;
}

/** True until the outcome of `deployment` has been recorded. */
export function isUnreported(monitor: Monitor, deployment: Deployment): boolean {
  const reported = monitor.cursors[deployment.appUuid]?.reportedDeployments ?? [];
  return (
    isTracked(monitor, deployment.uuid) ||
    (isAfterCursor(monitor, deployment) && !reported.some(({ uuid }) => uuid === deployment.uuid))
  );
}

/** It had ended before Pierlight began to watch its app, so it gets no notification. */
function isBaseline(monitor: Monitor, cursor: HistoryCursor, deployment: Deployment): boolean {
  return (
    cursor.deploymentCount === null &&
    !isTracked(monitor, deployment.uuid) &&
    Date.parse(deployment.finishedAt ?? deployment.startedAt) <= Date.parse(cursor.watchedSince)
  );
}

function createIncident(
  serverId: string,
  { deployment, cause, isCauseFinal }: DeploymentObservation,
  outcomes: Deployment[],
  nowMs: number,
): Incident {
  const fix = outcomes.find((outcome) => fixesFailure(outcome, deployment));
  return {
    id: deployment.uuid,
    serverId,
    deployment,
    createdAt: toTimestamp(nowMs),
    state: fix ? 'resolved' : 'open',
    resolvedAt: fix?.finishedAt ?? null,
    wasAlreadyFixed: fix !== undefined,
    cause,
    isCauseFinal,
  };
}

function resolveIncident(incident: Incident, outcomes: Deployment[]): Incident {
  if (incident.state !== 'open') return incident;
  const fix = outcomes.find((outcome) => fixesFailure(outcome, incident.deployment));
  return fix ? { ...incident, state: 'resolved', resolvedAt: fix.finishedAt } : incident;
}

function createEvents(deployment: Deployment): MonitorEvent[] {
  if (deployment.status === 'cancelled') return [];
  const type = deployment.status === 'failed' ? 'deploymentFailed' : 'deploymentFinished';
  const id = `deployment.${deployment.uuid}`;
  return [{ id, type, resourceUuid: deployment.appUuid, deployment }];
}

/** Of the baseline, only the app's newest production deployment can open an incident. */
function isOpenBaselineFailure(
  deployment: Deployment,
  { observations }: AppDeploymentUpdate,
  cursor: HistoryCursor,
  nowMs: number,
): boolean {
  const wasSuperseded = observations.some(
    ({ deployment: other }) =>
      other.id > deployment.id &&
      isProductionDeployment(other) &&
      Date.parse(other.startedAt) <= Date.parse(cursor.watchedSince),
  );
  return (
    isProductionDeployment(deployment) &&
    !wasSuperseded &&
    getAgeMs(deployment.finishedAt, nowMs) < RECENT_FAILURE_AGE_MS
  );
}

/** Records each deployment's own outcome exactly once, whichever request revealed it. */
export function applyDeployments(
  monitor: Monitor,
  update: AppDeploymentUpdate,
  nowMs: number,
): Monitor {
  const { serverId, appUuid } = update;
  const cursor = monitor.cursors[appUuid];
  const record = monitor.records[appUuid];
  if (!cursor || !record) return monitor;

  const unreported = update.observations
    .filter(({ deployment }) => isUnreported(monitor, deployment))
    .sort((first, second) => first.deployment.id - second.deployment.id);
  const ended = unreported.filter(({ deployment }) => !isActiveDeployment(deployment));
  const endedDeployments = ended.map(({ deployment }) => deployment);
  const outcomes = [...cursor.reportedDeployments, ...endedDeployments];

  const newIncidents = ended
    .filter(
      ({ deployment }) =>
        deployment.status === 'failed' &&
        !monitor.incidents.some(({ id }) => id === deployment.uuid) &&
        (!isBaseline(monitor, cursor, deployment) ||
          isOpenBaselineFailure(deployment, update, cursor, nowMs)),
    )
    .map((observation) => createIncident(serverId, observation, outcomes, nowMs));
  const events = endedDeployments
    .filter((deployment) => !isBaseline(monitor, cursor, deployment))
    .flatMap(createEvents);

  let tracking = monitor;
  for (const observation of unreported) {
    tracking = isActiveDeployment(observation.deployment)
      ? trackDeployment(tracking, observation, nowMs)
      : untrackDeployment(tracking, observation.deployment.uuid);
  }

  const nextCursor = advanceCursor(cursor, update.history, outcomes, tracking.activeDeployments);
  const incidents = [
    ...monitor.incidents.map((incident) => resolveIncident(incident, endedDeployments)),
    ...newIncidents,
  ];
  return {
    ...addPendingEvents(tracking, events),
    records: {
      ...monitor.records,
      [appUuid]: endedDeployments.reduce(summarizeDeployment, record),
    },
    cursors: { ...monitor.cursors, [appUuid]: nextCursor },
    incidents,
  };
}
