import { screen } from '@testing-library/react-native';

import { createFakeCoolify } from '@/dev/fake-coolify/fake-coolify';

import { createFakeCloud } from '../fakes/fake-cloud';
import { installFakeClock } from '../support/fake-clock';
import { pressButton, renderApp } from '../support/render-app';
import { addServer, createTestDevice, launchServices } from '../support/test-device';

installFakeClock();

it('acceptance check 3: a second device gets the server without its token, and asks for it', async () => {
  const cloud = createFakeCloud();
  const fake = createFakeCoolify();
  const deviceA = createTestDevice([fake], { syncStore: cloud.createSyncStore() });
  const deviceB = createTestDevice([fake], { syncStore: cloud.createSyncStore() });
  await addServer(await launchServices(deviceA), fake, { name: 'Home lab' });
  await cloud.deliverAll();

  await renderApp(deviceB);
  await pressButton('Enter token');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Home lab');
  expect(screen.getByLabelText('API token')).toHaveDisplayValue('');
  expect(screen.getByText('Enter the token on this device')).toBeOnTheScreen();
});
