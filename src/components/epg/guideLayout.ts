import dayjs from 'dayjs';
import clamp from 'lodash/clamp';
import range from 'lodash/range';

import {
  DAY_SEC,
  floorTime,
  GUIDE_DAY_COUNT,
  HOUR_SEC,
  type TimeRange,
} from '~/iptv/xmltv/programmes';
import { countCalendarDays } from '~/utils/countCalendarDays';

export const CHANNEL_COLUMN_WIDTH = 96;
export const ROW_HEIGHT = 72;
export const RULER_HEIGHT = 44;
export const CELL_GAP = 4;
export const MAX_FONT_SCALE = 1.3;
/** The interval between the marks of the ruler. The rendered range moves in steps of it. */
export const SLOT_SEC = 30 * 60;

const POINTS_PER_MINUTE = 4;
/** The grid scrolls a time to this distance from the channel column, and names the day there. */
const ANCHOR_INSET_SEC = 20 * 60;
const RENDER_MARGIN_SEC = HOUR_SEC;
const QUERY_STEP_SEC = 2 * HOUR_SEC;

const convertToPoints = (durationSec: number) => (durationSec / 60) * POINTS_PER_MINUTE;
const convertToSeconds = (points: number) => (points / POINTS_PER_MINUTE) * 60;

/** Returns the x coordinate of `timeSec` in the scroll view's content. */
export function getTimeX(timeline: TimeRange, timeSec: number): number {
  return CHANNEL_COLUMN_WIDTH + convertToPoints(timeSec - timeline.startSec);
}

/** Returns the scroll offset that puts `timeSec` at the anchor. */
export function getScrollOffset(timeline: TimeRange, timeSec: number): number {
  return Math.max(0, Math.floor(convertToPoints(timeSec - ANCHOR_INSET_SEC - timeline.startSec)));
}

/** Returns the start of the slot that is at the anchor for `scrollOffset`. */
export function getSlotStartSec(timeline: TimeRange, scrollOffset: number): number {
  // Android rounds an offset to pixels, which can put it just before the requested slot.
  const elapsedSec = convertToSeconds(Math.round(scrollOffset)) + ANCHOR_INSET_SEC;
  return timeline.startSec + floorTime(elapsedSec, SLOT_SEC);
}

/** Returns the whole local days that the Guide scrolls through: those of `guideRange`, today and tomorrow. */
export function getTimeline(guideRange: TimeRange | null, nowSec: number): TimeRange {
  const maxDistanceSec = GUIDE_DAY_COUNT * DAY_SEC;
  const firstSec = clamp(guideRange?.startSec ?? nowSec, nowSec - maxDistanceSec, nowSec);
  const lastSec = clamp(guideRange?.endSec ?? nowSec, nowSec + DAY_SEC, nowSec + maxDistanceSec);
  return {
    startSec: dayjs.unix(firstSec).startOf('day').unix(),
    endSec: dayjs.unix(lastSec).add(1, 'day').startOf('day').unix(),
  };
}

/** Returns the time of day of `timeSec` on each day of `timeline`. */
export function listDayTimes(timeline: TimeRange, timeSec: number): number[] {
  const time = dayjs.unix(timeSec);
  const firstDayOffset = countCalendarDays(timeSec * 1000, timeline.startSec * 1000);
  const endDayOffset = countCalendarDays(timeSec * 1000, timeline.endSec * 1000);
  return range(firstDayOffset, endDayOffset).map((dayOffset) => time.add(dayOffset, 'day').unix());
}

/** Returns the range whose cells are mounted while the anchor is in the slot at `slotStartSec`. */
export function getRenderedRange(slotStartSec: number, screenWidth: number): TimeRange {
  const visibleSec = convertToSeconds(screenWidth - CHANNEL_COLUMN_WIDTH);
  return {
    startSec: slotStartSec - RENDER_MARGIN_SEC,
    endSec: slotStartSec + visibleSec + RENDER_MARGIN_SEC,
  };
}

/** Rounds `renderedRange` outwards, so that most scroll steps need no query. */
export function getQueryRange({ startSec, endSec }: TimeRange): TimeRange {
  return {
    startSec: floorTime(startSec, QUERY_STEP_SEC),
    endSec: floorTime(endSec, QUERY_STEP_SEC) + QUERY_STEP_SEC,
  };
}
