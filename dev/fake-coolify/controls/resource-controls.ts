import { EXITED_STATUS, scheduleStatus } from '@/services/demo/resource-status';
import { addSampleResources } from '@/services/demo/sample-data';
import { PRODUCTION_RESOURCES } from '@/services/demo/sample-resources';
import {
  addResource,
  findOrAddHost,
  getNowMs,
  type ResourceOptions,
} from '@/services/demo/simulation';
import type { SimulatedHost, SimulatedResource } from '@/services/demo/simulation-types';

import type { FakeState } from '../types';

export type FakeResource = Pick<SimulatedResource, 'uuid' | 'kind' | 'name' | 'environment'>;

/** A resource, its uuid or its name. */
export type ResourceSelector = string | { uuid: string };

export interface ResourceControls {
  addApp(options: ResourceOptions): FakeResource;
  addService(options: ResourceOptions): FakeResource;
  addDatabase(options: ResourceOptions): FakeResource;
  getResource(resource: ResourceSelector): FakeResource;
  removeResource(resource: ResourceSelector): void;
  /** `status` is in Coolify's notation, such as `running:unhealthy`. */
  setStatus(resource: ResourceSelector, status: string): void;
  setContainerStatus(service: ResourceSelector, containerName: string, status: string): void;
  crashContainer(resource: ResourceSelector): void;
  setRuntimeLog(app: ResourceSelector, text: string): void;
  addHost(name: string): SimulatedHost;
  /** Also removes the resources on the host. */
  removeHost(name: string): void;
  setHostReachable(name: string, isReachable: boolean): void;
  /** Adds the resources and histories of the demo's Production server. */
  loadSampleData(): void;
}

export function selectResource(
  { simulation }: FakeState,
  selector: ResourceSelector,
): SimulatedResource {
  const key = typeof selector === 'string' ? selector : selector.uuid;
  const resource = simulation.resources.find(({ uuid, name }) => uuid === key || name === key);
  if (!resource) throw new Error(`No resource has the uuid or name "${key}"`);
  return resource;
}

function selectHost({ simulation }: FakeState, name: string): SimulatedHost {
  const host = simulation.hosts.find((candidate) => candidate.name === name);
  if (!host) throw new Error(`No host has the name "${name}"`);
  return host;
}

/** Leaves out the simulation's circular references, which Jest cannot print or serialise. */
function toFakeResource({ uuid, kind, name, environment }: SimulatedResource): FakeResource {
  return { uuid, kind, name, environment };
}

export function createResourceControls(state: FakeState): ResourceControls {
  const { simulation, containerStatuses, runtimeLogs } = state;

  function changeStatus(selector: ResourceSelector, status: string, hasCrashed: boolean): void {
    const change = { atMs: getNowMs(simulation), status, hasCrashed };
    scheduleStatus(selectResource(state, selector), change);
  }

  return {
    addApp: (options) => toFakeResource(addResource(simulation, 'application', options)),
    addService: (options) => toFakeResource(addResource(simulation, 'service', options)),
    addDatabase: (options) => toFakeResource(addResource(simulation, 'database', options)),
    getResource: (selector) => toFakeResource(selectResource(state, selector)),
    removeResource(selector) {
      const removedResource = selectResource(state, selector);
      simulation.resources = simulation.resources.filter((entry) => entry !== removedResource);
    },
    setStatus: (selector, status) => changeStatus(selector, status, false),
    setContainerStatus(selector, containerName, status) {
      const { uuid } = selectResource(state, selector);
      containerStatuses.set(uuid, new Map(containerStatuses.get(uuid)).set(containerName, status));
    },
    crashContainer: (selector) => changeStatus(selector, EXITED_STATUS, true),
    setRuntimeLog(selector, text) {
      runtimeLogs.set(selectResource(state, selector).uuid, text);
    },
    addHost: (name) => findOrAddHost(simulation, name),
    removeHost(name) {
      const removedHost = selectHost(state, name);
      simulation.hosts = simulation.hosts.filter((host) => host !== removedHost);
      simulation.resources = simulation.resources.filter(({ host }) => host !== removedHost);
    },
    setHostReachable(name, isReachable) {
      selectHost(state, name).isReachable = isReachable;
    },
    loadSampleData: () => addSampleResources(simulation, PRODUCTION_RESOURCES),
  };
}
