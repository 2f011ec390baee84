import type { Playlist } from '~/db/user/playlists';
import { describeImportFailure } from '~/i18n/describeImportFailure';
import type { Translator } from '~/i18n/translator';
import type { ColorToken } from '~/theme/palettes';
import { countCalendarDays } from '~/utils/countCalendarDays';
import { joinCaption } from '~/utils/text';

import type { IconName } from '../common/Icon';

export type StatusLine = { icon: IconName; text: string; color: ColorToken };

const DATE_PATTERN = 'D MMM YYYY';
/** A time within this many days is displayed as a number of days instead of a date. */
const MAX_RELATIVE_DAY_COUNT = 7;

export function describePlaylist({ t }: Translator, { type, itemCount }: Playlist): string {
  return joinCaption([
    t(`editor.${type}`),
    itemCount > 0 && t('playlists.itemCount', { count: itemCount }),
  ]);
}

/** Lists the last refresh, then the account's expiry and the last error where there are any. */
export function listStatusLines(
  translator: Translator,
  playlist: Playlist,
  now: Date
): StatusLine[] {
  const { accountExpiresAt, lastError, status } = playlist;
  const statusLines: StatusLine[] = [
    { icon: 'sync-outline', text: describeRefresh(translator, playlist, now), color: 'textMuted' },
  ];
  if (accountExpiresAt && isExpiryConsistent(accountExpiresAt, playlist, now)) {
    statusLines.push({
      icon: 'calendar-outline',
      ...describeExpiry(translator, accountExpiresAt, now),
    });
  }
  if (lastError && status !== 'loading') {
    const { title } = describeImportFailure(translator, lastError);
    statusLines.push({ icon: 'alert-circle-outline', text: title, color: 'danger' });
  }
  return statusLines;
}

/** Providers report past dates for working accounts, and future ones for accounts that they ended. */
function isExpiryConsistent(
  expiresAt: string,
  { lastRefreshedAt, lastError }: Playlist,
  now: Date
): boolean {
  return lastError?.code === 'expired'
    ? new Date(expiresAt) <= now
    : expiresAt > (lastRefreshedAt ?? '');
}

function describeRefresh(
  { t, formatDate }: Translator,
  { status, lastRefreshedAt }: Playlist,
  now: Date
): string {
  if (status === 'loading') return t('playlists.refreshing');
  if (!lastRefreshedAt) return t('playlists.neverRefreshed');

  const dayCount = countCalendarDays(lastRefreshedAt, now);
  const time = formatDate(lastRefreshedAt, 'HH:mm');
  if (dayCount === 0) return t('playlists.refreshedToday', { time });
  if (dayCount === 1) return t('playlists.refreshedYesterday', { time });
  if (dayCount > 1 && dayCount <= MAX_RELATIVE_DAY_COUNT)
    return t('playlists.refreshedDaysAgo', { count: dayCount });
  return t('playlists.refreshedOn', { date: formatDate(lastRefreshedAt, DATE_PATTERN) });
}

function describeExpiry(
  { t, formatDate }: Translator,
  expiresAt: string,
  now: Date
): Omit<StatusLine, 'icon'> {
  const date = formatDate(expiresAt, DATE_PATTERN);
  if (new Date(expiresAt) <= now)
    return { text: t('playlists.expiredOn', { date }), color: 'danger' };

  const dayCount = countCalendarDays(now, expiresAt);
  if (dayCount === 0) return { text: t('playlists.expiresToday'), color: 'warning' };
  if (dayCount <= MAX_RELATIVE_DAY_COUNT)
    return { text: t('playlists.expiresInDays', { count: dayCount }), color: 'warning' };
  return { text: t('playlists.expiresOn', { date }), color: 'textMuted' };
}
