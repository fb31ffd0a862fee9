import type { Deployment } from '@/types/deployment';
import type { UnparsedLog } from '@/types/log';
import type { ResourceDetails } from '@/types/resource';
import type { DeploymentWithLog } from '@/types/server-client';

import { readLog } from './deployment-log';
import { getDeploymentStatus, isActive, isCommitResolved } from './deployments';
import { readStatus } from './resource-status';
import type { SimulatedDeployment, SimulatedResource } from './simulation-types';
import { parseContainerStatus } from '../coolify/container-status';

export function toResourceDetails(resource: SimulatedResource, nowMs: number): ResourceDetails {
  const { uuid, kind, name, branch, buildPack, siteUrl, host, environment } = resource;
  const { status, hasCrashed = false } = readStatus(resource, nowMs);
  const containerStatus = parseContainerStatus(status, true);
  return {
    ...containerStatus,
    uuid,
    kind,
    name,
    hasCrashed,
    hostName: host.name,
    isHostReachable: host.isReachable,
    environmentId: environment.id,
    branch,
    buildPack,
    siteUrl,
    containers: resource.containerNames.map((containerName) => ({
      ...containerStatus,
      name: containerName,
    })),
  };
}

function toDeployment(deployment: SimulatedDeployment, nowMs: number): Deployment {
  const { uuid, id, app, host, kind, trigger, pullRequestId, createdAtMs, endsAtMs } = deployment;
  const isResolved = isCommitResolved(deployment, nowMs);
  return {
    uuid,
    id,
    appUuid: app.uuid,
    status: getDeploymentStatus(deployment, nowMs),
    commit: isResolved ? deployment.commit : null,
    message: isResolved ? deployment.message : null,
    kind,
    trigger,
    pullRequestId,
    hostId: host.id,
    startedAt: new Date(createdAtMs).toISOString(),
    finishedAt: isActive(deployment, nowMs) ? null : new Date(endsAtMs).toISOString(),
  };
}

function toLog(deployment: SimulatedDeployment, nowMs: number): UnparsedLog {
  const entries = readLog(deployment, nowMs);
  return {
    characterCount: entries.reduce((count, { output }) => count + output.length, 0),
    parseEntries: () => ({
      length: entries.length,
      getEntry(index) {
        const entry = entries[index];
        if (!entry) throw new RangeError(`index ${index} is outside 0 to ${entries.length - 1}`);
        const { atMs, ...fields } = entry;
        return { ...fields, timestamp: new Date(atMs).toISOString() };
      },
    }),
  };
}

export function toDeploymentWithLog(
  deployment: SimulatedDeployment,
  nowMs: number,
): DeploymentWithLog {
  return { deployment: toDeployment(deployment, nowMs), log: toLog(deployment, nowMs) };
}
