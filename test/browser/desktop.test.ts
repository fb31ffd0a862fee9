import { existsSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import type { Browser } from 'playwright-core';

import { SECOND_MS } from '@/constants/time';
import { type DesktopApp, openDesktopApp } from '@/desktop/test/browser-shell';
import { getLastResult } from '@/desktop/test/fake-electron';
import { delay } from '@/utils/delay';

import { launchChromium } from './chromium';

const RETRY_INTERVAL_MS = 50;
const MAX_RETRY_COUNT = 600;

let browser: Browser;
let app: DesktopApp;

/** `clockStepMs` advances the page's clock before each retry. */
async function waitUntil(condition: () => boolean, clockStepMs = 0): Promise<void> {
  for (let retryCount = 0; !condition(); retryCount += 1) {
    if (retryCount === MAX_RETRY_COUNT) throw new Error(`condition stayed false: ${condition}`);
    if (clockStepMs > 0) await app.page.clock.fastForward(clockStepMs);
    await delay(RETRY_INTERVAL_MS);
  }
}

function getButton(name: string) {
  return app.page.getByRole('button', { name, exact: true });
}

function getSearchField(name: string) {
  return app.page.getByRole('searchbox', { name, exact: true });
}

async function addServer(): Promise<void> {
  const { page, coolify } = app;
  await getButton('Add server').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Production');
  await page.getByRole('textbox', { name: 'Address' }).fill(coolify.baseUrl);
  await page.getByRole('textbox', { name: 'API token' }).fill(coolify.token);
  await getButton('Save').click();
  await page.getByText('Last updated').waitFor();
  await waitUntil(() => app.tray.tooltip.endsWith('1 running'));
}

/** Returns the notification of the failure. */
async function failDeployment() {
  app.coolify.addEndedDeployment('storefront', { outcome: 'failed', ageMs: 5 * SECOND_MS });
  app.tray.openMenu().clickItem('Refresh');
  await waitUntil(() => app.electron.Notification.mock.calls.length > 0);
  return getLastResult(app.electron.Notification);
}

async function openFailedLog(): Promise<void> {
  await failDeployment();
  await getButton('View log').click();
  await app.page.getByText('Likely cause').waitFor();
}

beforeAll(async () => {
  browser = await launchChromium();
});
afterAll(() => browser.close());

beforeEach(async () => {
  app = await openDesktopApp(browser);
  app.coolify.addApp({ name: 'storefront' });
  await addServer();
});
afterEach(async () => {
  await app.close();
  expect(app.pageErrors).toEqual([]);
});

describe('desktop app', () => {
  it('changes the icon during a deployment while the popover is hidden', async () => {
    const { coolify, window, tray, getIcon } = app;
    window.emit('blur');
    expect(getIcon()).toBe('idle');

    const deployment = coolify.startDeployment('storefront');
    await waitUntil(() => tray.tooltip === 'Pierlight\nProduction: 1 deploying', SECOND_MS);
    expect(getIcon()).toBe('deploying');

    coolify.endDeployment(deployment, 'failed');
    await waitUntil(() => tray.tooltip === 'Pierlight\nProduction: 1 failing', SECOND_MS);
    expect(getIcon()).toBe('failing');
  });

  it('polls at once after sleep', async () => {
    await app.page.clock.pauseAt((await app.page.evaluate(() => Date.now())) + 5 * SECOND_MS);
    app.coolify.startDeployment('storefront');
    app.electron.powerMonitor.emit('resume');
    await waitUntil(() => app.getIcon() === 'deploying');
    expect(app.tray.tooltip).toContain('1 deploying');
  });

  it("keeps the token out of the page's storage", async () => {
    const storedText = await app.page.evaluate(() => JSON.stringify(localStorage));
    expect(storedText).toContain('Production');
    expect(storedText).not.toContain(app.coolify.token);
  });

  it('watches the saved server again after a reload', async () => {
    app.coolify.startDeployment('storefront');
    await app.page.reload();
    await waitUntil(() => app.getIcon() === 'deploying');
    expect(app.tray.tooltip).toContain('Production');
  });

  it('opens the log when a notification is clicked', async () => {
    (await failDeployment()).emit('click');
    await app.page.getByText('Likely cause').waitFor();
    expect(await getSearchField('Search log').isVisible()).toBe(true);
  });

  it('exports a log through the save dialog', async () => {
    const filePath = path.join(app.dataDirectory, 'log.txt');
    app.electron.dialog.showSaveDialog.mockResolvedValue({ canceled: false, filePath });
    await openFailedLog();
    await getButton('Export log').click();
    await waitUntil(() => existsSync(filePath) && statSync(filePath).size > 0);
    expect(readFileSync(filePath, 'utf8')).toContain('Deployment failed');
  });

  it('registers the login item when its switch is toggled with Space', async () => {
    const { app: electronApp } = app.electron;
    app.tray.openMenu().clickItem('Settings…');
    await app.page.getByRole('switch', { name: 'Launch at login' }).press('Space');
    await waitUntil(() => electronApp.loginItemSettings.openAtLogin);
    expect(electronApp.setLoginItemSettings).toHaveBeenCalledTimes(1);
  });

  it('says so when the system refuses the login item', async () => {
    app.electron.app.setLoginItemSettings.mockImplementation(() => undefined);
    app.tray.openMenu().clickItem('Settings…');
    await app.page.getByRole('switch', { name: 'Launch at login' }).click();
    const toast = app.page.getByText("Couldn't change launch at login");
    await expect(toast.waitFor()).resolves.toBeUndefined();
  });
});

describe('keyboard', () => {
  it('refreshes on Ctrl+R', async () => {
    app.coolify.startDeployment('storefront');
    await app.page.keyboard.press('Control+r');
    await app.page.getByText('Production is up to date').waitFor();
    expect(app.getIcon()).toBe('deploying');
  });

  it("opens the Overview's search on Cmd+F", async () => {
    await app.page.keyboard.press('Meta+f');
    await app.page.keyboard.type('store');
    expect(await getSearchField('Search').inputValue()).toBe('store');
  });

  it("focuses the log's search on Ctrl+F", async () => {
    await openFailedLog();
    await app.page.keyboard.press('Control+f');
    await app.page.keyboard.type('error');
    expect(await getSearchField('Search log').inputValue()).toBe('error');
  });

  it('closes a sheet on Escape and keeps the popover open', async () => {
    await getButton('Server: Production. Switch server').click();
    await app.page.getByRole('dialog').waitFor();
    await app.page.keyboard.press('Escape');
    await app.page.getByRole('dialog').waitFor({ state: 'detached' });
    expect(app.window.isVisible()).toBe(true);
  });

  it('hides the popover on Escape', async () => {
    await app.page.keyboard.press('Escape');
    await waitUntil(() => !app.window.isVisible());
    expect(app.electron.app.hide).toHaveBeenCalledTimes(1);
  });

  it('outlines the focused control', async () => {
    await app.page.keyboard.press('Tab');
    const outline = await app.page
      .locator(':focus')
      .evaluate((element) => getComputedStyle(element).outline);
    expect(outline).toContain('solid 2px');
  });
});
