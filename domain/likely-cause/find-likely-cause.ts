import type { LikelyCause, LogEntryList } from '@/types/log';
import type { SlicedTask } from '@/utils/run-in-slices';

import { stripEscapeSequences } from '../escape-sequences';

const ENTRIES_PER_STEP = 200;
const FAILURE_BLOCK_START = 'Deployment failed: ';

/** Returns the first line of the error in Coolify's failure block, or null without a block. */
export function* findLikelyCause(entries: LogEntryList): SlicedTask<LikelyCause | null> {
  for (let entryIndex = entries.length - 1; entryIndex >= 0; entryIndex -= 1) {
    const { output } = entries.getEntry(entryIndex);
    if (output.startsWith(FAILURE_BLOCK_START)) {
      const lines = output.split('\n', 2);
      const lineIndex = lines.length - 1;
      return { entryIndex, lineIndex, text: stripEscapeSequences(lines[lineIndex] ?? '') };
    }
    if (entryIndex % ENTRIES_PER_STEP === 0) yield;
  }
  return null;
}
