import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import type { Browser, BrowserContextOptions, Page } from 'playwright-core';

import { createTestComputer, startTestShell, type TestShell } from './test-shell';
import { EVENT_CHANNEL } from '../ipc/channels';
import { POPOVER_SIZE } from '../main/popover-bounds';
import { RENDERER_ORIGIN, RENDERER_SCHEME } from '../main/renderer-protocol';

/** Chromium has no custom schemes, so a loopback server forwards to the app's protocol handler. */
async function serveRenderer({ electron }: TestShell): Promise<Server> {
  const handler = new Map(electron.protocol.handle.mock.calls).get(RENDERER_SCHEME.scheme);
  if (!handler) throw new Error(`scheme "${RENDERER_SCHEME.scheme}" has no handler.`);
  const server = createServer(async (incoming, outgoing) => {
    const response = await handler({ url: RENDERER_ORIGIN + incoming.url });
    outgoing.writeHead(response.status, Object.fromEntries(response.headers));
    outgoing.end(Buffer.from(await response.arrayBuffer()));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return server;
}

/** Runs the built preload script, with an `ipcRenderer` that reaches `shell` through Playwright. */
async function installPreloadScript(page: Page, shell: TestShell): Promise<void> {
  const { options, webContents } = shell.window;
  await page.exposeFunction('invokeMain', (channel: string, ...values: unknown[]) =>
    shell.invoke(channel, values),
  );
  await page.addInitScript(`((require) => {
    ${readFileSync(String(options.webPreferences?.preload), 'utf8')}
  })(() => ({
    contextBridge: { exposeInMainWorld: (name, api) => { window[name] = api; } },
    ipcRenderer: {
      invoke: (...values) => invokeMain(...values),
      on: (channel, listener) => addEventListener(channel, ({ detail }) => listener({}, detail)),
    },
  }));`);
  webContents.ipcRenderer.on(EVENT_CHANNEL, (_ipcEvent, detail) => {
    void page.evaluate(
      (event) => dispatchEvent(new CustomEvent(event.channel, { detail: event.detail })),
      { channel: EVENT_CHANNEL, detail },
    );
  });
}

/** Collects uncaught errors, and whatever the content security policy blocks. */
async function collectPageErrors(page: Page): Promise<string[]> {
  const pageErrors: string[] = [];
  page.on('pageerror', ({ message }) => pageErrors.push(message));
  await page.addInitScript(`addEventListener('securitypolicyviolation', (event) => {
    throw new Error(event.effectiveDirective + ' blocked ' + event.blockedURI);
  });`);
  return pageErrors;
}

/** Opens the output of `npm run build:desktop` in `browser`, connected to the real main process. */
export async function openDesktopApp(
  browser: Browser,
  computer = createTestComputer(),
  options: BrowserContextOptions = {},
) {
  const shell = await startTestShell(computer);
  const server = await serveRenderer(shell);
  const page = await browser.newPage({ viewport: POPOVER_SIZE, locale: 'en-GB', ...options });
  const pageErrors = await collectPageErrors(page);
  await installPreloadScript(page, shell);
  await page.clock.install();
  const { port } = server.address() as AddressInfo;
  const { pathname } = new URL(String(shell.window.loadURL.mock.lastCall?.[0]));
  await page.goto(`http://127.0.0.1:${port}${pathname}`);

  return {
    ...shell,
    page,
    pageErrors,
    getIcon: () => path.basename(shell.tray.imagePath, 'Template.png'),
    async close() {
      shell.window.webContents.ipcRenderer.removeAllListeners();
      await page.close();
      server.close();
    },
  };
}

export type DesktopApp = Awaited<ReturnType<typeof openDesktopApp>>;
