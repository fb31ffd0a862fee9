import { SECOND_MS } from '@/constants/time';
import errors from '@/test/fixtures/coolify/errors.json';
import { callFake, expectSampleResponse, getFakeJson } from '@/test/support/call-fake';

import { createFakeCoolify, type FakeCoolify } from './fake-coolify';

let fake: FakeCoolify;

beforeEach(() => {
  jest.useFakeTimers();
  fake = createFakeCoolify();
  fake.addApp({ name: 'storefront', uuid: 'app' });
});
afterEach(() => jest.useRealTimers());

async function getStatus(uuid: string): Promise<string> {
  return (await getFakeJson(fake, `/applications/${uuid}`)).status;
}

it.each([
  ['beta.420', 'running:unhealthy'],
  ['4.1', 'running:unknown'],
] as const)('reads an app without a health check on %s as %s', async (version, expectedStatus) => {
  fake.configure({ version });

  const { uuid } = fake.addApp({ name: 'docs', hasHealthCheck: false });

  expect(await getStatus(uuid)).toBe(expectedStatus);
});

it('reads as unhealthy for a while after a successful deployment', async () => {
  fake.endDeployment(fake.startDeployment('app'), 'finished');
  expect(await getStatus('app')).toBe('running:unhealthy');

  jest.advanceTimersByTime(20 * SECOND_MS);

  expect(await getStatus('app')).toBe('running:healthy');
});

it('keeps the status after a failed deployment', async () => {
  fake.endDeployment(fake.startDeployment('app'), 'failed');

  expect(await getStatus('app')).toBe('running:healthy');
});

it('keeps the container of a crashed app', async () => {
  fake.crashContainer('app');

  expect(await getFakeJson(fake, '/applications/app')).toMatchObject({
    status: 'exited:unhealthy',
    container_present: true,
  });
});

it('reads the resources of an unreachable host as exited', async () => {
  fake.setHostReachable('primary', false);

  expect(await getFakeJson(fake, '/applications/app')).toMatchObject({
    status: 'exited:unhealthy',
    server_status: false,
  });
});

it('removes a host with its resources', async () => {
  fake.addApp({ name: 'worker', hostName: 'workers' });

  fake.removeHost('primary');

  expect(await getFakeJson(fake, '/applications')).toMatchObject([{ name: 'worker' }]);
});

it("sets the status of one of a service's containers", async () => {
  fake.addService({ name: 'analytics', containerNames: ['web', 'worker'] });

  fake.setContainerStatus('analytics', 'worker', 'exited');

  expect(await getFakeJson(fake, '/services')).toMatchObject([
    { applications: [{ status: 'running:healthy' }, { status: 'exited' }] },
  ]);
});

it('overrides wire fields', async () => {
  fake.overrideFields({ uuid: 'app' }, { name: 42 });

  expect(await getFakeJson(fake, '/applications')).toMatchObject([{ name: 42 }]);
});

it('sends the last lines of the runtime log', async () => {
  fake.setRuntimeLog('app', 'one\ntwo\nthree');

  expect(await getFakeJson(fake, '/applications/app/logs?lines=2')).toEqual({ logs: 'two\nthree' });
});

it('has no runtime log for a stopped app', async () => {
  fake.setStatus('app', 'exited:unhealthy');

  const response = await callFake(fake, '/applications/app/logs');

  await expectSampleResponse(response, errors.application_not_running);
});

it('loads the sample data of the demo', async () => {
  fake.loadSampleData();

  expect(fake.listDeployments('billing-api')[0]).toMatchObject({ status: 'failed' });
});

it('names an unknown resource in its error', () => {
  expect(() => fake.removeResource('missing')).toThrow(
    'No resource has the uuid or name "missing"',
  );
});
