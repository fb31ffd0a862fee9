// Expo transpiles only this file. tsx loads the TypeScript that it and the plugins import.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { QUICK_ACTION_ICONS } from './constants/android-resources';
import { COLORS } from './constants/theme';
import englishStrings from './locales/native/en.json';
import { version } from './package.json';

const BUNDLE_IDENTIFIER = process.env.PIERLIGHT_BUNDLE_IDENTIFIER?.trim() || 'app.pierlight.mobile';
const APPLE_TEAM_ID = process.env.PIERLIGHT_APPLE_TEAM_ID?.trim() || undefined;
const APP_GROUP = `group.${BUNDLE_IDENTIFIER}`;
const ICLOUD_CONTAINER = `iCloud.${BUNDLE_IDENTIFIER}`;

const LOCALES = { en: './locales/native/en.json', de: './locales/native/de.json' };
const SPLASH_IMAGE_WIDTH = 112;

/** Gradle resolves this path from `android/app`. */
const NOTIFEE_MAVEN_DIRECTORY = '../../node_modules/@notifee/react-native/android/libs';

/** Permissions that the template or a library declares for features that the app does not use. */
const BLOCKED_ANDROID_PERMISSIONS = [
  // Expo's template and expo-file-system
  'SYSTEM_ALERT_WINDOW',
  'READ_EXTERNAL_STORAGE',
  'WRITE_EXTERNAL_STORAGE',
  // notifee
  'ACCESS_NOTIFICATION_POLICY',
  'BROADCAST_CLOSE_SYSTEM_DIALOGS',
  'FOREGROUND_SERVICE',
  'SCHEDULE_EXACT_ALARM',
  // netinfo
  'ACCESS_WIFI_STATE',
  // expo-secure-store, through androidx.biometric
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
].map((name) => `android.permission.${name}`);

const ios: ExpoConfig['ios'] = {
  bundleIdentifier: BUNDLE_IDENTIFIER,
  appleTeamId: APPLE_TEAM_ID,
  deploymentTarget: '18.0',
  supportsTablet: true,
  config: { usesNonExemptEncryption: false },
  infoPlist: { ...englishStrings.ios, NSSupportsLiveActivities: true },
  entitlements: {
    'com.apple.security.application-groups': [APP_GROUP],
    'com.apple.developer.ubiquity-kvstore-identifier': `$(TeamIdentifierPrefix)${BUNDLE_IDENTIFIER}`,
    // The container stays empty. Without one, `ubiquityIdentityToken` can be nil for a signed-in user.
    'com.apple.developer.icloud-services': ['CloudDocuments'],
    'com.apple.developer.icloud-container-identifiers': [ICLOUD_CONTAINER],
    'com.apple.developer.ubiquity-container-identifiers': [ICLOUD_CONTAINER],
  },
  privacyManifests: {
    NSPrivacyTracking: false,
    NSPrivacyTrackingDomains: [],
    NSPrivacyCollectedDataTypes: [],
    NSPrivacyAccessedAPITypes: [
      {
        // The app's own defaults, and those of the App Group.
        NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryUserDefaults',
        NSPrivacyAccessedAPITypeReasons: ['CA92.1', '1C8F.1'],
      },
      {
        // The age of exported logs in the app's container.
        NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryFileTimestamp',
        NSPrivacyAccessedAPITypeReasons: ['C617.1'],
      },
    ],
  },
};

const android: ExpoConfig['android'] = {
  package: BUNDLE_IDENTIFIER,
  // Tokens cannot be restored on another device, and the cached server data must stay on this one.
  allowBackup: false,
  adaptiveIcon: {
    backgroundImage: './assets/images/adaptive-background.png',
    foregroundImage: './assets/images/adaptive-foreground.png',
    monochromeImage: './assets/images/adaptive-monochrome.png',
  },
  permissions: ['android.permission.POST_NOTIFICATIONS'],
  blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
};

const androidQuickActionIcons = Object.fromEntries(
  Object.entries(QUICK_ACTION_ICONS).map(([actionId, resourceName]) => [
    resourceName,
    {
      foregroundImage: `./assets/images/quick-action-${actionId}.png`,
      backgroundColor: COLORS.light.accentSurface,
    },
  ]),
);

const config: ExpoConfig = {
  name: 'Pierlight',
  slug: 'pierlight',
  scheme: 'pierlight',
  version,
  platforms: ['ios', 'android'],
  icon: './assets/images/icon.png',
  userInterfaceStyle: 'automatic',
  primaryColor: COLORS.light.accent,
  locales: LOCALES,
  ios,
  android,
  experiments: { inlineModules: { watchedDirectories: ['native/ios'] } },
  plugins: [
    '@bacons/apple-targets',
    'expo-background-task',
    [
      'expo-build-properties',
      {
        android: { extraMavenRepos: [NOTIFEE_MAVEN_DIRECTORY] },
        // An app that is built with Xcode 27 terminates at launch without the scene life cycle.
        ios: { enableSceneSupport: true },
      },
    ],
    ['expo-localization', { supportedLocales: Object.keys(LOCALES) }],
    ['expo-quick-actions', { androidIcons: androidQuickActionIcons }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/images/splash.png',
        imageWidth: SPLASH_IMAGE_WIDTH,
        backgroundColor: COLORS.light.background,
        dark: { image: './assets/images/splash.png', backgroundColor: COLORS.dark.background },
      },
    ],
    './plugins/with-android-widget',
    './plugins/with-known-regions',
    './plugins/with-network-security-config',
    './plugins/with-notification-icon',
    './plugins/with-scene-lifecycle',
  ],
};

export default config;
