import 'react-native-gesture-handler/jestSetup';

import { format } from 'node:util';

import { timeoutManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { isUnlocked$ } from '~/store/store-lock';
import { getDefaultSettings, settingsStore$ } from '~/store/store-settings';

// An empty Nitro module selects MMKV's in-memory store.
jest.mock('react-native-nitro-modules', () => ({}));
jest.mock('burnt', () => ({ toast: jest.fn() }));

process.env.EXPO_ROUTER_IMPORT_MODE = 'sync';

configure({ asyncUtilTimeout: 15_000 });

// Legend List renders rows only after a layout event.
ScrollView.prototype.componentDidMount = function emitLayout() {
  this.props.onLayout?.({ nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 844 } } });
};

// React Query's cache timers must not keep the Jest process alive.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => {
    const timer = setTimeout(callback, delayMs);
    return timer.unref?.() ?? timer;
  },
  clearTimeout: (timer) => clearTimeout(timer),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs),
  clearInterval: (timer) => clearInterval(timer),
});

// Real SQLite and HTTP calls finish between a test's steps, where no act() call can wrap them.
const ACT_WARNING_PATTERN = /not wrapped in act\(|not configured to support act\(/;
const warnings = [];

for (const method of ['warn', 'error']) {
  console[method] = (...values) => {
    if (!ACT_WARNING_PATTERN.test(values[0])) warnings.push(format(...values));
  };
}

afterEach(() => expect(warnings.splice(0)).toEqual([]));

beforeEach(() => {
  jest.clearAllMocks();
  settingsStore$.set(getDefaultSettings());
  isUnlocked$.set(false);
});
