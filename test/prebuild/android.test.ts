import { existsSync } from 'node:fs';
import path from 'node:path';

import { NOTIFICATION_ICON, QUICK_ACTION_ICONS } from '@/constants/android-resources';
import { COLORS } from '@/constants/theme';

import { BUNDLE_IDENTIFIER } from './build-settings';
import {
  getProjectPath,
  readAndroidApplication,
  readAndroidManifest,
  readGradleProperty,
  readText,
  readXml,
} from './generated-project';

const RESOURCE_DIRECTORY = 'android/app/src/main/res';

async function readPermissions(state: 'requested' | 'removed'): Promise<string[]> {
  const { manifest } = await readAndroidManifest();
  return (manifest['uses-permission'] ?? [])
    .filter(({ $ }) => ($['tools:node'] === 'remove') === (state === 'removed'))
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
}

function buildNetworkSecurityConfig(cleartextTrafficPermitted: 'true' | 'false'): object {
  const certificates = [{ $: { src: 'system' } }, { $: { src: 'user' } }];
  return {
    'network-security-config': {
      'base-config': [{ $: { cleartextTrafficPermitted }, 'trust-anchors': [{ certificates }] }],
    },
  };
}

describe('application', () => {
  it('takes its id from the settings', () => {
    expect(readText('android/app/build.gradle')).toContain(`applicationId '${BUNDLE_IDENTIFIER}'`);
  });

  it('opens pierlight links', async () => {
    const { activity } = await readAndroidApplication();
    const linkData = activity?.[0]?.['intent-filter']?.flatMap((filter) => filter.data ?? []);

    expect(linkData).toContainEqual({ $: { 'android:scheme': 'pierlight' } });
  });

  it('is excluded from backups', async () => {
    expect((await readAndroidApplication()).$['android:allowBackup']).toBe('false');
  });
});

describe('permissions', () => {
  it('requests only network access, notifications and vibration', async () => {
    expect(await readPermissions('requested')).toEqual([
      'INTERNET',
      'POST_NOTIFICATIONS',
      'VIBRATE',
    ]);
  });

  it.each([
    'ACCESS_NOTIFICATION_POLICY',
    'ACCESS_WIFI_STATE',
    'FOREGROUND_SERVICE',
    'READ_EXTERNAL_STORAGE',
    'SCHEDULE_EXACT_ALARM',
    'USE_BIOMETRIC',
    'WRITE_EXTERNAL_STORAGE',
  ])('removes %s, which a library declares', async (permission) => {
    expect(await readPermissions('removed')).toContain(permission);
  });

  it.each(['ACCESS_NETWORK_STATE', 'RECEIVE_BOOT_COMPLETED', 'WAKE_LOCK'])(
    'keeps %s, which background refresh needs',
    async (permission) => {
      expect(await readPermissions('removed')).not.toContain(permission);
    },
  );
});

describe('network security config', () => {
  it('is referenced by the manifest', async () => {
    expect((await readAndroidApplication()).$['android:networkSecurityConfig']).toBe(
      '@xml/network_security_config',
    );
  });

  it('refuses HTTP and trusts user-installed CAs in a release build', async () => {
    expect(await readXml(`${RESOURCE_DIRECTORY}/xml/network_security_config.xml`)).toEqual(
      buildNetworkSecurityConfig('false'),
    );
  });

  it.each(['debug', 'debugOptimized'])('permits HTTP for Metro in a %s build', async (variant) => {
    expect(await readXml(`android/app/src/${variant}/res/xml/network_security_config.xml`)).toEqual(
      buildNetworkSecurityConfig('true'),
    );
  });
});

describe('Maven repositories', () => {
  it("include the directory that holds notifee's core", () => {
    const [repository] = JSON.parse(readGradleProperty('android.extraMavenRepos') ?? '[]');
    const directory = path.resolve(getProjectPath('android/app'), repository.url);

    expect(existsSync(path.join(directory, 'app/notifee/core/maven-metadata.xml'))).toBe(true);
  });
});

describe('resources', () => {
  it.each([
    `drawable-xxxhdpi/${NOTIFICATION_ICON}.png`,
    ...Object.values(QUICK_ACTION_ICONS).map((name) => `mipmap-anydpi-v26/${name}.xml`),
  ])('include %s, which an adapter names', (filePath) => {
    expect(existsSync(getProjectPath(`${RESOURCE_DIRECTORY}/${filePath}`))).toBe(true);
  });

  it('include a monochrome layer in the launcher icon', () => {
    expect(readText(`${RESOURCE_DIRECTORY}/mipmap-anydpi-v26/ic_launcher.xml`)).toContain(
      '<monochrome',
    );
  });

  it.each([
    ['values', COLORS.light.background],
    ['values-night', COLORS.dark.background],
  ])("use the theme's background for the splash screen in %s", (directory, color) => {
    expect(readText(`${RESOURCE_DIRECTORY}/${directory}/colors.xml`)).toContain(
      `<color name="splashscreen_background">${color}</color>`,
    );
  });
});
