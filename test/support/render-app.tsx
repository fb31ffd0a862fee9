import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { AppRoot } from '@/app/app-root';
import { createFakeCoolify, type FakeCoolify } from '@/dev/fake-coolify/fake-coolify';
import { createServices } from '@/services/create-services';

import { addServer, createTestDevice, launchServices, type TestDevice } from './test-device';

/** Moves the fake clock, and lets the requests and renders that this causes complete. */
export async function advanceTime(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** A cold start of the whole app. Call `screen.unmount()` first to force-quit a running one. */
export async function renderApp(device: TestDevice) {
  device.lifecycle.removeAllListeners();
  const services = createServices(device.adapters);
  render(<AppRoot services={services} />);
  await advanceTime();
  await advanceTime();
  return services;
}

/** Opens the app on a device where `fake` is already saved as "Production". */
export async function renderAppWithServer(
  fake: FakeCoolify = createFakeCoolify(),
  device: TestDevice = createTestDevice([fake]),
) {
  const serverId = await addServer(await launchServices(device), fake);
  const services = await renderApp(device);
  return { fake, device, services, serverId };
}

export async function pressButton(
  name: string | RegExp,
  container: Pick<typeof screen, 'getByRole'> = screen,
) {
  fireEvent.press(container.getByRole('button', { name }));
  await advanceTime();
}

export async function pressText(text: string | RegExp) {
  fireEvent.press(screen.getByText(text));
  await advanceTime();
}

/** `name` is the tab's label, such as "Settings". */
export async function openTab(name: string) {
  fireEvent.press(screen.getByLabelText(new RegExp(`^${name}`)));
  await advanceTime();
}
