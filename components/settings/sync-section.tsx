import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Banner } from '@/components/ui/banner';
import { Card } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { SectionLabel } from '@/components/ui/section-label';
import { useAppState } from '@/hooks/use-app-state';
import { useServices } from '@/hooks/use-services';

function SyncState(): ReactElement {
  const { t } = useTranslation();
  const { sync } = useServices();
  const { isAvailable, isOverQuota } = useStore(sync.status);
  const isPaused = useAppState(({ device }) => device.isSyncPaused);

  if (isPaused) {
    return (
      <Banner
        icon="cloud-offline-outline"
        title={t('sync.paused.title')}
        message={t('sync.paused.message')}
        action={{ label: t('sync.paused.action'), onPress: sync.resumeSync }}
      />
    );
  }
  if (isOverQuota) {
    return (
      <Banner
        icon="cloud-offline-outline"
        title={t('sync.full.title')}
        message={t('sync.full.message')}
      />
    );
  }
  return (
    <Card>
      <ListRow
        leading={<IconTile name={isAvailable ? 'cloud-done-outline' : 'cloud-offline-outline'} />}
        title={t(isAvailable ? 'sync.available.title' : 'sync.unavailable.title')}
        subtitle={t(isAvailable ? 'sync.available.message' : 'sync.unavailable.message')}
      />
    </Card>
  );
}

export function SyncSection(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <SectionLabel title={t('sync.title')} />
      <SyncState />
    </>
  );
}
