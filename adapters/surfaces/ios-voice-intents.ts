import { requireNativeModule } from 'expo';

import type { VoiceIntents } from '@/types/adapters/surfaces';

/** Implemented by `native/ios/VoiceModule.swift`. */
interface VoiceModule {
  setApps(json: string): Promise<void>;
  setStatus(json: string): Promise<void>;
  takePendingAction(): Promise<string>;
  addListener(name: 'onPendingAction', listener: () => void): { remove(): void };
}

export function createIosVoiceIntents(): VoiceIntents {
  const nativeModule = requireNativeModule<VoiceModule>('VoiceModule');
  return {
    setApps: (apps) => nativeModule.setApps(JSON.stringify(apps)),
    setStatus: (status) => nativeModule.setStatus(JSON.stringify(status)),
    takePendingAction: async () => JSON.parse(await nativeModule.takePendingAction()),
    onPendingAction(listener) {
      const subscription = nativeModule.addListener('onPendingAction', listener);
      return () => subscription.remove();
    },
  };
}
