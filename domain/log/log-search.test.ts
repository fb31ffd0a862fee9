import fc from 'fast-check';

import { MAX_LOG_MATCH_COUNT } from '@/constants/limits';
import { createDocument } from '@/test/support/log-document';
import { runInSlices } from '@/utils/run-in-slices';

import { searchLog } from './log-search';

function search(document, text: string, previous = null, includesCommands = false) {
  return runInSlices(searchLog(document, { text, includesCommands }, previous));
}

async function findPositions(outputs: string[], text: string) {
  const { matches } = await search(await createDocument(outputs), text);
  return matches.map(({ rowIndex, column }) => [rowIndex, column]);
}

it('finds every match in any case', async () => {
  expect(await findPositions(['an Error\nok', 'ERROR error'], 'eRRor')).toEqual([
    [0, 3],
    [2, 0],
    [2, 6],
  ]);
});

it.each(['a.c', '[a]', '(', '\\d', '$&'])('takes %s literally', async (text) => {
  expect(await findPositions(['abc a 1', text], text)).toEqual([[1, 0]]);
});

it('keeps the column after a character whose lower case is longer', async () => {
  expect(await findPositions(['İİİ error'], 'error')).toEqual([[0, 4]]);
});

it.each([
  ['istanbul', 'İSTANBUL'],
  ['ΟΔΟΣ', 'οδοστρωτήρας'],
  ['größe', 'GRÖßE'],
  ['’vatId’', "'vatId'"],
  ["'main'", '‘main’'],
])('finds %s in %s', async (text, line) => {
  expect(await findPositions([line], text)).toEqual([[0, 0]]);
});

it('finds each match once, wherever it lies in a long line', async () => {
  const positions = await findPositions(['aaaaaaa'.repeat(10_000)], 'aaaaaaa');
  expect(positions).toEqual(Array.from({ length: 10_000 }, (_, index) => [0, index * 7]));
});

it('stops at the match limit', async () => {
  const positions = await findPositions(['a'.repeat(2 * MAX_LOG_MATCH_COUNT)], 'a');
  expect(positions.length).toBe(MAX_LOG_MATCH_COUNT);
});

it.each([
  [false, 1],
  [true, 2],
])('with includesCommands %s has %i matches', async (includesCommands, expectedCount) => {
  const document = await createDocument([{ output: 'npm warn', command: 'npm ci' }]);
  const { matches } = await search(document, 'npm', null, includesCommands);
  expect(matches).toHaveLength(expectedCount);
});

it('keeps the matches that it found before the log grew', async () => {
  const document = await createDocument(['a', 'b', 'c']);
  const previous = await search(document, 'a');
  const result = await search(await createDocument(['a', 'b', 'c', 'a'], document), 'a', previous);
  expect(result.matches[0]).toBe(previous.matches[0]);
});

it('gives the matches of a new search after the log grew or was replaced', async () => {
  const outputs = fc.array(fc.string({ unit: fc.constantFrom(...'aAb\nİ') }));
  const query = fc.string({ unit: fc.constantFrom(...'abi'), minLength: 1, maxLength: 2 });
  const property = fc.asyncProperty(
    outputs,
    outputs,
    query,
    fc.boolean(),
    async (first, second, text, isAppended) => {
      const firstDocument = await createDocument(first);
      const previous = await search(firstDocument, text);
      const document = isAppended
        ? await createDocument([...first, ...second], firstDocument)
        : await createDocument(second);
      const expectedMatches = (await search(document, text)).matches;
      expect((await search(document, text, previous)).matches).toEqual(expectedMatches);
    },
  );
  await fc.assert(property, { seed: 1, numRuns: 300 });
});
