import { setImmediate } from 'node:timers/promises';

import minBy from 'lodash/minBy';

export function createFakeClock(startMs = Date.now()) {
  const timers = new Set();
  let nowMs = startMs;

  return {
    getNowMs: () => nowMs,
    startTimer(callback, delayMs) {
      const timer = { callback, dueMs: nowMs + delayMs };
      timers.add(timer);
      return () => void timers.delete(timer);
    },
    /** Fires the due timers in order, and lets resolved promises settle between them. */
    async advanceTime(durationMs) {
      const endMs = nowMs + durationMs;
      for (;;) {
        await setImmediate();
        const timer = minBy([...timers], 'dueMs');
        if (!timer || timer.dueMs > endMs) break;
        timers.delete(timer);
        nowMs = Math.max(nowMs, timer.dueMs);
        timer.callback();
      }
      nowMs = endMs;
    },
  };
}
