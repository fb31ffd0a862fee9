import { fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { selectIsMuted } from '@/store/selectors';

import { confirmAction, renderDetail } from '../support/detail-screen';
import { installFakeClock } from '../support/fake-clock';
import { advanceTime, pressButton, pressText, renderAppWithServer } from '../support/render-app';
import { createActionFake, getPostRequests, OLD_COMMIT } from '../support/run-action';

installFakeClock();

describe('an app', () => {
  it('shows its location, status, health, branch and current commit', async () => {
    await renderDetail();

    for (const text of ['Shop · production', 'Running', 'Healthy', 'main']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
    expect(screen.getByLabelText('Current commit e4f5a6b')).toBeOnTheScreen();
  });

  it('marks the live deployment, previews, restarts and rollbacks', async () => {
    const fake = createActionFake();
    const source = { commit: OLD_COMMIT, durationMs: 18_000 };
    fake.addEndedDeployment('api', { ...source, kind: 'restart', trigger: 'api', ageMs: 900_000 });
    fake.addEndedDeployment('api', {
      ...source,
      kind: 'rollback',
      trigger: 'manual',
      ageMs: 600_000,
    });
    fake.addEndedDeployment('api', { ...source, pullRequestId: 7, ageMs: 300_000 });

    await renderDetail('api', fake);

    expect(screen.getByText('a1b2c3d · Preview #7 · 0:18 · Push')).toBeOnTheScreen();
    expect(screen.getByText('a1b2c3d · Live · Rollback · 0:18 · Manual')).toBeOnTheScreen();
    expect(screen.getByText('a1b2c3d · Restart · 0:18 · API')).toBeOnTheScreen();
  });

  it('describes the chart for a screen reader', async () => {
    const fake = createActionFake();
    fake.addEndedDeployment('api', { outcome: 'cancelled', durationMs: 20_000 });

    await renderDetail('api', fake);

    const name = 'Chart of the last 3 deployments. They took from 0:20 to 1:00.';
    expect(screen.getByRole('img', { name })).toBeOnTheScreen();
  });

  it('shows the phase, elapsed time and usual duration while it deploys', async () => {
    const fake = createActionFake();
    fake.startDeployment('api', { ageMs: 42_000 });

    await renderDetail('api', fake);

    expect(screen.getByText(/^Building · .* · usually 1:00$/)).toBeOnTheScreen();
    expect(screen.getByText('0:42')).toBeOnTheScreen();
  });

  it('says that it was never deployed', async () => {
    const fake = createActionFake();
    fake.addApp({ name: 'blog', status: 'exited:unhealthy' });

    await renderDetail('blog', fake);

    expect(screen.getByText('Not deployed')).toBeOnTheScreen();
    expect(screen.getByText('No deployments')).toBeOnTheScreen();
  });

  it.each([
    ['Open site', 'https://api.example.com'],
    ['Open in Coolify', expect.stringMatching(/\/application\/api$/)],
  ])('opens the browser on "%s"', async (label, expectedUrl) => {
    const { device } = await renderDetail();

    await pressText(label);

    expect(device.openedUrls).toEqual([expectedUrl]);
  });

  it('can be muted', async () => {
    const { services, serverId } = await renderDetail();

    fireEvent.press(screen.getByRole('switch', { name: 'Mute notifications' }));
    await advanceTime();

    expect(selectIsMuted(services.store.getState(), { serverId, resourceUuid: 'api' })).toBe(true);
  });
});

describe('the history', () => {
  it('opens the log of a deployment', async () => {
    const fake = createActionFake();
    fake.addEndedDeployment('api', { message: 'Add filters', logEntries: ['filters are built'] });
    await renderDetail('api', fake);

    await pressText('Add filters');
    await advanceTime(100);

    expect(screen.getByText('filters are built')).toBeOnTheScreen();
  });

  it('shows a new deployment on pull to refresh', async () => {
    const { fake } = await renderDetail();
    fake.addEndedDeployment('api', { message: 'Add filters' });

    fireEvent(screen.UNSAFE_getAllByType(RefreshControl).at(-1), 'refresh');
    await advanceTime();

    expect(screen.getByText('Add filters')).toBeOnTheScreen();
  });

  it('explains a failure and loads on Retry', async () => {
    const { fake } = await renderAppWithServer(createActionFake());
    fake.failNextRequest({ type: 'badGateway' }, '/deployments/applications/');
    await pressText('api');
    expect(screen.getByText("Couldn't load the deployments")).toBeOnTheScreen();

    await pressButton('Retry');

    expect(screen.getByText('Add tags')).toBeOnTheScreen();
  });

  it('stays on screen under one banner while the server is offline', async () => {
    const { fake } = await renderDetail();

    fake.setFault(() => ({ type: 'networkError' }));
    await advanceTime(30_000);

    expect(screen.getByText(/^Can't reach Production/)).toBeOnTheScreen();
    expect(screen.getByText('Add tags')).toBeOnTheScreen();
    expect(screen.queryByText("Couldn't load the deployments")).not.toBeOnTheScreen();
  });
});

describe('a service or database', () => {
  it("lists a service's containers with their own status", async () => {
    const fake = createActionFake();
    fake.setContainerStatus('search', 'index-db', 'running:unhealthy');

    await renderDetail('search', fake);

    expect(screen.getByText('index-db')).toBeOnTheScreen();
    expect(screen.getByText('Running · Unhealthy')).toBeOnTheScreen();
    expect(screen.getByText('Running · Healthy')).toBeOnTheScreen();
  });

  it("has none of an app's deployment controls", async () => {
    await renderDetail('postgres');

    for (const name of ['Redeploy', 'Roll back', 'Runtime log']) {
      expect(screen.queryByRole('button', { name })).not.toBeOnTheScreen();
    }
    expect(screen.queryByText('Deployments')).not.toBeOnTheScreen();
  });

  it('starts a stopped database and reports when it runs', async () => {
    const fake = createActionFake();
    fake.setStatus('postgres', 'exited:unhealthy');
    await renderDetail('postgres', fake);

    await confirmAction('Start');
    await advanceTime(9000);

    expect(getPostRequests(fake)).toMatchObject([{ path: '/databases/postgres/start' }]);
    expect(screen.getByText('postgres is running')).toBeOnTheScreen();
  });
});
