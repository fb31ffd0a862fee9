import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LargeTitle } from '@/components/ui/screen-header';
import { countFailedPreviews, describeCounts, getHeadline } from '@/domain/text/server-summary';
import { useResources } from '@/hooks/use-resources';
import { useServerStatus } from '@/hooks/use-servers';
import type { IncidentGroup } from '@/types/incident';

type OverviewTitleProps = {
  serverId: string;
  cards: IncidentGroup[];
};

export function OverviewTitle({ serverId, cards }: OverviewTitleProps): ReactElement {
  const { t } = useTranslation();
  const resources = useResources(serverId);
  const { hasSnapshot, isLoading, isCurrent } = useServerStatus(serverId);
  // The blank subtitle holds the line that the counts will take.
  if (isLoading) return <LargeTitle title={t('overview.checking')} subtitle=" " />;
  if (!hasSnapshot || resources.length === 0) return <LargeTitle title={t('overview.tab')} />;

  const failedPreviewCount = countFailedPreviews(cards);
  const summary = describeCounts(resources, t);
  return (
    <LargeTitle
      title={getHeadline({ resources, failedPreviewCount, isCurrent }, t)}
      subtitle={isCurrent ? summary : t('overview.lastKnown', { summary })}
    />
  );
}
