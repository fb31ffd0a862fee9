import {
  createCaseResponse,
  createRecordingClient,
  readSample,
  SAMPLE_CREDENTIALS,
} from '@/test/support/coolify-responses';
import type { ServerClient } from '@/types/server-client';

type Action = (client: ServerClient) => Promise<unknown>;

const app = { kind: 'application', uuid: 'a1' } as const;
const service = { kind: 'service', uuid: 's1' } as const;
const database = { kind: 'database', uuid: 'b1' } as const;

const redeploy: Action = (client) => client.redeploy('a1', { skipBuildCache: false });
const rebuild: Action = (client) => client.redeploy('a1', { skipBuildCache: true });
const start: Action = (client) => client.start(app);
const restart: Action = (client) => client.restart(app);
const stop: Action = (client) => client.stop(app);
const rollBack: Action = (client) => client.rollBack('a1', '0a06a88');
const cancel: Action = (client) => client.cancelDeployment('d1');
const restartService: Action = (client) => client.restart(service);
const stopService: Action = (client) => client.stop(service);
const stopDatabase: Action = (client) => client.stop(database);

const NEW_UUID = 'dcf82d44f56ae42a3ed91815';
const EXISTING_UUID = 'd15a1f414cf0157cb5d7331d';
const NONEXISTENT_UUID = 'd58c8a88cfbcd38b20b51fb5';

function createReceipt(deploymentUuid: string | null, isAlreadyQueued = false) {
  return { deploymentUuid, isAlreadyQueued };
}

const ACCEPTED_CASES: [caseName: string, action: Action, result: unknown][] = [
  ['deploy_queued', redeploy, createReceipt(NEW_UUID)],
  ['deploy_duplicate_existing_uuid', redeploy, createReceipt(EXISTING_UUID, true)],
  ['deploy_duplicate_nonexistent_uuid', redeploy, createReceipt(NONEXISTENT_UUID, true)],
  ['start_queued', start, createReceipt(NEW_UUID)],
  ['restart_queued', restart, createReceipt(NEW_UUID)],
  ['restart_duplicate', restart, createReceipt(EXISTING_UUID, true)],
  ['restart_duplicate_without_uuid', restart, createReceipt(null, true)],
  ['restart_queue_full_nonexistent_uuid', restart, createReceipt(NONEXISTENT_UUID)],
  ['stop_queued', stop, undefined],
  ['rollback_queued', rollBack, createReceipt(NEW_UUID)],
  ['cancel_accepted', cancel, undefined],
  ['service_restart_queued', restartService, createReceipt(null)],
];

const REFUSED_CASES: [caseName: string, kind: string, action: Action][] = [
  ['deploy_policy_denied', 'forbidden', redeploy],
  ['deploy_queue_full', 'queueFull', redeploy],
  ['deploy_unknown_uuid', 'notFound', redeploy],
  ['deploy_missing_parameters', 'rejected', redeploy],
  ['restart_queue_full', 'queueFull', restart],
  ['restart_unknown_uuid', 'notFound', restart],
  ['rollback_queue_full', 'queueFull', rollBack],
  ['rollback_commit_rejected', 'rejected', rollBack],
  ['rollback_route_missing', 'unsupportedRoute', rollBack],
  ['cancel_already_terminal', 'rejected', cancel],
  ['database_already_stopped', 'rejected', stopDatabase],
];

function createClient(caseName: string) {
  return createRecordingClient(() => createCaseResponse('actions.json', caseName));
}

describe('the answers in actions.json', () => {
  it.each(ACCEPTED_CASES)('accepts %s', async (caseName, action, result) => {
    expect(await action(createClient(caseName).client)).toEqual(result);
  });

  it.each(REFUSED_CASES)('reports %s as %s', async (caseName, kind, action) => {
    await expect(action(createClient(caseName).client)).rejects.toMatchObject({ kind });
  });

  it('are all covered', () => {
    const caseNames = [...ACCEPTED_CASES, ...REFUSED_CASES].map(([caseName]) => caseName);

    expect(caseNames.sort()).toEqual(Object.keys(readSample('actions.json')).sort());
  });
});

it.each<[route: string, body: string | undefined, caseName: string, action: Action]>([
  ['/deploy', '{"uuid":"a1"}', 'deploy_queued', redeploy],
  ['/deploy', '{"uuid":"a1","force":true}', 'deploy_queued', rebuild],
  ['/applications/a1/start', undefined, 'start_queued', start],
  ['/applications/a1/restart', undefined, 'restart_queued', restart],
  ['/applications/a1/rollback', '{"commit":"0a06a88"}', 'rollback_queued', rollBack],
  ['/deployments/d1/cancel', undefined, 'cancel_accepted', cancel],
  ['/services/s1/restart', undefined, 'service_restart_queued', restartService],
  ['/applications/a1/stop?docker_cleanup=false', undefined, 'stop_queued', stop],
  ['/services/s1/stop?docker_cleanup=false', undefined, 'stop_queued', stopService],
  ['/databases/b1/stop?docker_cleanup=false', undefined, 'stop_queued', stopDatabase],
])('posts to %s with the body %s', async (route, body, caseName, action) => {
  const { client, requests } = createClient(caseName);

  await action(client);

  const url = `${SAMPLE_CREDENTIALS.origin}/api/v1${route}`;
  expect(requests).toMatchObject([{ method: 'POST', url, body }]);
});

it('reports the reason of a validation failure', async () => {
  await expect(rollBack(createClient('rollback_commit_rejected').client)).rejects.toMatchObject({
    serverMessage: expect.stringContaining('is not a rollback image'),
  });
});

it('reports a 200 that names no deployment as rejected', async () => {
  const body = { deployments: [{ message: 'Deployments are frozen.' }] };
  const { client } = createRecordingClient(() => Response.json(body));

  await expect(redeploy(client)).rejects.toMatchObject({
    kind: 'rejected',
    serverMessage: 'Deployments are frozen.',
  });
});

it('does not retry an action whose connection dropped', async () => {
  const { client, requests } = createRecordingClient(() => Promise.reject(new Error('reset')));

  await expect(redeploy(client)).rejects.toMatchObject({ kind: 'network' });
  expect(requests).toHaveLength(1);
});
