import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ElapsedText } from '@/components/status/time-text';
import { AppText } from '@/components/ui/app-text';
import { getDurationSeconds, shortenCommit } from '@/domain/deployments/deployments';
import { describePhase } from '@/domain/text/resource-text';
import { useServerClock } from '@/hooks/use-clock';
import type { Deployment, DeploymentPhase } from '@/types/deployment';
import { formatDuration } from '@/utils/format-time';

type DeploymentSubtitleProps = {
  serverId: string;
  deployment: Deployment;
  phase: DeploymentPhase | null;
};

/** "Building 0:42 · c81e07b", or "Failed after 1:06 · c81e07b". It is nested in a text. */
export function DeploymentSubtitle({
  serverId,
  deployment,
  phase,
}: DeploymentSubtitleProps): ReactElement {
  const { t } = useTranslation();
  const { status, commit } = deployment;
  const duration = useServerClock(serverId, (nowMs) =>
    formatDuration(getDurationSeconds(deployment, nowMs)),
  );
  return (
    <>
      {status === 'queued' || status === 'in_progress' ? (
        <>
          <AppText variant="secondaryStrong" color="accent">
            {describePhase({ ...deployment, phase, isStalled: false }, t)}
          </AppText>{' '}
          <ElapsedText
            serverId={serverId}
            deployment={deployment}
            variant="code"
            color="textSecondary"
          />
        </>
      ) : (
        <>
          <AppText
            variant="secondaryStrong"
            color={status === 'failed' ? 'danger' : 'textSecondary'}
          >
            {t(`log.outcome.${status}`)}
          </AppText>{' '}
          {t(`log.duration.${status}`, { duration })}
        </>
      )}
      {commit !== null && (
        <>
          {' · '}
          <AppText variant="code" color="textSecondary">
            {shortenCommit(commit)}
          </AppText>
        </>
      )}
    </>
  );
}
