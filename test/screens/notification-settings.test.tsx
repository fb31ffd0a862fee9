import { act, fireEvent, screen } from '@testing-library/react-native';

import type { NotificationPermission } from '@/types/adapters/notifications';

import { installFakeClock } from '../support/fake-clock';
import {
  advanceTime,
  openTab,
  pressButton,
  renderApp,
  renderAppWithServer,
} from '../support/render-app';
import { createTestDevice } from '../support/test-device';
import { createFakeWithApps, getNotifications, runDeployment } from '../support/watch-server';

installFakeClock();

describe('the permission step', () => {
  async function openPermissionStep(choice: string) {
    const device = createTestDevice();
    device.notifications.record.setState({ permission: 'undetermined' });
    await renderApp(device);
    await pressButton(choice);
    return device.notifications;
  }

  it('asks the system on Allow, and continues to the editor', async () => {
    const { record } = await openPermissionStep('Add server');

    await pressButton('Allow notifications');

    expect(record.getState().permission).toBe('granted');
    expect(screen.getByLabelText('API token')).toBeOnTheScreen();
  });

  it('continues to the demo on Skip, without asking the system', async () => {
    const { record } = await openPermissionStep('Try demo');

    await pressButton('Skip');

    expect(record.getState().permission).toBe('undetermined');
    expect(screen.getByRole('button', { name: 'Exit demo' })).toBeOnTheScreen();
  });

  it('continues after the user declines the prompt', async () => {
    const { record } = await openPermissionStep('Add server');
    record.setState({ promptAnswer: 'denied' });

    await pressButton('Allow notifications');

    expect(screen.getByLabelText('API token')).toBeOnTheScreen();
  });

  it('reports a failed request, and continues', async () => {
    const scheduler = await openPermissionStep('Add server');
    jest.spyOn(scheduler, 'requestPermission').mockRejectedValue(new Error('No activity'));

    await pressButton('Allow notifications');

    expect(screen.getByText("Couldn't ask for permission")).toBeOnTheScreen();
    expect(screen.getByLabelText('API token')).toBeOnTheScreen();
  });

  it('is not returned to from the editor', async () => {
    await openPermissionStep('Add server');
    await pressButton('Skip');

    await pressButton('Back');

    expect(screen.getByRole('button', { name: 'Try demo' })).toBeOnTheScreen();
  });
});

describe('Settings', () => {
  async function openSettings(permission: NotificationPermission = 'granted') {
    const fake = createFakeWithApps('storefront');
    const backgroundScheduler = { setEnabled: async () => {} };
    const device = createTestDevice([fake], { backgroundScheduler });
    device.notifications.record.setState({ permission });
    const rendered = await renderAppWithServer(fake, device);
    await openTab('Settings');
    return rendered;
  }

  it('prompts on Grant while the system has not asked yet', async () => {
    await openSettings('undetermined');

    await pressButton('Grant');

    expect(screen.getByText('Allowed')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Grant' })).toBeNull();
  });

  it("opens the system's settings on Grant after a denial", async () => {
    const { device } = await openSettings('denied');

    await pressButton('Grant');

    expect(device.notifications.record.getState().settingsOpenCount).toBe(1);
  });

  it('shows a permission that was withdrawn while the app was in the background', async () => {
    const { device } = await openSettings('granted');
    device.lifecycle.setInForeground(false);
    device.notifications.record.setState({ permission: 'denied' });

    await act(async () => device.lifecycle.setInForeground(true));
    await advanceTime();

    expect(screen.getByText('Notifications are not allowed')).toBeOnTheScreen();
  });

  it('stops the notifications of a toggle that is turned off', async () => {
    const { fake, device } = await openSettings();
    fireEvent.press(screen.getByRole('switch', { name: 'Deploy finished' }));
    runDeployment(fake, 'storefront', 'finished');

    await advanceTime(30_000);

    expect(screen.getByRole('switch', { name: 'Deploy finished' })).not.toBeChecked();
    expect(getNotifications(device)).toEqual([]);
  });

  it('says that no background check has run yet', async () => {
    await openSettings();

    expect(screen.getByText('No background check yet')).toBeOnTheScreen();
  });

  it('shows when the last background check ran', async () => {
    const { services } = await openSettings();

    await act(services.background.runBackgroundRefresh);

    expect(screen.getByText(/^Last background check \d\d:\d\d$/)).toBeOnTheScreen();
  });

  it('explains that only a refresh notifies while polling is off', async () => {
    const { services } = await openSettings();

    await act(async () => services.preferences.setPreference('pollSeconds', 0));

    expect(screen.getByText(/only notified when you refresh/)).toBeOnTheScreen();
  });
});
