import type { HistoryEntry } from '~/db/user/history';
import type { HistoryItem } from '~/db/user/historyPages';
import type { Translator } from '~/i18n/translator';
import { getResumePositionSec } from '~/playback/resume';
import { countCalendarDays } from '~/utils/countCalendarDays';
import { joinCaption } from '~/utils/text';

export type HistoryAction = 'watch' | 'play' | 'resume' | 'replay';

/** `dayHeading` is null except on the first item of a day. */
export type DatedHistoryItem = HistoryItem & { dayHeading: string | null };

export function getHistoryAction(entry: HistoryEntry): HistoryAction {
  if (entry.itemType === 'live') return 'watch';
  if (getResumePositionSec(entry) !== null) return 'resume';
  return entry.finished ? 'replay' : 'play';
}

export function describeHistoryEntry(
  { t, formatDate, formatDuration }: Translator,
  { itemType, updatedAt, season, number, finished, positionSec, durationSec }: HistoryEntry
): string {
  if (itemType === 'live')
    return joinCaption([t('history.liveTv'), formatDate(updatedAt, 'HH:mm')]);

  const episodeCode =
    season !== null && number !== null && t('common.episodeCode', { season, number });
  const timeLeft =
    durationSec > 0 &&
    t('common.timeLeft', { duration: formatDuration(durationSec - positionSec) });
  return joinCaption([episodeCode, finished ? t('history.watched') : timeLeft]);
}

export function addDayHeadings(
  translator: Translator,
  items: HistoryItem[],
  now: Date
): DatedHistoryItem[] {
  let previousDay: string | undefined;
  return items.map((item) => {
    const date = new Date(item.entry.updatedAt);
    const day = date.toDateString();
    const dayHeading = day === previousDay ? null : describeDay(translator, date, now);
    previousDay = day;
    return { ...item, dayHeading };
  });
}

function describeDay({ t, formatDate }: Translator, date: Date, now: Date): string {
  const dayCount = countCalendarDays(date, now);
  if (dayCount === 0) return t('history.today');
  if (dayCount === 1) return t('history.yesterday');
  return formatDate(date, date.getFullYear() === now.getFullYear() ? 'D MMMM' : 'D MMMM YYYY');
}
