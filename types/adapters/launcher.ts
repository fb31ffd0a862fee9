import type { Unsubscribe } from './system';

export interface QuickAction {
  id: 'overview' | 'incidents' | 'favourite';
  title: string;
  url: string;
}

export interface QuickActions {
  setActions(actions: QuickAction[]): Promise<void>;
  /** Also receives the action that launched the app, once. */
  onOpen(handler: (url: string) => void): Unsubscribe;
}

export interface BackgroundScheduler {
  setEnabled(isEnabled: boolean): Promise<void>;
}
