import type { Deployment } from '@/types/deployment';

type OrderedDeployment = Pick<Deployment, 'id' | 'startedAt' | 'finishedAt'>;

export function hasStartedAfter(
  deployment: OrderedDeployment,
  other: OrderedDeployment | null,
): boolean {
  return other?.finishedAt
    ? Date.parse(deployment.startedAt) > Date.parse(other.finishedAt)
    : false;
}

/** Ids give the order, except that Coolify reuses them after its database has been restored. */
export function isLaterDeployment(
  deployment: OrderedDeployment,
  other: OrderedDeployment | null,
): boolean {
  return other === null || deployment.id > other.id || hasStartedAfter(deployment, other);
}
