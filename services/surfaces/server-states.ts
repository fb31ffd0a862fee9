import type { AppState } from '@/store/app-store';
import {
  selectActiveServer,
  selectPollStatus,
  selectResources,
  selectServers,
} from '@/store/selectors';
import type { ServerState } from '@/types/server-state';

export function selectServerStates(state: AppState): ServerState[] {
  return selectServers(state).flatMap((server) => {
    const monitor = state.monitors[server.id];
    if (!monitor) return [];
    return {
      server,
      isDemo: state.device.demoMode,
      monitor,
      resources: selectResources(state, server.id),
      problem: selectPollStatus(state, server.id).problem,
      pollSeconds: state.preferences.pollSeconds,
    };
  });
}

export function selectActiveServerState(state: AppState): ServerState | null {
  const activeServer = selectActiveServer(state);
  return selectServerStates(state).find(({ server }) => server === activeServer) ?? null;
}
