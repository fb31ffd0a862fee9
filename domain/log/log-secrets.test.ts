import fc from 'fast-check';

import { createDocument, LOG_TOKEN, readTexts } from '@/test/support/log-document';
import { createLogEntries } from '@/test/support/log-entries';
import { createKeyBody, KEY_FOOTER, KEY_HEADER } from '@/test/support/private-key';
import { runInSlices } from '@/utils/run-in-slices';

import { findCauseRow } from './log-cause';
import { searchLog } from './log-search';
import { formatLogText } from './log-text';
import {
  createRedactor,
  readRedactedOutput,
  readRedactedOutputInSteps,
} from '../redaction/redaction';

const KEY_BODY = createKeyBody(60);
const SECRET_TEXTS = [
  LOG_TOKEN,
  `${LOG_TOKEN.slice(0, 20)}\x1b[0m${LOG_TOKEN.slice(20)}`,
  'postgres://shop:hunter2@db/shop',
  [KEY_HEADER, ...KEY_BODY, KEY_FOOTER].join('\n'),
];
const SECRET_PARTS = [LOG_TOKEN.slice(-12), 'hunter2', ...KEY_BODY];

/** Moves a secret across the boundaries of segments, and of the parts of a long line. */
const padding = fc.oneof(
  fc.nat(250).map((count) => 'step done\n'.repeat(count)),
  fc.integer({ min: 16_300, max: 16_400 }).map((length) => '.'.repeat(length)),
  fc.string({ unit: 'binary' }),
);
const secretText = fc
  .tuple(padding, fc.constantFrom(...SECRET_TEXTS), padding)
  .map((parts) => parts.join(' '));
const entries = fc.array(
  fc.record({ output: secretText, command: fc.option(secretText), timestamp: secretText }),
  { minLength: 1, maxLength: 3 },
);
const PARAMETERS = { seed: 1, numRuns: 150 };

function findSecrets(text: string) {
  return SECRET_PARTS.filter((part) => text.includes(part));
}

it('shows no secret in any row', async () => {
  const property = fc.asyncProperty(entries, async (log) => {
    expect(findSecrets(readTexts(await createDocument(log)).join('\n'))).toEqual([]);
  });
  await fc.assert(property, PARAMETERS);
});

it('copies and exports no secret', async () => {
  const options = { showsCommands: true, showsTimestamps: true };
  const property = fc.asyncProperty(entries, async (log) => {
    const text = await runInSlices(formatLogText(await createDocument(log), options));
    expect(findSecrets(text)).toEqual([]);
  });
  await fc.assert(property, PARAMETERS);
});

it('finds no secret by searching for it', async () => {
  const part = fc.constantFrom(...SECRET_PARTS.slice(0, 3));
  const property = fc.asyncProperty(entries, part, async (log, text) => {
    const query = { text, includesCommands: true };
    const { matches } = await runInSlices(searchLog(await createDocument(log), query, null));
    expect(matches).toEqual([]);
  });
  await fc.assert(property, PARAMETERS);
});

it('redacts the likely cause', async () => {
  const log = ['Deployment failed: cannot reach postgres://shop:hunter2@db/shop'];
  const cause = await runInSlices(findCauseRow(createLogEntries(log), await createDocument(log)));
  expect(cause.text).toContain('cannot reach postgres://<REDACTED>@db/shop');
});

it('redacts a long line in steps as it does at once', async () => {
  const sequences = ['\x1b[38;5;196m', '\x1b]8;;https://example.com\x1b\\', '\r', ' '];
  const unit = fc.constantFrom(...SECRET_TEXTS.slice(0, 3), ...sequences);
  const line = fc.tuple(padding, fc.string({ unit, minLength: 20 })).map((parts) => parts.join(''));
  const redact = createRedactor([LOG_TOKEN]);
  const property = fc.asyncProperty(line, async (text) => {
    const log = createLogEntries([text.repeat(3)]);
    const output = await runInSlices(readRedactedOutputInSteps(log, 0, [LOG_TOKEN]));
    expect(output).toBe(readRedactedOutput(log, 0, redact));
  });
  await fc.assert(property, { seed: 1, numRuns: 500 });
});
