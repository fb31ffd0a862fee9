import type { Configuration, MacConfiguration } from 'electron-builder';

import nativeText from '@/locales/native/en.json';
import { version } from '@/package.json';

import { APP_ID, LINK_SCHEME } from '../identifiers';

export const ENTITLEMENTS_PATH = 'dist/entitlements.plist';

/** What a macOS build needs in order to share the phone's iCloud store. */
interface ICloudSigning {
  teamId: string;
  phoneBundleId: string;
  provisioningProfilePath: string;
}

type Settings = Record<string, string | undefined>;

/** Null without a profile, because macOS refuses to start an app whose entitlements have none. */
export function readICloudSigning(settings: Settings): ICloudSigning | null {
  const provisioningProfilePath = settings.PIERLIGHT_MAC_PROVISIONING_PROFILE?.trim();
  const teamId = settings.PIERLIGHT_APPLE_TEAM_ID?.trim();
  const phoneBundleId = settings.PIERLIGHT_BUNDLE_IDENTIFIER?.trim();
  if (!provisioningProfilePath) return null;
  if (!teamId || !phoneBundleId) {
    throw new Error(
      'PIERLIGHT_MAC_PROVISIONING_PROFILE needs PIERLIGHT_APPLE_TEAM_ID and PIERLIGHT_BUNDLE_IDENTIFIER.',
    );
  }
  return { teamId, phoneBundleId, provisioningProfilePath };
}

function getMacBundleId({ phoneBundleId }: ICloudSigning): string {
  return `${phoneBundleId}.desktop`;
}

export function getEntitlements(
  signing: ICloudSigning,
): Record<string, boolean | string | string[]> {
  const { teamId, phoneBundleId } = signing;
  const containerIds = [`iCloud.${phoneBundleId}`];
  return {
    'com.apple.security.cs.allow-jit': true,
    'com.apple.application-identifier': `${teamId}.${getMacBundleId(signing)}`,
    'com.apple.developer.team-identifier': teamId,
    'com.apple.developer.ubiquity-kvstore-identifier': `${teamId}.${phoneBundleId}`,
    // As on the phone, the empty container is what makes the iCloud account visible.
    'com.apple.developer.icloud-services': ['CloudDocuments'],
    'com.apple.developer.icloud-container-identifiers': containerIds,
    'com.apple.developer.ubiquity-container-identifiers': containerIds,
  };
}

function getICloudOptions(signing: ICloudSigning): MacConfiguration {
  return {
    appId: getMacBundleId(signing),
    entitlements: ENTITLEMENTS_PATH,
    provisioningProfile: signing.provisioningProfilePath,
    extraResources: [{ from: 'icloud/build/Release/icloud_store.node', to: 'icloud_store.node' }],
  };
}

export function getPackageConfig(signing: ICloudSigning | null, homepage?: string): Configuration {
  return {
    appId: APP_ID,
    extraMetadata: { version, homepage },
    directories: { buildResources: 'assets', output: 'dist/packages' },
    files: ['dist/main.js', 'dist/preload.js', 'dist/renderer/**', 'assets/menu-bar/**'],
    protocols: { name: 'Pierlight', schemes: [LINK_SCHEME] },
    publish: null,
    // Otherwise any local program could run code as Pierlight, and so read its keychain entry.
    electronFuses: {
      runAsNode: false,
      enableNodeOptionsEnvironmentVariable: false,
      enableNodeCliInspectArguments: false,
      enableEmbeddedAsarIntegrityValidation: true,
      onlyLoadAppFromAsar: true,
      grantFileProtocolExtraPrivileges: false,
      resetAdHocDarwinSignature: true,
    },
    mac: {
      target: 'dmg',
      category: 'public.app-category.developer-tools',
      extendInfo: {
        LSUIElement: true,
        NSLocalNetworkUsageDescription: nativeText.ios.NSLocalNetworkUsageDescription,
      },
      ...(signing && getICloudOptions(signing)),
    },
    win: { target: 'nsis' },
    // An AppImage would turn Chromium's sandbox off where user namespaces are restricted.
    linux: {
      target: 'deb',
      category: 'Development',
      executableName: 'pierlight',
      maintainer: 'Pierlight',
    },
  };
}
