import { requireNativeModule } from 'expo';

import type { Widgets } from '@/types/adapters/surfaces';

/** Implemented by `native/ios/WidgetModule.swift`. */
interface WidgetModule {
  showSnapshot(json: string): Promise<void>;
}

export function createIosWidgets(): Widgets {
  const nativeModule = requireNativeModule<WidgetModule>('WidgetModule');
  return { showSnapshot: (snapshot) => nativeModule.showSnapshot(JSON.stringify(snapshot)) };
}
