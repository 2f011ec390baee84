import findLast from 'lodash/findLast';
import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';

import { DAY_SEC, HOUR_SEC } from '~/utils/clock';

import type { StreamOptions } from '../types';

/** Unix seconds. Includes `startSec` and excludes `endSec`. */
export type TimeRange = { startSec: number; endSec: number };

export type Programme = TimeRange & {
  title: string;
  /** Replaces `{catchup-id}` in a catch-up template. It has the password masked. */
  catchupId?: string | null;
};

export type ProgrammeDetails = Programme & {
  description: string | null;
  /** The offset that the guide wrote the start time in, where it states one. */
  utcOffsetMinutes?: number | null;
};

export type NowNext = { current: Programme | null; next: Programme | null };

/** A source is read for this many days before and after the current time. */
export const GUIDE_DAY_COUNT = 7;

/** Returns 0 for a channel without an archive. */
export function getArchiveDurationSec(streamOptions: StreamOptions | null): number {
  return streamOptions?.catchup ? (streamOptions.catchup.days ?? GUIDE_DAY_COUNT) * DAY_SEC : 0;
}

/** Returns the channel's `tvg-shift`. */
export function getShiftSec(streamOptions: StreamOptions | null): number {
  return Math.round((streamOptions?.epgShiftHours ?? 0) * HOUR_SEC);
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

/**
 * Sorts `ranges`, drops duplicate starts, and ends each range at the next start at the latest. A
 * range that encloses another one continues after it.
 */
export function removeOverlaps<Range extends TimeRange>(ranges: Range[]): Range[] {
  const sortRanges = (list: Range[]) => sortBy(uniqBy(list, 'startSec'), 'startSec');
  const ownRanges = sortRanges(ranges);
  const remainders = ownRanges.flatMap(({ startSec, endSec }) => {
    const outer = findLast(ownRanges, (range) => includesTime(range, endSec));
    return outer && outer.startSec < startSec ? { ...outer, startSec: endSec } : [];
  });
  const sortedRanges = sortRanges([...ownRanges, ...remainders]);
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
