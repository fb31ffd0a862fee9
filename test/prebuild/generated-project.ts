import { AndroidConfig, IOSConfig, XML } from 'expo/config-plugins';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import plist from 'plist';

/** Resolves a path in the temporary project that global-setup.ts generated. */
export function getProjectPath(relativePath = ''): string {
  const projectDirectory = process.env.PREBUILD_DIRECTORY;
  if (!projectDirectory)
    throw new Error('PREBUILD_DIRECTORY is not set. Run npm run test:prebuild.');
  return path.join(projectDirectory, relativePath);
}

export function readText(relativePath: string): string {
  return readFileSync(getProjectPath(relativePath), 'utf8');
}

export function readPlist(relativePath: string): plist.PlistObject {
  return plist.parse(readText(relativePath)) as plist.PlistObject;
}

export function readXml(relativePath: string): Promise<XML.XMLObject> {
  return XML.parseXMLAsync(readText(relativePath));
}

export function readAndroidManifest(): Promise<AndroidConfig.Manifest.AndroidManifest> {
  return AndroidConfig.Manifest.readAndroidManifestAsync(
    getProjectPath('android/app/src/main/AndroidManifest.xml'),
  );
}

export async function readAndroidApplication(): Promise<AndroidConfig.Manifest.ManifestApplication> {
  return AndroidConfig.Manifest.getMainApplicationOrThrow(await readAndroidManifest());
}

export function readGradleProperty(key: string): string | undefined {
  const properties = AndroidConfig.Properties.parsePropertiesFile(
    readText('android/gradle.properties'),
  );
  return properties.filter((item) => item.type === 'property').find((item) => item.key === key)
    ?.value;
}

export function readXcodeProject(): ReturnType<typeof IOSConfig.XcodeUtils.getPbxproj> {
  return IOSConfig.XcodeUtils.getPbxproj(getProjectPath());
}

export function readReleaseBuildSettings(targetName: string): Record<string, unknown> {
  const [, configuration] = IOSConfig.XcodeUtils.getBuildConfigurationForListIdAndName(
    readXcodeProject(),
    {
      configurationListId: readXcodeTarget(targetName).buildConfigurationList,
      buildConfiguration: 'Release',
    },
  );
  return configuration.buildSettings;
}

export function readXcodeTarget(targetName: string) {
  return IOSConfig.Target.findNativeTargetByName(readXcodeProject(), targetName)[1];
}
