const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const noFeatureCycles = require('./dev/eslint/noFeatureCycles');

// A directory of src/ may import only the directories after it. See docs/architecture.md.
const LAYERS = [
  'device',
  'app',
  'components',
  'data',
  'jobs',
  'backup',
  'reminders',
  'downloads',
  'importer',
  'playback',
  'subtitles',
  'parental',
  'api',
  'db',
  'iptv',
  'store',
  'services',
  'theme',
  'i18n',
  'utils',
];
const REACT_FREE_LAYERS = LAYERS.slice(LAYERS.indexOf('jobs'), LAYERS.indexOf('store'));
const TEST_FILES = ['**/*.test.{ts,tsx}'];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: `./src/${layer}`,
  from: LAYERS.slice(0, index + 1).map((upperLayer) => `./src/${upperLayer}`),
}));

const barrelImports = [
  { name: 'lodash', message: 'Import lodash/<function>; Metro bundles the whole barrel.' },
  { name: '@expo/vector-icons', message: 'Use ~/components/common/Icon.' },
  { name: 'zod/mini', message: 'Import zod; Metro would bundle a second copy of its core.' },
];
const pressableImport = {
  name: 'react-native',
  importNames: ['Pressable', 'TouchableHighlight', 'TouchableOpacity'],
  message: 'Use ~/components/common/AppPressable.',
};
const appStateImport = {
  name: 'react-native',
  importNames: ['AppState'],
  message: 'Observe appState$ from ~/store/store-appState.',
};

const CATCH_CALL = 'CallExpression[callee.property.name="catch"]';
const discardedErrors = [
  'CatchClause[param=null]',
  `${CATCH_CALL} > :function[params.length=0]`,
  `${CATCH_CALL} > :function[params.0.name=/^_/]`,
  `${CATCH_CALL} > Identifier[name="noop"]`,
  'CallExpression[callee.property.name="then"][arguments.1.params.length=0]',
].map((selector) => ({ selector, message: 'Rethrow the error, or pass it to logError.' }));

function restrictImports(...paths) {
  return { 'no-restricted-imports': ['error', { paths: [...barrelImports, ...paths] }] };
}

module.exports = defineConfig([
  { ignores: ['drizzle', 'dist', '**/.expo', 'dev/media', 'dev/.data', 'test-results'] },
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: { project: './tsconfig.json' } } },
    rules: {
      'import/order': [
        'error',
        {
          alphabetize: { order: 'asc', caseInsensitive: true },
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '~/**', group: 'internal' }],
          'newlines-between': 'always',
        },
      ],
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['{src,dev}/**/*.ts'],
    ignores: TEST_FILES,
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      // Errors and URLs can hold a password.
      'no-console': 'error',
      'no-restricted-globals': ['error', 'window', 'document', 'localStorage', 'Buffer', '__DEV__'],
      ...restrictImports(pressableImport, appStateImport),
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: 'Hermes lacks it. Use lodash/sortBy, or sort a copy.' },
        { object: 'Array', property: 'fromAsync', message: 'Hermes lacks it. Use for await.' },
      ],
      'no-restricted-syntax': ['error', ...discardedErrors],
      'import/no-nodejs-modules': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        { zones: [...layerZones, { target: './src', from: ['./dev', './test', './e2e'] }] },
      ],
    },
  },
  {
    files: ['src/components/**/*.{ts,tsx}'],
    plugins: { seyir: { rules: { 'no-feature-cycles': noFeatureCycles } } },
    rules: { 'seyir/no-feature-cycles': 'error' },
  },
  { files: ['src/components/common/AppPressable.tsx'], rules: restrictImports(appStateImport) },
  { files: ['src/data/useAppStateTracking.ts'], rules: restrictImports(pressableImport) },
  {
    files: [`src/{${REACT_FREE_LAYERS.join(',')}}/**/*.ts`],
    ignores: TEST_FILES,
    rules: restrictImports('react', 'react-native'),
  },
]);
