import legacyApplications from '@/test/fixtures/coolify/applications-beta420.json';
import readOnlyApplications from '@/test/fixtures/coolify/applications-read-only.json';
import applications from '@/test/fixtures/coolify/applications.json';
import databases from '@/test/fixtures/coolify/databases-abridged.json';
import finishedDeployment from '@/test/fixtures/coolify/deployment-finished.json';
import legacyHistory from '@/test/fixtures/coolify/deployment-history-beta420.json';
import history from '@/test/fixtures/coolify/deployment-history.json';
import nestedDeployment from '@/test/fixtures/coolify/deployment-nested-application.json';
import project from '@/test/fixtures/coolify/project.json';
import projects from '@/test/fixtures/coolify/projects.json';
import hostResources from '@/test/fixtures/coolify/server-resources.json';
import hosts from '@/test/fixtures/coolify/servers.json';
import services from '@/test/fixtures/coolify/services-abridged.json';
import { callFake, getFakeJson } from '@/test/support/call-fake';

import { DECOY_SECRETS } from './decoy-secrets';
import { createFakeCoolify, type FakeCoolify, type FakeCoolifyOptions } from './fake-coolify';

const READ_ONLY: FakeCoolifyOptions = { abilities: ['read'] };
const LEGACY_READ_ONLY: FakeCoolifyOptions = { ...READ_ONLY, version: 'beta.420' };

function createPopulatedFake(options?: FakeCoolifyOptions): FakeCoolify {
  const fake = createFakeCoolify(options);
  fake.addApp({ name: 'storefront', uuid: 'app' });
  fake.addService({ name: 'status-page' });
  fake.addDatabase({ name: 'shop-db' });
  fake.addEndedDeployment('app', { uuid: 'deployment' });
  return fake;
}

/** The sorted paths of all keys. An array's first element stands for the array. */
function listKeyPaths(value: unknown): string[] {
  if (Array.isArray(value)) return listKeyPaths(value[0]);
  if (typeof value !== 'object' || value === null) return [];
  return Object.entries(value)
    .flatMap(([key, child]) => [key, ...listKeyPaths(child).map((path) => `${key}.${path}`)])
    .sort();
}

it.each([
  ['applications', '/applications', {}, applications],
  ['read-only applications', '/applications', READ_ONLY, readOnlyApplications],
  ['beta.420 applications', '/applications', LEGACY_READ_ONLY, legacyApplications],
  ['a deployment', '/deployments/deployment', {}, finishedDeployment],
  ['a read-only history', '/deployments/applications/app', READ_ONLY, history],
  ['a beta.420 history', '/deployments/applications/app', LEGACY_READ_ONLY, legacyHistory],
  ['hosts', '/servers', READ_ONLY, hosts],
  ['projects', '/projects', {}, projects],
])('sends the keys of the sample for %s', async (_, path, options, sample) => {
  const body = await getFakeJson(createPopulatedFake(options), path);

  expect(listKeyPaths(body)).toEqual(listKeyPaths(sample));
});

it.each([
  ['/services', services],
  ['/databases', databases],
])('sends every key of the abridged sample for %s', async (path, sample) => {
  const body = await getFakeJson(createPopulatedFake(), path);

  expect(listKeyPaths(body)).toEqual(expect.arrayContaining(listKeyPaths(sample)));
});

it("sends the keys of the sample for a host's resources", async () => {
  const fake = createPopulatedFake();
  const [host] = await getFakeJson(fake, '/servers');

  const body = await getFakeJson(fake, `/servers/${host.uuid}/resources`);

  expect(listKeyPaths(body)).toEqual(listKeyPaths(hostResources));
});

it('sends the keys of the sample for a project', async () => {
  const fake = createPopulatedFake();

  const body = await getFakeJson(
    fake,
    `/projects/${fake.getResource('app').environment.projectUuid}`,
  );

  expect(listKeyPaths(body)).toEqual(listKeyPaths(project));
});

it('nests the application in a deployment on 4.3', async () => {
  const fake = createPopulatedFake({ ...READ_ONLY, version: '4.3' });

  const body = await getFakeJson(fake, '/deployments/deployment');

  expect(Object.keys(body).sort()).toEqual(Object.keys(nestedDeployment).sort());
});

it('sends the keys of the sample for a log entry', async () => {
  const { logs } = await getFakeJson(createPopulatedFake(), '/deployments/deployment');

  expect(listKeyPaths(JSON.parse(logs))).toEqual(listKeyPaths(JSON.parse(finishedDeployment.logs)));
});

it.each(Object.entries(DECOY_SECRETS))('exposes the decoy %s on 4.1', async (_, secret) => {
  const fake = createPopulatedFake({ version: '4.1' });
  const paths = ['/applications', '/services', '/databases', '/deployments/deployment'];

  const bodies = await Promise.all(paths.map((path) => getFakeJson(fake, path)));

  expect(JSON.stringify(bodies)).toContain(secret);
});

it.each([
  ['an app', '/applications', {}, 8_000],
  ['a default log', '/deployments/deployment', {}, 29_000],
  ['a configured log', '/deployments/deployment', { logBytes: 10_000_000 }, 10_000_000],
])('sends about the stated number of bytes for %s', async (_, path, options, expectedBytes) => {
  const fake = createPopulatedFake(options);

  await callFake(fake, path);

  expect(fake.requests[0]?.responseBytes).toBeGreaterThan(expectedBytes * 0.9);
  expect(fake.requests[0]?.responseBytes).toBeLessThan(expectedBytes * 1.1);
});
