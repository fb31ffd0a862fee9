/** Packages the built app for the system that runs this script. Run it from desktop/. */
import { build as buildPackage } from 'electron-builder';
import { execFileSync } from 'node:child_process';
import { existsSync, writeFileSync } from 'node:fs';
import { build as buildPlist } from 'plist';

import {
  ENTITLEMENTS_PATH,
  getEntitlements,
  getPackageConfig,
  readICloudSigning,
} from './package-config';

const SETTINGS_PATH = '../.env.local';

if (existsSync(SETTINGS_PATH)) process.loadEnvFile(SETTINGS_PATH);
const signing = process.platform === 'darwin' ? readICloudSigning(process.env) : null;

if (signing) {
  // Node-API is ABI-stable, so a build for Node loads in Electron too.
  execFileSync('node-gyp', ['rebuild', '--directory=icloud'], { stdio: 'inherit' });
  writeFileSync(ENTITLEMENTS_PATH, buildPlist(getEntitlements(signing)));
}

void buildPackage({
  config: getPackageConfig(signing, process.env.PIERLIGHT_HOMEPAGE),
  publish: 'never',
});
