import { RECENT_FAILURE_AGE_MS } from '@/constants/polling';
import { DAY_MS } from '@/constants/time';
import type { Deployment } from '@/types/deployment';
import type { Incident, IncidentGroup } from '@/types/incident';
import { groupBy } from '@/utils/group-by';
import { getAgeMs } from '@/utils/timestamp';

import { isProductionDeployment } from './deployments/deployments';
import { isLaterDeployment } from './monitor/deployment-order';

const CLOSED_INCIDENT_RETENTION_MS = 30 * DAY_MS;
const MAX_INCIDENT_COUNT = 200;
/** With 1,000 apps, more would make the monitor larger than the 2 MB that Android can read. */
const MAX_CARD_COUNT = 500;

/** A restart reuses the old image, so it proves nothing about a failed build. */
export function fixesFailure(success: Deployment, failure: Deployment): boolean {
  return (
    success.status === 'finished' &&
    isLaterDeployment(success, failure) &&
    success.appUuid === failure.appUuid &&
    success.pullRequestId === failure.pullRequestId &&
    success.hostId === failure.hostId &&
    (success.kind !== 'restart' || failure.kind === 'restart')
  );
}

/** An open incident has a card. So has, for a day, a failure that was fixed before it was seen. */
export function hasCard(incident: Incident, nowMs: number): boolean {
  if (incident.state === 'open') return true;
  return (
    incident.state === 'resolved' &&
    incident.wasAlreadyFixed &&
    getAgeMs(incident.createdAt, nowMs) < RECENT_FAILURE_AGE_MS
  );
}

export function sortNewestFirst(incidents: Incident[]): Incident[] {
  return [...incidents].sort(
    (first, second) =>
      Date.parse(second.deployment.startedAt) - Date.parse(first.deployment.startedAt) ||
      second.deployment.id - first.deployment.id,
  );
}

/** One group per card, open ones first. A preview's card never hides a production failure. */
export function groupIncidents(incidents: Incident[]): IncidentGroup[] {
  const groups = groupBy(sortNewestFirst(incidents), ({ serverId, deployment, state }) =>
    [serverId, deployment.appUuid, isProductionDeployment(deployment), state].join('/'),
  );
  return [...groups.values()]
    .flatMap((members) => {
      const [newest] = members;
      return newest ? [{ newest, incidentIds: members.map(({ id }) => id) }] : [];
    })
    .sort(
      (first, second) =>
        Number(second.newest.state === 'open') - Number(first.newest.state === 'open'),
    );
}

export function dismissIncidents(incidents: Incident[], incidentIds: string[]): Incident[] {
  return incidents.map((incident) =>
    incidentIds.includes(incident.id) ? { ...incident, state: 'dismissed' } : incident,
  );
}

/** Bounds the stored list. The incidents that cards show are the last to be dropped. */
export function pruneIncidents(incidents: Incident[], nowMs: number): Incident[] {
  const withCard = sortNewestFirst(incidents.filter((incident) => hasCard(incident, nowMs)));
  const closed = sortNewestFirst(incidents).filter(
    (incident) =>
      !hasCard(incident, nowMs) &&
      getAgeMs(incident.createdAt, nowMs) < CLOSED_INCIDENT_RETENTION_MS,
  );
  const shown = groupIncidents(withCard)
    .slice(0, MAX_CARD_COUNT)
    .map(({ newest }) => newest);
  const byPriority = [...new Set([...shown, ...withCard, ...closed])];
  const retained = new Set(byPriority.slice(0, Math.max(MAX_INCIDENT_COUNT, shown.length)));
  return retained.size === incidents.length
    ? incidents
    : incidents.filter((incident) => retained.has(incident));
}
