import { useEffect, useState } from 'react';

import type { ResourceReference } from '@/types/resource';

import { useServices } from './use-services';

/**
 * Polls once for a resource that the snapshot lacks, also while polling is off, because a link can
 * be newer than the snapshot. Returns true until that poll has ended.
 */
export function useResourceLookup({ serverId, resourceUuid }: ResourceReference): boolean {
  const { polling } = useServices();
  const [isPending, setIsPending] = useState(true);
  useEffect(() => {
    void polling.refreshResource({ serverId, resourceUuid }).finally(() => setIsPending(false));
  }, [polling, serverId, resourceUuid]);
  return isPending;
}
