import { screen } from '@testing-library/react-native';

import { installFakeClock } from '../support/fake-clock';
import { openTab, pressButton, renderApp } from '../support/render-app';
import { createTestDevice } from '../support/test-device';

installFakeClock();

it('acceptance check 11: demo mode is still on after a force-quit', async () => {
  const device = createTestDevice();
  await renderApp(device);
  await pressButton('Try demo');
  screen.unmount();

  await renderApp(device);

  expect(screen.getByText('Sample data, not a real server')).toBeOnTheScreen();
  await openTab('Settings');
  expect(screen.getByRole('switch', { name: 'Demo mode' })).toBeChecked();
});
