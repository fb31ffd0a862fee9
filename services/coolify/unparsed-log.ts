import type { LogEntry, UnparsedLog } from '@/types/log';
import { ServerError } from '@/types/server-error';

import { parseJson } from './parse-body';

type EntryFields = Partial<
  Record<'output' | 'type' | 'command' | 'batch' | 'hidden' | 'timestamp', unknown>
>;

/** Checks the fields without zod, because a search runs this for every entry of a long log. */
function toLogEntry(entry: unknown): LogEntry {
  const { output, type, command, batch, hidden, timestamp }: EntryFields = entry ?? {};
  return {
    output: typeof output === 'string' ? output : '',
    stream: type === 'stderr' || type === 'error' ? 'stderr' : 'stdout',
    command: typeof command === 'string' ? command : null,
    batch: typeof batch === 'number' ? batch : null,
    isHidden: hidden === true,
    timestamp: typeof timestamp === 'string' ? timestamp : null,
  };
}

/** `text` is the `logs` field of a deployment: a JSON array, or empty before the first output. */
export function createUnparsedLog(text: string): UnparsedLog {
  return {
    characterCount: text.length,
    parseEntries() {
      const entries = text === '' ? [] : parseJson(text);
      if (!Array.isArray(entries)) throw new ServerError({ kind: 'malformedResponse' });
      return { length: entries.length, getEntry: (index) => toLogEntry(entries[index]) };
    },
  };
}
