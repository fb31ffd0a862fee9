import type { ExpoConfig } from 'expo/config';
import { CodeGenerator, withAppDelegate } from 'expo/config-plugins';

/** Each is inserted `offset` lines after its anchor. Prebuild fails if an anchor is missing. */
const INSERTIONS = [
  {
    tag: 'headless-start',
    anchor: /reactNativeFactory = factory/,
    offset: 1,
    newSrc: '    scheduleHeadlessStart()',
  },
  {
    tag: 'quick-actions',
    anchor: /\/\/ Linking API/,
    offset: 0,
    newSrc: `  public override func application(
    _ application: UIApplication,
    performActionFor shortcutItem: UIApplicationShortcutItem,
    completionHandler: @escaping (Bool) -> Void
  ) {
    completionHandler(openQuickAction(shortcutItem))
  }`,
  },
];

/** Connects the generated app delegate to `native/ios/SceneLifecycle.swift`. */
export default function withSceneLifecycle(config: ExpoConfig): ExpoConfig {
  return withAppDelegate(config, (modConfig) => {
    for (const insertion of INSERTIONS) {
      modConfig.modResults.contents = CodeGenerator.mergeContents({
        ...insertion,
        src: modConfig.modResults.contents,
        comment: '//',
      }).contents;
    }
    return modConfig;
  });
}
