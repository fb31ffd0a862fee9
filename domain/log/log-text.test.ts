import { createDocument } from '@/test/support/log-document';
import { runInSlices } from '@/utils/run-in-slices';

import { formatLogText } from './log-text';

const ENTRIES = [
  { output: 'Starting', timestamp: 'not a date' },
  { output: 'a\nb', command: 'make', timestamp: '2027-01-10T09:12:41.336251Z' },
];

async function formatText(showsCommands: boolean, showsTimestamps: boolean) {
  const options = { showsCommands, showsTimestamps };
  return runInSlices(formatLogText(await createDocument(ENTRIES), options));
}

it('writes each line of output', async () => {
  expect(await formatText(false, false)).toBe('Starting\na\nb\n');
});

it('writes the commands when they are shown', async () => {
  expect(await formatText(true, false)).toBe('Starting\n$ make\na\nb\n');
});

it('writes the valid timestamps when they are shown', async () => {
  expect(await formatText(false, true)).toBe(
    'Starting\n2027-01-10T09:12:41.336Z a\n2027-01-10T09:12:41.336Z b\n',
  );
});
