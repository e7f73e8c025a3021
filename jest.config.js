const ES_MODULE_PACKAGES = ['react-native', '@react-native', 'lucide-react-native'];
const UNIT_DIRECTORIES = [
  'src/domain',
  'src/database',
  'src/serialization',
  'src/state',
  'test/durability',
];
const MATCH_DIRECTORY = 'test/matches';

function createNodeProject(displayName, directories) {
  return {
    displayName,
    testMatch: directories.map((directory) => `<rootDir>/${directory}/**/*.test.ts?(x)`),
    testEnvironment: 'node',
    restoreMocks: true,
    setupFilesAfterEnv: ['<rootDir>/test/support/setUpSqlite.ts'],
  };
}

function createPhoneProject(platform) {
  return {
    displayName: platform,
    // Every test that no Node project takes, so that a new directory needs no entry here.
    testMatch: ['<rootDir>/{src,dev,test}/**/*.test.ts?(x)'],
    testPathIgnorePatterns: [...UNIT_DIRECTORIES, MATCH_DIRECTORY].map(
      (directory) => `<rootDir>/${directory}/`,
    ),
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
  maxWorkers: '100%',
  // A worker's heap grows with each file that renders the app, which slows garbage collection.
  workerIdleMemoryLimit: '1500MB',
  projects: [
    createNodeProject('unit', UNIT_DIRECTORIES),
    createPhoneProject('ios'),
    createPhoneProject('android'),
    createNodeProject('matches', [MATCH_DIRECTORY]),
  ],
};
