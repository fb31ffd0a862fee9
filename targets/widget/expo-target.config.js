// app.config.ts has registered tsx, which lets this file require TypeScript.
const { COLORS } = require('../../constants/theme');

/** The names that Theme.swift looks up, with their tokens in the app's theme. */
const COLOR_TOKENS = {
  themeCard: 'card',
  themeBorder: 'border',
  themeText: 'text',
  themeTextSecondary: 'textSecondary',
  themeAccent: 'accent',
  themeDanger: 'danger',
  themeWarning: 'warning',
};

/** @type {import('@bacons/apple-targets/app.plugin').ConfigFunction} */
module.exports = (config) => ({
  type: 'widget',
  name: 'PierlightWidget',
  displayName: config.name,
  // SharedStore.swift derives the App Group from this suffix.
  bundleIdentifier: '.widget',
  deploymentTarget: config.ios.deploymentTarget,
  entitlements: {
    'com.apple.security.application-groups':
      config.ios.entitlements['com.apple.security.application-groups'],
  },
  // As 3x it is 96 points wide. ActivityKit refuses an image that is larger than the activity.
  images: { logo: { '3x': '../../assets/images/logo.png' } },
  colors: Object.fromEntries(
    Object.entries(COLOR_TOKENS).map(([name, token]) => [
      name,
      { light: COLORS.light[token], dark: COLORS.dark[token] },
    ]),
  ),
});
