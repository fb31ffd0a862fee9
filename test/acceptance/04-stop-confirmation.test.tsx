import { screen } from '@testing-library/react-native';

import { confirmAction, getDialog, renderDetail } from '../support/detail-screen';
import { installFakeClock } from '../support/fake-clock';
import { pressButton } from '../support/render-app';
import { getPostRequests } from '../support/run-action';

installFakeClock();

it('acceptance check 4: Stop is sent only once it is confirmed, and a toast reports it', async () => {
  const { fake } = await renderDetail('api');

  await pressButton('Stop');
  await pressButton('Cancel', getDialog());
  expect(getPostRequests(fake)).toEqual([]);

  await confirmAction('Stop');
  expect(getPostRequests(fake)).toMatchObject([{ path: '/applications/api/stop' }]);
  expect(screen.getByText('Stopping api')).toBeOnTheScreen();
});
