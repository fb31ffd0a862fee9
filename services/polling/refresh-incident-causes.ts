import { LOG_COMPLETION_DELAY_MS } from '@/constants/polling';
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

async function refreshCause(cycle: PollCycle, incident: Incident): Promise<void> {
  const finalCause = await readFinalCause(cycle, incident);
  if (!finalCause.isCauseFinal) return;
  cycle.commit((monitor) => ({
    ...monitor,
    incidents: monitor.incidents.map((current) =>
      current.id === incident.id ? { ...current, ...finalCause } : current,
    ),
  }));
}

/** Reads the logs that were still incomplete when their failure was seen. */
export async function refreshIncidentCauses(cycle: PollCycle): Promise<void> {
  const nowMs = cycle.getStartTimeMs();
  const incomplete = cycle
    .getMonitor()
    .incidents.filter(
      ({ isCauseFinal, deployment }) =>
        !isCauseFinal && getAgeMs(deployment.finishedAt, nowMs) >= LOG_COMPLETION_DELAY_MS,
    );
  await Promise.all(incomplete.map((incident) => refreshCause(cycle, incident)));
}
