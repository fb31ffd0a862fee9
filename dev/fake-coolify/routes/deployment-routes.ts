import { findDeployment, listActiveDeployments, listHistory } from '@/services/demo/deployments';
import type { SimulatedResource } from '@/services/demo/simulation-types';

import { hasAbility } from '../authorization';
import { createDeploymentPayload } from '../payloads/deployment-payloads';
import { createResourcePayload } from '../payloads/resource-payloads';
import { createJsonReply, createNotFoundReply } from '../replies';
import type { Reply, Route, RouteContext } from '../types';
import { hasFeature } from '../versions';
import { createReadRoute } from './resource-routes';
import { withResource } from './with-resource';

const DEFAULT_TAKE = 10;

function canReadLogs({ token }: RouteContext): boolean {
  return hasAbility(token, 'read:sensitive');
}

function listActive(context: RouteContext): Reply {
  const rows = listActiveDeployments(context.resources, context.nowMs).map((deployment) =>
    createDeploymentPayload(context, deployment, canReadLogs(context)),
  );
  // Coolify sorts without reindexing, so PHP encodes several rows as an object with unordered keys.
  return createJsonReply(rows.length > 1 ? { ...rows.reverse() } : rows);
}

function getHistory(context: RouteContext, app: SimulatedResource): Reply {
  const skip = Number(context.request.query.skip ?? 0);
  const take = Number(context.request.query.take ?? DEFAULT_TAKE);
  if (take < 1) {
    const message = 'The take field must be at least 1.';
    return createJsonReply({ message, errors: { take: [message] } }, 422);
  }
  const includesLog = canReadLogs(context) || !hasFeature(context.settings, 'hiddenHistoryLogs');
  const deployments = listHistory(app)
    .slice(skip, skip + take)
    .map((deployment) => createDeploymentPayload(context, deployment, includesLog));
  return createJsonReply({ count: app.deployments.length, deployments });
}

function getDeployment(context: RouteContext): Reply {
  const deployment = findDeployment(context.resources, context.uuid);
  if (!deployment) return createNotFoundReply('Deployment');
  const application = hasFeature(context.settings, 'nestedApplication')
    ? { id: deployment.app.id, ...createResourcePayload(context, deployment.app) }
    : undefined;
  const payload = createDeploymentPayload(context, deployment, canReadLogs(context));
  return createJsonReply({ ...payload, application });
}

export const DEPLOYMENT_ROUTES: Route[] = [
  createReadRoute('/deployments', listActive),
  createReadRoute('/deployments/applications/{uuid}', withResource('application', getHistory)),
  createReadRoute('/deployments/{uuid}', getDeployment),
];
