import { buildResourcePageUrl } from '@/services/coolify/coolify-pages';
import { findActionWarning, getServerFeatures } from '@/services/coolify/coolify-version';
import type { ActionType, ActionWarning } from '@/types/action';
import type { Resource } from '@/types/resource';
import type { Server } from '@/types/server';

import { useAppState } from './use-app-state';

interface CoolifyInfo extends ReturnType<typeof getServerFeatures> {
  version: string | null;
  findWarning(actionType: ActionType): ActionWarning | null;
  pageUrl: string;
  rollbackPageUrl: string;
}

/** What the server's Coolify version can do with `resource`, and where its pages are. */
export function useCoolify(resource: Resource, { id, baseUrl }: Server): CoolifyInfo {
  const version = useAppState(({ monitors }) => monitors[id]?.version ?? null);
  return {
    ...getServerFeatures(version),
    version,
    findWarning: (actionType) => findActionWarning(actionType, resource, version),
    pageUrl: buildResourcePageUrl(baseUrl, resource),
    rollbackPageUrl: buildResourcePageUrl(baseUrl, resource, 'rollback'),
  };
}
