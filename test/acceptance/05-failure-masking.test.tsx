import { screen } from '@testing-library/react-native';

import { installFakeClock } from '../support/fake-clock';
import { advanceTime, renderAppWithServer } from '../support/render-app';
import { createFakeWithApps, getNotifications, runDeployment } from '../support/watch-server';

installFakeClock();

it('acceptance check 5: a failure that a later deploy fixed is notified and gets a card', async () => {
  const { fake, device } = await renderAppWithServer(createFakeWithApps('storefront'));
  const cause = 'error: cannot find module "left-pad"';
  await advanceTime(1000);

  runDeployment(fake, 'storefront', 'failed', { uuid: 'deploy-a', cause });
  runDeployment(fake, 'storefront', 'finished', { uuid: 'deploy-b', queuedMs: 5000 });
  await advanceTime(29_000);

  expect(getNotifications(device)).toMatchObject([
    { title: 'storefront failed to deploy', deploymentUuid: 'deploy-a' },
    { title: 'storefront deployed', deploymentUuid: 'deploy-b' },
  ]);
  expect(screen.getByText('Failed, since fixed')).toBeOnTheScreen();
  expect(screen.getByText(cause)).toBeOnTheScreen();
});
