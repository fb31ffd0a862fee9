import { hasErrorKind, toServerProblem } from '@/domain/server-problems';
import type { Action, ActionResult } from '@/types/action';
import type { Deployment } from '@/types/deployment';
import type { ActionReceipt, ResourceIdentity, ServerClient } from '@/types/server-client';
import type { ServerErrorKind } from '@/types/server-error';

export interface SentAction {
  result: ActionResult;
  /** The deployment that the answer named, once it is known to exist. */
  deployment: Deployment | null;
}

/** After these errors the request may have reached Coolify. */
const UNKNOWN_RESULT_KINDS: ServerErrorKind[] = [
  'timeout',
  'network',
  'serverFailure',
  'malformedResponse',
  'notCoolify',
  'tooLarge',
];

const EMPTY_RECEIPT: ActionReceipt = { deploymentUuid: null, isAlreadyQueued: false };

async function postAction(
  client: ServerClient,
  resource: ResourceIdentity,
  action: Action,
): Promise<ActionReceipt> {
  switch (action.type) {
    case 'redeploy':
      return client.redeploy(resource.uuid, { skipBuildCache: action.skipBuildCache });
    case 'rollBack':
      return client.rollBack(resource.uuid, action.commit);
    case 'start':
      return client.start(resource);
    case 'restart':
      return client.restart(resource);
    case 'stop':
      await client.stop(resource);
      return EMPTY_RECEIPT;
    case 'cancel':
      await client.cancelDeployment(action.deploymentUuid);
      return EMPTY_RECEIPT;
  }
}

/** Coolify writes the row before it answers, so a 404 proves that nothing was queued. */
async function confirmReceipt(
  client: ServerClient,
  { deploymentUuid, isAlreadyQueued }: ActionReceipt,
): Promise<SentAction> {
  const result: ActionResult = { type: isAlreadyQueued ? 'alreadyQueued' : 'accepted' };
  if (deploymentUuid === null) return { result, deployment: null };
  try {
    const { deployment } = await client.getDeployment(deploymentUuid);
    return { result, deployment };
  } catch (error) {
    const { kind } = toServerProblem(error);
    // Before Coolify 4.7.10 the answer to a duplicate names a uuid that does not exist.
    if (isAlreadyQueued) return { result, deployment: null };
    return { result: { type: kind === 'notFound' ? 'notQueued' : 'unknown' }, deployment: null };
  }
}

/** Sends the request once. Coolify does not reliably deduplicate, so a retry could deploy twice. */
export async function sendAction(
  getClient: () => Promise<ServerClient>,
  resource: ResourceIdentity,
  action: Action,
): Promise<SentAction> {
  try {
    const client = await getClient();
    return await confirmReceipt(client, await postAction(client, resource, action));
  } catch (error) {
    const result: ActionResult = hasErrorKind(error, ...UNKNOWN_RESULT_KINDS)
      ? { type: 'unknown' }
      : { type: 'refused', problem: toServerProblem(error) };
    return { result, deployment: null };
  }
}
