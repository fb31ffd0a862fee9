import { MINUTE_MS } from '@/constants/time';
import type { Environment, ResourceKind } from '@/types/resource';

import { createUuid } from './identifiers';
import { getRunningStatus } from './resource-status';
import type { SimulatedHost, SimulatedResource, Simulation } from './simulation-types';

const DEFAULT_HOST_NAME = 'primary';

export interface ResourceOptions extends Partial<
  Pick<
    SimulatedResource,
    | 'uuid'
    | 'branch'
    | 'buildPack'
    | 'siteUrl'
    | 'hasHealthCheck'
    | 'containerNames'
    | 'buildDurationMs'
  >
> {
  name: string;
  status?: string;
  hostName?: string;
  projectName?: string;
  environmentName?: string;
}

export function createSimulation(seed: string): Simulation {
  return {
    seed,
    clockOffsetMs: 0,
    lastId: 0,
    hosts: [],
    projects: [],
    environments: [],
    resources: [],
  };
}

export function getNowMs(simulation: Simulation): number {
  return Date.now() + simulation.clockOffsetMs;
}

export function createIdentity(simulation: Simulation): { id: number; uuid: string } {
  simulation.lastId += 1;
  return { id: simulation.lastId, uuid: createUuid(`${simulation.seed}/${simulation.lastId}`) };
}

export function findOrAddHost(simulation: Simulation, name = DEFAULT_HOST_NAME): SimulatedHost {
  const existingHost = simulation.hosts.find((host) => host.name === name);
  if (existingHost) return existingHost;
  // Coolify's first host has the id 0.
  const id = Math.max(-1, ...simulation.hosts.map((host) => host.id)) + 1;
  const host = { id, uuid: createUuid(`${simulation.seed}/host/${name}`), name, isReachable: true };
  simulation.hosts.push(host);
  return host;
}

function findOrAddEnvironment(
  simulation: Simulation,
  { projectName = 'Shop', environmentName = 'production' }: ResourceOptions,
): Environment {
  const projectUuid = createUuid(`${simulation.seed}/project/${projectName}`);
  if (!simulation.projects.some((project) => project.uuid === projectUuid)) {
    simulation.projects.push({ uuid: projectUuid, name: projectName });
  }
  const uuid = createUuid(`${projectUuid}/${environmentName}`);
  const existingEnvironment = simulation.environments.find((entry) => entry.uuid === uuid);
  if (existingEnvironment) return existingEnvironment;
  const id = simulation.environments.length + 1;
  const environment = { id, uuid, name: environmentName, projectUuid, projectName };
  simulation.environments.push(environment);
  return environment;
}

/** Also adds the host, project and environment that `options` names, if they are new. */
export function addResource(
  simulation: Simulation,
  kind: ResourceKind,
  options: ResourceOptions,
): SimulatedResource {
  const { id, uuid } = createIdentity(simulation);
  const isApplication = kind === 'application';
  const {
    branch = isApplication ? 'main' : null,
    buildPack = isApplication ? 'dockerfile' : null,
    hasHealthCheck = true,
    status = getRunningStatus({ hasHealthCheck }),
  } = options;
  const resource: SimulatedResource = {
    id,
    uuid: options.uuid ?? uuid,
    kind,
    name: options.name,
    branch,
    buildPack,
    siteUrl: options.siteUrl ?? null,
    host: findOrAddHost(simulation, options.hostName),
    environment: findOrAddEnvironment(simulation, options),
    hasHealthCheck,
    containerNames: options.containerNames ?? (kind === 'service' ? [options.name] : []),
    buildDurationMs: options.buildDurationMs ?? MINUTE_MS,
    currentStatus: { atMs: getNowMs(simulation), status },
    pendingStatuses: [],
    deployments: [],
  };
  simulation.resources.push(resource);
  return resource;
}
