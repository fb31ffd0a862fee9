import { TEST_LOGIN } from '@/dev/test-login';

import { startPreview } from './preview';

const CAUSE = 'error: cannot find module "left-pad"';

let preview;
beforeAll(async () => {
  preview = await startPreview();
});
afterAll(() => preview.close());

async function addTestServer() {
  const opened = await preview.openPage('', { startTime: new Date('2027-01-11T12:00:00Z') });
  const { page } = opened;
  await page.getByRole('button', { name: 'Add server' }).click();
  await page.getByRole('button', { name: 'Skip' }).click();
  await page.getByLabel('Name').fill('Production');
  await page.getByLabel('Address').fill(TEST_LOGIN.baseUrl);
  await page.getByLabel('API token').fill(TEST_LOGIN.token);
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('heading', { name: '2 need attention' }).waitFor();
  return opened;
}

it('shows an incident for a deploy that started and failed between two polls', async () => {
  const { page, pageErrors } = await addTestServer();

  await page.evaluate((cause) => {
    globalThis.pierlight.fakeCoolify.startDeployment('docs', {
      outcome: 'failed',
      durationMs: 3000,
      cause,
    });
  }, CAUSE);
  await page.clock.fastForward(30_000);

  const card = page.getByRole('button', { name: /docs failed to deploy/ });
  expect(await card.textContent()).toContain(CAUSE);
  expect(pageErrors).toEqual([]);
});

it('keeps the saved server through a page reload', async () => {
  const { page } = await addTestServer();

  await page.reload();

  expect(await page.getByRole('button', { name: /Switch server/ }).textContent()).toContain(
    'Production',
  );
});
