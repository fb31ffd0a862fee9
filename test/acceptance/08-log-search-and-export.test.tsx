import { screen } from '@testing-library/react-native';

import { COLORS } from '@/constants/theme';

import { installFakeClock } from '../support/fake-clock';
import { renderLog, searchLog } from '../support/log-screen';
import { createLogFake } from '../support/log-session';
import { pressButton } from '../support/render-app';

installFakeClock();

it('acceptance check 8: a search highlights its matches, and Export shares a .txt file', async () => {
  const fake = createLogFake();
  const logEntries = ['npm error code 1', 'retrying', 'ERROR: build failed'];
  const { device } = await renderLog(fake, fake.startDeployment('api', { uuid: 'd1', logEntries }));

  await searchLog('error');
  expect(screen.getByText('1/2')).toBeOnTheScreen();
  expect(screen.getByText('error')).toHaveStyle({
    backgroundColor: COLORS.light.currentSearchMatch,
  });
  expect(screen.getByText('ERROR')).toHaveStyle({ backgroundColor: COLORS.light.searchMatch });

  await pressButton('Export log');
  expect(device.exportedFiles).toEqual([
    { fileName: 'api-deployment-d1.txt', text: `${logEntries.join('\n')}\n` },
  ]);
});
