import { LOG_COMPLETION_DELAY_MS } from '@/constants/polling';
import { pruneIncidents } from '@/domain/incidents';
import { toServerProblem } from '@/domain/server-problems';
import type { Incident } from '@/types/incident';
import { getAgeMs } from '@/utils/timestamp';

import { readDeployment } from './observe-deployment';
import type { PollCycle } from './poll-cycle';

async function readFinalCause(
  cycle: PollCycle,
  incident: Incident,
): Promise<Pick<Incident, 'cause' | 'isCauseFinal'>> {
  try {
    const { cause, isCauseFinal } = await readDeployment(cycle, incident.deployment.uuid);
    return { cause, isCauseFinal };
  } catch (error) {
    const { kind } = toServerProblem(error);
    return { cause: incident.cause, isCauseFinal: kind === 'notFound' || kind === 'tooLarge' };
  }
}

/** Reads the logs that were still incomplete when their failure was seen, and drops old incidents. */
export async function refreshIncidents(cycle: PollCycle): Promise<void> {
  const nowMs = cycle.getServerTimeMs();
  const incomplete = cycle
    .getMonitor()
    .incidents.filter(
      ({ isCauseFinal, deployment }) =>
        !isCauseFinal && getAgeMs(deployment.finishedAt, nowMs) >= LOG_COMPLETION_DELAY_MS,
    );
  const causesById = new Map(
    await Promise.all(
      incomplete.map(
        async (incident) => [incident.id, await readFinalCause(cycle, incident)] as const,
      ),
    ),
  );
  cycle.commit((monitor) => {
    const incidents = monitor.incidents.map((incident) =>
      causesById.has(incident.id) ? { ...incident, ...causesById.get(incident.id) } : incident,
    );
    return { ...monitor, incidents: pruneIncidents(incidents, nowMs) };
  });
}
