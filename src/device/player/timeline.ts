export type Timeline = { positionSec: number; durationSec: number | null };

type StartCheck = 'reached' | 'seek-needed' | 'waiting';

const START_TOLERANCE_SEC = 2;
const MAX_WAIT_FOR_DURATION_SEC = 3;

/** The engines report an unknown duration as 0, NaN or a negative number. */
export function createTimeline(positionSec: number, durationSec: number): Timeline {
  return {
    positionSec,
    durationSec: durationSec > 0 && isFinite(durationSec) ? durationSec : null,
  };
}

/**
 * Returns a function that tells whether a ready stream has reached `startPositionSec`. Both engines
 * can drop a seek that precedes loading, so it returns `seek-needed` once.
 */
export function createStartChecker(startPositionSec: number): (timeline: Timeline) => StartCheck {
  let seekOriginSec: number | null = null;

  return ({ positionSec, durationSec }) => {
    const distanceSec = Math.abs(positionSec - Math.min(startPositionSec, durationSec ?? Infinity));
    if (startPositionSec === 0 || distanceSec <= START_TOLERANCE_SEC) return 'reached';
    // A stream that plays without a duration cannot seek.
    if (durationSec === null)
      return positionSec > MAX_WAIT_FOR_DURATION_SEC ? 'reached' : 'waiting';
    if (seekOriginSec === null) {
      seekOriginSec = positionSec;
      return 'seek-needed';
    }
    // In a container without an index, a seek only approximates its target.
    return distanceSec < Math.abs(positionSec - seekOriginSec) ? 'reached' : 'waiting';
  };
}
