const { createHash } = require('node:crypto');
const { readFileSync } = require('node:fs');
const path = require('node:path');

const babelJest = require('babel-jest');
const noxcturnal = require('noxcturnal');
const sucrase = require('sucrase');

// Code that relies on a Babel plugin: `import.meta`, generated view configs and worklets.
const LIBRARY_PLUGIN_PATTERN = /import\.meta|codegenNativeComponent</;
const PROJECT_PLUGIN_PATTERN = /'react-native-(reanimated|gesture-handler)'/;

const SYNTAX_BY_EXTENSION = { '.ts': ['typescript'], '.tsx': ['typescript', 'jsx'] };

const hashValues = (values) => createHash('sha1').update(values.join('\0')).digest('hex');

const TOOLCHAIN_HASH = hashValues(
  ['sourceTransformer.js', '../../babel.config.js', '../../package-lock.json'].map((name) =>
    readFileSync(path.join(__dirname, name))
  )
);

/** Sucrase cannot parse Flow's newer syntax. Noxcturnal is the transformer of Expo's Metro config. */
function stripFlowTypes(source, filePath) {
  const emptyPipeline = noxcturnal.defineNativePipeline({ phases: [] });
  const result = noxcturnal.transform(source, filePath, emptyPipeline);
  if (result.status !== 'complete') throw new Error(`Cannot strip the types of ${filePath}`);
  return result.code;
}

function transformWithSucrase(source, filePath, jsxImportSource) {
  const syntax = SYNTAX_BY_EXTENSION[path.extname(filePath)] ?? ['jsx'];
  const isFlow = source.includes('@flow');
  return sucrase.transform(isFlow ? stripFlowTypes(source, filePath) : source, {
    filePath,
    transforms: [...syntax, 'imports', 'jest'],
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
        const platformSource = source.replaceAll('process.env.EXPO_OS', `'${platform}'`);
        return transformWithSucrase(platformSource, filePath, jsxImportSource);
      } catch {
        // Babel parses more syntax than Sucrase, and reports a real syntax error again.
        return babel.process(source, filePath, options);
      }
    },
  };
};
