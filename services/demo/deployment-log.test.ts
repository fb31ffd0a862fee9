import { MINUTE_MS, SECOND_MS } from '@/constants/time';
import { findDeploymentPhase } from '@/domain/deployments/deployment-phase';
import { findLikelyCause } from '@/domain/likely-cause/find-likely-cause';
import { createLogEntries } from '@/test/support/log-entries';
import { runInSlices } from '@/utils/run-in-slices';

import { readLog } from './deployment-log';
import { addDeployment, type DeploymentOptions, endDeployment } from './deployments';
import { addResource, createSimulation } from './simulation';
import type { SimulatedDeployment } from './simulation-types';

function createDeployment(options?: DeploymentOptions): SimulatedDeployment {
  const simulation = createSimulation('test');
  const app = addResource(simulation, 'application', { name: 'storefront' });
  return addDeployment(simulation, app, { durationMs: MINUTE_MS, ...options });
}

it('passes through the phases of a build in order', async () => {
  const deployment = createDeployment();

  const phases = new Set();
  for (let elapsedMs = 0; elapsedMs < 2 * MINUTE_MS; elapsedMs += SECOND_MS) {
    const entries = createLogEntries(readLog(deployment, deployment.startsAtMs + elapsedMs));
    phases.add(await runInSlices(findDeploymentPhase(entries)));
  }

  expect([...phases]).toEqual([
    'preparing',
    'cloning',
    'building',
    'starting',
    'healthCheck',
    'cleanup',
  ]);
});

it.each<[DeploymentOptions, unknown]>([
  [{ failure: 'build' }, expect.stringContaining("error TS2339: Property 'vatId' does not exist")],
  [{ failure: 'healthCheck' }, 'Error: connect ECONNREFUSED 10.0.1.7:6379'],
  [{ kind: 'restart', cause: 'Error: PORT is not set' }, 'Error: PORT is not set'],
  [{ failure: 'interrupted' }, undefined],
])(
  'writes a failure log for %j whose likely cause is the planned one',
  async (options, expected) => {
    const deployment = createDeployment({ outcome: 'failed', ...options });

    const entries = createLogEntries(readLog(deployment, deployment.endsAtMs + MINUTE_MS));

    expect((await runInSlices(findLikelyCause(entries)))?.text).toEqual(expected);
  },
);

it.each(['finished', 'failed', 'cancelled'] as const)(
  'keeps the written entries when it ends early as %s',
  (outcome) => {
    const deployment = createDeployment();
    const nowMs = deployment.startsAtMs + MINUTE_MS / 2;
    const writtenEntries = readLog(deployment, nowMs);

    endDeployment(deployment, outcome, nowMs);

    const entries = readLog(deployment, nowMs + MINUTE_MS);
    expect(entries.length).toBeGreaterThan(writtenEntries.length);
    expect(entries.slice(0, writtenEntries.length)).toEqual(writtenEntries);
  },
);
