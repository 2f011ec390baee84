import type { Clock } from './clock';

export type Ticker = {
  /** Calls `listener` on each tick. Returns a function that unsubscribes. */
  subscribe(listener: (nowSec: number) => void): () => void;
  /** Adds one tick at `timeSec`. Returns a function that cancels it. */
  scheduleTick(timeSec: number): () => void;
  emitTick(): void;
};

const INTERVAL_SEC = 60;

/** Ticks on each full minute, with one timer for any number of listeners. */
export function createTicker(clock: Clock): Ticker {
  const listeners = new Set<(nowSec: number) => void>();
  const scheduledTicks = new Set<{ timeSec: number }>();
  const getNowSec = () => Math.floor(clock.getNowMs() / 1000);
  let lastTickSec = 0;
  let cancelTimer: (() => void) | undefined;

  function emitTickAt(nowSec: number): void {
    lastTickSec = nowSec;
    listeners.forEach((listener) => listener(nowSec));
    restartTimer();
  }

  function restartTimer(): void {
    cancelTimer?.();
    if (listeners.size === 0) return;
    const nextTickSec = Math.min(
      (Math.floor(lastTickSec / INTERVAL_SEC) + 1) * INTERVAL_SEC,
      ...[...scheduledTicks].map(({ timeSec }) => timeSec).filter((time) => time > lastTickSec)
    );
    cancelTimer = clock.startTimer(
      // A timer can fire a few milliseconds early.
      () => emitTickAt(Math.round(clock.getNowMs() / 1000)),
      Math.max(0, nextTickSec * 1000 - clock.getNowMs())
    );
  }

  function addEntry<Entry>(entries: Set<Entry>, entry: Entry): () => void {
    entries.add(entry);
    restartTimer();
    return () => {
      entries.delete(entry);
      restartTimer();
    };
  }

  return {
    subscribe(listener) {
      if (listeners.size === 0) lastTickSec = getNowSec();
      return addEntry(listeners, listener);
    },
    scheduleTick: (timeSec) => addEntry(scheduledTicks, { timeSec }),
    emitTick: () => emitTickAt(getNowSec()),
  };
}
