import { isStale } from '@/domain/staleness';
import {
  selectActiveServer,
  selectPollStatus,
  selectServer,
  selectServers,
} from '@/store/selectors';
import type { Server } from '@/types/server';
import type { ServerProblem } from '@/types/server-error';

import { useAppState } from './use-app-state';
import { useClock } from './use-clock';

export interface ServerStatus {
  problem: ServerProblem | null;
  hasSnapshot: boolean;
  /** The first snapshot is on its way. */
  isLoading: boolean;
  /** The snapshot is recent and the last poll succeeded. */
  isCurrent: boolean;
}

/** The demo's servers in demo mode, otherwise the saved ones. */
export function useServers(): Server[] {
  return useAppState(selectServers);
}

export function useServer(serverId: string): Server | undefined {
  return useAppState((state) => selectServer(state, serverId));
}

export function useActiveServer(): Server | undefined {
  return useAppState(selectActiveServer);
}

export function useFetchedAt(serverId: string): string | null {
  return useAppState(({ monitors }) => monitors[serverId]?.fetchedAt ?? null);
}

export function useServerStatus(serverId: string): ServerStatus {
  const fetchedAt = useFetchedAt(serverId);
  const { problem, isLoading, pollSeconds } = useAppState((state) => {
    const status = selectPollStatus(state, serverId);
    return {
      problem: status.problem,
      isLoading: fetchedAt === null && status.isPolling && status.problem === null,
      pollSeconds: state.preferences.pollSeconds,
    };
  });
  const isRecent = useClock((nowMs) => !isStale(fetchedAt, pollSeconds, nowMs));
  return { problem, hasSnapshot: fetchedAt !== null, isLoading, isCurrent: isRecent && !problem };
}
