import dayjs from 'dayjs';

import type { Playlist } from '~/db/user/playlists';
import { logErrorOnce } from '~/utils/diagnostics';

export type ServerClock = Pick<Playlist, 'serverTimeZone' | 'serverUtcOffsetMinutes'>;

/** Formats `YYYY-MM-DD:HH-mm` on the server's clock, or on the device's when that is unknown. */
export function formatServerTime(
  timeSec: number,
  { serverTimeZone, serverUtcOffsetMinutes }: ServerClock
): string {
  const offsetMinutes =
    findZoneOffsetMinutes(serverTimeZone, timeSec) ??
    serverUtcOffsetMinutes ??
    dayjs.unix(timeSec).utcOffset();
  const wallTime = new Date((timeSec + offsetMinutes * 60) * 1000).toISOString();
  return wallTime.replace(/T(\d\d):(\d\d).*/, ':$1-$2');
}

/** The offset depends on `timeSec`, because an archive can span a daylight saving change. */
function findZoneOffsetMinutes(timeZone: string | null, timeSec: number): number | null {
  const format = timeZone === null ? null : createZoneFormat(timeZone);
  const fields = format?.format(timeSec * 1000).match(/\d+/g);
  if (!fields) return null;
  const [month = 1, day, year = 0, hour = 0, minute] = fields.map(Number);
  // `hour12: false` formats midnight as 24.
  return Date.UTC(year, month - 1, day, hour % 24, minute) / 60_000 - Math.floor(timeSec / 60);
}

/** Returns null for a `timeZone` that `Intl` does not know. */
function createZoneFormat(timeZone: string): Intl.DateTimeFormat | null {
  try {
    return new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
      hour12: false,
    });
  } catch (error) {
    logErrorOnce('createZoneFormat', error);
    return null;
  }
}
