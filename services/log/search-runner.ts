import {
  findMatchIndex,
  type LogMatch,
  searchLog,
  type SearchResult,
} from '@/domain/log/log-search';
import type { Unsubscribe } from '@/types/adapters/system';
import { runInSlices, type SlicedTask } from '@/utils/run-in-slices';

import type { LogState, LogStore } from './log-state';

/** Stays on `currentMatch`, or the match after it, while only the log or its options change. */
function findCurrentMatchIndex(state: LogState, { query, matches }: SearchResult): number {
  const { searchResult, currentMatchIndex } = state;
  const currentMatch: LogMatch | undefined = searchResult?.matches[currentMatchIndex];
  if (!currentMatch || searchResult?.query.text !== query.text) return 0;
  const index = findMatchIndex(matches, currentMatch.rowIndex, currentMatch.column);
  return index < matches.length ? index : 0;
}

function* stopWhen<Result>(
  isStale: () => boolean,
  task: SlicedTask<Result>,
): SlicedTask<Result | null> {
  while (!isStale()) {
    const step = task.next();
    if (step.done) return step.value;
    yield;
  }
  return null;
}

/** Keeps `searchResult` up to date with the query, the document and the options in `store`. */
export function startSearchRunner(store: LogStore): Unsubscribe {
  let latestRunId = 0;

  async function runSearch(): Promise<void> {
    latestRunId += 1;
    const runId = latestRunId;
    const isStale = (): boolean => runId !== latestRunId;
    const { document, query, options, searchResult } = store.getState();
    if (!document || query === '') {
      store.setState({ searchResult: null, isSearching: false, currentMatchIndex: 0 });
      return;
    }

    store.setState({ isSearching: searchResult?.query.text !== query });
    const logQuery = { text: query, includesCommands: options.showsCommands };
    const result = await runInSlices(
      stopWhen(isStale, searchLog(document, logQuery, searchResult)),
    );
    if (!result || isStale()) return;
    store.setState((state) => ({
      searchResult: result,
      isSearching: false,
      currentMatchIndex: findCurrentMatchIndex(state, result),
    }));
  }

  const unsubscribe = store.subscribe((state, previous) => {
    const hasChanged =
      state.query !== previous.query ||
      state.document !== previous.document ||
      state.options !== previous.options;
    if (hasChanged) void runSearch();
  });
  void runSearch();
  return () => {
    latestRunId += 1;
    unsubscribe();
  };
}
