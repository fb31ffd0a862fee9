import { dismissIncidents } from '@/domain/incidents';
import type { AppStore } from '@/store/app-store';
import { updateMonitor } from '@/store/mutations';
import type { IncidentGroup } from '@/types/incident';

export interface IncidentService {
  /** Dismisses the incidents that the card showed. One that arrived since then stays open. */
  dismissGroup(group: IncidentGroup): void;
}

export function createIncidentService(store: AppStore): IncidentService {
  return {
    dismissGroup: ({ newest, incidentIds }) =>
      updateMonitor(store, newest.serverId, (monitor) => ({
        ...monitor,
        incidents: dismissIncidents(monitor.incidents, incidentIds),
      })),
  };
}
