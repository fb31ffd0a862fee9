import { readFileSync } from 'node:fs';

import { version } from '@/package.json';

import { APPLE_TEAM_ID, BUNDLE_IDENTIFIER } from './build-settings';
import {
  getProjectPath,
  readPlist,
  readReleaseBuildSettings,
  readText,
  readXcodeTarget,
} from './generated-project';

const PNG_COLOR_TYPE_OFFSET = 25;
const PNG_COLOR_TYPE_RGB = 2;

describe('app target', () => {
  const buildSettings = readReleaseBuildSettings('Pierlight');

  it('takes its bundle identifier and team from the settings', () => {
    expect(buildSettings).toMatchObject({
      PRODUCT_BUNDLE_IDENTIFIER: expect.stringContaining(BUNDLE_IDENTIFIER),
      DEVELOPMENT_TEAM: APPLE_TEAM_ID,
    });
  });

  it('targets iOS 18 on iPhone and iPad', () => {
    expect(buildSettings).toMatchObject({
      IPHONEOS_DEPLOYMENT_TARGET: '18.0',
      TARGETED_DEVICE_FAMILY: '"1,2"',
    });
  });

  it('compiles native/ios', () => {
    expect(readXcodeTarget('Pierlight')).toMatchObject({
      fileSystemSynchronizedGroups: expect.arrayContaining([
        expect.objectContaining({ comment: 'native/ios' }),
      ]),
    });
  });

  it('has an icon without an alpha channel', () => {
    const icon = readFileSync(
      getProjectPath('ios/Pierlight/Images.xcassets/AppIcon.appiconset/App-Icon-1024x1024@1x.png'),
    );

    expect(icon[PNG_COLOR_TYPE_OFFSET]).toBe(PNG_COLOR_TYPE_RGB);
  });
});

describe('scene life cycle', () => {
  const appDelegate = readText('ios/Pierlight/AppDelegate.swift');

  it('is adopted, as Xcode 27 requires', () => {
    expect(readPlist('ios/Pierlight/Info.plist').UIApplicationSceneManifest).toMatchObject({
      UISceneConfigurations: {
        UIWindowSceneSessionRoleApplication: [
          { UISceneDelegateClassName: 'EXExpoAppSceneDelegate' },
        ],
      },
    });
  });

  it.each(['scheduleHeadlessStart', 'openQuickAction'])(
    'has the app delegate call %s of SceneLifecycle.swift',
    (methodName) => {
      expect(appDelegate).toContain(`${methodName}(`);
      expect(readText('native/ios/SceneLifecycle.swift')).toContain(`  func ${methodName}(`);
    },
  );
});

describe('entitlements', () => {
  const entitlements = readPlist('ios/Pierlight/Pierlight.entitlements');

  it('derives the App Group from the bundle identifier', () => {
    expect(entitlements['com.apple.security.application-groups']).toEqual([
      `group.${BUNDLE_IDENTIFIER}`,
    ]);
  });

  it('enables iCloud key-value storage', () => {
    expect(entitlements['com.apple.developer.ubiquity-kvstore-identifier']).toBe(
      `$(TeamIdentifierPrefix)${BUNDLE_IDENTIFIER}`,
    );
  });

  it('declares the container that the iCloud availability check needs', () => {
    expect(entitlements['com.apple.developer.ubiquity-container-identifiers']).toEqual([
      `iCloud.${BUNDLE_IDENTIFIER}`,
    ]);
  });

  it('does not request push notifications', () => {
    expect(entitlements['aps-environment']).toBeUndefined();
  });

  it('keeps the default data protection, which background refresh needs while locked', () => {
    expect(entitlements['com.apple.developer.default-data-protection']).toBeUndefined();
  });
});

describe('Info.plist', () => {
  const infoPlist = readPlist('ios/Pierlight/Info.plist');

  it('has the version of package.json', () => {
    expect(infoPlist.CFBundleShortVersionString).toBe(version);
  });

  it('registers the pierlight scheme', () => {
    expect(infoPlist.CFBundleURLTypes).toContainEqual({
      CFBundleURLSchemes: expect.arrayContaining(['pierlight']),
    });
  });

  it('permits the background task and no other background mode', () => {
    expect(infoPlist).toMatchObject({
      UIBackgroundModes: ['fetch', 'processing'],
      BGTaskSchedulerPermittedIdentifiers: ['com.expo.modules.backgroundtask.processing'],
    });
  });

  it('keeps App Transport Security on', () => {
    expect(infoPlist.NSAppTransportSecurity).toMatchObject({ NSAllowsArbitraryLoads: false });
  });

  it('follows the system appearance', () => {
    expect(infoPlist.UIUserInterfaceStyle).toBe('Automatic');
  });

  it('asks for no protected resource except the local network', () => {
    const usageKeys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));

    expect(usageKeys).toEqual(['NSLocalNetworkUsageDescription']);
  });

  it.each([
    ['en', 'local network'],
    ['de', 'lokalen Netzwerk'],
  ])('explains local network access in %s', (language, expectedText) => {
    expect(infoPlist.CFBundleLocalizations).toContain(language);
    expect(readText(`ios/Pierlight/Supporting/${language}.lproj/InfoPlist.strings`)).toContain(
      expectedText,
    );
  });
});

describe('privacy manifest', () => {
  const privacyManifest = readPlist('ios/Pierlight/PrivacyInfo.xcprivacy');

  it('declares no tracking and no collected data', () => {
    expect(privacyManifest).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
    });
  });

  it("gives the reasons for the app's and the App Group's user defaults", () => {
    expect(privacyManifest.NSPrivacyAccessedAPITypes).toContainEqual({
      NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryUserDefaults',
      NSPrivacyAccessedAPITypeReasons: ['CA92.1', '1C8F.1'],
    });
  });
});
