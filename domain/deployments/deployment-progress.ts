import type { ActiveDeployment, DeploymentPhase } from '@/types/deployment';

export const PROGRESS_STEP_COUNT = 5;

const STEP_BY_PHASE: Record<DeploymentPhase, number> = {
  preparing: 1,
  cloning: 2,
  building: 3,
  pushing: 3,
  pulling: 3,
  starting: 4,
  healthCheck: 5,
  cleanup: 5,
};

/** How many segments of the progress bar are filled. 0 while the phase is unknown. */
export function getProgressStep({ phase }: Pick<ActiveDeployment, 'phase'>): number {
  return phase === null ? 0 : STEP_BY_PHASE[phase];
}
