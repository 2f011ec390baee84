// The hoisted jest-environment-node is React Native's version 29. Expo's subclass has version 30.
const ExpoEnvironment = require(require('jest-expo/jest-preset').testEnvironment);

/** Gives `shareLibraries.js` the worker's own `require`, whose cache outlives a test file. */
module.exports = class NodeEnvironment extends ExpoEnvironment {
  customExportConditions = ['node', 'node-addons'];

  async setup() {
    await super.setup();
    this.global.requireInWorker = require;
  }
};
