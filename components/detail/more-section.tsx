import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CardList } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { SectionLabel } from '@/components/ui/section-label';
import { ToggleRow } from '@/components/ui/toggle-row';
import { useCoolify } from '@/hooks/use-coolify';
import { useIsMuted } from '@/hooks/use-is-muted';
import { useOpenUrl } from '@/hooks/use-open-url';
import { useServices } from '@/hooks/use-services';
import type { Resource } from '@/types/resource';
import type { Server } from '@/types/server';
import { joinLabels } from '@/utils/join-labels';

type MoreSectionProps = {
  resource: Resource;
  server: Server;
};

const LINK_ICON_SIZE = 17;
const HTTPS_PREFIX = /^https:\/\//;

export function MoreSection({ resource, server }: MoreSectionProps): ReactElement {
  const { t } = useTranslation();
  const { preferences } = useServices();
  const openUrl = useOpenUrl();
  const { pageUrl } = useCoolify(resource, server);
  const { siteUrl, hostName } = resource;
  const reference = { serverId: server.id, resourceUuid: resource.uuid };
  const isMuted = useIsMuted(reference);
  const linkIcon = <Icon name="open-outline" size={LINK_ICON_SIZE} color="textTertiary" />;

  return (
    <>
      <SectionLabel title={t('detail.more.title')} />
      <CardList>
        {siteUrl !== null && (
          <ListRow
            role="link"
            title={t('detail.more.openSite')}
            subtitle={siteUrl.replace(HTTPS_PREFIX, '')}
            leading={<IconTile name="globe-outline" />}
            trailing={linkIcon}
            onPress={() => openUrl(siteUrl)}
          />
        )}
        <ListRow
          role="link"
          title={t('detail.more.openCoolify')}
          subtitle={joinLabels(
            server.name,
            hostName !== null && t('detail.more.host', { host: hostName }),
          )}
          leading={<IconTile name="cloud-outline" />}
          trailing={linkIcon}
          onPress={() => openUrl(pageUrl)}
        />
        <ToggleRow
          icon="notifications-off-outline"
          title={t('detail.more.mute')}
          subtitle={t('detail.more.muteHint')}
          isOn={isMuted}
          onChange={(isOn) => preferences.setMuted(reference, isOn)}
        />
      </CardList>
    </>
  );
}
