module.exports = {
  displayName: 'prebuild',
  rootDir: '../..',
  roots: ['<rootDir>/test/prebuild'],
  testEnvironment: 'node',
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  globalSetup: '<rootDir>/test/prebuild/global-setup.ts',
  globalTeardown: '<rootDir>/test/prebuild/global-teardown.ts',
};
