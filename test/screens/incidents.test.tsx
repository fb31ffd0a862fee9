import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeCoolify } from '@/dev/fake-coolify/fake-coolify';

import { installFakeClock } from '../support/fake-clock';
import {
  advanceTime,
  openTab,
  pressButton,
  renderApp,
  renderAppWithServer,
} from '../support/render-app';
import { addServer, createTestDevice, launchServices } from '../support/test-device';

installFakeClock();

const CAUSE = 'error: cannot find module "left-pad"';
const CARD_TITLE = 'storefront failed to deploy';

/** Each deployment starts and fails between two polls. */
async function renderWithFailures(...deployments) {
  const fake = createFakeCoolify();
  const appNames = new Set(deployments.map(({ appName = 'storefront' }) => appName));
  appNames.forEach((name) => fake.addApp({ name }));
  const rendered = await renderAppWithServer(fake);
  await advanceTime(1000);
  for (const { appName = 'storefront', ...options } of deployments) {
    fake.startDeployment(appName, {
      outcome: 'failed',
      durationMs: 5000,
      cause: CAUSE,
      ...options,
    });
  }
  await advanceTime(29_000);
  return rendered;
}

describe('the card', () => {
  it('shows the line that caused a failure which no poll saw running', async () => {
    await renderWithFailures({});

    expect(screen.getByText(CARD_TITLE)).toBeOnTheScreen();
    expect(screen.getByText(CAUSE)).toBeOnTheScreen();
  });

  it('shows the commit message when the log states no cause', async () => {
    await renderWithFailures({ failure: 'interrupted', cause: undefined, message: 'Add VAT ID' });

    expect(screen.getByText('Add VAT ID')).toBeOnTheScreen();
  });

  it('counts the failures of one app on one card', async () => {
    await renderWithFailures({}, {});

    expect(screen.getAllByText(CARD_TITLE)).toHaveLength(1);
    expect(screen.getByText('2 failures')).toBeOnTheScreen();
  });

  it('labels a preview', async () => {
    await renderWithFailures({ pullRequestId: 42 });

    expect(screen.getByText('Preview #42')).toBeOnTheScreen();
  });

  it('offers no redeploy for a preview', async () => {
    await renderWithFailures({ pullRequestId: 42 });

    expect(screen.queryByRole('button', { name: 'Redeploy' })).toBeNull();
  });

  it('opens the log of the deployment that failed', async () => {
    await renderWithFailures({});

    await pressButton(new RegExp(CARD_TITLE));
    await advanceTime(100);

    expect(screen.getByText('Likely cause')).toBeOnTheScreen();
  });

  it('is limited to three on the Overview, with a link to the rest', async () => {
    await renderWithFailures(...['a', 'b', 'c', 'd'].map((appName) => ({ appName })));
    expect(screen.getAllByText(/failed to deploy/)).toHaveLength(3);

    await pressButton('Show all 4 incidents');

    expect(screen.getAllByText(/failed to deploy/)).toHaveLength(4);
  });
});

describe('dismissal', () => {
  it('moves a swiped incident to Earlier', async () => {
    await renderWithFailures({});
    await openTab('Incidents');

    fireEvent(screen.getByTestId('swipe-to-dismiss'), 'swipeableOpen');
    await advanceTime();

    expect(screen.queryByText(CARD_TITLE)).toBeNull();
    expect(screen.getByText(/Dismissed/)).toBeOnTheScreen();
  });

  it('is an accessibility action of the card', async () => {
    await renderWithFailures({});

    fireEvent(screen.getByText(CARD_TITLE), 'accessibilityAction', {
      nativeEvent: { actionName: 'dismiss' },
    });
    await advanceTime();

    expect(screen.queryByText(CARD_TITLE)).toBeNull();
  });

  it('lasts through a relaunch and later polls', async () => {
    const { device } = await renderWithFailures({});
    await pressButton('Dismiss');
    screen.unmount();

    await renderApp(device);
    await advanceTime(60_000);

    expect(screen.queryByText(CARD_TITLE)).toBeNull();
  });
});

describe('with several servers', () => {
  async function renderWithFailureOnOtherServer() {
    const production = createFakeCoolify();
    const staging = createFakeCoolify({ baseUrl: 'https://staging.pierlight.test' });
    staging.addEndedDeployment(staging.addApp({ name: 'storefront' }), {
      outcome: 'failed',
      ageMs: 60_000,
    });
    const device = createTestDevice([production, staging]);
    await addServer(await launchServices(device), staging, { name: 'Staging' });
    await renderAppWithServer(production, device);
  }

  it("counts another server's incident in the tab's badge", async () => {
    await renderWithFailureOnOtherServer();

    expect(screen.getByLabelText('Incidents, 1 open')).toBeOnTheScreen();
  });

  it('labels each incident with its server', async () => {
    await renderWithFailureOnOtherServer();

    await openTab('Incidents');

    expect(screen.getByRole('button', { name: new RegExp(CARD_TITLE) })).toHaveTextContent(
      /Staging/,
    );
  });
});
