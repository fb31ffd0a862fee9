import { createUnparsedLog } from './unparsed-log';

function mapEntry(entry: unknown) {
  return createUnparsedLog(JSON.stringify([entry]))
    .parseEntries()
    .getEntry(0);
}

describe('createUnparsedLog', () => {
  it('maps the fields of an entry', () => {
    const fields = { output: '#5 DONE', command: 'docker build', batch: 4, timestamp: '2027' };

    expect(mapEntry({ ...fields, type: 'stderr', hidden: true, order: 9 })).toEqual({
      ...fields,
      stream: 'stderr',
      isHidden: true,
    });
  });

  it.each([
    ['stdout', 'stdout'],
    ['info', 'stdout'],
    ['warning', 'stdout'],
    ['error', 'stderr'],
  ])('maps the type %s to %s', (type, stream) => {
    expect(mapEntry({ type }).stream).toBe(stream);
  });

  it.each([null, 7, 'text', { output: 7, command: [], batch: '1' }])(
    'maps the malformed entry %p to an empty one',
    (entry) => {
      expect(mapEntry(entry)).toEqual({
        output: '',
        stream: 'stdout',
        command: null,
        batch: null,
        isHidden: false,
        timestamp: null,
      });
    },
  );

  it('has a size without parsing the text', () => {
    expect(createUnparsedLog('[{"outp').characterCount).toBe(7);
  });

  it.each(['[{"outp', '{}'])('refuses %p when it is parsed', (text) => {
    expect(() => createUnparsedLog(text).parseEntries()).toThrow('malformedResponse');
  });
});
