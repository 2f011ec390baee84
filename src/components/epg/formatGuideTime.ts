import dayjs from 'dayjs';

import type { Translator } from '~/i18n/translator';
import type { TimeRange } from '~/iptv/xmltv/programmes';

export function formatClockTime({ formatDate }: Translator, timeSec: number): string {
  return formatDate(timeSec * 1000, 'HH:mm');
}

export function formatTimeRange(translator: Translator, { startSec, endSec }: TimeRange): string {
  return `${formatClockTime(translator, startSec)} – ${formatClockTime(translator, endSec)}`;
}

export function formatDay({ t, formatDate }: Translator, timeSec: number, nowSec: number): string {
  const dayOffset = dayjs
    .unix(timeSec)
    .startOf('day')
    .diff(dayjs.unix(nowSec).startOf('day'), 'day');
  if (dayOffset === -1) return t('epg.yesterday');
  if (dayOffset === 0) return t('epg.today');
  if (dayOffset === 1) return t('epg.tomorrow');
  return formatDate(timeSec * 1000, t('epg.dayFormat'));
}
