const ES_MODULE_PACKAGES = ['react-native', '@react-native', 'lucide-react-native'];

function createNodeProject(displayName, testMatch) {
  return {
    displayName,
    testMatch,
    testEnvironment: 'node',
    restoreMocks: true,
    setupFilesAfterEnv: ['<rootDir>/test/support/setUpSqlite.ts'],
  };
}

function createPhoneProject(platform) {
  return {
    displayName: platform,
    testMatch: [
      '<rootDir>/test/app/**/*.test.ts?(x)',
      '<rootDir>/src/{native,navigation,screens,ui}/**/*.test.ts?(x)',
    ],
    preset: '@react-native/jest-preset',
    haste: { defaultPlatform: platform, platforms: ['android', 'ios', 'native'] },
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [`node_modules/(?!${ES_MODULE_PACKAGES.join('|')})`],
    setupFiles: ['react-native-gesture-handler/jestSetup.js'],
    setupFilesAfterEnv: [
      '<rootDir>/test/support/setUpSqlite.ts',
      '<rootDir>/test/support/setUpPhone.ts',
    ],
  };
}

module.exports = {
  // The first render in a file compiles React Native, which is slow on an empty cache.
  testTimeout: 120_000,
  projects: [
    createNodeProject('unit', [
      '<rootDir>/src/{domain,database,serialization,state}/**/*.test.ts',
      '<rootDir>/test/durability/**/*.test.ts',
    ]),
    createPhoneProject('ios'),
    createPhoneProject('android'),
    createNodeProject('matches', ['<rootDir>/test/matches/**/*.test.ts']),
  ],
};
