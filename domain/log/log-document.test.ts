import fc from 'fast-check';

import { createDocument, LOG_TOKEN, readRows, readTexts } from '@/test/support/log-document';
import { createLogEntries } from '@/test/support/log-entries';
import { runInSlices } from '@/utils/run-in-slices';

import { indexLog } from './index-log';
import { findRowIndex, readRow } from './log-document';

const MANY_LINES = Array.from({ length: 1000 }, (_, index) => `step ${index}`);

describe('rows', () => {
  it('numbers the lines across entries', async () => {
    const rows = readRows(await createDocument(['a\nb', 'c']));
    expect(rows.map(({ lineNumber, text }) => `${lineNumber} ${text}`)).toEqual([
      '1 a',
      '2 b',
      '3 c',
    ]);
  });

  it('shows a command once, without a number, before its output', async () => {
    const entries = ['a', 'b'].map((output) => ({ output, command: 'make' }));
    expect(readRows(await createDocument(['start', ...entries]))).toMatchObject([
      { lineNumber: 1, text: 'start' },
      { lineNumber: null, text: 'make' },
      { lineNumber: 2, text: 'a' },
      { lineNumber: 3, text: 'b' },
    ]);
  });

  it('strips escape sequences and carriage returns', async () => {
    expect(readTexts(await createDocument(['\x1b[31mred\x1b[0m\r\nok']))).toEqual(['red', 'ok']);
  });

  it('keeps every line of a large entry', async () => {
    expect(readTexts(await createDocument([MANY_LINES.join('\n')]))).toEqual(MANY_LINES);
  });

  it('keeps a 1 MB line whole', async () => {
    const document = await createDocument(['\x1b[1mword \x1b[0m'.repeat(200_000)]);
    expect(readRow(document, 0).text === 'word '.repeat(200_000)).toBe(true);
  });

  it('redacts only the part of a large entry that is read', async () => {
    const document = await createDocument([MANY_LINES.join('\n')]);
    readRow(document, 500);
    expect(document.segments.flatMap(({ lines }) => lines ?? [])).toHaveLength(100);
  });

  it("finds the row of an entry's line", async () => {
    const document = await createDocument([
      'a',
      { output: MANY_LINES.join('\n'), command: 'make' },
    ]);
    expect(readRow(document, findRowIndex(document, 1, 750)).text).toBe('step 750');
  });
});

describe('a refresh', () => {
  it('reads only the last known entry and the new ones', async () => {
    const previous = await createDocument(MANY_LINES);
    const entries = createLogEntries([...MANY_LINES, 'new']);
    const getEntry = jest.spyOn(entries, 'getEntry');
    await runInSlices(indexLog(entries, [], previous));
    expect(getEntry.mock.calls).toEqual([[999], [1000]]);
  });

  it('returns the same document when there is no new entry', async () => {
    const previous = await createDocument(['a']);
    expect(await createDocument(['a'], previous)).toBe(previous);
  });

  it('leaves the previous document as it was', async () => {
    const previous = await createDocument(['a']);
    await createDocument(['a', 'b'], previous);
    expect(readTexts(previous)).toEqual(['a']);
  });

  it.each([
    ['is shorter', ['x']],
    ['has lost the last entry', ['a', 'c', 'd']],
  ])('replaces the log with one that %s', async (_, outputs) => {
    const previous = await createDocument(['a', 'b']);
    expect(readTexts(await createDocument(outputs, previous))).toEqual(outputs);
  });

  it('redacts the start of a token once its end arrives', async () => {
    const parts = [LOG_TOKEN.slice(0, 20), LOG_TOKEN.slice(20)];
    const previous = await createDocument(parts.slice(0, 1));
    readTexts(previous);
    expect(readTexts(await createDocument(parts, previous))).toEqual(['<REDACTED>', '<REDACTED>']);
  });

  it('gives the rows of a log that was read at once', async () => {
    const entry = fc.record({
      output: fc.string({ unit: fc.constantFrom(...'\n\r\x1b[ma ', LOG_TOKEN) }),
      command: fc.constantFrom(null, '', 'make', 'cd app\nmake'),
    });
    const property = fc.asyncProperty(fc.array(entry), fc.array(entry), async (first, second) => {
      const previous = await createDocument(first);
      readRows(previous);
      const entries = [...first, ...second];
      const expectedRows = readRows(await createDocument(entries));
      expect(readRows(await createDocument(entries, previous))).toEqual(expectedRows);
    });
    await fc.assert(property, { seed: 1, numRuns: 300 });
  });
});
