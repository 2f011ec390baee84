import type { Translator } from '~/i18n/translator';
import { includesTime, type TimeRange } from '~/iptv/xmltv/programmes';
import { countCalendarDays } from '~/utils/countCalendarDays';

export function formatClockTime({ formatDate }: Translator, timeSec: number): string {
  return formatDate(timeSec * 1000, 'HH:mm');
}

export function formatTimeRange(translator: Translator, { startSec, endSec }: TimeRange): string {
  return `${formatClockTime(translator, startSec)} – ${formatClockTime(translator, endSec)}`;
}

/** The Day.js `pattern` formats a day other than yesterday, today and tomorrow. */
export function formatDay(
  { t, formatDate }: Translator,
  timeSec: number,
  nowSec: number,
  pattern = t('epg.dayFormat')
): string {
  const dayOffset = countCalendarDays(nowSec * 1000, timeSec * 1000);
  if (dayOffset === -1) return t('epg.yesterday');
  if (dayOffset === 0) return t('epg.today');
  if (dayOffset === 1) return t('epg.tomorrow');
  return formatDate(timeSec * 1000, pattern);
}

/** A running programme is on today, also when it started before midnight. */
export function formatProgrammeDay(
  translator: Translator,
  programme: TimeRange,
  nowSec: number
): string {
  return formatDay(
    translator,
    includesTime(programme, nowSec) ? nowSec : programme.startSec,
    nowSec
  );
}
