import { GUIDE_DAY_COUNT, type TimeRange } from '~/iptv/xmltv/programmes';
import { DAY_SEC, HOUR_SEC } from '~/utils/clock';

/** A preview lasts until the next import, which is due after 12 hours. */
const PREVIEW_DURATION_SEC = 14 * HOUR_SEC;

/** The programmes that are stored for a matched channel. */
export function getCompleteRange(nowSec: number): TimeRange {
  const reachSec = GUIDE_DAY_COUNT * DAY_SEC;
  return { startSec: nowSec - reachSec, endSec: nowSec + reachSec };
}

/** The programmes that are stored for an unmatched channel, so that the viewer can recognize it. */
export function getPreviewRange(nowSec: number): TimeRange {
  return { startSec: nowSec, endSec: nowSec + PREVIEW_DURATION_SEC };
}
