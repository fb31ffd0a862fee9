import { EventEmitter } from 'node:events';

import type { QuickAction } from '@/types/adapters/launcher';
import type { LiveActivity } from '@/types/live-activity';
import type { VoiceApp, VoiceStatus } from '@/types/voice';
import type { WidgetSnapshot } from '@/types/widget-snapshot';

export function createFakeWidgets() {
  const snapshots: WidgetSnapshot[] = [];
  return {
    snapshots,
    showSnapshot: jest.fn(async (snapshot: WidgetSnapshot) => void snapshots.push(snapshot)),
  };
}

/** `running` is by deployment uuid. Deleting an entry stands for the user's dismissal. */
export function createFakeLiveActivities() {
  const running = new Map<string, LiveActivity>();
  const ended: LiveActivity[] = [];
  const showActivity = async (activity: LiveActivity) =>
    void running.set(activity.target.deploymentUuid, activity);
  return {
    running,
    ended,
    listActivities: async () => [...running.values()].map(({ target }) => target),
    setChannelName: jest.fn(async (_name: string) => undefined),
    canStartActivity: jest.fn(async () => true),
    startActivity: jest.fn(showActivity),
    updateActivity: jest.fn(showActivity),
    async endActivity(activity: LiveActivity) {
      running.delete(activity.target.deploymentUuid);
      ended.push(activity);
    },
    removeActivity: async (deploymentUuid: string) => void running.delete(deploymentUuid),
  };
}

export function createFakeVoiceIntents() {
  const events = new EventEmitter();
  const stored = { apps: [] as VoiceApp[], status: null as VoiceStatus | null };
  const pendingActions: unknown[] = [];
  return {
    stored,
    setApps: jest.fn(async (apps: VoiceApp[]) => void (stored.apps = apps)),
    setStatus: async (status: VoiceStatus) => void (stored.status = status),
    takePendingAction: async () => pendingActions.pop() ?? null,
    onPendingAction(listener: () => void) {
      events.on('action', listener);
      return () => void events.off('action', listener);
    },
    requestAction(pendingAction: unknown) {
      pendingActions.push(pendingAction);
      events.emit('action');
    },
  };
}

export function createFakeQuickActions() {
  return {
    setActions: jest.fn(async (_actions: QuickAction[]) => undefined),
    onOpen: () => () => undefined,
  };
}
