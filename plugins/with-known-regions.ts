import type { ExpoConfig } from 'expo/config';
import { withXcodeProject } from 'expo/config-plugins';

/** Expo's `locales` option does not add its languages to the project, whose catalogs need them. */
export default function withKnownRegions(config: ExpoConfig): ExpoConfig {
  return withXcodeProject(config, (modConfig) => {
    for (const language of Object.keys(config.locales ?? {})) {
      modConfig.modResults.addKnownRegion(language);
    }
    return modConfig;
  });
}
