import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';

import {
  countUnreadRows,
  type DeploymentLists,
  EMPTY_HISTORY,
  findLiveDeployment,
  splitDeployments,
} from '@/domain/deployments/history';
import { getResourceKey } from '@/domain/resources/resource-key';
import type { DeploymentHistory } from '@/types/history';
import type { Resource } from '@/types/resource';

import { useAppState } from './use-app-state';
import { type Refresh, useRefresh } from './use-refresh';
import { useServices } from './use-services';

export interface HistoryView
  extends DeploymentLists, Pick<DeploymentHistory, 'problem' | 'oversizedCount'> {
  liveDeployment: Resource['liveDeployment'];
  /** 0 once every row has been read. */
  unreadCount: number;
  /** The server has no row at all. */
  isEmpty: boolean;
}

/** Loads an app's history and keeps it current. A service or database has an empty one. */
export function useHistory(resource: Resource): HistoryView {
  const { history } = useServices();
  const { serverId, uuid: resourceUuid, kind, lastDeployment, liveDeployment } = resource;
  const key = getResourceKey({ serverId, resourceUuid });
  const cached = useStore(history.histories, (histories) => histories[key] ?? EMPTY_HISTORY);
  const tracked = useAppState(
    ({ monitors }) =>
      monitors[serverId]?.activeDeployments.filter(({ appUuid }) => appUuid === resourceUuid) ?? [],
  );

  useEffect(() => {
    if (kind === 'application') return history.watchHistory({ serverId, resourceUuid });
  }, [history, kind, serverId, resourceUuid]);

  return useMemo(() => {
    const lists = splitDeployments(cached.deployments, tracked, lastDeployment);
    return {
      ...lists,
      liveDeployment: findLiveDeployment({ liveDeployment }, lists.ended),
      problem: cached.problem,
      oversizedCount: cached.oversizedCount,
      unreadCount: countUnreadRows(cached),
      isEmpty: cached.totalCount === 0 && lists.active.length === 0,
    };
  }, [cached, tracked, lastDeployment, liveDeployment]);
}

/** Pull to refresh: the snapshot of the server, and the history of `resource`. */
export function useResourceRefresh({ serverId, uuid: resourceUuid }: Resource): Refresh {
  const { history } = useServices();
  const { isRefreshing, refresh: refreshServer } = useRefresh([serverId]);
  return {
    isRefreshing,
    refresh() {
      if (isRefreshing) return;
      refreshServer();
      void history.refreshHistory({ serverId, resourceUuid });
    },
  };
}
