import { createTestDeployment as createRow } from '@/test/support/test-deployment';

import { findLiveDeployment, listRollbackTargets, splitDeployments } from './history';

const RUNNING_ROW = createRow(2, { status: 'in_progress', finishedAt: null });
const TRACKED_ROW = { ...RUNNING_ROW, phase: 'building', isStalled: false } as const;

describe('splitDeployments', () => {
  it("prefers the poll's row of a running deployment, which has its phase", () => {
    expect(splitDeployments([RUNNING_ROW], [TRACKED_ROW], null).active).toEqual([TRACKED_ROW]);
  });

  it('lists a running row that no poll has seen', () => {
    expect(splitDeployments([RUNNING_ROW], [], null).active).toMatchObject([{ phase: null }]);
  });

  it('ends a cached row with the outcome that the poll has recorded', () => {
    const { active, ended } = splitDeployments(
      [RUNNING_ROW],
      [],
      createRow(2, { status: 'failed' }),
    );

    expect([active, ended]).toMatchObject([[], [{ status: 'failed' }]]);
  });

  it('ends a tracked deployment whose outcome the history has seen first', () => {
    expect(splitDeployments([createRow(2)], [TRACKED_ROW], null).active).toEqual([]);
  });
});

describe('findLiveDeployment', () => {
  it('skips failures and previews', () => {
    const ended = [
      createRow(3, { status: 'failed' }),
      createRow(2, { pullRequestId: 7 }),
      createRow(1),
    ];

    expect(findLiveDeployment({ liveDeployment: null }, ended)?.uuid).toBe('run-1');
  });

  it("keeps the poll's deployment when it is newer than the cached rows", () => {
    expect(findLiveDeployment({ liveDeployment: createRow(2) }, [createRow(1)])?.uuid).toBe(
      'run-2',
    );
  });
});

describe('listRollbackTargets', () => {
  it.each([
    ['a failure', { status: 'failed' }],
    ['a cancellation', { status: 'cancelled' }],
    ['a preview', { pullRequestId: 7 }],
    ['a rollback', { kind: 'rollback' }],
    ['an unresolved commit', { commit: null }],
    ['the live commit', { commit: 'live' }],
  ] as const)('leaves out %s', (_, fields) => {
    expect(listRollbackTargets([createRow(1, fields)], 'live')).toEqual([]);
  });

  it('lists a commit once, by its build', () => {
    const ended = [
      createRow(3, { kind: 'restart', commit: 'commit-1' }),
      createRow(2),
      createRow(1),
    ];

    expect(listRollbackTargets(ended, 'live').map(({ uuid }) => uuid)).toEqual(['run-2', 'run-1']);
  });
});
