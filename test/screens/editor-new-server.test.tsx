import { act, fireEvent, screen } from '@testing-library/react-native';

import { createFakeCoolify } from '@/dev/fake-coolify/fake-coolify';
import { TEST_LOGIN } from '@/dev/test-login';

import { createFakeCloud } from '../fakes/fake-cloud';
import { installFakeClock } from '../support/fake-clock';
import { advanceTime, pressButton, renderApp, renderAppWithServer } from '../support/render-app';
import {
  enterText,
  fillServerForm,
  openServerList,
  renderFilledEditor,
} from '../support/server-editor';
import { addServer, createTestDevice, launchServices } from '../support/test-device';

installFakeClock();

const SAVED_SERVER_PILL = 'Server: Home lab. Switch server';

async function renderEmptyEditor() {
  await renderApp(createTestDevice());
  await pressButton('Add server');
}

describe('fields', () => {
  it('shows an error for each empty field', async () => {
    await renderEmptyEditor();

    await pressButton('Save');

    expect(screen.getByText('Enter a name')).toBeOnTheScreen();
    expect(screen.getByText('Enter the address of your Coolify dashboard')).toBeOnTheScreen();
    expect(screen.getByText('Enter your API token')).toBeOnTheScreen();
  });

  it('clears an error when its field changes', async () => {
    await renderEmptyEditor();
    await pressButton('Save');

    await enterText('Name', 'H');

    expect(screen.queryByText('Enter a name')).not.toBeOnTheScreen();
  });

  it('requires a secure connection for an address without a scheme', async () => {
    await renderEmptyEditor();
    await enterText('Address', 'coolify.pierlight.test');

    await pressButton('Save');

    expect(screen.getByText('Secure connection required')).toBeOnTheScreen();
    expect(screen.getByText('Start the address with https://')).toBeOnTheScreen();
  });

  it('masks the token until it is revealed', async () => {
    await renderEmptyEditor();
    expect(screen.getByLabelText('API token')).toHaveProp('secureTextEntry', true);

    await pressButton('Show token');

    expect(screen.getByLabelText('API token')).toHaveProp('secureTextEntry', false);
  });

  it('links the token help to the token page of the entered address', async () => {
    const fake = createFakeCoolify();
    const { device } = await renderFilledEditor(fake);

    await pressButton('How do I get a token?');
    await pressButton('Open API tokens');

    expect(device.openedUrls).toEqual([`${fake.baseUrl}/security/api-tokens`]);
  });
});

describe('Save', () => {
  it.each([
    ['a dashboard page', 'Address', ' HTTPS://Coolify.Pierlight.test/project/k8w4?tab=logs\n'],
    ['an Authorization value', 'API token', `Bearer ${TEST_LOGIN.token}\u200B\n`],
  ])('accepts %s pasted as the %s', async (_description, label, pastedText) => {
    const fake = createFakeCoolify();
    fake.addApp({ name: 'storefront' });
    await renderFilledEditor(fake);
    await enterText(label, pastedText);

    await pressButton('Save');

    expect(screen.getByText('storefront')).toBeOnTheScreen();
  });

  it('works without a network', async () => {
    await renderFilledEditor(createFakeCoolify(), createTestDevice([]));

    await pressButton('Save');

    expect(screen.getByLabelText(SAVED_SERVER_PILL)).toBeOnTheScreen();
  });

  it('saves once on a double tap', async () => {
    const { services } = await renderFilledEditor(createFakeCoolify());
    const saveButton = screen.getByRole('button', { name: 'Save' });

    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await advanceTime();

    expect(services.store.getState().savedServers).toHaveLength(1);
  });

  it('reports a keychain failure, and saves the same input on the next attempt', async () => {
    const { device } = await renderFilledEditor(createFakeCoolify());
    jest.spyOn(device.adapters.secretStore, 'setSecret').mockRejectedValueOnce(new Error('Locked'));

    await pressButton('Save');
    expect(screen.getByText('Secure storage is unavailable')).toBeOnTheScreen();
    await pressButton('Save');

    expect(screen.getByLabelText(SAVED_SERVER_PILL)).toBeOnTheScreen();
  });

  it('leads from Settings to the Overview of a second server', async () => {
    const { fake } = await renderAppWithServer();
    await openServerList();
    await pressButton('Add server');
    await fillServerForm(fake);

    await pressButton('Save');

    expect(screen.getByLabelText(SAVED_SERVER_PILL)).toBeOnTheScreen();
  });

  it('leaves demo mode', async () => {
    const fake = createFakeCoolify();
    await renderApp(createTestDevice([fake]));
    await pressButton('Try demo');
    await openServerList();
    await pressButton('Add server');
    await fillServerForm(fake);

    await pressButton('Save');

    expect(screen.getByLabelText(SAVED_SERVER_PILL)).toBeOnTheScreen();
    expect(screen.queryByLabelText('Exit demo')).not.toBeOnTheScreen();
  });
});

describe('Back', () => {
  it('closes an unchanged editor without a question', async () => {
    await renderEmptyEditor();

    await pressButton('Back');

    expect(screen.getByText('Try demo')).toBeOnTheScreen();
  });

  it('keeps typed text when the user keeps editing', async () => {
    await renderFilledEditor(createFakeCoolify());

    await pressButton('Back');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Home lab');
  });

  it('keeps typed text when the first server arrives from another device', async () => {
    const cloud = createFakeCloud();
    const fake = createFakeCoolify();
    const otherDevice = createTestDevice([fake], { syncStore: cloud.createSyncStore() });
    await addServer(await launchServices(otherDevice), fake);
    await renderApp(createTestDevice([fake], { syncStore: cloud.createSyncStore() }));
    await pressButton('Add server');
    fireEvent.changeText(screen.getByLabelText('Name'), 'Home lab');

    await act(cloud.deliverAll);

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Home lab');
  });

  it('closes the editor when the user discards typed text', async () => {
    await renderFilledEditor(createFakeCoolify());

    await pressButton('Back');
    await pressButton('Discard');

    expect(screen.getByText('Try demo')).toBeOnTheScreen();
  });
});
