import isEqual from 'fast-deep-equal';
import type { TFunction } from 'i18next';

import { buildLink } from '@/domain/links';
import { getDistinctName } from '@/domain/text/resource-text';
import type { AppState, AppStore } from '@/store/app-store';
import { selectActiveServer, selectResource, selectResources } from '@/store/selectors';
import { watchState } from '@/store/watch-state';
import type { Adapters } from '@/types/adapters/adapters';
import type { QuickAction } from '@/types/adapters/launcher';
import type { Resource } from '@/types/resource';

import type { LocaleService } from './locale.service';

export interface QuickActionService {
  /** Follows the language, the active server and its favourites. Call it once. */
  watchActions(): void;
}

interface QuickActionServiceDependencies {
  adapters: Pick<Adapters, 'quickActions'>;
  store: AppStore;
  locale: LocaleService;
}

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

export function createQuickActionService({
  adapters: { quickActions },
  store,
  locale,
}: QuickActionServiceDependencies): QuickActionService {
  let currentActions: QuickAction[] | null = null;

  function updateActions(): void {
    const actions = buildActions(store.getState(), locale.getLocale().t);
    if (isEqual(actions, currentActions)) return;
    currentActions = actions;
    quickActions
      ?.setActions(actions)
      .catch((error: unknown) => console.warn('setActions failed.', error));
  }

  return {
    watchActions() {
      watchState(
        store,
        (state) => [selectActiveServer(state), state.syncRecords, state.resources],
        updateActions,
      );
      locale.onLocaleChange(updateActions);
    },
  };
}
