import { MINUTE_MS, SECOND_MS } from '@/constants/time';

import { createFakeWithAppCount, watchMonitor } from './watch-monitor';
import { installFakeClock } from '../support/fake-clock';
import { runDeployment } from '../support/watch-server';

installFakeClock();

it.each([
  ['running:healthy', 'running', 'healthy'],
  ['running:unknown', 'running', 'unknown'],
  ['running:unhealthy', 'running', 'unhealthy'],
  ['running:unhealthy:excluded', 'running', 'unknown'],
  ['starting:unknown', 'running', 'unknown'],
  ['restarting:unknown', 'running', 'unhealthy'],
  ['degraded:unhealthy', 'running', 'unhealthy'],
  ['exited:unhealthy', 'stopped', 'unknown'],
  ['paused:unknown', 'stopped', 'unknown'],
  ['dead:unhealthy', 'unknown', 'unknown'],
])('shows %s as %s with the health %s', async (rawStatus, status, health) => {
  const fake = createFakeWithAppCount(1);
  fake.setStatus('app-0', rawStatus);
  const watch = await watchMonitor(fake);

  expect(watch.getResource()).toMatchObject({ status, health });
});

it('shows a crashed container as failed', async () => {
  const watch = await watchMonitor();
  watch.fake.crashContainer('app-0');
  await watch.poll();

  expect(watch.getResource()).toMatchObject({ status: 'failed', failureReason: 'crashed' });
});

it('reports a stop from elsewhere once', async () => {
  const watch = await watchMonitor();
  watch.fake.setStatus('app-0', 'exited:unhealthy');
  await watch.pollRepeatedly(12);

  expect(watch.getTitles()).toEqual(['app-0 has stopped']);
});

describe("Coolify's false unhealthy status", () => {
  it('does not replace the previous health during a deployment', async () => {
    const watch = await watchMonitor();
    watch.fake.startDeployment('app-0');
    watch.fake.setStatus('app-0', 'running:unhealthy');
    await watch.pollRepeatedly(5);

    expect(watch.getResource().health).toBe('healthy');
  });

  it('is ignored after a deployment that no poll saw running', async () => {
    const watch = await watchMonitor(createFakeWithAppCount(1, { falseUnhealthyMs: 80_000 }));
    runDeployment(watch.fake, 'app-0', 'finished');
    await watch.pollRepeatedly(6);

    expect(watch.getTitles()).toEqual(['app-0 deployed']);
  });

  it('is not followed by a recovery when it is the first status of an app', async () => {
    const watch = await watchMonitor();
    watch.fake.addApp({ name: 'billing' });
    runDeployment(watch.fake, 'billing', 'finished');
    await watch.poll(10 * SECOND_MS);
    await watch.pollRepeatedly(6);

    expect(watch.getTitles()).toEqual(['billing deployed']);
  });

  it('is not confirmed from an outdated list', async () => {
    const watch = await watchMonitor();
    runDeployment(watch.fake, 'app-0', 'finished');
    await watch.poll(10 * SECOND_MS);
    watch.fake.setFault(({ path }) => (path === '/applications' ? { type: 'badGateway' } : null));
    await watch.pollRepeatedly(6);

    expect(watch.getTitles()).toEqual(['app-0 deployed']);
  });

  it('counts as real when it lasts over 90 s after the deployment', async () => {
    const watch = await watchMonitor(createFakeWithAppCount(1, { falseUnhealthyMs: Infinity }));
    runDeployment(watch.fake, 'app-0', 'finished');
    await watch.pollRepeatedly(3);
    expect(watch.getResource().health).toBe('healthy');

    await watch.poll();
    expect(watch.getResource().health).toBe('unhealthy');
  });
});

describe('a host outage', () => {
  async function watchOutage() {
    const fake = createFakeWithAppCount(2);
    fake.addService({ name: 'analytics', uuid: 'analytics' });
    fake.addDatabase({ name: 'postgres', uuid: 'postgres' });
    fake.addApp({ name: 'remote', uuid: 'remote', hostName: 'secondary' });
    const watch = await watchMonitor(fake);
    fake.setHostReachable('primary', false);
    await watch.poll();
    return watch;
  }

  it('fails the resources of that host only', async () => {
    const watch = await watchOutage();

    const uuids = ['app-0', 'analytics', 'postgres', 'remote'];
    expect(uuids.map((uuid) => watch.getResource(uuid).failureReason)).toEqual([
      'hostUnreachable',
      'hostUnreachable',
      'hostUnreachable',
      null,
    ]);
  });

  it('is one notification however long it lasts', async () => {
    const watch = await watchOutage();
    await watch.pollRepeatedly(12, MINUTE_MS);

    expect(watch.getTitles()).toEqual([expect.stringContaining('primary')]);
  });

  it('reports no stop for the statuses that lag its end', async () => {
    const watch = await watchOutage();
    watch.fake.setStatus('app-0', 'exited:unhealthy');
    watch.fake.setHostReachable('primary', true);
    await watch.pollRepeatedly(2);
    watch.fake.setStatus('app-0', 'running:healthy');
    await watch.pollRepeatedly(4);

    expect(watch.getTitles()).toEqual(Array(2).fill(expect.stringContaining('primary')));
  });
});

describe.each([
  ['service', 'addService'],
  ['database', 'addDatabase'],
])('a %s', (kind, control) => {
  function watchResource() {
    const fake = createFakeWithAppCount(1);
    fake[control]({ name: 'cache', uuid: 'cache' });
    return watchMonitor(fake);
  }

  it('has its health changes reported', async () => {
    const watch = await watchResource();
    watch.fake.setStatus('cache', 'running:unhealthy');
    await watch.poll();

    expect(watch.getTitles()).toEqual(['cache is unhealthy']);
  });

  it('causes a read of its own list only', async () => {
    const watch = await watchResource();
    watch.fake.setStatus('cache', 'running:unhealthy');
    await watch.poll();

    const listPaths = ['/applications', '/services', '/databases'];
    const paths = watch.fake.requests.map(({ path }) => path);
    expect(paths.filter((path) => listPaths.includes(path))).toEqual([`/${kind}s`]);
  });

  it('stays listed while its list fails', async () => {
    const watch = await watchResource();
    watch.fake.setFault(({ path }) => (path === `/${kind}s` ? { type: 'badGateway' } : null));
    await watch.poll(5 * MINUTE_MS);

    expect(watch.getResource('cache').status).toBe('running');
  });
});
