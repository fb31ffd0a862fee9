import { screen } from '@testing-library/react-native';

import { renderDetail } from '../support/detail-screen';
import { installFakeClock } from '../support/fake-clock';
import { renderLog } from '../support/log-screen';
import { createLogFake } from '../support/log-session';
import { advanceTime, pressButton } from '../support/render-app';

installFakeClock();

const ENDED = { ageMs: 60_000, durationMs: 66_000, commit: 'c81e07b4'.repeat(5) };

function failLogRequests(fake, fault) {
  fake.setFault(({ path }) => (path === '/deployments/d1' ? fault : null));
}

describe('a deployment log', () => {
  it('shows a skeleton until the log arrives', async () => {
    const fake = createLogFake();
    failLogRequests(fake, { type: 'delay', durationMs: 3000 });
    await renderLog(fake, fake.startDeployment('api', { uuid: 'd1', logEntries: ['first'] }));
    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();

    await advanceTime(3000);
    expect(screen.getByText('first')).toBeOnTheScreen();
  });

  it('says that a queued deployment has no output yet', async () => {
    const fake = createLogFake();
    await renderLog(fake, fake.startDeployment('api', { queuedMs: Infinity }));
    expect(screen.getByText('Waiting in the queue')).toBeOnTheScreen();
  });

  it('keeps its lines and shows "Reconnecting" until a refresh succeeds', async () => {
    const fake = createLogFake();
    const deployment = fake.startDeployment('api', { uuid: 'd1', logEntries: ['first'] });
    await renderLog(fake, deployment);

    failLogRequests(fake, { type: 'networkError' });
    await advanceTime(2000);
    expect(screen.getByText('Reconnecting')).toBeOnTheScreen();
    expect(screen.getByText('first')).toBeOnTheScreen();

    failLogRequests(fake, null);
    fake.appendLog(deployment, ['second']);
    await advanceTime(2000);
    expect(screen.queryByText('Reconnecting')).toBeNull();
    expect(screen.getByText('second')).toBeOnTheScreen();
  });

  it('shows the outcome, the duration and the commit', async () => {
    const fake = createLogFake();
    await renderLog(fake, fake.addEndedDeployment('api', ENDED));
    expect(screen.getByText('Finished in 1:06 · c81e07b')).toBeOnTheScreen();
  });

  it('shows the likely cause with its line number', async () => {
    const fake = createLogFake();
    const logEntries = ['Starting', 'Deployment failed: The branch main does not exist.'];
    await renderLog(
      fake,
      fake.addEndedDeployment('api', { ...ENDED, outcome: 'failed', logEntries }),
    );
    expect(screen.getByRole('button', { name: /Likely cause/ })).toHaveTextContent(
      /Line 2.*The branch main does not exist\./,
    );
  });

  it('says when a failed log states no cause', async () => {
    const fake = createLogFake();
    const options = { ...ENDED, outcome: 'failed', failure: 'interrupted' };
    await renderLog(fake, fake.addEndedDeployment('api', options));
    expect(screen.getByText('The log states no cause')).toBeOnTheScreen();
  });

  it('explains a token that cannot read logs', async () => {
    const fake = createLogFake({ abilities: ['read'] });
    await renderLog(fake, fake.startDeployment('api'));
    expect(screen.getByText("This token can't read logs")).toBeOnTheScreen();
  });

  it('offers the server editor when the token is rejected while it streams', async () => {
    const fake = createLogFake();
    await renderLog(fake, fake.startDeployment('api', { logEntries: ['first'] }));
    fake.revokeToken(fake.token);
    await advanceTime(2000);
    expect(screen.getByRole('button', { name: 'Edit server' })).toBeOnTheScreen();
  });

  it('explains a deployment that does not exist', async () => {
    await renderLog(createLogFake(), { uuid: 'unknown' });
    expect(screen.getByText('Log not found')).toBeOnTheScreen();
  });

  it("offers Coolify's page for a log over 64 MB", async () => {
    const fake = createLogFake();
    const headers = { 'content-length': String(65 * 1024 * 1024) };
    failLogRequests(fake, { type: 'response', status: 200, body: {}, headers });
    const { device } = await renderLog(fake, fake.startDeployment('api', { uuid: 'd1' }));
    expect(screen.getByText('This log is too large')).toBeOnTheScreen();

    await pressButton('Open in Coolify');
    expect(device.openedUrls).toEqual([
      expect.stringMatching(/\/application\/api\/deployment\/d1$/),
    ]);
  });
});

describe('a runtime log', () => {
  async function renderRuntimeLog(fake) {
    fake.setRuntimeLog('api', 'listening on 3000');
    await renderDetail('api', fake);
    await pressButton('Runtime log');
  }

  it('keeps its lines and explains when the container has exited', async () => {
    const fake = createLogFake();
    await renderRuntimeLog(fake);
    fake.setStatus('api', 'exited');
    await advanceTime(5000);
    expect(screen.getByText('The container has exited')).toBeOnTheScreen();
    expect(screen.getByText('listening on 3000')).toBeOnTheScreen();
  });

  it('shows the last lines of a crashed container and says that it has exited', async () => {
    const fake = createLogFake();
    fake.crashContainer('api');
    await renderRuntimeLog(fake);
    expect(screen.getByText('The container has exited')).toBeOnTheScreen();
    expect(screen.getByText('listening on 3000')).toBeOnTheScreen();
  });

  it('explains a container that is not running', async () => {
    const fake = createLogFake();
    fake.setStatus('api', 'exited');
    await renderRuntimeLog(fake);
    expect(screen.getByText("The container isn't running")).toBeOnTheScreen();
  });

  it('explains a token that cannot read logs', async () => {
    await renderRuntimeLog(createLogFake({ abilities: ['read'] }));
    expect(screen.getByText("This token can't read logs")).toBeOnTheScreen();
  });
});
