const { expo } = require('../app.json');

// Config plugins and icons apply to native builds, which use the root project.
const { plugins, icon, android, ...sharedConfig } = expo;

module.exports = {
  ...sharedConfig,
  android: { package: android.package },
  platforms: [...expo.platforms, 'web'],
  web: { bundler: 'metro', output: 'single' },
};
