import type { Resource } from '@/types/resource';

/** A running, healthy app. Its uuid is its name unless one is given. */
export function createTestResource(fields: Partial<Resource> = {}): Resource {
  const name = fields.name ?? 'storefront';
  return {
    serverId: 'server',
    uuid: name,
    name,
    kind: 'application',
    status: 'running',
    failureReason: null,
    containerState: 'running',
    health: 'healthy',
    hasCrashed: false,
    hostName: 'primary',
    isHostReachable: true,
    environmentId: null,
    environment: null,
    branch: 'main',
    buildPack: 'nixpacks',
    siteUrl: null,
    containers: [],
    activeDeployment: null,
    lastDeployment: null,
    liveDeployment: null,
    lastDeployAt: null,
    usualDurationSeconds: null,
    ...fields,
  };
}
