module.exports = {
  displayName: 'swift',
  rootDir: '../..',
  roots: ['<rootDir>/test/swift'],
  testEnvironment: 'node',
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  globalSetup: '<rootDir>/test/swift/global-setup.ts',
  globalTeardown: '<rootDir>/test/swift/global-teardown.ts',
};
