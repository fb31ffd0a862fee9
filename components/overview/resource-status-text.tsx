import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getStateAppearance } from '@/components/status/state-appearance';
import { AppText } from '@/components/ui/app-text';
import { TONES } from '@/constants/theme';
import { describeLocation, describePhase, describePreview } from '@/domain/text/resource-text';
import type { Resource } from '@/types/resource';
import { formatDuration } from '@/utils/format-time';
import { joinLabels } from '@/utils/join-labels';

type ResourceStatusTextProps = {
  resource: Resource;
};

function describeStatus(resource: Resource, t: TFunction): { label: string; note: string } {
  const { state } = getStateAppearance(resource);
  const { activeDeployment, usualDurationSeconds } = resource;
  if (state === 'deploying' && activeDeployment) {
    const usualDuration =
      usualDurationSeconds !== null &&
      activeDeployment.kind === 'deploy' &&
      t('status.usually', { duration: formatDuration(usualDurationSeconds) });
    const note = joinLabels(describePreview(activeDeployment, t), usualDuration);
    return { label: describePhase(activeDeployment, t), note };
  }
  const isStillRunning =
    state === 'deployFailed' &&
    resource.containerState === 'running' &&
    resource.health !== 'unhealthy';
  return {
    label: t(`status.state.${state}`),
    note: isStillRunning ? t('status.stillRunning') : '',
  };
}

/** "Deploy failed · still up · Shop". Only the first part is coloured. */
export function ResourceStatusText({ resource }: ResourceStatusTextProps): ReactElement {
  const { t } = useTranslation();
  const { tone } = getStateAppearance(resource);
  const { label, note } = describeStatus(resource, t);
  const details = joinLabels(note, describeLocation(resource));
  return (
    <>
      <AppText
        variant={tone === 'neutral' ? 'secondary' : 'secondaryStrong'}
        color={TONES[tone].foreground}
      >
        {label}
      </AppText>
      {details !== '' && ` · ${details}`}
    </>
  );
}
