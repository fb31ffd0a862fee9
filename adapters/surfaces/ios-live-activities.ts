import { requireNativeModule } from 'expo';

import type { LiveActivities } from '@/types/adapters/surfaces';
import type { AppLifecycle } from '@/types/adapters/system';

/** Implemented by `native/ios/LiveActivityModule.swift`. */
interface LiveActivityModule {
  areActivitiesEnabled(): Promise<boolean>;
  listActivities(): Promise<string>;
  startActivity(json: string): Promise<void>;
  updateActivity(json: string): Promise<void>;
  endActivity(json: string): Promise<void>;
  removeActivity(deploymentUuid: string): Promise<void>;
}

export function createIosLiveActivities(lifecycle: AppLifecycle): LiveActivities {
  const nativeModule = requireNativeModule<LiveActivityModule>('LiveActivityModule');
  return {
    listActivities: async () => JSON.parse(await nativeModule.listActivities()),
    // Without a push server, ActivityKit starts an activity only in the foreground.
    canStartActivity: async () => lifecycle.isInForeground() && nativeModule.areActivitiesEnabled(),
    startActivity: (activity) => nativeModule.startActivity(JSON.stringify(activity)),
    updateActivity: (activity) => nativeModule.updateActivity(JSON.stringify(activity)),
    endActivity: (activity) => nativeModule.endActivity(JSON.stringify(activity)),
    removeActivity: (deploymentUuid) => nativeModule.removeActivity(deploymentUuid),
  };
}
