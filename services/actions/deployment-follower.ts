import { MINUTE_MS } from '@/constants/time';
import { isActiveDeployment } from '@/domain/deployments/deployments';
import { isTracked, trackDeployment } from '@/domain/monitor/active-deployments';
import { isUnreported } from '@/domain/monitor/apply-deployments';
import { ignoreServerError } from '@/domain/server-problems';
import { updateMonitor } from '@/store/mutations';
import { selectResource } from '@/store/selectors';
import type { ActionOutcome } from '@/types/action';
import type { Deployment } from '@/types/deployment';
import type { Monitor } from '@/types/monitor';
import type { ResourceReference } from '@/types/resource';

import { isRunning, STATUS_TIMEOUT_MS } from './follow-containers';
import type { ActionDependencies, WaitUntil } from './resource-waiter';

/** A longer deployment is left to the regular poll. */
const FOLLOW_TIMEOUT_MS = 10 * MINUTE_MS;

interface DeploymentFollower {
  /** Resolves with null for a deployment that is already being followed. */
  followDeployment(
    reference: ResourceReference,
    deployment: Deployment,
  ): Promise<ActionOutcome | null>;
  /** The deployment's outcome will not be reported. */
  unfollowDeployment(deploymentUuid: string): void;
}

/** Shows the deployment without waiting for a poll, unless one has already seen it. */
function trackIfNew(monitor: Monitor, deployment: Deployment): Monitor {
  const isNew = !isTracked(monitor, deployment.uuid) && isUnreported(monitor, deployment);
  if (!isNew || !isActiveDeployment(deployment)) return monitor;
  const observation = { deployment, phase: null, cause: null, isCauseFinal: true };
  return trackDeployment(monitor, observation, Date.now() + monitor.clockOffsetMs);
}

export function createDeploymentFollower(
  { store, connections, polling }: ActionDependencies,
  waitUntil: WaitUntil,
): DeploymentFollower {
  const followedUuids = new Set<string>();

  /** Null when it cannot be read. The poll's own record saves downloading the log again. */
  async function readStatus(
    reference: ResourceReference,
    deploymentUuid: string,
  ): Promise<Deployment['status'] | null> {
    const recorded = selectResource(store.getState(), reference)?.lastDeployment;
    if (recorded?.uuid === deploymentUuid) return recorded.status;
    try {
      const { client } = await connections.getConnection(reference.serverId);
      return (await client.getDeployment(deploymentUuid)).deployment.status;
    } catch (error) {
      return ignoreServerError(error);
    }
  }

  async function waitForOutcome(
    reference: ResourceReference,
    { uuid, kind }: Deployment,
  ): Promise<ActionOutcome | null> {
    await polling.refreshResource(reference);
    const waitResult = await waitUntil(
      reference,
      (_, monitor) => !isTracked(monitor, uuid),
      FOLLOW_TIMEOUT_MS,
    );
    if (waitResult !== 'met' || !followedUuids.has(uuid)) return null;
    const status = await readStatus(reference, uuid);
    if (status === null || isActiveDeployment({ status })) return null;
    // The container's status lags the deployment, and with polling off nothing else would read it.
    if (status === 'finished') void waitUntil(reference, isRunning, STATUS_TIMEOUT_MS);
    return { type: 'deploymentEnded', kind, status };
  }

  return {
    async followDeployment(reference, deployment) {
      if (followedUuids.has(deployment.uuid)) return null;
      followedUuids.add(deployment.uuid);
      updateMonitor(store, reference.serverId, (monitor) => trackIfNew(monitor, deployment));
      try {
        return await waitForOutcome(reference, deployment);
      } finally {
        followedUuids.delete(deployment.uuid);
      }
    },
    unfollowDeployment(deploymentUuid) {
      followedUuids.delete(deploymentUuid);
    },
  };
}
