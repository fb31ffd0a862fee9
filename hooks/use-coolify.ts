import { buildResourcePageUrl } from '@/services/coolify/coolify-pages';
import { canRestartBuildNewCode, getServerFeatures } from '@/services/coolify/coolify-version';
import type { Resource } from '@/types/resource';
import type { Server } from '@/types/server';

import { useAppState } from './use-app-state';

interface CoolifyInfo extends ReturnType<typeof getServerFeatures> {
  version: string | null;
  canRestartShipNewCode: boolean;
  pageUrl: string;
  rollbackPageUrl: string;
}

/** What the server's Coolify version can do with `resource`, and where its pages are. */
export function useCoolify(resource: Resource, { id, baseUrl }: Server): CoolifyInfo {
  const version = useAppState(({ monitors }) => monitors[id]?.version ?? null);
  return {
    ...getServerFeatures(version),
    version,
    canRestartShipNewCode:
      resource.kind === 'application' && canRestartBuildNewCode(version, resource.buildPack),
    pageUrl: buildResourcePageUrl(baseUrl, resource),
    rollbackPageUrl: buildResourcePageUrl(baseUrl, resource, 'rollback'),
  };
}
