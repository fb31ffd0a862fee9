import { act, fireEvent, screen } from '@testing-library/react-native';

import { confirmAction, getDialog, renderDetail } from '../support/detail-screen';
import { installFakeClock } from '../support/fake-clock';
import { advanceTime, pressButton, pressText, renderApp } from '../support/render-app';
import { createActionFake, getPostRequests, OLD_COMMIT } from '../support/run-action';
import { addServer, createTestDevice, launchServices } from '../support/test-device';

installFakeClock();

describe('a confirmation', () => {
  it('names the server as text, with the project and environment', async () => {
    const fake = createActionFake();
    const device = createTestDevice([fake]);
    await addServer(await launchServices(device), fake, { name: '<b>EU</b> {{name}}' });
    await renderApp(device);
    await pressText('api');

    await pressButton('Stop');

    const message = 'It goes offline on <b>EU</b> {{name}} until you deploy it again.';
    expect(getDialog().getByText(message)).toBeOnTheScreen();
    expect(getDialog().getByText('Shop · production')).toBeOnTheScreen();
  });

  it('sends one request for a double tap', async () => {
    const { fake } = await renderDetail();
    await pressButton('Redeploy');
    const button = getDialog().getByRole('button', { name: 'Redeploy' });

    act(() => {
      fireEvent.press(button);
      fireEvent.press(button);
    });
    await advanceTime();

    expect(getPostRequests(fake).map(({ body }) => body)).toEqual([{ uuid: 'api' }]);
  });

  it('can skip the build cache', async () => {
    const { fake } = await renderDetail();
    await pressButton('Redeploy');

    fireEvent.press(getDialog().getByRole('switch', { name: 'Skip the build cache' }));
    await pressButton('Redeploy', getDialog());

    expect(getPostRequests(fake)).toMatchObject([{ body: { force: true } }]);
  });

  it.each([
    ['4.3', 'Restart', /can ship new code/, 1],
    ['4.7.13', 'Restart', /can ship new code/, 0],
    ['beta.420', 'Stop', /Docker cleanup/, 1],
    ['4.1', 'Stop', /Docker cleanup/, 0],
  ] as const)('on Coolify %s for %s shows %s %i times', async (version, label, warning, count) => {
    await renderDetail('api', createActionFake({ version }));

    await pressButton(label);

    expect(getDialog().queryAllByText(warning)).toHaveLength(count);
  });
});

describe('an action', () => {
  it('still shows "Stopping" after the screen was closed and opened again', async () => {
    await renderDetail();
    await confirmAction('Stop');

    await pressButton('Back');
    await pressText('api');

    expect(screen.getByText('Stopping')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Redeploy' })).toBeDisabled();
  });

  it('offers Start once the app has stopped', async () => {
    await renderDetail();

    await confirmAction('Stop');
    await advanceTime(7000);

    expect(screen.getByText('api has stopped')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Start' })).toBeEnabled();
  });

  it('reports a failure after the screen has closed', async () => {
    const actionDeployment = { kind: 'restart', outcome: 'failed', durationMs: 1000 } as const;
    await renderDetail('api', createActionFake({ actionDeployment }));
    await confirmAction('Restart');

    await pressButton('Back');
    await advanceTime(7000);

    expect(screen.getByText('Open its log to see why.')).toBeOnTheScreen();
  });

  it('says that it is simulated in demo mode, and sends no request', async () => {
    const device = createTestDevice();
    await renderApp(device);
    await pressButton('Try demo');
    await advanceTime();
    await pressText('billing-api');

    await confirmAction('Redeploy');

    expect(screen.getByText(/^Simulated in the demo/)).toBeOnTheScreen();
    expect(device.requestedUrls).toEqual([]);
  });
});

describe('a stalled deployment', () => {
  function createStalledFake(version: 'beta.420' | '4.7.13') {
    const fake = createActionFake({ version });
    fake.startDeployment('api', { ageMs: 3 * 3_600_000 });
    return fake;
  }

  it('can be cancelled', async () => {
    await renderDetail('api', createStalledFake('4.7.13'));

    await confirmAction('Cancel deploy');

    expect(screen.getByText('Deploy of api cancelled')).toBeOnTheScreen();
    expect(screen.queryByText('Deploy stalled')).not.toBeOnTheScreen();
  });

  it("opens Coolify's page on a version without Cancel", async () => {
    const { device } = await renderDetail('api', createStalledFake('beta.420'));

    await pressButton('Cancel in Coolify');

    expect(device.openedUrls).toEqual([expect.stringMatching(/\/application\/api$/)]);
  });
});

describe('Roll back', () => {
  it('deploys the chosen commit after a confirmation, and returns to the app', async () => {
    const { fake } = await renderDetail();
    await pressButton('Roll back');

    await pressText('Add search');
    expect(getDialog().getByText('Roll api back to a1b2c3d?')).toBeOnTheScreen();
    await pressButton('Roll back', getDialog());

    expect(getPostRequests(fake)).toMatchObject([{ body: { commit: OLD_COMMIT } }]);
    expect(screen.getByText('In progress')).toBeOnTheScreen();
  });

  it('says when there is no earlier commit', async () => {
    const fake = createActionFake();
    fake.removeDeployment(fake.listDeployments('api')[1]);
    await renderDetail('api', fake);

    await pressButton('Roll back');

    expect(screen.getByText('Nothing to roll back to')).toBeOnTheScreen();
  });

  it("opens Coolify's page before version 4.3", async () => {
    const { device } = await renderDetail('api', createActionFake({ version: '4.1' }));
    await pressButton('Roll back');

    await pressButton('Open the Rollback page');

    expect(device.openedUrls).toEqual([expect.stringMatching(/\/application\/api\/rollback$/)]);
  });
});
