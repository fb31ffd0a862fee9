import { DEMO_PRODUCTION_SERVER } from '@/constants/demo';
import { MINUTE_MS } from '@/constants/time';
import { ServerError } from '@/types/server-error';

import { addDeployment, findDeployment, listActiveDeployments } from './deployments';
import { hasExited } from './resource-status';
import { addSampleResources, planSamplePush } from './sample-data';
import { PRODUCTION_RESOURCES, STAGING_RESOURCES } from './sample-resources';
import { createSimulation } from './simulation';
import type { SimulatedDeployment, SimulatedResource, Simulation } from './simulation-types';

const PUSH_INTERVAL_MS = 8 * MINUTE_MS;
const MAX_STORED_DEPLOYMENTS = 40;

/** The failing apps get no push, so they stay broken until the user fixes them. */
const PUSHED_APP_NAMES = ['docs', 'storefront', 'admin'];

interface DemoServer {
  /** The simulation, brought up to the present. */
  getSimulation(): Simulation;
  getResource(uuid: string): SimulatedResource;
  getDeployment(uuid: string): SimulatedDeployment;
  /** Includes the rows that were dropped, because polling detects a deployment by this count. */
  countDeployments(app: SimulatedResource): number;
}

function addPush(simulation: Simulation, pushIndex: number, nowMs: number): void {
  const name = PUSHED_APP_NAMES[pushIndex % PUSHED_APP_NAMES.length];
  const app = simulation.resources.find((resource) => resource.name === name);
  if (!app || hasExited(app, nowMs) || listActiveDeployments([app], nowMs).length > 0) return;
  addDeployment(simulation, app, planSamplePush(app, [], pushIndex));
}

export function createDemoServer(serverId: string): DemoServer {
  const isProduction = serverId === DEMO_PRODUCTION_SERVER.id;
  const simulation = createSimulation(serverId);
  addSampleResources(simulation, isProduction ? PRODUCTION_RESOURCES : STAGING_RESOURCES);
  const droppedCounts = new Map<SimulatedResource, number>();
  let pushCount = 0;
  let lastPushAtMs = Date.now();

  function dropOldDeployments(app: SimulatedResource): void {
    const dropped = app.deployments.splice(0, app.deployments.length - MAX_STORED_DEPLOYMENTS);
    droppedCounts.set(app, (droppedCounts.get(app) ?? 0) + dropped.length);
  }

  // An overdue push starts now, so a user who returns sees it running and gets no backlog.
  function getSimulation(): Simulation {
    const nowMs = Date.now();
    if (isProduction && nowMs - lastPushAtMs >= PUSH_INTERVAL_MS) {
      addPush(simulation, pushCount, nowMs);
      pushCount += 1;
      lastPushAtMs = nowMs;
    }
    simulation.resources.forEach(dropOldDeployments);
    return simulation;
  }

  return {
    getSimulation,
    getResource(uuid) {
      const resource = getSimulation().resources.find((candidate) => candidate.uuid === uuid);
      if (!resource) throw new ServerError({ kind: 'notFound' });
      return resource;
    },
    getDeployment(uuid) {
      const deployment = findDeployment(getSimulation().resources, uuid);
      if (!deployment) throw new ServerError({ kind: 'notFound' });
      return deployment;
    },
    countDeployments: (app) => app.deployments.length + (droppedCounts.get(app) ?? 0),
  };
}
