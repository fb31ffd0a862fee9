import { once } from 'node:events';
import { createServer } from 'node:http';
import path from 'node:path';
import type { BrowserContextOptions } from 'playwright-core';
import sirv from 'sirv';

import { launchChromium } from './chromium';

const PREVIEW_DIRECTORY = path.join(__dirname, '../../dist/preview');

interface PageOptions extends BrowserContextOptions {
  /** Installs Playwright's clock, which runs on from this time and can be moved forward. */
  startTime?: Date;
}

/** Serves the output of `npm run build:preview` on loopback, beside a Chromium to open it in. */
export async function startPreview() {
  const server = createServer(sirv(PREVIEW_DIRECTORY)).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const origin = `http://127.0.0.1:${server.address().port}`;
  const browser = await launchChromium();

  return {
    origin,
    /** A phone-sized page with empty storage. It has `pierlight.{fakeCoolify,services,adapters}`. */
    async openPage(query = '', { startTime, ...options }: PageOptions = {}) {
      const viewport = { width: 390, height: 844 };
      const page = await browser.newPage({ viewport, locale: 'en-GB', ...options });
      const pageErrors: Error[] = [];
      page.on('pageerror', (error) => pageErrors.push(error));
      if (startTime) await page.clock.install({ time: startTime });
      await page.goto(`${origin}/${query}`);
      return { page, pageErrors };
    },
    async close() {
      await browser.close();
      server.close();
    },
  };
}

/** One page, for a test file that needs no more. */
export async function openPreview() {
  const preview = await startPreview();
  return { ...(await preview.openPage()), close: preview.close };
}
