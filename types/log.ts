/** One element of Coolify's `logs` array. `output` is not redacted and can hold several lines. */
export interface LogEntry {
  output: string;
  stream: 'stdout' | 'stderr';
  /** The shell command that wrote the output. Null for Coolify's own messages. */
  command: string | null;
  /** Groups the entries of one command. */
  batch: number | null;
  isHidden: boolean;
  timestamp: string | null;
}

/** Entries are validated when they are read, so opening a long log costs only `JSON.parse`. */
export interface LogEntryList {
  length: number;
  /** `index` is in the range 0 to `length - 1`. A malformed entry has an empty `output`. */
  getEntry(index: number): LogEntry;
}

/** A log as it arrived. Most rows never need theirs, so it is parsed on demand. */
export interface UnparsedLog {
  characterCount: number;
  /** Throws a `ServerError` of kind `malformedResponse` when the text is not a JSON array. */
  parseEntries(): LogEntryList;
}

export interface LikelyCause {
  entryIndex: number;
  /** The index of the line in `entry.output.split('\n')`. */
  lineIndex: number;
  /** The line without escape sequences and BuildKit's prefix. Neither redacted nor shortened. */
  text: string;
}
