import { readSample } from '@/test/support/coolify-responses';

import { parseResources } from './resource-mapper';

const [sampleService] = readSample<object[]>('services-abridged.json');

function parseService(fields: object) {
  const row = { ...sampleService, applications: [], databases: [], ...fields };
  return parseResources([row], 'service', '4.7.13')[0];
}

it('gives no health to a container that its service excludes', () => {
  const databases = [{ name: 'migrate', status: 'running:unhealthy', exclude_from_status: true }];

  expect(parseService({ databases }).containers).toEqual([
    { name: 'migrate', containerState: 'running', health: 'unknown' },
  ]);
});

it('leaves out a container that was removed from the Compose file', () => {
  const applications = [{ name: 'worker', status: 'exited', is_removed_from_compose: true }];

  expect(parseService({ applications }).containers).toEqual([]);
});

it('prefers the name that the user gave to a container', () => {
  const applications = [{ name: 'web', human_name: 'Dashboard', status: 'running:healthy' }];

  expect(parseService({ applications }).containers).toMatchObject([{ name: 'Dashboard' }]);
});

it.each([
  [true, 'reached the restart limit', { restart_limit_reached: true }],
  [false, 'was stopped', { restart_limit_reached: false }],
  [false, 'is excluded', { restart_limit_reached: true, exclude_from_status: true }],
])('sets hasCrashed to %s for an exited service whose container %s', (hasCrashed, _, fields) => {
  const applications = [{ name: 'web', status: 'exited', ...fields }];

  expect(parseService({ status: 'exited', applications }).hasCrashed).toBe(hasCrashed);
});
