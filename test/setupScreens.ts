import 'react-native-gesture-handler/jestSetup';

import { format } from 'node:util';

import { timeoutManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';
import once from 'lodash/once';
import { ScrollView, View } from 'react-native';

import { lockPolicy } from '~/data/lockPolicy';
import { getDefaultSortOrders, hidesWatched$, sortOrders$ } from '~/store/store-browsing';
import { getDefaultPlayerPreferences, playerStore$ } from '~/store/store-player';
import { reminderStore$ } from '~/store/store-reminders';
import { getDefaultSettings, settingsStore$ } from '~/store/store-settings';
import { subtitleStore$ } from '~/store/store-subtitles';
import { versionStore$ } from '~/store/store-versions';

// An empty Nitro module selects MMKV's in-memory store.
jest.mock('react-native-nitro-modules', () => ({}));
jest.mock('react-native-sortables', () => jest.requireActual('./doubles/sortables').sortables);
jest.mock('burnt', () => ({ toast: jest.fn() }));
jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn() }));
jest.mock(
  'expo-screen-capture',
  () => jest.requireActual('./doubles/expoScreenCapture').expoScreenCapture
);

process.env.EXPO_ROUTER_IMPORT_MODE = 'sync';

configure({ asyncUtilTimeout: 15_000 });

// React reads the clock for every component, and the preset's jest.fn() records each call.
// This clock follows `advanceClock`, and ignores a fake date.
const SystemDate = Date;
performance.now = () => SystemDate.now();

// Each export is a getter that calls `require`, which is slow in Jest, and each render reads several.
const reactNative = jest.requireActual('react-native');
for (const [name, { get }] of Object.entries(Object.getOwnPropertyDescriptors(reactNative))) {
  if (get) Object.defineProperty(reactNative, name, { get: once(get) });
}

// Legend List renders rows, and accepts presses on them, only after layout events.
function emitLayoutOnMount(Component, height) {
  Component.prototype.componentDidMount = function emitLayout() {
    const layout = { x: 0, y: 0, width: 390, height };
    this.props.onLayout?.({ nativeEvent: { layout }, persist() {} });
  };
}

emitLayoutOnMount(ScrollView, 844);
emitLayoutOnMount(View, 76);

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

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
  expect(warnings.splice(0)).toEqual([]);
});

beforeEach(() => {
  jest.clearAllMocks();
  settingsStore$.set(getDefaultSettings());
  lockPolicy.endUnlock();
  playerStore$.set(getDefaultPlayerPreferences());
  sortOrders$.set(getDefaultSortOrders());
  hidesWatched$.set({ movie: false, series: false });
  subtitleStore$.language.set(null);
  versionStore$.preference.set(null);
  reminderStore$.hasExplainedInexactAlarms.set(false);
});
