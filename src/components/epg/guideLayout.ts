import dayjs from 'dayjs';
import clamp from 'lodash/clamp';

import {
  DAY_SEC,
  floorTime,
  GUIDE_DAY_COUNT,
  HOUR_SEC,
  type TimeRange,
} from '~/iptv/xmltv/programmes';

export const CHANNEL_COLUMN_WIDTH = 96;
export const ROW_HEIGHT = 72;
export const RULER_HEIGHT = 44;
export const MAX_FONT_SCALE = 1.3;
/** The interval between the marks of the ruler. The rendered range moves in steps of it. */
export const SLOT_SEC = 30 * 60;

const POINTS_PER_MINUTE = 4;
const RENDER_MARGIN_SEC = HOUR_SEC;
const QUERY_STEP_SEC = 2 * HOUR_SEC;

export function convertToPoints(durationSec: number): number {
  return (durationSec / 60) * POINTS_PER_MINUTE;
}

export function convertToSeconds(points: number): number {
  return (points / POINTS_PER_MINUTE) * 60;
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
  const dayTimes = [];
  for (
    let day = dayjs.unix(timeline.startSec);
    day.unix() < timeline.endSec;
    day = day.add(1, 'day')
  )
    dayTimes.push(day.hour(time.hour()).minute(time.minute()).unix());
  return dayTimes;
}

/** Returns the range whose cells are mounted while the left edge is in the slot at `slotStartSec`. */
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
