import { screen } from '@testing-library/react-native';

import { createFakeCoolify } from '@/dev/fake-coolify/fake-coolify';

import { installFakeClock } from '../support/fake-clock';
import {
  advanceTime,
  openTab,
  pressButton,
  pressText,
  renderApp,
  renderAppWithServer,
} from '../support/render-app';
import { getResourceNames } from '../support/resource-rows';
import { createTestDevice } from '../support/test-device';

installFakeClock();

describe('Onboarding', () => {
  async function renderWithUndeterminedPermission() {
    const device = createTestDevice();
    device.notifications.record.setState({ permission: 'undetermined' });
    await renderApp(device);
  }

  it('fills the demo with apps without a network call', async () => {
    const device = createTestDevice();
    await renderApp(device);

    await pressButton('Try demo');
    await advanceTime(60_000);

    expect(getResourceNames()).toContain('storefront');
    expect(device.requestedUrls).toEqual([]);
  });

  it('asks for notification permission before the editor', async () => {
    await renderWithUndeterminedPermission();

    await pressButton('Add server');
    await pressButton('Skip');

    expect(screen.getByLabelText('API token')).toBeOnTheScreen();
  });

  it('asks for notification permission before the demo', async () => {
    await renderWithUndeterminedPermission();

    await pressButton('Try demo');
    await pressButton('Skip');

    expect(screen.getByLabelText('Exit demo')).toBeOnTheScreen();
  });

  it('opens the editor when the permission cannot be read', async () => {
    const device = createTestDevice();
    await renderApp(device);
    jest.spyOn(device.notifications, 'getPermission').mockRejectedValueOnce(new Error('Failed'));

    await pressButton('Add server');

    expect(screen.getByLabelText('API token')).toBeOnTheScreen();
  });
});

describe('Settings', () => {
  async function renderSettings(adapterOverrides = {}) {
    const fake = createFakeCoolify();
    const rendered = await renderAppWithServer(fake, createTestDevice([fake], adapterOverrides));
    await openTab('Settings');
    return rendered;
  }

  it('selects 30 s by default', async () => {
    await renderSettings();

    expect(screen.getByRole('radio', { name: '30 s' })).toBeChecked();
  });

  it('polls at the chosen interval', async () => {
    const { fake } = await renderSettings();
    await pressText('5 min');
    fake.clearRequests();

    await advanceTime(290_000);
    expect(fake.requests).toEqual([]);
    await advanceTime(10_000);

    expect(fake.requests).not.toEqual([]);
  });

  it('switches the language at once', async () => {
    await renderSettings();

    await pressButton(/^Language/);
    await pressText('Deutsch');

    expect(screen.getByRole('heading', { name: 'Einstellungen' })).toBeOnTheScreen();
  });

  it('shows the saved servers again after demo mode', async () => {
    await renderSettings();
    await pressText('Demo mode');
    await openTab('Settings');
    expect(screen.getByRole('button', { name: /^Servers/ })).toHaveTextContent(/2/);

    await pressText('Demo mode');
    await openTab('Settings');

    expect(screen.getByRole('button', { name: /^Servers/ })).toHaveTextContent(/1/);
  });

  it('hides Launch at login without a login item adapter', async () => {
    await renderSettings();

    expect(screen.queryByText('Launch at login')).not.toBeOnTheScreen();
  });

  it('stores Launch at login with a login item adapter', async () => {
    const { services } = await renderSettings({ loginItem: { setEnabled: async () => {} } });

    await pressText('Launch at login');

    expect(services.store.getState().preferences.launchAtLogin).toBe(true);
  });

  it('shows the version and the privacy statement in About', async () => {
    await renderSettings();

    await pressButton(/^About/);

    expect(screen.getByText('Version 1.0.0')).toBeOnTheScreen();
    expect(screen.getByText('Tokens stay on this device')).toBeOnTheScreen();
  });

  it('opens the text of a licence', async () => {
    await renderSettings();
    await pressButton(/^About/);
    await pressButton('Licences');

    await pressText('Inter');

    expect(screen.getByText(/The Inter Project Authors/)).toBeOnTheScreen();
  });
});
