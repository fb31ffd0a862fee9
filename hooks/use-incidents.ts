import { useMemo } from 'react';

import { MINUTE_MS } from '@/constants/time';
import { groupIncidents, hasCard, sortNewestFirst } from '@/domain/incidents';
import { selectIncidents } from '@/store/selectors';
import type { Incident, IncidentGroup } from '@/types/incident';

import { useAppState } from './use-app-state';
import { useClock } from './use-clock';

export interface IncidentLists {
  cards: IncidentGroup[];
  /** The number of cards that are not yet fixed. */
  openCount: number;
  earlier: Incident[];
}

/** The incidents of one server, or of all servers without `serverId`. */
export function useIncidents(serverId?: string): IncidentLists {
  const incidents = useAppState((state) =>
    selectIncidents(state).filter((incident) => !serverId || incident.serverId === serverId),
  );
  const minuteStartMs = useClock((nowMs) => nowMs - (nowMs % MINUTE_MS));
  return useMemo(() => {
    const cards = groupIncidents(incidents.filter((incident) => hasCard(incident, minuteStartMs)));
    return {
      cards,
      openCount: cards.filter(({ newest }) => newest.state === 'open').length,
      earlier: sortNewestFirst(incidents.filter((incident) => !hasCard(incident, minuteStartMs))),
    };
  }, [incidents, minuteStartMs]);
}
