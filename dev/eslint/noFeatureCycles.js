const { readdirSync, readFileSync } = require('node:fs');
const path = require('node:path');

const once = require('lodash/once');
const { preProcessFile } = require('typescript');

const SOURCE_DIRECTORY = path.resolve(__dirname, '../../src');
const COMPONENTS_DIRECTORY = path.join(SOURCE_DIRECTORY, 'components');

/** Returns the directory of src/components that contains `filePath`, or null. */
function getFeature(filePath) {
  const [feature] = path.relative(COMPONENTS_DIRECTORY, filePath).split(path.sep);
  return feature === '..' ? null : feature;
}

function getImportedFeature(filePath, specifier) {
  if (specifier.startsWith('~/'))
    return getFeature(path.join(SOURCE_DIRECTORY, specifier.slice('~/'.length)));
  if (specifier.startsWith('.')) return getFeature(path.join(path.dirname(filePath), specifier));
  return null;
}

/** Maps each feature to the features that its files import. */
const readDependencies = once(() => {
  const dependencies = new Map();
  for (const relativePath of readdirSync(COMPONENTS_DIRECTORY, { recursive: true })) {
    if (!/\.tsx?$/.test(relativePath)) continue;
    const filePath = path.join(COMPONENTS_DIRECTORY, relativePath);
    const feature = getFeature(filePath);
    const importedFeatures = preProcessFile(readFileSync(filePath, 'utf8'))
      .importedFiles.map(({ fileName }) => getImportedFeature(filePath, fileName))
      .filter((importedFeature) => importedFeature !== null);
    dependencies.set(feature, new Set([...(dependencies.get(feature) ?? []), ...importedFeatures]));
  }
  return dependencies;
});

/** Breadth-first search. Returns the features from `source` to `target`, or undefined. */
function findDependencyPath(source, target) {
  const paths = new Map([[source, [source]]]);
  for (const [feature, featurePath] of paths)
    for (const dependency of readDependencies().get(feature) ?? [])
      if (!paths.has(dependency)) paths.set(dependency, [...featurePath, dependency]);
  return paths.get(target);
}

module.exports = {
  meta: {
    type: 'problem',
    messages: {
      cycle: 'Feature directories form a cycle: {{cycle}}. Move the shared file to a lower one.',
    },
  },
  create(context) {
    const feature = getFeature(context.filename);
    return {
      'ImportDeclaration, ExportAllDeclaration, ExportNamedDeclaration[source]'({ source }) {
        const importedFeature = getImportedFeature(context.filename, source.value);
        if (importedFeature === null || importedFeature === feature) return;
        const returnPath = findDependencyPath(importedFeature, feature);
        if (!returnPath) return;
        const cycle = [feature, ...returnPath].join(' → ');
        context.report({ node: source, messageId: 'cycle', data: { cycle } });
      },
    };
  },
};
