import { MAX_LOG_ROW_LENGTH } from '@/constants/limits';
import { createDocument } from '@/test/support/log-document';
import { runInSlices } from '@/utils/run-in-slices';

import { readRow } from './log-document';
import { searchLog } from './log-search';
import { createRowExcerpt } from './row-excerpt';

const LONG_LINE = `${'a '.repeat(250_000)}error${' b'.repeat(250_000)}`;

async function createExcerpt(line: string, currentMatchIndex: number) {
  const document = await createDocument(['error', line, 'error']);
  const query = { text: 'error', includesCommands: false };
  const result = await runInSlices(searchLog(document, query, null));
  return createRowExcerpt(readRow(document, 1), result, result.matches[currentMatchIndex]);
}

it('marks the matches of its row, and the current one', async () => {
  expect((await createExcerpt('Error: error', 2)).spans).toEqual([
    { text: 'Error', highlight: 'match' },
    { text: ': ', highlight: 'none' },
    { text: 'error', highlight: 'currentMatch' },
  ]);
});

it('shows the start of a long line', async () => {
  expect(await createExcerpt(LONG_LINE, 0)).toMatchObject({
    spans: [{ text: LONG_LINE.slice(0, MAX_LOG_ROW_LENGTH) }],
    omittedBeforeCount: 0,
    omittedAfterCount: LONG_LINE.length - MAX_LOG_ROW_LENGTH,
  });
});

it('shows the part of a long line that holds the current match', async () => {
  const { spans } = await createExcerpt(LONG_LINE, 1);
  expect(spans.map(({ highlight }) => highlight)).toEqual(['none', 'currentMatch', 'none']);
});
