import { startPreview } from './preview';

const APP_COUNT = 300;

it('keeps the Overview virtualised while another screen covers it', async () => {
  const preview = await startPreview();
  try {
    const { page } = await preview.openPage('?scenario=no-apps');
    await page.getByText('No apps on this server').waitFor();
    await page.evaluate((appCount) => {
      for (let index = 0; index < appCount; index += 1) {
        globalThis.pierlight.fakeCoolify.addApp({ name: `app-${index}` });
      }
    }, APP_COUNT);
    await page.getByRole('button', { name: 'Refresh' }).click();

    await page.getByTestId('resource-row').first().click();
    await page.getByText('No deployments').waitFor();

    expect(await page.getByTestId('resource-row').count()).toBeLessThan(APP_COUNT / 5);
  } finally {
    await preview.close();
  }
});
