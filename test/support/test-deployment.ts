import type { Deployment } from '@/types/deployment';
import { toTimestamp } from '@/utils/timestamp';

/** A finished production build. Its uuid is `run-<id>` and its commit `commit-<id>`. */
export function createTestDeployment(
  id: number,
  { durationSeconds = 60, ...fields }: Partial<Deployment> & { durationSeconds?: number } = {},
): Deployment {
  return {
    id,
    uuid: `run-${id}`,
    appUuid: 'api',
    status: 'finished',
    commit: `commit-${id}`,
    message: `Change ${id}`,
    kind: 'deploy',
    trigger: 'push',
    pullRequestId: 0,
    hostId: 0,
    startedAt: toTimestamp(0),
    finishedAt: toTimestamp(durationSeconds * 1000),
    ...fields,
  };
}
