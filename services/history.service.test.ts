import { installFakeClock } from '@/test/support/fake-clock';
import { createHistoryFake, getRowRequests, launchHistory } from '@/test/support/watch-history';
import { pollAfter } from '@/test/support/watch-server';

installFakeClock();

describe('reopening', () => {
  it('costs one small request when nothing has changed', async () => {
    const { fake, openHistory } = await launchHistory(createHistoryFake(20));
    (await openHistory())();
    fake.clearRequests();

    await openHistory();

    expect(fake.requests).toHaveLength(1);
    expect(fake.requests[0].responseBytes).toBeLessThan(100);
  });

  it('reads only the new rows and one known row', async () => {
    const { fake, openHistory, getUuids } = await launchHistory(createHistoryFake(20));
    (await openHistory())();
    fake.addEndedDeployment('api', { uuid: 'run-21' });
    fake.clearRequests();

    await openHistory();

    expect(getRowRequests(fake)).toEqual(['0+2']);
    expect([getUuids()[0], getUuids().length]).toEqual(['run-21', 20]);
  });

  it('finds every new row when the cleanup has deleted an old one', async () => {
    const { fake, openHistory, getUuids } = await launchHistory(createHistoryFake(2));
    (await openHistory())();
    fake.removeDeployment('run-1');
    fake.addEndedDeployment('api', { uuid: 'run-3', ageMs: 1000 });
    fake.addEndedDeployment('api', { uuid: 'run-4' });

    await openHistory();

    expect(getUuids()).toEqual(['run-4', 'run-3', 'run-2']);
  });
});

describe('an open history', () => {
  it('does not download the log of a running deployment', async () => {
    const { fake, services, openHistory, getUuids } = await launchHistory(createHistoryFake(3));
    await openHistory();
    fake.startDeployment('api', { uuid: 'run-4' });
    await pollAfter(services);
    fake.clearRequests();

    await pollAfter(services);
    await pollAfter(services);

    expect(getUuids()[0]).toBe('run-4');
    expect(getRowRequests(fake)).toEqual([]);
  });

  it('gets the outcome that a poll has seen', async () => {
    const { fake, services, openHistory, getHistory } = await launchHistory(createHistoryFake(3));
    const deployment = fake.startDeployment('api');
    await openHistory();
    await pollAfter(services);

    fake.endDeployment(deployment, 'failed');
    await pollAfter(services);
    await jest.advanceTimersByTimeAsync(0);

    expect(getHistory().deployments[0]).toMatchObject({ uuid: deployment.uuid, status: 'failed' });
  });

  it('gets a deployment that began and ended between two polls', async () => {
    const { fake, services, openHistory, getUuids } = await launchHistory(createHistoryFake(1));
    await openHistory();

    fake.startDeployment('api', { uuid: 'run-2', durationMs: 5000 });
    await pollAfter(services);
    await jest.advanceTimersByTimeAsync(0);

    expect(getUuids()).toEqual(['run-2', 'run-1']);
  });

  it('loads once a poll reaches the server again', async () => {
    const { fake, services, openHistory, getUuids } = await launchHistory(createHistoryFake(1));
    fake.setFault(() => ({ type: 'networkError' }));
    await pollAfter(services);
    await openHistory();

    fake.setFault(null);
    await pollAfter(services);
    await jest.advanceTimersByTimeAsync(0);

    expect(getUuids()).toEqual(['run-1']);
  });
});

describe('the cache', () => {
  it('holds no log text', async () => {
    const fake = createHistoryFake(0);
    fake.addEndedDeployment('api', { logEntries: ['output of the build'] });
    const { openHistory, getHistory } = await launchHistory(fake);

    await openHistory();

    expect(getHistory().deployments).toEqual([
      expect.not.objectContaining({ log: expect.anything() }),
    ]);
    expect(JSON.stringify(getHistory())).not.toContain('output of the build');
  });

  it('drops the least recently opened of more than 30 apps', async () => {
    const fake = createHistoryFake(1);
    const names = Array.from({ length: 30 }, (_, index) => `app-${index}`);
    names.forEach((name) => fake.addApp({ name, uuid: name }));
    const { services, openHistory, getHistory } = await launchHistory(fake);

    for (const name of ['api', ...names]) (await openHistory(name))();

    expect(getHistory()).toBeUndefined();
    expect(Object.keys(services.history.histories.getState())).toHaveLength(30);
  });

  it('is dropped with its server', async () => {
    const { services, reference, openHistory, getHistory } = await launchHistory(
      createHistoryFake(1),
    );
    await openHistory();

    await services.servers.deleteServer(reference.serverId);

    expect(getHistory()).toBeUndefined();
  });

  it("is dropped when the server's address changes, also during a read", async () => {
    const { fake, services, reference, openHistory, getHistory } = await launchHistory(
      createHistoryFake(1),
    );
    fake.setFault(({ query }) => (query.skip === '0' ? { type: 'delay', durationMs: 1000 } : null));
    await openHistory();

    const credentials = {
      origin: 'https://other.example.com',
      token: fake.token,
      extraHeaders: [],
    };
    await services.servers.saveServer({ name: 'Production', credentials }, reference.serverId);
    await jest.advanceTimersByTimeAsync(2000);

    expect(getHistory()).toBeUndefined();
  });
});
