import { fireEvent, screen } from '@testing-library/react-native';

import type { FakeCoolify } from '@/dev/fake-coolify/fake-coolify';

import { advanceTime, openTab, pressButton, renderApp } from './render-app';
import { createTestDevice, type TestDevice } from './test-device';

export async function enterText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}

export async function fillServerForm(fake: FakeCoolify) {
  await enterText('Name', 'Home lab');
  await enterText('Address', fake.baseUrl);
  await enterText('API token', fake.token);
}

/** Opens the editor from Onboarding, and enters the address and token of `fake` as "Home lab". */
export async function renderFilledEditor(
  fake: FakeCoolify,
  device: TestDevice = createTestDevice([fake]),
) {
  const services = await renderApp(device);
  await pressButton('Add server');
  await fillServerForm(fake);
  return { device, services };
}

export async function openServerList() {
  await openTab('Settings');
  await pressButton(/^Servers/);
}

export async function openSavedServerEditor(serverName = 'Production') {
  await openServerList();
  await pressButton(`Edit ${serverName}`);
}
