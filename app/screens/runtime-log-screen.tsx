import type { ReactElement } from 'react';

import { ResourceGate } from '@/components/detail/resource-gate';
import { LogViewer } from '@/components/log/log-viewer';
import type { RootScreenProps } from '@/types/navigation';

export function RuntimeLogScreen({ route }: RootScreenProps<'RuntimeLog'>): ReactElement {
  return (
    <ResourceGate {...route.params}>
      {(resource, server) => <LogViewer server={server} resource={resource} />}
    </ResourceGate>
  );
}
