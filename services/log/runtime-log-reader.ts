import { SECOND_MS } from '@/constants/time';
import { indexLog } from '@/domain/log/index-log';
import { EMPTY_RUNTIME_OUTPUT, mergeRuntimeWindow } from '@/domain/log/runtime-window';
import { hasErrorKind } from '@/domain/server-problems';
import { runInSlices } from '@/utils/run-in-slices';

import type { LogStore } from './log-state';
import { getStreamDelayMs, type LogReader } from './log-stream';

const WINDOW_LINE_COUNT = 1_000;
/** Coolify opens an SSH connection to the host for each read. */
const STREAM_DELAY_MS = 5 * SECOND_MS;
const NOT_RUNNING_DELAY_MS = 15 * SECOND_MS;

export function createRuntimeLogReader(store: LogStore, appUuid: string): LogReader {
  let output = EMPTY_RUNTIME_OUTPUT;
  let appliedSecrets: string[] | null = null;

  async function applyWindow(windowText: string, secrets: string[]): Promise<void> {
    const previousChunks = output.chunks;
    output = await runInSlices(mergeRuntimeWindow(output, windowText));
    const { chunks } = output;
    const isContinued = secrets === appliedSecrets && chunks[0] === previousChunks[0];
    const entries = {
      length: chunks.length,
      getEntry: (index: number) => ({
        output: chunks[index] ?? '',
        command: null,
        timestamp: null,
      }),
    };
    const previous = isContinued ? store.getState().document : null;
    const document = await runInSlices(indexLog(entries, secrets, previous));
    appliedSecrets = secrets;
    store.setState({ document, unavailableReason: null });
  }

  return async ({ client, secrets }) => {
    try {
      const windowText = await client.getRuntimeLog(appUuid, WINDOW_LINE_COUNT);
      if (windowText === null) {
        store.setState({ unavailableReason: 'notRunning' });
        return NOT_RUNNING_DELAY_MS;
      }
      await applyWindow(windowText, secrets);
      return getStreamDelayMs(windowText.length, STREAM_DELAY_MS);
    } catch (error) {
      if (!hasErrorKind(error, 'missingAbility', 'forbidden')) throw error;
      store.setState({ unavailableReason: 'noPermission' });
      return null;
    }
  };
}
