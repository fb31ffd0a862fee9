import { Fragment, type ReactElement, type ReactNode } from 'react';

import { Screen, ScreenScrollView } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { getResourceKey } from '@/domain/resources/resource-key';
import { useResource } from '@/hooks/use-resources';
import { useServer } from '@/hooks/use-servers';
import type { Resource, ResourceReference } from '@/types/resource';
import type { Server } from '@/types/server';

import { MissingResource } from './missing-resource';
import { MissingServer } from './missing-server';

type ResourceGateProps = ResourceReference & {
  /** Returns the whole screen. Its state is reset when the reference changes. */
  children: (resource: Resource, server: Server) => ReactNode;
};

/** Renders `children` while the resource exists, and otherwise a screen that says why not. */
export function ResourceGate({ children, ...reference }: ResourceGateProps): ReactElement {
  const server = useServer(reference.serverId);
  const resource = useResource(reference);
  const key = getResourceKey(reference);
  if (server && resource) return <Fragment key={key}>{children(resource, server)}</Fragment>;

  return (
    <Screen>
      <ScreenHeader />
      <ScreenScrollView>
        {server ? (
          <MissingResource key={key} server={server} />
        ) : (
          <MissingServer serverId={reference.serverId} />
        )}
      </ScreenScrollView>
    </Screen>
  );
}
