import type { Clock } from '~/utils/clock';

const WINDOW_MS = 5000;
const MIN_ELAPSED_MS = 1000;

/**
 * Returns a function that records `receivedBytes`, and returns the bytes per second of the last
 * `WINDOW_MS`, or null while it has too few samples.
 */
export function createSpeedMeter(clock: Clock): (receivedBytes: number) => number | null {
  let samples: { timeMs: number; receivedBytes: number }[] = [];
  return (receivedBytes) => {
    const timeMs = clock.getNowMs();
    // A transfer that starts over reports fewer bytes than before.
    samples = samples.filter(
      (sample) => timeMs - sample.timeMs <= WINDOW_MS && sample.receivedBytes <= receivedBytes
    );
    const [oldest] = samples;
    samples.push({ timeMs, receivedBytes });
    if (!oldest || timeMs - oldest.timeMs < MIN_ELAPSED_MS) return null;
    return ((receivedBytes - oldest.receivedBytes) * 1000) / (timeMs - oldest.timeMs);
  };
}
