import { useCallback, useSyncExternalStore } from 'react';

const POLL_INTERVAL_MS = 250;

/** Counts the whole seconds until the Unix time `endMs` down to 0. */
export function useRemainingSeconds(endMs: number): number {
  const subscribeToClock = useCallback(
    (onTick: () => void) => {
      const timer = setInterval(() => {
        if (Date.now() >= endMs) clearInterval(timer);
        onTick();
      }, POLL_INTERVAL_MS);
      return () => clearInterval(timer);
    },
    [endMs]
  );
  return useSyncExternalStore(subscribeToClock, () =>
    Math.max(0, Math.ceil((endMs - Date.now()) / 1000))
  );
}
