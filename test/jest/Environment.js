const vm = require('node:vm');

const { ModernFakeTimers } = require('@jest/fake-timers');
const { ModuleMocker } = require('jest-mock');

// The hoisted jest-environment-node is React Native's version 29. Expo's subclass has version 30.
const ExpoEnvironment = require(require('jest-expo/jest-preset').testEnvironment);

/** Jest's own context passes each read of a global through a C++ interceptor and a proxy. */
function createPlainContext(jestGlobal) {
  const context = vm.createContext(vm.constants.DONT_CONTEXTIFY);
  for (const key of Reflect.ownKeys(jestGlobal)) {
    if (!(key in context)) context[key] = jestGlobal[key];
  }
  context.Error.stackTraceLimit = jestGlobal.Error.stackTraceLimit;
  return Object.assign(context, { global: context, ArrayBuffer, Uint8Array });
}

/** Expo's environment with faster globals, and with libraries that load once per worker. */
module.exports = class Environment extends ExpoEnvironment {
  constructor(config, context) {
    super(config, context);
    const global = createPlainContext(this.global);
    const { clearMocksOnScope } = this.moduleMocker;
    // For `shareLibraries.js`. The cache of this `require` outlives a test file.
    global.requireInWorker = require;
    this.context = global;
    this.global = global;
    this.moduleMocker = Object.assign(new ModuleMocker(global), { clearMocksOnScope });
    this.fakeTimersModern = new ModernFakeTimers({ config: config.projectConfig, global });
  }
};
