import { screen } from '@testing-library/react-native';

import { createFakeCoolify } from '@/dev/fake-coolify/fake-coolify';

import { installFakeClock } from '../support/fake-clock';
import { pressButton } from '../support/render-app';
import { enterText, renderFilledEditor } from '../support/server-editor';

installFakeClock();

it('acceptance check 1: an http:// address is refused and nothing is saved', async () => {
  const { device, services } = await renderFilledEditor(createFakeCoolify());
  await enterText('Address', 'http://coolify.pierlight.test');

  await pressButton('Save');

  expect(screen.getByText('Secure connection required')).toBeOnTheScreen();
  expect(services.store.getState().savedServers).toEqual([]);
  expect(device.secrets.size).toBe(0);
  expect(device.requestedUrls).toEqual([]);
});
