import type { ExpoConfig } from 'expo/config';
import { withDangerousMod } from 'expo/config-plugins';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

interface AndroidResource {
  /** Relative to `android/app/src`. */
  filePath: string;
  contents: string | Buffer;
}

export function withAndroidResource(
  config: ExpoConfig,
  { filePath, contents }: AndroidResource,
): ExpoConfig {
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const outputPath = path.join(modConfig.modRequest.platformProjectRoot, 'app/src', filePath);
      await mkdir(path.dirname(outputPath), { recursive: true });
      await writeFile(outputPath, contents);
      return modConfig;
    },
  ]);
}
