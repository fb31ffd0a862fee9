import type { ActionReceipt, ServerClient } from '@/types/server-client';
import { ServerError } from '@/types/server-error';

import {
  findDuplicate,
  planRedeploy,
  planRestart,
  planRollback,
  queueDeployment,
  startContainers,
  stopContainers,
} from './actions';
import { toDeploymentWithLog, toResourceDetails } from './demo-mappers';
import { createDemoServer } from './demo-server';
import {
  type DeploymentOptions,
  endDeployment,
  isActive,
  listActiveDeployments,
  listHistory,
} from './deployments';
import { hasExited, readStatus } from './resource-status';
import { readRuntimeLog } from './runtime-log';
import type { SimulatedResource } from './simulation-types';

const DEMO_VERSION = '4.7.13';

/** A client for one of `DEMO_SERVERS`. Each call starts the sample data afresh. */
export function createDemoClient(serverId: string): ServerClient {
  const { getSimulation, getResource, getDeployment, countDeployments } =
    createDemoServer(serverId);

  function deployApp(app: SimulatedResource, plan: DeploymentOptions): ActionReceipt {
    const duplicate = plan.kind === 'rollback' ? undefined : findDuplicate(app, Date.now());
    const deployment = duplicate ?? queueDeployment(getSimulation(), app, plan);
    return { deploymentUuid: deployment.uuid, isAlreadyQueued: duplicate !== undefined };
  }

  function startResource(resource: SimulatedResource, plan: DeploymentOptions): ActionReceipt {
    if (resource.kind === 'application') return deployApp(resource, plan);
    startContainers(resource, Date.now());
    return { deploymentUuid: null, isAlreadyQueued: false };
  }

  return {
    getResponseMetadata: () => ({ clockOffsetMs: 0, remainingRequestCount: null }),
    getVersion: async () => DEMO_VERSION,

    listResources: async (kind) =>
      getSimulation()
        .resources.filter((resource) => resource.kind === kind)
        .map((resource) => toResourceDetails(resource, Date.now())),
    listHosts: async () =>
      getSimulation().hosts.map(({ uuid, name, isReachable }) => ({ uuid, name, isReachable })),
    listHostStatuses: async (hostUuid) =>
      getSimulation()
        .resources.filter(({ host }) => host.uuid === hostUuid)
        .map((resource) => ({
          uuid: resource.uuid,
          rawStatus: readStatus(resource, Date.now()).status,
        })),
    listProjects: async () => getSimulation().projects,
    listEnvironments: async (project) =>
      getSimulation().environments.filter(({ projectUuid }) => projectUuid === project.uuid),

    async listActiveDeployments() {
      const { resources } = getSimulation();
      const nowMs = Date.now();
      return listActiveDeployments(resources, nowMs).map((row) => toDeploymentWithLog(row, nowMs));
    },
    countDeployments: async (appUuid) => countDeployments(getResource(appUuid)),
    async listDeployments(appUuid, { skip, take }) {
      const app = getResource(appUuid);
      const page = listHistory(app).slice(skip, skip + take);
      const rows = page.map((deployment) => toDeploymentWithLog(deployment, Date.now()));
      return { totalCount: countDeployments(app), rows };
    },
    getDeployment: async (uuid) => toDeploymentWithLog(getDeployment(uuid), Date.now()),
    async getRuntimeLog(appUuid, lineCount) {
      const app = getResource(appUuid);
      return hasExited(app, Date.now()) ? null : readRuntimeLog(app, lineCount, Date.now());
    },

    async redeploy(appUuid, { skipBuildCache }) {
      const app = getResource(appUuid);
      return deployApp(app, planRedeploy(app, skipBuildCache));
    },
    async rollBack(appUuid, commit) {
      const app = getResource(appUuid);
      return deployApp(app, planRollback(app, commit));
    },
    async cancelDeployment(uuid) {
      const deployment = getDeployment(uuid);
      if (!isActive(deployment, Date.now())) throw new ServerError({ kind: 'rejected' });
      endDeployment(deployment, 'cancelled', Date.now());
    },
    async start({ uuid }) {
      const resource = getResource(uuid);
      return startResource(resource, planRedeploy(resource, false));
    },
    async restart({ uuid }) {
      const resource = getResource(uuid);
      return startResource(resource, planRestart(resource, Date.now()));
    },
    stop: async ({ uuid }) => stopContainers(getResource(uuid), Date.now()),
  };
}
