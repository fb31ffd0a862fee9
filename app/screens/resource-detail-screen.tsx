import { type ReactElement, useState } from 'react';

import { ActionBar } from '@/components/actions/action-bar';
import { ActionDialog } from '@/components/actions/action-dialog';
import { ContainerList } from '@/components/detail/container-list';
import { DeploymentSections } from '@/components/detail/deployment-sections';
import { DetailHeader } from '@/components/detail/detail-header';
import { DetailSummary } from '@/components/detail/detail-summary';
import { MoreSection } from '@/components/detail/more-section';
import { ResourceGate } from '@/components/detail/resource-gate';
import { PullToRefresh } from '@/components/ui/pull-to-refresh';
import { Screen, ScreenScrollView } from '@/components/ui/screen';
import { useConfirmation } from '@/hooks/use-confirmation';
import { useHistory, useResourceRefresh } from '@/hooks/use-history';
import type { RootScreenProps } from '@/types/navigation';
import type { Resource } from '@/types/resource';
import type { Server } from '@/types/server';

type ResourceDetailProps = {
  resource: Resource;
  server: Server;
};

/** The scroll offset at which the large title is behind the header. */
const TITLE_HIDDEN_OFFSET = 52;

function ResourceDetail({ resource, server }: ResourceDetailProps): ReactElement {
  const history = useHistory(resource);
  const { refresh, isRefreshing } = useResourceRefresh(resource);
  const confirmation = useConfirmation(resource);
  const [isTitleHidden, setIsTitleHidden] = useState(false);
  return (
    <Screen>
      <DetailHeader resource={resource} showsName={isTitleHidden} />
      <ScreenScrollView
        onScroll={({ nativeEvent }) =>
          setIsTitleHidden(nativeEvent.contentOffset.y > TITLE_HIDDEN_OFFSET)
        }
        refreshControl={<PullToRefresh refreshing={isRefreshing} onRefresh={refresh} />}
      >
        <DetailSummary resource={resource} server={server} history={history} />
        <ActionBar resource={resource} onRequest={confirmation.open} />
        {resource.kind === 'application' && (
          <DeploymentSections
            resource={resource}
            server={server}
            history={history}
            onRequest={confirmation.open}
          />
        )}
        {resource.containers.length > 0 && <ContainerList containers={resource.containers} />}
        <MoreSection resource={resource} server={server} />
      </ScreenScrollView>
      {confirmation.action && (
        <ActionDialog
          resource={resource}
          server={server}
          action={confirmation.action}
          onClose={confirmation.close}
        />
      )}
    </Screen>
  );
}

export function ResourceDetailScreen({ route }: RootScreenProps<'ResourceDetail'>): ReactElement {
  const { serverId, resourceUuid } = route.params;
  return (
    <ResourceGate serverId={serverId} resourceUuid={resourceUuid}>
      {(resource, server) => <ResourceDetail resource={resource} server={server} />}
    </ResourceGate>
  );
}
