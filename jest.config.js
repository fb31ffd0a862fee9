const moduleNameMapper = { '^@/(.*)$': '<rootDir>/$1' };
const modulePathIgnorePatterns = ['<rootDir>/dist/', '<rootDir>/desktop/dist/'];

function createScreenProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/**/*.test.tsx'],
    setupFilesAfterEnv: ['<rootDir>/test/setup/native-libraries.ts'],
    moduleNameMapper: {
      ...moduleNameMapper,
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
    modulePathIgnorePatterns,
    transformIgnorePatterns: [
      '/node_modules/(?!(react-native|@react-native|expo|@expo|@react-navigation|@shopify|@notifee|@bacons|standard-navigation))',
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/**/*.test.ts'],
      // These suites need more than Node, and have their own scripts in package.json.
      testPathIgnorePatterns: ['/node_modules/', '<rootDir>/test/(browser|prebuild|swift)/'],
      moduleNameMapper,
      modulePathIgnorePatterns,
    },
    createScreenProject('ios'),
    createScreenProject('android'),
  ],
};
