import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';

/** Unix seconds. Includes `startSec` and excludes `endSec`. */
export type TimeRange = { startSec: number; endSec: number };

export type Programme = TimeRange & {
  title: string;
  /** Replaces `{catchup-id}` in a catch-up template. It has the password masked. */
  catchupId?: string | null;
};

export type ProgrammeDetails = Programme & { description: string | null };

export type NowNext = { current: Programme | null; next: Programme | null };

export const HOUR_SEC = 3600;
export const DAY_SEC = 24 * HOUR_SEC;

/** The guide is stored and displayed for this many days before and after the current time. */
export const GUIDE_DAY_COUNT = 7;

export function getNowSec(): number {
  return Math.floor(Date.now() / 1000);
}

export function floorTime(timeSec: number, stepSec: number): number {
  return Math.floor(timeSec / stepSec) * stepSec;
}

export function includesTime({ startSec, endSec }: TimeRange, timeSec: number): boolean {
  return startSec <= timeSec && timeSec < endSec;
}

export function shiftRange<Range extends TimeRange>(range: Range, shiftSec: number): Range {
  return { ...range, startSec: range.startSec + shiftSec, endSec: range.endSec + shiftSec };
}

/** Sorts `ranges`, drops duplicate starts, and ends each range at the next start at the latest. */
export function removeOverlaps<Range extends TimeRange>(ranges: Range[]): Range[] {
  const sortedRanges = sortBy(uniqBy(ranges, 'startSec'), 'startSec');
  return sortedRanges.map((range, index) => ({
    ...range,
    endSec: Math.min(range.endSec, sortedRanges[index + 1]?.startSec ?? Infinity),
  }));
}

/** `programmes` must be sorted by `startSec`. */
export function findNowNext(programmes: Programme[], nowSec: number): NowNext {
  return {
    current: programmes.find((programme) => includesTime(programme, nowSec)) ?? null,
    next: programmes.find(({ startSec }) => startSec > nowSec) ?? null,
  };
}
