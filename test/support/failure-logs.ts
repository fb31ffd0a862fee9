import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import type { LogEntryList } from '@/types/log';

import { createLogEntries } from './log-entries';

const FIXTURE_DIRECTORY = path.join(__dirname, '../fixtures/failure-logs');

interface FailureLogFile {
  expectedCauses: string[];
  logs: { output: string; command?: string | null }[];
}

interface FailureLog {
  name: string;
  /** The cause is correct if it contains one of these. Empty when the log states no cause. */
  expectedCauses: string[];
  entries: LogEntryList;
}

export function loadFailureLogs(): FailureLog[] {
  return readdirSync(FIXTURE_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter((name) => name.endsWith('.json'))
    .map((name) => {
      const file: FailureLogFile = JSON.parse(
        readFileSync(path.join(FIXTURE_DIRECTORY, name), 'utf8'),
      );
      const entries = file.logs.map(({ output, command = null }) => ({ output, command }));
      return { name, expectedCauses: file.expectedCauses, entries: createLogEntries(entries) };
    });
}
