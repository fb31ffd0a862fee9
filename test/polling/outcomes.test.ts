import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@/constants/time';
import { FAKE_VERSIONS } from '@/dev/fake-coolify/versions';
import { hasCard } from '@/domain/incidents';

import { countRequests, createFakeWithAppCount, watchMonitor } from './watch-monitor';
import { installFakeClock } from '../support/fake-clock';
import { runDeployment } from '../support/watch-server';

installFakeClock();

describe.each(FAKE_VERSIONS)('on Coolify %s', (version) => {
  it('opens an incident for a deployment that starts and fails between two polls', async () => {
    const watch = await watchMonitor(createFakeWithAppCount(1, { version }));
    const { uuid } = runDeployment(watch.fake, 'app-0', 'failed');
    await watch.poll();

    expect(watch.getMonitor().incidents).toMatchObject([{ id: uuid, state: 'open' }]);
    expect(watch.getTitles()).toEqual(['app-0 failed to deploy']);
  });

  it('follows a running deployment to its own outcome', async () => {
    const watch = await watchMonitor(createFakeWithAppCount(1, { version }));
    const deployment = watch.fake.startDeployment('app-0');
    await watch.poll();
    expect(watch.getResource().status).toBe('deploying');

    watch.fake.endDeployment(deployment, 'failed');
    await watch.poll();
    expect(watch.getResource()).toMatchObject({ status: 'failed', failureReason: 'deployFailed' });
  });
});

it('reports a failure that a later success would mask', async () => {
  const watch = await watchMonitor();
  runDeployment(watch.fake, 'app-0', 'failed');
  runDeployment(watch.fake, 'app-0', 'finished');
  await watch.poll();

  expect(watch.getTitles()).toEqual(['app-0 failed to deploy', 'app-0 deployed']);
  expect(watch.getMonitor().incidents).toMatchObject([
    { state: 'resolved', wasAlreadyFixed: true },
  ]);
});

it('shows the card of an already fixed failure for one day', async () => {
  const watch = await watchMonitor();
  runDeployment(watch.fake, 'app-0', 'failed');
  runDeployment(watch.fake, 'app-0', 'finished');
  await watch.poll();

  const [incident] = watch.getMonitor().incidents;
  expect(hasCard(incident, Date.now() + DAY_MS - MINUTE_MS)).toBe(true);
  expect(hasCard(incident, Date.now() + DAY_MS)).toBe(false);
});

it('counts a failure as fixed by a later deployment that finished before it ended', async () => {
  const watch = await watchMonitor();
  const slowDeployment = watch.fake.startDeployment('app-0');
  runDeployment(watch.fake, 'app-0', 'finished');
  await watch.poll();
  watch.fake.endDeployment(slowDeployment, 'failed');
  await watch.poll();

  expect(watch.getIncidentStates()).toEqual(['resolved']);
});

