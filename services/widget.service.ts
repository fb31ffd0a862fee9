import { getNextWidgetSnapshot } from '@/domain/surfaces/widget-snapshot';
import { decodeStoredValue, encodeStoredValue } from '@/store/stored-format';
import { type WidgetSnapshot, widgetSnapshotSchema } from '@/types/widget-snapshot';

import { selectActiveServerState } from './surfaces/server-states';
import {
  createSurfaceUpdater,
  type SurfaceDependencies,
  type SurfaceService,
} from './surfaces/surface-updater';

const SNAPSHOT_KEY = 'widget';

export interface WidgetService extends SurfaceService {
  /** What the widgets should show now. Android asks for it when it redraws one. */
  getSnapshot(): Promise<WidgetSnapshot>;
}

export function createWidgetService(dependencies: SurfaceDependencies): WidgetService {
  const { adapters, store, locale } = dependencies;
  const { widgets, keyValueStore } = adapters;
  /** Also stored, so that a background launch does not reload the same content. */
  let shownSnapshot: WidgetSnapshot | null = null;

  async function readStoredSnapshot(): Promise<WidgetSnapshot | null> {
    const text = await keyValueStore.getItem(SNAPSHOT_KEY).catch(() => null);
    const decoded = decodeStoredValue(text ?? '', widgetSnapshotSchema);
    return decoded.status === 'valid' ? decoded.data : null;
  }

  async function getSnapshot(): Promise<WidgetSnapshot> {
    shownSnapshot ??= await readStoredSnapshot();
    const serverState = selectActiveServerState(store.getState());
    return getNextWidgetSnapshot(serverState, shownSnapshot, locale.getLocale());
  }

  async function updateWidgets(): Promise<void> {
    if (!widgets) return;
    const snapshot = await getSnapshot();
    if (snapshot === shownSnapshot) return;
    await widgets.showSnapshot(snapshot);
    shownSnapshot = snapshot;
    await keyValueStore.setItem(SNAPSHOT_KEY, encodeStoredValue(snapshot));
  }

  const updater = createSurfaceUpdater(dependencies, updateWidgets);
  return {
    ...updater,
    getSnapshot: () => updater.waitUntilIdle().then(getSnapshot),
  };
}
