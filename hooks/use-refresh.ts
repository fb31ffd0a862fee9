import { useState } from 'react';

import { useServices } from './use-services';

export interface Refresh {
  isRefreshing: boolean;
  refresh(): void;
}

/**
 * A refresh that the user asked for. Automatic polls show no spinner. Each control has its own,
 * because iOS pushes a list down whenever its pull-to-refresh spinner shows.
 */
export function useRefresh(serverIds: string[]): Refresh {
  const { polling } = useServices();
  const [isRefreshing, setIsRefreshing] = useState(false);
  return {
    isRefreshing,
    refresh() {
      if (isRefreshing) return;
      setIsRefreshing(true);
      void Promise.all(serverIds.map(polling.refreshServer)).finally(() => setIsRefreshing(false));
    },
  };
}
