/** Slows an import while the JavaScript thread has more urgent work. It never stops the import. */
export type ImportThrottle = {
  /** Returns a function that releases the throttle. */
  engage(): () => void;
  /** Resolves after `CHUNK_DELAY_MS` while the throttle is engaged, and at once otherwise. */
  waitForNextChunk(): Promise<void>;
};

/** Also the longest time that the throttle adds to a cancellation. */
export const CHUNK_DELAY_MS = 500;

export function createImportThrottle(): ImportThrottle {
  let engagedCount = 0;
  return {
    engage() {
      engagedCount++;
      return () => void engagedCount--;
    },
    async waitForNextChunk() {
      if (engagedCount > 0) await new Promise((resolve) => setTimeout(resolve, CHUNK_DELAY_MS));
    },
  };
}
