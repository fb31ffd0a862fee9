import fc from 'fast-check';

import { createLogEntries } from '@/test/support/log-entries';
import { createKeyBody, KEY_FOOTER, KEY_HEADER } from '@/test/support/private-key';

import { createRedactor, readRedactedOutput } from './redaction';

const TOKEN = `12|${'Qm7aZ2'.repeat(8)}`;
const redact = createRedactor([TOKEN]);

function readOutputs(outputs: string[]): string[] {
  const entries = createLogEntries(outputs.map((output) => ({ output, command: 'build' })));
  return outputs.map((_, index) => readRedactedOutput(entries, index, redact));
}

describe('readRedactedOutput', () => {
  it('redacts a token that an escape sequence interrupts', () => {
    expect(readOutputs([`${TOKEN.slice(0, 20)}\x1b[0m${TOKEN.slice(20)}`])).toEqual(['<REDACTED>']);
  });

  it('redacts both parts of a token that is split across two entries', () => {
    const outputs = [`using ${TOKEN.slice(0, 20)}`, `${TOKEN.slice(20)} now`];
    expect(readOutputs(outputs)).toEqual(['using <REDACTED>', '<REDACTED> now']);
  });

  it('redacts both parts of a password that is split across two entries', () => {
    const outputs = ['open postgres://shop:hun', 'ter2@db/shop failed'];
    expect(readOutputs(outputs)).toEqual(['open <REDACTED>', '<REDACTED> failed']);
  });

  it('keeps the words next to a token at an entry boundary', () => {
    expect(readOutputs(['using', TOKEN, 'now'])).toEqual(['using', '<REDACTED>', 'now']);
  });

  it('redacts a key with one line per entry', () => {
    const outputs = [KEY_HEADER, ...createKeyBody(100), KEY_FOOTER].map((line) => `#9 0.4 ${line}`);
    expect(new Set(readOutputs(outputs))).toEqual(new Set(['#9 0.4 <REDACTED>']));
  });

  it('redacts a key that another build step interrupts', () => {
    const outputs = [KEY_HEADER, '#7 DONE 1.2s', ...createKeyBody(2)];
    expect(readOutputs(outputs)).toEqual([
      '<REDACTED>',
      '#7 DONE 1.2s',
      '<REDACTED>',
      '<REDACTED>',
    ]);
  });

  it('keeps base64 text after the footer', () => {
    const outputs = [KEY_HEADER, ...createKeyBody(2), KEY_FOOTER, 'c2hvcA=='];
    expect(readOutputs(outputs).at(-1)).toBe('c2hvcA==');
  });

  it('reads only the entry and its successor for ordinary build output', () => {
    const entries = createLogEntries(Array(100).fill('#9 0.4 added 12 packages in 3s'));
    const getEntry = jest.spyOn(entries, 'getEntry');
    readRedactedOutput(entries, 50, redact);
    expect(getEntry.mock.calls).toEqual([[50], [51]]);
  });

  it.each([
    ['lines', '\n'],
    ['BuildKit lines', '\n#9 0.412 '],
    ['one line with escapes', '\\n'],
  ])('leaves no part of a key in %s, wherever it is split', (_, separator) => {
    const body = createKeyBody(5);
    const key = [KEY_HEADER, ...body, KEY_FOOTER].join(separator);
    const pieces = body.flatMap((line) => line.match(/.{8}/g) ?? []);
    fc.assert(
      fc.property(fc.nat(key.length), (splitIndex) => {
        const outputs = [key.slice(0, splitIndex).trim(), key.slice(splitIndex).trim()];
        const text = readOutputs(outputs).join('');
        expect(pieces.filter((piece) => text.includes(piece))).toEqual([]);
      }),
      { seed: 1, numRuns: 1000 },
    );
  });

  it('keeps the line count of any entries', () => {
    const unit = fc.constantFrom(KEY_HEADER, TOKEN.slice(0, 9), TOKEN.slice(9), ...'\n \t\x1bA@');
    const countLines = (text: string): number => text.split('\n').length;
    fc.assert(
      fc.property(fc.array(fc.string({ unit })), (outputs) => {
        expect(readOutputs(outputs).map(countLines)).toEqual(outputs.map(countLines));
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});
