import fc from 'fast-check';

import { runInSlices } from '@/utils/run-in-slices';

import { EMPTY_RUNTIME_OUTPUT, mergeRuntimeWindow } from './runtime-window';

async function mergeWindows(...windowTexts: string[]) {
  let output = EMPTY_RUNTIME_OUTPUT;
  for (const text of windowTexts) output = await runInSlices(mergeRuntimeWindow(output, text));
  return output.chunks.join('\n');
}

it('appends the lines after the overlap', async () => {
  expect(await mergeWindows('a\nb\nc', 'b\nc\nd')).toBe('a\nb\nc\nd');
});

it('recognises a first line that Coolify has trimmed', async () => {
  expect(await mergeWindows('Error\n  at main', 'at main\nexit')).toBe('Error\n  at main\nexit');
});

it('starts again when the windows do not overlap', async () => {
  expect(await mergeWindows('a\nb', 'x\ny')).toBe('x\ny');
});

it('keeps the lines when a window is empty', async () => {
  expect(await mergeWindows('a\nb', '')).toBe('a\nb');
});

it('starts again once 50,000 lines are collected', async () => {
  expect(await mergeWindows(`${'a\n'.repeat(50_000)}b`, 'b\nc')).toBe('b\nc');
});

it('collects each line once from any overlapping windows', async () => {
  const property = fc.asyncProperty(fc.array(fc.nat(9)), async (newLineCounts) => {
    const lines = ['line 0'];
    const windowTexts = ['line 0'];
    for (const count of newLineCounts) {
      for (let index = 0; index < count; index += 1) lines.push(`line ${lines.length}`);
      windowTexts.push(lines.slice(-10).join('\n'));
    }
    expect(await mergeWindows(...windowTexts)).toBe(lines.join('\n'));
  });
  await fc.assert(property, { seed: 1, numRuns: 200 });
});