describe('an open incident', () => {
  async function watchFailure(options = {}) {
    const watch = await watchMonitor();
    runDeployment(watch.fake, 'app-0', 'failed', options);
    await watch.poll();
    return watch;
  }

  it.each([
    ['a deployment', {}, {}],
    ['a rollback', {}, { kind: 'rollback' }],
    ['a restart, if a restart failed', { kind: 'restart' }, { kind: 'restart' }],
    ['the same preview', { pullRequestId: 7 }, { pullRequestId: 7 }],
  ])('is resolved by %s', async (_, failureOptions, successOptions) => {
    const watch = await watchFailure(failureOptions);
    runDeployment(watch.fake, 'app-0', 'finished', successOptions);
    await watch.poll();

    expect(watch.getIncidentStates()).toEqual(['resolved']);
  });

  it.each([
    ['a preview', {}, { pullRequestId: 7 }],
    ['another preview', { pullRequestId: 7 }, { pullRequestId: 8 }],
    ['production, if a preview failed', { pullRequestId: 7 }, {}],
    ['a restart, if a build failed', {}, { kind: 'restart' }],
    ['a deployment to another host', {}, { hostName: 'secondary' }],
    ['a cancelled deployment', {}, { outcome: 'cancelled' }],
  ])('is not resolved by %s', async (_, failureOptions, laterOptions) => {
    const watch = await watchFailure(failureOptions);
    runDeployment(watch.fake, 'app-0', 'finished', laterOptions);
    await watch.poll();

    expect(watch.getIncidentStates()).toEqual(['open']);
  });

  it('of a preview does not mark its app as failed', async () => {
    const watch = await watchFailure({ pullRequestId: 7 });

    expect(watch.getResource().status).toBe('running');
  });

  it('goes with its deleted app', async () => {
    const watch = await watchFailure();
    watch.fake.removeResource('app-0');
    await watch.poll();

    expect(watch.getMonitor()).toMatchObject({ incidents: [] });
    expect(watch.getMonitor().cursors).toEqual({});
  });

  it('stays dismissed when it is dismissed during a poll', async () => {
    const watch = await watchFailure();
    runDeployment(watch.fake, 'app-0', 'failed');
    watch.fake.setFault(({ query }) => {
      if (query.skip === '0') watch.dismissIncidents();
      return null;
    });
    await watch.poll();

    expect(watch.getIncidentStates()).toEqual(['dismissed', 'open']);
  });

  it('stays dismissed after a later success', async () => {
    const watch = await watchFailure();
    watch.dismissIncidents();
    runDeployment(watch.fake, 'app-0', 'finished');
    await watch.poll();

    expect(watch.getIncidentStates()).toEqual(['dismissed']);
  });
});

describe('the likely cause', () => {
  it('is read once more when the log was incomplete', async () => {
    const watch = await watchMonitor();
    const deployment = watch.fake.startDeployment('app-0', { logEntries: ['Starting.'] });
    watch.fake.endDeployment(deployment, 'failed');
    await watch.poll(SECOND_MS);
    expect(watch.getMonitor().incidents).toMatchObject([{ cause: null }]);

    watch.fake.appendLog(deployment, [
      { output: 'Deployment failed: Disk is full.', type: 'stderr' },
    ]);
    await watch.pollRepeatedly(3);
    expect(watch.getMonitor().incidents[0].cause).toContain('Disk is full.');
    expect(countRequests(watch.fake, `/deployments/${deployment.uuid}`)).toBe(1);
  });

  it('is missing, and the incident is not, when the log is unreadable', async () => {
    const watch = await watchMonitor();
    watch.fake.overrideFields(runDeployment(watch.fake, 'app-0', 'failed'), { logs: '[{"out' });
    await watch.poll();

    expect(watch.getMonitor().incidents).toMatchObject([{ state: 'open', cause: null }]);
  });
});

describe('a deployment that is active for over two hours', () => {
  it('is stalled, and its app no longer counts as deploying', async () => {
    const watch = await watchMonitor();
    watch.fake.startDeployment('app-0', { queuedMs: Infinity });
    await watch.poll(2 * HOUR_MS);
    expect(watch.getResource().status).toBe('deploying');

    await watch.poll();
    expect(watch.getResource()).toMatchObject({
      status: 'running',
      activeDeployment: { isStalled: true },
    });
  });

  it('is stalled although it can no longer be read', async () => {
    const watch = await watchMonitor();
    const deployment = watch.fake.startDeployment('app-0');
    await watch.poll();
    watch.fake.overrideFields(deployment, { status: 'a-future-status' });
    await watch.poll(2 * HOUR_MS);

    expect(watch.getResource().activeDeployment.isStalled).toBe(true);
  });
});

it('stops following a deployment that the server has deleted', async () => {
  const watch = await watchMonitor();
  const deployment = watch.fake.startDeployment('app-0');
  await watch.poll();
  watch.fake.removeDeployment(deployment);
  await watch.poll();

  expect(watch.getResource().activeDeployment).toBeNull();
});
