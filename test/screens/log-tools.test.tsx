import { fireEvent, screen } from '@testing-library/react-native';

import { installFakeClock } from '../support/fake-clock';
import { renderLog, searchLog } from '../support/log-screen';
import { createLogFake } from '../support/log-session';
import { advanceTime, pressButton } from '../support/render-app';
import { createTestDevice } from '../support/test-device';

installFakeClock();

const ENTRIES = ['Starting', { output: 'added 12 packages', command: 'npm ci', hidden: true }];

function renderEntries(logEntries = ENTRIES, adapters = {}) {
  const fake = createLogFake();
  const deployment = fake.startDeployment('api', { logEntries });
  return renderLog(fake, deployment, createTestDevice([fake], adapters));
}

async function turnOnOption(name: string) {
  await pressButton('Log options');
  fireEvent.press(screen.getByRole('switch', { name }));
  await pressButton('Close');
}

function scrollTo(offset: number) {
  fireEvent.scroll(screen.getByTestId('log-list'), {
    nativeEvent: {
      contentOffset: { x: 0, y: offset },
      contentSize: { width: 390, height: 5000 },
      layoutMeasurement: { width: 390, height: 2000 },
    },
  });
}

it('shows hidden build output without its command', async () => {
  await renderEntries();

  expect(screen.getByText('added 12 packages')).toBeOnTheScreen();
  expect(screen.queryByText('npm ci')).toBeNull();
});

it('shows commands on request', async () => {
  await renderEntries();

  await turnOnOption('Commands');

  expect(screen.getByText('npm ci')).toBeOnTheScreen();
});

it('shows timestamps on request', async () => {
  await renderEntries();
  await turnOnOption('Timestamps');
  expect(screen.getByText(/^\d\d:\d\d:\d\d Starting$/)).toBeOnTheScreen();
});

it('says when a search has no match', async () => {
  await renderEntries();
  await searchLog('error');
  expect(screen.getByText('No matches')).toBeOnTheScreen();
});

it('moves to the next match', async () => {
  await renderEntries(['error', 'Error']);
  await searchLog('error');
  await pressButton('Next match');
  expect(screen.getByTestId('log-currentMatch')).toHaveTextContent('Error');
});

it('offers the way back after the user has scrolled away from the end', async () => {
  await renderEntries();
  scrollTo(3000);
  scrollTo(2000);
  await pressButton('Go to end');
  expect(screen.queryByRole('button', { name: 'Go to end' })).toBeNull();
});

it('copies all of a line that is too long to draw', async () => {
  const line = 'word '.repeat(1000);
  const { device } = await renderEntries([line]);
  expect(screen.getByText(/3,000 more characters/)).toBeOnTheScreen();

  await pressButton('Copy log');
  expect(device.copiedTexts).toEqual([`${line}\n`]);
});

it("copies one line through the screen reader's action", async () => {
  const { device } = await renderEntries();
  const nativeEvent = { actionName: 'longpress' };
  fireEvent(screen.getByText('Starting'), 'accessibilityAction', { nativeEvent });
  await advanceTime();
  expect(device.copiedTexts).toEqual(['Starting']);
});

it('copies one line on a long press', async () => {
  const { device } = await renderEntries();
  fireEvent(screen.getByText('Starting'), 'longPress');
  await advanceTime();
  expect(device.copiedTexts).toEqual(['Starting']);
});

it('offers Export when the clipboard refuses the log', async () => {
  const clipboard = { copyText: () => Promise.reject(new Error('Transaction too large')) };
  const { device } = await renderEntries(ENTRIES, { clipboard });
  await pressButton('Copy log');
  await pressButton('Export');
  expect(device.exportedFiles).toHaveLength(1);
});

it('reports an export that fails', async () => {
  const fileExporter = { exportTextFile: () => Promise.reject(new Error('Disk full')) };
  await renderEntries(ENTRIES, { fileExporter });
  await pressButton('Export log');
  expect(screen.getByText("Couldn't export the log")).toBeOnTheScreen();
});
