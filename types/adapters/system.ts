export type Unsubscribe = () => void;

export interface AppLifecycle {
  isInForeground(): boolean;
  onForegroundChange(listener: (isInForeground: boolean) => void): Unsubscribe;
  /** Fires when the network returns or the device wakes. It only triggers a poll. */
  onReconnect(listener: () => void): Unsubscribe;
}

export interface DeviceInfo {
  appVersion: string;
  /** BCP 47 tags, most preferred first. */
  getLanguageTags(): string[];
  /** Null when the system does not say. */
  uses24HourClock(): boolean | null;
  createUuid(): string;
}

export interface Haptics {
  play(feedback: 'selection' | 'impact' | 'success' | 'error'): void;
}

export interface Clipboard {
  /** Rejects when the system refuses the text. */
  copyText(text: string): Promise<void>;
}

export interface FileExporter {
  /** Opens the share sheet or a save dialog for a text file named `fileName`. */
  exportTextFile(fileName: string, text: string): Promise<void>;
}

export interface UrlHandler {
  /** The `pierlight://` link that launched the app. */
  getInitialUrl(): Promise<string | null>;
  onUrl(listener: (url: string) => void): Unsubscribe;
  openExternalUrl(url: string): Promise<void>;
}

export interface LoginItem {
  setEnabled(isEnabled: boolean): Promise<void>;
}
