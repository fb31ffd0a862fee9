import { act, screen } from '@testing-library/react-native';

import { createFakeCoolify } from '@/dev/fake-coolify/fake-coolify';

import { installFakeClock } from '../support/fake-clock';
import { pressButton, renderApp } from '../support/render-app';
import { enterText, openSavedServerEditor } from '../support/server-editor';
import { addServer, createTestDevice, launchServices } from '../support/test-device';

installFakeClock();

const PROXY_HEADER = { name: 'X-Proxy-Key', value: 'proxy-secret-value' };

/** "Production" has an extra header and an app. "Staging" keeps the app out of Onboarding. */
async function renderSavedServers() {
  const production = createFakeCoolify();
  production.addApp({ name: 'storefront' });
  const staging = createFakeCoolify({ baseUrl: 'https://staging.test', token: '2|StagingToken' });
  const device = createTestDevice([production, staging]);
  const setupServices = await launchServices(device);
  await addServer(setupServices, staging, { name: 'Staging' });
  const serverId = await addServer(setupServices, production, { extraHeaders: [PROXY_HEADER] });
  const services = await renderApp(device);
  return { production, staging, device, services, serverId };
}

async function renderEditor() {
  const rendered = await renderSavedServers();
  await openSavedServerEditor();
  return rendered;
}

describe('editing', () => {
  it('keeps the token and the headers when only the name changes', async () => {
    const { device } = await renderEditor();
    const secretsBefore = new Map(device.secrets);
    await enterText('Name', 'Live');

    await pressButton('Save');

    expect(screen.getByLabelText('Server: Live. Switch server')).toBeOnTheScreen();
    expect(device.secrets).toEqual(secretsBefore);
  });

  it('erases a removed header', async () => {
    const { device } = await renderEditor();

    await pressButton('Remove header 1');
    await pressButton('Save');

    expect([...device.secrets.values()].join()).not.toContain(PROXY_HEADER.value);
  });

  it('offers no Save until secure storage can be read', async () => {
    const { device } = await renderSavedServers();
    jest.spyOn(device.adapters.secretStore, 'getSecret').mockRejectedValueOnce(new Error('Locked'));
    await openSavedServerEditor();
    expect(screen.getByText('Secure storage is unavailable')).toBeOnTheScreen();
    expect(screen.queryByText('Save')).not.toBeOnTheScreen();

    await pressButton('Retry');

    expect(screen.getByLabelText('Value of header 1')).toHaveDisplayValue(PROXY_HEADER.value);
  });

  it('explains that the server was deleted while the editor was open', async () => {
    const { services, serverId } = await renderEditor();
    await enterText('Name', 'Live');

    await act(() => services.servers.deleteServer(serverId));

    expect(screen.getByText('This server was deleted')).toBeOnTheScreen();
  });
});

describe('a changed address', () => {
  it.each(['Test', 'Save'])('receives no stored secret on %s', async (buttonName) => {
    const { staging } = await renderEditor();
    staging.clearRequests();
    await enterText('Address', staging.baseUrl);

    await pressButton(buttonName);

    expect(staging.requests).toEqual([]);
    expect(screen.getByText('Enter your API token')).toBeOnTheScreen();
    expect(screen.getByText('Enter the value of the header')).toBeOnTheScreen();
  });

  it('connects once the secrets are entered again', async () => {
    const { staging } = await renderEditor();
    await enterText('Address', staging.baseUrl);
    await enterText('API token', staging.token);
    await enterText('Value of header 1', 'another-value');

    await pressButton('Test');

    expect(screen.getByText(/^Connected/)).toBeOnTheScreen();
  });

  it('gets the stored token back when the change is undone', async () => {
    const { production, staging } = await renderEditor();
    await enterText('Address', staging.baseUrl);

    await enterText('Address', production.baseUrl);

    expect(screen.getByLabelText('API token')).toHaveDisplayValue(production.token);
  });
});

describe('Delete server', () => {
  it('deletes nothing when the confirmation is cancelled', async () => {
    const { services } = await renderEditor();

    await pressButton('Delete server');
    await pressButton('Cancel');

    expect(services.store.getState().savedServers).toHaveLength(2);
  });

  it('removes the token and the cached data', async () => {
    const { device, production } = await renderEditor();
    expect([...device.storage.values()].join()).toContain('storefront');

    await pressButton('Delete server');
    await pressButton('Delete');

    expect([...device.secrets.values()].join()).not.toContain(production.token);
    expect([...device.storage.values()].join()).not.toContain('storefront');
  });

  it('returns to the server list without asking about typed text', async () => {
    await renderEditor();
    await enterText('Name', 'Live');

    await pressButton('Delete server');
    await pressButton('Delete');

    expect(screen.getByLabelText('Edit Staging')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Edit Production')).not.toBeOnTheScreen();
  });

  it('leads to Onboarding after the last server', async () => {
    await renderEditor();
    await pressButton('Delete server');
    await pressButton('Delete');
    await pressButton('Edit Staging');

    await pressButton('Delete server');
    await pressButton('Delete');

    expect(screen.getByText('Try demo')).toBeOnTheScreen();
  });

  it('keeps the server when the keychain refuses the deletion', async () => {
    const { device, services } = await renderEditor();
    jest.spyOn(device.adapters.secretStore, 'deleteSecret').mockRejectedValue(new Error('Locked'));

    await pressButton('Delete server');
    await pressButton('Delete');

    expect(screen.getByText('Secure storage is unavailable')).toBeOnTheScreen();
    expect(services.store.getState().savedServers).toHaveLength(2);
  });
});
