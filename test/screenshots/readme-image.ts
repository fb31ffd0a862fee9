import { readFileSync } from 'node:fs';
import path from 'node:path';

import { COLORS } from '@/constants/theme';

import { launchChromium } from '../browser/chromium';

const README_IMAGE_PATH = 'docs/images/screens.png';
const PANELS = [
  { file: 'light/busy.png', colors: COLORS.light },
  { file: 'dark/log-matches.png', colors: COLORS.dark },
  { file: 'light/app-failed.png', colors: COLORS.light },
  { file: 'dark/quiet.png', colors: COLORS.dark },
];

export async function composeReadmeImage(screenshotDirectory: string) {
  const images = PANELS.map(({ file, colors }) => {
    const data = readFileSync(path.join(screenshotDirectory, file)).toString('base64');
    const frame = `border: 1px solid ${colors.border}; border-radius: 28px`;
    return `<img width="390" style="${frame}" src="data:image/png;base64,${data}">`;
  });
  const browser = await launchChromium();
  const page = await browser.newPage({ viewport: { width: 1700, height: 900 } });
  await page.setContent(`<main style="display: inline-flex; gap: 24px">${images.join('')}</main>`);
  await page.locator('main').screenshot({ path: README_IMAGE_PATH, omitBackground: true });
  await browser.close();
}
