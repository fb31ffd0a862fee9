import type { ExpoConfig } from 'expo/config';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { withAndroidResource } from './with-android-resource';
import { NOTIFICATION_ICON } from '../constants/android-resources';

/** 96 px, which is the 24 dp of a status bar icon at xxxhdpi. Android scales it for other densities. */
const IMAGE_PATH = path.join(__dirname, '../assets/images/notification-icon.png');

export default function withNotificationIcon(config: ExpoConfig): ExpoConfig {
  return withAndroidResource(config, {
    filePath: `main/res/drawable-xxxhdpi/${NOTIFICATION_ICON}.png`,
    contents: readFileSync(IMAGE_PATH),
  });
}
