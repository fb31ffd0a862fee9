import fc from 'fast-check';

import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@/constants/time';
import { FAKE_VERSIONS } from '@/dev/fake-coolify/versions';

const FAULT_TYPES = [
  'timeout',
  'networkError',
  'rateLimited',
  'badGateway',
  'htmlPage',
  'lostResponse',
  'stalledBody',
  'truncatedBody',
] as const;

/** Taken modulo the length of the list that it indexes. */
const index = fc.nat(11);
const clockErrorMs = fc.constantFrom(0, 10 * MINUTE_MS, -5 * HOUR_MS, 2 * DAY_MS, -400 * DAY_MS);

const deploymentOptions = fc.record({
  outcome: fc.constantFrom('failed', 'finished', 'failed', 'finished', 'cancelled'),
  queuedMs: fc.constantFrom(0, 0, 20 * SECOND_MS),
  durationMs: fc.constantFrom(0, 3 * SECOND_MS, 45 * SECOND_MS, 10 * MINUTE_MS, 3 * HOUR_MS),
  kind: fc.constantFrom('deploy', 'deploy', 'deploy', 'restart', 'rollback'),
  pullRequestId: fc.constantFrom(0, 0, 0, 7, 8),
  hostName: fc.constantFrom('primary', 'primary', 'primary', 'secondary'),
});

function createStep(weight: number, type: string, fields = {}) {
  return { weight, arbitrary: fc.record({ type: fc.constant(type), ...fields }) };
}

const step = fc.oneof(
  createStep(8, 'deploy', {
    appIndex: index,
    deployments: fc.array(deploymentOptions, { minLength: 1, maxLength: 3 }),
  }),
  createStep(1, 'cancel', { deploymentIndex: index }),
  createStep(1, 'addApp'),
  createStep(1, 'deleteApp', { appIndex: index }),
  createStep(7, 'wait', {
    durationMs: fc.constantFrom(500, 2 * SECOND_MS, 30 * SECOND_MS, 6 * MINUTE_MS, HOUR_MS),
  }),
  createStep(1, 'waitForMidnight'),
  createStep(6, 'poll'),
  createStep(1, 'pullToRefresh'),
  createStep(2, 'refreshInBackground'),
  createStep(2, 'dismiss', { cardIndex: index }),
  createStep(3, 'failRequests', {
    faultType: fc.constantFrom(...FAULT_TYPES),
    skippedRequestCount: fc.nat(9),
    requestCount: fc.integer({ min: 1, max: 4 }),
  }),
  createStep(1, 'setDeviceClock', { clockErrorMs }),
  createStep(3, 'scheduleKill', { remainingWriteCount: fc.nat(4) }),
);

/** A server, a device, and what happens to both. A cycle runs on during the steps after its own. */
export const historyArbitrary = fc.record({
  version: fc.constantFrom(...FAKE_VERSIONS),
  isTokenScoped: fc.boolean(),
  latencyMs: fc.constantFrom(0, 300, 3 * SECOND_MS),
  clockErrorMs,
  /** For each app, the number of deployments that the first cleanup deletes. */
  expiredCounts: fc.array(fc.nat(3), { minLength: 1, maxLength: 3 }),
  /** Coolify keeps 60 days. One minute also deletes deployments that no poll has seen. */
  retentionMs: fc.constantFrom(60 * DAY_MS, MINUTE_MS),
  steps: fc.array(step, { maxLength: 50, size: 'max' }),
});
