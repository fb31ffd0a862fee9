import {
  findDuplicate,
  listSuccessfulDeployments,
  planRedeploy,
  planRestart,
  planRollback,
  queueDeployment,
} from '@/services/demo/actions';
import {
  type DeploymentOptions,
  getDeploymentStatus,
  listActiveDeployments,
} from '@/services/demo/deployments';
import { createIdentity } from '@/services/demo/simulation';
import type { SimulatedResource } from '@/services/demo/simulation-types';

import { createFillerForSize } from '../log-filler';
import { createJsonReply, createMessageReply } from '../replies';
import type { Reply, RouteContext } from '../types';
import { hasFeature } from '../versions';

const DUPLICATE_MESSAGE = 'Deployment already queued for this commit.';
const QUEUE_FULL_MESSAGE =
  'Deployment queue is full. Please wait for existing deployments to complete.';

function isQueueFull(context: RouteContext, app: SimulatedResource): boolean {
  const { settings, simulation, nowMs } = context;
  const queuedCount = listActiveDeployments(simulation.resources, nowMs).filter(
    (entry) => entry.host === app.host && getDeploymentStatus(entry, nowMs) === 'queued',
  ).length;
  return hasFeature(settings, 'queueLimit') && queuedCount >= settings.queueLimit;
}

function enqueueDeployment(
  context: RouteContext,
  app: SimulatedResource,
  plan: DeploymentOptions,
): string {
  const { simulation, settings } = context;
  const extraBuildOutput = createFillerForSize(settings.logBytes);
  const options = { extraBuildOutput, ...plan, ...settings.actionDeployment };
  return queueDeployment(simulation, app, options).uuid;
}

function createNonexistentUuid({ simulation }: RouteContext): string {
  return createIdentity(simulation).uuid;
}

/** Old versions read any query value as true, even `false`. */
function isForced({ request }: RouteContext): boolean {
  return request.body?.force === true || 'force' in request.query;
}

/** `POST /deploy` */
export function deployApplication(context: RouteContext): Reply {
  const { request, resources, settings, token, nowMs } = context;
  const uuid = request.body?.uuid ?? request.query.uuid;
  if (!uuid) return createMessageReply(400, 'You must provide uuid or tag.');
  const app = resources.find((entry) => entry.kind === 'application' && entry.uuid === uuid);
  if (!app) return createMessageReply(404, 'No resources found.');

  const createReceipt = (message: string, deploymentUuid?: string): Reply =>
    createJsonReply({
      deployments: [{ message, resource_uuid: uuid, deployment_uuid: deploymentUuid }],
    });
  if (token.deniedUuids?.includes(app.uuid)) {
    return createReceipt('Unauthorized to deploy this application.');
  }
  if (isQueueFull(context, app)) {
    return createMessageReply(429, QUEUE_FULL_MESSAGE, { 'Retry-After': '60' });
  }
  const duplicate = findDuplicate(app, nowMs);
  if (duplicate && !isForced(context)) {
    const isAccurate = hasFeature(settings, 'accurateQueueAnswers');
    return createReceipt(
      DUPLICATE_MESSAGE,
      isAccurate ? duplicate.uuid : createNonexistentUuid(context),
    );
  }
  const deploymentUuid = enqueueDeployment(context, app, planRedeploy(app, isForced(context)));
  return createReceipt(`Application ${app.name} deployment queued.`, deploymentUuid);
}

function answerStartOrRestart(
  context: RouteContext,
  app: SimulatedResource,
  plan: DeploymentOptions,
  message: string,
): Reply {
  const isAccurate = hasFeature(context.settings, 'accurateQueueAnswers');
  if (isQueueFull(context, app)) {
    return isAccurate
      ? createMessageReply(429, QUEUE_FULL_MESSAGE)
      : createJsonReply({ message, deployment_uuid: createNonexistentUuid(context) });
  }
  const duplicate = findDuplicate(app, context.nowMs);
  if (duplicate) {
    const deploymentUuid = isAccurate ? duplicate.uuid : undefined;
    return createJsonReply({ message: DUPLICATE_MESSAGE, deployment_uuid: deploymentUuid });
  }
  return createJsonReply({ message, deployment_uuid: enqueueDeployment(context, app, plan) });
}

export function startApplication(context: RouteContext, app: SimulatedResource): Reply {
  const plan = planRedeploy(app, isForced(context));
  return answerStartOrRestart(context, app, plan, 'Deployment request queued.');
}

export function restartApplication(context: RouteContext, app: SimulatedResource): Reply {
  const { commit, message } = planRedeploy(app, false);
  const branchHead = hasFeature(context.settings, 'restartKeepsCommit') ? {} : { commit, message };
  const plan = { ...planRestart(app, context.nowMs), ...branchHead };
  return answerStartOrRestart(context, app, plan, 'Restart request queued.');
}

function createValidationReply(errors: Record<string, string[]>): Reply {
  return createJsonReply({ message: 'Validation failed.', errors }, 422);
}

export function rollBackApplication(context: RouteContext, app: SimulatedResource): Reply {
  const { commit, ...otherFields } = context.request.body ?? {};
  const [unknownKey] = Object.keys(otherFields);
  if (unknownKey) return createValidationReply({ [unknownKey]: ['This field is not allowed.'] });
  if (typeof commit !== 'string') {
    return createValidationReply({ commit: ['The commit field is required.'] });
  }
  const wasDeployed = listSuccessfulDeployments(app, context.nowMs).some(
    (deployment) => deployment.commit === commit,
  );
  if (!wasDeployed && hasFeature(context.settings, 'rollbackValidation')) {
    return createValidationReply({
      commit: [
        'The commit is not a rollback image or a successful deployment of this application.',
      ],
    });
  }
  if (isQueueFull(context, app)) return createMessageReply(400, QUEUE_FULL_MESSAGE);
  const deploymentUuid = enqueueDeployment(context, app, planRollback(app, commit));
  return createJsonReply({
    message: 'Rollback deployment queued.',
    deployment_uuid: deploymentUuid,
  });
}
