import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ServerList } from '@/components/servers/server-list';
import { Screen, ScreenScrollView } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';

export function ServerListScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader title={t('servers.title')} />
      <ScreenScrollView>
        <ServerList />
      </ScreenScrollView>
    </Screen>
  );
}
