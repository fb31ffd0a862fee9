import { DEMO_SERVERS } from '@/constants/demo';
import { getResourceKey } from '@/domain/resources/resource-key';
import type { Incident } from '@/types/incident';
import type { Resource, ResourceReference } from '@/types/resource';
import type { Server } from '@/types/server';

import type { AppState, PollStatus } from './app-store';

const NO_RESOURCES: Resource[] = [];
const IDLE_POLL_STATUS: PollStatus = { isPolling: false, problem: null };

/** The servers that are shown and polled: the demo's in demo mode, otherwise the saved ones. */
export function selectServers({ device, savedServers }: AppState): Server[] {
  return device.demoMode ? DEMO_SERVERS : savedServers;
}

export function selectServer(state: AppState, serverId: string): Server | undefined {
  return selectServers(state).find(({ id }) => id === serverId);
}

export function selectActiveServer(state: AppState): Server | undefined {
  const { demoMode, activeServerId, activeDemoServerId } = state.device;
  const selectedId = demoMode ? activeDemoServerId : activeServerId;
  const servers = selectServers(state);
  return servers.find(({ id }) => id === selectedId) ?? servers[0];
}

export function selectResources(state: AppState, serverId: string): Resource[] {
  return state.resources[serverId] ?? NO_RESOURCES;
}

export function selectResource(
  state: AppState,
  { serverId, resourceUuid }: ResourceReference,
): Resource | undefined {
  return selectResources(state, serverId).find(({ uuid }) => uuid === resourceUuid);
}

export function selectPollStatus(state: AppState, serverId: string): PollStatus {
  return state.pollStatuses[serverId] ?? IDLE_POLL_STATUS;
}

export function selectClockOffsetMs(state: AppState, serverId: string): number {
  return state.monitors[serverId]?.clockOffsetMs ?? 0;
}

/** The incidents of all servers. The array is new on each call; its items are not. */
export function selectIncidents(state: AppState): Incident[] {
  return selectServers(state).flatMap(({ id }) => state.monitors[id]?.incidents ?? []);
}

export function selectIsFavourite(state: AppState, reference: ResourceReference): boolean {
  return state.favouriteKeys.has(getResourceKey(reference));
}

export function selectIsMuted(state: AppState, reference: ResourceReference): boolean {
  return state.device.mutedResourceKeys.includes(getResourceKey(reference));
}
