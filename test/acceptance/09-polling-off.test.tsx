import { fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { HOUR_MS } from '@/constants/time';
import { createFakeCoolify } from '@/dev/fake-coolify/fake-coolify';

import { installFakeClock } from '../support/fake-clock';
import {
  advanceTime,
  openTab,
  pressText,
  renderApp,
  renderAppWithServer,
} from '../support/render-app';
import { getResourceNames } from '../support/resource-rows';

installFakeClock();

it('acceptance check 9: with polling off, cached data shows and pull to refresh works', async () => {
  const fake = createFakeCoolify();
  fake.addApp({ name: 'api' });
  const { device } = await renderAppWithServer(fake);
  await openTab('Settings');
  await pressText('Off');
  screen.unmount();
  fake.addApp({ name: 'billing' });
  fake.clearRequests();

  await renderApp(device);
  await advanceTime(HOUR_MS);

  expect(getResourceNames()).toEqual(['api']);
  expect(screen.queryByRole('progressbar')).not.toBeOnTheScreen();
  expect(fake.requests).toEqual([]);

  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
  await advanceTime();

  expect(getResourceNames()).toEqual(['api', 'billing']);
});
