module.exports = function createBabelConfig(api) {
  api.cache(true);
  return {
    presets: [['babel-preset-expo', { jsxImportSource: 'nativewind' }], 'nativewind/babel'],
    // Embeds the SQL of drizzle/*/migrations.js in the bundle.
    plugins: [['inline-import', { extensions: ['.sql'] }]],
  };
};
