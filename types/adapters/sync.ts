import type { Unsubscribe } from './system';

export type SyncChangeReason = 'serverChange' | 'initialSync' | 'quotaViolation' | 'accountChange';

/** A key-value replica that the platform carries between the user's devices. */
export interface SyncStore {
  isAvailable(): Promise<boolean>;
  getEntries(): Promise<Record<string, string>>;
  setEntry(key: string, value: string): Promise<void>;
  removeEntry(key: string): Promise<void>;
  onExternalChange(listener: (reason: SyncChangeReason) => void): Unsubscribe;
}
