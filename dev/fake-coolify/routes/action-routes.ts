import { startContainers, stopContainers } from '@/services/demo/actions';
import { endDeployment, findDeployment, isActive } from '@/services/demo/deployments';
import { hasExited, readStatus } from '@/services/demo/resource-status';
import type { SimulatedResource } from '@/services/demo/simulation-types';
import { RESOURCE_KINDS, type ResourceKind } from '@/types/resource';

import { formatDeploymentStatus } from '../payloads/deployment-payloads';
import { createJsonReply, createMessageReply, createNotFoundReply } from '../replies';
import type { FakeSettings, Reply, Route, RouteContext } from '../types';
import { hasFeature } from '../versions';
import {
  deployApplication,
  restartApplication,
  rollBackApplication,
  startApplication,
} from './deploy-handlers';
import { KIND_LABELS, type ResourceHandler, withResource } from './with-resource';

const POLICY_REFUSAL = createJsonReply(
  { message: 'You are not authorized to perform this action.', error: 'Unauthorized' },
  403,
);

function startResource({ nowMs }: RouteContext, resource: SimulatedResource): Reply {
  const label = KIND_LABELS[resource.kind];
  if (readStatus(resource, nowMs).status.startsWith('running')) {
    return createMessageReply(400, `${label} is already running.`);
  }
  startContainers(resource, nowMs);
  return createMessageReply(200, `${label} starting request queued.`);
}

function restartResource({ nowMs }: RouteContext, resource: SimulatedResource): Reply {
  startContainers(resource, nowMs);
  return createMessageReply(200, `${KIND_LABELS[resource.kind]} restarting request queued.`);
}

function stopResource({ nowMs }: RouteContext, resource: SimulatedResource): Reply {
  const label = KIND_LABELS[resource.kind];
  if (resource.kind !== 'application' && hasExited(resource, nowMs)) {
    return createMessageReply(400, `${label} is already stopped.`);
  }
  stopContainers(resource, nowMs);
  return createMessageReply(200, `${label} stopping request queued.`);
}

function cancelDeployment({ resources, token, uuid, nowMs }: RouteContext): Reply {
  const deployment = findDeployment(resources, uuid);
  if (!deployment) return createNotFoundReply('Deployment');
  if (token.deniedUuids?.includes(deployment.app.uuid)) return POLICY_REFUSAL;
  if (!isActive(deployment, nowMs)) {
    const status = formatDeploymentStatus(deployment, nowMs);
    return createMessageReply(400, `Deployment cannot be cancelled. Current status: ${status}`);
  }
  endDeployment(deployment, 'cancelled', nowMs);
  return createJsonReply({
    message: 'Deployment cancelled successfully.',
    deployment_uuid: uuid,
    status: formatDeploymentStatus(deployment, nowMs),
  });
}

export function listActionRoutes(settings: FakeSettings): Route[] {
  const createResourceRoute = (
    kind: ResourceKind,
    action: string,
    handle: ResourceHandler,
  ): Route => ({
    method: 'POST',
    path: `/${kind}s/{uuid}/${action}`,
    ability: hasFeature(settings, 'restartWithDeployAbility') ? 'deploy' : 'write',
    handle: withResource(kind, (context, resource) =>
      context.token.deniedUuids?.includes(resource.uuid)
        ? POLICY_REFUSAL
        : handle(context, resource),
    ),
  });

  const routes: Route[] = [
    { method: 'POST', path: '/deploy', ability: 'deploy', handle: deployApplication },
  ];
  for (const kind of RESOURCE_KINDS) {
    const isApplication = kind === 'application';
    routes.push(
      createResourceRoute(kind, 'start', isApplication ? startApplication : startResource),
      createResourceRoute(kind, 'restart', isApplication ? restartApplication : restartResource),
      createResourceRoute(kind, 'stop', stopResource),
    );
  }
  if (hasFeature(settings, 'rollbackRoute')) {
    routes.push(createResourceRoute('application', 'rollback', rollBackApplication));
  }
  if (hasFeature(settings, 'cancelRoute')) {
    const path = '/deployments/{uuid}/cancel';
    routes.push({ method: 'POST', path, ability: 'deploy', handle: cancelDeployment });
  }
  return routes;
}
