import { act, screen } from '@testing-library/react-native';

import * as statusText from '@/components/overview/resource-status-text';

import { installFakeClock } from '../support/fake-clock';
import { advanceTime, pressButton, renderApp, renderAppWithServer } from '../support/render-app';
import { addServer, createTestDevice, launchServices } from '../support/test-device';
import { createFakeWithApps } from '../support/watch-server';

installFakeClock();
afterEach(() => jest.restoreAllMocks());

async function saveServerWithFault(fault, { hasSnapshot }) {
  const fake = createFakeWithApps('storefront');
  const device = createTestDevice([fake]);
  if (!hasSnapshot) fake.setFault(() => ({ type: 'networkError' }));
  await addServer(await launchServices(device), fake);
  fake.setFault(() => fault);
  return device;
}

async function renderOffline() {
  const rendered = await renderAppWithServer(createFakeWithApps('storefront'));
  rendered.fake.setFault(() => ({ type: 'networkError' }));
  await advanceTime(30_000);
  return rendered;
}

describe('cold start', () => {
  it('shows the snapshot before any request returns', async () => {
    await renderApp(await saveServerWithFault({ type: 'timeout' }, { hasSnapshot: true }));

    expect(screen.getByText('storefront')).toBeOnTheScreen();
  });

  it('shows a skeleton until the first snapshot arrives', async () => {
    await renderApp(await saveServerWithFault({ type: 'timeout' }, { hasSnapshot: false }));

    expect(screen.getByRole('progressbar')).toBeOnTheScreen();
  });

  it('replaces the skeleton with an explanation after the timeout', async () => {
    await renderApp(await saveServerWithFault({ type: 'timeout' }, { hasSnapshot: false }));

    await advanceTime(10_000);

    expect(screen.getByText('The server took too long')).toBeOnTheScreen();
  });

  it('recovers from storage that could not be opened', async () => {
    jest.spyOn(console, 'error').mockImplementation();
    const device = await saveServerWithFault(null, { hasSnapshot: true });
    jest.spyOn(device.adapters.keyValueStore, 'getAllKeys').mockRejectedValueOnce(new Error('I/O'));
    await renderApp(device);

    await pressButton('Try again');
    await advanceTime();

    expect(screen.getByText('storefront')).toBeOnTheScreen();
  });
});

it('shows the sample apps as soon as the demo is entered', async () => {
  await renderApp(createTestDevice());

  await pressButton('Try demo');
  await advanceTime(1000);

  expect(screen.getByText('billing-api failed to deploy')).toBeOnTheScreen();
});

describe('offline', () => {
  it('keeps the rows under a banner with the time of the snapshot', async () => {
    await renderOffline();

    expect(screen.getByText(/^Can't reach Production\. Showing \d\d:\d\d\.$/)).toBeOnTheScreen();
    expect(screen.getByText('storefront')).toBeOnTheScreen();
  });

  it('does not claim that all is quiet', async () => {
    await renderOffline();

    expect(screen.getByRole('heading', { name: 'Not up to date' })).toBeOnTheScreen();
  });

  it('removes the banner as soon as the network returns', async () => {
    const { fake, device } = await renderOffline();
    fake.setFault(null);

    act(() => void device.lifecycle.reconnect());
    await advanceTime();

    expect(screen.queryByText(/Can't reach/)).toBeNull();
  });
});

describe('refusals', () => {
  it('leads from a rejected token to the server editor', async () => {
    const { fake } = await renderAppWithServer(createFakeWithApps('storefront'));
    fake.revokeToken();
    await advanceTime(30_000);
    expect(screen.getByText('Token rejected')).toBeOnTheScreen();

    await pressButton('Edit server');

    expect(screen.getByLabelText('API token')).toBeOnTheScreen();
  });

  it('says when checks resume after the rate limit', async () => {
    const { fake } = await renderAppWithServer(createFakeWithApps('storefront'));
    fake.failNextRequest({ type: 'rateLimited' });

    await advanceTime(30_000);

    expect(screen.getByText(/Checks resume at \d\d:\d\d/)).toBeOnTheScreen();
  });
});

it('says when the device cannot store a change', async () => {
  const { device } = await renderAppWithServer(createFakeWithApps('storefront'));
  jest.spyOn(device.adapters.keyValueStore, 'setItem').mockRejectedValue(new Error('disk full'));

  await pressButton('Add storefront to favourites');

  expect(screen.getByText("Can't save to this device")).toBeOnTheScreen();
});

it('renders no row again after a poll in which nothing changed', async () => {
  const renderStatus = jest.spyOn(statusText, 'ResourceStatusText');
  await renderAppWithServer(createFakeWithApps('storefront'));
  expect(renderStatus).toHaveBeenCalled();
  renderStatus.mockClear();

  await advanceTime(6 * 60_000);

  expect(renderStatus).not.toHaveBeenCalled();
});
