import { HOUR_MS } from '@/constants/time';

import { IMAGE_REUSE_DURATION_MS } from './actions';
import { addDeployment, type DeploymentOptions } from './deployments';
import { createCommit, hashText } from './identifiers';
import type { SampleDeployment, SampleResource } from './sample-resources';
import { addResource } from './simulation';
import type { SimulatedResource, Simulation } from './simulation-types';

const HISTORY_LENGTH = 20;
const HISTORY_INTERVAL_MS = 22 * HOUR_MS;
const MIN_DURATION_PERCENT = 85;
const DURATION_RANGE_PERCENT = 31;

const COMMON_MESSAGES = [
  'Update dependencies',
  'Log slow requests',
  'Upgrade to Node 22',
  'Shrink the Docker image',
  'Remove unused feature flags',
  'Tighten the content security policy',
  'Shut down gracefully on SIGTERM',
  'Move settings to environment variables',
  'Add request ids to logs',
  'Fix a flaky test',
  'Enable strict type checks',
  'Cache dependencies between builds',
  'Add a health check route',
];

/** By row index, newest first. A restart or rollback reuses the commit of `sourceIndex`. */
const HISTORY_VARIATIONS: Record<number, DeploymentOptions & { sourceIndex?: number }> = {
  7: { pullRequestId: 128 },
  9: { kind: 'restart', sourceIndex: 10, durationMs: IMAGE_REUSE_DURATION_MS },
  11: { trigger: 'manual' },
  13: { outcome: 'failed', failure: 'healthCheck' },
  15: { kind: 'rollback', sourceIndex: 17, durationMs: IMAGE_REUSE_DURATION_MS },
  18: { outcome: 'cancelled' },
};

/** A believable successful push. Equal arguments give an equal result. */
export function planSamplePush(
  app: SimulatedResource,
  messages: string[],
  pushIndex: number,
): DeploymentOptions {
  const key = `${pushIndex}/${app.name}`;
  const allMessages = [...messages, ...COMMON_MESSAGES];
  const durationPercent = MIN_DURATION_PERCENT + (hashText(key) % DURATION_RANGE_PERCENT);
  return {
    commit: createCommit(key),
    message: allMessages[pushIndex % allMessages.length],
    durationMs: Math.round((app.buildDurationMs * durationPercent) / 100),
  };
}

function planHistory(app: SimulatedResource, sample: SampleResource): SampleDeployment[] {
  const { recentDeployments = [], messages } = sample;
  if (!messages) return recentDeployments;
  const recentCount = recentDeployments.length;
  const oldestAgeMs = Math.max(...recentDeployments.map(({ ageMs }) => ageMs));
  const olderDeployments = Array.from({ length: HISTORY_LENGTH - recentCount }, (_, offset) => {
    const rowIndex = recentCount + offset;
    const { sourceIndex = rowIndex, ...variation } = HISTORY_VARIATIONS[rowIndex] ?? {};
    return {
      ...planSamplePush(app, messages, sourceIndex - recentCount),
      ...variation,
      ageMs: oldestAgeMs + (offset + 1) * HISTORY_INTERVAL_MS,
    };
  });
  return [...recentDeployments, ...olderDeployments];
}

export function addSampleResources(simulation: Simulation, samples: SampleResource[]): void {
  const plans = samples.flatMap((sample) => {
    const resource = addResource(simulation, sample.kind, sample);
    return planHistory(resource, sample).map((options) => ({ resource, options }));
  });
  // Ids increase with time across all apps.
  plans.sort((first, second) => second.options.ageMs - first.options.ageMs);
  for (const { resource, options } of plans) addDeployment(simulation, resource, options);
}
