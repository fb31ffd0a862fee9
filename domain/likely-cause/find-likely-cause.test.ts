import fc from 'fast-check';

import { createLogEntries } from '@/test/support/log-entries';
import type { LikelyCause, LogEntry } from '@/types/log';
import { runInSlices } from '@/utils/run-in-slices';

import { findLikelyCause } from './find-likely-cause';

type Entries = (string | Partial<LogEntry>)[];

const COMMAND = 'bash /artifacts/build.sh';
const BLOCK_START = `Deployment failed: Command execution failed (exit code 1): ${COMMAND}`;
const STEP_ERROR = '#9 ERROR: process "make" did not complete successfully: exit code: 1';
const ROLLBACK = 'New container is not healthy, rolling back to the old container.';

function findCause(entries: Entries): Promise<LikelyCause | null> {
  return runInSlices(findLikelyCause(createLogEntries(entries)));
}

function createFailedBuild(...outputs: string[]): Entries {
  const block = `${BLOCK_START}\nError: ${outputs.join('\n')}`;
  return [...outputs.map((output) => ({ command: COMMAND, output })), block];
}

describe('a failed build', () => {
  it('points at the line in the step, without its prefix and escape sequences', async () => {
    const output = '#9 0.1 make\n#9 0.2 \x1b[31merror: no compiler\x1b[0m\r';
    expect(await findCause(createFailedBuild('#8 DONE 0.1s', output, STEP_ERROR))).toEqual({
      entryIndex: 1,
      lineIndex: 1,
      text: 'error: no compiler',
    });
  });

  it('ignores the errors of a parallel step', async () => {
    const outputs = ['#9 0.2 error: no compiler', '#90 0.3 fatal: no such file', STEP_ERROR];
    const entries = createFailedBuild(...outputs, '#90 ERROR: context canceled');
    expect((await findCause(entries))?.text).toBe('error: no compiler');
  });

  it('joins a line that is split across two entries', async () => {
    const entries = createFailedBuild('#9 0.2 error: no comp', `iler\n${STEP_ERROR}`);
    expect((await findCause(entries))?.text).toBe('error: no compiler');
  });

  it('takes the last sentence of a script that prints no diagnostic', async () => {
    const entries = createFailedBuild('#9 0.2 Set API_URL before the build', STEP_ERROR);
    expect((await findCause(entries))?.text).toBe('Set API_URL before the build');
  });

  it('names the exit code of a process that was killed without a message', async () => {
    const entries = createFailedBuild('#9 0.2 error: font skipped', `${STEP_ERROR}37`);
    expect((await findCause(entries))?.text).toContain('exit code: 137');
  });

  it('finds the cause before Coolify has written the failure block', async () => {
    const entries = createFailedBuild('#9 0.2 error: no compiler', STEP_ERROR).slice(0, -1);
    expect((await findCause(entries))?.text).toBe('error: no compiler');
  });

  it('reads the failure block when the log lacks the entries of the command', async () => {
    const entries = createFailedBuild('#9 0.2 error: no compiler', STEP_ERROR).slice(-1);
    expect((await findCause(entries))?.text).toBe('error: no compiler');
  });

  it('yields at least once per 100 lines of a long log', () => {
    const output = `${'#8 0.1 Compiling module\n'.repeat(50_000)}${STEP_ERROR}`;
    const task = findLikelyCause(createLogEntries(createFailedBuild(output)));
    expect([...task].length).toBeGreaterThan(1000);
  });
});

describe('a failed health check', () => {
  function createUnhealthyLog(probeOutput: string, containerOutput: string): Entries {
    return [
      `Healthcheck logs: ${probeOutput} | Return code: 1`,
      'Container logs:',
      { command: 'docker logs', output: containerOutput },
      ROLLBACK,
    ];
  }
  const containerOutput = 'Error: cache not found\nListening on port 3000';

  it('ignores an error before a successful start', async () => {
    const entries = createUnhealthyLog('wget: connection refused', containerOutput);
    expect((await findCause(entries))?.text).toBe('wget: connection refused');
  });

  it('ignores a missing wget when curl ran', async () => {
    const entries = createUnhealthyLog('curl: (22) error: 404\nsh: wget: not found', '');
    expect((await findCause(entries))?.text).toBe('curl: (22) error: 404');
  });

  it('prefers a crash to a missing wget, since curl fails silently', async () => {
    const entries = createUnhealthyLog('sh: wget: not found', 'Error: PORT is invalid');
    expect((await findCause(entries))?.text).toBe('Error: PORT is invalid');
  });

  it('claims no cause for a probe without output', async () => {
    expect(await findCause(createUnhealthyLog('(no logs)', containerOutput))).toBeNull();
  });

  it('reports an error before the start when the application answers with status 5xx', async () => {
    const entries = createUnhealthyLog('The requested URL returned error: 503', containerOutput);
    expect((await findCause(entries))?.text).toBe('Error: cache not found');
  });
});

describe('a log that states no cause', () => {
  const harmlessError = { command: 'docker stop', output: 'Error: No such container: a1' };

  it.each<[string, Entries]>([
    ['is empty', []],
    ['has no failure', [harmlessError, 'Building docker image started.']],
    ['ends with a command that printed nothing', [harmlessError, `${BLOCK_START}\nError: `]],
    ['has an unknown error', [harmlessError, 'Deployment failed: Unknown error occurred']],
    ['ends before the failure message', [harmlessError, 'Oops something is not okay']],
    ['has no probe or container output', [harmlessError, 'Container logs:', ROLLBACK]],
  ])('gives null when it %s', async (_, entries) => {
    expect(await findCause(entries)).toBeNull();
  });
});

it('returns null or the position of an existing line for any log', async () => {
  const line = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.constantFrom(BLOCK_START, STEP_ERROR, ROLLBACK, 'Oops something is not okay'),
    fc.constantFrom('Container logs:', 'Healthcheck logs: failed', 'Error: a', '#9 0.1 error: a'),
  );
  const entry = fc.record({
    command: fc.constantFrom(null, COMMAND),
    output: fc.array(line, { maxLength: 4 }).map((lines) => lines.join('\n')),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(entry), async (entries) => {
      const cause = await findCause(entries);
      const causeLine = cause && entries[cause.entryIndex]?.output.split('\n')[cause.lineIndex];
      expect(causeLine).not.toBeUndefined();
    }),
    { seed: 1, numRuns: 1000 },
  );
});
