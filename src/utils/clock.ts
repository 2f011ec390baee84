export type Clock = {
  getNowMs(): number;
  /** Calls `callback` once after `delayMs`. Returns a function that cancels the call. */
  startTimer(callback: () => void, delayMs: number): () => void;
};

export const HOUR_SEC = 3600;
export const DAY_SEC = 24 * HOUR_SEC;

export const systemClock: Clock = {
  getNowMs: () => Date.now(),
  startTimer(callback, delayMs) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
};

export function getNowSec(): number {
  return Math.floor(Date.now() / 1000);
}

export function waitMs(delayMs: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, delayMs));
}
