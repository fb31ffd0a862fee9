import { type ContainerStatus, type Health, resourceRecordSchema } from '@/types/resource';

type ContainerState = ContainerStatus['containerState'];

const stateSchema = resourceRecordSchema.shape.details.shape.containerState.catch('unknown');

function getHealth(state: ContainerState, words: string[], isUnhealthyMeasured: boolean): Health {
  if (words.includes('excluded')) return 'unknown';
  if (state === 'restarting' || state === 'degraded') return 'unhealthy';
  // Coolify appends `unhealthy` to every other state as a default.
  if (state !== 'running') return 'unknown';
  if (words.includes('healthy')) return 'healthy';
  return words.includes('unhealthy') && isUnhealthyMeasured ? 'unhealthy' : 'unknown';
}

/**
 * Reads `<state>:<health>[:excluded]` and the older `<state> (<health>)`.
 * `isUnhealthyMeasured` is false where `running:unhealthy` can also mean "no health check".
 */
export function parseContainerStatus(
  rawStatus: string,
  isUnhealthyMeasured: boolean,
): ContainerStatus {
  const [stateWord, ...words] = rawStatus.split(/[:()]/).map((word) => word.trim());
  const containerState = stateSchema.parse(stateWord);
  return { containerState, health: getHealth(containerState, words, isUnhealthyMeasured) };
}
