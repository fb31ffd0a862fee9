import isEqual from 'fast-deep-equal';
import type { TFunction } from 'i18next';

import { buildLink } from '@/domain/links';
import { getDistinctName } from '@/domain/text/resource-text';
import type { AppState } from '@/store/app-store';
import { selectActiveServer, selectResource, selectResources } from '@/store/selectors';
import type { QuickAction } from '@/types/adapters/launcher';
import type { Resource } from '@/types/resource';

import {
  createSurfaceUpdater,
  type SurfaceDependencies,
  type SurfaceService,
} from './surfaces/surface-updater';

/** The one that was starred first. The Overview's order would change with each deployment. */
function selectFirstFavourite(state: AppState, serverId: string): Resource | undefined {
  const [favourite] = Object.values(state.syncRecords)
    .filter((record) => record.type === 'favourite')
    .filter((record) => record.isFavourite && record.serverId === serverId)
    .sort((first, second) => first.updatedAtMs - second.updatedAtMs)
    .flatMap((record) => selectResource(state, record) ?? []);
  return favourite;
}

function buildActions(state: AppState, t: TFunction): QuickAction[] {
  const serverId = selectActiveServer(state)?.id;
  if (serverId === undefined) return [];
  const tabActions: QuickAction[] = [
    { id: 'overview', title: t('overview.tab'), url: buildLink({ screen: 'overview' }) },
    { id: 'incidents', title: t('incidents.title'), url: buildLink({ screen: 'incidents' }) },
  ];
  const favourite = selectFirstFavourite(state, serverId);
  if (!favourite) return tabActions;
  const title = getDistinctName(favourite, selectResources(state, serverId));
  const url = buildLink({ screen: 'resource', serverId, resourceUuid: favourite.uuid });
  return [...tabActions, { id: 'favourite', title, url }];
}

export function createQuickActionService(dependencies: SurfaceDependencies): SurfaceService {
  const { adapters, store, locale } = dependencies;
  let shownActions: QuickAction[] | null = null;

  async function updateQuickActions(): Promise<void> {
    const actions = buildActions(store.getState(), locale.getLocale().t);
    if (!isEqual(actions, shownActions)) await adapters.quickActions?.setActions(actions);
    shownActions = actions;
  }

  return createSurfaceUpdater(dependencies, updateQuickActions);
}
