import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';

type HostBannerProps = {
  /** Null for a host whose name is unknown. */
  hostName: string | null;
};

/** Says that Coolify cannot reach one of its hosts. */
export function HostBanner({ hostName }: HostBannerProps): ReactElement {
  const { t } = useTranslation();
  const title =
    hostName === null
      ? t('overview.unnamedHostUnreachable')
      : t('overview.hostUnreachable', { host: hostName });
  return (
    <Banner
      icon="cloud-offline-outline"
      title={title}
      message={t('overview.hostUnreachableMessage')}
    />
  );
}
