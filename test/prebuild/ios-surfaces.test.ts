import { existsSync } from 'node:fs';

import { COLORS } from '@/constants/theme';
import { listSwiftFiles, readSource } from '@/test/swift/swift-sources';

import { APPLE_TEAM_ID, BUNDLE_IDENTIFIER } from './build-settings';
import {
  getProjectPath,
  readPlist,
  readReleaseBuildSettings,
  readText,
  readXcodeProject,
  readXcodeTarget,
} from './generated-project';

const WIDGET_TARGET = 'PierlightWidget';
const ASSET_DIRECTORY = 'targets/widget/Assets.xcassets';

interface CatalogEntry {
  localizations: Record<string, { stringUnit: { value: string }; stringSet: { values: string[] } }>;
}

function listObjects(type: string) {
  const objectsById = readXcodeProject().hash.project.objects[type];
  return Object.keys(objectsById)
    .filter((id) => !id.endsWith('_comment'))
    .map((id) => objectsById[id]);
}

function findInSources(directory: string, pattern: RegExp): string[] {
  const source = listSwiftFiles(directory).map(readSource).join('\n');
  return [...new Set([...source.matchAll(pattern)].map(([, text]) => text))];
}

/** Converts Swift's interpolations to the placeholders of a string catalog. */
function toCatalogKey(literal: string): string {
  return literal.replace(/\\\(\\?\.\$?(\w+)\)/g, '${$1}');
}

function readCatalog(relativePath: string): Record<string, CatalogEntry> {
  return JSON.parse(readText(relativePath)).strings;
}

describe('widget target', () => {
  it("is signed by the app's team, under the app's identifier", () => {
    expect(readReleaseBuildSettings(WIDGET_TARGET)).toMatchObject({
      PRODUCT_BUNDLE_IDENTIFIER: `${BUNDLE_IDENTIFIER}.widget`,
      DEVELOPMENT_TEAM: APPLE_TEAM_ID,
    });
  });

  it('is a WidgetKit extension', () => {
    expect(readPlist('targets/widget/Info.plist').NSExtension).toEqual({
      NSExtensionPointIdentifier: 'com.apple.widgetkit-extension',
    });
  });

  it('is embedded in the app', () => {
    const files = listObjects('PBXCopyFilesBuildPhase').flatMap((phase) => phase.files);

    expect(files).toMatchObject([{ comment: expect.stringContaining(`${WIDGET_TARGET}.appex`) }]);
  });

  it('compiles targets/widget', () => {
    expect(readXcodeTarget(WIDGET_TARGET)).toMatchObject({
      fileSystemSynchronizedGroups: [{ comment: 'widget' }],
    });
  });

  it("has the app's App Group and no other entitlement", () => {
    const entitlementsPath = readReleaseBuildSettings(WIDGET_TARGET).CODE_SIGN_ENTITLEMENTS;

    expect(readPlist(`ios/${entitlementsPath}`)).toEqual({
      'com.apple.security.application-groups': [`group.${BUNDLE_IDENTIFIER}`],
    });
  });

  it('shares each file of _shared with the app', () => {
    const exceptionSet = listObjects('PBXFileSystemSynchronizedBuildFileExceptionSet').find(
      ({ target_comment: targetName }) => targetName === 'Pierlight',
    );

    expect(exceptionSet.membershipExceptions.map((file) => `targets/widget/${file}`)).toEqual(
      listSwiftFiles('targets/widget/_shared').sort(),
    );
  });

  it('declares no tracking and no collected data', () => {
    expect(readPlist('targets/widget/PrivacyInfo.xcprivacy')).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
    });
  });

  it.each(findInSources('targets', /Color\("(\w+)"\)/g))('takes %s from the theme', (name) => {
    const token = name.replace(/^theme./, (prefix) => prefix.slice(-1).toLowerCase());
    const { colors } = JSON.parse(readText(`${ASSET_DIRECTORY}/${name}.colorset/Contents.json`));
    const hexColors = colors.map(({ color: { components } }) => {
      const channels = [components.red, components.green, components.blue];
      const bytes = Buffer.from(channels.map((channel) => Math.round(channel * 255)));
      return `#${bytes.toString('hex').toUpperCase()}`;
    });

    expect(hexColors).toEqual([COLORS.light[token], COLORS.dark[token]]);
  });

  it('has the logo', () => {
    expect(existsSync(getProjectPath(`${ASSET_DIRECTORY}/logo.imageset/3x.png`))).toBe(true);
  });
});

describe('app target', () => {
  it('supports Live Activities', () => {
    expect(readPlist('ios/Pierlight/Info.plist').NSSupportsLiveActivities).toBe(true);
  });

  it('offers Status, Deploy and Restart as App Shortcuts', () => {
    const shortcutIntents = findInSources('native/ios', /\bintent: (\w+)\(\)/g);

    expect(shortcutIntents).toEqual(['StatusIntent', 'DeployAppIntent', 'RestartAppIntent']);
    expect(findInSources('native/ios', /struct (\w+): AppIntent/g)).toEqual(
      expect.arrayContaining(shortcutIntents),
    );
  });

  // Expo registers an inline module by its file name.
  it.each(findInSources('native/ios', /^ +Name\("(\w+)"\)/gm))('has a file for %s', (name) => {
    expect(readText(`native/ios/${name}.swift`)).toContain(`final class ${name}: Module`);
  });
});

describe('localisations', () => {
  it('are known to the project', () => {
    expect(listObjects('PBXProject')[0].knownRegions).toEqual(expect.arrayContaining(['en', 'de']));
  });

  it.each([
    {
      directory: 'targets/widget',
      pattern: /(?:Text|configurationDisplayName|description)\("([^"]+)"/g,
    },
    {
      directory: 'native/ios/intents',
      pattern:
        /(?:(?:[tT]itle|Dialog):|(?:Resource|Representation|case \w+) =|(?:Description|Summary)\()\s*"([A-Z][^"]+)"/g,
    },
  ])('translate each text of $directory into German', ({ directory, pattern }) => {
    const catalog = readCatalog(`${directory}/Localizable.xcstrings`);
    const translatedKeys = Object.keys(catalog).filter(
      (key) => catalog[key].localizations.de.stringUnit.value,
    );

    expect(translatedKeys.sort()).toEqual(
      findInSources(directory, pattern).map(toCatalogKey).sort(),
    );
  });

  describe('of the App Shortcuts', () => {
    const phraseSets = Object.values(readCatalog('native/ios/intents/AppShortcuts.xcstrings'));
    const listPhrases = (language: string): string[] =>
      phraseSets.flatMap(({ localizations }) => localizations[language].stringSet.values);
    const listPlaceholders = (phrase: string) => phrase.match(/\$\{\w+\}/g);

    it('have each phrase of the source', () => {
      const phrases = findInSources('native/ios', /"(.*\\\(\.applicationName\).*)"/g);

      expect(listPhrases('en').sort()).toEqual(phrases.map(toCatalogKey).sort());
    });

    it('have a German phrase with the same placeholders for each', () => {
      expect(listPhrases('de').map(listPlaceholders)).toEqual(
        listPhrases('en').map(listPlaceholders),
      );
    });
  });
});
