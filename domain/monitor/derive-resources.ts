import type { ActiveDeployment } from '@/types/deployment';
import type { Monitor } from '@/types/monitor';
import type {
  FailureReason,
  Health,
  Resource,
  ResourceDetails,
  ResourceRecord,
  ResourceStatus,
} from '@/types/resource';
import { groupBy } from '@/utils/group-by';

import { getUsualDurationSeconds, isProductionDeployment } from '../deployments/deployments';

const STATUS_BY_CONTAINER_STATE: Record<ResourceDetails['containerState'], ResourceStatus> = {
  running: 'running',
  starting: 'running',
  restarting: 'running',
  degraded: 'running',
  exited: 'stopped',
  paused: 'stopped',
  unknown: 'unknown',
};

function selectActiveDeployment(deployments: ActiveDeployment[]): ActiveDeployment | null {
  const progressing = deployments.filter(({ isStalled }) => !isStalled);
  const running = progressing.find(({ status }) => status === 'in_progress');
  return running ?? progressing[0] ?? deployments[0] ?? null;
}

function getFailureReason(details: ResourceDetails, hasIncident: boolean): FailureReason | null {
  if (!details.isHostReachable) return 'hostUnreachable';
  if (hasIncident) return 'deployFailed';
  return details.hasCrashed ? 'crashed' : null;
}

/** The confirmed condition, not Coolify's latest status, which is false around a deployment. */
function getHealth({ details, condition }: ResourceRecord): Health {
  const isRunning = STATUS_BY_CONTAINER_STATE[details.containerState] === 'running';
  return isRunning && (condition === 'healthy' || condition === 'unhealthy')
    ? condition
    : 'unknown';
}

export function deriveResources(serverId: string, monitor: Monitor): Resource[] {
  const activeByAppUuid = groupBy(monitor.activeDeployments, ({ appUuid }) => appUuid);
  const environmentsById = new Map(monitor.environments.map((item) => [item.id, item]));
  const failedAppUuids = new Set(
    monitor.incidents
      .filter(({ state, deployment }) => state === 'open' && isProductionDeployment(deployment))
      .map(({ deployment }) => deployment.appUuid),
  );

  return Object.values(monitor.records).map((record) => {
    const { details, lastDeployment, liveDeployment } = record;
    const activeDeployment = selectActiveDeployment(activeByAppUuid.get(details.uuid) ?? []);
    const isDeploying = activeDeployment !== null && !activeDeployment.isStalled;
    const failureReason = isDeploying
      ? null
      : getFailureReason(details, failedAppUuids.has(details.uuid));
    const idleStatus = failureReason ? 'failed' : STATUS_BY_CONTAINER_STATE[details.containerState];
    return {
      ...details,
      serverId,
      status: isDeploying ? 'deploying' : idleStatus,
      failureReason,
      health: getHealth(record),
      environment:
        details.environmentId === null
          ? null
          : (environmentsById.get(details.environmentId) ?? null),
      activeDeployment,
      lastDeployment,
      liveDeployment,
      lastDeployAt: (activeDeployment ?? lastDeployment)?.startedAt ?? null,
      usualDurationSeconds: getUsualDurationSeconds(record.recentDurationsSeconds),
    };
  });
}
