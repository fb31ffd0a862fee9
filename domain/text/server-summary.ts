import type { TFunction } from 'i18next';

import type { IncidentGroup } from '@/types/incident';
import type { Resource } from '@/types/resource';
import { joinLabels } from '@/utils/join-labels';

import { isProductionDeployment } from '../deployments/deployments';
import { countByUrgency } from '../resources/urgency';

export function countFailedPreviews(cards: IncidentGroup[]): number {
  return cards.filter(
    ({ newest }) => newest.state === 'open' && !isProductionDeployment(newest.deployment),
  ).length;
}

interface HeadlineInput {
  resources: Resource[];
  failedPreviewCount: number;
  /** False when the data is stale or the server cannot be reached. */
  isCurrent: boolean;
}

/** Answers "is everything all right?". Only current data can say that it is. */
export function getHeadline(input: HeadlineInput, t: TFunction): string {
  const { resources, failedPreviewCount, isCurrent } = input;
  const { failing, deploying } = countByUrgency(resources);
  if (failing > 0) return t('status.headline.attention', { count: failing });
  if (!isCurrent) return t('status.headline.outdated');
  if (deploying > 1) return t('status.headline.deployingMany', { count: deploying });
  const deployingResource = resources.find(({ status }) => status === 'deploying');
  if (deployingResource) return t('status.headline.deployingOne', { name: deployingResource.name });
  if (failedPreviewCount > 0) {
    return t('status.headline.previewFailed', { count: failedPreviewCount });
  }
  return t(resources.length > 0 ? 'status.headline.quiet' : 'status.headline.empty');
}

/** "1 deploying · 2 failing · 9 quiet", or "6 running · 1 stopped" when all is quiet. */
export function describeCounts(resources: Resource[], t: TFunction): string {
  const { deploying, failing, quiet } = countByUrgency(resources);
  const running = resources.filter(({ status }) => status === 'running').length;
  const stopped = resources.filter(({ status }) => status === 'stopped').length;
  const counts =
    running + stopped === resources.length && failing === 0
      ? ([
          ['running', running],
          ['stopped', stopped],
        ] as const)
      : ([
          ['deploying', deploying],
          ['failing', failing],
          ['quiet', quiet],
        ] as const);
  return joinLabels(
    ...counts.map(([name, count]) => count > 0 && t(`status.count.${name}`, { count })),
  );
}
