import { buildLink } from '@/domain/links';

import { openPreview } from './preview';

const LINE_COUNT = 60_000;

let preview: Awaited<ReturnType<typeof openPreview>>;

/** Line n starts with `line-n;`. Long lines come in runs, so estimated heights are far off. */
function formatLine(lineNumber: number) {
  const isInLongRun = Math.floor(lineNumber / 1000) % 3 === 1;
  return `line-${lineNumber};${' word'.repeat(lineNumber % (isInLongRun ? 40 : 3))}`;
}

async function openStreamingLog() {
  const { page } = preview;
  const output = Array.from({ length: LINE_COUNT }, (_, index) => formatLine(index + 1)).join('\n');
  await page.waitForFunction(() => globalThis.pierlight);
  await page.evaluate(() => globalThis.pierlight.services.initialize());
  const resourceUuid = await page.evaluate((text) => {
    const options = { uuid: 'd1', logEntries: [text] };
    return globalThis.pierlight.fakeCoolify.startDeployment('billing-api', options).appUuid;
  }, output);
  const serverId = await page.evaluate(() => {
    const { fakeCoolify, services } = globalThis.pierlight;
    const credentials = { origin: fakeCoolify.baseUrl, token: fakeCoolify.token, extraHeaders: [] };
    return services.servers.saveServer({ name: 'Production', credentials });
  });
  const link = buildLink({ screen: 'deploymentLog', serverId, resourceUuid, deploymentUuid: 'd1' });
  await page.evaluate((url) => (location.hash = url), link);
}

/** Waits until a line that starts with `text` begins inside the list's viewport. */
async function waitUntilInView(text: string) {
  await preview.page.waitForFunction((prefix) => {
    const list = document.querySelector('[data-testid="log-list"]');
    if (!list) return false;
    const { top, bottom } = list.getBoundingClientRect();
    return Array.from(list.querySelectorAll('[dir]')).some((element) => {
      const lineTop = element.getBoundingClientRect().top;
      return element.textContent.startsWith(prefix) && lineTop >= top && lineTop < bottom;
    });
  }, text);
}

function appendLines(lines: string[]) {
  return preview.page.evaluate(
    (newLines) => globalThis.pierlight.fakeCoolify.appendLog('d1', newLines),
    lines,
  );
}

function search(query: string) {
  return preview.page.getByRole('searchbox', { name: 'Search log' }).fill(query);
}

function getButton(name: string) {
  return preview.page.getByRole('button', { name });
}

function readCentreText() {
  return preview.page.evaluate(() => document.elementFromPoint(200, 400).textContent);
}

beforeEach(async () => {
  preview = await openPreview();
  await openStreamingLog();
  await waitUntilInView(`line-${LINE_COUNT};`);
});

afterEach(async () => {
  await preview.close();
  expect(preview.pageErrors).toEqual([]);
});

it('follows the end as lines arrive', async () => {
  await appendLines(Array.from({ length: 3000 }, (_, index) => `new-${index + 1};`));
  await waitUntilInView('new-3000;');
  expect(await getButton('Go to end').count()).toBe(0);
});

it('stays where the user has scrolled, until the button returns to the end', async () => {
  const { page } = preview;
  const list = page.getByTestId('log-list');
  await list.hover();
  await page.mouse.wheel(0, -1500);
  await getButton('Go to end').waitFor();
  await appendLines(['Rolling update started.']);
  const expectedText = await readCentreText();

  // The header shows the new line's phase once it has arrived.
  await page.getByText('Starting', { exact: true }).last().waitFor();
  expect(await readCentreText()).toBe(expectedText);

  await getButton('Go to end').click();
  await waitUntilInView('Rolling update started.');
});

it('scrolls to the first line with only a few lines rendered', async () => {
  const list = preview.page.getByTestId('log-list');
  await list.evaluate((element) => (element.scrollTop = 0));
  await waitUntilInView('line-1;');
  expect(await list.getByText(/^line-/).count()).toBeLessThan(400);
});

it('jumps to matches that are far apart', async () => {
  for (const lineNumber of [7, 31_039, 1_480, 59_001, 16_520, 44_444]) {
    await search(`LINE-${lineNumber};`);
    await waitUntilInView(`line-${lineNumber};`);
    const currentMatch = preview.page.getByTestId('log-currentMatch');
    expect(await currentMatch.textContent()).toBe(`line-${lineNumber};`);
  }
});

it('counts the matches that arrive, and wraps around to the last one', async () => {
  const { page } = preview;
  await search('0000;');
  await page.getByText('1/6', { exact: true }).waitFor();
  await appendLines(['new-70000;']);
  await page.getByText('1/7', { exact: true }).waitFor();

  await getButton('Previous match').click();
  await waitUntilInView('new-70000;');
  expect(await page.getByText('7/7', { exact: true }).count()).toBe(1);
});
