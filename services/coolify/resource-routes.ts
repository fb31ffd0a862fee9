import type { ResourceKind } from '@/types/resource';

/** The first path segment of each kind's routes. */
export const RESOURCE_ROUTES: Record<ResourceKind, string> = {
  application: 'applications',
  service: 'services',
  database: 'databases',
};
