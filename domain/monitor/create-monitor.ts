import type { Monitor } from '@/types/monitor';

export function createMonitor(baseUrl: string): Monitor {
  return {
    baseUrl,
    version: null,
    clockOffsetMs: 0,
    fetchedAt: null,
    appsListedAt: null,
    environmentsListedAt: null,
    tokenRefusal: null,
    records: {},
    cursors: {},
    environments: [],
    activeDeployments: [],
    incidents: [],
    pendingEvents: [],
  };
}
