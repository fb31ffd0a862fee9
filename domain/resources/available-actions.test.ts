import { createTestResource } from '@/test/support/test-resource';

import { isActionAvailable, listActionTypes } from './available-actions';

it.each([
  ['a running app', {}, ['redeploy', 'restart', 'stop', 'rollBack']],
  ['a stopped app', { containerState: 'exited' }, ['redeploy', 'start', 'rollBack']],
  [
    'a crashed app',
    { containerState: 'exited', hasCrashed: true },
    ['redeploy', 'restart', 'start', 'rollBack'],
  ],
  ['an app on an unreachable host', { containerState: 'exited', isHostReachable: false }, []],
  ['a running service', { kind: 'service' }, ['restart', 'stop']],
  ['a stopped database', { kind: 'database', containerState: 'exited' }, ['start']],
  [
    'a service of unknown status',
    { kind: 'service', containerState: 'unknown' },
    ['start', 'restart', 'stop'],
  ],
] as const)('offers the actions that apply to %s', (_, fields, expectedTypes) => {
  const resource = createTestResource(fields);

  const types = listActionTypes(resource).filter((type) => isActionAvailable(resource, type));

  expect(types).toEqual(expectedTypes);
});
