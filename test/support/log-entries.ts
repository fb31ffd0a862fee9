import type { LogEntry, LogEntryList } from '@/types/log';

const DEFAULT_ENTRY: LogEntry = {
  output: '',
  stream: 'stdout',
  command: null,
  batch: 1,
  isHidden: false,
  timestamp: null,
};

/** A string stands for one of Coolify's own messages with that output. */
export function createLogEntries(entries: (string | Partial<LogEntry>)[]): LogEntryList {
  return {
    length: entries.length,
    getEntry(index) {
      const entry = entries[index];
      if (entry === undefined) {
        throw new RangeError(`index ${index} is outside 0 to ${entries.length - 1}`);
      }
      return { ...DEFAULT_ENTRY, ...(typeof entry === 'string' ? { output: entry } : entry) };
    },
  };
}
