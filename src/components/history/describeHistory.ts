import type { HistoryEntry } from '~/db/user/history';
import type { HistoryItem } from '~/db/user/historyPages';
import { getNumbering } from '~/db/user/itemTargets';
import type { Translator } from '~/i18n/translator';
import { getResumableProgress, isMarkedUnwatched } from '~/playback/resume';
import { countCalendarDays } from '~/utils/countCalendarDays';
import { joinCaption } from '~/utils/text';

import { formatEpisodeCode } from '../catalog/formatEpisodeCode';

export type HistoryAction = 'watch' | 'play' | 'resume' | 'replay';

/** `dayHeading` is null except on the first item of a day. */
export type DatedHistoryItem = HistoryItem & { dayHeading: string | null };

export function getHistoryAction(entry: HistoryEntry): HistoryAction {
  if (entry.itemType === 'live' && !entry.programme) return 'watch';
  if (getResumableProgress(entry)) return 'resume';
  return entry.finished ? 'replay' : 'play';
}

export function describeHistoryEntry(translator: Translator, entry: HistoryEntry): string {
  const { t, formatDate, formatDuration } = translator;
  const { itemType, updatedAt, finished, positionSec, durationSec } = entry;
  if (itemType === 'live' && !entry.programme)
    return joinCaption([t('history.liveTv'), formatDate(updatedAt, 'HH:mm')]);

  const timeLeft =
    hasProgress(entry) &&
    t('common.timeLeft', { duration: formatDuration(durationSec - positionSec) });
  return joinCaption([
    findEpisodeCode(translator, entry),
    finished ? t('history.watched') : timeLeft,
  ]);
}

export function hasProgress(entry: HistoryEntry): boolean {
  return entry.durationSec > 0 && !isMarkedUnwatched(entry);
}

export function findEpisodeCode(translator: Translator, entry: HistoryEntry): string | null {
  return entry.itemType === 'episode' ? formatEpisodeCode(translator, getNumbering(entry)) : null;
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
