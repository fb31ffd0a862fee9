import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { KIND_ICONS } from '@/components/status/state-appearance';
import { AppText } from '@/components/ui/app-text';
import { CardList } from '@/components/ui/card';
import type { IconName } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { SectionLabel } from '@/components/ui/section-label';
import { isStopped } from '@/domain/resources/available-actions';
import { describeContainer } from '@/domain/text/detail-text';
import type { ContainerStatus, Resource } from '@/types/resource';

type ContainerListProps = {
  containers: Resource['containers'];
};

function getContainerIcon(container: ContainerStatus): IconName {
  if (container.health === 'unhealthy') return 'pulse-outline';
  return isStopped(container) ? 'pause-outline' : KIND_ICONS.application;
}

export function ContainerList({ containers }: ContainerListProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <SectionLabel title={t('detail.containers')} />
      <CardList>
        {containers.map((container, index) => {
          const isUnhealthy = container.health === 'unhealthy';
          return (
            <ListRow
              // A service's application and its database can have the same name.
              key={index}
              title={container.name}
              leading={
                <IconTile
                  name={getContainerIcon(container)}
                  tone={isUnhealthy ? 'danger' : 'neutral'}
                />
              }
              subtitle={
                <AppText
                  variant={isUnhealthy ? 'secondaryStrong' : 'secondary'}
                  color={isUnhealthy ? 'danger' : 'textSecondary'}
                >
                  {describeContainer(container, t)}
                </AppText>
              }
            />
          );
        })}
      </CardList>
    </>
  );
}
