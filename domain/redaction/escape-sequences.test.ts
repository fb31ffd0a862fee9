import fc from 'fast-check';

import { stripEscapeSequences } from './escape-sequences';

describe('stripEscapeSequences', () => {
  it.each([
    ['colours', '\x1b[1;31merror\x1b[0m', 'error'],
    ['cursor movement', '\x1b[2K\x1b[1G\x1b[?25ldone', 'done'],
    ['an 8-bit control sequence', '\x9b31merror', 'error'],
    ['a window title', '\x1b]0;npm run build\x07done', 'done'],
    ['a hyperlink', '\x1b]8;;https://example.com\x1b\\docs\x1b]8;;\x1b\\', 'docs'],
    ['a character set selection', '\x1b(Bdone', 'done'],
    ['carriage returns', 'first\r\nsecond\r', 'first\nsecond'],
    ['other control characters', 'a\x00b\x08c\x7f', 'abc'],
  ])('removes %s', (_, text, expected) => {
    expect(stripEscapeSequences(text)).toBe(expected);
  });

  it('keeps newlines, tabs and other scripts', () => {
    expect(stripEscapeSequences('größe\t✓\n构建 🚀')).toBe('größe\t✓\n构建 🚀');
  });

  it('keeps the lines after an unterminated control string', () => {
    expect(stripEscapeSequences('\x1b]0;title\nerror\x07')).toContain('\nerror');
  });

  it('keeps the line count of any text', () => {
    const unit = fc.constantFrom(...'\x1b\x9b\x9d\x07\r\n[]\\;0m P');
    fc.assert(
      fc.property(fc.string({ unit, maxLength: 40 }), (text) => {
        expect(stripEscapeSequences(text).split('\n')).toHaveLength(text.split('\n').length);
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});
