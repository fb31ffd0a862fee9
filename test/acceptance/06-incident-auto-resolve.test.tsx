import { screen } from '@testing-library/react-native';

import { selectIncidents } from '@/store/selectors';

import { getDialog } from '../support/detail-screen';
import { installFakeClock } from '../support/fake-clock';
import { advanceTime, pressButton, renderAppWithServer } from '../support/render-app';
import { createActionFake } from '../support/run-action';

installFakeClock();

it('acceptance check 6: a successful redeploy resolves the incident and removes its card', async () => {
  const fake = createActionFake();
  fake.addEndedDeployment('api', { outcome: 'failed', ageMs: 60_000 });
  const { services } = await renderAppWithServer(fake);
  expect(screen.getByText('api failed to deploy')).toBeOnTheScreen();

  await pressButton('Redeploy');
  await screen.findByText('Redeploy api?');
  await pressButton('Redeploy', getDialog());
  await advanceTime(65_000);
  await pressButton('Back');

  expect(screen.getByText('All quiet')).toBeOnTheScreen();
  expect(screen.queryByText('api failed to deploy')).not.toBeOnTheScreen();
  expect(selectIncidents(services.store.getState())).toMatchObject([{ state: 'resolved' }]);
});
