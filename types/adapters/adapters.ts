import type { BackgroundScheduler, QuickActions } from './launcher';
import type { Fetch } from './network';
import type { NotificationScheduler } from './notifications';
import type { KeyValueStore, SecretStore } from './storage';
import type { LiveActivities, VoiceIntents, Widgets } from './surfaces';
import type { SyncStore } from './sync';
import type {
  AppLifecycle,
  Clipboard,
  DeviceInfo,
  FileExporter,
  Haptics,
  LoginItem,
  UrlHandler,
} from './system';

/** What an entry hands to `createServices`. It leaves out the capabilities its platform lacks. */
export interface Adapters {
  fetch: Fetch;
  secretStore: SecretStore;
  keyValueStore: KeyValueStore;
  syncStore: SyncStore;
  lifecycle: AppLifecycle;
  device: DeviceInfo;
  clipboard: Clipboard;
  fileExporter: FileExporter;
  urlHandler: UrlHandler;
  notifications: NotificationScheduler;
  haptics?: Haptics;
  quickActions?: QuickActions;
  backgroundScheduler?: BackgroundScheduler;
  widgets?: Widgets;
  liveActivities?: LiveActivities;
  voiceIntents?: VoiceIntents;
  loginItem?: LoginItem;
}
