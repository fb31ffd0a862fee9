import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CardList } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { SectionLabel } from '@/components/ui/section-label';

const STATEMENTS = [
  { key: 'network', icon: 'lock-closed-outline' },
  { key: 'secrets', icon: 'key-outline' },
  { key: 'sync', icon: 'cloud-outline' },
  { key: 'notifications', icon: 'notifications-outline' },
] as const;

export function PrivacyStatement(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <SectionLabel title={t('about.privacy')} />
      <CardList>
        {STATEMENTS.map(({ key, icon }) => (
          <ListRow
            key={key}
            leading={<IconTile name={icon} />}
            title={t(`about.statements.${key}.title`)}
            subtitle={t(`about.statements.${key}.message`)}
          />
        ))}
      </CardList>
    </>
  );
}
