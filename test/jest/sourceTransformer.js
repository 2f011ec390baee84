const { createHash } = require('node:crypto');
const { readFileSync } = require('node:fs');
const path = require('node:path');

const babelJest = require('babel-jest');
const sucrase = require('sucrase');

// Code that relies on a Babel plugin: inlined constants, generated view configs and worklets.
const LIBRARY_PLUGIN_PATTERN = /process\.env\.EXPO_|import\.meta|codegenNativeComponent</;
const PROJECT_PLUGIN_PATTERN = /process\.env\.EXPO_OS|'react-native-(reanimated|gesture-handler)'/;

const SYNTAX_BY_EXTENSION = { '.ts': ['typescript'], '.tsx': ['typescript', 'jsx'] };

const hashValues = (values) => createHash('sha1').update(values.join('\0')).digest('hex');

const TOOLCHAIN_HASH = hashValues(
  ['sourceTransformer.js', '../../babel.config.js', '../../package-lock.json'].map((name) =>
    readFileSync(path.join(__dirname, name))
  )
);

function transformWithSucrase(source, filePath, jsxImportSource) {
  const syntax = SYNTAX_BY_EXTENSION[path.extname(filePath)] ?? ['jsx'];
  const isFlow = source.includes('@flow');
  return sucrase.transform(source, {
    filePath,
    transforms: [...(isFlow ? ['flow', 'jsx'] : syntax), 'imports', 'jest'],
    // Flow's annotation of an inherited property would remain as a class field, and reset it.
    disableESTransforms: !isFlow,
    jsxRuntime: 'automatic',
    jsxImportSource,
    production: true,
  });
}

/** Uses Sucrase, which is over ten times faster and keeps line numbers, unless a file needs Babel. */
exports.createTransformer = ({ platform }) => {
  const caller = { name: 'metro', bundler: 'jest', platform };
  const projectSettings = {
    pluginPattern: PROJECT_PLUGIN_PATTERN,
    jsxImportSource: 'nativewind',
    babel: babelJest.createTransformer({ caller }),
  };
  // Libraries have no class names, and their worklets do not run here.
  const librarySettings = {
    pluginPattern: LIBRARY_PLUGIN_PATTERN,
    jsxImportSource: 'react',
    babel: babelJest.createTransformer({
      caller,
      configFile: false,
      babelrc: false,
      presets: [['babel-preset-expo', { worklets: false, reanimated: false }]],
    }),
  };

  return {
    getCacheKey: (source, filePath, { instrument }) =>
      hashValues([TOOLCHAIN_HASH, platform, instrument, filePath, source]),

    process(source, filePath, options) {
      const isLibrary = filePath.includes('node_modules');
      const { pluginPattern, jsxImportSource, babel } = isLibrary
        ? librarySettings
        : projectSettings;
      if (pluginPattern.test(source)) return babel.process(source, filePath, options);
      try {
        return transformWithSucrase(source, filePath, jsxImportSource);
      } catch {
        // Sucrase cannot parse Flow's newer syntax. Babel reports a real syntax error again.
        return babel.process(source, filePath, options);
      }
    },
  };
};
