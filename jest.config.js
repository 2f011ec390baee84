const { availableParallelism } = require('node:os');

// Keeps Node's fetch instead of the expo/fetch stub.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';
process.env.TZ = 'Europe/Istanbul';
// Express runs outside the sandbox, and takes a test's promises for a deprecated kind.
process.env.NO_DEPRECATION = 'router';

// Packages that ship only ES modules or untranspiled React Native source.
const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  'nativewind',
  'burnt',
  'entities',
];

const createProject = (displayName, config) => ({
  displayName,
  roots: ['<rootDir>/src', '<rootDir>/test', '<rootDir>/dev'],
  moduleNameMapper: { '^~/(.*)$': '<rootDir>/src/$1' },
  testEnvironment: '<rootDir>/test/jest/Environment.js',
  setupFiles: ['<rootDir>/test/jest/shareLibraries.js'],
  transform: {
    '\\.[jt]sx?$': ['<rootDir>/test/jest/sourceTransformer.js', { platform: displayName }],
    '\\.sql$': '<rootDir>/test/jest/sqlTransformer.js',
  },
  transformIgnorePatterns: [
    `/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
  ...config,
});

const createScreenProject = (platform, ignoredPathPattern) =>
  createProject(platform, {
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-reanimated/jest/resolver',
    testMatch: ['**/*.test.tsx'],
    testPathIgnorePatterns: [ignoredPathPattern],
    setupFilesAfterEnv: ['<rootDir>/test/setupScreens.ts'],
  });

module.exports = {
  // Screen tests wait for real timers, so one worker per core would leave the cores partly idle.
  maxWorkers: availableParallelism() + 1,
  testSequencer: '<rootDir>/test/jest/ScreensFirstSequencer.js',
  testTimeout: 60_000,
  // A worker without open handles still takes longer than the default 500 ms to shut down.
  workerGracefulExitTimeout: 5000,
  projects: [
    createProject('node', {
      testEnvironmentOptions: { customExportConditions: ['node', 'node-addons'] },
      testMatch: ['**/*.test.ts'],
    }),
    // iOS runs every screen suite, and Android those that android.test.tsx selects.
    createScreenProject('ios', '/test/screens/android\\.test\\.tsx$'),
    createScreenProject('android', '/test/screens/.+/index\\.test\\.tsx$'),
  ],
};
