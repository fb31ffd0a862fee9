import type { ReactElement } from 'react';

import { ResourceGate } from '@/components/detail/resource-gate';
import { LogViewer } from '@/components/log/log-viewer';
import type { RootScreenProps } from '@/types/navigation';

export function DeploymentLogScreen({ route }: RootScreenProps<'DeploymentLog'>): ReactElement {
  const { serverId, resourceUuid, deploymentUuid } = route.params;
  return (
    <ResourceGate serverId={serverId} resourceUuid={resourceUuid}>
      {(resource, server) => (
        <LogViewer
          key={deploymentUuid}
          server={server}
          resource={resource}
          deploymentUuid={deploymentUuid}
        />
      )}
    </ResourceGate>
  );
}
