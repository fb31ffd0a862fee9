import type { TFunction } from 'i18next';

import type { ActiveDeployment, Deployment } from '@/types/deployment';
import type { Resource } from '@/types/resource';

import { isProductionDeployment } from '../deployments/deployments';

/** The one word that describes a resource, each with its own label and icon. */
export type DisplayState =
  | 'deploying'
  | 'stalled'
  | 'deployFailed'
  | 'crashed'
  | 'hostUnreachable'
  | 'unhealthy'
  | 'restarting'
  | 'degraded'
  | 'starting'
  | 'running'
  | 'stopped'
  | 'paused'
  | 'unknown';

const DEFAULT_ENVIRONMENT_NAME = 'production';

export function getDisplayState(resource: Resource): DisplayState {
  const { status, failureReason, containerState, health, activeDeployment } = resource;
  if (status === 'deploying') return 'deploying';
  if (failureReason) return failureReason;
  if (health === 'unhealthy') {
    const isExplained = containerState === 'restarting' || containerState === 'degraded';
    return isExplained ? containerState : 'unhealthy';
  }
  if (activeDeployment?.isStalled) return 'stalled';
  return containerState === 'exited' ? 'stopped' : containerState;
}

/** "Shop" for the production environment, otherwise "Shop / staging". */
export function describeLocation({ environment }: Pick<Resource, 'environment'>): string | null {
  if (!environment) return null;
  const { projectName, name } = environment;
  return name === DEFAULT_ENVIRONMENT_NAME ? projectName : `${projectName} / ${name}`;
}

/** The name, followed by the location when another of `resources` has the same name. */
export function getDistinctName(resource: Resource, resources: Resource[]): string {
  const location = describeLocation(resource);
  const isAmbiguous = resources.some(
    ({ uuid, name }) => name === resource.name && uuid !== resource.uuid,
  );
  return isAmbiguous && location ? `${resource.name} (${location})` : resource.name;
}

export function describePhase({ status, phase }: ActiveDeployment, t: TFunction): string {
  return t(`status.phase.${status === 'queued' ? 'queued' : (phase ?? 'unknown')}`);
}

export function describePreview(deployment: Deployment, t: TFunction): string | null {
  if (isProductionDeployment(deployment)) return null;
  return t('status.preview', { number: deployment.pullRequestId });
}
