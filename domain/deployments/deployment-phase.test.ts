import { createLogEntries } from '@/test/support/log-entries';
import type { DeploymentPhase } from '@/types/deployment';
import type { LogEntry } from '@/types/log';
import { runInSlices } from '@/utils/run-in-slices';

import { findDeploymentPhase } from './deployment-phase';

function findPhase(entries: (string | Partial<LogEntry>)[]): Promise<DeploymentPhase | null> {
  return runInSlices(findDeploymentPhase(createLogEntries(entries)));
}

describe('findDeploymentPhase', () => {
  it.each([
    ['Starting deployment of example/shop:main to primary.', 'preparing'],
    ['Starting pull request (#7) deployment of example/shop:main.', 'preparing'],
    ['Restarting example/shop:main on primary.', 'preparing'],
    ['Preparing container with helper image: coolify-helper:1.0.0', 'preparing'],
    ['Importing example/shop:main (commit sha HEAD) to /artifacts/a1.', 'cloning'],
    ['Building docker image started.', 'building'],
    ['Building docker image with Railpack.', 'building'],
    ['Static deployment. Copying static assets to the image.', 'building'],
    ['Pulling & building required images.', 'building'],
    ['Building docker image completed.', 'starting'],
    ['Image found (shop:a1) with the same Git Commit SHA. Build step skipped.', 'starting'],
    ['Pushing image to docker registry (shop:a1).', 'pushing'],
    ['Pulling latest images from the registry.', 'pulling'],
    ['Pulling image-based services before stopping the current deployment.', 'pulling'],
    ['Rolling update started.', 'starting'],
    ['Starting new application.', 'starting'],
    ['New container started.', 'starting'],
    ['Waiting for healthcheck to pass on the new container.', 'healthCheck'],
    ['New container is healthy.', 'cleanup'],
    ['Gracefully shutting down build container: a1', 'cleanup'],
  ])('maps "%s" to %s', async (message, expectedPhase) => {
    expect(await findPhase([message])).toBe(expectedPhase);
  });

  it('uses the last marker', async () => {
    const entries = [
      'Importing shop',
      'Building docker image started.',
      'Removing old containers.',
    ];
    expect(await findPhase(entries)).toBe('building');
  });

  it('ignores a marker in the output of a command', async () => {
    const output = { command: 'bash build.sh', output: 'Importing fixtures' };
    expect(await findPhase(['Building docker image started.', output])).toBe('building');
  });

  it('returns null without a marker', async () => {
    expect(await findPhase([])).toBeNull();
  });

  it('yields while it scans a long build', () => {
    const entries = createLogEntries(Array(1000).fill({ command: 'build', output: '#9 DONE' }));
    expect([...findDeploymentPhase(entries)].length).toBeGreaterThanOrEqual(5);
  });
});
