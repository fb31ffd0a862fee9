import type { TFunction } from 'i18next';

import type { Deployment } from '@/types/deployment';
import type { ContainerStatus, Environment } from '@/types/resource';
import { formatDuration } from '@/utils/format-time';
import { joinLabels } from '@/utils/join-labels';

import { describePreview } from './resource-text';
import { type DeployTimes, getEndedDurationSeconds } from '../deployments/deploy-times';

/** "Shop · production". Unlike a row of the Overview, it always names the environment. */
export function describeEnvironment({ projectName, name }: Environment): string {
  return joinLabels(projectName, name);
}

/** The commit message, which is missing before the clone and for an image. */
export function getDeploymentTitle({ message, kind }: Deployment, t: TFunction): string {
  return message ?? t(`detail.history.kind.${kind}`);
}

/** What sets it apart from a production build, such as "Rollback". Empty when nothing does. */
export function describeDeploymentKind(deployment: Deployment, t: TFunction): string {
  const { kind, message } = deployment;
  // Without a message the title already names the kind.
  const isKindShown = kind !== 'deploy' && message !== null;
  return joinLabels(
    isKindShown && t(`detail.history.kind.${kind}`),
    describePreview(deployment, t),
  );
}

/** "1:47", "Failed after 1:06" or "Cancelled". */
export function describeEnding(deployment: Deployment, t: TFunction): string {
  if (deployment.status === 'cancelled') return t('detail.history.cancelled');
  const duration = formatDuration(getEndedDurationSeconds(deployment));
  return deployment.status === 'failed' ? t('detail.history.failedAfter', { duration }) : duration;
}

/** "Running · Healthy". The other states already say whether the container is healthy. */
export function describeContainer(
  { containerState, health }: ContainerStatus,
  t: TFunction,
): string {
  const hasHealth = containerState === 'running' && health !== 'unknown';
  return joinLabels(
    t(`status.state.${containerState === 'exited' ? 'stopped' : containerState}`),
    hasHealth && t(`detail.health.${health}`),
  );
}

/** The chart's caption, and the summary that a screen reader speaks in place of its bars. */
export function describeDeployTimes(
  { bars, usualSeconds, shortestSeconds, longestSeconds, failedCount }: DeployTimes,
  t: TFunction,
): { caption: string; summary: string } {
  const total = bars.length;
  const caption = joinLabels(
    usualSeconds !== null && t('status.usually', { duration: formatDuration(usualSeconds) }),
    failedCount > 0 && t('detail.chart.failedCount', { count: failedCount, total }),
  );
  const summary = t('detail.chart.summary', {
    total,
    shortest: formatDuration(shortestSeconds),
    longest: formatDuration(longestSeconds),
  });
  return { caption, summary };
}
