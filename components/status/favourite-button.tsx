import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/icon-button';
import { useIsFavourite } from '@/hooks/use-resources';
import { useServices } from '@/hooks/use-services';
import type { Resource } from '@/types/resource';

type FavouriteButtonProps = {
  resource: Resource;
  variant: 'circle' | 'plain';
};

export function FavouriteButton({ resource, variant }: FavouriteButtonProps): ReactElement {
  const { t } = useTranslation();
  const { preferences, adapters } = useServices();
  const { serverId, uuid: resourceUuid, name } = resource;
  const isFavourite = useIsFavourite({ serverId, resourceUuid });

  function toggleFavourite(): void {
    adapters.haptics?.play('selection');
    preferences.setFavourite({ serverId, resourceUuid }, !isFavourite);
  }

  return (
    <IconButton
      variant={variant}
      icon={isFavourite ? 'star' : 'star-outline'}
      color={isFavourite ? 'text' : 'textTertiary'}
      label={t(isFavourite ? 'common.removeFavourite' : 'common.addFavourite', { name })}
      onPress={toggleFavourite}
    />
  );
}
