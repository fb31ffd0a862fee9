import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { OverviewEmptyState } from '@/components/overview/overview-empty-state';
import { OverviewFooter } from '@/components/overview/overview-footer';
import { OverviewHeader } from '@/components/overview/overview-header';
import { ResourceList } from '@/components/overview/resource-list';
import { SearchBar } from '@/components/overview/search-bar';
import { ServerHeader } from '@/components/servers/server-header';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { searchResources } from '@/domain/resources/resource-search';
import { useRefresh } from '@/hooks/use-refresh';
import { useResources } from '@/hooks/use-resources';
import { useActiveServer, useServerStatus } from '@/hooks/use-servers';
import type { Server } from '@/types/server';

type ServerOverviewProps = {
  server: Server;
};

function ServerOverview({ server }: ServerOverviewProps): ReactElement {
  const { t } = useTranslation();
  const resources = useResources(server.id);
  const { isLoading } = useServerStatus(server.id);
  const refresh = useRefresh([server.id]);
  /** Null while the search is closed. */
  const [query, setQuery] = useState<string | null>(null);
  // The first poll fills the list in steps, and rows would jump between groups.
  const shownResources = useMemo(
    () => (isLoading ? [] : searchResources(resources, query ?? '')),
    [isLoading, resources, query],
  );

  return (
    <Screen>
      {query === null ? (
        <ServerHeader server={server} shownServerIds={[server.id]}>
          <IconButton
            icon="search"
            label={t('common.search')}
            isDisabled={shownResources.length === 0}
            onPress={() => setQuery('')}
          />
        </ServerHeader>
      ) : (
        <SearchBar query={query} onChangeQuery={setQuery} onClose={() => setQuery(null)} />
      )}
      <ResourceList
        resources={shownResources}
        header={query === null ? <OverviewHeader server={server} /> : null}
        emptyState={<OverviewEmptyState server={server} unmatchedQuery={query} />}
        footer={<OverviewFooter serverId={server.id} />}
        {...refresh}
      />
    </Screen>
  );
}

export function OverviewScreen(): ReactElement | null {
  const server = useActiveServer();
  return server ? <ServerOverview key={server.id} server={server} /> : null;
}
