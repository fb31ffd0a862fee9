import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, realpathSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { APPLE_TEAM_ID, BUNDLE_IDENTIFIER } from './build-settings';

const REPOSITORY_ROOT = path.join(__dirname, '../..');
const EXCLUDED_NAMES = ['.git', '.expo', 'node_modules', 'ios', 'android', 'dist', 'coverage'];

function copyProject(outputDirectory: string): void {
  cpSync(REPOSITORY_ROOT, outputDirectory, {
    recursive: true,
    filter: (source) => !EXCLUDED_NAMES.includes(path.relative(REPOSITORY_ROOT, source)),
  });
  symlinkSync(
    path.join(REPOSITORY_ROOT, 'node_modules'),
    path.join(outputDirectory, 'node_modules'),
    'junction',
  );
}

function runPrebuild(projectDirectory: string): void {
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'prebuild', '--no-install'], {
    cwd: projectDirectory,
    stdio: 'pipe',
    env: {
      ...process.env,
      CI: '1',
      EXPO_OFFLINE: '1',
      EXPO_NO_DOTENV: '1',
      EXPO_NO_TELEMETRY: '1',
      PIERLIGHT_APPLE_TEAM_ID: APPLE_TEAM_ID,
      PIERLIGHT_BUNDLE_IDENTIFIER: BUNDLE_IDENTIFIER,
    },
  });
}

/** Generates both native projects once, in a copy, because prebuild writes into the project. */
export default function setUpPrebuild(): void {
  const projectDirectory = realpathSync(mkdtempSync(path.join(tmpdir(), 'pierlight-prebuild-')));
  try {
    copyProject(projectDirectory);
    runPrebuild(projectDirectory);
  } catch (error) {
    // Jest skips the teardown after a failed setup.
    rmSync(projectDirectory, { recursive: true });
    throw error;
  }
  process.env.PREBUILD_DIRECTORY = projectDirectory;
}
