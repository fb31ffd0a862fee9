import { screen, within } from '@testing-library/react-native';

import { pressButton, pressText, renderAppWithServer } from './render-app';
import { createActionFake } from './run-action';

/** Opens the app, and from the Overview the detail screen of the resource called `name`. */
export async function renderDetail(name = 'api', fake = createActionFake()) {
  const rendered = await renderAppWithServer(fake);
  await pressText(name);
  return rendered;
}

export function getDialog() {
  return within(screen.getByTestId('confirmation-dialog'));
}

/** Presses the button called `label`, and then the one of the same name in its confirmation. */
export async function confirmAction(label: string) {
  await pressButton(label);
  await pressButton(label, getDialog());
}
