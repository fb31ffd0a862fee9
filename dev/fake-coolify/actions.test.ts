import { MINUTE_MS, SECOND_MS } from '@/constants/time';
import actions from '@/test/fixtures/coolify/actions.json';
import errors from '@/test/fixtures/coolify/errors.json';
import { callFake, expectSampleResponse, getFakeJson, postToFake } from '@/test/support/call-fake';

import { createFakeCoolify, type FakeCoolify, type FakeCoolifyOptions } from './fake-coolify';

const APP_UUID = 'k8w4c0s2g6o1m5q9u3y7b2df';
const NEW_UUID = actions.start_queued.body.deployment_uuid;
const QUEUED_UUID = actions.restart_duplicate.body.deployment_uuid;
const APP_PATH = `/applications/${APP_UUID}`;
const DEPLOY_BODY = { uuid: APP_UUID };
const ROLLBACK_BODY = { commit: 'abc1234' };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function createFake(options?: FakeCoolifyOptions): FakeCoolify {
  const fake = createFakeCoolify({ actionDeployment: { uuid: NEW_UUID }, ...options });
  fake.addApp({ name: 'storefront', uuid: APP_UUID });
  fake.addService({ name: 'status-page', uuid: 'service' });
  fake.addDatabase({ name: 'shop-db', uuid: 'database', status: 'exited:unhealthy' });
  fake.addEndedDeployment('storefront', { uuid: 'ended', ...ROLLBACK_BODY });
  return fake;
}

function createFakeWithQueuedDeployment(options?: FakeCoolifyOptions): FakeCoolify {
  const fake = createFake(options);
  fake.startDeployment('storefront', { uuid: QUEUED_UUID, queuedMs: Infinity });
  return fake;
}

it.each<[keyof typeof actions, string, object?, FakeCoolifyOptions?]>([
  ['deploy_queued', '/deploy', DEPLOY_BODY, {}],
  ['deploy_queue_full', '/deploy', DEPLOY_BODY, { queueLimit: 0 }],
  ['deploy_unknown_uuid', '/deploy', { uuid: 'unknown' }, {}],
  ['deploy_missing_parameters', '/deploy', {}, {}],
  ['start_queued', `${APP_PATH}/start`, {}, {}],
  ['restart_queued', `${APP_PATH}/restart`, {}, {}],
  ['restart_queue_full', `${APP_PATH}/restart`, {}, { queueLimit: 0 }],
  ['restart_unknown_uuid', '/applications/unknown/restart', {}, {}],
  ['stop_queued', `${APP_PATH}/stop`, {}, {}],
  ['rollback_queued', `${APP_PATH}/rollback`, ROLLBACK_BODY, {}],
  ['rollback_queue_full', `${APP_PATH}/rollback`, ROLLBACK_BODY, { queueLimit: 0 }],
  ['rollback_commit_rejected', `${APP_PATH}/rollback`, { commit: 'unknown' }, {}],
  ['rollback_route_missing', `${APP_PATH}/rollback`, ROLLBACK_BODY, { version: '4.1' }],
  ['cancel_already_terminal', '/deployments/ended/cancel', {}, {}],
  ['service_restart_queued', '/services/service/restart', {}, {}],
  ['database_already_stopped', '/databases/database/stop', {}, {}],
])('answers like the sample %s', async (name, path, body, options) => {
  await expectSampleResponse(await postToFake(createFake(options), path, body), actions[name]);
});

it.each<[keyof typeof actions, string, FakeCoolifyOptions]>([
  ['deploy_duplicate_existing_uuid', '/deploy', {}],
  ['restart_duplicate', `${APP_PATH}/restart`, {}],
  ['restart_duplicate_without_uuid', `${APP_PATH}/restart`, { version: '4.3' }],
  ['cancel_accepted', `/deployments/${QUEUED_UUID}/cancel`, {}],
])('answers like the sample %s while a deployment is queued', async (name, path, options) => {
  const response = await postToFake(createFakeWithQueuedDeployment(options), path, DEPLOY_BODY);

  await expectSampleResponse(response, actions[name]);
});

it.each([
  ['/deploy', actions.deploy_policy_denied],
  [`${APP_PATH}/restart`, errors.policy_denied],
])('answers %s for a denied app like the sample', async (path, sample) => {
  const fake = createFake();
  fake.addToken({ token: fake.token, deniedUuids: [APP_UUID] });

  await expectSampleResponse(await postToFake(fake, path, DEPLOY_BODY), sample);
});

it('names a deployment that does not exist for a duplicate on 4.3', async () => {
  const fake = createFakeWithQueuedDeployment({ version: '4.3' });

  const { deployments } = await (await postToFake(fake, '/deploy', DEPLOY_BODY)).json();

  expect(deployments[0].deployment_uuid).toEqual(expect.any(String));
  const response = await callFake(fake, `/deployments/${deployments[0].deployment_uuid}`);
  await expectSampleResponse(response, errors.deployment_not_found);
});

it('claims a queued restart when the queue is full on 4.3', async () => {
  const fake = createFake({ version: '4.3', queueLimit: 0 });

  const body = await (await postToFake(fake, `${APP_PATH}/restart`)).json();

  expect(body).toEqual({ message: 'Restart request queued.', deployment_uuid: expect.any(String) });
  expect(fake.listDeployments('storefront')).toHaveLength(1);
});

it('has no cancel route on beta.420', async () => {
  const fake = createFakeWithQueuedDeployment({ version: 'beta.420' });

  const response = await postToFake(fake, `/deployments/${QUEUED_UUID}/cancel`);

  await expectSampleResponse(response, errors.route_not_found);
});

it('refuses an action sent with GET on 4.3', async () => {
  const response = await callFake(createFake({ version: '4.3' }), `${APP_PATH}/restart`);

  await expectSampleResponse(response, errors.post_required);
});

it('performs an action sent with GET on 4.1', async () => {
  const response = await callFake(createFake({ version: '4.1' }), `${APP_PATH}/restart`);

  await expectSampleResponse(response, actions.restart_queued);
});

it('reports a stopped app only after a few seconds', async () => {
  const fake = createFake();
  await postToFake(fake, `${APP_PATH}/stop`);
  expect(await getFakeJson(fake, APP_PATH)).toMatchObject({ status: 'running:healthy' });

  jest.advanceTimersByTime(4 * SECOND_MS);

  expect(await getFakeJson(fake, APP_PATH)).toMatchObject({
    status: 'exited:unhealthy',
    container_present: false,
  });
});

it('gives a redeploy the configured outcome', async () => {
  const fake = createFake({ actionDeployment: { outcome: 'failed' } });

  await postToFake(fake, '/deploy', DEPLOY_BODY);
  jest.advanceTimersByTime(2 * MINUTE_MS);

  expect(fake.listDeployments('storefront')[0]?.status).toBe('failed');
});
