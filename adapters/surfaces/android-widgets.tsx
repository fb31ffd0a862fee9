import {
  registerWidgetTaskHandler,
  requestWidgetUpdate,
  type WidgetInfo,
  type WidgetRepresentation,
} from 'react-native-android-widget';

import { ANDROID_WIDGET_NAME } from '@/constants/android-resources';
import { COLORS } from '@/constants/theme';
import { getWidgetEntry } from '@/domain/surfaces/widget-snapshot';
import type { Widgets } from '@/types/adapters/surfaces';
import type { WidgetSnapshot } from '@/types/widget-snapshot';

import { StatusWidget } from './android-widget/status-widget';

function renderSnapshot(snapshot: WidgetSnapshot, size: WidgetInfo): WidgetRepresentation {
  const entry = getWidgetEntry(snapshot, Date.now());
  return {
    light: <StatusWidget entry={entry} size={size} colors={COLORS.light} />,
    dark: <StatusWidget entry={entry} size={size} colors={COLORS.dark} />,
  };
}

/**
 * Redraws a widget when it is added or resized, and every 30 minutes. Call it at the entry's module
 * scope, because Android runs the task without screens. On iOS the task never runs.
 */
export function defineAndroidWidgetTask(getSnapshot: () => Promise<WidgetSnapshot>): void {
  registerWidgetTaskHandler(async ({ widgetAction, widgetInfo, renderWidget }) => {
    if (widgetAction === 'WIDGET_DELETED') return;
    renderWidget(renderSnapshot(await getSnapshot(), widgetInfo));
  });
}

export function createAndroidWidgets(): Widgets {
  return {
    showSnapshot: (snapshot) =>
      requestWidgetUpdate({
        widgetName: ANDROID_WIDGET_NAME,
        renderWidget: (widgetInfo) => renderSnapshot(snapshot, widgetInfo),
      }),
  };
}
