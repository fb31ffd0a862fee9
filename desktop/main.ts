import * as electron from 'electron';
import { createRequire } from 'node:module';
import path from 'node:path';

import { startDesktopApp } from './main/start-desktop-app';

const addonPath = path.join(process.resourcesPath, 'icloud_store.node');

startDesktopApp(electron, {
  platform: process.platform,
  argv: process.argv,
  executablePath: process.execPath,
  loadICloudAddon: () => createRequire(__filename)(addonPath),
}).catch((error: unknown) => {
  electron.dialog.showErrorBox(electron.app.name, String(error));
  electron.app.exit(1);
});
