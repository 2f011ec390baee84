const { availableParallelism } = require('node:os');

// Keeps Node's fetch instead of the expo/fetch stub.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';
process.env.TZ = 'Europe/Istanbul';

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

const sharedConfig = {
  roots: ['<rootDir>/src', '<rootDir>/test', '<rootDir>/dev'],
  moduleNameMapper: { '^~/(.*)$': '<rootDir>/src/$1' },
  // Each read of a global goes through the sandbox's interceptor, unless it is listed here.
  sandboxInjectedGlobals: ['Array', 'Error', 'Map', 'Math', 'Object', 'Promise', 'Set', 'Symbol'],
  transformIgnorePatterns: [
    `/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
};

const createScreenProject = (platform) => ({
  ...sharedConfig,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  resolver: 'react-native-reanimated/jest/resolver',
  testMatch: ['**/*.test.tsx'],
  // Libraries have no class names, and their worklets do not run here, so they skip those plugins.
  transform: {
    '/node_modules/.+\\.[jt]sx?$': [
      'babel-jest',
      {
        configFile: false,
        babelrc: false,
        presets: [['babel-preset-expo', { worklets: false, reanimated: false }]],
        caller: { name: 'metro', bundler: 'jest', platform },
      },
    ],
  },
  setupFilesAfterEnv: ['<rootDir>/test/setupScreens.ts'],
});

module.exports = {
  // Screen tests wait for real timers, so one worker per core would leave the cores partly idle.
  maxWorkers: availableParallelism() + 1,
  testTimeout: 60_000,
  // A worker without open handles still takes longer than the default 500 ms to shut down.
  workerGracefulExitTimeout: 5000,
  projects: [
    { ...sharedConfig, displayName: 'node', testEnvironment: 'node', testMatch: ['**/*.test.ts'] },
    createScreenProject('ios'),
    createScreenProject('android'),
  ],
};
