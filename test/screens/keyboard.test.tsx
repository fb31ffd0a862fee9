import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Dimensions } from 'react-native';

import { installFakeClock } from '../support/fake-clock';
import { advanceTime, pressButton, renderAppWithServer } from '../support/render-app';

installFakeClock();

const PORTRAIT = { width: 390, height: 844 };
const LANDSCAPE = { width: 844, height: 390 };

async function emitKeyboardEvent(name: 'keyboardDidShow' | 'keyboardDidHide') {
  act(() => DeviceEventEmitter.emit(name, { endCoordinates: { screenY: 190, height: 200 } }));
  await advanceTime();
}

async function renderEditorWithKeyboard(size: typeof PORTRAIT) {
  act(() => Dimensions.set({ window: { ...size, scale: 3, fontScale: 1 } }));
  await renderAppWithServer();
  await pressButton(/^Server: Production/);
  await pressButton('Add server');
  await emitKeyboardEvent('keyboardDidShow');
}

describe("a screen's header", () => {
  it('stays above the keyboard in portrait', async () => {
    await renderEditorWithKeyboard(PORTRAIT);

    expect(screen.getByRole('button', { name: 'Back' })).toBeOnTheScreen();
  });

  it('leaves its space to the focused field in landscape', async () => {
    await renderEditorWithKeyboard(LANDSCAPE);

    expect(screen.queryByRole('button', { name: 'Back' })).toBeNull();
  });

  it('returns when the keyboard closes', async () => {
    await renderEditorWithKeyboard(LANDSCAPE);

    await emitKeyboardEvent('keyboardDidHide');

    expect(screen.getByRole('button', { name: 'Back' })).toBeOnTheScreen();
  });
});
