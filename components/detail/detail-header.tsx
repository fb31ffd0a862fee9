import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FavouriteButton } from '@/components/status/favourite-button';
import { IconButton } from '@/components/ui/icon-button';
import { ScreenHeader } from '@/components/ui/screen-header';
import { useOpenUrl } from '@/hooks/use-open-url';
import type { Resource } from '@/types/resource';

type DetailHeaderProps = {
  resource: Resource;
  /** True once the large title has scrolled out of view. */
  showsName: boolean;
};

export function DetailHeader({ resource, showsName }: DetailHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openUrl = useOpenUrl();
  const { serverId, uuid: resourceUuid, kind, name, siteUrl } = resource;
  return (
    <ScreenHeader
      title={showsName ? name : undefined}
      actions={
        <>
          {kind === 'application' && (
            <IconButton
              icon="terminal-outline"
              label={t('detail.more.runtimeLog')}
              onPress={() => navigation.navigate('RuntimeLog', { serverId, resourceUuid })}
            />
          )}
          {siteUrl !== null && (
            <IconButton
              icon="open-outline"
              label={t('detail.more.openSiteOf', { name })}
              onPress={() => openUrl(siteUrl)}
            />
          )}
          <FavouriteButton resource={resource} variant="circle" />
        </>
      }
    />
  );
}
