import type { ContainerStatus, Health } from '@/types/resource';

type ContainerState = ContainerStatus['containerState'];

const KNOWN_STATES: ContainerState[] = [
  'running',
  'starting',
  'restarting',
  'degraded',
  'paused',
  'exited',
];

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
  const containerState = KNOWN_STATES.find((state) => state === stateWord) ?? 'unknown';
  return { containerState, health: getHealth(containerState, words, isUnhealthyMeasured) };
}
