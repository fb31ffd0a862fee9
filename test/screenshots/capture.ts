import path from 'node:path';
import pLimit from 'p-limit';

import { composeReadmeImage } from './readme-image';
import { MAIN_SHOT_NAMES, type Shot, SHOTS } from './shots';
import { startPreview } from '../browser/preview';
import { createTestLocale } from '../support/test-locale';

const OUTPUT_DIRECTORY = 'screenshots';
const CONCURRENT_PAGE_COUNT = 3;
const ANIMATION_DURATION_MS = 900;
const CAPTURE_TIME = new Date('2027-01-11T09:41:00Z');

const PHONE = { width: 390, height: 844 };
const MAIN_SHOTS = SHOTS.filter(({ name }) => MAIN_SHOT_NAMES.includes(name));
const VARIANTS = {
  light: { shots: SHOTS, viewport: PHONE },
  dark: { shots: SHOTS, viewport: PHONE, colorScheme: 'dark' },
  german: { shots: SHOTS, viewport: PHONE, language: 'de' },
  narrow: { shots: MAIN_SHOTS, viewport: { width: 320, height: 640 }, language: 'de' },
  landscape: { shots: MAIN_SHOTS, viewport: { width: PHONE.height, height: PHONE.width } },
  tablet: { shots: MAIN_SHOTS, viewport: { width: 820, height: 1180 } },
};

async function captureShot(preview, shot: Shot, variant, filePath: string) {
  const { viewport, colorScheme = 'light', language = 'en' } = variant;
  const { page } = await preview.openPage(`?scenario=${shot.scenario}`, {
    viewport,
    colorScheme,
    locale: language === 'de' ? 'de-DE' : 'en-GB',
    timezoneId: 'UTC',
    deviceScaleFactor: 2,
    startTime: CAPTURE_TIME,
  });
  await page.getByRole('button').first().waitFor();
  const { t } = createTestLocale(language);
  for (const step of shot.steps) await step(page, t);
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  await page.screenshot({ path: filePath });
  await page.close();
}

/** `pattern` selects by `<variant>/<name>`. A run without one also renews the README's image. */
async function captureScreenshots(pattern = '') {
  const preview = await startPreview();
  const limitConcurrency = pLimit(CONCURRENT_PAGE_COUNT);
  const captures = Object.entries(VARIANTS).flatMap(([variantName, variant]) =>
    variant.shots
      .filter(({ name }) => new RegExp(pattern).test(`${variantName}/${name}`))
      .map(async (shot) => {
        const filePath = path.join(OUTPUT_DIRECTORY, variantName, `${shot.name}.png`);
        try {
          await limitConcurrency(captureShot, preview, shot, variant, filePath);
        } catch (error) {
          console.error(`${filePath} failed: ${error.message}`);
          process.exitCode = 1;
        }
      }),
  );
  await Promise.all(captures);
  await preview.close();
  if (pattern === '') await composeReadmeImage(OUTPUT_DIRECTORY);
  console.log(`Captured ${captures.length} screenshots in ${OUTPUT_DIRECTORY}/`);
}

void captureScreenshots(process.argv[2]);
