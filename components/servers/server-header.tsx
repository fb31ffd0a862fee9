import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/icon-button';
import { HeaderBar } from '@/components/ui/screen-header';
import { useRefresh } from '@/hooks/use-refresh';
import type { Server } from '@/types/server';

import { ServerSwitcher } from './server-switcher';

type ServerHeaderProps = {
  server: Server;
  /** The servers that the button refreshes. */
  shownServerIds: string[];
  /** More `IconButton`s. */
  children?: ReactNode;
};

/** The header of the Overview and of Incidents. Its button refreshes without a gesture. */
export function ServerHeader({
  server,
  shownServerIds,
  children,
}: ServerHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { refresh, isRefreshing } = useRefresh(shownServerIds);
  return (
    <HeaderBar>
      <ServerSwitcher server={server} />
      <IconButton
        icon="refresh"
        label={t('common.refresh')}
        isBusy={isRefreshing}
        onPress={refresh}
      />
      {children}
    </HeaderBar>
  );
}
