import dayjs from 'dayjs';
import clamp from 'lodash/clamp';
import range from 'lodash/range';

import { floorTime, GUIDE_DAY_COUNT, type TimeRange } from '~/iptv/xmltv/programmes';
import { DAY_SEC, HOUR_SEC } from '~/utils/clock';
import { countCalendarDays } from '~/utils/countCalendarDays';

export type GuideLayout = {
  pointsPerMinute: number;
  rowHeight: number;
  channelColumnWidth: number;
  rulerHeight: number;
  cellGap: number;
  hasNameBesideLogo: boolean;
};

/** Everything that converts between times and positions. */
export type GuideGeometry = { layout: GuideLayout; timeline: TimeRange };

export const PHONE_LAYOUT: GuideLayout = {
  pointsPerMinute: 3,
  rowHeight: 76,
  channelColumnWidth: 96,
  rulerHeight: 44,
  cellGap: 4,
  hasNameBesideLogo: false,
};

export const EXPANDED_LAYOUT: GuideLayout = {
  ...PHONE_LAYOUT,
  pointsPerMinute: 5,
  rowHeight: 64,
  channelColumnWidth: 200,
  hasNameBesideLogo: true,
};

export const MAX_FONT_SCALE = 1.3;
/** The interval between the marks of the ruler. The rendered range moves in steps of it. */
export const SLOT_SEC = 30 * 60;

/** The grid scrolls a time to this distance from the channel column, and names the day there. */
const ANCHOR_INSET_SEC = 20 * 60;
const RENDER_MARGIN_SEC = HOUR_SEC;
const QUERY_STEP_SEC = 2 * HOUR_SEC;
/** Programmes stay stored while an archive holds them. */
const MAX_PAST_DAY_COUNT = 31;
const TONIGHT_HOUR = 20;

export function convertToPoints({ pointsPerMinute }: GuideLayout, durationSec: number): number {
  return (durationSec / 60) * pointsPerMinute;
}

function convertToSeconds({ pointsPerMinute }: GuideLayout, points: number): number {
  return (points * 60) / pointsPerMinute;
}

/** Returns the x coordinate of `timeSec` in the scroll view's content. */
export function getTimeX({ layout, timeline }: GuideGeometry, timeSec: number): number {
  return layout.channelColumnWidth + convertToPoints(layout, timeSec - timeline.startSec);
}

/** Returns the scroll offset that puts `timeSec` at the anchor. */
export function getScrollOffset({ layout, timeline }: GuideGeometry, timeSec: number): number {
  return Math.max(
    0,
    Math.floor(convertToPoints(layout, timeSec - ANCHOR_INSET_SEC - timeline.startSec))
  );
}

/** Returns the time that is at the anchor for `scrollOffset`. */
export function getAnchorSec({ layout, timeline }: GuideGeometry, scrollOffset: number): number {
  // Android rounds an offset to pixels, which can put it just before the requested time.
  return timeline.startSec + convertToSeconds(layout, Math.round(scrollOffset)) + ANCHOR_INSET_SEC;
}

/** Returns the start of the slot that is at the anchor for `scrollOffset`. */
export function getSlotStartSec(geometry: GuideGeometry, scrollOffset: number): number {
  const { startSec } = geometry.timeline;
  return startSec + floorTime(getAnchorSec(geometry, scrollOffset) - startSec, SLOT_SEC);
}

/** Returns the width of the part of `range` that is under the channel column, or 0 for all or none. */
export function getCoveredWidth(
  geometry: GuideGeometry,
  { startSec, endSec }: TimeRange,
  scrollOffset: number | null
): number {
  if (scrollOffset === null) return 0;
  const columnEndX = scrollOffset + geometry.layout.channelColumnWidth;
  const left = getTimeX(geometry, Math.max(startSec, geometry.timeline.startSec));
  return columnEndX < getTimeX(geometry, endSec) ? Math.max(0, columnEndX - left) : 0;
}

/** True when `timeSec` is between the channel column and the edge of the screen. */
export function isTimeVisible(
  geometry: GuideGeometry,
  timeSec: number,
  { scrollOffset, screenWidth }: { scrollOffset: number; screenWidth: number }
): boolean {
  const screenX = getTimeX(geometry, timeSec) - scrollOffset;
  return screenX >= geometry.layout.channelColumnWidth && screenX <= screenWidth;
}

/** Returns 20:00 on the day of `nowSec`. */
export function getTonightSec(nowSec: number): number {
  return dayjs.unix(nowSec).hour(TONIGHT_HOUR).startOf('hour').unix();
}

/** Returns the whole local days that the Guide scrolls through: those of `guideRange`, today and tomorrow. */
export function getTimeline(guideRange: TimeRange | null, nowSec: number): TimeRange {
  const firstSec = clamp(
    guideRange?.startSec ?? nowSec,
    nowSec - MAX_PAST_DAY_COUNT * DAY_SEC,
    nowSec
  );
  const lastSec = clamp(
    guideRange?.endSec ?? nowSec,
    nowSec + DAY_SEC,
    nowSec + GUIDE_DAY_COUNT * DAY_SEC
  );
  return {
    startSec: dayjs.unix(firstSec).startOf('day').unix(),
    endSec: dayjs.unix(lastSec).add(1, 'day').startOf('day').unix(),
  };
}

/**
 * Returns the time of day of `timeSec` on each day of `timeline`. On the first and the last day of
 * `guideRange`, it is moved to where there are programmes.
 */
export function listDayTimes(
  timeline: TimeRange,
  timeSec: number,
  guideRange: TimeRange | null
): number[] {
  const firstDayOffset = countCalendarDays(timeSec * 1000, timeline.startSec * 1000);
  const endDayOffset = countCalendarDays(timeSec * 1000, timeline.endSec * 1000);
  const { startSec, endSec } = guideRange ?? timeline;
  return range(firstDayOffset, endDayOffset).map((dayOffset) => {
    const time = dayjs.unix(timeSec).add(dayOffset, 'day');
    const nearestSec = clamp(time.unix(), startSec, endSec);
    return time.isSame(nearestSec * 1000, 'day') ? nearestSec : time.unix();
  });
}

/** Returns the range whose cells are mounted while the anchor is in the slot at `slotStartSec`. */
export function getRenderedRange(
  layout: GuideLayout,
  slotStartSec: number,
  screenWidth: number
): TimeRange {
  const visibleSec = convertToSeconds(layout, screenWidth - layout.channelColumnWidth);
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

/** Returns the parts of `renderedRange` without a programme. `programmes` must be in time order. */
export function listGaps(programmes: TimeRange[], renderedRange: TimeRange): TimeRange[] {
  return range(programmes.length + 1)
    .map((index) => ({
      startSec: programmes[index - 1]?.endSec ?? renderedRange.startSec,
      endSec: programmes[index]?.startSec ?? renderedRange.endSec,
    }))
    .filter(({ startSec, endSec }) => startSec < endSec);
}
