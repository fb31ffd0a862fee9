import { createTestResource } from '@/test/support/test-resource';

import { getUrgencyGroup, groupByUrgency } from './urgency';

function getQuietNames(resources, favouriteKeys = []) {
  return groupByUrgency(resources, new Set(favouriteKeys)).quiet.map(({ name }) => name);
}

it.each([
  [{ status: 'deploying', health: 'unhealthy' }, 'deploying'],
  [{ status: 'failed' }, 'failing'],
  [{ status: 'running', health: 'unhealthy' }, 'failing'],
  [{ status: 'running', health: 'unknown' }, 'quiet'],
  [{ status: 'stopped', health: 'unknown' }, 'quiet'],
])('puts %j in the group %s', (fields, expectedGroup) => {
  expect(getUrgencyGroup(createTestResource(fields))).toBe(expectedGroup);
});

describe('the order within a group', () => {
  const older = createTestResource({ name: 'older', lastDeployAt: '2027-01-01T00:00:00.000Z' });
  const newer = createTestResource({ name: 'newer', lastDeployAt: '2027-01-02T00:00:00.000Z' });

  it('has the most recent deploy first, and resources without one last', () => {
    const neverDeployed = createTestResource({ name: 'database' });

    expect(getQuietNames([neverDeployed, older, newer])).toEqual(['newer', 'older', 'database']);
  });

  it('has a favourite before a more recent deploy', () => {
    expect(getQuietNames([newer, older], ['server/older'])).toEqual(['older', 'newer']);
  });

  it('falls back to the name, whatever its case', () => {
    const resources = ['Redis', 'api', 'worker'].map((name) => createTestResource({ name }));

    expect(getQuietNames(resources)).toEqual(['api', 'Redis', 'worker']);
  });
});
