import { useEffect, useState } from 'react';

import { useServices } from './use-services';

/**
 * Polls once for a resource that the snapshot lacks, also while polling is off, because a link can
 * be newer than the snapshot. Returns true until that poll has ended.
 */
export function useResourceLookup(serverId: string): boolean {
  const { polling } = useServices();
  const [isPending, setIsPending] = useState(true);
  useEffect(() => {
    void polling.refreshServer(serverId).finally(() => setIsPending(false));
  }, [polling, serverId]);
  return isPending;
}
