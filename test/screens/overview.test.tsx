import { fireEvent, screen, within } from '@testing-library/react-native';

import { createFakeCoolify } from '@/dev/fake-coolify/fake-coolify';

import { installFakeClock } from '../support/fake-clock';
import { advanceTime, pressButton, pressText, renderAppWithServer } from '../support/render-app';
import { getResourceNames } from '../support/resource-rows';
import { addServer, createTestDevice, launchServices } from '../support/test-device';
import { createFakeWithApps } from '../support/watch-server';

installFakeClock();

async function searchFor(query: string) {
  await pressButton('Search');
  fireEvent.changeText(screen.getByRole('searchbox'), query);
  await advanceTime();
}

describe('rows', () => {
  it('says "All quiet" when every app runs', async () => {
    await renderAppWithServer(createFakeWithApps('storefront'));

    expect(screen.getByRole('heading', { name: 'All quiet' })).toBeOnTheScreen();
  });

  it('says that a server has no apps', async () => {
    await renderAppWithServer(createFakeWithApps());

    expect(screen.getByText('No apps on this server')).toBeOnTheScreen();
  });

  it('shows the phase, the elapsed time and the usual duration of a deploy', async () => {
    const fake = createFakeWithApps('storefront');
    fake.addEndedDeployment('storefront', { ageMs: 3_600_000, queuedMs: 0, durationMs: 130_000 });
    fake.startDeployment('storefront', { ageMs: 80_000 });
    await renderAppWithServer(fake);

    await advanceTime(4000);

    expect(screen.getByTestId('resource-row')).toHaveTextContent(/Building · usually 2:10.*1:24/);
  });

  it('sorts services and databases into the same urgency order as apps', async () => {
    const fake = createFakeWithApps('admin');
    fake.addService({ name: 'status-page' });
    fake.addDatabase({ name: 'shop-db', status: 'running:unhealthy' });

    await renderAppWithServer(fake);

    expect(getResourceNames()).toEqual(['shop-db', 'admin', 'status-page']);
  });

  it('moves a new favourite to the top of its group', async () => {
    const fake = createFakeWithApps('admin');
    fake.addDatabase({ name: 'shop-db' });
    await renderAppWithServer(fake);

    await pressButton('Add shop-db to favourites');

    expect(getResourceNames()).toEqual(['shop-db', 'admin']);
  });

  it('tells two apps of one name apart by project and environment', async () => {
    const fake = createFakeCoolify();
    fake.addApp({ name: 'api', uuid: 'first', projectName: 'Shop' });
    fake.addApp({ name: 'api', uuid: 'second', projectName: 'Shop', environmentName: 'staging' });

    await renderAppWithServer(fake);

    expect(screen.getByText('Running · Shop')).toBeOnTheScreen();
    expect(screen.getByText('Running · Shop / staging')).toBeOnTheScreen();
  });

  it('shows one banner that names an unreachable host', async () => {
    const fake = createFakeWithApps('admin', 'docs');
    await renderAppWithServer(fake);

    fake.setHostReachable('primary', false);
    await advanceTime(30_000);

    expect(screen.getAllByText('Host primary is unreachable')).toHaveLength(1);
  });

  it('lists the apps of a scoped token, which may not list hosts', async () => {
    const fake = createFakeWithApps('admin', 'docs');
    fake.addToken({ token: fake.token, scopeUuids: [fake.getResource('docs').uuid] });

    await renderAppWithServer(fake);

    expect(getResourceNames()).toEqual(['docs']);
  });
});

describe('search', () => {
  it('matches the project, ignoring case and surrounding spaces', async () => {
    const fake = createFakeWithApps('admin');
    fake.addApp({ name: 'docs', projectName: 'Website' });
    await renderAppWithServer(fake);

    await searchFor('  WEBSITE ');

    expect(getResourceNames()).toEqual(['docs']);
  });

  it('says when nothing matches', async () => {
    await renderAppWithServer(createFakeWithApps('admin'));

    await searchFor('(.*');

    expect(screen.getByText('Nothing on this server matches “(.*”.')).toBeOnTheScreen();
  });
});

describe('server switcher', () => {
  async function renderTwoServers() {
    const production = createFakeWithApps('storefront');
    const staging = createFakeCoolify({ baseUrl: 'https://staging.pierlight.test' });
    staging.addApp({ name: 'sandbox', status: 'running:unhealthy' });
    const device = createTestDevice([production, staging]);
    await addServer(await launchServices(device), staging, { name: 'Staging' });
    await renderAppWithServer(production, device);
    await pressButton(/Switch server/);
  }

  it('shows the status of each server', async () => {
    await renderTwoServers();

    const stagingRow = screen.getByRole('radio', { name: /Staging/ });
    expect(within(stagingRow).getByText('1 failing')).toBeOnTheScreen();
  });

  it('switches the Overview with one tap', async () => {
    await renderTwoServers();

    await pressText('Staging');

    expect(getResourceNames()).toEqual(['sandbox']);
  });
});
