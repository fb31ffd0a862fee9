import path from 'node:path';

import { MINUTE_MS } from '@/constants/time';
import { addServer } from '@/test/support/test-device';

import { watchMenuBar } from './menu-bar.service';
import { startTestRenderer, startTestShell } from '../test/test-shell';

async function startApp() {
  const shell = await startTestShell();
  const { services, connection } = await startTestRenderer(shell);
  watchMenuBar(services, connection);
  return {
    ...shell,
    services,
    getIcon: () => path.basename(shell.tray.imagePath, 'Template.png'),
    poll: services.polling.pollAllServers,
  };
}

async function startWithServer() {
  const app = await startApp();
  app.coolify.addApp({ name: 'storefront' });
  app.coolify.addApp({ name: 'api' });
  await addServer(app.services, app.coolify);
  return app;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('menu-bar status', () => {
  it('says that there is no server', async () => {
    const { tray } = await startApp();
    expect(tray.tooltip).toBe('Pierlight\nNo server added yet');
  });

  it('is idle while all is quiet', async () => {
    const { tray, getIcon } = await startWithServer();
    expect(getIcon()).toBe('idle');
    expect(tray.tooltip).toBe('Pierlight\nProduction: 2 running');
  });

  it('is failing while an app is unhealthy', async () => {
    const { coolify, poll, getIcon } = await startWithServer();
    coolify.setStatus('api', 'running:unhealthy');
    await poll();
    expect(getIcon()).toBe('failing');
  });

  it('ranks a running deployment above a failure', async () => {
    const { coolify, poll, tray, getIcon } = await startWithServer();
    coolify.setStatus('api', 'running:unhealthy');
    coolify.startDeployment('storefront');
    await poll();
    expect(getIcon()).toBe('deploying');
    expect(tray.tooltip).toBe('Pierlight\nProduction: 1 deploying · 1 failing');
  });

  it('is outdated while the server is unreachable', async () => {
    const { coolify, poll, tray, getIcon } = await startWithServer();
    coolify.setFault(() => ({ type: 'networkError' }));
    await poll();
    expect(getIcon()).toBe('outdated');
    expect(tray.tooltip).toBe("Pierlight\nProduction: Can't reach the server");
  });

  it('stops showing a deployment that it can no longer watch', async () => {
    const { coolify, poll, getIcon } = await startWithServer();
    coolify.startDeployment('storefront');
    await poll();
    coolify.setFault(() => ({ type: 'networkError' }));
    await poll();
    expect(getIcon()).toBe('outdated');
  });

  it('keeps showing a failure while the server is unreachable', async () => {
    const { coolify, poll, tray, getIcon } = await startWithServer();
    coolify.setStatus('api', 'running:unhealthy');
    await poll();
    coolify.setFault(() => ({ type: 'networkError' }));
    await poll();
    expect(getIcon()).toBe('failing');
    expect(tray.tooltip).toContain("Can't reach the server · 1 failing");
  });

  it('becomes outdated when no poll follows', async () => {
    const { tray, getIcon } = await startWithServer();
    await jest.advanceTimersByTimeAsync(5 * MINUTE_MS);
    expect(getIcon()).toBe('outdated');
    expect(tray.tooltip).toContain('Not up to date');
  });

  it('lists the most urgent server first', async () => {
    const { services, coolify, tray } = await startWithServer();
    await addServer(services, coolify, { name: 'Staging', token: '2|revoked' });
    expect(tray.tooltip).toBe('Pierlight\nStaging: Token rejected\nProduction: 2 running');
  });

  it('counts the servers after the fifth', async () => {
    const { services, coolify, tray } = await startWithServer();
    for (const name of 'ABCDEF') await addServer(services, coolify, { name });
    expect(tray.tooltip.split('\n').slice(6)).toEqual(['and 2 more servers']);
  });

  it('marks demo data', async () => {
    const { services, tray } = await startApp();
    services.preferences.setDemoMode(true);
    expect(tray.tooltip).toMatch(/^Pierlight · Demo\n/);
  });

  it('follows the language preference', async () => {
    const { services, tray } = await startWithServer();
    services.preferences.setPreference('language', 'de');
    expect(tray.tooltip).toContain('2 laufen');
    expect(tray.openMenu().listItems()).toContain('Aktualisieren');
  });
});

describe('Refresh in the menu', () => {
  it('polls while automatic polling is off', async () => {
    const { services, coolify, tray, getIcon } = await startWithServer();
    services.preferences.setPreference('pollSeconds', 0);
    coolify.startDeployment('storefront');
    tray.openMenu().clickItem('Refresh');
    await services.polling.waitUntilIdle();
    expect(getIcon()).toBe('deploying');
  });
});
