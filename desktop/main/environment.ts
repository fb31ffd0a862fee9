import type { ICloudAddon } from './sync-store';

/** What the main process takes from Node's `process`. */
export interface Environment {
  platform: NodeJS.Platform;
  argv: string[];
  executablePath: string;
  /** Throws where the add-on was not built. */
  loadICloudAddon(): ICloudAddon;
}
