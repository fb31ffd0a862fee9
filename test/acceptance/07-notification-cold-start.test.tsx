import { screen } from '@testing-library/react-native';

import { createFakeCoolify } from '@/dev/fake-coolify/fake-coolify';

import { installFakeClock } from '../support/fake-clock';
import { advanceTime, pressButton, renderApp } from '../support/render-app';
import { addServer, createTestDevice, launchServices } from '../support/test-device';
import {
  createFakeWithApps,
  getNotifications,
  runDeployment,
  watchServer,
} from '../support/watch-server';

installFakeClock();

it('acceptance check 7: tapping a failure notification with the app closed opens its log', async () => {
  const production = createFakeWithApps('storefront');
  const staging = createFakeCoolify({ baseUrl: 'https://staging.example.com' });
  const device = createTestDevice([production, staging]);
  const { services } = await watchServer(production, device);
  await addServer(services, staging, { name: 'Staging' });
  runDeployment(production, 'storefront', 'failed', { logEntries: ['Output of the failed build'] });
  await jest.advanceTimersByTimeAsync(60_000);
  const { background } = await launchServices(device);
  await background.runBackgroundRefresh();
  const [notification] = getNotifications(device);

  device.notifications.tap(notification);
  await renderApp(device);
  await advanceTime();

  expect(screen.getByText('Output of the failed build')).toBeOnTheScreen();
  await pressButton('Back');
  expect(screen.getByRole('button', { name: /^Roll back/ })).toBeOnTheScreen();
  await pressButton('Back');
  expect(screen.getByLabelText(/^Server: Production/)).toBeOnTheScreen();
});
