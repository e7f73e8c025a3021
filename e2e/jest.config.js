module.exports = {
  preset: 'ts-jest',
  testMatch: ['<rootDir>/*.e2e.ts'],
  // The longest check reinstalls the app and then leaves it terminated for 60 s.
  testTimeout: 240_000,
  maxWorkers: 1,
  globalSetup: 'detox/runners/jest/globalSetup',
  globalTeardown: 'detox/runners/jest/globalTeardown',
  reporters: ['detox/runners/jest/reporter'],
  testEnvironment: 'detox/runners/jest/testEnvironment',
  verbose: true,
};
