import { z } from 'zod';

import type { ActionReceipt, ResourceIdentity, ServerClient } from '@/types/server-client';
import { ServerError } from '@/types/server-error';

import type { ApiRequest, HttpClient } from './http-client';
import { optionalTextSchema, parseBody } from './parse-body';
import { RESOURCE_ROUTES } from './resource-routes';

type Actions = Pick<
  ServerClient,
  'redeploy' | 'rollBack' | 'cancelDeployment' | 'start' | 'restart' | 'stop'
>;

const ALREADY_QUEUED_MESSAGE = /^Deployment already queued/;
const UNAUTHORIZED_MESSAGE = /unauthorized|not authorized/i;

const answerSchema = z.object({ message: z.string(), deployment_uuid: optionalTextSchema });
type Answer = z.infer<typeof answerSchema>;

const deployAnswerSchema = z.object({ deployments: z.tuple([answerSchema], z.unknown()) });

export function createActions(http: HttpClient): Actions {
  async function postAction(request: Omit<ApiRequest, 'method'>): Promise<Answer> {
    return parseBody(answerSchema, await http.requestJson({ method: 'POST', ...request }));
  }

  /** Coolify also refuses with status 200: the answer then names no deployment. */
  function toDeploymentReceipt({ message, deployment_uuid }: Answer): ActionReceipt {
    const isAlreadyQueued = ALREADY_QUEUED_MESSAGE.test(message);
    if (deployment_uuid === null && !isAlreadyQueued) {
      const kind = UNAUTHORIZED_MESSAGE.test(message) ? 'forbidden' : 'rejected';
      throw new ServerError({ kind, serverMessage: http.summarize(message) });
    }
    return { deploymentUuid: deployment_uuid, isAlreadyQueued };
  }

  async function startContainers(
    { kind, uuid }: ResourceIdentity,
    action: 'start' | 'restart',
  ): Promise<ActionReceipt> {
    const answer = await postAction({ path: [RESOURCE_ROUTES[kind], uuid, action] });
    if (kind === 'application') return toDeploymentReceipt(answer);
    return { deploymentUuid: null, isAlreadyQueued: false };
  }

  return {
    async redeploy(appUuid, { skipBuildCache }) {
      // Old versions can read a false flag as true, so it is left out.
      const data = { uuid: appUuid, ...(skipBuildCache && { force: true }) };
      const body = await http.requestJson({ method: 'POST', path: ['deploy'], data });
      return toDeploymentReceipt(parseBody(deployAnswerSchema, body).deployments[0]);
    },
    async rollBack(appUuid, commit) {
      const answer = await postAction({
        path: ['applications', appUuid, 'rollback'],
        data: { commit },
      });
      return toDeploymentReceipt(answer);
    },
    async cancelDeployment(deploymentUuid) {
      await postAction({ path: ['deployments', deploymentUuid, 'cancel'] });
    },
    start: (resource) => startContainers(resource, 'start'),
    restart: (resource) => startContainers(resource, 'restart'),
    async stop({ kind, uuid }) {
      // The cleanup is on by default, and can delete the images that a rollback needs.
      await postAction({
        path: [RESOURCE_ROUTES[kind], uuid, 'stop'],
        params: { docker_cleanup: false },
      });
    },
  };
}
