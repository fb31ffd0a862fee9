import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withPlugins, withStringsXml } from 'expo/config-plugins';
import type { WithAndroidWidgetsParams } from 'react-native-android-widget';

import { ANDROID_WIDGET_NAME } from '../constants/android-resources';
import { FONTS } from '../constants/theme';
import { MINUTE_MS } from '../constants/time';
import englishStrings from '../locales/native/en.json';

/** The name that the library gives to the widget's description. */
const DESCRIPTION_KEY = 'widget_statuswidget_description';
const DESCRIPTION = englishStrings.android[DESCRIPTION_KEY];

const WIDGET_OPTIONS: WithAndroidWidgetsParams = {
  fonts: [FONTS.regular, FONTS.semibold, FONTS.extrabold].map(
    (fontFamily) => `./assets/fonts/${fontFamily.toLowerCase()}.ttf` as const,
  ),
  widgets: [
    {
      name: ANDROID_WIDGET_NAME,
      label: 'Pierlight',
      description: DESCRIPTION,
      previewImage: './assets/images/widget-preview.png',
      minWidth: '130dp',
      minHeight: '140dp',
      targetCellWidth: 4,
      targetCellHeight: 2,
      resizeMode: 'horizontal|vertical',
      // The shortest period that Android allows. It lets the widget go stale without a poll.
      updatePeriodMillis: 30 * MINUTE_MS,
    },
  ],
};

/** The library marks the description as untranslatable, but `locales/native` translates it. */
function withTranslatableDescription(config: ExpoConfig): ExpoConfig {
  return withStringsXml(config, (modConfig) => {
    const item = { $: { name: DESCRIPTION_KEY, translatable: 'true' }, _: DESCRIPTION };
    modConfig.modResults = AndroidConfig.Strings.setStringItem([item], modConfig.modResults);
    return modConfig;
  });
}

export default function withAndroidWidget(config: ExpoConfig): ExpoConfig {
  // Mods run in reverse order, so the library writes the description first.
  return withPlugins(config, [
    withTranslatableDescription,
    ['react-native-android-widget', WIDGET_OPTIONS],
  ]);
}
