import { act } from '@testing-library/react-native';

/** React's scheduler keeps its real timers. */
export function fakeTimeouts() {
  jest.useFakeTimers({
    doNotFake: [
      'setImmediate',
      'clearImmediate',
      'setInterval',
      'clearInterval',
      'nextTick',
      'queueMicrotask',
      'performance',
      'hrtime',
    ],
  });
}

export const advanceTimeouts = (durationMs) =>
  act(async () => jest.advanceTimersByTime(durationMs));
