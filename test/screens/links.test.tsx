import { act, fireEvent, screen } from '@testing-library/react-native';

import { createEventQueue } from '@/adapters/event-queue';
import { createFakeCoolify } from '@/dev/fake-coolify/fake-coolify';

import { installFakeClock } from '../support/fake-clock';
import { advanceTime, pressButton, renderApp, renderAppWithServer } from '../support/render-app';
import { addServer, createTestDevice, type TestDevice } from '../support/test-device';
import { createFakeWithApps, getNotifications, watchServer } from '../support/watch-server';

installFakeClock();

const INCIDENTS_TEXT = 'No open incidents';
const INVALID_LINK_TITLE = "This link doesn't work";

async function openLink(device: TestDevice, url: string) {
  await act(async () => device.openLink(url));
  await advanceTime();
}

function renderStorefront() {
  return renderAppWithServer(createFakeWithApps('storefront'));
}

describe('from a cold start', () => {
  it('opens the URL that launched the app', async () => {
    const { device } = await watchServer();
    device.adapters.urlHandler.getInitialUrl = async () => 'pierlight://incidents';

    await renderApp(device);

    expect(screen.getByText(INCIDENTS_TEXT)).toBeOnTheScreen();
  });

  it('opens the quick action that launched the app', async () => {
    const fake = createFakeCoolify();
    const openedUrls = createEventQueue<string>();
    const quickActions = { setActions: async () => {}, onOpen: openedUrls.subscribe };
    openedUrls.push('pierlight://incidents');

    await renderAppWithServer(fake, createTestDevice([fake], { quickActions }));

    expect(screen.getByText(INCIDENTS_TEXT)).toBeOnTheScreen();
  });

  it("ignores the development client's launch URL", async () => {
    const { device } = await watchServer();
    device.adapters.urlHandler.getInitialUrl = async () => 'pierlight://expo-development-client/';

    await renderApp(device);

    expect(screen.getByText('All quiet')).toBeOnTheScreen();
  });
});

describe('while the app is open', () => {
  it("selects the link's server", async () => {
    const production = createFakeWithApps('storefront');
    const staging = createFakeCoolify({ baseUrl: 'https://staging.example.com' });
    const device = createTestDevice([production, staging]);
    const { services, serverId } = await watchServer(production, device);
    await addServer(services, staging, { name: 'Staging' });
    await renderApp(device);

    await openLink(device, `pierlight://servers/${serverId}`);

    expect(screen.getByLabelText(/^Server: Production/)).toBeOnTheScreen();
  });

  it('opens the resource of a tapped health notification', async () => {
    const { fake, device } = await renderStorefront();
    fake.crashContainer('storefront');
    await advanceTime(30_000);
    const [notification] = getNotifications(device);

    await act(async () => device.notifications.tap(notification));
    await advanceTime();

    expect(screen.getByRole('heading', { name: 'storefront' })).toBeOnTheScreen();
  });

  it.each(['pierlight://overview', 'pierlight://servers'])(
    'closes an open sheet for %s',
    async (url) => {
      const { device } = await renderStorefront();
      await pressButton(/^Server: Production/);

      await openLink(device, url);

      expect(screen.queryByText('Add server', { includeHiddenElements: true })).toBeNull();
    },
  );

  it('opens the confirmation of a linked action, and sends no request for it', async () => {
    const { fake, device, serverId } = await renderStorefront();

    await openLink(device, `pierlight://servers/${serverId}/resources/storefront?confirm=restart`);
    await advanceTime(1000);

    expect(screen.getByText('Restart storefront?')).toBeOnTheScreen();
    expect(fake.listDeployments('storefront')).toEqual([]);
  });
});

describe('a link that leads nowhere', () => {
  it('is explained when it is malformed', async () => {
    const { device } = await renderStorefront();

    await openLink(device, 'pierlight://servers');

    expect(screen.getByText(INVALID_LINK_TITLE)).toBeOnTheScreen();
  });

  it('continues to the screen that was open', async () => {
    const { device } = await renderStorefront();
    await openLink(device, 'pierlight://incidents');
    await openLink(device, 'pierlight://servers');

    await pressButton('Continue');

    expect(screen.getByText(INCIDENTS_TEXT)).toBeOnTheScreen();
  });

  it('is explained when its server is unknown', async () => {
    const { device } = await renderStorefront();

    await openLink(device, 'pierlight://servers/deleted');

    expect(screen.getByText('Unknown server')).toBeOnTheScreen();
  });

  it('is explained when its app is unknown', async () => {
    const { device, serverId } = await renderStorefront();

    await openLink(device, `pierlight://servers/${serverId}/resources/deleted`);

    expect(screen.getByText('Not on this server')).toBeOnTheScreen();
  });

  it('is explained when its deployment is unknown', async () => {
    const { device, serverId } = await renderStorefront();

    await openLink(device, `pierlight://servers/${serverId}/resources/storefront/deployments/d1`);

    expect(screen.getByText('Log not found')).toBeOnTheScreen();
  });

  it('is explained when demo mode hides its server', async () => {
    const { device, services, serverId } = await watchServer();
    services.preferences.setDemoMode(true);
    await renderApp(device);

    await openLink(device, `pierlight://servers/${serverId}`);

    expect(screen.getByText('The demo is on')).toBeOnTheScreen();
  });
});

describe('during Onboarding', () => {
  it.each([
    ['pierlight://incidents', 'Try demo'],
    ['pierlight://servers/deleted/resources/storefront/deployments/d1', 'Unknown server'],
  ])('%s shows "%s"', async (url, expectedText) => {
    const device = createTestDevice();
    await renderApp(device);

    await openLink(device, url);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe('over an editor with typed text', () => {
  async function openLinkOverEditor() {
    const { device } = await renderStorefront();
    await pressButton(/^Server: Production/);
    await pressButton('Add server');
    fireEvent.changeText(screen.getByLabelText('Name'), 'Staging');
    await advanceTime();
    await openLink(device, 'pierlight://incidents');
  }

  it('keeps the text when the user keeps editing', async () => {
    await openLinkOverEditor();

    await pressButton('Keep editing');

    expect(screen.getByDisplayValue('Staging')).toBeOnTheScreen();
  });

  it('opens the link when the user discards the text', async () => {
    await openLinkOverEditor();

    await pressButton('Discard');

    expect(screen.getByText(INCIDENTS_TEXT)).toBeOnTheScreen();
  });
});
